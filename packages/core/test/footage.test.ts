import {
  cameraClockLine,
  cameraTracks,
  deriveId,
  framesToTimecode,
  missingFootage,
  timecodeRate,
  timecodeToFrames,
  toIso,
  toMs,
  unexplainedGaps,
} from '@shootday/core';
import { expect, test } from 'vitest';
import { footageDay, logTakes, scoreMatches } from '../../../test/support/footage-days';
import { THREE_BLOCKS } from '../../../test/support/plans';
import { rehearse } from '../../../test/support/rehearsal';

function seededDay(seed, options, cardsSeed = seed) {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const start = shoot.time('07:00');
  logTakes(shoot, start, footageDay(seed, start, options).takes);
  const { clips, truth } = footageDay(cardsSeed, start, options);
  shoot.act('clip.addMany', { clips });
  return scoreMatches(shoot.day.clips.all(), truth);
}

test.each([1, 2, 3, 4])('seeded day %i of 300 takes and three devices: 99 in 100 clips match, none wrongly', (seed) => {
  const { wrong, share } = seededDay(seed, { resetsClock: seed === 4 });
  expect(wrong).toBe(0);
  expect(share).toBeGreaterThanOrEqual(0.99);
});

test.each([1, 65, 256])('on seeded day %i, no test roll or cutaway during a take is taken for it', (seed) => {
  const { wrong, share } = seededDay(seed, { unruly: true });
  expect(wrong).toBe(0);
  expect(share).toBeGreaterThanOrEqual(0.99);
});

test.each([5, 20, 300])('another day’s cards match nothing, with %i takes', (length) => {
  expect(seededDay(1, { length }, 2)).toEqual({ wrong: 0, share: 0 });
});

const UNEVEN = [
  [0, 30],
  [130, 45],
  [410, 20],
  [505, 62],
  [900, 38],
];
const evenly = (length, gap) => Array.from({ length }, (_, index) => [index * gap, 30]);
const takeId = (number) => deriveId('take', number);

/** Takes and clips are `[start, seconds]`. A result reads "3" for take 3, "3?" for an offer and "-" for neither. */
function smallDay(takes = UNEVEN) {
  const shoot = rehearse().plan(THREE_BLOCKS);
  const start = shoot.time('09:00');
  const log = (spans) =>
    logTakes(
      shoot,
      start,
      spans.map(([at, seconds], index) => ({ id: takeId(shoot.day.takes.size + index + 1), at, seconds })),
    );
  log(takes);
  const number = (id) => shoot.day.takes.get(id).number;
  return {
    shoot,
    log,
    drop: (spans, error = 0, camera = 'A') =>
      shoot.act('clip.addMany', {
        clips: spans.map(([at, seconds, fields], index) => ({
          id: deriveId(camera, index + 1),
          name: `${camera}001C${String(index + 1).padStart(3, '0')}_261014_R1AB.mov`,
          camera,
          startedAt: toIso(toMs(start) + (at + error) * 1000),
          seconds,
          ...fields,
        })),
      }),
    result: (camera = 'A') =>
      shoot.day.clips
        .all()
        .filter((clip) => clip.camera === camera)
        .map((clip) =>
          clip.takeId ? number(clip.takeId) : clip.offeredTakeId ? `${number(clip.offeredTakeId)}?` : '-',
        )
        .join(' '),
    missing: () => missingFootage(shoot.day, cameraTracks(shoot.day)),
  };
}

test.each([
  ['Clock is right', UNEVEN, 0],
  ['Clock 3 h 07 ahead', UNEVEN, 11_220],
  ['Clock 9259 days behind', UNEVEN, -8e8],
  ['Clock 4 min behind · stamps a file’s end', UNEVEN.map(([at, seconds]) => [at + seconds, seconds]), -240],
])('five takes are enough to work out: %s', (said, clips, error) => {
  const { shoot, drop, result } = smallDay();
  drop(clips, error);
  expect([result(), cameraClockLine(cameraTracks(shoot.day)[0])]).toEqual(['1 2 3 4 5', said]);
});

