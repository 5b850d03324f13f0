import pLimit from 'p-limit';
import type { Services } from '../services';
import type { Seal } from './seal';

// With the files, which every process shares and every backup holds. No workspace's keys start this way.
const SEAL_KEY = 'installation/seal.json';
const inTurn = pLimit(1);

/** Made on first use. Where two processes race to make it, both use the one that was stored. */
export function installationSeal({ storage, printer, clock }: Services): Promise<Seal> {
  return inTurn(async () => {
    if (!(await storage.read(SEAL_KEY)))
      await storage.create(SEAL_KEY, Buffer.from(JSON.stringify(await printer.makeSeal(clock()))));
    return JSON.parse(String(await storage.read(SEAL_KEY)));
  });
}

export function certificateOf({ certificate }: Seal): Buffer {
  return Buffer.from(certificate, 'base64');
}
