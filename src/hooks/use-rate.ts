import type { RateTable } from '@kfan/core';
import { useQuery } from '@tanstack/react-query';
import { plannerApi, queryClient } from '@/services';

const RATE_KEY = ['rate'];
const HOUR_MS = 3_600_000;

/** The bank's table, if the backend has one. */
export function useRate(enabled: boolean): RateTable | undefined {
  return useQuery({ queryKey: RATE_KEY, queryFn: () => plannerApi.rate(), staleTime: HOUR_MS, enabled }).data;
}

export function knownRate(): RateTable | undefined {
  return queryClient.getQueryData(RATE_KEY);
}
