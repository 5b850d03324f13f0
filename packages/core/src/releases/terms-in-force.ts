import type { Day, Office } from '../records/scopes';
import { formatDate } from '../time';
import { STARTING_TERMS, type TermsKind } from './starting-terms';
import { FIELD, type TermsField, termsId } from './terms';

export function termsTemplate(office: Office, kind: TermsKind): string {
  return office.releaseTerms.get(termsId(kind))?.text ?? STARTING_TERMS[kind];
}

/** The terms as a signer reads them on this shoot. */
export function termsFor(office: Office, { shoot, locations }: Day, kind: TermsKind): string {
  const values: Record<TermsField, string> = {
    '{company}': office.workspace.name,
    '{production}': shoot.title,
    '{date}': formatDate(shoot.date, 'long'),
    '{location}': locations.get(shoot.mainLocationId)?.name ?? 'the location',
  };
  return termsTemplate(office, kind).replace(FIELD, (field) => values[field as TermsField]);
}
