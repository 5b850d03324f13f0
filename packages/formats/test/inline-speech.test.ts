import { expect, test } from 'vitest';
import { read } from './reading';

const castOf = (scene) => read('script', `INT. MILL - DAY\n\n${scene}\n`).rows[0].cast;

test.each([
  'IDA: Who is there?\n\nOLD JO (O.S.): Only me.',
  'The wheel turns.\nIDA: STOP!\nOLD JO: I said: no.',
  'IDA:\nWho is there?\n\nOLD JO:\nOnly me.',
  'Ida: Who is there?\nOld Jo: Only me.\nIda: Come in.',
  'SUPER: Leeds, 1984\n\nIDA: Hello.\n\nOutside: rain. It is 9:30.\n\nOLD JO: Hello.\n\nCUT TO:',
])('a name before a colon speaks: %j', (scene) => {
  expect(castOf(scene)).toEqual(['IDA', 'OLD JO']);
});

test('a label is no speaker in a script with the usual cues', () => {
  expect(castOf('SIGN: Keep out.\n\nIDA\nWho is there?')).toEqual(['IDA']);
});

test('two who speak at once are no third character', () => {
  const script = 'INT. BARN - DAY\n\nMAUD\nGo.\n\nPIP\nNo.\n\nEXT. YARD - DAY\n\nMAUD & PIP\nRun!';
  expect(read('script', script).rows[1].cast).toEqual(['MAUD', 'PIP']);
});

test.each([
  ['DAUGHTER & SON', ['DAUGHTER', 'SON']],
  ['AL AND BO', ['AL', 'BO']],
  ['AL/BO', ['AL', 'BO']],
  ['AL, BO, AND CY', ['AL', 'BO', 'CY']],
  ['MR. AND MRS. LUND', ['MR. LUND', 'MRS. LUND']],
  ['GUARD 1 & 2', ['GUARD 1', 'GUARD 2']],
])('%s, who never speak alone, are split for review', (cue, names) => {
  const reading = read('script', `INT. MILL - DAY\n\n${cue}\nRun!`);
  expect(reading.rows[0].cast).toEqual(names);
  expect(reading.answer('It is one character')).toMatchObject({ asked: [], rows: [{ cast: [cue] }] });
});

test('initials are no two speakers', () => {
  expect(castOf('R&B SINGER\nOne, two.\n\nA/V TECH\nLouder.')).toEqual(['R&B SINGER', 'A/V TECH']);
});
