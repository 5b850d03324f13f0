import { formatMoney } from '../money/money';
import type { Day, Tables, Workspace } from '../records/scopes';
import { type Block, blockTitle, formatPages } from '../schedule/block';
import { CallOff } from '../shoots/shoot';
import { fieldLabel, plainLine } from '../text';
import { type HistoryEntry, PLAN_COLLECTIONS } from './history';

/** "Kitchen: planned minutes 120 → 135". Records go by the names that they have now. */
export function describeChange(
  { collection, id, before, after }: HistoryEntry['changes'][number],
  day: Day,
  workspace: Workspace,
  clock: (instant: string) => string,
): string {
  function nameOf(recordId: string): string | undefined {
    const record = PLAN_COLLECTIONS.map((name) => (day as unknown as Tables)[name].getEvenRemoved(recordId)).find(
      Boolean,
    );
    if (!record) return (workspace.members.get(recordId) ?? workspace.projects.get(recordId))?.name;
    return String(record.personName ?? record.label ?? record.name ?? record.title ?? blockTitle(record as Block));
  }
  function show(field: string, value: unknown): string {
    if (value === null) return 'none';
    if (Array.isArray(value)) return value.map((item) => show(field, item)).join(', ') || 'none';
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    if (typeof value === 'object') return 'a picture';
    if (field === 'planned') return formatMoney(Number(value), day.shoot.currency);
    if (field === 'pageEighths') return formatPages(Number(value));
    const text = String(value);
    if (/^\d{4}-[\d-]{5}T[\d:.]+Z$/.test(text)) return clock(text);
    return /(Ids?|By)$/.test(field) ? (nameOf(text) ?? 'another') : text;
  }

  const name = nameOf(id) ?? `A ${day[collection].collection.noun}`;
  if (after.removed) return `${name}: removed`;
  if (!before || before.removed) return `${name}: ${before ? 'brought back' : 'added'}`;
  if (collection === 'shoots' && 'calledOff' in after)
    return `${name}: ${after.calledOff ? plainLine('called off', CallOff.parse(after.calledOff).reason) : 'back on'}`;
  if ('discarded' in after) return `${name}: ${after.discarded ? 'removed' : 'brought back'}`;
  const fields = Object.entries(after).map(([field, value]) => {
    const was = before[field] === null ? '' : `${show(field, before[field])} → `;
    return `${fieldLabel(field).toLowerCase()} ${was}${show(field, value)}`;
  });
  return `${name}: ${fields.join('; ')}`;
}
