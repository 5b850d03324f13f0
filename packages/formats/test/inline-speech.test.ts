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
