import type { Trigger } from '../actions/define-trigger';
import { deriveArrivals } from '../check-in/derive-arrivals';
import { fixCeremonies } from '../coverage/ceremony';
import { copyAttendance, rememberShooters } from '../coverage/roster-triggers';
import { tellShooters } from '../coverage/tell-shooters';
import { fitCarriedBlocks } from '../schedule/carried-block';
import { syncCarriedCopies } from '../schedule/carried-copy';
import { deriveDone } from '../schedule/derive-done';
import { deriveLive } from '../schedule/going-live';
import { stopLeftShots } from '../schedule/stop-left-shots';
import { followApproval } from '../takes/approval';

export const TRIGGERS: readonly Trigger[] = [
  deriveArrivals,
  followApproval,
  deriveDone,
  stopLeftShots,
  syncCarriedCopies,
  fitCarriedBlocks,
  fixCeremonies,
  rememberShooters,
  copyAttendance,
  deriveLive,
  tellShooters,
];
