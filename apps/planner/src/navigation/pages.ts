import { useLive } from '@shootday/client/react';
import { type ActorRole, hasAddressBook, OWNERS, STAFF } from '@shootday/core';
import type { ReactNode } from 'react';
import { MembersPage } from '../members/members-page';
import { SettingsPage } from '../members/settings-page';
import { AddressBookPage } from '../planning/address-book-page';
import { ProjectsPage } from '../projects/projects-page';
import { ReleasesPage } from '../releases/releases-page';
import { ShootListPage } from '../shoots/shoot-list-page';

interface WorkspacePage {
  path: string;
  title: string;
  shownTo: readonly ActorRole[];
  component(): ReactNode;
}

/** In the order of the top bar. */
const PAGES: WorkspacePage[] = [
  { path: '/shoots', title: 'Shoots', shownTo: STAFF, component: ShootListPage },
  { path: '/projects', title: 'Projects', shownTo: STAFF, component: ProjectsPage },
  { path: '/address-book', title: 'Address book', shownTo: STAFF, component: AddressBookPage },
  { path: '/releases', title: 'Releases', shownTo: STAFF, component: ReleasesPage },
  { path: '/members', title: 'Members', shownTo: STAFF, component: MembersPage },
  { path: '/settings', title: 'Settings', shownTo: OWNERS, component: SettingsPage },
];

export function usePages(): WorkspacePage[] {
  const role = useLive(({ actor }) => actor.role);
  const withAddressBook = useLive((client) => {
    const workspace = client.workspace();
    return !workspace || hasAddressBook(client.actor, workspace);
  });
  return PAGES.filter(
    ({ shownTo, component }) => shownTo.includes(role) && (withAddressBook || component !== AddressBookPage),
  );
}
