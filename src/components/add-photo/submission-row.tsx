import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { useFileUri } from '@/lib/files';
import { removePhoto, sendPhoto, useSends, type Submission } from '@/lib/photo-queue';

/** Where one photo stands, with a retry once a send has failed. */
export function SubmissionRow({ submission }: { submission: Submission }): ReactElement {
  const { id, status, failedSends, localUri, createdAt, sentAt } = submission;
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSends((sends) => sends[id]);
  const uri = useFileUri(status === 'sent' ? undefined : localUri);
  const waiting = status === 'queued' && failedSends > 0 ? 'retrying' : status;
  const state = send === 'sending' ? send : waiting;
  const retry = (): void => void sendPhoto(id);

  return (
    <YStack py={12} gap={8}>
      <XStack items="center" gap={12}>
        <View
          aria-hidden
          width={56}
          height={56}
          rounded={12}
          bg="$accentSoft"
          overflow="hidden"
          justify="center"
          items="center"
        >
          {uri && <Image source={{ uri }} accessibilityLabel="" style={{ width: '100%', height: '100%' }} />}
          {status === 'sent' && <Icon of={Check} size={24} color="accent" />}
        </View>
        <YStack flex={1} gap={2}>
          <Txt testID="submission" kind="row" aria-live="polite" color={state === 'failed' ? '$warning' : '$color'}>
            {t(`addPhoto.${state}`)}
          </Txt>
          <Txt kind="small">{format.instant(sentAt ?? createdAt)}</Txt>
        </YStack>
      </XStack>
      {send instanceof Error && <FailureNotice error={send} onRetry={retry} />}
      {state !== 'sent' && state !== 'sending' && (
        <XStack flexWrap="wrap" columnGap={6}>
          {!send && state !== 'queued' && (
            <Button small tone="soft" icon={RotateCw} label={t('common.retry')} onPress={retry} />
          )}
          <Button small tone="quiet" label={t('addPhoto.remove')} onPress={() => void removePhoto(submission)} />
        </XStack>
      )}
    </YStack>
  );
}
