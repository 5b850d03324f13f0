import { type Block, type Day, STRIP_COLOURS, stripColour } from '@shootday/core';

export function colourOfScene(scene: Pick<Block, 'setting' | 'timeOfDay'> | undefined): string | undefined {
  return scene && STRIP_COLOURS[stripColour(scene)];
}

/** Only a scene has a strip. An event's are neither interiors nor exteriors, so they have none of the trade's colours. */
export function colourOfBlock({ shoot, blocks }: Day, blockId: string | undefined): string | undefined {
  const block = blocks.get(blockId);
  if (block?.type !== 'scene') return undefined;
  return shoot.type === 'event' && !block.setting ? '#e6dcf7' : colourOfScene(block);
}
