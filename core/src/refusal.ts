import type { RefusalBody } from './model/api';

/** A request that cannot be met, in the words and codes that the API answers with. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly detail: RefusalBody['error'];

  constructor(detail: RefusalBody['error']) {
    super(detail.message);
    this.detail = detail;
  }
}
