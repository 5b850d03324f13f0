import { checkInsAndTicks } from './check-ins-and-ticks';
import { messagesAsRecords } from './messages-as-records';
import { pilesIntoProjects } from './piles-into-projects';
import { signInsWithoutClocks } from './sign-ins-without-clocks';
import type { Upgrade } from './upgrade';

/** A line here upgrades the database, restored backups and every device. Add to the end, and never change a released one. */
export const UPGRADES: readonly Upgrade[] = [
  messagesAsRecords,
  signInsWithoutClocks,
  checkInsAndTicks,
  pilesIntoProjects,
];
