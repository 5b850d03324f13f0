import type { Client } from '@shootday/client';
import { type Day, deadlineText, describeRisk, nextShootDay, outlook } from '@shootday/core';
import type { Alert } from '../schedule/alerts';
import { deviceClock } from '../shoots/shoot-context';

/** These alerts are not scheduled ahead, since a sleeping phone would miss the changes that cancel them. */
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
