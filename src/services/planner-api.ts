import type { Course, PhotoFields, PlanRequest, RateTable, RefusalBody, SwapAnswer, SwapRequest } from '@kfan/core';

/** Everything that the app asks of the backend. Each call rejects with an `ApiError`. */
export interface PlannerApi {
  plan(request: PlanRequest): Promise<Course>;
  swap(request: SwapRequest): Promise<SwapAnswer>;
  rate(): Promise<RateTable>;
  /** `path` names one of the app's own files. */
  sendPhoto(fields: PhotoFields, path: string): Promise<void>;
}

export type Failure =
  | { kind: 'unreachable' | 'timeout' | 'internal' | 'badAnswer' | 'notConfigured' }
  | { kind: 'refused'; refusal: RefusalBody['error'] };

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.kind === 'refused' ? failure.refusal.message : failure.kind);
    this.failure = failure;
  }
}
