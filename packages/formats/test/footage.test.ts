import { deriveId } from '@shootday/core';
import { cardAndCamera, footageKind, writeFootage } from '@shootday/formats';
import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { logTakes } from '../../../test/support/footage-days';
import { rehearse } from '../../../test/support/rehearsal';

const NOTE = 'Tom & <Jo>\t"late"\u0007';

/** Scene 10 is shot before scene 9. The first clip crosses a minute that drops frames, and the last crosses midnight. */
function shotDay() {
  const scene = (start, number) => [start, 60, 'Kitchen', { sceneNumber: number, shots: [[`${number}A`, 10]] }];
  const shoot = rehearse().plan({ blocks: [scene('09:00', '10'), scene('10:00', '9')] });
  const takes = ['10A', '10A', '9A'].map((shot, index) => ({ id: deriveId(index), at: index * 60, seconds: 4, shot }));
  logTakes(shoot, shoot.time('09:00'), takes);
  shoot.act('take.mark', { id: takes[0].id, mark: 'no_good' });
  shoot.act('take.edit', { id: takes[1].id, set: { note: NOTE } });
  shoot.act('take.flag', { id: takes[2].id, flag: 'noSound' });
  for (const { id } of takes.slice(1)) shoot.act('take.approve', { id });
  const usual = { camera: 'A', startedAt: shoot.time('09:00'), seconds: 5.005, frameRate: 29.97, channels: 2 };
  for (const [take, name, fields] of [
    [0, 'A001C001.mov', { timecode: '09:00:59;28' }],
    [1, 'A001C002.mov', { timecode: '09:02:00;02', path: 'Card 1/A001C002.mov' }],
    [1, '10AT02.WAV', { camera: 'Sound', frameRate: undefined, timeReference: 32_520, channels: 3, reel: 'S1' }],
    [2, 'A001C003.mov', { timecode: '23:59:58:00', frameRate: 25, seconds: 5, channels: 0 }],
    [3, 'A001C004.mov', {}],
  ]) {
    shoot.act('clip.addMany', { clips: [{ id: deriveId(name), name, ...usual, ...fields }] });
    shoot.act('clip.match', { id: deriveId(name), takeId: takes[take]?.id ?? null });
  }
  return shoot.day;
}

const day = shotDay();
const written = (name, options = {}) => writeFootage(name, 'Kite', [day], options);
const LISTS = ['bin', 'clip', 'clipitem', 'track', 'event', 'asset-clip', 'keyword'];
const parsed = (xml) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', isArray: (name) => LISTS.includes(name) }).parse(
    xml,
    true,
  );
const aleRows = (ale) =>
  Papa.parse(ale.split('Column\r\n')[1].replace('\r\nData\r\n', ''), {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
  }).data;

test('the ALE has each file’s own name, start and exclusive end, and lists sound as sound', () => {
  const ale = written('editor-log.ale');
  expect(ale).toContain('\r\nFPS\t29.97\r\n');
  const columns = [
    'Source File',
    'Tracks',
    'Start',
    'End',
    'FPS',
    'Scene',
    'Shot',
    'Take',
    'Circled',
    'Camroll',
    'Soundroll',
  ];
  expect(aleRows(ale).map((row) => columns.map((column) => row[column]).join('|'))).toEqual([
    'A001C003.mov|V|23:59:58:00|00:00:03:00|25|9|9A|1|Y|A001|',
    'A001C001.mov|VA1A2|09:00:59;28|09:01:05;00|29.97|10|10A|1|N|A001|',
    'A001C002.mov|VA1A2|09:02:00;02|09:02:05;02|29.97|10|10A|2|Y|A001|',
    '10AT02.WAV|A1A2A3|09:01:59;29|09:02:05;01|29.97|10|10A|2|Y||S1',
    'A001C004.mov|VA1A2|00:00:00:00|00:00:05:00|29.97||||N|A001|',
  ]);
  expect(aleRows(ale)[0]).not.toHaveProperty('Tape');
  expect(aleRows(written('editor-log.ale', { tape: 'name', only: 25 }))).toMatchObject([
    { Tape: 'A001C003', COMMENTS: 'No sound' },
  ]);
});

test('Resolve’s CSV starts with its first heading, and no byte order mark', () => {
  const csv = written('resolve.csv');
  expect(csv).toMatch(/^File Name,Start TC,End TC,Scene,Shot,Take,Good Take,/);
  expect(Papa.parse(csv, { header: true }).data.slice(1, 3)).toMatchObject([
    { 'File Name': 'A001C001.mov', 'End TC': '09:01:05;00', 'Good Take': '', Keywords: 'No good' },
    { 'File Name': 'A001C002.mov', Scene: '10', Shot: '10A', Take: '2', 'Good Take': '1', Comments: NOTE },
  ]);
});

