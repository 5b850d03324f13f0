import {
  blockTitle,
  carriedFrom,
  contactOf,
  count,
  type Day,
  effectiveMinutes,
  formatMinutes,
  isLost,
  isRunning,
  isUnfinished,
  line,
  numberedKind,
  placeOf,
  realEnd,
  type Shot,
  type Slot,
  sceneLine,
  shotsOf,
  slipOf,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Tag, Text } from '../kit';
import { useGo } from '../navigation/use-go';
import { useClock } from '../shoots/shoot-context';

const SHOTS_NAMED = 8;
// An event names its shots in words, so fewer fit.
const EVENT_SHOTS_NAMED = 6;
const styles = StyleSheet.create({
  times: { alignSelf: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
});

/** Only a block whose work is on record reads "Done". */
export function BlockState({ day, slot: { block, over, clashMinutes } }: { day: Day; slot: Slot }): ReactNode {
  if (isRunning(block)) return <Tag label="Now" colour="accent" />;
  if (block.movedTo) return <Tag label={block.actualStart ? 'Rest moved' : 'Moved'} />;
  if (over || block.actualEnd) {
    const shots = shotsOf(day, block.id);
    const left = shots.filter(isUnfinished).length;
    if (left > 0) return <Tag label={`${count(left, 'shot')} left`} colour="amber" />;
    const recorded = block.actualStart || realEnd(block) || shots.some(({ status }) => status === 'done');
    return recorded ? (
      <Tag label="Done" colour="green" />
    ) : (
      <Tag label={shots.length > 0 ? 'Not shot' : 'Not recorded'} />
    );
  }
  if (clashMinutes > 0) return <Tag label={`${clashMinutes} min clash`} colour="amber" />;
  return (block.fixed || block.type === 'wrap') && <Tag label="Fixed" />;
}

function shotLine({ shoot }: Day, shots: readonly Shot[]): string {
  if (shoot.type === 'event' && shots.length > EVENT_SHOTS_NAMED) {
    const left = shots.filter(({ status }) => status !== 'done');
    const mustGets = left.filter(({ mustGet }) => mustGet).length;
    return line(
      `${shots.length - left.length} of ${shots.length} shots`,
      mustGets > 0 && `${count(mustGets, 'must-get')} left`,
    );
  }
  const named = shots
    .slice(0, SHOTS_NAMED)
    .map((shot) => (shot.status === 'done' ? `${shot.label}\u00a0✓` : shot.label));
  return line(...named, shots.length > SHOTS_NAMED && `${shots.length - SHOTS_NAMED} more`);
}

export function BlockRow({ day, slot, byTheClock }: { day: Day; slot: Slot; byTheClock: Slot }): ReactNode {
  'use memo';
  const go = useGo();
  const clock = useClock();
  const { block, over } = slot;
  const { start: expected, resumesAt } = byTheClock;
  const title = blockTitle(block);
  const kind = numberedKind(block);
  const contact = contactOf(day, block);
  const shots = shotsOf(day, block.id).filter((shot) => !isLost(shot));
  const start = clock(slot.start);
  return (
    <Row
      title={title}
      colour={over ? 'soft' : 'ink'}
      detail={line(
        kind !== title && kind,
        carriedFrom(block.carriedFromDates),
        block.type !== 'wrap' && formatMinutes(effectiveMinutes(day, block)),
        placeOf(day, block)?.name,
      )}
      current={isRunning(block)}
      leading={
        <Stack gap="none" style={[styles.times, { minWidth: start.length > 5 ? 82 : 52 }]}>
          <Text kind="strong" colour={over ? 'soft' : slipOf(slot) > 0 ? 'red' : 'ink'}>
            {start}
          </Text>
          {slipOf(slot) !== 0 && (
            <Text kind="small" colour="soft" accessibilityHint="as planned" style={styles.struck}>
              {clock(block.plannedStart)}
            </Text>
          )}
        </Stack>
      }
      trailing={<BlockState day={day} slot={byTheClock} />}
      onPress={() => go('Block', { blockId: block.id })}
    >
      {!!sceneLine(block) && (
        <Text kind="small" colour="soft">
          {sceneLine(block)}
        </Text>
      )}
      {(resumesAt !== undefined || expected > slot.start) && (
        <Text kind="smallStrong" colour="amber">
          {resumesAt ? `Goes on at ${clock(resumesAt)}` : `Heading for ${clock(expected)}`}
        </Text>
      )}
      {contact && (
        <Text kind="small" colour="soft" numberOfLines={1}>
          {line(contact.name, contact.phone)}
        </Text>
      )}
      {shots.length > 0 && (
        <Text kind="smallStrong" numberOfLines={2}>
          {shotLine(day, shots)}
        </Text>
      )}
    </Row>
  );
}
