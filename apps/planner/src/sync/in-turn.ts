let latest: Promise<unknown> = Promise.resolve();

/** Runs work after all that was asked for before it, so that a fast typist's next change sees the last one. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = latest.then(work);
  latest = result.catch(() => undefined);
  return result;
}
