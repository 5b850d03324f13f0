import { effectiveMinutes, floorToMinute, MINUTE, ticksOf, timeLeft, workBlocks } from '@shootday/core';

// A second opinion, which shares no code with the engine's rules, the forecast or the deadlines.

const isOpen = ({ status }) => status === 'todo' || status === 'rolling';

/** The rules across records that these days break. The first is today. */
export function brokenRules([day, ...later]) {
  const takes = day.takes.all();
  const approved = takes.filter((take) => take.approved).map(({ shotId }) => shotId);
  const shots = [day, ...later].flatMap((each) => each.shots.all());
  const owed = ({ label }) => shots.filter((shot) => shot.label === label && isOpen(shot)).length;
  const isRunning = ({ clockStartedAt, clockStoppedAt }) => Boolean(clockStartedAt && !clockStoppedAt);
  const today = day.shots.all();
  return Object.entries({
    'one open take': takes.filter(({ cutAt }) => !cutAt).length <= 1,
    'one approved take': new Set(approved).size === approved.length,
    'one running block': day.blocks.all().filter(({ actualStart, actualEnd }) => actualStart && !actualEnd).length <= 1,
    'one running shot': day.shoot.type === 'event' || today.filter(isRunning).length <= 1,
    'a clock runs only while shooting': today.every((shot) => isRunning(shot) === (shot.status === 'rolling')),
    'a running shot’s block has begun': today.filter(isRunning).every(({ blockId }) => {
      const { actualStart, actualEnd } = day.blocks.get(blockId);
      return actualStart ?? actualEnd;
    }),
    'a shot that an approval finished has an approved take': today.every(
      ({ id }) => approved.includes(id) || !ticksOf(day, id).some(({ byApproval }) => byApproval),
    ),
    'a lost shot keeps no unused time': today.every(
      (shot) =>
        isOpen(shot) ||
        shot.status === 'done' ||
        shot.extraMinutes === 0 ||
        (shot.extraMinutes > 0 && timeLeft(shot, 0) <= 0),
    ),
    'a shot that was got is owed nowhere': today.every((shot) => shot.status !== 'done' || owed(shot) === 0),
    'a shot is owed once': today.every((shot) => owed(shot) <= 1),
    'a shoot with work on it is live':
      day.shoot.status === 'live' || (takes.length === 0 && !today.some(({ doneAt }) => doneAt)),
  }).flatMap(([rule, holds]) => (holds ? [] : [rule]));
}

/** The kinds of deadline that are missed if all unfinished work is laid end to end from now. */
export function missedByOracle(day, due, moment) {
  const now = floorToMinute(moment);
  const blocks = workBlocks(day);
  const toGet = ({ id }) => (day.shoot.type === 'event' ? [] : day.shots.where('blockId', id).filter(isOpen));
  const shotTime = (block) =>
    toGet(block).reduce((total, shot) => total + Math.max(0, Math.floor(timeLeft(shot, moment) / MINUTE)), 0);
  const running = blocks.filter(({ actualStart, actualEnd }) => actualStart && !actualEnd);
  const reached = blocks.findLastIndex(({ actualStart }) => actualStart);
  const leftOver = blocks.filter(
    (block, place) => !running.includes(block) && (block.actualEnd || place < reached) && toGet(block).length > 0,
  );
  const ahead = blocks.filter(({ actualEnd }, place) => place > reached && !actualEnd);
  // Untapped blocks with no shots may have happened, unless unfinished work stands before them.
  const firstSure = running.length + leftOver.length > 0 ? 0 : ahead.findIndex((block) => toGet(block).length > 0);
  const unfinished = [...running, ...leftOver, ...(firstSure < 0 ? [] : ahead.slice(firstSure))];

  const mia = day.bookings.where('personName', 'Mia')[0];
  const isMias = (blockId) => !mia.blockIds.length || mia.blockIds.includes(blockId);
  const lunch = blocks.find(({ type }) => type === 'lunch');
  const times = {
    meal: lunch.actualStart ? floorToMinute(lunch.actualStart) : now,
    minor: mia.checkedInAt ? now : 0,
    wrap: 0,
  };
  for (const { shotId, cutAt } of day.takes.all())
    if (isMias(day.shots.get(shotId).blockId)) times.minor = Math.max(times.minor, floorToMinute(cutAt ?? now));
  let clock = now;
  for (const block of unfinished) {
    if (block === lunch && !lunch.actualStart) times.meal = clock;
    clock += Math.max(shotTime(block), ahead.includes(block) ? effectiveMinutes(day, block) : 0) * MINUTE;
    if (
      isMias(block.id) &&
      (block.actualStart || toGet(block).length > 0 || day.shots.where('blockId', block.id).length === 0)
    )
      times.minor = clock;
    times.wrap = clock;
  }
  if (mia.checkedOutAt) times.minor = floorToMinute(mia.checkedOutAt);
  return {
    wrap: times.wrap,
    lunchRecorded: Boolean(lunch.actualStart),
    missed: Object.keys(due).filter((kind) => times[kind] > due[kind]),
  };
}
