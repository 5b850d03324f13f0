import {
  type ArgsOf,
  minutesLater,
  type Shoot,
  type ShotListFields,
  STARTER_SHOT_LISTS,
  type Step,
  step,
  sum,
} from '@shootday/core';

type Shots = ShotListFields['scenes'][number]['shots'];
type TemplateBlock = Omit<ArgsOf<'block.add'>, 'id'> & { plannedMinutes: number; shots?: Shots };

export interface DayTemplate {
  type: Shoot['type'];
  /** Its usual call, on a 24-hour clock. */
  call: string;
  blocks: TemplateBlock[];
}

const block = (type: TemplateBlock['type'], plannedMinutes: number, sceneLabel?: string): TemplateBlock => ({
  type,
  plannedMinutes,
  sceneLabel,
});

/** It lasts as long as its shots, which are slated 1A, 1B and so on. */
function scene(
  sceneNumber: string,
  sceneLabel: string,
  setting: TemplateBlock['setting'],
  ...setups: [description: string, minutes: number, mustGet?: 'must get'][]
): TemplateBlock {
  const shots = setups.map(([description, plannedMinutes, mustGet], index) => ({
    label: sceneNumber + 'ABCD'[index],
    description,
    plannedMinutes,
    mustGet: Boolean(mustGet),
  }));
  const minutes = sum(shots, ({ plannedMinutes }) => plannedMinutes);
  return { ...block('scene', minutes, sceneLabel), sceneNumber, setting, timeOfDay: 'DAY', shots };
}

/** A starter shot list, with a meal after one of its scenes, and one that cannot move. */
function event(name: string, call: string, { fixed, mealAfter }: Record<'fixed' | 'mealAfter', string>): DayTemplate {
  const scenes = STARTER_SHOT_LISTS.flatMap((list) => (list.name === name ? list.scenes : []));
  const blocks = scenes.flatMap(({ title, minutes, shots }) => [
    { ...block('scene', minutes, title), fixed: title === fixed || undefined, shots },
    ...(title === mealAfter ? [block('lunch', 45, 'Crew meal')] : []),
  ]);
  return { type: 'event', call, blocks: [block('crew_call', 30), ...blocks] };
}

export const DAY_TEMPLATES: Record<string, DayTemplate> = {
  Commercial: {
    type: 'production',
    call: '07:00',
    blocks: [
      block('crew_call', 30),
      block('setup', 60, 'Light the set'),
      block('talent_call', 30),
      scene(
        '1',
        'Opening',
        'INT',
        ['Wide of the room', 45, 'must get'],
        ['Medium on the lead', 40],
        ['Reaction, close', 35],
      ),
      scene('2', 'Product in use', 'INT', ['Hands and product', 45, 'must get'], ['The lead, pleased', 45, 'must get']),
      block('lunch', 60),
      block('setup', 45, 'Move outside'),
      scene('3', 'Lifestyle', 'EXT', ['Walking, tracking', 45, 'must get'], ['Cutaways', 30]),
      scene('4', 'Pack shot', 'INT', ['The pack, locked off', 45, 'must get'], ['The same, for vertical', 30]),
      block('setup', 45, 'Pack up'),
    ],
  },
  Interview: {
    type: 'production',
    call: '08:00',
    blocks: [
      block('crew_call', 15),
      block('setup', 75, 'Light, and check sound'),
      block('talent_call', 30),
      scene(
        '1',
        'Interview',
        'INT',
        ['Main camera', 75, 'must get'],
        ['Listening and nods', 10],
        ['Room tone', 5, 'must get'],
      ),
      scene('2', 'Portrait', 'INT', ['To camera, still', 15], ['Hands and details', 15]),
      block('lunch', 60),
      scene(
        '3',
        'At work',
        'INT',
        ['Wide of the workplace', 30, 'must get'],
        ['Close on the task', 30],
        ['With colleagues', 30],
      ),
      scene('4', 'Establishers', 'EXT', ['The building and its sign', 15, 'must get'], ['Arriving', 15]),
      block('setup', 30, 'Pack up'),
    ],
  },
  Wedding: event('Wedding', '12:00', { fixed: 'Ceremony', mealAfter: 'Drinks' }),
  Conference: event('Conference', '08:00', { fixed: 'Keynote', mealAfter: 'Sessions' }),
};

/** Lays a template out from the call. */
export function templateSteps({ blocks }: DayTemplate, callTime: string, newId: () => string): Step[] {
  let end = callTime;
  return blocks.flatMap(({ shots = [], ...fields }) => {
    const [blockId, plannedStart] = [newId(), end];
    end = minutesLater(plannedStart, fields.plannedMinutes);
    return [
      step('block.add', { ...fields, id: blockId, plannedStart }),
      ...shots.map((shot) => step('shot.add', { ...shot, id: newId(), blockId, onSet: false })),
    ];
  });
}
