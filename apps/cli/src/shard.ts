import { shardByWorkspace } from '@shootday/server';
import type { DataOptions } from './data-folder';
import { withInstallation } from './installation';

export function shard(options: DataOptions): Promise<void> {
  return withInstallation(options, async ({ database }) => {
    await shardByWorkspace(database);
    console.log('The database is sharded by workspace.');
  });
}
