import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIVE_CALLS } from '../../../test/support/callsheets';
import { COMPANY } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';
import { composeText, groupChatMessage, keywordOf, readPhone, segmentsOf, textOutlook } from '../src';

test('segments are counted as carriers bill them', () => {
  const lengths = [
    ['a', 160],
    ['a', 161],
    ['a', 307],
    ['€', 81],
    ['я', 70],
    ['я', 135],
  ];
  expect(lengths.map(([letter, times]) => segmentsOf(letter.repeat(times)))).toEqual([1, 2, 3, 2, 1, 3]);
});

test('marks and rare accents become plain, and other scripts stay', () => {
  expect(composeText([{ typed: 'Zoë’s café – “Łódź” 🎬…' }])).toBe(`Zoe's café - "Lodz" ...`);
  for (const typed of ['Свадьба в Йошкар-Оле', 'शादी', '婚礼']) expect(composeText([{ typed }])).toBe(typed);
});

test('whatever was typed, a text keeps its time and link, and fits in two segments', () => {
  const words = fc.string({ unit: fc.constantFrom(...'ab €[’я婚🎬\n'), maxLength: 600, size: 'max' });
  const link = 'Reply YES to confirm. https://shoots.kite-string-pictures.example/t/abcdefghijkl';
  fc.assert(
    fc.property(words, words, (title, place) => {
      const text = composeText([
        { typed: title, after: ': ' },
        'your call is 07:00, Wed 14 Oct. ',
        { typed: place, after: '. ' },
        link,
      ]);
      expect(segmentsOf(`Repeat: ${text}`)).toBeLessThanOrEqual(2);
      expect([text.includes('07:00, Wed 14 Oct'), text.endsWith(link)]).toEqual([true, true]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a number is read by the workspace’s country, and a doubtful one says why', () => {
  expect(readPhone('07400 123456', 'GB')).toEqual({ number: '+447400123456' });
  expect(readPhone('+44 (0)7400 123456', 'US')).toEqual({ number: '+447400123456' });
  expect(readPhone('020 7946 0000', 'GB')).toEqual({ number: '+442079460000', doubt: 'may not be a mobile number' });
  expect(readPhone('555 01', 'US')).toEqual({ doubt: 'is not a whole phone number' });
  expect(readPhone('213 555 0101', undefined)).toEqual({ doubt: expect.stringContaining('country code') });
});

test('only a bare keyword is one', () => {
  expect(['YES.', '👍🏽', 'Stop', 'start', 'yes but late', 'no', 'do not stop'].map(keywordOf)).toEqual([
    'yes',
    'yes',
    'stop',
    'start',
    undefined,
    undefined,
    undefined,
  ]);
});

test('a send says what its texts cost and which numbers are doubtful, and a group chat gets no minor’s name', () => {
  const people = [
    ['Ines', '07:00', { phone: '213 555 0101' }],
    ['Tom', '07:00', { phone: '555' }],
    ['Mia', '08:00', { age: 9, role: 'Child' }],
  ];
  const { day } = rehearse().plan({ ...FIVE_CALLS, people });
  const outlook = (message, stoppedPhones) =>
    textOutlook(
      { ...COMPANY, country: 'US', textProvider: true },
      day,
      { message },
      'https://a.example',
      stoppedPhones,
    );
  expect(outlook()).toEqual({
    cost: 'Texting 2 people costs 2 texts.',
    doubts: ['Tom: 555 is not a whole phone number.'],
  });
  expect(outlook('Bring boots. '.repeat(30)).cost).toBe('Texting 2 people costs 4 texts.');
  expect(outlook(undefined, ['213 555 0101']).doubts[0]).toBe('Ines replied STOP, so no text will reach them.');
  expect(groupChatMessage(COMPANY, day)).toBe(
    'Test shoot, Wed 14 Oct\nAt House, 14 Example Terrace:\n07:00 Ines, Tom\n08:00 Child',
  );
});
