import { randomUUID } from 'node:crypto';
import { step } from '@shootday/core';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/server-test';
import { download, signature, upload } from '../support/signing';

/** Numbered words, so that a lost one shows. */
const words = (letter, length) => Array.from({ length }, (_, index) => `${letter}${index}q`);
const TEXTS = {
  terms: words('t', 2500),
  incident: words('i', 800),
  shot: words('s', 800),
  block: words('b', 800),
  general: words('g', 800),
};

test('notes and terms that are longer than a page lose no word in any PDF', async ({ site }) => {
  // The first half is one paragraph, and the rest is short lines.
  const text = (name) =>
    TEXTS[name].map((word, index, all) => word + (index > all.length / 2 && index % 4 === 0 ? '\n' : ' ')).join('');
  const shots = [['1A', 5, { notes: text('shot') }]];
  const shoot = await site.plan({ blocks: [['09:00', 60, 'Kitchen', { notes: text('block'), shots }]] });
  const id = randomUUID();
  const signed = { signerName: 'Ines', consent: true, signature: await upload(site, await signature()) };
  const actions = [
    step('release.sign', { ...signed, id, terms: text('terms') }),
    step('incident.add', { id, note: text('incident') }),
    step('callsheet.note', { kind: 'general', text: text('general') }),
  ];
  await shoot.act('batch', { actions });
  await site.mails();

  for (const [path, ...names] of [
    [`releases/${id}/pdf`, 'terms'],
    ['wrap-preview.pdf', 'incident'],
    ['shot-list/pdf', 'shot'],
    ['schedule/pdf', 'block'],
    ['callsheet/pdf', 'block', 'general'],
  ]) {
    const pdf = await download(site, 'ad', `/shoots/${shoot.id}/${path}`);
    const printed = pdfText(pdf);
    const lost = names.flatMap((name) => TEXTS[name]).filter((word) => !printed.includes(word));
    expect.soft(lost.length, path).toBe(0);
  }
});
