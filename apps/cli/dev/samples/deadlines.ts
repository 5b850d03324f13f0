import { daylight, minutesBetween, presetIdOf } from '@shootday/core';
import type { SampleShoot, SampleShoots } from './script';

const MINUTES_A_DEGREE = 4;

/** The sample can be opened anywhere on any date, so its invented places are put where the sun sets at 18:20. */
function placeUnderTheSunset(shoot: SampleShoot): void {
  const minutesLate = minutesBetween(shoot.time('18:20'), daylight(shoot.day).sunset ?? shoot.time('18:20'));
  for (const { id, lng = 0, hospital } of shoot.day.locations.all()) {
    shoot.act('location.edit', {
      id,
      // A location that moves loses its hospital, unless that is given again.
      set: { hospital, lng: Number((((lng + minutesLate / MINUTES_A_DEGREE + 540) % 360) - 180).toFixed(2)) },
    });
  }
}

export async function addDeadlines({ dayOne, dayTwo }: SampleShoots): Promise<void> {
  for (const shoot of [dayOne, dayTwo]) {
    shoot.act('deadlines.usePreset', { presetId: presetIdOf('US crew') });
    shoot.act('deadlines.edit', { id: shoot.id, set: { mealRate: 2500, mealHeads: 40, overtimeRate: 90_000 } });
  }
  placeUnderTheSunset(dayOne);
  dayOne.act('block.edit', { ...dayOne.block('Golden hour'), set: { endsBySunset: true } });
  // The rolling shot overruns by the minute. These let a plan meet every deadline for another half an hour.
  for (const [label, shortestMinutes] of Object.entries({ '4A': 20, '4B': 20, '7A': 35 }))
    dayOne.act('shot.edit', { ...dayOne.shot(label), set: { shortestMinutes } });
  dayOne.act('booking.correctTimes', {
    ...dayOne.person('Greta Ashgrove'),
    set: { checkedInAt: dayOne.time('08:00') },
  });
}
