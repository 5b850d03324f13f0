import { defineCollection, type Invariants } from '../records/collection';
import type { Rows } from '../records/table';
import type { Shoot } from '../shoots/shoot';
import { type Block, blockTitle, isUntouched } from './block';
import { alreadyFinished, isLost, isUnfinished, Shot, ShotFields } from './shot';
import { usedExtension } from './shot-clock';

const invariants: Invariants<Shot, { shoot: Shoot; blocks: Rows<Block>; shots: Rows<Shot> }> = {
  notInWrap: ({ blockId }, day) =>
    day.blocks.get(blockId)?.type === 'wrap' ? 'Block: wrap cannot hold shots.' : undefined,
  blockHasBegun({ status, blockId, label }, day) {
    const block = status === 'rolling' ? day.blocks.get(blockId) : undefined;
    return block && isUntouched(block)
      ? `${label} cannot run in ${blockTitle(block)}, which has not started.`
      : undefined;
  },
  oneRunning(shot, day) {
    if (shot.status !== 'rolling' || day.shoot.type !== 'production') return undefined;
    const other = day.shots.where('status', 'rolling').find(({ id }) => id !== shot.id);
    return other && `${other.label} is being shot now, and one shot runs at a time.`;
  },
  lostKeepsOnlyUsedTime: (shot) =>
    isLost(shot) && shot.extraMinutes !== usedExtension(shot, 0) ? alreadyFinished(shot).message : undefined,
  owedOnce(shot, day, otherDay) {
    const { carriedFromShootId, carriedFromShotId } = shot;
    if (!carriedFromShootId || !carriedFromShotId || !isUnfinished(shot)) return undefined;
    const source = otherDay(carriedFromShootId).shots.getEvenRemoved(carriedFromShotId);
    return source && source.carriedToShootId !== (shot.carriedVia ?? day.shoot.id)
      ? `${shot.label} is no longer carried over to this day.`
      : undefined;
  },
};

export const shots = defineCollection({
  scope: 'shoot',
  noun: 'shot',
  schema: Shot,
  references: { blockId: 'blocks', shooterId: 'members', sharedWithIds: 'members' },
  plannedTimes: ['lastChance'],
  duplicated: { part: 'shots', fields: [...ShotFields.keyof().options, 'sharedWithIds'] },
  shooterSees: 'all',
  problem: ({ label, clockStartedAt, clockStoppedAt }) =>
    clockStartedAt && clockStoppedAt && clockStoppedAt < clockStartedAt
      ? `${label} cannot end before it starts.`
      : undefined,
  addsUp: ['extraMinutes', 'lateExtensions'],
  invariants,
});
