import type { RateTable } from '@kfan/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { plannerApi, queryClient } from '@/services';

const HOUR_MS = 3_600_000;
const RATE = queryOptions({ queryKey: ['rate'], queryFn: () => plannerApi.rate(), staleTime: HOUR_MS });

/** The bank's table, if the backend has one. */
export function useRate(enabled: boolean): RateTable | undefined {
  return useQuery({ ...RATE, enabled }).data;
}

/** Asked before Build, it opens the connection, and the course shows and saves its fares converted from the start. */
export function fetchRateAhead(): void {
  void queryClient.prefetchQuery(RATE);
}

export function knownRate(): RateTable | undefined {
  return queryClient.getQueryData(RATE.queryKey);
}
