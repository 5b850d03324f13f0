import { randomUUID } from 'node:crypto';
import { type FileRef, knownSigner, type Signer, SYSTEM, step, termsFor, termsKindOf } from '@shootday/core';
import { keepDrawing, type Storage } from '@shootday/server';
import type { SampleShoot, SampleShoots } from './script';

/** A looping stroke for each letter, so that every name has its own hand. */
function scrawl(name: string): string {
  const loops = [...name].slice(0, 16).map((letter) => {
    const height = 35 + ((letter.charCodeAt(0) * 37) % 5) ** 2 * 9;
    return letter === ' ' ? 'm 26 4' : `c 44 ${-height} -14 ${-height} 8 -6 q 8 22 28 4`;
  });
  const pen = 'fill="none" stroke="#000" stroke-width="5" stroke-linecap="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400"><path d="M 90 290 ${loops.join(' ')}" ${pen}/></svg>`;
}

export async function sign(shoot: SampleShoot, storage: Storage, at: string, who: Partial<Signer>): Promise<void> {
  const { workspace } = shoot.script;
  const { signerName = '', ...signer } = knownSigner(shoot.day, who);
  const hand = (name: string): Promise<FileRef | undefined> =>
    keepDrawing({ storage }, workspace.settings.id, scrawl(name));
  const evidence = {
    terms: termsFor(workspace, shoot.day, termsKindOf(signer)),
    signature: await hand(signerName),
    guardianSignature: signer.guardianName ? await hand(signer.guardianName) : undefined,
  };
  const id = randomUUID();
  shoot.act('release.sign', { ...signer, ...evidence, signerName, id, consent: true }, { at });
  // Recorded with the signing, so that no job finds a copy to post.
  shoot.script.play(SYSTEM, step('release.noteMail', { id, mail: 'copy', outcome: 'sent' }, shoot.id), shoot.time(at));
}

export async function addReleases({ dayOne }: SampleShoots, storage: Storage): Promise<void> {
  const booked = (name: string): Partial<Signer> => ({ bookingId: dayOne.person(name).id });
  const address = dayOne.day.locations.get(dayOne.day.shoot.mainLocationId)?.address;
  await sign(dayOne, storage, '06:40', {
    kind: 'location',
    signerName: 'Marguerite Oyelaran',
    signerContact: '+1 213 555 0190',
    address,
  });
  await sign(dayOne, storage, '08:06', { ...booked('Sami Juniper'), signerContact: '+1 213 555 0147' });
  await sign(dayOne, storage, '08:09', {
    ...booked('Umar Harrowgate'),
    signerName: 'Umar K. Harrow',
    signerContact: '+1 213 555 0148',
  });
  await sign(dayOne, storage, '08:15', { ...booked('Greta Ashgrove'), guardianContact: '+1 213 555 0150' });

  const takeId = dayOne.day.takes.where('shotId', dayOne.shot('2C').id).pop()?.id;
  dayOne.act(
    'release.add',
    { id: randomUUID(), description: 'Neighbour in a red coat, seen through the window', takeId },
    { at: '11:38' },
  );
}
