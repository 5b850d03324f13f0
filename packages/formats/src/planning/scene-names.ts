import { type Block, blockTitle, type Day, groupBy, nameKey, sortBy, workBlocks } from '@shootday/core';
import { SCENE_TITLE } from '../sheets/trade-words';

export interface SceneNames {
  /** A name for each block that no other block has, by id. */
  byId: ReadonlyMap<string, string>;
  /** By that name, or by its title, number or heading. */
  find(name: unknown): Block | undefined;
}

export function sceneNames(day: Day): SceneNames {
  const blocks = workBlocks(day);
  const namesakes = groupBy(blocks, (block) => nameKey(blockTitle(block)));
  const byId = new Map<string, string>();
  const byName = new Map<string, Block>();
  for (const block of blocks) {
    const alike = namesakes.get(nameKey(blockTitle(block))) ?? [];
    const plain =
      alike.length > 1 && block.sceneNumber ? `${block.sceneNumber} ${blockTitle(block)}` : blockTitle(block);
    const name = byName.has(nameKey(plain)) ? `${plain} (${alike.indexOf(block) + 1})` : plain;
    byId.set(block.id, name);
    byName.set(nameKey(name), block);
  }
  for (const block of sortBy(blocks, ({ type }) => (type === 'scene' ? 0 : 1))) {
    const { sceneNumber, setting, timeOfDay } = block;
    const title = blockTitle(block);
    const others = [
      title,
      sceneNumber,
      sceneNumber && `${sceneNumber} ${title}`,
      setting && `${setting}. ${title}`,
      setting && `${setting}. ${title} - ${timeOfDay}`,
    ];
    for (const name of others) if (name && !byName.has(nameKey(name))) byName.set(nameKey(name), block);
  }
  return {
    byId,
    find: (name) => byName.get(nameKey(name)) ?? byName.get(nameKey(SCENE_TITLE.exec(String(name))?.[1])),
  };
}
