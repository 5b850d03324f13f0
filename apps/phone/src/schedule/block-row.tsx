import {
  BLOCK_TYPE_LABELS,
  type Block,
  carriedFrom,
  contactOf,
  count,
  type Day,
  effectiveMinutes,
  formatMinutes,
  isLost,
  isRunning,
  line,
  numberedTitle,
  phoneLink,
  placeOf,
  type Shot,
  type Slot,
  STRIP_COLOURS,
  sceneLine,
  shotsOf,
  slipOf,
  stripColour,
} from '@shootday/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Button, Row, SPACE, Stack, TARGET, Text, themedStyles } from '../kit';
import { useGo } from '../navigation/use-go';
import { useClock } from '../shoots/shoot-context';
import { BlockState } from './block-state';

const SHOTS_NAMED = 8;
// An event names its shots in words, so fewer fit.
const EVENT_SHOTS_NAMED = 6;
const useStyles = themedStyles((theme) => ({
  times: { alignSelf: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
  // The outline shows a white strip on a white screen.
  strip: { position: 'absolute', top: 2, bottom: 2, left: -1, width: 10, borderWidth: 1, borderColor: theme.soft },
  besideRing: { paddingRight: TARGET - SPACE.s },
  ring: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
}));

/** A block's kind is left out where its title says it, and a wedding has no scenes. */
export function showsKind({ shoot }: Day, block: Block): boolean {
  return BLOCK_TYPE_LABELS[block.type] !== numberedTitle(block) && !(shoot.type === 'event' && block.type === 'scene');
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
  const styles = useStyles();
  const go = useGo();
  const clock = useClock();
  const { block } = slot;
  const locked = day.shoot.status === 'locked';
  const over = slot.over || locked;
  const { start: expected, resumesAt } = byTheClock;
  const title = numberedTitle(block);
  const contact = contactOf(day, block);
  const { name: contactName = 'On-site contact', phone } = contact ?? {};
  const shots = shotsOf(day, block.id).filter((shot) => !isLost(shot));
  const start = clock(slot.start);
  const facts = line(
    showsKind(day, block) && BLOCK_TYPE_LABELS[block.type],
    carriedFrom(block.carriedFromDates),
    block.type !== 'wrap' && formatMinutes(effectiveMinutes(day, block)),
    placeOf(day, block)?.name,
  );
  return (
    <View>
      <Row
        title={title}
        tag={<BlockState day={day} slot={byTheClock} />}
        colour={over ? 'soft' : 'ink'}
        detail={sceneLine(block)}
        current={isRunning(block) && !locked}
        leading={
          <Stack gap="none" style={[!!facts && styles.times, { minWidth: start.length > 5 ? 78 : 48 }]}>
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
        onPress={() => go('Block', { blockId: block.id })}
      >
        {!locked && (resumesAt !== undefined || expected > slot.start) && (
          <Text kind="smallStrong" colour="amber">
            {resumesAt ? `Continues at ${clock(resumesAt)}` : `Likely to start ${clock(expected)}`}
          </Text>
        )}
        {shots.length > 0 && <Text kind="smallStrong">{shotLine(day, shots)}</Text>}
        {!!facts && (
          <Text kind="small" colour="soft" style={!!phone && styles.besideRing}>
            {contact ? `${facts}\n${contactName}` : facts}
          </Text>
        )}
      </Row>
      {!!(block.setting || block.timeOfDay) && (
        <View style={[styles.strip, { backgroundColor: STRIP_COLOURS[stripColour(block)] }]} />
      )}
      {!!phone && (
        <View style={styles.ring}>
          <Button
            label={`Ring ${contactName}`}
            icon={Phone}
            iconOnly
            kind="quiet"
            colour="soft"
            onPress={() => Linking.openURL(phoneLink(phone))}
          />
        </View>
      )}
    </View>
  );
}
