import {
  blockTitle,
  coverage,
  type Day,
  isLost,
  isolate,
  orderedShots,
  SHOT_STATUS_LABELS,
  type ShotTally,
  shooterName,
  type Workspace,
} from '@shootday/core';
import { type Content, tableSection } from '../layout';

function mustGetsDone({ shots, mustGetsLeft }: ShotTally): string {
  const total = shots.filter(({ mustGet }) => mustGet).length;
  return `${total - mustGetsLeft} of ${total}`;
}

/** For an event: what each shooter got, and each must-get that nobody did, including any that was dropped. */
export function coverageSection(workspace: Workspace, day: Day): Content {
  if (day.shoot.type !== 'event') return null;
  const whole = coverage(workspace, day);
  const lanes = whole.lanes.filter(({ shots }) => shots.length > 0);
  const missed = orderedShots(day).filter(({ mustGet, status }) => mustGet && status !== 'done');
  return [
    tableSection('Coverage by shooter', lanes.length > 1 ? [...lanes, { ...whole, name: 'All' }] : lanes, [
      { head: 'Shooter', width: 3, cell: ({ name }) => isolate(name) },
      { head: 'Shots done', width: 1, cell: ({ done, shots }) => `${done} of ${shots.length}` },
      { head: 'Must-gets done', width: 1, cell: mustGetsDone },
      { head: 'Added on the day', width: 1, cell: ({ shots }) => shots.filter(({ addedOnSet }) => addedOnSet).length },
    ]),
    tableSection('Must-gets missed', missed, [
      { head: 'Shot', width: 3, cell: ({ label }) => label },
      { head: 'Scene', width: 2, cell: ({ blockId }) => blockTitle(day.blocks.get(blockId) ?? { type: 'scene' }) },
      { head: 'Shooter', width: 2, cell: ({ shooterId }) => isolate(shooterName(workspace, day, shooterId)) },
      { head: 'Outcome', width: 1.5, cell: (shot) => (isLost(shot) ? SHOT_STATUS_LABELS[shot.status] : 'Not done') },
      { head: 'Notes', width: 3, optional: true, cell: ({ notes }) => notes },
    ]),
  ];
}
