import type { View } from '../members/access';
import { omit } from '../records';
import type { AnyRecord } from '../records/fields';
import { pick } from '../records/lists';
import type { CollectionName } from '../records/model-types';
import { collectionNamed } from './collections';

export function viewIncludes(view: View, name: CollectionName): boolean {
  const { shooterSees, producersOnly } = collectionNamed(name);
  return { producer: true, ad: producersOnly !== 'all', shooter: shooterSees !== undefined }[view];
}

/** A record of a collection that the view includes, cut down to what may leave the server. */
export function recordInView(view: View, name: CollectionName, record: AnyRecord): AnyRecord {
  const { shooterSees = [], serverOnly = [], producersOnly = [] } = collectionNamed(name);
  if (view === 'shooter' && shooterSees !== 'all') return pick(record, shooterSees) as AnyRecord;
  const hidden = view === 'producer' ? serverOnly : serverOnly.concat(producersOnly);
  return hidden.length > 0 ? omit(record, hidden) : record;
}
