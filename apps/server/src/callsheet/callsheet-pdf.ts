import { type CallsheetRevision, dayAsIssued, type Shoot } from '@shootday/core';
import { callsheetTitle, fileName } from '@shootday/documents';
import { imageDataUri } from '../files';
import type { NamedFile } from '../files/send-file';
import { PDF } from '../pdf/printer';
import type { Services } from '../services';
import { nextDayOf } from '../shoots/next-day';
import type { Ledger } from '../sync/ledger';

/** A revision as it was issued, or with none, a draft of the day as it stands. */
export async function printCallsheet(
  services: Services,
  ledger: Ledger,
  shoot: Shoot,
  revision?: CallsheetRevision,
): Promise<NamedFile> {
  const { workspace } = await ledger.office();
  const logo = await imageDataUri(services, ledger.workspaceId, workspace.logo);
  const today = await ledger.day(shoot.id);
  const day = (revision && dayAsIssued(today, revision)) ?? today;
  const nextDay = await nextDayOf(services, ledger, { ...today.shoot, ...day.shoot });
  return services.printer.print('callsheet', { workspace, logo, nextDay, revision, day });
}

export function revisionPdfKey(workspaceId: string, shootId: string, revisionId: string): string {
  return `${workspaceId}/${shootId}/callsheet-${revisionId}.pdf`;
}

// The mails of one send all ask for the same PDF at once.
const underWay = new Map<string, Promise<Buffer>>();

/** A revision's PDF, which is printed once and then kept as it was sent. */
export async function revisionPdf(
  services: Services,
  ledger: Ledger,
  shoot: Shoot,
  revision: CallsheetRevision,
): Promise<NamedFile> {
  const { storage } = services;
  const key = revisionPdfKey(ledger.workspaceId, shoot.id, revision.id);

  async function readOrPrint(): Promise<Buffer> {
    const kept = await storage.read(key);
    if (kept) return kept;
    const { content } = await printCallsheet(services, ledger, shoot, revision);
    await storage.create(key, content);
    return content;
  }

  const content = underWay.get(key) ?? readOrPrint().finally(() => underWay.delete(key));
  underWay.set(key, content);
  return { filename: fileName(callsheetTitle(shoot, revision), 'pdf'), contentType: PDF, content: await content };
}
