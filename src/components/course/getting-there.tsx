import type { BusOption, Course, RateTable } from '@kfan/core';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/group';
import { Line } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { homeRate } from '@/lib/fares';
import { BusCard } from './bus-card';

const JEJU_TEXT = { to: 'journey.jejuTo', from: 'journey.jejuFrom', within: 'journey.jejuWithin' } as const;

/** Why there are no buses to list, and the guide that helps instead. */
function NoBus({ course }: { course: Course }): ReactElement | null {
  const { t } = useTranslation();
  const { busStatus, jeju } = course;
  if (busStatus === 'found') return null;
  const local = jeju === 'within' || busStatus === 'sameCity';
  return (
    <Panel px={14} pt={14} pb={8} gap={4}>
      <Txt>{jeju ? t(JEJU_TEXT[jeju]) : t(`journey.${busStatus}`)}</Txt>
      <XStack>
        <Button
          small
          tone="soft"
          icon={BookOpen}
          label={t('journey.openGuide')}
          onPress={() => router.push(local ? '/guide/transit-cards' : '/guide/regions')}
        />
      </XStack>
    </Panel>
  );
}

export function GettingThere({ course, rate }: { course: Course; rate?: RateTable }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { buses, busesBack, viaHub } = course;
  const anyBus = buses.length > 0 || viaHub !== null;

  const heading = (text: string): ReactElement => (
    <Txt kind="row" color="$muted" px={2}>
      {text}
    </Txt>
  );
  const cards = (options: BusOption[]): ReactElement[] =>
    options.map((bus, index) => <BusCard key={index} bus={bus} courseDate={course.date} rate={rate} />);

  return (
    <Section title={t('journey.title')}>
      {heading(t('journey.there', { place: format.name(course.startPlaceNames) }))}
      <NoBus course={course} />
      {cards(buses)}
      {viaHub && heading(t('journey.viaHub', { place: format.name(viaHub.names) }))}
      {viaHub && cards(viaHub.buses)}
      {(anyBus || busesBack.length > 0) && heading(t('journey.back'))}
      {cards(busesBack)}
      {anyBus && busesBack.length === 0 && <Line warning text={t('journey.backUnknown')} />}
      {anyBus && rate && homeRate(rate) && <Line text={t('journey.rateDate', { date: format.date(rate.date) })} />}
    </Section>
  );
}
