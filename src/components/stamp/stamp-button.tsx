import type { StopPlace } from '@kfan/core';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { useStamp } from '@/hooks/use-stamp';
import type { Absence } from '@/lib/presence';
import { OpenSettingsButton } from './open-settings-button';

/** Stamps a fan spot or says why not. Once stamped, it opens the photocard. */
export function StampButton({ courseId, spot }: { courseId: string; spot: StopPlace }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // The reason outlasts `open`, so that the sheet keeps its words while it slides away.
  const [absence, setAbsence] = useState<Absence>({ kind: 'noFix' });
  const [open, setOpen] = useState(false);
  const { stamp, radiusM, locating, tryStamp } = useStamp(courseId, spot, (reason) => {
    setAbsence(reason);
    setOpen(true);
  });
  const name = format.name(spot.names);
  const close = (): void => setOpen(false);
  const { kind } = absence;

  return (
    <>
      {stamp ? (
        <Button
          small
          tone="soft"
          icon={BadgeCheck}
          label={t('stamp.stamped')}
          spoken={t('stamp.stampedFor', { name })}
          onPress={() => router.push(`/card/${stamp.id}`)}
        />
      ) : (
        <Button
          small
          icon={StampIcon}
          label={t(locating ? 'stamp.locating' : 'stamp.action')}
          spoken={t('stamp.actionFor', { name })}
          busy={locating}
          onPress={tryStamp}
        />
      )}
      <Sheet
        open={open}
        onClose={close}
        height={0.36}
        title={kind === 'far' ? t('stamp.far', { distance: format.distance(absence.distanceM) }) : t(`stamp.${kind}`)}
      >
        <Txt>{t(`stamp.${kind}Hint`, { name, radius: format.distance(radiusM) })}</Txt>
        {(kind === 'denied' || kind === 'vague') && <OpenSettingsButton onOpen={close} />}
      </Sheet>
    </>
  );
}
