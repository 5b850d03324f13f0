import type { Shoot } from '@shootday/core';
import type { ReactNode } from 'react';
import { BudgetView } from '../budget/budget-view';
import { CallsheetView } from '../callsheet/callsheet-view';
import { BoardView } from '../coverage/board-view';
import { CoverageView } from '../coverage/coverage-view';
import { DeadlinesView } from '../deadlines/deadlines-view';
import { LazyFootageView } from '../footage';
import { HistoryView } from '../planning/history-view';
import { LocationsView } from '../planning/locations-view';
import { PeopleView } from '../planning/people-view';
import { ScheduleView } from '../planning/schedule-view';
import { ShotsView } from '../planning/shots-view';
import { ReleasesView } from '../releases/releases-view';
import { DetailsView } from '../shoots/details-view';
import { WrapView } from '../wrap/wrap-view';

/** A shoot's views, in the order of its tabs. */
export const SHOOT_VIEWS: { path: string; title: string; only?: Shoot['type']; component(): ReactNode }[] = [
  { path: 'schedule', title: 'Schedule', component: ScheduleView },
  { path: 'shots', title: 'Shots', component: ShotsView },
  { path: 'people', title: 'People', component: PeopleView },
  { path: 'locations', title: 'Locations', component: LocationsView },
  { path: 'coverage', title: 'Coverage', only: 'event', component: CoverageView },
  { path: 'callsheet', title: 'Callsheet', component: CallsheetView },
  { path: 'deadlines', title: 'Deadlines', component: DeadlinesView },
  { path: 'budget', title: 'Budget', component: BudgetView },
  { path: 'releases', title: 'Releases', component: ReleasesView },
  { path: 'wrap', title: 'Wrap', component: WrapView },
  { path: 'footage', title: 'Footage', only: 'production', component: LazyFootageView },
  { path: 'board', title: 'Board', component: BoardView },
  { path: 'history', title: 'History', component: HistoryView },
  { path: 'details', title: 'Details', component: DetailsView },
];
