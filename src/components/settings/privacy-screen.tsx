import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/group';
import { StackPage } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';

const TOPICS = ['account', 'location', 'server', 'photos', 'others', 'backup'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackPage title={t('privacy.title')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}Title`)}>
          <Txt px={2}>{t(`privacy.${topic}`)}</Txt>
        </Section>
      ))}
    </StackPage>
  );
}
