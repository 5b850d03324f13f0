import { defineAction, IdOnly } from '../actions/define-action';
import { membersWith } from '../members/access';
import { PRODUCERS } from '../members/roles';
import { applyHeld } from '../wrap/decide-held';
import { HeldAction } from '../wrap/held-action';

const BY_SERVER = { allowed: ['system'], final: true, afterLock: true } as const;

export const holdSentBack = defineAction({
  ...BY_SERVER,
  type: 'restore.hold',
  args: HeldAction.pick({ id: true, actionJson: true, actor: true, summary: true, sentBack: true }),
  describe: (_, { summary }) => `Hold “${summary}”`,
  apply({ shoot, heldActions }, held, { now, workspace, notify }) {
    heldActions.put({ ...held, order: heldActions.size, arrivedAt: now, status: 'held' });
    notify(
      membersWith(workspace, PRODUCERS, shoot).map(({ id }) => id),
      {
        kind: 'change_held',
        replaces: shoot.id,
        shootId: shoot.id,
        title: 'Changes came back out of order after a restore',
        body: `${shoot.title}: review them in the planner, under Wrap.`,
      },
    );
  },
});

export const applySentBack = defineAction({
  ...BY_SERVER,
  type: 'restore.apply',
  args: IdOnly,
  describe: (day, { id }) => day.heldActions.require(id).summary,
  apply: (day, { id }, context) => applyHeld(day, id, context),
});
