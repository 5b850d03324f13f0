import { randomUUID } from 'node:crypto';
import {
  type ClipFields,
  type CountedClip,
  countedClips,
  HOUR,
  MINUTE,
  SECOND,
  takeLength,
  takesInOrderRolled,
  timeOfDayIn,
  toIso,
  toMs,
} from '@shootday/core';
import type { SampleShoot, SampleShoots } from './script';

/** Camera A's clock is a little out, and camera B's was last set in another city. */
const CLOCK_ERRORS: Record<string, number> = { A: 4 * MINUTE, B: 7 * MINUTE - 3 * HOUR };

export function setUpCameras(shoot: SampleShoot): void {
  for (const name of ['A', 'B']) shoot.act('camera.add', { id: randomUUID(), name, firstClip: `${name}001C001` });
  shoot.act('camera.add', { id: randomUUID(), name: 'Sound', sound: true, card: 'S001' });
}

/** The cards were read at 11:10. Camera B's second is still in the camera, so an approved take lacks a clip. */
export async function addFootage({ dayOne }: SampleShoots): Promise<void> {
  const changeCard = (name: string, at: string): void =>
    dayOne.act('camera.changeCard', { id: dayOne.day.cameras.where('name', name)[0]?.id ?? '' }, { at });
  function clipOf({ camera, card, name }: CountedClip, start: number, seconds: number): ClipFields {
    const file = `${name}.${camera.sound ? 'WAV' : 'mov'}`;
    return {
      id: randomUUID(),
      name: file,
      path: `${camera.sound ? 'Sound' : card}/${file}`,
      camera: camera.name,
      card,
      startedAt: toIso(start + (CLOCK_ERRORS[camera.name] ?? 0)),
      seconds,
      frameRate: 25,
      timecode: `${timeOfDayIn(start, dayOne.setting.timeZone)}:00`,
      channels: 2,
    };
  }

  changeCard('B', '10:52');
  for (const name of ['A', 'Sound']) changeCard(name, '11:02');
  const { day } = dayOne;
  const clips = takesInOrderRolled(day)
    .filter(({ rolledAt }) => rolledAt < dayOne.time('11:02'))
    .flatMap((take) =>
      countedClips(day, take)
        .filter(({ card }) => card !== 'B002')
        .map((counted, index) =>
          clipOf(counted, toMs(take.rolledAt) - (2 + index) * SECOND, takeLength(take, 0) / SECOND + 4 + index),
        ),
    );
  dayOne.act('clip.addMany', { clips }, { at: '11:10' });
}
