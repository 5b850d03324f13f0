import type { Client } from '@shootday/client';
import { type Day, deadlineText, describeRisk, nextShootDay, outlook } from '@shootday/core';
import type { Alert } from '../schedule/alerts';
import { deviceClock } from '../shoots/shoot-context';

/** They are not scheduled ahead: a phone asleep in a pocket cannot know that the set has moved on. */
export function riskAlerts(client: Client, day: Day, now: number): Alert[] {
  const { shoot } = day;
  const nextDay = client.day(nextShootDay(client.shoots(), shoot)?.id ?? '');
  return outlook({ day, nextDay, now }).atRisk.map((prospect) => ({
    id: `risk/${shoot.id}/${prospect.deadline.id}`,
    dueAt: now,
    title: `At risk: ${deadlineText(prospect.deadline).title}`,
    body: `${describeRisk(prospect, (moment) => deviceClock(moment, shoot.timeZone))}.`,
    path: `shoots/${shoot.id}/schedule`,
  }));
}
