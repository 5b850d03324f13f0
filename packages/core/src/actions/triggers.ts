import { deriveArrivals } from '../check-in/derive-arrivals';
import { fixCeremonies } from '../coverage/ceremony';
import { copyAttendance, rememberShooters } from '../coverage/roster-triggers';
import { tellShooters } from '../coverage/tell-shooters';
import { fitCarriedBlocks } from '../schedule/carried-block';
import { syncCarriedCopies } from '../schedule/carried-copy';
import { deriveDone } from '../schedule/derive-done';
import { deriveLive } from '../shoots/going-live';
import type { Trigger } from './define-trigger';

/** They run in this order, and each sees what those before it wrote. */
export const TRIGGERS: readonly Trigger[] = [
  deriveArrivals,
  deriveDone,
  syncCarriedCopies,
  fitCarriedBlocks,
  fixCeremonies,
  rememberShooters,
  copyAttendance,
  deriveLive,
  tellShooters,
];
