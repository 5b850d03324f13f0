import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';
import { fileRef, NOT_SIGNATURES, signature } from '../../../test/support/signing';
import {
  bytesOfDataUri,
  readPng,
  signatureProblem,
  talentWithoutRelease,
  toDataUri,
  unsignedInApprovedTake,
} from '../src';

test.each([...Object.entries(NOT_SIGNATURES), ['an empty data URI', () => bytesOfDataUri('data:,')]])(
  'the phone refuses %s as a signature',
  async (_, draw) => {
    expect(signatureProblem(readPng(await draw()))).toBeDefined();
  },
);

test('the phone accepts a signature, with or without a white ground', async () => {
  for (const png of [
    await signature(),
    await sharp(await signature())
      .flatten({ background: '#fff' })
      .toBuffer(),
  ])
    expect(signatureProblem(readPng(bytesOfDataUri(toDataUri(png, 'image/png'))))).toBeUndefined();
});

test('the phone reads back the pixels that libpng wrote, whichever row filters it chose', async () => {
  const pictures = fc.record({
    channels: fc.constantFrom(3, 4),
    data: fc.uint8Array({ minLength: 288, maxLength: 288 }),
  });
  await fc.assert(
    fc.asyncProperty(pictures, async ({ channels, data }) => {
      const raw = { width: 6, height: 48 / channels, channels };
      expect(readPng(await sharp(data, { raw }).png({ adaptiveFiltering: true }).toBuffer())).toEqual({ ...raw, data });
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('an approved take names who is in it unsigned, until they sign, and again once that is voided', async () => {
  const shoot = rehearse().plan({
    ...THREE_BLOCKS,
    people: [
      ['Sami', '09:00', { isTalent: true }],
      ['Rosa', '09:00', { isTalent: true }],
    ],
  });
  const [takeId, id, bookingId] = [randomUUID(), randomUUID(), shoot.person('Sami').id];
  const unsigned = () => unsignedInApprovedTake(shoot.day, shoot.shot('1A').id);
  shoot.act('booking.edit', { id: bookingId, set: { blockIds: [shoot.block('Kitchen').id] } });
  shoot.act('take.roll', { id: takeId, shotId: shoot.shot('1A').id });
  shoot.act('release.add', { id, description: 'Man with a dog', takeId });
  expect(unsigned()).toEqual([]);
  shoot.act('take.approve', { id: takeId });
  expect(unsigned()).toEqual(['Man with a dog', 'Sami']);

  const signing = { terms: 'Terms', consent: true, signature: fileRef(await signature()) };
  shoot.act('release.sign', { ...signing, id, signerName: 'Tomas Lind' });
  shoot.act('release.sign', { ...signing, id: randomUUID(), bookingId, signerName: 'Sami' });
  expect(unsigned()).toEqual([]);
  expect(talentWithoutRelease(shoot.day)).toMatchObject([{ personName: 'Rosa' }]);
  shoot.act('release.void', { id, reason: 'He withdrew' });
  expect(unsigned()).toEqual(['Tomas Lind']);
});