test.each([
  ['a test roll and a missed take', UNEVEN, [UNEVEN[0], [70, 5], ...UNEVEN.slice(2)], 4321, '1 - 3 4 5'],
  ['a clip with only the start of its take', UNEVEN, UNEVEN.with(3, [505, 20]), 4321, '1 2 3 4? 5'],
  ['a clip that ran through two takes', UNEVEN, UNEVEN.toSpliced(2, 2, [410, 160]), 0, '1 2 3? 5'],
  [
    'a test roll beside a short take that was missed',
    UNEVEN.with(2, [410, 5]),
    UNEVEN.with(2, [417, 4]),
    0,
    '1 2 3? 4 5',
  ],
  ['a cutaway that outlasts a take', UNEVEN, UNEVEN.with(2, [390, 60]), 0, '1 2 3? 4 5'],
  ['Roll tapped late, and Cut tapped late', UNEVEN.with(1, [142, 33]).with(3, [505, 80]), UNEVEN, 0, '1 2 3 4 5'],
  ['one clip by a right clock', [UNEVEN[0]], [UNEVEN[0]], 0, '1'],
  ['one clip by a wrong clock', [UNEVEN[0]], [UNEVEN[0]], 4321, '1?'],
  ['three clips by a wrong clock', UNEVEN.slice(0, 3), UNEVEN.slice(0, 3), 4321, '1 2 3'],
  ['even takes that all have a clip', evenly(5, 300), evenly(5, 300), 11_220, '1 2 3 4 5'],
])('%s', (_, takes, clips, error, expected) => {
  const { drop, result } = smallDay(takes);
  drop(clips, error);
  expect(result()).toBe(expected);
});

test.each([90, 120, 151])(
  'takes every %i s that the clips could be any of are only offered, until one is accepted',
  (gap) => {
    const { shoot, drop, result } = smallDay(evenly(40, gap));
    drop(evenly(36, gap), 5000);
    expect(result()).not.toMatch(/\d( |$)/);
    shoot.act('clip.match', { id: deriveId('A', 1), takeId: takeId(3) });
    expect(result()).toBe(Array.from({ length: 36 }, (_, index) => index + 3).join(' '));
  },
);

test('a typed name outranks the times, and a choice by hand outranks both and outlasts a second drop', () => {
  const { shoot, drop, result } = smallDay();
  drop(UNEVEN);
  shoot.act('take.edit', { id: takeId(2), set: { clips: ['a001c005'] } });
  shoot.act('take.edit', { id: takeId(3), set: { clips: ['A002C001'] } });
  expect(result()).toBe('1 2? 3? 4 2');
  shoot.act('clip.match', { id: deriveId('A', 5), takeId: takeId(5) });
  shoot.act('clip.match', { id: deriveId('A', 1), takeId: null });
  drop(UNEVEN);
  expect(result()).toBe('- 2? 3? 4 5');
  shoot.act('clip.match', { id: deriveId('A', 1) });
  expect(result()).toBe('1 2? 3? 4 5');
});

test('a typed name that two cameras both have goes by the times', () => {
  const { shoot, drop, result } = smallDay();
  shoot.act('take.edit', { id: takeId(1), set: { clips: ['C0001'] } });
  const named = (spans) => spans.map((span, index) => [...span, { name: `C000${index + 1}.MP4` }]);
  drop(named(UNEVEN));
  drop(named(UNEVEN.slice(1)), 700, 'B');
  expect([result(), result('B')]).toEqual(['1 2 3 4 5', '2 3 4 5']);
});

test('a recorder’s slate matches where its clock cannot, and raises a doubt where they disagree', () => {
  const { drop, result } = smallDay();
  const slated = (take) => ({ name: `${take}.WAV`, slateScene: '1a', slateTake: `0${take}` });
  drop([[7777, 46, slated(2)]], 0, 'S');
  expect(result('S')).toBe('2');
  drop([...UNEVEN.map((span, index) => [...span, slated(Math.min(index + 1, 4))]), [...UNEVEN[0], slated(1)]], 0, 'S');
  expect(result('S')).toBe('1 2 3 4 5? 1');
});

test('takes that sync after the cards were read find their clips', () => {
  const { log, drop, result } = smallDay([]);
  drop(UNEVEN, 4321);
  log(UNEVEN);
  expect(result()).toBe('1 2 3 4 5');
});

test('it says what each approved take lacks', () => {
  const { shoot, log, drop, missing } = smallDay([]);
  for (const name of ['A', 'B']) shoot.act('camera.add', { id: deriveId(name), name, firstClip: `${name}001C001` });
  log(UNEVEN);
  shoot.act('take.approve', { id: takeId(4) });
  drop(UNEVEN.toSpliced(2, 2, [410, 160]));
  drop([[...UNEVEN[0], { name: 'T1.WAV' }]], 0, 'S');
  expect(missing()).toMatchObject([
    { lacks: ['Camera A (A001C004)', 'Camera B (B001C004)', 'sound'], mayBeIn: [{ id: deriveId('A', 3) }] },
  ]);
  shoot.act('clip.match', { id: deriveId('A', 3), takeId: takeId(4) });
  shoot.act('camera.correctTake', { id: deriveId('B'), takeId: takeId(4) });
  shoot.act('take.flag', { id: takeId(4), flag: 'noSound' });
  expect(missing()).toEqual([]);
});

