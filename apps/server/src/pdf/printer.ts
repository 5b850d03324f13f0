import { PDF } from '@shootday/core';
import { fileName } from '@shootday/documents';
import type Tinypool from 'tinypool';
import type { NamedFile } from '../files/send-file';
import { openWorker } from '../worker';
import { packTables } from './packed-tables';
import type { PrintOrder, Templates } from './pdf-worker';
import type { Seal, Sealing } from './seal';

/** Lays out and renders PDFs in a process of their own: both are synchronous, and would stall every live update. */
export class Printer {
  private readonly worker: Tinypool;

  constructor(builtDir: string) {
    this.worker = openWorker(builtDir, 'pdf-worker.js', {
      runtime: 'child_process',
      serialization: 'advanced',
      execArgv: [
        // Otherwise compiling the renderer takes every core from the API.
        '--v8-pool-size=1',
        // That one thread then optimises only the hottest functions, and so gets to them sooner.
        '--wasm-tiering-budget=100000000',
      ],
    });
  }

  /** It prints the records as they stand at this call. */
  async print<Name extends keyof Templates>(
    template: Name,
    ...sources: Parameters<Templates[Name]>
  ): Promise<NamedFile> {
    const order: PrintOrder = { template, sources: sources.map(packTables) };
    const { title, pdf } = await this.worker.run(order, { name: 'print' });
    return { filename: fileName(title, 'pdf'), contentType: PDF, content: Buffer.from(pdf) };
  }

  async seal(pdf: Buffer, sealing: Sealing): Promise<Buffer> {
    return Buffer.from(await this.worker.run({ pdf, ...sealing }, { name: 'seal' }));
  }

  makeSeal(now: number): Promise<Seal> {
    return this.worker.run(now, { name: 'makeSeal' });
  }

  close(): Promise<void> {
    return this.worker.destroy();
  }
}
