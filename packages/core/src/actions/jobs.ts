/** The ways in which something leaves the server for a person. */
export type Channel = 'mail' | 'text' | 'web push' | 'expo push';

interface Routing {
  /** What it waits on: a channel, or for `quick`, only the database. Without one it takes its turn with the PDFs. */
  lane?: Channel | 'quick';
  urgent?: true;
}

/** A mail or text may have gone out after the backup was made. */
export const LANES_PAUSED_BY_RESTORE: readonly Routing['lane'][] = ['mail', 'text'];

/** Names a kind of job, and carries its payload's type from the action that asks for it to the server that runs it. */
export interface JobKind<Payload> extends Routing {
  name: string;
  readonly payload?: Payload;
}

export interface DeliveryKind<Payload, On extends Channel> extends JobKind<Payload> {
  lane: On;
}

export function jobKind<Payload>(name: string, lane?: Routing['lane']): JobKind<Payload> {
  return { name, lane };
}

export function mailKind<Payload>(name: string): DeliveryKind<Payload, 'mail'> {
  return { name, lane: 'mail' };
}

export function textKind<Payload>(name: string): DeliveryKind<Payload, 'text'> {
  return { name, lane: 'text' };
}

/** The same job, ahead of all that are not urgent. */
export function urgently<Payload>(kind: JobKind<Payload>): JobKind<Payload> {
  return { ...kind, urgent: true };
}

export interface Job extends Routing {
  kind: string;
  payload: unknown;
}

export function jobOf<Payload>({ name, lane, urgent }: JobKind<Payload>, payload: Payload): Job {
  return { kind: name, lane, urgent, payload };
}
