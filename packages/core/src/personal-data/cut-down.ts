import type { Editor } from '../records/editor';
import type { StoredRecord } from '../records/fields';
import { pick } from '../records/lists';

/** Keeps only the listed fields, so that one added later is erased without anyone having to think of it. */
export function cutDown<R extends StoredRecord>(
  editor: Editor<R>,
  id: string,
  kept: readonly (keyof R)[],
  fields: Partial<R>,
): void {
  const record = editor.getEvenRemoved(id) ?? editor.require(id);
  editor.put({ ...pick(record, ['id', 'removed', ...kept]), ...fields } as R);
}
