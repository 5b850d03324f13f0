import { type CallsheetCopy, type CallsheetRevision, castStatuses, dayAsIssued, PDF, type Shoot } from '@shootday/core';
import { callsheetTitle, fileName } from '@shootday/documents';
import type { NamedFile } from '../files/send-file';
import { imageDataUri, readUpload } from '../files/uploads';
import { projectOf } from '../projects/project-of';
import type { Services } from '../services';
import { nextDayOf } from '../shoots/next-day';
import type { WorkspaceLog } from '../sync/workspace-log';

/** A revision as it was issued, or with none, a draft of the day as it stands. */
export async function printCallsheet(
  services: Services,
  workspaceLog: WorkspaceLog,
  shoot: Shoot,
  revision: CallsheetRevision | undefined,
  copy: CallsheetCopy,
): Promise<NamedFile> {
  const { settings } = await workspaceLog.workspace();
  const logo = imageDataUri(await readUpload(services, workspaceLog.workspaceId, settings.logo));
  const today = await workspaceLog.day(shoot.id);
  const day = (revision && dayAsIssued(today, revision)) ?? today;
  const nextDay = await nextDayOf(workspaceLog, { ...today.shoot, ...day.shoot });
  const statuses = revision ? undefined : castStatuses(today, await projectOf(workspaceLog, today));
  return services.printer.print('callsheet', { settings, logo, nextDay, revision, day, statuses, copy });
}

export function revisionPdfKey(workspaceId: string, shootId: string, revisionId: string, copy: CallsheetCopy): string {
  return `${workspaceId}/${shootId}/callsheet-${revisionId}${copy === 'client' ? '-client' : ''}.pdf`;
}

// The mails of one send all ask for the same PDF at once.
const underWay = new Map<string, Promise<Buffer>>();

/** A revision's PDF, which is printed once and then kept as it was sent. */
export async function revisionPdf(
  services: Services,
  workspaceLog: WorkspaceLog,
  shoot: Shoot,
  revision: CallsheetRevision,
  copy: CallsheetCopy,
): Promise<NamedFile> {
  const { storage } = services;
  const key = revisionPdfKey(workspaceLog.workspaceId, shoot.id, revision.id, copy);

  async function readOrPrint(): Promise<Buffer> {
    const kept = await storage.read(key);
    if (kept) return kept;
    const { content } = await printCallsheet(services, workspaceLog, shoot, revision, copy);
    await storage.create(key, content);
    return content;
  }

  const content = underWay.get(key) ?? readOrPrint().finally(() => underWay.delete(key));
  underWay.set(key, content);
  return { filename: fileName(callsheetTitle(shoot, revision, copy), 'pdf'), contentType: PDF, content: await content };
}
