import { describe, expect, test } from 'vitest';
import { read } from './reading';

describe('sets that repeat beside descriptions that differ', () => {
  const scenes =
    '09:00,3,Ida opens up,Shop\n10:00,5,A stranger calls,Shop\n11:00,6,The letter,Yard\n12:00,8,A quarrel,Yard';
  const titles = ['Ida opens up', 'A stranger calls', 'The letter', 'A quarrel'];
  const sets = ['Shop', 'Shop', 'Yard', 'Yard'];

  test.each(['Début,Séq.,Résumé,Décor', 'Zeit,Bild,Inhalt,Motiv', 'Start,Scene,Description,Set'])(
    'are locations under %s, if only the descriptions name every block',
    (headings) => {
      const reading = read('schedule', `${headings}\n${scenes}\n13:00,,Pause déjeuner,`);
      expect(reading.column('sceneLabel')).toEqual([...titles, 'Pause déjeuner']);
      expect(reading.column('location')).toEqual([...sets, undefined]);
      expect(reading.rows.at(-1).type).toBe('lunch');
      expect(reading.asked).toEqual([]);
    },
  );

  test.each([
    ['Start,Scene,Synopsis,Set', 'Use Synopsis'],
    ['Début,Séq.,Résumé,Décor', 'Use Résumé'],
    ['Ora,Scena,Sinossi,Ambiente', 'Use Sinossi'],
  ])('are otherwise reviewed, under %s', (headings, label) => {
    const reading = read('schedule', `${headings}\n${scenes}`);
    expect(reading.column('sceneLabel')).toEqual(sets);
    expect(reading.answer(label).column('sceneLabel')).toEqual(titles);
    expect(reading.answer(label).column('location')).toEqual(sets);
  });

  test.each([`Start,Scene,Notes,Set\n${scenes}`, `Start,Scene,Synopsis,Set,Pages\n${scenes},1`])(
    'need no review in %j',
    (text) => expect(read('schedule', text).asked).toEqual([]),
  );
});

test.each(['Nr.', 'Ref'])('prose under Shot is the description, beside numbers under %s', (heading) => {
  const text = `${heading},Shot,Minutes\nScene 1: Quay,,\n1.1,Cranes in the fog,20\n1.2,Ida cycles by,10\nScene 2: Office,,\n2.1,Hand on the lever,15`;
  expect(read('shots', text).rows).toMatchObject([
    { sceneLabel: 'Scene 1: Quay', label: '1.1', description: 'Cranes in the fog' },
    { sceneLabel: 'Scene 1: Quay', label: '1.2', description: 'Ida cycles by' },
    { sceneLabel: 'Scene 2: Office', label: '2.1', description: 'Hand on the lever' },
  ]);
});

describe('in a shot list', () => {
  const list = (row) => read('shots', `Scene,Shot,Description,Minutes\n3,A,Door,20\n3,B,Keys,10\n${row}\n4,A,Yard,15`);

  test.each([',,Scene 3 total,30', ',Sc 3 total,,35', 'Total for scene 3,,,30', ',,Kitchen total,30'])(
    '%j is a total',
    (row) => expect(list(row)).toMatchObject({ rows: { length: 3 }, asked: [] }),
  );

  test.each([',,Total darkness,10', '3,C,Total darkness,30'])('%j is a shot', (row) => {
    expect(list(row).rows).toHaveLength(4);
  });
});

test.each(['Please text the coordinator, not the couple, on the day.', 'If you are late, ring the producer!'])(
  'a sentence that mentions a job is nobody: %s',
  (sentence) => {
    const reading = read('crew', `DP: Ida Moss, 555 010 0101\nGaffer: Jo Penn, 555 010 0102\n\n${sentence}`);
    expect(reading.column('personName')).toEqual(['Ida Moss', 'Jo Penn']);
    expect(reading.questions).toEqual([]);
  },
);

test.each([
  ['EXT. YARD. DAY. MONTAGE.', 'DAY', 'YARD. MONTAGE.'],
  ['INT. BARN - NIGHT, 1974', 'NIGHT', 'BARN, 1974'],
  ['INT. MRS. DAY, KITCHEN - NIGHT', 'NIGHT', 'MRS. DAY, KITCHEN'],
])('%s gives its time of day', (heading, timeOfDay, set) => {
  expect(read('script', `${heading}\n\nRain.`).rows).toMatchObject([{ timeOfDay, set }]);
});
