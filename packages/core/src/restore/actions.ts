import { defineSystemAction } from '../actions';
import { IdOnly } from '../actions/define-action';
import { notifyAll } from '../members';
import { PRODUCERS } from '../members/roles';
import { applyHeld } from '../wrap/decide-held';
import { HeldAction } from '../wrap/held-action';

export const holdSentBack = defineSystemAction({
  type: 'restore.hold',
  final: true,
  args: HeldAction.pick({ id: true, actionJson: true, actor: true, summary: true, sentBack: true }),
  describe: (_, { summary }) => `Hold “${summary}”`,
  apply(day, held, context) {
    const { shoot, heldActions } = day;
    heldActions.put({ ...held, order: heldActions.size, arrivedAt: context.now, status: 'held' });
    notifyAll(PRODUCERS, day, context, {
      kind: 'change_held',
      replaces: shoot.id,
      title: 'Changes came back out of order after a restore',
      body: `${shoot.title}: review them in the planner, under Wrap.`,
    });
  },
});

export const applySentBack = defineSystemAction({
  type: 'restore.apply',
  final: true,
  args: IdOnly,
  describe: (day, { id }) => day.heldActions.require(id).summary,
  apply: (day, { id }, context) => applyHeld(day, id, context),
});
