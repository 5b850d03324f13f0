import type { WholeDatabase } from '@shootday/server';
import { BSON, type Document } from 'mongodb';
import type { Entry } from './archive';

// A part is BSON documents end to end.
export const DATABASE_PART = /^database\/(\w+)\/\d+\.bson$/;
const DOCUMENTS_A_PART = 2000;

/** Every collection as of one moment, whatever is written meanwhile. */
export async function* databaseParts(database: WholeDatabase): AsyncGenerator<Entry> {
  const { client, db, deliveries, erasures, limits, presence, pushClaims, pushDevices, servers, signIns } = database;
  // They mean nothing once their time has passed, or a restore has ended every sign-in. Erasures outlast a restore.
  const leftOut = [deliveries, erasures, limits, presence, pushClaims, pushDevices, servers, signIns].map(
    ({ collectionName }) => collectionName,
  );
  const session = client.startSession({ snapshot: true });
  try {
    for (const collection of await db.collections()) {
      if (leftOut.includes(collection.collectionName)) continue;
      // The read concern is named, because the client's own would outrank the session's.
      const options = { session, readConcern: 'snapshot', raw: true, batchSize: DOCUMENTS_A_PART } as const;
      const cursor = collection.find<Uint8Array>({}, options);
      for (let part = 0; await cursor.hasNext(); part++) {
        const bytes = Buffer.concat(cursor.readBufferedDocuments());
        yield { name: `database/${collection.collectionName}/${part}.bson`, bytes };
      }
    }
  } finally {
    await session.endSession();
  }
}

export function documentsIn(bytes: Buffer): Document[] {
  const documents: Document[] = [];
  for (let at = 0; at < bytes.length;)
    at = BSON.deserializeStream(bytes, at, 1, documents, documents.length, { promoteValues: false });
  return documents;
}
