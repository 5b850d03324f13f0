import type { Day, Workspace } from '../records/scopes';
import { standsAlone } from '../shoots/same-project';
import { formatDate } from '../time';
import { STARTING_TERMS, type TermsKind } from './starting-terms';
import { FIELD, type TermsField, termsId } from './terms';

const EVERY_DAY = 'and on the production’s other shoot days';

/** It goes by the words that were signed, so a release for one date covers that date alone. */
export function coversProject({ terms }: { terms?: string }): boolean {
  return terms?.includes(EVERY_DAY) ?? false;
}

export function termsTemplate(workspace: Workspace, kind: TermsKind): string {
  return workspace.releaseTerms.get(termsId(kind))?.text ?? STARTING_TERMS[kind];
}

/** The terms as a signer reads them on this shoot. */
export function termsFor(workspace: Workspace, { shoot, locations }: Day, kind: TermsKind): string {
  const values: Record<TermsField, string> = {
    '{company}': workspace.settings.name,
    '{production}': (standsAlone(shoot) ? undefined : workspace.projects.get(shoot.projectId)?.name) ?? shoot.title,
    '{date}': formatDate(shoot.date, 'long'),
    '{days}': `on ${formatDate(shoot.date, 'long')} ${EVERY_DAY}`,
    '{location}': locations.get(shoot.mainLocationId)?.name ?? 'the location',
  };
  return termsTemplate(workspace, kind).replace(FIELD, (field) => values[field as TermsField]);
}
