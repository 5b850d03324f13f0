import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { oneOf, recordFields, textUpTo } from '../records/fields';
import { deriveId } from '../records/ids';
import { TERMS_KINDS, type TermsKind } from './starting-terms';

export const TERMS_FIELDS = ['{company}', '{production}', '{date}', '{days}', '{location}'] as const;
export type TermsField = (typeof TERMS_FIELDS)[number];
export const FIELD = /\{[^{}\n]{1,40}\}/g;

export const CONSENT = 'I have read these terms, and I agree to them.';

export const TermsTemplate = textUpTo(20_000)
  .min(1, 'is required')
  .superRefine((text, context) => {
    const unknown = text.match(FIELD)?.find((field) => !TERMS_FIELDS.includes(field as TermsField));
    if (unknown) context.addIssue(`has ${unknown}, which is not one of ${TERMS_FIELDS.join(', ')}`);
  });

/** A workspace's own wording, in place of a starting text. */
export const ReleaseTerms = z.object({ ...recordFields, kind: oneOf(TERMS_KINDS), text: TermsTemplate });

export const termsId = (kind: TermsKind): string => deriveId('terms', kind);

export const releaseTerms = defineCollection({ scope: 'workspace', noun: 'set of terms', schema: ReleaseTerms });
