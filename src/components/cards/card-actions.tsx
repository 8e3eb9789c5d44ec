import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { OpenSettingsButton } from '@/components/stamp/open-settings-button';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { saveToLibrary, shareImage } from '@/lib/photo-library';

const ACTIONS = ['share', 'save'] as const;

type Action = (typeof ACTIONS)[number];
type Outcome = 'saved' | 'shared' | 'notMade' | 'denied' | 'notSaved' | 'notShared';

type Props = {
  disabled: boolean;
  /** The address of the card's image, or undefined if it could not be made. */
  getImage: () => Promise<string | undefined>;
};

async function perform(action: Action, uri: string | undefined): Promise<Outcome> {
  if (!uri) return 'notMade';
  try {
    if (action === 'save') return (await saveToLibrary(uri)) ? 'saved' : 'denied';
    await shareImage(uri);
    return 'shared';
  } catch {
    return action === 'save' ? 'notSaved' : 'notShared';
  }
}

/** Share and Save to photos, under whatever went wrong with the last one. */
export function CardActions({ disabled, getImage }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    mutate,
    reset,
    isPending,
    variables,
    data: outcome,
  } = useMutation({
    mutationFn: async (action: Action) => perform(action, await getImage()),
    onSuccess: (result) => void (result === 'saved' && toast.success(t('cards.saved'))),
  });

  const button = (action: Action): ReactElement => (
    <Button
      key={action}
      grow
      tone={action === 'save' ? 'filled' : 'quiet'}
      icon={action === 'save' ? Download : Share}
      label={t(`cards.${action}`)}
      busy={isPending && variables === action}
      disabled={disabled || isPending}
      onPress={() => mutate(action)}
    />
  );

  return (
    <>
      {outcome && outcome !== 'saved' && outcome !== 'shared' && (
        <Notice text={t(`cards.${outcome}`)}>
          {outcome === 'denied' && <OpenSettingsButton small tone="raised" onOpen={reset} />}
        </Notice>
      )}
      <XStack gap={8} flexWrap="wrap">
        {ACTIONS.map(button)}
      </XStack>
    </>
  );
}
