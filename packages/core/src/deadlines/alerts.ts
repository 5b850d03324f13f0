import type { PhoneMessage } from '../deliveries/push';
import type { Day } from '../records/scopes';
import { allowedMinutes, lateAt } from '../schedule';
import { isolate, isolateNames } from '../text';
import { formatMinutes } from '../time';
import { outlook } from './outlook';
import { deadlineText, describeRisk, type ShowClock } from './wording';

export interface Alert extends PhoneMessage {
  shootId: string;
  dueAt: number;
}

type Watched = Parameters<typeof outlook>[0];

function lateAlerts({ shoot, shots }: Day): Alert[] {
  return shots.where('status', 'rolling').map((shot) => ({
    id: `late/${shot.id}`,
    shootId: shoot.id,
    dueAt: lateAt(shot) ?? 0,
    scheduledAhead: true,
    title: `${isolate(shot.label)} is running late`,
    body: `It has used its ${formatMinutes(allowedMinutes(shot))} on ${shoot.title}.`,
    path: `shoots/${shoot.id}/${shoot.type === 'production' ? 'on-set' : `blocks/${shot.blockId}`}`,
  }));
}

/** These alerts are not scheduled ahead, since a sleeping phone would miss the changes that cancel them. */
function riskAlerts(watched: Watched, clock: ShowClock): Alert[] {
  const { id } = watched.day.shoot;
  return outlook(watched).atRisk.map((prospect) => ({
    id: `risk/${id}/${prospect.deadline.id}`,
    shootId: id,
    dueAt: watched.now,
    title: `At risk: ${deadlineText(prospect.deadline).title}`,
    body: isolateNames(`${describeRisk(prospect, clock)}.`),
    path: `shoots/${id}/schedule`,
  }));
}

/** What a live day's staff are to hear of, each once. The phone and the server both watch this. */
export function alertsOf(watched: Watched, clock: ShowClock): Alert[] {
  const { status, calledOff } = watched.day.shoot;
  return status === 'live' && !calledOff ? [...lateAlerts(watched.day), ...riskAlerts(watched, clock)] : [];
}
