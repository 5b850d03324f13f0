import type { Day, Workspace } from '../records/scopes';
import { formatDate } from '../time';
import { STARTING_TERMS, type TermsKind } from './starting-terms';
import { FIELD, type TermsField, termsId } from './terms';

export function termsTemplate(workspace: Workspace, kind: TermsKind): string {
  return workspace.releaseTerms.get(termsId(kind))?.text ?? STARTING_TERMS[kind];
}

/** The terms as a signer reads them on this shoot. */
export function termsFor(workspace: Workspace, { shoot, locations }: Day, kind: TermsKind): string {
  const values: Record<TermsField, string> = {
    '{company}': workspace.settings.name,
    '{production}': shoot.title,
    '{date}': formatDate(shoot.date, 'long'),
    '{location}': locations.get(shoot.mainLocationId)?.name ?? 'the location',
  };
  return termsTemplate(workspace, kind).replace(FIELD, (field) => values[field as TermsField]);
}
