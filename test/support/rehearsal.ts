import { randomUUID } from 'node:crypto';
import {
  asDay,
  asProject,
  asWorkspace,
  emptyTables,
  projectScope,
  runAction,
  ScratchWorld,
  SYSTEM,
  step,
  WORKSPACE,
} from '@shootday/core';
import { daySheet, findParts, isNextDay, openFile, planFile } from '@shootday/formats';
import { describeShoot, MEMBERS, named, workspaceSteps } from './plans';

/** Records and traces in memory: the server's, or one phone's. */
function replica(scopes = new Map()) {
  const traces = new Map();
  const undone = new Set();
  return {
    scopes,
    run(actor, envelope, options) {
      const world = new ScratchWorld(
        (scope) => scopes.get(scope) ?? emptyTables(),
        (actionId) => traces.get(actionId),
        (actionId) => undone.has(actionId),
      );
      const outcome = runAction(world, envelope, {
        actor: { id: actor.id, role: actor.role },
        now: envelope.at,
        ...options,
      });
      for (const [scope, workingCopy] of world.workingCopies) scopes.set(scope, workingCopy.tables);
      traces.set(envelope.id, outcome.trace && asSent(outcome.trace));
      for (const actionId of outcome.trace?.undoes ?? []) undone.add(actionId);
      return { ...outcome, actionId: envelope.id };
    },
  };
}

const asSent = (value) => JSON.parse(JSON.stringify(value));

function orThrow(outcome) {
  if (outcome.status === 'refused') throw outcome.refusal;
  return outcome;
}

/** A workspace in memory, for testing the rules with no IO. An action that is refused throws its refusal. */
export function rehearse(newId = randomUUID) {
  const server = replica();
  const { scopes } = server;
  const run = (actor, action, at = '2026-10-01T00:00:00.000Z') =>
    orThrow(server.run(actor, asSent({ ...action, id: newId(), at })));

  /** A phone with no signal. It sees the day as it last pulled it, and queues what it does. */
  function phoneOf(actor, { id, time }) {
    const own = replica(new Map(scopes));
    const queue = [];
    const phone = {
      actor,
      queue,
      get day() {
        return asDay(own.scopes.get(id));
      },
      get project() {
        return asProject(own.scopes.get(projectScope(phone.day.shoot.projectId)));
      },
      act(type, args, at) {
        const envelope = asSent({ ...step(type, args, id), id: newId(), at: at.length === 5 ? time(at) : at });
        const outcome = orThrow(own.run(actor, envelope, { onDevice: true }));
        queue.push(envelope);
        return outcome;
      },
      sendOne: () => server.run(actor, asSent(queue.shift())),
      /** Sends the queue and pulls. Gives the server's outcomes. */
      sync() {
        const outcomes = [...queue].map(phone.sendOne);
        for (const [scope, tables] of scopes) own.scopes.set(scope, tables);
        return outcomes;
      },
    };
    return phone;
  }

  function open({ id, time, clock, typed }) {
    const shoot = {
      id,
      time,
      clock,
      get day() {
        return asDay(scopes.get(id));
      },
      get project() {
        return asProject(scopes.get(projectScope(shoot.day.shoot.projectId)));
      },
      block: (title) => named(shoot.day).block(title),
      shot: (label) => named(shoot.day).shot(label),
      person: (name) => named(shoot.day).person(name),
      phone: (by) => phoneOf(MEMBERS[by], shoot),
      /** `at` is a clock time on set or an instant, and `by` a key of MEMBERS or an actor. */
      act: (type, args = {}, { at = '06:00', by = 'ad' } = {}) =>
        run(MEMBERS[by] ?? by, step(type, args, id), at.length === 5 ? time(at) : at),
    };
    shoot.act('batch', { actions: typed });
    return shoot;
  }

  run(SYSTEM, step('batch', { actions: workspaceSteps(randomUUID()) }));
  return {
    get workspace() {
      return asWorkspace(scopes.get(WORKSPACE));
    },
    act: (type, args, { by = 'owner', scope } = {}) => run(MEMBERS[by] ?? by, step(type, args, scope)),
    /** Imports a file into an open day as the planner does, with every table of that day taken. */
    async importInto(shoot, kind, file, choices = {}) {
      const id = newId();
      const batch = (actions) => asSent({ ...step('batch', { actions }, shoot.id), id, at: shoot.time('06:00') });
      const tables = await openFile(Buffer.from(await file), kind);
      const parts = findParts(tables, kind);
      const taken = Object.fromEntries(
        parts.flatMap((part, at) => (part.kind === kind || isNextDay(part) ? [] : [[at, true]])),
      );
      const workspace = asWorkspace(scopes.get(WORKSPACE));
      const plan = planFile(
        tables,
        parts,
        { taken, ...choices },
        {
          sheet: daySheet(kind, shoot.day, workspace),
          workspace,
          project: shoot.day.shoot.projectId && shoot.project,
          newId,
          daysAfter(actions) {
            const copy = replica(new Map(scopes));
            if (actions[0]) orThrow(copy.run(MEMBERS.producer, batch(actions)));
            return (shootId) => asDay(copy.scopes.get(shootId));
          },
        },
      );
      if (plan.steps()[0]) orThrow(server.run(MEMBERS.producer, batch(plan.steps())));
      return plan;
    },
    /** A shoot that an action has made. */
    open: (id) => open({ ...describeShoot(asDay(scopes.get(id)).shoot), typed: [] }),
    plan: (description = {}) => open(describeShoot({ id: newId(), ...description })),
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
export function situationOf(rehearsal, shoot, clock, next) {
  return {
    day: shoot.day,
    nextDay: next?.day,
    workspace: rehearsal.workspace,
    actor: MEMBERS.ad,
    now: Date.parse(shoot.time(clock)),
  };
}
