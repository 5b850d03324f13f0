import { deriveId, toIso, toMs } from '@shootday/core';

/** Numbers between two bounds, the same for the same seed. */
function seeded(seed) {
  let state = Math.imul(seed + 1, 2_654_435_761) || 1;
  return (least = 0, most = 1) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return least + ((state >>> 0) / 2 ** 32) * (most - least);
  };
}

/**
 * A made-up day, in seconds from its start, and what three devices recorded of it. Each has its own wrong clock and
 * habits, makes test rolls and misses takes, and camera B sits out for a while. Some takes were never logged.
 * `truth` has each clip's take. On an `unruly` day a device that misses a take makes a test roll during it, and
 * camera B shoots cutaways while it is out.
 */
export function footageDay(seed, start, { length = 300, resetsClock = false, unruly = false } = {}) {
  const between = seeded(seed);
  const shot = [];
  for (let at = 0, usual = 0; shot.length < length;) {
    if (shot.length === 0 || between() < 0.2) [at, usual] = [at + between(60, 420), between(8, 90)];
    const seconds = between() < 0.06 ? between(2, 6) : usual * between(0.85, 1.15);
    shot.push({ id: between() < 0.02 ? undefined : deriveId(seed, 'take', shot.length), at, seconds });
    at += seconds + between(25, 100);
  }

  const truth = new Map();
  const clips = ['A', 'B', 'Sound'].flatMap((camera) => {
    const error = Math.round(between(-9, 9)) * 3600 + between(-900, 900) - (between() < 0.15 ? 8e8 : 0);
    const [drift, stampsEnd, lead] = [between(-0.001, 0.001), between() < 0.35, between(0, 5)];
    const outFrom = camera === 'B' ? between(0, 0.7) * length : length;
    const [resetAt, resetBy] = [shot[Math.floor(between(0.2, 0.8) * length)].at, resetsClock ? between(60, 4000) : 0];
    const own = [];
    function record(from, to, takeId) {
      const stamp = stampsEnd ? to : from;
      const shown = Math.floor(stamp * (1 + drift) + error + (stamp > resetAt ? resetBy : 0));
      const id = deriveId(seed, camera, own.length);
      const number = String(own.length + 1).padStart(3, '0');
      const name = camera === 'Sound' ? `T${number}.WAV` : `${camera}001C${number}.mov`;
      own.push({ id, name, camera, startedAt: toIso(toMs(start) + shown * 1000), seconds: to - from });
      truth.set(id, takeId);
    }
    for (const [index, { id, at, seconds }] of shot.entries()) {
      if (between() < 0.04) record(at - 19, at - between(12, 17));
      const [missed, out] = [between() < 0.03, index >= outFrom && index < outFrom + 0.25 * length];
      if (!missed && !out) record(at - lead - between(-1.5, 3), at + seconds + between(0, 4), id);
      else if (unruly) {
        const from = at + between(-12, seconds);
        const to = from + (out ? between(5, 60) : between(2, 10));
        if (to > shot[index + 1]?.at - 19) continue;
        // Nothing could tell one that starts and stops with the take from a clip of it.
        if (Math.abs(from - at + lead + 1) > 6 || Math.abs(to - at - seconds - 2) > 6) record(from, to);
      }
    }
    return own;
  });
  return { takes: shot.filter(({ id }) => id), clips, truth };
}

/** Rolls and cuts takes of `{id, at, seconds}` on a rehearsed shoot. */
export function logTakes(shoot, start, takes) {
  const time = (seconds) => toIso(toMs(start) + Math.round(seconds * 1000));
  for (const { id, at, seconds, shot = '1A' } of takes) {
    shoot.act('take.roll', { id, shotId: shoot.shot(shot).id }, { at: time(at) });
    shoot.act('take.cut', { id }, { at: time(at + seconds) });
  }
}

export function scoreMatches(clips, truth) {
  const ofTakes = clips.filter(({ id }) => truth.get(id));
  return {
    wrong: clips.filter(({ id, takeId }) => takeId && takeId !== truth.get(id)).length,
    share: ofTakes.filter(({ id, takeId }) => takeId === truth.get(id)).length / ofTakes.length,
  };
}
