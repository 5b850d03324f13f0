import {
  bytesOfDataUri,
  type FileRef,
  pick,
  type Release,
  readPng,
  SignerFields,
  type SigningField,
  type SigningProblems,
  signatureProblem,
  signingProblems,
  step,
} from '@shootday/core';
import type { Client } from '../client';
import { discardDrafts, type SigningDraft } from './signing-drafts';

const FIELDS_OF_STEP: Record<SigningDraft['step'], SigningField[]> = {
  details: ['signerName', 'signerContact', 'address', 'birthDate'],
  terms: ['consent'],
  signature: ['signature', 'guardianName', 'guardianContact', 'guardianSignature'],
};

function typedFields(draft: SigningDraft): SignerFields {
  const typed = (text: string | undefined): string | undefined => text?.trim() || undefined;
  return {
    isMinor: draft.isMinor,
    signerName: draft.signerName ?? '',
    signerContact: typed(draft.signerContact),
    address: typed(draft.address),
    birthDate: typed(draft.birthDate),
    ...(draft.isMinor && { guardianName: typed(draft.guardianName), guardianContact: typed(draft.guardianContact) }),
  };
}

/** What keeps the draft on its step. These are the server's own checks, made while the signer is still there. */
export function draftProblems(draft: SigningDraft, today: string): SigningProblems {
  const fields = typedFields(draft);
  const problems = signingProblems({ ...draft, ...fields }, today);
  for (const { path, message } of SignerFields.safeParse(fields).error?.issues ?? [])
    problems[path[0] as SigningField] = message;
  if (!draft.consent) problems.consent = 'is required';
  if (draft.step === 'signature') {
    const inkProblem = (uri = ''): string | undefined => signatureProblem(readPng(bytesOfDataUri(uri)));
    problems.signature ??= inkProblem(draft.signature);
    if (draft.isMinor) problems.guardianSignature ??= inkProblem(draft.guardianSignature);
  }
  return pick(
    problems,
    FIELDS_OF_STEP[draft.step].filter((field) => problems[field]),
  );
}

/** The files reach the disk first, then the action, and only then does the draft go: no crash loses a signature. */
export async function finishSigning(
  client: Client,
  draft: SigningDraft,
  position?: Pick<Release, 'gpsLat' | 'gpsLng'>,
): Promise<void> {
  const keep = async (uri: string | undefined, contentType = 'image/png'): Promise<FileRef | undefined> =>
    uri ? client.files.add(bytesOfDataUri(uri), contentType) : undefined;
  const signing = {
    ...pick(draft, ['id', 'kind', 'bookingId']),
    ...typedFields(draft),
    ...position,
    terms: draft.terms ?? '',
    consent: draft.consent as true,
    signature: await keep(draft.signature),
    guardianSignature: await keep(draft.isMinor ? draft.guardianSignature : undefined),
    photo: await keep(draft.photo, 'image/jpeg'),
  };
  await client.dispatch(step('release.sign', signing, draft.shootId));
  await discardDrafts(client.store, draft.id);
}
