import {
  bookedWithoutLane,
  clockIn,
  type Day,
  fold,
  groupBy,
  type Member,
  nameKey,
  nextShotLabel,
  orderAfter,
  orderedShots,
  reordered,
  type Step,
  shooterIdOf,
  shooterName,
  step,
  sum,
  timeOnDay,
  USUAL_SHOT_MINUTES,
  type Workspace,
  workBlocks,
} from '@shootday/core';
import { Doubt } from '../sheets/cell-type';
import { DAY_MINUTES } from '../sheets/time-cells';
import { SCENE_TITLE } from '../sheets/trade-words';
import { given, gridColumns, type PlanSheet, type RowEdit, removeSteps, rowOf, saveSteps } from './plan-sheet';
import { sceneNames } from './scene-names';

/** Where a file's shots go when it names no scene. */
const SCENELESS = 'Shots';

/** With `bookingId`, they must be added as a shooter before they are given a shot. */
type Shooter = Pick<Member, 'id' | 'name' | 'email' | 'role'> & { bookingId?: string };

/** A member by name, by email, or by a first name that only one has. */
function memberCalled(members: readonly Shooter[], text: string): Shooter | undefined {
  const wanted = fold(text);
  const [byFirstName, namesake] = members.filter(({ name }) => fold(name).split(' ')[0] === wanted);
  return (
    members.find(({ name, email }) => fold(name) === wanted || email === wanted) ?? (namesake ? undefined : byFirstName)
  );
}

/** A booked person is listed only on their own days, by their booking's name. */
function possibleShooters(workspace: Workspace, day: Day): Shooter[] {
  const members = workspace.members
    .all()
    .filter(({ id, uninvited }) => !uninvited || day.shoot.shooterIds?.includes(id))
    .map((member) => ({ ...member, name: shooterName(workspace, day, member.id) }));
  const booked = (day.shoot.type === 'event' ? bookedWithoutLane(workspace, day) : [])
    .filter(({ personName }) => !members.some(({ name }) => fold(name) === fold(personName)))
    .map((booking): Shooter => {
      const { id: bookingId, personName: name, email = name } = booking;
      return { id: shooterIdOf(workspace, booking), name, email, role: 'shooter', bookingId };
    });
  return [...booked, ...members];
}

export function shotSheet(day: Day, workspace?: Workspace): PlanSheet {
  const columns = gridColumns('shots');
  const shots = orderedShots(day);
  const scenes = sceneNames(day);
  const members = workspace ? possibleShooters(workspace, day) : [];
  const shooterNames = new Map(
    members.map((member) => {
      const clear = memberCalled(members, member.name) === member && !/[,;&/]| and /.test(member.name);
      return [member.id, clear ? member.name : member.email];
    }),
  );
  const sceneKey = (name: unknown): string => scenes.find(name)?.id ?? nameKey(name);

  return {
    kind: 'shots',
    currency: day.shoot.currency,
    columns,
    rows: shots.map((shot) =>
      rowOf(shot, columns, {
        sceneLabel: scenes.byId.get(shot.blockId),
        shooter: shooterNames.get(shot.shooterId ?? ''),
        lastChance: shot.lastChance && clockIn(shot.lastChance, day.shoot.timeZone),
      }),
    ),
    matchers: [
      { key: ({ sceneLabel, label }) => `${sceneKey(sceneLabel)}/${label}` },
      { key: ({ sceneLabel, label }) => `${sceneKey(sceneLabel)}/${nameKey(label)}` },
      { key: ({ label }) => nameKey(label), provided: ({ sceneLabel }) => !sceneLabel },
    ],
    identity: ['sceneLabel', 'label'],
    names: { sceneLabel: [...scenes.byId.values()], shooter: [...shooterNames.values()] },
    check(field, value) {
      if (field !== 'shooter' || memberCalled(members, String(value))) return undefined;
      const shooters = members.filter(({ role }) => role === 'shooter').slice(0, 6);
      return new Doubt(
        day.shoot.type === 'event' ? 'is not a member, or booked on this day' : 'is not a member of this workspace',
        shooters.map(({ name, email }) => ({ label: name, text: email })),
      );
    },
    write(edits, { newId, fromFile, time = (clock) => timeOnDay(day, clock) }) {
      const named = new Set(edits.map(({ values }) => values.shooter && memberCalled(members, String(values.shooter))));
      const steps: Step[] = members
        .filter((shooter) => shooter.bookingId && named.has(shooter))
        .map(({ id, bookingId }) => step('shooter.add', { id, bookingId }));
      const usual = shots.at(-1)?.blockId ?? workBlocks(day).find(({ type }) => type === 'scene')?.id;
      const sceneOf = ({ id, values }: RowEdit): unknown =>
        values.sceneLabel ?? (day.shots.get(id) ? undefined : (!fromFile && scenes.byId.get(usual ?? '')) || SCENELESS);

      for (const group of groupBy(edits, (edit) => sceneKey(sceneOf(edit))).values()) {
        const name = group.map(sceneOf)[0];
        const block = scenes.find(name);
        const blockId = name ? (block?.id ?? newId()) : undefined;
        if (blockId && !block) {
          const minutes = sum(group, ({ values }) => Number(values.plannedMinutes ?? USUAL_SHOT_MINUTES));
          const number = /^\d\S{0,9}$/.test(String(name)) ? String(name) : undefined;
          const sceneNumber = number ?? SCENE_TITLE.exec(String(name))?.[1];
          const scene = { sceneLabel: number ? `Scene ${number}` : String(name), sceneNumber };
          steps.push(step('block.add', { ...scene, id: blockId, plannedMinutes: Math.min(minutes, DAY_MINUTES) }));
        }
        let order = orderAfter(day.shots.where('blockId', blockId ?? ''));
        for (const { id, values } of group) {
          const { sceneLabel: _, shooter, ...fields } = values;
          const shot = day.shots.get(id);
          const label = shot || values.label ? undefined : block ? nextShotLabel(day, block) : '1';
          const changes = {
            ...fields,
            ...(blockId && blockId !== shot?.blockId && { blockId, order: order++ }),
            plannedMinutes: values.plannedMinutes === null ? shot && 0 : values.plannedMinutes,
            shooterId: given(shooter, (text) => memberCalled(members, text)?.id),
            lastChance: given(values.lastChance, time),
          };
          steps.push(...saveSteps('shot', id, changes, !shot && { label, onSet: false }));
        }
      }
      return steps;
    },
    remove: removeSteps('shot'),
    insert(id, beforeId) {
      const block = day.blocks.get(day.shots.get(beforeId)?.blockId);
      if (!block) return [];
      const shot = { id, blockId: block.id, onSet: false };
      return [
        step('shot.add', { ...shot, label: nextShotLabel(day, block) }),
        step('shot.move', { ...shot, beforeId }),
      ];
    },
    move(ids, beforeId) {
      // A shot joins the scene of the row that it was moved past.
      const placed = reordered(shots, ids, beforeId);
      const [from, to] = [shots, placed].map((list) => list.findIndex(({ id }) => ids.includes(id))) as [
        number,
        number,
      ];
      const next = placed[to + ids.length];
      const blockId = (to > from ? placed[to - 1] : next)?.blockId;
      return to === from ? [] : ids.map((id) => step('shot.move', { id, blockId, beforeId: next?.id, onSet: false }));
    },
  };
}
