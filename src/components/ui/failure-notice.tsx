import type { TFunction } from 'i18next';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { ApiError } from '@/services/planner-api';
import { Button } from './button';
import { Notice } from './notice';

function explain(error: Error, t: TFunction, format: Format): string {
  if (!(error instanceof ApiError)) return t('errors.badAnswer');
  if (error.failure.kind !== 'refused') return t(`errors.${error.failure.kind}`);
  const { code, nextDate } = error.failure.refusal;
  if (nextDate) return t('title.closedUntil', { date: format.date(nextDate) });
  switch (code) {
    case 'allSpotsClosed':
      return t('title.closed');
    case 'queueFull':
      return t('errors.tooManyRequests');
    case 'internal':
    case 'dateOutOfRange':
    case 'tooManyRequests':
    case 'unknownId':
      return t(`errors.${code}`);
    default:
      return t('errors.refused');
  }
}

/** Why a call to the backend failed, with a retry. */
export function FailureNotice({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Notice text={explain(error, t, format)}>
      <Button small tone="raised" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
