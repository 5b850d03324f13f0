import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MINUTE } from '@shootday/core';
import { fileName, type Paperwork } from '@shootday/documents';
import Tinypool from 'tinypool';
import type { NamedFile } from '../files/send-file';
import type { Seal, Sealing } from './seal';

export const PDF = 'application/pdf';

/** Makes PDFs on a thread of their own: the engine is synchronous, and would stall every live update. */
export class Printer {
  private readonly pool: Tinypool;

  constructor(builtDir: string) {
    this.pool = new Tinypool({
      filename: pathToFileURL(join(builtDir, 'pdf-worker.js')).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 5 * MINUTE,
    });
  }

  async print(paperwork: Paperwork): Promise<Buffer> {
    return Buffer.from(await this.pool.run(paperwork));
  }

  async printFile(paperwork: Paperwork): Promise<NamedFile> {
    return { filename: fileName(paperwork.title, 'pdf'), contentType: PDF, content: await this.print(paperwork) };
  }

  async printSealed(paperwork: Paperwork, sealing: Sealing): Promise<Buffer> {
    return Buffer.from(await this.pool.run({ paperwork, ...sealing }, { name: 'renderSealed' }));
  }

  makeSeal(now: number): Promise<Seal> {
    return this.pool.run(now, { name: 'makeSeal' });
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
