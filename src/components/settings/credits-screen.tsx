import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, Row } from '@/components/ui/group';
import { Line } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';

const SOURCES = ['tourism', 'transit', 'weather', 'air', 'rate', 'filming', 'others'] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackPage title={t('credits.title')}>
      <Group>
        {SOURCES.map((source) => (
          <Row key={source} title={t(`credits.${source}`)} description={t(`credits.${source}Use`)} />
        ))}
      </Group>
      <Line text={t('credits.method')} />
    </StackPage>
  );
}
