import { takeSuggestedStay, type Course, type Stop } from '@kfan/core';
import { isWeb } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useShallow } from 'zustand/react/shallow';
import { AddPhotoButton } from '@/components/add-photo/add-photo-button';
import { StampButton } from '@/components/stamp/stamp-button';
import { Button } from '@/components/ui/button';
import { Line, Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { latestCourse, updateCourse, usePhotoFiles } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { hoursText } from '@/lib/stop-text';
import { canSwap } from '@/lib/swap-effect';
import { Cautions } from './cautions';
import { PhotoStrip } from './photo-strip';
import { PlaceName } from './place-name';

/** A browser would otherwise lay out and paint the cards that are out of sight too. */
const ONLY_IN_VIEW = isWeb ? ({ contentVisibility: 'auto', containIntrinsicBlockSize: 'auto 340px' } as const) : {};

export type StopSheet = 'swap' | 'address' | 'stay';

type Visit = Omit<Stop, 'arrive' | 'waitMin' | 'travelToNextMin' | 'travelMode'>;
type Shared = { onOpen: (sheet: StopSheet, order: number) => void; /** It ends at the name. */ brief?: boolean };
type CardProps = Shared & { courseId: string; date: string; visit: Visit; swappable: boolean };

function FactsAndActions({ courseId, date, visit, swappable, onOpen }: CardProps): ReactElement {
  const { order, refId, note, suggestedStayMin = 0 } = visit;
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.name(visit.names);

  function stayLonger(): void {
    const course = latestCourse(courseId);
    if (course?.stops[order - 1]?.refId !== refId) return;
    const longer = takeSuggestedStay(course, order);
    const isReordered = longer.stops.some((other, at) => other.refId !== course.stops[at]?.refId);
    if (updateCourse(longer) && isReordered) toast(t('stay.reordered'));
  }

  return (
    <>
      {note && <Txt>{format.text(note)}</Txt>}
      <Line icon={Clock} text={hoursText(visit, date, t)} />
      <Cautions cautions={visit.cautions} />
      {visit.closed && <Notice text={t('course.closedStop')} />}
      <XStack flexWrap="wrap" columnGap={6}>
        {visit.kind === 'fanspot' && <StampButton key={refId} courseId={courseId} spot={visit} />}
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
        {suggestedStayMin > visit.stayMin && (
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
    </>
  );
}

const VisitCard = memo(function VisitCard(props: CardProps): ReactElement {
  const { courseId, visit, brief } = props;
  const photoFiles = usePhotoFiles(courseId, visit.photos);
  const fanSpot = visit.kind === 'fanspot';
  return (
    <Panel overflow="hidden" borderWidth={fanSpot ? 2 : 0} borderColor="$pink" style={ONLY_IN_VIEW}>
      <PhotoStrip key={visit.refId} place={visit} photoFiles={photoFiles}>
        {fanSpot && !brief && <AddPhotoButton spotId={visit.refId} />}
      </PhotoStrip>
      <YStack px={12} pt={12} pb={8} gap={6}>
        <PlaceName names={visit.names} kind="heading" />
        {!brief && <FactsAndActions {...props} />}
      </YStack>
    </Panel>
  );
});

const withoutTimes = ({ arrive, waitMin, travelToNextMin, travelMode, ...visit }: Stop): Visit => visit;

/** A stop's photos, name, facts and actions. It shows no time, so an edit to another stop does not redraw it. */
export function StopCard({ course, stop, ...shared }: Shared & { course: Course; stop: Stop }): ReactElement {
  const visit = useShallow(withoutTimes)(stop);
  return (
    <VisitCard {...shared} courseId={course.id} date={course.date} visit={visit} swappable={canSwap(course, stop)} />
  );
}
