import { swapRequestFor, type Alternative, type Course, type Stop } from '@kfan/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Line, Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { categoryText, hoursText } from '@/lib/stop-text';
import { swapEffect } from '@/lib/swap-effect';
import { plannerApi } from '@/services';
import { Thumbnail } from './photo-strip';
import { PlaceName } from './place-name';

type Props = { course: Course; stop: Stop; onPick: (swapped: Course) => void };

function AlternativeRow({ course, stop, alternative, onPick }: Props & { alternative: Alternative }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { swapped, laterMin, closes } = swapEffect(course, stop.order, alternative);
  const duration = format.duration(Math.abs(laterMin));
  const away = t('swap.away', { distance: format.distance(alternative.distanceM) });

  return (
    <Tap testID="alternative" onPress={() => onPick(swapped)}>
      <Panel p={10} gap={6}>
        <XStack gap={12} items="center">
          <Thumbnail place={alternative} size={84} />
          <YStack flex={1} gap={1}>
            <PlaceName names={alternative.names} />
            <Txt kind="small">{`${categoryText(alternative, t)} · ${away}`}</Txt>
            <Txt kind="small">{hoursText(alternative, course.date, t)}</Txt>
            <Txt kind="small" fontWeight="600" color="$accent">
              {laterMin === 0 ? t('swap.same') : t(laterMin > 0 ? 'swap.longer' : 'swap.shorter', { duration })}
            </Txt>
          </YStack>
        </XStack>
        {closes.length > 0 && (
          <Line warning text={t('swap.closes', { names: closes.map(({ names }) => format.name(names)).join(', ') })} />
        )}
      </Panel>
    </Tap>
  );
}

/** What a stop can be swapped for, and what each choice does to the day. */
export function SwapList(props: Props): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const request = swapRequestFor(props.course, props.stop.order);
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['swap', request],
    queryFn: () => plannerApi.swap(request),
    staleTime: 60_000,
  });

  if (data?.alternatives.length === 0) return <Notice text={t(`swap.${data.reason ?? 'nothingNearby'}`)} />;
  if (data)
    return data.alternatives.map((place) => <AlternativeRow key={place.refId} {...props} alternative={place} />);
  if (isPaused) return <Notice icon={WifiOff} text={t('swap.offline')} />;
  if (error && !isFetching) return <FailureNotice error={error} onRetry={() => void refetch()} />;
  return (
    <XStack gap={10} py={24} justify="center">
      <ActivityIndicator aria-hidden />
      <Txt color="$muted">{t('swap.loading')}</Txt>
    </XStack>
  );
}
