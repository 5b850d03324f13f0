import { randomUUID } from 'node:crypto';
import { asDay, asOffice, emptyTables, runAction, ScratchWorld, SYSTEM, step, WORKSPACE } from '@shootday/core';
import { describeShoot, MEMBERS, named, workspaceSteps } from './plans';

/** A workspace in memory, for testing the rules with no IO. */
export function rehearse() {
  const scopes = new Map();
  const traces = new Map();

  /** Throws the refusal of an action that is refused. */
  function run(actor, action, at = '2026-10-01T00:00:00.000Z') {
    const world = new ScratchWorld(
      (scope) => scopes.get(scope) ?? emptyTables(),
      (actionId) => traces.get(actionId),
    );
    const envelope = JSON.parse(JSON.stringify({ ...action, id: randomUUID(), at }));
    const outcome = runAction(world, envelope, { actor: { id: actor.id, role: actor.role }, now: at });
    if (outcome.status === 'refused') throw outcome.refusal;
    for (const [scope, draft] of world.drafts) scopes.set(scope, draft.tables);
    traces.set(envelope.id, outcome.trace);
    return { ...outcome, actionId: envelope.id };
  }

  function open({ id, time, clock, typed }) {
    const shoot = {
      id,
      time,
      clock,
      get day() {
        return asDay(scopes.get(id));
      },
      block: (title) => named(shoot.day).block(title),
      shot: (label) => named(shoot.day).shot(label),
      person: (name) => named(shoot.day).person(name),
      /** `at` is a clock time on set or an instant, and `by` a key of MEMBERS or an actor. */
      act: (type, args = {}, { at = '06:00', by = 'ad' } = {}) =>
        run(MEMBERS[by] ?? by, step(type, args, id), at.length === 5 ? time(at) : at),
    };
    shoot.act('batch', { actions: typed });
    return shoot;
  }

  run(SYSTEM, step('batch', { actions: workspaceSteps(randomUUID()) }));
  return {
    get office() {
      return asOffice(scopes.get(WORKSPACE));
    },
    act: (type, args, { by = 'owner' } = {}) => run(MEMBERS[by] ?? by, step(type, args)),
    plan: (description = {}) => open(describeShoot(description)),
    /** For a description that names files. */
    async load(description) {
      const described = describeShoot(description);
      const shoot = open(described);
      for (const stepsFor of described.imports)
        shoot.act('batch', { actions: await stepsFor(shoot.day) }, { by: 'producer' });
      return shoot;
    },
  };
}

/** The day as its AD sees it at a clock time. */
export function situationOf(workspace, shoot, clock, next) {
  return {
    day: shoot.day,
    nextDay: next?.day,
    office: workspace.office,
    actor: MEMBERS.ad,
    now: Date.parse(shoot.time(clock)),
  };
}
