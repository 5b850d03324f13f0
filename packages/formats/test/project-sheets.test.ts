import { randomUUID as newId } from 'node:crypto';
import {
  castSheet,
  exportSheet,
  openFile,
  projectCrewSheet,
  projectLocationSheet,
  readEdits,
  readInto,
  sceneSheet,
  stepsToImport,
} from '@shootday/formats';
import { expect, test } from 'vitest';
import { idOf, rehearseShortFilm } from '../../../test/support/short-film';

const sheetOf = (film, open, seesRates = true) =>
  open({ workspace: film.rehearsal.workspace, project: film.project, today: '2026-10-01', seesRates });

async function load(film, open, text) {
  const sheet = sheetOf(film, open);
  const [table] = await openFile(new TextEncoder().encode(text), sheet.kind);
  const reading = readInto(sheet, table);
  return film.act('batch', { actions: stepsToImport(sheet, reading, { newId }) });
}

function type(film, open, rowId, cells) {
  const sheet = sheetOf(film, open);
  const edits = readEdits(
    sheet,
    Object.entries(cells).map(([field, text]) => ({ rowId, field, text })),
  );
  film.act('batch', { actions: sheet.write(edits, { newId }) });
}

test('each of a project’s grids exports a file that imports back unchanged', async () => {
  const film = rehearseShortFilm();
  type(film, castSheet, idOf('Nora'), { unavailable: '3–5 Nov, 9 Nov' });
  type(film, projectLocationSheet, idOf('Diner'), { unavailable: '1 Nov', dayFee: '600' });
  for (const open of [sceneSheet, castSheet, projectCrewSheet, projectLocationSheet])
    expect((await load(film, open, exportSheet(sheetOf(film, open)))).changes).toEqual([]);
});

test('a cast list finds an actor whom another list gave with the surname first', async () => {
  const film = rehearseShortFilm();
  await load(film, castSheet, 'Character,Actor\nFerry hand,"Moss, Ida"');
  const { size } = film.project.people;
  await load(film, castSheet, 'Character,Actor\nCook,Ida Moss');
  expect(film.project.people.size).toBe(size);
});

test('a unit list brings rates and dates, casts its actors, and makes nobody twice', async () => {
  const film = rehearseShortFilm();
  await load(
    film,
    projectCrewSheet,
    'Name;Dept;Role;Email;Rate;Not available\nAva;Cast;Nora;ava@example.test;550;\nPia;Cast;Ferry hand;;120;14 Oct\nSol;Sound;Mixer;;;',
  );
  expect(
    sheetOf(film, castSheet).rows.map(({ role, personName, dayRate, unavailable }) =>
      [role, personName, dayRate, unavailable].join(),
    ),
  ).toEqual([
    'Nora,Ava,55000,',
    'Walt,Marcus,30000,',
    'Eli,Luis,20000,',
    'June,Ines,,',
    'Ferry hand,Pia,12000,2026-10-14',
  ]);
  expect(sheetOf(film, projectCrewSheet).rows.map(({ personName }) => personName)).toEqual(['Gus', 'Sol']);
  await expect(load(film, projectCrewSheet, 'Name,Email,Rate\nSol,sol@example.test,plenty')).rejects.toThrow(
    'Row 2, Rate: “plenty”',
  );
  expect(exportSheet(sheetOf(film, castSheet, false))).not.toMatch(/rate|550/);
});

test('a script makes scenes and characters, and casting one books its actor', async () => {
  const film = rehearseShortFilm();
  await load(film, sceneSheet, 'INT. WHEELHOUSE - NIGHT #20#\n\nSKIPPER\nCast off.\n\nNORA\nWait.\n');
  const [scene] = film.project.scenes.where('number', '20');
  film.act('scene.move', { id: scene.id, toShootId: film.days[3].id });
  type(film, castSheet, film.project.characters.where('number', 5)[0].id, { personName: 'Odd Berg' });
  expect(film.days[3].block('WHEELHOUSE').castNumbers).toEqual([1, 5]);
  expect(film.days[3].person('Odd Berg')).toMatchObject({ role: 'SKIPPER', castNumber: 5, isTalent: true });
});

test.for([
  ['14 Oct; 2026-10-15', '14 October 2026 to 15 October 2026'],
  ['Dec 30 to Jan 1', '30 December 2026 to 1 January 2027'],
  ['Mon, Oct 12, 2026, 20-21 Oct', '12 October 2026; 20 October 2026 to 21 October 2026'],
  ['25/10/26', '25 October 2026'],
])('the dates “%s” are %s', ([typed, shown]) => {
  const film = rehearseShortFilm();
  type(film, projectCrewSheet, idOf('Gus'), { unavailable: typed });
  expect(exportSheet(sheetOf(film, projectCrewSheet))).toContain(`,${shown},`);
  expect(() => type(film, projectCrewSheet, idOf('Gus'), { unavailable: '3/11/26' })).toThrow(
    'could be 3 November 2026 or 11 March 2026',
  );
});

test.each([sceneSheet, castSheet, projectCrewSheet, projectLocationSheet])(
  'a pasted row may be blank but for its first cell, in %o',
  (open) => {
    const film = rehearseShortFilm();
    const { columns, rows } = sheetOf(film, open);
    type(film, open, newId(), Object.fromEntries(columns.map(({ field }, index) => [field, index === 0 ? 'A' : ''])));
    expect(sheetOf(film, open).rows).toHaveLength(rows.length + 1);
  },
);

test('new characters keep a cast list’s numbers, where those are free', async () => {
  const film = rehearseShortFilm();
  await load(film, castSheet, '#,Character,Actor\n1,Baker,Ida Moss\n,Nurse,Jo Penn\n5,Pilot,Bo Tran\n10,Guard,Al Roy');
  const added = film.project.characters.all().filter(({ number }) => number > 4);
  expect(Object.fromEntries(added.map(({ name, number }) => [name, number]))).toEqual({
    Pilot: 5,
    Guard: 10,
    Baker: 11,
    Nurse: 12,
  });
});

test('a cast number that another character has is listed for review', async () => {
  const sheet = sheetOf(rehearseShortFilm(), castSheet);
  const [table] = await openFile(
    new TextEncoder().encode('#,Character,Actor\n1,Ferryman,Al Roy\n40,Cook,Bo Li'),
    'crew',
  );
  expect(readInto(sheet, table).guesses).toMatchObject([
    { message: expect.stringMatching(/^Row 2: .+ has cast number 1, so Ferryman has another\.$/) },
  ]);
});
