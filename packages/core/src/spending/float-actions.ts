import { z } from 'zod';
import { defineProjectAction, IdOnly } from '../actions/define-action';
import { defineEdit } from '../actions/define-edit';
import { PRODUCERS } from '../members/roles';
import { formatMoney } from '../money';
import { currencyOf } from '../projects/project';
import { Id } from '../records/fields';
import { Refusal } from '../records/refusal';
import type { MutableProject } from '../records/working-copy';
import { count } from '../text';
import { Cash, FloatFields, floatStatement, personName } from './float';

const Transfer = z.object({ id: Id, amount: Cash });

const whose = (project: MutableProject, id: string): string =>
  `${personName(project, project.floats.require(id).personId)}’s float`;

export const addFloat = defineProjectAction({
  type: 'float.add',
  allowed: PRODUCERS,
  args: FloatFields.extend({ id: Id }),
  describe: (project, { personId }) => `Hand ${project.people.getEvenRemoved(personId)?.name ?? 'someone'} a float`,
  apply: ({ floats }, float, { at }) => void floats.add({ ...float, at }),
});

export const editFloat = defineEdit({
  type: 'float.edit',
  allowed: PRODUCERS,
  scope: 'project',
  collection: 'floats',
  fields: FloatFields,
  name: () => 'a float',
});

export const topUpFloat = defineProjectAction({
  type: 'float.topUp',
  allowed: PRODUCERS,
  args: Transfer,
  describe: (project, { id }) => `Top up ${whose(project, id)}`,
  apply: ({ floatTransfers }, { id, amount }, { at, newId }) =>
    void floatTransfers.add({ id: newId('transfer'), floatId: id, amount, at }),
});

export const returnFloat = defineProjectAction({
  type: 'float.return',
  allowed: PRODUCERS,
  args: Transfer,
  describe: (project, { id }) => `Take cash back from ${whose(project, id)}`,
  apply(project, { id, amount }, { at, newId, workspace }) {
    const { holder, balance } = floatStatement(project, project.floats.require(id));
    if (amount > balance)
      throw new Refusal(
        'blocked',
        `${holder} holds only ${formatMoney(Math.max(0, balance), currencyOf(workspace, project))}.`,
      );
    project.floatTransfers.add({ id: newId('transfer'), floatId: id, amount: -amount, at });
  },
});

export const removeFloat = defineProjectAction({
  type: 'float.remove',
  allowed: PRODUCERS,
  args: IdOnly,
  describe: (project, { id }) => `Remove ${whose(project, id)}`,
  apply({ floats, floatTransfers, expenses }, { id }) {
    const { length } = expenses.where('floatId', id).filter(({ status }) => status !== 'declined');
    if (length > 0)
      throw new Refusal('blocked', `That float has ${count(length, 'receipt')}, so it cannot be removed.`);
    for (const transfer of floatTransfers.where('floatId', id)) floatTransfers.remove(transfer.id);
    floats.remove(id);
  },
});
