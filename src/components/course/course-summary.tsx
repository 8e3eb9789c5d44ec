import { dayTotals, type Course, type RateTable } from '@kfan/core';
import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteSketch } from '@/components/map/route-sketch';
import { CornerLabel } from '@/components/ui/corner-label';
import { Line } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { fareText } from '@/lib/fares';
import { Conditions } from './conditions';

const Facts = styled(XStack, { flexWrap: 'wrap', columnGap: 16, rowGap: 4 });
const SKETCH_MARGIN = { top: 26, right: 30, bottom: 26, left: 30 };

/** The day at a glance: its route, hours, travel, forecast and fare. */
export function CourseSummary({ course, rate }: { course: Course; rate?: RateTable }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { endTime, walkMin, busMin } = dayTotals(course);
  const fares = course.buses.flatMap(({ fareKrw }) => fareKrw ?? []);

  return (
    <Panel overflow="hidden">
      <Tap aria-label={t('course.openMap')} onPress={() => router.push(`/course/${course.id}/map`)}>
        <View height={140} aria-hidden>
          <RouteSketch stops={course.stops} margin={SKETCH_MARGIN} />
        </View>
      </Tap>
      {course.sample && <CornerLabel corner="topLeft" text={t('common.sample')} />}
      <YStack p={14} gap={10}>
        <YStack>
          <Txt kind="row" color="$accent">
            {`${format.text(course.cityNames)} · ${format.date(course.date)}`}
          </Txt>
          <Txt testID="day-span" kind="display">{`${course.stops[0]?.arrive} – ${endTime}`}</Txt>
        </YStack>
        <Facts>
          <Line icon={MapPin} text={t('course.stops', { count: course.stops.length })} />
          {walkMin > 0 && <Line icon={Footprints} text={t('course.walking', { duration: format.duration(walkMin) })} />}
          {busMin > 0 && <Line icon={BusFront} text={t('course.riding', { duration: format.duration(busMin) })} />}
        </Facts>
        <View height={1} bg="$inset" />
        <Facts>
          <Conditions forecast={course.forecast} />
          {fares.length > 0 && (
            <Line icon={Ticket} text={t('journey.fareFrom', { fare: fareText(Math.min(...fares), rate, t, format) })} />
          )}
        </Facts>
        {course.forecast && (
          <Txt kind="small">{t('forecast.asOf', { time: format.instant(course.forecast.fetchedAt) })}</Txt>
        )}
      </YStack>
    </Panel>
  );
}
