import { fileName, type Paperwork } from '@shootday/documents';
import type Tinypool from 'tinypool';
import type { NamedFile } from '../files/send-file';
import { openThread } from '../thread';
import type { Seal, Sealing } from './seal';

export const PDF = 'application/pdf';

/** Makes PDFs on a thread of their own: the engine is synchronous, and would stall every live update. */
export class Printer {
  private readonly thread: Tinypool;

  constructor(builtDir: string) {
    this.thread = openThread(builtDir, 'pdf-worker.js');
  }

  async print(paperwork: Paperwork): Promise<Buffer> {
    return Buffer.from(await this.thread.run(paperwork));
  }

  async printFile(paperwork: Paperwork): Promise<NamedFile> {
    return { filename: fileName(paperwork.title, 'pdf'), contentType: PDF, content: await this.print(paperwork) };
  }

  async printSealed(paperwork: Paperwork, sealing: Sealing): Promise<Buffer> {
    return Buffer.from(await this.thread.run({ paperwork, ...sealing }, { name: 'renderSealed' }));
  }

  makeSeal(now: number): Promise<Seal> {
    return this.thread.run(now, { name: 'makeSeal' });
  }

  close(): Promise<void> {
    return this.thread.destroy();
  }
}
