import type { BusOption, RateTable } from '@kfan/core';
import { XStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { fareText } from '@/lib/fares';

type Props = { bus: BusOption; courseDate: string; rate?: RateTable };

export const BusCard = memo(function BusCard({ bus, courseDate, rate }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const route = `${format.name(bus.fromNames)} → ${format.name(bus.toNames)}`;
  const ticketRoute = `${bus.fromTerminal} → ${bus.toTerminal}`;
  const service = [
    t(`journey.${bus.kind}`),
    t('journey.runs', { count: bus.runsPerDay }),
    bus.rideMin && t('journey.ride', { duration: format.duration(bus.rideMin) }),
  ];

  return (
    <Panel testID="bus" p={14} gap={4}>
      <Txt kind="heading">{route}</Txt>
      {ticketRoute !== route && <Txt kind="small">{ticketRoute}</Txt>}
      <Txt color="$muted">{service.filter(Boolean).join(' · ')}</Txt>
      <XStack flexWrap="wrap" columnGap={16}>
        <Txt kind="row">{t('journey.first', { time: bus.firstDep })}</Txt>
        <Txt kind="row">{t('journey.last', { time: bus.lastDep })}</Txt>
        <Txt kind="row" color="$accent" shrink={1}>
          {bus.fareKrw === null ? t('journey.fareUnknown') : fareText(bus.fareKrw, rate, t, format)}
        </Txt>
      </XStack>
      {bus.date !== courseDate && <Line text={t('journey.timetable', { date: format.date(bus.date) })} />}
    </Panel>
  );
});
