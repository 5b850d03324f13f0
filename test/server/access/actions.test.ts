import { randomUUID } from 'node:crypto';
import { ACTIONS, emptyTables, projectScope, runAction, ScratchWorld, step, toIso, WORKSPACE } from '@shootday/core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { MEMBERS } from '../../support/plans';
import { startSite } from '../../support/site';
import { actionTable, NO_MEMBER_SENDS, NOBODY_TYPES, WRAPPERS } from './action-table';
import { everythingIn, FREELANCER, idsIn, OUTSIDER, REMOVED, stageProduction } from './production';
import { LETS_IN, ROLES } from './roles';

let site;
let staged;
let untouched;
const scopes = new Map();

beforeAll(async () => {
  site = await startSite();
  staged = await stageProduction(site);
  untouched = await everythingIn(site);
  const { shoots } = (await site.call('owner', 'GET', '/shoots')).body;
  for (const scope of [WORKSPACE, ...shoots.flatMap(({ id, projectId }) => [id, projectScope(projectId)])])
    scopes.set(scope, (await site.server.services.workspaceLogs.of(site.workspaceId).scope(scope)).tables);
});
afterEach(async () => expect(await everythingIn(site)).toEqual(untouched));
afterAll(() => site.close());

/** A row for each action: its type, the roles that may send it, and the steps that end with it. */
function rows(ids = idsIn(staged.dayId)) {
  const known = { workspaceId: site.workspaceId, heldId: idsIn(staged.lockedId).held, at: toIso(site.now()) };
  const table = actionTable({ ...staged, ...known, ids, workspace: idsIn('workspace'), members: MEMBERS });
  const all = Object.entries(table).flatMap(([heading, entries]) =>
    Object.entries(entries).flatMap(([types, { $on = staged.dayId, $after, ...args }]) =>
      types.split(' ').map((type) => ({ type, roles: LETS_IN[heading], action: step(type, args, $on), $after })),
    ),
  );
  return all.map((row) => ({
    ...row,
    first: all.filter(({ type }) => type === row.$after).map(({ action }) => action),
  }));
}

const inBatch = (...actions) => step('batch', { actions });

/** Runs actions on a copy of the server's records, as the server does, so that each row starts from the same day. */
function onACopy() {
  const traces = new Map();
  const world = new ScratchWorld(
    (scope) => scopes.get(scope) ?? emptyTables(),
    (id) => traces.get(id),
  );
  return ({ id: actorId, role }, action, id = randomUUID()) => {
    const at = '2026-10-14T15:00:00.000Z';
    const outcome = runAction(world, { ...action, id, at }, { actor: { id: actorId, role }, now: at });
    traces.set(id, outcome.trace);
    return { ...outcome, id };
  };
}

async function sendAll(who, steps) {
  const actions = steps.map((action) => ({ ...action, id: randomUUID(), at: toIso(site.now()) }));
  return (await site.call(who, 'POST', '/actions', { actions })).body;
}

test('every action has an entry', () => {
  const listed = [...rows().map(({ type }) => type), ...NO_MEMBER_SENDS, ...WRAPPERS];
  expect(listed.sort()).toEqual([...ACTIONS.keys()].sort());
});

test.for(Object.entries(ROLES))('the %s may send their own actions, and no other', async ([role, who]) => {
  // A batch that ends in a step which does not exist shows that those before it were let through, and changes nothing.
  const allowed = rows().filter(({ roles }) => roles.includes(role));
  const tried = await sendAll(
    who,
    allowed.map(({ first, action }) => inBatch(...first, action, step('the.end', {}))),
  );
  for (const [index, { type }] of allowed.entries())
    expect.soft(tried.results[index].message, type).toBe('There is no action called “the.end”.');

  const others = rows().flatMap(({ roles, action }) => (roles.includes(role) ? [] : action));
  const attempts = [...others, ...NO_MEMBER_SENDS.map((type) => step(type, {}, staged.dayId))].flatMap((action) => [
    action,
    inBatch(step('member.setPushToken', { pushToken: 'New' }), action),
    { ...action, actor: MEMBERS.owner, role: 'system' },
    // Nor is it held for a producer to apply.
    { ...action, shootId: staged.lockedId },
  ]);
  const { results } = await sendAll(who, attempts);
  expect(attempts.filter((_, index) => results[index].code !== 'forbidden')).toEqual([]);
});

