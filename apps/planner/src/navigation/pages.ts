import { type ActorRole, OWNERS, STAFF } from '@shootday/core';
import type { ReactNode } from 'react';
import { MembersPage } from '../members/members-page';
import { SettingsPage } from '../members/settings-page';
import { AddressBookPage } from '../planning/address-book-page';
import { ProjectsPage } from '../planning/projects-page';
import { ReleasesPage } from '../releases/releases-page';
import { ShootListPage } from '../shoots/shoot-list-page';

/** The workspace's pages, in the order of the top bar. */
export const PAGES: { path: string; title: string; shownTo: readonly ActorRole[]; component(): ReactNode }[] = [
  { path: '/shoots', title: 'Shoots', shownTo: STAFF, component: ShootListPage },
  { path: '/projects', title: 'Projects', shownTo: STAFF, component: ProjectsPage },
  { path: '/address-book', title: 'Address book', shownTo: STAFF, component: AddressBookPage },
  { path: '/releases', title: 'Releases', shownTo: STAFF, component: ReleasesPage },
  { path: '/members', title: 'Members', shownTo: STAFF, component: MembersPage },
  { path: '/settings', title: 'Settings', shownTo: OWNERS, component: SettingsPage },
];
