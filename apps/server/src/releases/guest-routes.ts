import {
  type Day,
  dateIn,
  describeSigningProblems,
  type FileRef,
  Instant,
  knownSigner,
  MAX_UPLOAD_BYTES,
  PICTURE_FIELDS,
  type PictureField,
  Refusal,
  type Release,
  releaseEmail,
  type Signer,
  SignerFields,
  signingProblems,
  step,
  termsFor,
  termsKindOf,
  textUpTo,
} from '@shootday/core';
import { signingPage } from '@shootday/documents';
import { z } from 'zod';
import { cleanImage } from '../files/clean-image';
import { keepUpload, readUpload, sha256Of } from '../files/uploads';
import { TokenParams } from '../http/params';
import { sendPage } from '../http/send-page';
import { guestOf, originOf } from '../links/guest';
import { countUse, type Limit } from '../members/limits';
import type { App, Services } from '../services';
import { checkSignature } from './check-signature';
import { discardUnusedUploads } from './release-files';
import { type OpenedSigning, openSigning, SIGNING_WAYS, type SigningWay } from './signing-links';

const TRIES: Limit = { name: 'release tries', max: 40, minutes: 10, message: 'That was too many tries.' };

const Picture = z.string('must be an image as a data URI').optional();
const Submitted = SignerFields.partial({ isMinor: true }).extend({
  consent: z.literal(true, 'is required'),
  termsSha256: textUpTo(64).describe('Of the terms that were read, as the page gives it.'),
  deviceTime: Instant.optional().catch(undefined),
  signature: Picture,
  guardianSignature: Picture,
  photo: Picture,
});
type Submitted = z.infer<typeof Submitted>;

type Pictures = Record<PictureField, FileRef | undefined>;

const bytesOf = (uri = ''): Buffer => Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');

/** Refuses before anything is stored, and returns the terms that were read. */
async function check(services: Services, { workspace, day, release }: OpenedSigning, body: Submitted): Promise<string> {
  const known = knownSigner(day, release);
  const signer = { ...body, kind: known.kind, isMinor: known.isMinor || body.isMinor === true };
  const terms = termsFor(workspace, day, termsKindOf(signer));
  const problems = signingProblems(signer, dateIn(services.clock(), day.shoot.timeZone));
  for (const field of ['signature', 'guardianSignature'] as const)
    if (body[field]) problems[field] = await checkSignature(await cleanImage(bytesOf(body[field]), services.builtDir));
  const reasons = describeSigningProblems(problems);
  if (reasons.length > 0) throw new Refusal('invalid', reasons.join(' '), reasons);
  if (body.termsSha256 !== sha256Of(terms))
    throw new Refusal('conflict', 'The terms have changed. Reload this page and read them again.');
  return terms;
}

/** `brought` are the files that were not there before, which alone may be taken away again. */
async function keepFiles(
  services: Services,
  workspaceId: string,
  body: Submitted,
): Promise<{ files: Pictures; brought: FileRef[] }> {
  const files: Pictures = { signature: undefined, guardianSignature: undefined, photo: undefined };
  const brought: FileRef[] = [];
  for (const field of PICTURE_FIELDS) {
    const bytes = bytesOf(body[field]);
    const known = await readUpload(services, workspaceId, { sha256: sha256Of(bytes) });
    const file = await keepUpload(services, workspaceId, bytes);
    files[field] = file;
    if (file && !known) brought.push(file);
  }
  return { files, brought };
}

/** Anyone nearby can scan a code, so it gives away a name at most. A mailed link gives back its own address. */
function shownSigner(way: SigningWay, day: Day, release: Release): Signer {
  const { kind, isMinor, signerName, guardianName, address } = knownSigner(day, release);
  if (way === 'qr') return { kind, isMinor, signerName, ...(kind === 'location' && !isMinor && { address }) };
  const contact = { [isMinor ? 'guardianContact' : 'signerContact']: release.invitedEmail };
  return { kind, isMinor, signerName, guardianName, address, ...contact };
}

function serveWay(app: App, services: Services, way: SigningWay): void {
  const path = `${SIGNING_WAYS[way].path}/:token`;

  app.get(
    path,
    {
      config: { access: 'link', page: true },
      schema: { summary: 'The page on which a guest signs a release', params: TokenParams },
    },
    async ({ params }, reply) => {
      const { workspace, day, release } = await openSigning(services, way, params.token);
      return sendPage(reply, signingPage(workspace, day, shownSigner(way, day, release), sha256Of));
    },
  );

  app.post(
    path,
    {
      config: { access: 'link' },
      bodyLimit: MAX_UPLOAD_BYTES,
      // Before the body, so that nobody without a link can make the server take one in.
      async onRequest({ params }) {
        const { link } = await openSigning(services, way, params.token);
        await countUse(services, TRIES, `${link.workspaceId}/${link.recordId}`);
      },
      schema: {
        summary: 'Signs the release, and spends the link',
        refuses: ['conflict', 'expired'],
        params: TokenParams,
        body: Submitted,
        response: { 200: z.object({ message: z.string() }) },
      },
    },
    async (request) => {
      const { body } = request;
      const opened = await openSigning(services, way, request.params.token);
      const { link, workspaceLog } = opened;
      const terms = await check(services, opened, body);
      const { files, brought } = await keepFiles(services, link.workspaceId, body);
      const signing = { ...body, ...files, ...originOf(request), id: link.recordId, terms, method: way };
      try {
        await workspaceLog.perform(guestOf(link), step('release.signByLink', signing, link.shootId));
      } catch (error) {
        if (error instanceof Refusal) await discardUnusedUploads(services, link.workspaceId, brought);
        throw error;
      }
      const email = releaseEmail((await workspaceLog.day(link.shootId)).releases.get(link.recordId) ?? {});
      return {
        message: `Thank you. ${email ? `Your copy is on its way to ${email}.` : 'The crew can share a copy with you.'}`,
      };
    },
  );
}

export function signingRoutes(app: App, services: Services): void {
  serveWay(app, services, 'qr');
  serveWay(app, services, 'link');
}
