import { describe, expect, test } from 'vitest';
import { pdf, printed } from '../../../test/support/documents';
import { readAny } from './reading';

describe('a printed sheet', () => {
  const lefts = [40, 200, 360];
  const people = printed(100, lefts, [
    ['Name', 'Role', 'Phone'],
    ['Ida Moss', 'DP', '555 010 0101'],
    ['Jo Penn', 'Gaffer', '555 010 0102'],
  ]);

  test('that is wider than its page is read side by side, and may be read page by page', async () => {
    const file = pdf(
      people,
      printed(100, lefts, [
        ['Email', 'Call'],
        ['ida@example.com', '07:00'],
        ['jo@example.com', '06:30'],
      ]),
    );
    expect(await readAny('crew', file)).toMatchObject({
      asked: [expect.stringContaining('too wide for its page')],
      rows: [{ callTime: '07:00' }, { personName: 'Jo Penn', email: 'jo@example.com', callTime: '06:30' }],
    });
    expect((await readAny('crew', file)).answer('Page by page').rows[0]).toEqual({
      personName: 'Ida Moss',
      role: 'DP',
      phone: '555 010 0101',
    });
  });

  test('asks about the lines over a next page’s headings', async () => {
    const more = printed(100, lefts, [
      ['Morning Miles', '', 'Job 2711'],
      ['Name', 'Role', 'Phone'],
      ['Al Roy', 'Grip', '555 010 0103'],
      ['Bo Li', 'DIT', '555 010 0104'],
    ]);
    const crew = await readAny('crew', pdf(people, more));
    expect(crew.answer('That is right').column('personName')).toEqual(['Ida Moss', 'Jo Penn', 'Al Roy', 'Bo Li']);
  });

  test('has its amounts parted where they touch', async () => {
    const page = printed(
      100,
      [40, 200, 257],
      [
        ['Item', 'Rate', 'Total'],
        ['Editor', '$1,800.00', '$3,600.00'],
        ['Music', '$45.00', '$45.00'],
      ],
    );
    expect((await readAny('budget', pdf(page))).column('planned')).toEqual([360000, 4500]);
  });

  test('is not joined to a next page with the same headings', async () => {
    const more = printed(100, lefts, [
      ['Name', 'Role', 'Phone'],
      ['Al Roy', 'Grip', '555 010 0103'],
      ['Bo Li', 'DIT', '555 010 0104'],
    ]);
    const crew = await readAny('crew', pdf(people, more));
    expect([crew.questions, crew.column('personName')]).toEqual([[], ['Ida Moss', 'Jo Penn', 'Al Roy', 'Bo Li']]);
  });

  test('keeps its columns below a time that touches its banner', async () => {
    const scene = (y, time, set) => [
      [68, y, time],
      [100, y, 'INT'],
      [200, y, set],
      [360, y, '1/8'],
    ];
    const page = [
      ...printed(100, [40, 100, 200, 360], [['Time', 'I/E', 'Set', 'Pgs']]),
      [68, 118, '07:00 Breakfast'],
      ...scene(136, '08:00', 'Shop'),
      ...scene(154, '10:30', 'Yard'),
    ];
    const { rows } = await readAny('schedule', pdf(page));
    expect(rows.at(-1)).toMatchObject({ plannedStart: '10:30', setting: 'INT', sceneLabel: 'Yard', pageEighths: 1 });
  });

  test('parts a name from the role that touches it', async () => {
    const rows = [
      ['Role', 'Name', 'Call'],
      ['DP', 'Ida Moss', '07:00'],
      ['Art Director', 'Jo Penn', '06:30'],
    ];
    const crew = await readAny('crew', pdf(printed(100, [40, 115, 300], rows)));
    expect(crew.rows[1]).toMatchObject({ personName: 'Jo Penn', role: 'Art Director' });
  });

  test('keeps a total apart from the wrap above it', async () => {
    const rows = [
      [100, 'Time', 'Sc', 'Set', 'Pgs'],
      [120, '08:00', '5', 'Shop', '1/8'],
      [140, '10:00', '6', 'Yard', '2/8'],
      [160, '18:00', 'WRAP'],
      [174, '', '', 'Total pages', '3/8'],
    ];
    const day = await readAny(
      'schedule',
      pdf(rows.flatMap(([y, ...cells]) => printed(y, [40, 100, 200, 360], [cells]))),
    );
    expect(day.column('type')).toEqual(['scene', 'scene', 'wrap']);
  });

  test('keeps two low rows apart', async () => {
    const rows = [
      [100, 'Shot', 'Size', 'Action'],
      [120, 'A', 'WS', 'Enters'],
      [140, 'B', 'MCU', 'Counts'],
      [154, 'C', 'ECU', 'Coin'],
      [174, 'D', 'OTS', 'Leaves'],
    ];
    const shots = await readAny('shots', pdf(rows.flatMap(([y, ...cells]) => printed(y, lefts, [cells]))));
    expect(shots.column('label')).toEqual(['A', 'B', 'C', 'D']);
  });
});
