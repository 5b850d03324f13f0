import { SECOND } from './instants';

/** In milliseconds. Each offset holds until the change at the same index, and the last for good. */
export interface Zone {
  offsets: number[];
  changes: number[];
}

// A zone repeats a few periods for centuries. It is packed as those periods, each an offset and a length in seconds,
// and then one character for each period in turn.
const FIRST_CHARACTER = '0'.charCodeAt(0);

export function packZone({ offsets, changes }: Zone): string {
  const periods = offsets.map((offset, index) => {
    const from = changes[index - 1] ?? 0;
    return [offset, (changes[index] ?? from) - from].map((time) => (time / SECOND).toString(36)).join();
  });
  const kinds = [...new Set(periods)];
  return `${kinds.join(' ')}/${String.fromCharCode(...periods.map((period) => FIRST_CHARACTER + kinds.indexOf(period)))}`;
}

export function unpackZone(packed: string): Zone {
  const [kinds = '', sequence = ''] = packed.split('/');
  const periods = kinds.split(' ').map((kind) => kind.split(',').map((time) => Number.parseInt(time, 36) * SECOND));
  const zone: Zone = { offsets: [], changes: [] };
  for (const character of sequence) {
    const [offset = 0, length = 0] = periods[character.charCodeAt(0) - FIRST_CHARACTER] ?? [];
    zone.offsets.push(offset);
    zone.changes.push((zone.changes.at(-1) ?? 0) + length);
  }
  zone.changes.pop();
  return zone;
}
