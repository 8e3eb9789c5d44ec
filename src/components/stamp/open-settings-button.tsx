import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/ui/button';

type Props = Pick<ComponentProps<typeof Button>, 'small' | 'tone'> & { onOpen: () => void };

/** Leads to the app's permissions in the system's Settings. A browser has no such link, so there it says where to look. */
export function OpenSettingsButton({ onOpen, ...look }: Props): ReactElement {
  const { t } = useTranslation();

  function open(): void {
    onOpen();
    if (Platform.OS === 'web') toast(t('systemSettings.inBrowser'));
    else void Linking.openSettings();
  }

  return <Button {...look} icon={Settings} label={t('systemSettings.open')} onPress={open} />;
}
