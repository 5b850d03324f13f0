import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { recordFields, textUpTo } from '../records/fields';
import type { Day, Project } from '../records/scopes';
import type { Block } from '../schedule/block';
import { workBlocks } from '../schedule/running-order';

export const ScriptText = textUpTo(100_000).describe('The scene in Fountain form, without its heading.');

/** Under its scene's id. It stands apart so that a change to the scene does not send the text again. */
export const sceneScripts = defineCollection({
  scope: 'project',
  noun: 'scene’s text',
  schema: z.object({ ...recordFields, text: ScriptText }),
});

export interface ScriptParagraph {
  /** Its place in the scene. */
  index: number;
  kind: 'action' | 'character' | 'parenthetical' | 'dialogue';
  text: string;
}

export function scriptParagraphs(script: string): ScriptParagraph[] {
  return script
    .split(/\n{2,}/)
    .flatMap((text): Omit<ScriptParagraph, 'index'>[] => {
      const [cue = '', ...speech] = text.split('\n');
      if (speech.length === 0 || cue !== cue.toUpperCase()) return text ? [{ kind: 'action', text }] : [];
      return [
        { kind: 'character', text: cue },
        ...speech.map((each) => ({ kind: /^\(.*\)$/.test(each) ? 'parenthetical' : 'dialogue', text: each }) as const),
      ];
    })
    .map((paragraph, index) => ({ ...paragraph, index }));
}

/** "11 INT. MILLER HOUSE - DAY". */
export function slugline({ sceneNumber, setting, sceneLabel, timeOfDay }: Partial<Block>): string {
  return [sceneNumber, setting && `${setting}.`, sceneLabel, timeOfDay && `- ${timeOfDay}`]
    .filter(Boolean)
    .join(' ')
    .toUpperCase();
}

/** The day's scenes that have a text, in shooting order. */
export function sidesOf(day: Day, project: Project | undefined): { block: Block; text: string }[] {
  return workBlocks(day).flatMap((block) => {
    const text = project?.sceneScripts.get(block.sceneId)?.text;
    return text ? { block, text } : [];
  });
}
