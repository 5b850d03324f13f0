import type { MutableDay } from '../records/working-copy';

/** Work that arrives or leaves changes its block's length, unless shooters work side by side. */
export function makeRoom(day: MutableDay, blockId: string, minutes: number): void {
  const block = day.blocks.get(blockId);
  if (block && day.shoot.type === 'production' && !block.holdsCarried)
    day.blocks.update(blockId, { extraMinutes: block.extraMinutes + minutes });
}