test('a shooter can do nothing on a shoot that is not theirs, nor with what is another’s', async () => {
  const ids = idsIn(staged.dayId);
  const onTheDay = rows().flatMap(({ type, action }) =>
    type === 'member.setPushToken' ? [] : [action, inBatch(action)],
  );
  const shot = { id: staged.newId, blockId: ids.block, label: 'New' };
  const overreach = [
    step('shot.add', { ...shot, shooterId: MEMBERS.shooterB.id }, staged.dayId),
    step('shot.add', { ...shot, image: staged.file }, staged.dayId),
    step('shot.reopen', { id: ids.filmed }, staged.dayId),
  ];
  const results = [...(await sendAll('shooterB', onTheDay)).results, ...(await sendAll('shooterA', overreach)).results];
  expect(results.filter(({ code }) => code !== 'forbidden')).toEqual([]);
});

test('a producer can change nothing of a project that is not theirs, nor the address book', async () => {
  const ofTheWorkspace =
    /^(shoot.create|project.add|import.check|member.setPushToken|(releaseTerms|deadlinePreset|shotList)\..*)$/;
  const attempts = rows().filter(({ type }) => !ofTheWorkspace.test(type));
  const { results } = await sendAll(
    FREELANCER,
    attempts.map(({ action }) => action),
  );
  const isRefused = ({ code }) => code === 'forbidden' || code === 'not_found';
  expect(attempts.filter((_, index) => !isRefused(results[index]))).toEqual([]);
  expect(JSON.stringify(results)).not.toMatch(/SECRET|Wedding/);
});

test('nobody and a removed member are turned away, and another workspace reaches nothing with our ids', async () => {
  const attempts = rows().flatMap(({ first, action }) => [action, inBatch(...first, action)]);
  expect((await sendAll(undefined, attempts)).code).toBe('unauthorized');
  expect((await sendAll(REMOVED, attempts)).code).toBe('not_invited');

  const ours = await site.database.log.distinct('result.id', {
    workspaceId: site.workspaceId,
    trace: { $exists: true },
  });
  const told = [
    await sendAll(OUTSIDER, [...attempts, ...ours.slice(0, 5).map((actionId) => step('undo', { actionId }))]),
  ];
  for (const path of ['/workspace', '/outbox', '/shoots', `/shoots/${staged.dayId}`, `/shoots/${staged.newId}`])
    told.push(await site.call(OUTSIDER, 'GET', path));
  expect(JSON.stringify(told)).not.toMatch(/SECRET|Wedding|Barn|Kite String/);
});

test('an id from another shoot is refused, or else is never written', () => {
  const [own, foreign] = [idsIn(staged.dayId), idsIn(staged.otherId)];
  const names = new Set();
  rows(new Proxy({}, { get: (_, name) => names.add(name) }));
  for (const name of names) {
    const mixed = rows(new Proxy({}, { get: (_, asked) => (asked === name ? foreign : own)[asked] }));
    for (const { type, first, action } of mixed.filter(({ action }) => JSON.stringify(action).includes(foreign[name])))
      expect
        .soft(JSON.stringify(onACopy()(MEMBERS.owner, inBatch(...first, action)).changes), type)
        .not.toContain(foreign[name]);
  }
});

test('a field that nobody types is refused, or changes nothing', () => {
  const forged = Object.fromEntries(NOBODY_TYPES.map((field) => [field, 'FORGED']));
  for (const { type, first, action } of rows()) {
    const run = (args) => onACopy()(MEMBERS.owner, inBatch(...first, { ...action, args }), staged.newId);
    const { status, changes } = run({ ...forged, ...action.args });
    expect.soft([status, changes], type).toEqual(['applied', run(action.args).changes]);
    for (const field of typeof action.args.set === 'object' ? NOBODY_TYPES : [])
      expect.soft(run({ ...action.args, set: { [field]: 'FORGED' } }).refusal?.message, type).toMatch(/cannot be set/);
  }
});

test('only its author, in the role that they had, can undo or re-time an action', () => {
  const others = [MEMBERS.producer, MEMBERS.ad, MEMBERS.shooterA, { ...MEMBERS.owner, role: 'shooter' }];
  for (const { type, first, action } of rows()) {
    const run = onACopy();
    const { id: actionId } = run(MEMBERS.owner, inBatch(...first, action));
    const takeBacks = [step('undo', { actionId }), step('retime', { actionId, to: toIso(site.now()) })];
    for (const actor of others)
      for (const attempt of [...takeBacks, inBatch(...takeBacks)])
        expect.soft(run(actor, attempt).refusal?.code, type).toBe('forbidden');
  }
});

test('nobody else can withdraw a held action', async () => {
  const undo = step('undo', { actionId: idsIn(staged.lockedId).held }, staged.lockedId);
  for (const who of ['secondAd', 'shooterA', OUTSIDER]) expect((await site.send(who, undo)).status).toBe('refused');
});
