import type { FanSpot } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/cards/discard-guard';
import { Button } from '@/components/ui/button';
import { Group, Section } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { usePhotoPicker } from '@/hooks/use-photo-picker';
import { useSubmissions } from '@/hooks/use-submissions';
import { queuePhoto } from '@/lib/photo-queue';
import { PhotoChooser } from './photo-chooser';
import { SubmissionRow } from './submission-row';

/** The rights are confirmed for one photo, so another photo asks again. */
type Chosen = { uri: string; rights: boolean };

function RightsBox({ chosen, onChange }: { chosen: Chosen; onChange: (chosen: Chosen) => void }): ReactElement {
  const { t } = useTranslation();
  const { uri, rights } = chosen;
  return (
    <Tap
      role="checkbox"
      aria-checked={rights}
      onPress={() => onChange({ uri, rights: !rights })}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}
    >
      <Icon of={rights ? SquareCheck : Square} size={26} color={rights ? 'accent' : 'muted'} />
      <Txt flex={1}>{t('addPhoto.rights')}</Txt>
    </Tap>
  );
}

export function AddPhotoScreen({ spot }: { spot: FanSpot }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const submitted = useSubmissions(spot.id);
  const { picking, pick } = usePhotoPicker();
  const [chosen, setChosen] = useState<Chosen>();
  const queue = useMutation({
    mutationFn: (uri: string) => queuePhoto(spot.id, uri),
    onSuccess: () => setChosen(undefined),
  });
  const busy = picking || queue.isPending;

  async function choose(): Promise<void> {
    const [uri] = await pick(1);
    if (uri) setChosen({ uri, rights: false });
  }

  const footer = (
    <>
      {queue.isError && <Notice text={t('errors.storage')} />}
      <Button
        icon={Send}
        label={t('addPhoto.send')}
        busy={queue.isPending}
        disabled={!chosen?.rights || busy}
        onPress={() => chosen && queue.mutate(chosen.uri)}
      />
    </>
  );

  return (
    <StackPage title={t('addPhoto.title')} footer={footer}>
      <YStack gap={4}>
        <Txt kind="page">{format.name(spot.names)}</Txt>
        <Txt color="$muted">{t('addPhoto.hint')}</Txt>
      </YStack>
      <PhotoChooser uri={chosen?.uri} picking={picking} disabled={busy} onChoose={() => void choose()} />
      {chosen && <RightsBox chosen={chosen} onChange={setChosen} />}
      {submitted.length > 0 && (
        <Section title={t('addPhoto.yours')}>
          <Group>
            {submitted.map((submission) => (
              <SubmissionRow key={submission.id} submission={submission} />
            ))}
          </Group>
        </Section>
      )}
      <DiscardGuard
        unsaved={chosen !== undefined}
        title={t('addPhoto.discardTitle')}
        text={t('addPhoto.discardText')}
      />
    </StackPage>
  );
}
