import { View } from '@tamagui/core';
import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

function HomeButton(): ReactElement {
  const { t } = useTranslation();
  // A tab has nothing to dismiss, and there `dismissTo` does nothing.
  const goHome = (): void => (router.canDismiss() ? router.dismissTo('/') : router.replace('/'));
  return <Button label={t('errors.home')} onPress={goHome} />;
}

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View flex={1} justify="center" bg="$background">
      <EmptyState icon={SearchX} title={t('errors.missingTitle')} hint={t('errors.missingHint')}>
        <HomeButton />
      </EmptyState>
    </View>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View flex={1} justify="center" bg="$background">
      <EmptyState icon={CircleAlert} title={t('errors.crashTitle')} hint={t('errors.crashHint')}>
        <HomeButton />
        <Button tone="quiet" label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}
