import type { Day } from '../records/scopes';
import { openTake } from '../schedule/open-take';
import type { Shot } from '../schedule/shot';
import { nextTakeNumber } from '../takes/slate';
import { count, line } from '../text';
import { formatMinutes } from '../time';
import { orderedCameras } from './camera';
import type { Clip } from './clip';
import { DAY_SECONDS } from './clocks';
import { type Counter, countedClips, counterOf, slateName } from './counters';
import type { CameraTrack } from './tracks';

export const FOOTAGE_TEXT = {
  cameras: 'Cameras and sound',
  whyCameras: 'Each has a counter that goes up with Roll, so nobody types a clip’s name.',
  add: 'Add a camera or recorder',
  firstClip: 'As its own screen shows it. Leave it blank if files are named after the slate, such as 4AT01.',
};

export const CAMERA_MAKERS = {
  cinema: 'ARRI, Sony or Canon cinema',
  red: 'RED or Blackmagic',
  serial: 'Mirrorless',
  sound: 'Sound recorder',
};
export type CameraMaker = keyof typeof CAMERA_MAKERS;

/** What a form for a new camera starts with: the next free letter, and a first clip in its maker's pattern. */
export function usualCamera(day: Day, maker: CameraMaker): { name: string; firstClip: string } {
  if (maker === 'sound') return { name: 'Sound', firstClip: '' };
  const name = [...'ABCDEFGHJKLMNPQRSTUVWXYZ'].find((letter) => day.cameras.where('name', letter).length === 0) ?? '';
  return { name, firstClip: { cinema: `${name}001C001`, red: `${name}001_C001`, serial: 'C0001' }[maker] };
}

export function counterLine({ card, clip, sittingOut }: Counter): string {
  return line(sittingOut && 'Sitting out', `Card ${card}`, clip ? `next ${clip}` : 'named after the slate');
}

/** The names of the take that is rolling, or else of the shot's next: "A001C004 · B out · 4AT02". */
export function slatedClips(day: Day, shot: Shot): string {
  const rolling = openTake(day);
  const counted = rolling && countedClips(day, rolling);
  const names = orderedCameras(day).map((camera) => {
    const { clip = slateName(shot.label, nextTakeNumber(day, shot.id)), sittingOut } = counterOf(day, camera);
    const name = counted ? counted.find((each) => each.camera === camera)?.name : !sittingOut && clip;
    return name || `${camera.name} out`;
  });
  return line(...names);
}

export const MATCH_LABELS: Record<NonNullable<Clip['matchedBy']>, string> = {
  hand: 'Matched by hand',
  name: 'Matched by the name typed on set',
  slate: 'Matched by the recorder’s scene and take',
  time: 'Matched by its start and length',
};

function roughly(signed: number): string {
  const seconds = Math.abs(signed);
  if (seconds > 2 * DAY_SECONDS) return count(Math.round(seconds / DAY_SECONDS), 'day');
  return seconds < 60 ? `${Math.round(seconds)} s` : formatMinutes(Math.round(seconds / 60));
}

/** A camera rolls some seconds before the tap, so a smaller error cannot be seen. */
const NOTICEABLE_SECONDS = 15;

export function cameraClockLine({ clock }: CameraTrack): string {
  if (!clock) return 'Clock not worked out';
  const { error, change, stampsEnd } = clock;
  return line(
    Math.abs(error) < NOTICEABLE_SECONDS
      ? 'Clock is right'
      : `Clock ${roughly(error)} ${error > 0 ? 'ahead' : 'behind'}`,
    Math.abs(change) >= NOTICEABLE_SECONDS && `${change > 0 ? 'gained' : 'lost'} ${roughly(change)}`,
    stampsEnd && 'stamps a file’s end',
  );
}
