import { keepDrawing, type Storage } from '@shootday/server';
import type { SampleShoots } from './script';
import { groupSketch } from './wedding/group-sketch';

const GROUP_ROWS = { 'Wedding party': [5, 4], 'With the grandparents': [3, 2], 'College friends': [7, 6] };

const PEOPLE = {
  'Both families': 'Imogen, Theo, parents, brothers and sisters',
  'With the grandparents': 'Nana Rose (wheelchair), Walter and June',
  'Wedding party': 'Three bridesmaids, best man Felix, two ushers',
  'College friends': 'Felix will gather them',
  'Her father’s speech': 'Martin Hale',
};

/** The grandparents leave at 16:35, and their picture is stuck behind two others, so there is a must-get to rescue. */
export async function addCoverage({ wedding }: SampleShoots, storage: Storage): Promise<void> {
  for (const [label, people] of Object.entries(PEOPLE))
    wedding.act('shot.edit', { ...wedding.shot(label), set: { people } });

  for (const [label, rows] of Object.entries(GROUP_ROWS)) {
    const image = await keepDrawing({ storage }, wedding.script.workspace.settings.id, groupSketch(rows));
    wedding.act('shot.edit', { ...wedding.shot(label), set: { image } });
  }

  const grandparents = wedding.shot('With the grandparents');
  wedding.act('shot.edit', { ...grandparents, set: { plannedMinutes: 5, lastChance: wedding.time('16:35') } });
  wedding.act('shot.edit', { ...wedding.shot('Wedding party'), set: { notes: 'Keep the marquee out of frame.' } });
  wedding.act('shot.move', { ...grandparents, beforeId: wedding.shot('Children with confetti').id });

  const { shooterId } = wedding.day.shots.get(wedding.shot('Wedding party').id) ?? {};
  wedding.act('shot.edit', { ...grandparents, set: { shooterId } });
  wedding.act('shot.edit', { ...wedding.shot('Reactions at the top table'), set: { shooterId: null } });
}
