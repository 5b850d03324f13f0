import type { Actor } from '../actions/context';

export const ROLES = ['owner', 'producer', 'ad', 'shooter'] as const;
export type Role = (typeof ROLES)[number];

/** A guest acts through a link. The system is the server's own jobs. Neither can sign in. */
export const ACTOR_ROLES = [...ROLES, 'guest', 'system'] as const;
export type ActorRole = (typeof ACTOR_ROLES)[number];

export const SYSTEM: Actor = { id: '00000000-0000-0000-0000-000000000000', role: 'system' };

export const OWNERS: readonly ActorRole[] = ['owner'];
export const PRODUCERS: readonly ActorRole[] = [...OWNERS, 'producer'];
export const STAFF: readonly ActorRole[] = [...PRODUCERS, 'ad'];
export const EVERYONE: readonly ActorRole[] = ROLES;

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  producer: 'Producer',
  ad: 'Assistant director',
  shooter: 'Shooter',
};

export const ROLE_POWERS: Record<Role, string> = {
  owner: 'Everything, including members and settings',
  producer: 'Plans and runs shoots, decides the budget and locks the day',
  ad: 'Plans and runs shoots, sends callsheets and collects releases',
  shooter: 'Sees the schedule and shots of their own shoots, and marks shots done',
};
