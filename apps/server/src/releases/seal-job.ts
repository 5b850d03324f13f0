import type { PictureField } from '@shootday/core';
import { type FileRef, filesOf, PICTURE_FIELDS, type Release, SYSTEM, sealReleaseJob, step } from '@shootday/core';
import { imageDataUri, isBarred, readUpload, sha256Of, uploadKey } from '../files/uploads';
import { handleJob, type JobHandler } from '../jobs/job-handler';
import { certificateOf, installationSeal } from '../pdf/installation-seal';
import type { Services } from '../services';
import { checkSignature } from './check-signature';
import { releasePdfKey } from './release-files';

async function inspectFiles(
  services: Services,
  workspaceId: string,
  release: Release,
): Promise<'good' | 'awaited' | 'unsigned'> {
  let verdict: 'good' | 'awaited' = 'good';
  for (const file of filesOf(release)) {
    const image = await readUpload(services, workspaceId, file);
    if (!image && !(await isBarred(services, workspaceId, file))) verdict = 'awaited';
    else if (file !== release.photo && (await checkSignature(image))) return 'unsigned';
  }
  return verdict;
}

/** Makes a release's one PDF. While a file is awaited it does nothing, and that file's upload runs it again. */
export function sealRelease(services: Services): JobHandler {
  const { storage, printer } = services;
  return handleJob(sealReleaseJob, {
    async run({ shootId, releaseId: id }, workspaceLog) {
      const { workspaceId } = workspaceLog;
      const { settings } = await workspaceLog.workspace();
      const { shoot, releases } = await workspaceLog.day(shootId);
      const release = releases.get(id);
      if (!release?.terms || !release.receivedAt || release.pdfKey) return;

      const verdict = await inspectFiles(services, workspaceId, release);
      if (verdict === 'unsigned')
        await workspaceLog.perform(
          SYSTEM,
          step('release.rejectSignature', { id, receivedAt: release.receivedAt }, shootId),
        );
      if (verdict !== 'good') return;

      const images: Partial<Record<PictureField, string>> = {};
      for (const field of PICTURE_FIELDS)
        images[field] = imageDataUri(await readUpload(services, workspaceId, release[field]));
      const seal = await installationSeal(services);
      const audit = { termsSha256: sha256Of(release.terms), certificateSha256: sha256Of(certificateOf(seal)) };
      const { content } = await printer.print('release', settings, shoot, release, images, audit);
      const made = await printer.seal(content, {
        seal,
        reason: 'Record of a signed release',
        now: services.clock(),
      });
      const pdfKey = releasePdfKey(workspaceId, shootId, id);
      // If an earlier run stored one, that one is the record.
      const pdf = (await storage.create(pdfKey, made)) ? made : await storage.read(pdfKey);
      const keyOf = (file: FileRef | undefined): string | undefined => file && uploadKey(workspaceId, file);
      const files = {
        pdfKey,
        pdfSha256: sha256Of(pdf ?? made),
        signatureKey: keyOf(release.signature) ?? '',
        guardianSignatureKey: keyOf(release.guardianSignature),
        photoKey: images.photo && keyOf(release.photo),
      };
      await workspaceLog.perform(SYSTEM, step('release.attachPdf', { id, ...files }, shootId));
      if ((await workspaceLog.day(shootId)).releases.get(id)?.erasedAt) await storage.remove(pdfKey);
    },
  });
}
