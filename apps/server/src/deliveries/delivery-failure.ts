import { Refusal } from '@shootday/core';

export const MAX_REASON_LENGTH = 300;

/** What every channel throws when a message did not go. */
export class DeliveryFailure extends Error {
  // Private, so that a logged error leaves it out: a provider's words often quote the address.
  readonly #reason: string;

  constructor(
    readonly code: string,
    reason: string,
    /** The provider said no for good, so trying again would not help. */
    readonly refused: boolean,
  ) {
    super(`The message was not sent (${code}).`);
    this.#reason = reason;
  }

  get reason(): string {
    return this.#reason;
  }
}

/** Trying again would not help. Its record may have been removed or erased, or the provider has said no. */
export function isFinal(error: unknown): boolean {
  return error instanceof DeliveryFailure ? error.refused : error instanceof Refusal && error.code !== 'unavailable';
}

export function ignoreIfFinal(error: unknown): void {
  if (!isFinal(error)) throw error;
}