test('one camera’s missing clip is not sought among another’s', () => {
  const { shoot, log, drop, missing } = smallDay([]);
  for (const name of ['A', 'B']) shoot.act('camera.add', { id: deriveId(name), name, firstClip: `${name}001C001` });
  log(UNEVEN);
  shoot.act('take.approve', { id: takeId(5) });
  shoot.act('camera.correctTake', { id: deriveId('B'), takeId: takeId(5) });
  drop(UNEVEN.with(4, [880, 90]), 0, 'B');
  expect(missing()).toMatchObject([{ lacks: ['Camera A (A001C005)'], mayBeIn: [] }]);
});

test('a clip from a camera that was said to be out is only offered, until that is taken back', () => {
  const { shoot, log, drop, result } = smallDay([]);
  const id = deriveId('A');
  shoot.act('camera.add', { id, name: 'A', firstClip: 'A001C001' });
  log(UNEVEN.with(2, [410, 9]));
  const { actionId } = shoot.act('camera.sitOut', { id }, { at: '09:05' });
  drop(UNEVEN.with(2, [410, 9]));
  // Long clips that follow the takes show that nobody tapped Back in.
  expect(result()).toBe('1 2 3? 4 5');
  shoot.act('undo', { actionId });
  expect(result()).toBe('1 2 3 4 5');
});

test('a camera that nobody set up may have sat out, and that is said', () => {
  const { shoot, drop, missing } = smallDay();
  shoot.act('take.approve', { id: takeId(5) });
  drop(UNEVEN);
  drop(UNEVEN.slice(0, 4), 0, 'B');
  expect(missing()).toEqual([]);
  expect(unexplainedGaps(shoot.day, cameraTracks(shoot.day))).toMatchObject([{ camera: 'B', takes: [{ number: 5 }] }]);
});

test('after the lock, clips are added, matched, removed and brought back, and nothing else changes', () => {
  const { shoot, drop, result } = smallDay();
  shoot.act('shoot.lock', { overrideWarnings: true }, { by: 'producer', at: '12:00' });
  const added = drop(UNEVEN);
  const removed = shoot.act('clip.removeMany', { ids: [deriveId('A', 2)] });
  expect(result()).toBe('1 3 4 5');
  const undone = shoot.act('undo', { actionId: removed.actionId });
  expect(result()).toBe('1 2 3 4 5');
  const touched = [added, removed, undone].flatMap(({ changes }) => changes.map(({ collection }) => collection));
  expect(new Set(touched)).toEqual(new Set(['clips']));
  shoot.act('undo', { actionId: added.actionId });
  expect(shoot.day.clips.size).toBe(0);
});

test('a card is removed though someone else has removed one of its clips', () => {
  const { shoot, drop, result } = smallDay();
  const remove = (...numbers) => shoot.act('clip.removeMany', { ids: numbers.map((each) => deriveId('A', each)) });
  drop(UNEVEN);
  remove(5);
  remove(4, 5);
  expect(result()).toBe('1 2 3');
  expect(() => remove(5)).toThrow('not there');
});

test('a time with no offset is set time, and a clip that cannot be is refused', () => {
  const { shoot, drop } = smallDay();
  drop([[0, 30, { startedAt: '2026-10-14T09:00:07.5' }]]);
  expect(shoot.day.clips.all()[0].startedAt).toBe('2026-10-14T16:00:07.500Z');
  expect(() => drop([[0, -1]])).toThrow('Seconds must be between');
  expect(() => drop([[0, 1, { startedAt: 'noon' }]])).toThrow('Started at must be a date and time');
  expect(() => drop([[0, 1, { timecode: '09:00:00:25', frameRate: 25 }]])).toThrow('cannot start at');
});

test.each([
  [29.97, '00:00:59;29', 1799],
  [29.97, '00:01:00;02', 1800],
  [29.97, '00:10:00;00', 17_982],
  [29.97, '01:00:00;00', 107_892],
  [29.97, '01:00:00:00', 108_000],
  [59.94, '00:01:00;04', 3600],
  [59.94, '23:59:59;59', 5_178_815],
  [23.976, '01:00:00:00', 86_400],
])('at %d, %s is frame %i', (frameRate, timecode, frames) => {
  const rate = timecodeRate(frameRate, timecode.includes(';'));
  expect([timecodeToFrames(timecode, rate), framesToTimecode(frames, rate)]).toEqual([frames, timecode]);
});

test.each([29.97, 59.94])('every frame of eleven minutes at %d drop-frame has its own timecode', (frameRate) => {
  const rate = timecodeRate(frameRate, true);
  const frames = Array.from({ length: 660 * rate.timebase }, (_, index) => index);
  expect(frames.filter((frame) => timecodeToFrames(framesToTimecode(frame, rate), rate) !== frame)).toEqual([]);
});
