import { useLive } from '@shootday/client/react';
import { type ActorRole, hasAddressBook, OWNERS, STAFF } from '@shootday/core';
import { BookUser, CalendarDays, Clapperboard, House, type LucideIcon, Settings, Signature, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { HomePage } from '../home/home-page';
import { MembersPage } from '../members/members-page';
import { SettingsPage } from '../members/settings-page';
import { AddressBookPage } from '../planning/address-book-page';
import { ProjectsPage } from '../projects/projects-page';
import { ReleasesPage } from '../releases/releases-page';
import { ShootListPage } from '../shoots/shoot-list-page';

interface WorkspacePage {
  path: string;
  title: string;
  icon: LucideIcon;
  /** It stands at the foot of the side bar. */
  foot?: true;
  shownTo: readonly ActorRole[];
  component(): ReactNode;
}

/** In the order of the side bar. */
const PAGES: WorkspacePage[] = [
  { path: '/home', title: 'Home', icon: House, shownTo: STAFF, component: HomePage },
  { path: '/shoots', title: 'Shoots', icon: CalendarDays, shownTo: STAFF, component: ShootListPage },
  { path: '/projects', title: 'Projects', icon: Clapperboard, shownTo: STAFF, component: ProjectsPage },
  { path: '/address-book', title: 'Address book', icon: BookUser, shownTo: STAFF, component: AddressBookPage },
  { path: '/releases', title: 'Releases', icon: Signature, shownTo: STAFF, component: ReleasesPage },
  { path: '/members', title: 'Members', icon: Users, foot: true, shownTo: STAFF, component: MembersPage },
  { path: '/settings', title: 'Settings', icon: Settings, foot: true, shownTo: OWNERS, component: SettingsPage },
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
