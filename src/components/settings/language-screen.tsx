import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackPage } from '@/components/ui/page';
import { LanguageList } from './language-list';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackPage title={t('settings.language')}>
      <LanguageList />
    </StackPage>
  );
}
