import { EARLIEST_START, LATEST_START } from '@kfan/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import type { Obstacle, Picks } from '@/lib/day-choices';

type Props = { obstacle: Obstacle; date: string; onPick: (picks: Partial<Picks>) => void };

/** Why this date and time will not do, and the nearest that will. */
export function ObstacleNotice({ obstacle, date, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = (label: string, picks: Partial<Picks>): ReactElement => (
    <Button small tone="raised" label={label} onPress={() => onPick(picks)} />
  );

  switch (obstacle.kind) {
    case 'timeOutOfRange':
      return <Notice text={t('title.timeRange', { from: EARLIEST_START, to: LATEST_START })} />;
    case 'closed':
      return (
        <Notice text={t('title.closed')}>
          {obstacle.nextDate &&
            offer(t('title.pickDate', { date: format.date(obstacle.nextDate) }), { date: obstacle.nextDate })}
        </Notice>
      );
    case 'passed':
      return (
        <Notice text={t('title.passed', { time: obstacle.now })}>
          {obstacle.startNow &&
            offer(t('title.startNow', { time: obstacle.startNow }), { date, startTime: obstacle.startNow })}
          {offer(t('title.goTomorrow'), { date: obstacle.tomorrow })}
        </Notice>
      );
  }
}
