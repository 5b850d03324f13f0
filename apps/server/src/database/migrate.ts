import { COLLECTION_NAMES, COLLECTIONS } from '@shootday/core';
import type { Db } from 'mongodb';
import { MIGRATIONS } from './migrations';

export async function migrate(db: Db): Promise<void> {
  const applied = db.collection<{ _id: number; name: string }>('migrations');
  const format = (await applied.findOne({}, { sort: { _id: -1 } }))?._id ?? 0;
  if (format > MIGRATIONS.length) {
    throw new Error(
      `This database was written by a newer Shootday (format ${format}; this one knows ${MIGRATIONS.length}). Upgrade Shootday to open it.`,
    );
  }
  for (const [index, { name, up }] of MIGRATIONS.entries()) {
    if (index < format) continue;
    await up(db);
    await applied.updateOne({ _id: index + 1 }, { $set: { name } }, { upsert: true });
  }

  // Every entity is read by its scope, so a new one needs no migration.
  const scopeKey = { workspace: {}, shoot: { shootId: 1 }, outbox: { memberId: 1, version: 1 } } as const;
  await Promise.all(
    COLLECTION_NAMES.map((name) =>
      db.collection(name).createIndex({ workspaceId: 1, ...scopeKey[COLLECTIONS[name].scope] }),
    ),
  );
}
