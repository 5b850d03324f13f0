import {
  chosenProjectIds,
  DocumentRef,
  EVERYONE,
  FileRef,
  Id,
  MAX_UPLOAD_BYTES,
  notAllowed,
  PDF,
  Refusal,
  STAFF,
} from '@shootday/core';
import { z } from 'zod';
import { TokenParams } from '../http/params';
import { resumeReleasesAwaiting } from '../releases/release-files';
import type { App, Caller, Services } from '../services';
import { readableDay } from '../sync/pulls';
import { imageTypeOf } from './clean-image';
import { hashesToKeep, isInUse } from './in-use';
import { MAX_PIXELS } from './shrink-image';
import { openUrl, SignedUrl, signUrl } from './signed-urls';
import { barUpload, keepDocument, sha256Of, uploadKey } from './uploads';

const notThere = (): Refusal => new Refusal('not_found', 'That file is not there.');

/** Those who have every project may also read back an upload that no record has named yet. */
async function mayStaffRead({ workspaceLog, member }: Caller, sha256: string): Promise<boolean> {
  const chosen = chosenProjectIds(member);
  return (
    (await isInUse(workspaceLog, sha256, chosen)) ||
    (!chosen && !(await hashesToKeep(workspaceLog, sha256)).has(sha256))
  );
}

/** A shooter may read the pictures of their own shoots' shots, and no other file. */
async function mayRead(caller: Caller, sha256: string, shootId?: string): Promise<boolean> {
  if (STAFF.includes(caller.member.role)) return mayStaffRead(caller, sha256);
  if (!shootId) return false;
  return (await readableDay(caller, shootId)).shots.all().some(({ image }) => image?.sha256 === sha256);
}

export function fileRoutes(app: App, services: Services): void {
  app.post(
    '/uploads',
    {
      config: { access: STAFF },
      schema: { summary: 'A signed URL to PUT one image or PDF to', body: DocumentRef, response: { 200: SignedUrl } },
    },
    ({ caller, body }) => signUrl(services, 'write', { workspaceId: caller.workspaceLog.workspaceId, file: body }),
  );

  app.get(
    '/uploads/:sha256',
    {
      config: { access: EVERYONE },
      schema: {
        summary: 'A signed URL for an uploaded image or PDF',
        params: FileRef.pick({ sha256: true }),
        querystring: z.object({ shootId: Id.optional().describe('A shooter must name the shot’s shoot.') }),
        response: { 200: SignedUrl },
      },
    },
    async ({ caller, params, query }) => {
      if (!(await mayRead(caller, params.sha256, query.shootId))) throw notAllowed();
      for (const stated of [undefined, PDF] as const) {
        const key = uploadKey(caller.workspaceLog.workspaceId, { ...params, contentType: stated });
        const bytes = await services.storage.read(key);
        const contentType = bytes && (stated ?? imageTypeOf(bytes));
        if (contentType)
          return signUrl(services, 'read', { key, contentType, fileName: contentType.replace('/', '.') });
      }
      throw notThere();
    },
  );

  app.addContentTypeParser(DocumentRef.shape.contentType.options, { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  app.get(
    '/files/:token',
    {
      config: { access: 'link' },
      schema: {
        summary: 'Reads the file that a signed URL names',
        returns: DocumentRef.shape.contentType.options,
        refuses: ['forbidden'],
        params: TokenParams,
      },
    },
    async ({ params }) => {
      const { key, contentType, fileName } = await openUrl(services, 'read', params.token);
      const bytes = await services.storage.read(key);
      if (!bytes) throw notThere();
      return { filename: fileName, contentType, content: bytes, inline: true };
    },
  );

  app.put(
    '/files/:token',
    {
      config: { access: 'link' },
      bodyLimit: MAX_UPLOAD_BYTES,
      // Before the body, so that nobody without a URL can make the server take one in.
      onRequest: async ({ params }) => void (await openUrl(services, 'write', params.token)),
      schema: {
        summary: 'Stores the file that a signed URL names',
        returns: 204,
        refuses: ['forbidden', 'blocked'],
        params: TokenParams,
      },
    },
    async ({ params, headers, body }) => {
      const { workspaceId, file } = await openUrl(services, 'write', params.token);
      const sameKind = Buffer.isBuffer(body) && headers['content-type'] === file.contentType;
      if (!sameKind || body.length !== file.size || sha256Of(body) !== file.sha256)
        throw new Refusal('invalid', 'The type, size or SHA-256 differs from the one that this address is for.');

      const kept = await keepDocument(services, workspaceId, body, file.contentType);
      if (!kept) await barUpload(services, workspaceId, file);
      await resumeReleasesAwaiting(services, workspaceId, file);
      if (!kept)
        throw new Refusal(
          'blocked',
          `That file is not a PDF or a whole JPEG, PNG or WebP image of at most ${MAX_PIXELS / 1e6} megapixels, or it has been erased.`,
        );
    },
  );
}
