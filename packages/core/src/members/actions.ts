import { z } from 'zod';
import type { ActionContext } from '../actions/context';
import { defineOfficeAction, IdOnly } from '../actions/define-action';
import { defineEdit } from '../actions/define-edit';
import type { OfficeDraft } from '../records/draft';
import { Id, ShortText } from '../records/fields';
import { Refusal } from '../records/refusal';
import type { Office } from '../records/scopes';
import { InvitationProblem, invitationJob } from './invitation';
import { authUserIdOf, type Member, MemberFields } from './member';
import { EVERYONE, OWNERS } from './roles';
import { WorkspaceFields } from './workspace';

function requireAnOwner(office: Office): void {
  if (office.members.where('role', 'owner').length === 0) {
    throw new Refusal('blocked', 'A workspace needs an owner. Make someone else an owner first.');
  }
}

function admit(office: OfficeDraft, member: Omit<Member, 'authUserId'>): void {
  if (office.members.where('email', member.email).length > 0)
    throw new Refusal('exists', 'That address is already a member’s.');
  office.members.add({ ...member, authUserId: authUserIdOf(member.email) });
}

function mailInvitation({ members }: OfficeDraft, memberId: string, { actor, newId, enqueue }: ActionContext): void {
  const mailId = newId('invitation');
  members.update(memberId, { invitationId: mailId, invitationProblem: undefined });
  enqueue(invitationJob, { memberId, invitedBy: actor.id, mailId });
}

export const createWorkspace = defineOfficeAction({
  type: 'workspace.create',
  allowed: ['system'],
  args: WorkspaceFields.extend({ id: Id }),
  describe: (_, { name }) => `Create ${name}`,
  apply(office, workspace) {
    office.workspaces.add(workspace);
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

/** For the first owner and the sample crew, who need no invitation. */
export const addMember = defineOfficeAction({
  type: 'member.add',
  allowed: ['system'],
  args: MemberFields.extend({ id: Id, sample: z.literal(true).optional() }),
  describe: (_, { name }) => `Add ${name}`,
  apply: admit,
});

export const inviteMember = defineOfficeAction({
  type: 'member.invite',
  allowed: OWNERS,
  final: true,
  args: MemberFields.partial({ name: true }).extend({ id: Id }),
  describe: (_, { email }) => `Invite ${email}`,
  apply(office, member, context) {
    admit(office, { ...member, name: member.name ?? member.email.replace(/@.*/, '') });
    mailInvitation(office, member.id, context);
  },
});

export const inviteMemberAgain = defineOfficeAction({
  type: 'member.inviteAgain',
  allowed: OWNERS,
  final: true,
  args: IdOnly,
  describe: (office, { id }) => `Invite ${office.members.require(id).name} again`,
  apply: (office, { id }, context) => mailInvitation(office, id, context),
});

export const noteInvitation = defineOfficeAction({
  type: 'member.noteInvitation',
  allowed: ['system'],
  args: IdOnly.extend({ mailId: Id.optional(), problem: InvitationProblem.optional() }),
  describe: () => 'Mail an invitation',
  apply({ members }, { id, mailId, problem }) {
    if (members.require(id).invitationId === mailId) members.update(id, { invitationProblem: problem });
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
  follow: requireAnOwner,
});

export const removeMember = defineOfficeAction({
  type: 'member.remove',
  allowed: [...OWNERS, 'system'],
  final: true,
  args: IdOnly,
  describe: (office, { id }) => `Remove ${office.members.require(id).name}`,
  apply(office, { id }) {
    office.members.remove(id);
    requireAnOwner(office);
  },
});

function endEverySignIn(office: OfficeDraft, id: string): void {
  const { signInGeneration = 0 } = office.members.require(id);
  office.members.update(id, {
    signInGeneration: signInGeneration + 1,
    endedSignInIds: undefined,
    pushToken: undefined,
  });
}

/** For a lost phone. */
export const signOutMember = defineOfficeAction({
  type: 'member.signOut',
  allowed: OWNERS,
  final: true,
  args: IdOnly,
  describe: (office, { id }) => `Sign ${office.members.require(id).name} out everywhere`,
  apply: (office, { id }) => endEverySignIn(office, id),
});

// None may be forgotten, so past this many the member starts a new generation.
const MAX_ENDED_SIGN_INS = 2000;

export const endSignIn = defineOfficeAction({
  type: 'member.endSignIn',
  allowed: ['system'],
  args: IdOnly.extend({ signInId: Id }),
  describe: () => 'Sign out on one device',
  apply(office, { id, signInId }) {
    const endedSignInIds = [...new Set(office.members.require(id).endedSignInIds).add(signInId)];
    if (endedSignInIds.length > MAX_ENDED_SIGN_INS) endEverySignIn(office, id);
    else office.members.update(id, { endedSignInIds });
  },
});

export const setPushToken = defineOfficeAction({
  type: 'member.setPushToken',
  allowed: EVERYONE,
  final: true,
  args: z.object({ pushToken: ShortText }),
  describe: () => 'Register this phone for notifications',
  apply(office, { pushToken }, { actor }) {
    office.members.update(actor.id, { pushToken });
  },
});
