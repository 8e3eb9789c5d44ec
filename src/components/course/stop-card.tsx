import { takeSuggestedStay, type Course, type Stop } from '@kfan/core';
import { XStack, YStack } from '@tamagui/stacks';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { AddPhotoButton } from '@/components/add-photo/add-photo-button';
import { StampButton } from '@/components/stamp/stamp-button';
import { Button } from '@/components/ui/button';
import { Line, Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { updateCourse, usePhotoFiles } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { hoursText } from '@/lib/stop-text';
import { canSwap } from '@/lib/swap-effect';
import { Cautions } from './cautions';
import { PhotoStrip } from './photo-strip';
import { PlaceName } from './place-name';

export type StopSheet = 'swap' | 'address' | 'stay';

type Props = { course: Course; stop: Stop; onOpen: (sheet: StopSheet, order: number) => void };

// An edit gives every stop new times. The parts below take only what they show, so it redraws few of them.

type PhotosProps = Pick<Stop, 'refId' | 'kind' | 'names' | 'photos'> & { courseId: string };

const StopPhotos = memo(function StopPhotos({ courseId, ...place }: PhotosProps): ReactElement {
  const photoFiles = usePhotoFiles(courseId, place.photos);
  return (
    <PhotoStrip place={place} photoFiles={photoFiles}>
      {place.kind === 'fanspot' && <AddPhotoButton spotId={place.refId} />}
    </PhotoStrip>
  );
});

type FactsProps = Pick<Stop, 'names' | 'note' | 'cautions' | 'closed'> & { hours: string };

const StopFacts = memo(function StopFacts({ names, note, hours, cautions, closed }: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <PlaceName names={names} kind="heading" />
      {note && <Txt>{format.text(note)}</Txt>}
      <Line icon={Clock} text={hours} />
      {cautions && <Cautions cautions={cautions} />}
      {closed && <Notice text={t('course.closedStop')} />}
    </>
  );
});

type ButtonsProps = Pick<Props, 'onOpen'> & { order: number; name: string; swappable: boolean };

const SheetButtons = memo(function SheetButtons({ order, name, swappable, onOpen }: ButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
});

/** A stop's photos, facts and actions. */
export function StopCard({ course, stop, onOpen }: Props): ReactElement {
  const { order, names, photos, kind, refId, note, cautions, closed, suggestedStayMin = 0 } = stop;
  const { t } = useTranslation();
  const format = useFormat();
  const fanSpot = kind === 'fanspot';
  const swappable = canSwap(course, stop);

  function stayLonger(): void {
    const longer = takeSuggestedStay(course, order);
    const isReordered = longer.stops.some((other, at) => other.refId !== course.stops[at]?.refId);
    if (updateCourse(longer) && isReordered) toast(t('stay.reordered'));
  }

  return (
    <Panel overflow="hidden" borderWidth={fanSpot ? 2 : 0} borderColor="$pink">
      <StopPhotos key={refId} refId={refId} kind={kind} names={names} photos={photos} courseId={course.id} />
      <YStack px={12} pt={12} pb={8} gap={6}>
        <StopFacts
          names={names}
          note={note}
          hours={hoursText(stop, course.date, t)}
          cautions={cautions}
          closed={closed}
        />
        <XStack flexWrap="wrap" columnGap={6}>
          {fanSpot && <StampButton key={refId} course={course} stop={stop} />}
          <SheetButtons order={order} name={format.name(names)} swappable={swappable} onOpen={onOpen} />
          {suggestedStayMin > stop.stayMin && (
            <Button
              small
              tone="soft"
              icon={Timer}
              label={t('stay.suggested', { duration: format.duration(suggestedStayMin) })}
              onPress={stayLonger}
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
