import { blockTitle, type Day, fold, Refusal, type Step, step, timeOnDay } from '@shootday/core';
import type { Reading } from './read-file';

interface ImportOptions {
  newId(): string;
  /** The instant of a clock time. The default reads it as set time on the shoot's day. */
  time?(clock: string): string;
}

/** The actions that put a file's rows on a shoot. */
export function importSteps(
  day: Day,
  { kind, rows }: Reading,
  { newId, time = (clock) => timeOnDay(day, clock) }: ImportOptions,
): Step[] {
  const instant = (clock: unknown): string | undefined => (clock ? time(String(clock)) : undefined);
  function idOf<R extends { id: string }>(
    noun: string,
    records: readonly R[],
    nameOf: (record: R) => string,
    name: unknown,
  ): string {
    const record = records.find((candidate) => fold(nameOf(candidate)) === fold(String(name)));
    if (!record) throw new Refusal('invalid', `This shoot has no ${noun} called “${name}”. Add it first.`);
    return record.id;
  }
  const blockId = (title: unknown): string => idOf('scene', day.blocks.all(), blockTitle, title);

  return rows.flatMap(({ location, scene, scenes, ...row }): Step[] => {
    const id = newId();
    if (kind === 'locations') return [{ type: 'location.add', args: { ...row, id } }];
    if (kind === 'shots') return [{ type: 'shot.add', args: { ...row, id, blockId: blockId(scene), onSet: false } }];
    if (kind === 'crew') {
      const guardian = rows.find(({ personName }) => personName === row.guardianName);
      const blockIds = scenes ? String(scenes).split(';').map(blockId) : undefined;
      const isMinor = Number(row.age) < 18 || undefined;
      return [
        {
          type: 'booking.add',
          args: {
            ...row,
            id,
            blockIds,
            isMinor,
            callTime: instant(row.callTime),
            guardianEmail: guardian?.email,
            guardianPhone: guardian?.phone,
          },
        },
      ];
    }
    const locationId = location ? idOf('location', day.locations.all(), ({ name }) => name, location) : undefined;
    const plannedStart = instant(row.plannedStart);
    if (row.type !== 'wrap') return [{ type: 'block.add', args: { ...row, id, locationId, plannedStart } }];
    return [
      step('shoot.edit', { id: day.shoot.id, set: { wrapTime: plannedStart ?? day.shoot.wrapTime } }),
      ...day.blocks
        .where('type', 'wrap')
        .map((wrap) => step('block.edit', { id: wrap.id, set: { locationId: locationId ?? null } })),
    ];
  });
}
