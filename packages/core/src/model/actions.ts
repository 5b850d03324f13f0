import type { Action } from '../actions/define-action';
import * as announcements from '../announcements/actions';
import * as arranging from '../arranging/actions';
import * as attachments from '../attachments/actions';
import * as bookings from '../bookings/actions';
import * as budget from '../budget/actions';
import * as callsheet from '../callsheet/actions';
import * as checkIn from '../check-in/actions';
import * as coverage from '../coverage/actions';
import * as deadlines from '../deadlines/actions';
import * as footage from '../footage/actions';
import * as members from '../members/actions';
import * as payroll from '../payroll/actions';
import * as personalData from '../personal-data/actions';
import * as places from '../places/actions';
import * as planning from '../planning/actions';
import * as projects from '../projects/actions';
import * as releases from '../releases/actions';
import * as restore from '../restore/actions';
import * as schedule from '../schedule/actions';
import * as shoots from '../shoots/actions';
import * as spending from '../spending/actions';
import * as takes from '../takes/actions';
import * as timeCards from '../time-cards/actions';
import * as weather from '../weather/actions';
import * as wrap from '../wrap/actions';
import { batch } from './batch';
import { retime, undo } from './take-back';

const all = {
  batch,
  retime,
  undo,
  ...arranging,
  ...announcements,
  ...attachments,
  ...bookings,
  ...budget,
  ...callsheet,
  ...coverage,
  ...deadlines,
  ...footage,
  ...payroll,
  ...personalData,
  ...places,
  ...planning,
  ...projects,
  ...releases,
  ...restore,
  ...timeCards,
  ...checkIn,
  ...members,
  ...schedule,
  ...shoots,
  ...spending,
  ...takes,
  ...weather,
  ...wrap,
};

declare module '../records/model-types' {
  interface ModelTypes {
    action: (typeof all)[keyof typeof all];
  }
}

export const ACTIONS: ReadonlyMap<string, Action> = new Map(
  Object.values(all).map((action) => [action.type, action as Action]),
);