test('Premiere’s XML has a bin for each scene, and the approved takes end to end in script order', () => {
  const xml = written('premiere.xml', { folder: 'D:\\Kite #1' });
  const { bin, sequence } = parsed(xml).xmeml.project.children;
  expect(bin.map(({ name }) => name)).toEqual(['Scene 9', 'Scene 10', 'Not logged']);
  const [, picture, sound] = bin[1].children.clip;
  expect(picture.logginginfo).toEqual({
    scene: 10,
    shottake: '10A-2',
    lognote: 'Approved · Tom & <Jo>\t"late"',
    good: 'TRUE',
  });
  expect(picture.media.video.track[0].clipitem[0].file).toMatchObject({
    pathurl: 'file://localhost/D:/Kite%20%231/Card%201/A001C002.mov',
    timecode: { rate: { timebase: 30, ntsc: 'TRUE' }, string: '09:02:00;02', frame: 974_626, displayformat: 'DF' },
  });
  expect([sound.media.video, sound.media.audio.track.length]).toEqual([undefined, 3]);
  expect(sequence.media.video.track[0].clipitem).toMatchObject([
    { name: 'A001C003', start: 0, end: 149 },
    { name: 'A001C002', start: 149, end: 299 },
  ]);
  const defined = [...xml.matchAll(/ id="(.*?)">/g)].map(([, id]) => id);
  const used = [...xml.matchAll(/ id="(.*?)"\/>|<(?:linkclipref|masterclipid)>(.*?)</g)].map(
    ([, id, ref]) => id ?? ref,
  );
  expect([new Set(defined).size, used.filter((id) => !defined.includes(id))]).toEqual([defined.length, []]);
});

test('Final Cut’s XML times pictures by the frame and sound by the sample', () => {
  const { resources, library } = parsed(written('final-cut.fcpxml', { folder: '/Volumes/Kite' })).fcpxml;
  expect(library.event.map(({ name }) => name)).toEqual(['Scene 9', 'Scene 10', 'Not logged', 'Approved takes']);
  expect(resources.asset.slice(2, 4)).toMatchObject([
    {
      start: `${974_626 * 1001}/30000s`,
      hasVideo: '1',
      'media-rep': { src: 'file:///Volumes/Kite/Card%201/A001C002.mov' },
    },
    { start: `${32_520 * 48_000}/48000s`, audioChannels: '3' },
  ]);
  expect(resources.asset[3]).not.toHaveProperty('hasVideo');
  const [rejected, approved] = library.event[1]['asset-clip'];
  expect([rejected.rating.value, approved.rating.value]).toEqual(['reject', 'favorite']);
  // The format's DTD fixes this order.
  expect(Object.keys(approved).slice(0, 4)).toEqual(['note', 'rating', 'keyword', 'metadata']);
  expect(approved.metadata.md.map(({ key, value }) => `${key.split('.').pop()} ${value}`)).toEqual([
    'reel A001',
    'scene 10',
    'shot 2',
    'angle A',
  ]);
  expect(library.event[3].project.sequence.spine['asset-clip']).toMatchObject([
    { name: 'A001C003', offset: '0/30000s', duration: '149149/30000s' },
    { name: 'A001C002', offset: '149149/30000s', duration: '150150/30000s', tcFormat: 'DF' },
  ]);
});

test.each([
  ['Day 1/A001R1AB/A001C002_261014_R1AB.mxf', 'A', 'A001'],
  ['Day 1/B cam/Card 2/PRIVATE/M4ROOT/CLIP/C0001.MP4', 'B', 'Card 2'],
  ['C003/DCIM/100CANON/MVI_0001.MOV', 'C', 'C003'],
  ['Drone/DCIM/100MEDIA/DJI_0001.MP4', 'Drone', 'Drone'],
  ['F8/4A-T001.TAKE/4A-T001_Tr1.WAV', 'Sound', 'F8'],
  ['C0001.MP4', 'Camera', undefined],
])('%s is from %s', (path, camera, card) => {
  expect([footageKind(path), cardAndCamera(path, path.endsWith('WAV'))]).toEqual(['readable', { camera, card }]);
});

test('proxies, deleted takes and an operating system’s files are not footage, and raw formats are named', () => {
  const paths = ['A/._C0001.MP4', 'A/PRIVATE/M4ROOT/SUB/C0001S03.MP4', 'S/TRASH/1.WAV', 'A/C0001M01.XML', 'A/1.R3D'];
  expect(paths.map(footageKind)).toEqual([undefined, undefined, undefined, undefined, 'unreadable']);
});
