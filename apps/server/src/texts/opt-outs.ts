import type { Services } from '../services';

// A STOP is kept as a keyed hash, so that it still holds once the person has been erased. All workspaces share the sender.

const idOf = ({ keys }: Services, number: string): string => keys.hash('opt-out', number).toString('base64url');

export async function hasOptedOut(services: Services, number: string): Promise<boolean> {
  return (await services.database.optOuts.findOne({ _id: idOf(services, number) })) !== null;
}

export async function setOptedOut(services: Services, number: string, optedOut: boolean): Promise<void> {
  const [{ optOuts }, _id] = [services.database, idOf(services, number)];
  await (optedOut ? optOuts.replaceOne({ _id }, {}, { upsert: true }) : optOuts.deleteOne({ _id }));
}
