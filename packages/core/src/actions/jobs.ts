/** Names a kind of job, and carries its payload's type from the action that asks for it to the server that runs it. */
export interface JobKind<Payload> {
  name: string;
  sendsMail?: true;
  urgent?: true;
  readonly payload?: Payload;
}

export function jobKind<Payload>(name: string): JobKind<Payload> {
  return { name };
}

/** A restore pauses these jobs, since their mail may have gone out after the backup was made. */
export function mailKind<Payload>(name: string): JobKind<Payload> {
  return { name, sendsMail: true };
}

/** The same job, ahead of all that are not urgent. */
export function urgently<Payload>(kind: JobKind<Payload>): JobKind<Payload> {
  return { ...kind, urgent: true };
}

export interface Job {
  kind: string;
  sendsMail?: true;
  urgent?: true;
  payload: unknown;
}
