import { z } from 'zod';
import { defineWorkspaceAction, IdOnly } from '../actions/define-action';
import { defineEdit } from '../actions/define-edit';
import { DeliveryState } from '../deliveries/delivery';
import { requireNumber } from '../deliveries/phone-number';
import { idsOf } from '../records';
import { Flag, Id, ShortText } from '../records/fields';
import { Refusal } from '../records/refusal';
import type { Workspace } from '../records/scopes';
import type { MutableWorkspace } from '../records/working-copy';
import { endEverySignIn } from './end-every-sign-in';
import { sendInvitation } from './invitation';
import { authUserIdOf, type Member, MemberFields } from './member';
import { EVERYONE, OWNERS } from './roles';
import { WorkspaceFields } from './workspace';

function requireAnOwner(workspace: Workspace): void {
  if (workspace.members.where('role', 'owner').length === 0) {
    throw new Refusal('blocked', 'A workspace needs an owner. Make someone else an owner first.');
  }
}

function numberOf({ settings }: Workspace, typed: string | undefined): string | undefined {
  return typed ? requireNumber(typed, settings.country) : undefined;
}

function admit(workspace: MutableWorkspace, member: Omit<Member, 'authUserId'>): void {
  if (workspace.members.where('email', member.email).length > 0)
    throw new Refusal('exists', 'That address is already a member’s.');
  workspace.members.add({
    ...member,
    phone: numberOf(workspace, member.phone),
    authUserId: authUserIdOf(member.email),
  });
}

export const createWorkspace = defineWorkspaceAction({
  type: 'workspace.create',
  allowed: ['system'],
  args: WorkspaceFields.extend({ id: Id }),
  describe: (_, { name }) => `Create ${name}`,
  apply(workspace, settings) {
    workspace.workspaces.add(settings);
  },
});

export const editWorkspace = defineEdit({
  type: 'workspace.edit',
  allowed: OWNERS,
  scope: 'workspace',
  collection: 'workspaces',
  fields: WorkspaceFields,
  name: ({ name }) => name,
});

export const noteTextProvider = defineWorkspaceAction({
  type: 'workspace.noteTextProvider',
  allowed: ['system'],
  args: z.object({ present: Flag }),
  describe: (_, { present }) => `Turn texts ${present ? 'on' : 'off'}`,
  apply({ settings, workspaces }, { present }) {
    workspaces.update(settings.id, { textProvider: present || undefined });
  },
});

/** For the first owner and the sample crew, who need no invitation. */
export const addMember = defineWorkspaceAction({
  type: 'member.add',
  allowed: ['system'],
  args: MemberFields.extend({ id: Id, sample: z.literal(true).optional() }),
  describe: (_, { name }) => `Add ${name}`,
  apply: admit,
});

export const inviteMember = defineWorkspaceAction({
  type: 'member.invite',
  allowed: OWNERS,
  final: true,
  args: MemberFields.partial({ name: true }).extend({ id: Id }),
  describe: (_, { email }) => `Invite ${email}`,
  apply(workspace, member, context) {
    admit(workspace, { ...member, name: member.name ?? member.email.replace(/@.*/, '') });
    sendInvitation(member.id, {}, context);
  },
});

export const inviteMemberAgain = defineWorkspaceAction({
  type: 'member.inviteAgain',
  allowed: OWNERS,
  final: true,
  args: IdOnly,
  describe: (workspace, { id }) => `Invite ${workspace.members.require(id).name} again`,
  apply({ members }, { id }, context) {
    if (members.require(id).uninvited)
      throw new Refusal('blocked', 'Invite them from their row on a shoot’s callsheet.');
    sendInvitation(id, {}, context);
  },
});

export const noteInvitation = defineWorkspaceAction({
  type: 'member.noteInvitation',
  allowed: ['system'],
  args: IdOnly.extend({ mailId: Id.optional(), problem: DeliveryState.optional() }),
  describe: () => 'Mail an invitation',
  apply({ members }, { id, mailId, problem }, { notify }) {
    const { invitationId, invitationProblem } = members.require(id);
    if (invitationId !== mailId) return;
    members.update(id, { invitationProblem: problem });
    if (problem && problem.status !== invitationProblem?.status)
      notify(idsOf(members.where('role', 'owner')), {
        kind: 'invitation_problem',
        replaces: 'invitations',
        title: 'An invitation has not gone',
        body: 'See why in the planner, under Members.',
      });
  },
});

export const editMember = defineEdit({
  type: 'member.edit',
  allowed: OWNERS,
  final: true,
  scope: 'workspace',
  collection: 'members',
  fields: MemberFields.omit({ email: true }),
  name: ({ name }) => name,
  follow(workspace, { after: { id, phone } }) {
    workspace.members.update(id, { phone: numberOf(workspace, phone) });
    requireAnOwner(workspace);
  },
});

export const removeMember = defineWorkspaceAction({
  type: 'member.remove',
  allowed: [...OWNERS, 'system'],
  final: true,
  args: IdOnly,
  describe: (workspace, { id }) => `Remove ${workspace.members.require(id).name}`,
  apply(workspace, { id }) {
    workspace.members.remove(id);
    requireAnOwner(workspace);
  },
});

/** For a lost phone. */
export const signOutMember = defineWorkspaceAction({
  type: 'member.signOut',
  allowed: OWNERS,
  final: true,
  args: IdOnly,
  describe: (workspace, { id }) => `Sign ${workspace.members.require(id).name} out everywhere`,
  apply: (workspace, { id }) => endEverySignIn(workspace, id),
});

// An ended sign-in must never be dropped from the list, so past this many the member is signed out everywhere.
const MAX_ENDED_SIGN_INS = 2000;

export const endSignIn = defineWorkspaceAction({
  type: 'member.endSignIn',
  allowed: ['system'],
  args: IdOnly.extend({ signInId: Id }),
  describe: () => 'Sign out on one device',
  apply(workspace, { id, signInId }) {
    const endedSignInIds = [...new Set(workspace.members.require(id).endedSignInIds).add(signInId)];
    if (endedSignInIds.length > MAX_ENDED_SIGN_INS) endEverySignIn(workspace, id);
    else workspace.members.update(id, { endedSignInIds });
  },
});

export const setPushToken = defineWorkspaceAction({
  type: 'member.setPushToken',
  allowed: EVERYONE,
  final: true,
  args: z.object({ pushToken: ShortText }),
  describe: () => 'Register this phone for notifications',
  apply(workspace, { pushToken }, { actor }) {
    workspace.members.update(actor.id, { pushToken });
  },
});
