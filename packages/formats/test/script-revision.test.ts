import { randomUUID } from 'node:crypto';
import { orderedScenes, sceneName, step, stripboard, sum } from '@shootday/core';
import { openFile, readTable, scenesIn, scriptRevision } from '@shootday/formats';
import { expect, test } from 'vitest';
import { rehearse } from '../../../test/support/rehearsal';

const SCENES = {
  cafe: ['INT. CAFE - DAY', 'Steam.\n\nBO\nNext.'],
  street: ['EXT. STREET - DAY', 'Steam.\n\nCOP\nNext.'],
  beach: ['EXT. BEACH - DAY', 'Mia drags a red kayak over wet stones towards the grey water.\n\nMIA\nWait.'],
  cove: [
    'EXT. COVE - DUSK',
    'Mia drags a red kayak over wet stones towards the black water.\n\nMIA\nWait.\n\nDAD\nNo.',
  ],
  cut: ['.OMITTED', ''],
  longBeach: ['EXT. BEACH - DAY', 'Mia drags a red kayak over wet stones towards the grey water.\n\n'.repeat(20)],
  diner: ['INT. DINER - DAY', 'Steam.\n\nBO\nNext.'],
  jetty: ['EXT. JETTY - DUSK', 'Gulls.\n\nDAD\nHome.'],
  skyline: ['EXT. SKYLINE - DAY', ''],
  harbour: ['EXT. HARBOUR - DAY', ''],
  pier: ['EXT. PIER - DUSK', 'Gulls.\n\nDAD\nHome.'],
};

function draftsOf(numbered) {
  const rehearsal = rehearse();
  const shoot = rehearsal.plan();
  let last;
  async function load(...names) {
    const text = names
      .map((name, index) => `${SCENES[name][0]}${numbered ? ` #${index + 1}#` : ''}\n\n${SCENES[name][1]}\n`)
      .join('\n');
    const [table] = await openFile(new TextEncoder().encode(text), 'script');
    const { changes, order } = scriptRevision(shoot.project, scenesIn(table, readTable(table, 'script')), randomUUID());
    last = shoot.act('batch', {
      actions: [...changes.flatMap(({ steps }) => steps), step('scene.reorder', { ids: order })],
    });
    return changes.map(({ kinds, name }) => `${kinds} ${name}`);
  }
  return { rehearsal, shoot, load, undo: () => shoot.act('undo', { actionId: last.actionId }) };
}

test('a revision is told from its words, so a renumbered or renamed scene keeps its day and shots', async () => {
  const { shoot, load } = draftsOf(true);
  await load('cafe', 'beach', 'pier');
  const [beach] = shoot.project.scenes.where('title', 'BEACH');
  shoot.act('scene.move', { id: beach.id, toShootId: shoot.id });
  shoot.act('sceneShot.add', { id: randomUUID(), sceneId: beach.id, label: 'A' });
  shoot.act('scene.cast', { id: beach.id, cast: ['MIA', 'Dog'] });
  expect(await load('cafe', 'beach', 'pier')).toEqual([]);
  expect(await load('cafe', 'street', 'beach', 'pier')).toEqual([
    'Added 2 STREET',
    'Renumbered 3 BEACH',
    'Renumbered 4 PIER',
  ]);
  expect(await load('cafe', 'street', 'cove')).toEqual(['Changed 3 COVE', 'Omitted 4 PIER']);
  expect(shoot.block('COVE')).toMatchObject({
    id: shoot.shot('A').blockId,
    sceneNumber: '3',
    cast: ['MIA', 'DAD', 'Dog'],
  });
  expect(await load('cafe', 'street', 'cove', 'pier')).toEqual(['Restored 4 PIER']);
});

test.each([true, false])(
  'a short scene whose set is renamed keeps its day and shots (numbered: %s)',
  async (numbered) => {
    const { shoot, load } = draftsOf(numbered);
    await load('cafe', 'beach', 'skyline', 'pier', 'cafe');
    const { id } = orderedScenes(shoot.project).at(-1);
    shoot.act('scene.move', { id, toShootId: shoot.id });
    shoot.act('sceneShot.add', { id: randomUUID(), sceneId: id, label: 'A' });
    expect(await load('diner', 'beach', 'skyline', 'jetty', 'diner')).toEqual([
      'Changed 1 DINER',
      'Changed 4 JETTY',
      'Changed 5 DINER',
    ]);
    expect(shoot.block('DINER')).toMatchObject({ id: shoot.shot('A').blockId, sceneId: id, sceneNumber: '5' });
    expect(await load('diner', 'beach', 'harbour', 'jetty', 'diner')).toEqual(['Changed 3 HARBOUR']);
    expect(await load('diner', 'beach', 'harbour', 'jetty', 'street')).toEqual([
      `Added ${numbered ? '5' : '4A'} STREET`,
      'Omitted 5 DINER',
    ]);
  },
);

test('a script without numbers is numbered once, and a scene that is put in later takes a letter', async () => {
  const { shoot, load } = draftsOf(false);
  await load('cafe', 'beach', 'cafe');
  expect(await load('cafe', 'street', 'beach', 'cafe', 'pier')).toEqual(['Added 1A STREET', 'Added 4 PIER']);
  expect(orderedScenes(shoot.project).map(sceneName)).toEqual(['1 CAFE', '1A STREET', '2 BEACH', '3 CAFE', '4 PIER']);
});

test('a heading that reads OMITTED omits its scene, and adds none', async () => {
  const { load } = draftsOf(true);
  await load('cafe', 'beach', 'pier');
  expect(await load('cafe', 'cut', 'pier')).toEqual(['Omitted 2 BEACH']);
  expect(await load('cafe', 'cut', 'pier')).toEqual([]);
});

test('a revision reaches scenes that are split or shot, and is undone whole', async () => {
  const { shoot, load, undo } = draftsOf(true);
  await load('cafe', 'beach', 'pier');
  const [cafe, beach, pier] = orderedScenes(shoot.project);
  const toShootId = randomUUID();
  shoot.act('project.addDays', { days: [{ id: toShootId, date: '2026-12-01' }] });
  for (const { id } of [cafe, beach, pier]) shoot.act('scene.move', { id, toShootId: shoot.id });
  shoot.act('sceneShot.add', { id: randomUUID(), sceneId: pier.id, label: 'A' });
  shoot.act('scene.split', { id: beach.id, fromShootId: shoot.id, toShootId });
  shoot.act('block.start', { id: shoot.block('CAFE').id }, { at: '05:00' });
  shoot.act('block.end', { id: shoot.block('CAFE').id }, { at: '05:30' });
  const strips = () => stripboard(shoot.project, 0).days.flatMap((day) => day.strips);
  const board = () => strips().map(({ scene, minutes, progress }) => `${sceneName(scene)} ${minutes} ${progress}`);
  const before = board();

  expect(await load('street', 'cafe', 'longBeach')).toEqual([
    'Added 1 STREET',
    'Renumbered 2 CAFE',
    'Changed,Renumbered 3 BEACH',
    'Omitted 3 PIER',
  ]);
  expect(sum(strips().slice(1), ({ minutes }) => minutes)).toBe(shoot.project.scenes.get(beach.id).minutes);
  undo();
  expect([board(), shoot.day.shots.size, shoot.project.scenes.size]).toEqual([before, 1, 3]);
});
