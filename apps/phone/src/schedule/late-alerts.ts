import { allowedMinutes, type Day, formatMinutes, lateAt } from '@shootday/core';
import type { Alert } from './alerts';

export function lateAlerts({ shoot, shots }: Day): Alert[] {
  return shots.where('status', 'rolling').map((shot) => ({
    id: `late/${shot.id}`,
    dueAt: lateAt(shot) ?? 0,
    title: `${shot.label} is running late`,
    body: `It has used its ${formatMinutes(allowedMinutes(shot))} on ${shoot.title}.`,
    path: `shoots/${shoot.id}/${shoot.type === 'production' ? 'on-set' : `blocks/${shot.blockId}`}`,
  }));
}
