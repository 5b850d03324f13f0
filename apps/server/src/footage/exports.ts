import { FRAME_RATES, oneOf, textUpTo } from '@shootday/core';
import { z } from 'zod';

export const FootageQuery = z.object({
  fps: oneOf(FRAME_RATES).optional().describe('The frame rate where no clip gives one. The default is 24.'),
  only: z.coerce.number().positive().optional().describe('An ALE lists only the clips at this frame rate.'),
  tape: oneOf(['name', 'reel']).optional().describe('An ALE gets a Tape column, with each clip’s name or reel.'),
  folder: textUpTo(500).optional().describe('For XML: where the cards’ folders are on the editor’s computer.'),
});
