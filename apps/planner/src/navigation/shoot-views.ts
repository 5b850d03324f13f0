import type { Shoot } from '@shootday/core';
import type { ReactNode } from 'react';
import { DetailsView } from '../shoots/details-view';
import { LocationsView, PeopleView, ScheduleView, ShotsView } from '../shoots/plan-views';

/** A shoot's views, in the order of its tabs. */
export const SHOOT_VIEWS: { path: string; title: string; only?: Shoot['type']; component(): ReactNode }[] = [
  { path: 'schedule', title: 'Schedule', component: ScheduleView },
  { path: 'shots', title: 'Shots', component: ShotsView },
  { path: 'people', title: 'People', component: PeopleView },
  { path: 'locations', title: 'Locations', component: LocationsView },
  { path: 'details', title: 'Details', component: DetailsView },
];
