import { randomUUID } from 'expo-crypto';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { Line } from '@/components/ui/notice';
import { StackPage } from '@/components/ui/page';
import { Panel } from '@/components/ui/panel';
import { useCardWidth } from '@/hooks/use-card-width';
import { usePhotoPicker } from '@/hooks/use-photo-picker';
import { cardAspect, keepCard } from '@/lib/cards';
import {
  EMPTY_FOUR_CUT,
  emptySlots,
  fillSlots,
  isComplete,
  slotsToFill,
  tidyCaption,
  type FourCut,
} from '@/lib/four-cut';
import { CardActions } from './card-actions';
import { CardStage } from './card-stage';
import { DiscardGuard } from './discard-guard';
import { FourCutFace } from './four-cut-face';
import { CaptionField, FramePicker, PhotoSlot } from './four-cut-fields';

export function FourCutScreen(): ReactElement {
  const { t } = useTranslation();
  const width = useCardWidth('fourcut', 0.52);
  const { picking, pick } = usePhotoPicker();
  const [draft, setDraft] = useState(EMPTY_FOUR_CUT);
  const [staged, setStaged] = useState<{ draft: FourCut; done: (image?: string) => void }>();
  const [kept, setKept] = useState<{ draft: FourCut; image: string }>();
  const missing = emptySlots(draft.slots).length;
  const started = draft.slots.some(Boolean) || tidyCaption(draft.caption) !== '';

  async function fill(tapped: number): Promise<void> {
    const targets = slotsToFill(draft.slots, tapped);
    const uris = await pick(targets.length);
    if (uris.length > 0) setDraft((now) => ({ ...now, slots: fillSlots(now.slots, targets, uris) }));
  }

  /** Renders the draft and keeps it in Cards, unless it is there as it stands. */
  async function getImage(): Promise<string | undefined> {
    if (kept?.draft === draft) return kept.image;
    const image = await new Promise<string | undefined>((done) => setStaged({ draft, done }));
    setStaged(undefined);
    if (!image) return undefined;
    const caption = tidyCaption(draft.caption) || undefined;
    await keepCard(
      { id: randomUUID(), type: 'fourcut', caption, localUris: [], createdAt: new Date().toISOString() },
      image,
    );
    setKept({ draft, image });
    return image;
  }

  const slots = draft.slots.map((uri, index) => (
    <PhotoSlot key={index} number={index + 1} uri={uri} picking={picking} onPress={() => void fill(index)} />
  ));
  const footer = (
    <>
      {missing > 0 ? (
        <Line text={t('fourCut.missing', { count: missing })} />
      ) : (
        <Line icon={Lock} text={t('fourCut.private')} />
      )}
      <CardActions disabled={picking || !isComplete(draft)} getImage={() => getImage().catch(() => undefined)} />
    </>
  );

  return (
    // Android draws edge to edge, so its keyboard no longer shrinks the window. On iOS the page insets itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={{ flex: 1 }}>
      {staged && (
        <CardStage
          type="fourcut"
          photoUris={staged.draft.slots.filter((uri) => uri !== undefined)}
          draw={(fullWidth, photos) => <FourCutFace {...staged.draft} width={fullWidth} photos={photos} />}
          onCaptured={staged.done}
          onFailed={() => staged.done()}
        />
      )}
      <StackPage title={t('fourCut.title')} footer={footer}>
        <Panel width={width} aspectRatio={cardAspect('fourcut')} rounded={8} self="center" overflow="hidden">
          <FourCutFace {...draft} width={width} photos={slots} />
        </Panel>
        <FramePicker value={draft.frame} onChange={(frame) => setDraft({ ...draft, frame })} />
        <CaptionField value={draft.caption} onChange={(caption) => setDraft({ ...draft, caption })} />
        <DiscardGuard
          unsaved={started && kept?.draft !== draft}
          title={t('fourCut.discardTitle')}
          text={t('fourCut.discardText')}
        />
      </StackPage>
    </KeyboardAvoidingView>
  );
}
