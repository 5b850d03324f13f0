import type { Services } from '../services';
import type { Seal } from './seal';

const seals = new WeakMap<Services, Promise<Seal>>();

/** Opened once, and only when a release needs it: its libraries would slow every start. */
export function installationSeal(services: Services): Promise<Seal> {
  const seal = seals.get(services) ?? import('./seal').then(({ openSeal }) => openSeal(services));
  seals.set(services, seal);
  seal.catch(() => seals.delete(services));
  return seal;
}
