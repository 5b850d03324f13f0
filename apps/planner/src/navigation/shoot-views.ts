import type { Shoot } from '@shootday/core';
import { BudgetView } from '../budget/budget-view';
import { CallsheetView } from '../callsheet/callsheet-view';
import { BoardView } from '../coverage/board-view';
import { CoverageView } from '../coverage/coverage-view';
import { DeadlinesView } from '../deadlines/deadlines-view';
import { LazyFootageView } from '../footage';
import type { View } from '../kit/tabbed-page';
import { HistoryView } from '../planning/history-view';
import { LocationsView } from '../planning/locations-view';
import { PeopleView } from '../planning/people-view';
import { ScheduleView } from '../planning/schedule-view';
import { ShotsView } from '../planning/shots-view';
import { ReleasesView } from '../releases/releases-view';
import { DetailsView } from '../shoots/details-view';
import { StoryboardView } from '../storyboard/storyboard-view';
import { WrapView } from '../wrap/wrap-view';

/** A shoot's views, in the order of the work. Those under Plan share its tab, and those under More are in a menu. */
export const SHOOT_VIEWS: (View & { under?: 'Plan' | 'More'; only?: Shoot['type'] })[] = [
  { path: 'schedule', title: 'Schedule', under: 'Plan', component: ScheduleView },
  { path: 'shots', title: 'Shots', under: 'Plan', component: ShotsView },
  { path: 'storyboard', title: 'Storyboard', under: 'Plan', component: StoryboardView },
  { path: 'people', title: 'People', under: 'Plan', component: PeopleView },
  { path: 'locations', title: 'Locations', under: 'Plan', component: LocationsView },
  { path: 'coverage', title: 'Coverage', under: 'Plan', only: 'event', component: CoverageView },
  { path: 'deadlines', title: 'Deadlines', under: 'Plan', component: DeadlinesView },
  { path: 'callsheet', title: 'Callsheet', component: CallsheetView },
  { path: 'releases', title: 'Releases', component: ReleasesView },
  { path: 'budget', title: 'Budget', component: BudgetView },
  { path: 'wrap', title: 'Wrap', component: WrapView },
  { path: 'footage', title: 'Footage', under: 'More', only: 'production', component: LazyFootageView },
  { path: 'board', title: 'Live board', under: 'More', component: BoardView },
  { path: 'history', title: 'History', under: 'More', component: HistoryView },
  { path: 'details', title: 'Details', under: 'More', component: DetailsView },
];
