import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';

type Props = { unsaved: boolean; title: string; text: string };

/** Asks before a screen with unsaved work is left, whether by its button, a swipe or the system's Back. */
export function DiscardGuard({ unsaved, title, text }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      open={leaving !== undefined}
      onClose={() => setLeaving(undefined)}
      title={title}
      text={text}
      action={t('picker.discard')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
