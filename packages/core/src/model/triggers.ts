import type { Trigger } from '../actions/define-trigger';
import { failMisaddressedAnnouncements } from '../announcements/follow-corrections';
import { followWithdrawnAnnouncements } from '../announcements/notices';
import { deriveArrivals } from '../check-in/arrivals';
import { fixCeremonies } from '../coverage/ceremony';
import { copyAttendance, rememberShooters } from '../coverage/roster-triggers';
import { tellShooters } from '../coverage/tell-shooters';
import { withdrawMisaddressedInvitations } from '../coverage/withdraw-invitations';
import { deriveMatches } from '../footage/derive-matches';
import { dropOldPins, dropOldProjectPins } from '../places/drop-old-pins';
import { bringScripts } from '../projects/bring-scripts';
import { followFirstScenes, followMakeUpMinutes } from '../projects/cast-calls';
import { keepCastStatuses } from '../projects/cast-statuses';
import { followBilling, takeBilling } from '../projects/follow-billing';
import { followPeopleAndLocations, followScenes } from '../projects/follow-project';
import { indexDay, tidyAfterScenes } from '../projects/index-day';
import { joinProject } from '../projects/join-project';
import { linkLocations } from '../projects/link-locations';
import { linkPeople } from '../projects/link-people';
import { castFromBookings, followMainLocation, linkScenes, retireStandIns } from '../projects/link-scenes';
import { numberDays } from '../projects/number-days';
import { oweAtLock } from '../projects/owe-at-lock';
import { handBackLateScenes } from '../projects/removed-day';
import { fitCarriedBlocks } from '../schedule/carried-block';
import { syncCarriedCopies } from '../schedule/carried-copy';
import { followCrewCall } from '../schedule/default-calls';
import { deriveDone } from '../schedule/derive-done';
import { deriveLive } from '../schedule/going-live';
import { stopLeftShots } from '../schedule/stop-shot';
import { keepDaysInUse } from '../shoots/removal';
import {
  followCategories,
  forgetBudget,
  indexBudget,
  keepUsedCategories,
  linkCategories,
} from '../spending/index-budget';
import {
  anchorEntries,
  bringRates,
  bringTimeCards,
  followDaysCurrency,
  keepCurrencyOfSpending,
  keepDaysWithSpending,
  keepPaidBookings,
  keepPaidDays,
  keepPaidPeople,
  keepRepaidExpenses,
  refuseApprovalsWithoutCards,
} from '../spending/keep-the-books';
import { followApproval } from '../takes/approval';
import { keepSlates } from '../takes/keep-slates';
import { countScenesAtLock } from '../wrap/count-scenes';

export const TRIGGERS: readonly Trigger[] = [
  deriveArrivals,
  followApproval,
  deriveDone,
  stopLeftShots,
  keepSlates,
  deriveMatches,
  syncCarriedCopies,
  fitCarriedBlocks,
  followCrewCall,
  joinProject,
  dropOldPins,
  linkLocations,
  dropOldProjectPins,
  linkPeople,
  linkScenes,
  followMainLocation,
  castFromBookings,
  retireStandIns,
  followScenes,
  tidyAfterScenes,
  oweAtLock,
  fixCeremonies,
  rememberShooters,
  copyAttendance,
  deriveLive,
  indexDay,
  bringScripts,
  handBackLateScenes,
  followPeopleAndLocations,
  withdrawMisaddressedInvitations,
  failMisaddressedAnnouncements,
  followWithdrawnAnnouncements,
  followFirstScenes,
  followMakeUpMinutes,
  keepCastStatuses,
  numberDays,
  takeBilling,
  followBilling,
  keepDaysWithSpending,
  keepPaidDays,
  keepDaysInUse,
  keepPaidBookings,
  keepPaidPeople,
  keepRepaidExpenses,
  refuseApprovalsWithoutCards,
  followDaysCurrency,
  keepCurrencyOfSpending,
  bringRates,
  bringTimeCards,
  forgetBudget,
  linkCategories,
  followCategories,
  indexBudget,
  keepUsedCategories,
  anchorEntries,
  countScenesAtLock,
  tellShooters,
];
