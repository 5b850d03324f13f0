/** Names a kind of job, and carries its payload's type from the action that asks for it to the server that runs it. */
export interface JobKind<Payload> {
  name: string;
  readonly payload?: Payload;
}

export function jobKind<Payload>(name: string): JobKind<Payload> {
  return { name };
}

export interface Job {
  kind: string;
  payload: unknown;
}
