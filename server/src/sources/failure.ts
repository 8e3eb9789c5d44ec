const REASONS = {
  timeout: { passing: true, text: 'the service did not answer in time' },
  unreachable: { passing: true, text: 'the service could not be reached' },
  serviceFault: { passing: true, text: 'the service reported a fault of its own' },
  tooFast: { passing: true, text: 'the service asked for fewer calls a second' },
  garbled: { passing: true, text: 'the answer could not be read' },
  partial: { passing: true, text: 'the answer lacked some of its rows' },
  empty: { passing: true, text: 'the service had no data where it should have some' },
  noKey: { passing: false, text: 'no key is set' },
  keyRefused: { passing: false, text: 'the key is unknown, expired or not approved for this service' },
  blocked: { passing: false, text: "the service does not accept calls from this server's address" },
  quota: { passing: false, text: "the day's quota is spent; it resets at midnight in Korea" },
  retired: { passing: false, text: 'the service does not know this path' },
  badRequest: { passing: false, text: 'the service refused a parameter' },
  certificate: { passing: false, text: 'the certificate could not be verified; see NODE_EXTRA_CA_CERTS in the docs' },
} as const;

export type FailureReason = keyof typeof REASONS;

/**
 * Why a public service gave no usable answer. The message is our own fixed text and there is no `cause`: addresses
 * hold the key, and a service may echo it.
 */
export class SourceFailure extends Error {
  /** Whether the same call may succeed a moment later. */
  readonly passing: boolean;

  constructor(readonly reason: FailureReason) {
    super(REASONS[reason].text);
    this.name = 'SourceFailure';
    this.passing = REASONS[reason].passing;
  }
}
