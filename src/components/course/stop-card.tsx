import { changeStay, type Course, type Stop } from '@kfan/core';
import { XStack, YStack } from '@tamagui/stacks';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPhotoButton } from '@/components/add-photo/add-photo-button';
import { StampButton } from '@/components/stamp/stamp-button';
import { Button } from '@/components/ui/button';
import { Line, Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { updateCourse } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { hoursText } from '@/lib/stop-text';
import { canSwap } from '@/lib/swap-effect';
import { Cautions } from './cautions';
import { PhotoStrip, type PhotoFiles } from './photo-strip';
import { PlaceName } from './place-name';

export type StopSheet = 'swap' | 'address' | 'stay';

type Props = { course: Course; stop: Stop; photoFiles: PhotoFiles; onOpen: (sheet: StopSheet, order: number) => void };

/** A stop's photos, facts and actions. */
export function StopCard({ course, stop, photoFiles, onOpen }: Props): ReactElement {
  const { order, names, photos, kind, refId, suggestedStayMin = 0 } = stop;
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.name(names);
  const fanSpot = kind === 'fanspot';
  const swappable = canSwap(course, stop);

  return (
    <Panel overflow="hidden" borderWidth={fanSpot ? 2 : 0} borderColor="$pink">
      <PhotoStrip place={{ refId, kind, names, photos }} photoFiles={photoFiles}>
        {fanSpot && <AddPhotoButton spotId={refId} />}
      </PhotoStrip>
      <YStack px={12} pt={12} pb={8} gap={6}>
        <PlaceName names={names} kind="heading" />
        {stop.note && <Txt>{format.text(stop.note)}</Txt>}
        <Line icon={Clock} text={hoursText(stop, course.date, t)} />
        <Cautions cautions={stop.cautions} />
        {stop.closed && <Notice text={t('course.closedStop')} />}
        <XStack flexWrap="wrap" columnGap={6}>
          {fanSpot && <StampButton course={course} stop={stop} />}
          <Button
            small
            tone="quiet"
            icon={Navigation}
            label={t('course.address')}
            spoken={t('course.addressOf', { name })}
            onPress={() => onOpen('address', order)}
          />
          <Button
            small
            tone="quiet"
            icon={ArrowLeftRight}
            label={t('swap.action')}
            spoken={t('swap.title', { name })}
            disabled={!swappable}
            onPress={() => onOpen('swap', order)}
          />
          {suggestedStayMin > stop.stayMin && (
            <Button
              small
              tone="soft"
              icon={Timer}
              label={t('stay.suggested', { duration: format.duration(suggestedStayMin) })}
              onPress={() => updateCourse(changeStay(course, order, suggestedStayMin))}
            />
          )}
        </XStack>
        {!swappable && (
          <Txt kind="small" pb={4}>
            {t('swap.lastFanSpot')}
          </Txt>
        )}
      </YStack>
    </Panel>
  );
}
