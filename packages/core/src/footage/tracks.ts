import type { Day } from '../records/scopes';
import type { Clip } from './clip';
import { type CameraClock, startOnSet } from './clocks';
import { median, type Span } from './fit';
import { clipsByCamera, recordingOf, spanOfTake } from './spans';

/** A clip on the phones' clock. */
export interface PlacedClip extends Span {
  clip: Clip;
}

export interface CameraTrack {
  camera: string;
  /** As its matched clips show it. `change` is how many seconds the error grew by during the day. */
  clock?: CameraClock & { change: number };
  clips: PlacedClip[];
}

const unevenness = (errors: number[]): number =>
  median(errors.slice(1).map((error, index) => Math.abs(error - (errors[index] ?? 0)))) ?? 0;

function trackOf(day: Day, camera: string, clips: Clip[]): CameraTrack {
  const errorsIf = (stampsEnd: boolean): number[] =>
    clips.flatMap((clip) => {
      const take = day.takes.get(clip.takeId);
      return take ? startOnSet(recordingOf(clip), { error: 0, stampsEnd }) - spanOfTake(take).start : [];
    });
  const [ofStarts, ofEnds] = [errorsIf(false), errorsIf(true)];
  const stampsEnd = unevenness(ofEnds) + 1 < unevenness(ofStarts);
  const errors = stampsEnd ? ofEnds : ofStarts;
  const errorNear = (index: number): number => median(errors.slice(Math.max(0, index - 3), index + 3)) ?? 0;
  let matched = 0;
  return {
    camera,
    clock:
      errors.length > 0
        ? { error: errorNear(0), stampsEnd, change: errorNear(errors.length) - errorNear(0) }
        : undefined,
    clips: clips.map((clip) => {
      const error = errorNear(clip.takeId ? matched++ : matched);
      return { clip, start: startOnSet(recordingOf(clip), { error, stampsEnd }), seconds: clip.seconds };
    }),
  };
}

/** Each camera's clips, placed by the clock error of the matched clips around them. */
export function cameraTracks(day: Day): CameraTrack[] {
  return [...clipsByCamera(day)].map(([camera, clips]) => trackOf(day, camera, clips));
}
