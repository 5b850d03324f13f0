import { setTimeout as sleep } from 'node:timers/promises';
import { type Db, MongoClient, MongoNetworkError, MongoServerError } from 'mongodb';

export const NAME = 'shootday';
const USER_EXISTS = 51003;

export function urlOf(port: number | string, password?: string): string {
  return `mongodb://${password ? `${NAME}:${password}@` : ''}127.0.0.1:${port}/${NAME}?directConnection=true${password ? '&authSource=admin' : ''}`;
}

export async function asAdmin<T>(url: string, timeout: number, work: (admin: Db) => Promise<T>): Promise<T> {
  const client = new MongoClient(url, { serverSelectionTimeoutMS: timeout, minHeartbeatFrequencyMS: 50 });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

function ignoring(codeName: string): (error: unknown) => undefined {
  return (error) => {
    if (!(error instanceof MongoServerError && error.codeName === codeName)) throw error;
  };
}

/** mongod drops its connections whenever its place in the set changes. */
async function stateOf(admin: Db): Promise<{ me?: string; isWritablePrimary?: boolean }> {
  return admin
    .command({ hello: 1 })
    .catch((error) => (error instanceof MongoNetworkError ? {} : Promise.reject(error)));
}

/** Transactions need a replica set, so this makes a one-node set. It is safe to repeat after an interrupted start. */
async function becomePrimary(admin: Db, port: number): Promise<true> {
  const config = { _id: NAME, version: 1, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  for (let state = await stateOf(admin); !state.isWritablePrimary; state = await stateOf(admin)) {
    // A node that is in no set is new, or was last run on another port.
    if (!state.me) {
      await admin
        .command({ replSetInitiate: config })
        .catch(() => admin.command({ replSetReconfig: config, force: true }))
        .catch(() => undefined);
    }
    await sleep(25);
  }
  return true;
}

/** False if the database has another password. With no user yet, or with access control off, it takes this one. */
export async function configure(port: number, password: string): Promise<boolean> {
  const signedIn = asAdmin(urlOf(port, password), 120_000, (admin) => becomePrimary(admin, port));
  if (await signedIn.catch(ignoring('AuthenticationFailed'))) return true;
  const given = await asAdmin(urlOf(port), 10_000, async (admin) => {
    await becomePrimary(admin, port);
    return admin
      .command({ createUser: NAME, pwd: password, roles: ['root'] })
      .catch((error) =>
        error.code === USER_EXISTS ? admin.command({ updateUser: NAME, pwd: password }) : Promise.reject(error),
      );
  }).catch(ignoring('Unauthorized'));
  return given !== undefined;
}
