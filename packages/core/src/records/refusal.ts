/** Stable codes, which scripts may rely on, with the HTTP status that each takes on a route. */
export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_invited: 403,
  not_found: 404,
  exists: 409,
  conflict: 409,
  blocked: 409,
  warnings: 409,
  locked: 409,
  expired: 410,
  too_large: 413,
  outdated: 426,
  too_many: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The one error that users see. Its message is written for them. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly reasons?: string[],
  ) {
    super(message);
  }
}

export function notAllowed(): Refusal {
  return new Refusal('forbidden', 'Not allowed.');
}

export function noSuchShoot(): Refusal {
  return new Refusal('not_found', 'That shoot is not there. It may have been removed.');
}

export function noSuchProject(): Refusal {
  return new Refusal('not_found', 'That project is not there. It may have been removed.');
}
