import { QueryClient } from '@tanstack/react-query';
import { backendUrl } from './backend-url';
import { createFixturePlanner } from './fixture-planner';
import { createHttpPlanner } from './http-planner';
import { ApiError, type PlannerApi } from './planner-api';

export const plannerApi: PlannerApi =
  process.env.EXPO_PUBLIC_PLANNER === 'fixture' ? createFixturePlanner() : createHttpPlanner(backendUrl);

/** A dropped connection gets one more try. A refusal would only repeat, and after a timeout the fan has waited enough. */
const retry = (failures: number, error: Error): boolean =>
  failures < 1 && error instanceof ApiError && error.failure.kind === 'unreachable';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry, retryDelay: 400 },
    // Offline, a mutation would otherwise wait in silence and fire long after the tap.
    mutations: { retry, retryDelay: 400, networkMode: 'always' },
  },
});
