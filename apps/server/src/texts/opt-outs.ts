import type { Services } from '../services';

// A STOP is kept as a keyed hash, so that it still holds once the person has been erased. All workspaces share the sender.

const idOf = ({ keys }: Services, number: string): string => keys.hash('opt-out', number).toString('base64url');

/** Says of each number whether it has. */
export async function haveOptedOut(services: Services, numbers: readonly string[]): Promise<boolean[]> {
  const ids = numbers.map((number) => idOf(services, number));
  const found = await services.database.optOuts.find({ _id: { $in: ids } }).toArray();
  return ids.map((id) => found.some(({ _id }) => _id === id));
}

export async function setOptedOut(services: Services, number: string, optedOut: boolean): Promise<void> {
  const [{ optOuts }, _id] = [services.database, idOf(services, number)];
  await (optedOut ? optOuts.replaceOne({ _id }, {}, { upsert: true }) : optOuts.deleteOne({ _id }));
}
