import { useDroppable } from '@dnd-kit/core';
import { Box, Group, Progress, Stack, Text, Title } from '@mantine/core';
import { shallowEqual } from '@mantine/hooks';
import {
  assigneesOf,
  type Block,
  type Booking,
  blockTitle,
  type Day,
  formatMinutes,
  groupBy,
  type Lane,
  line,
  type Moment,
  type Shot,
  workLeft,
} from '@shootday/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { memo, type ReactNode, useRef, useState } from 'react';
import { useMay } from '../sync/use-act';
import { InviteButtons } from './invite-buttons';
import { CARD_HEIGHT, ShotCard } from './shot-card';

const HEADING_HEIGHT = 26;
const GAP = 4;

interface LaneColumnProps {
  day: Day;
  clock(moment: Moment): string;
  lane: Lane;
  heard?: string;
  /** Their booking, if they do not have the app. */
  uninvited?: Booking;
  selectedIds: ReadonlySet<string>;
  onToggle(id: string): void;
}

const isShot = (item: Shot | Block | undefined): item is Shot => item !== undefined && 'blockId' in item;

function Column({ day, clock, lane, heard, uninvited, selectedIds, onToggle }: LaneColumnProps): ReactNode {
  // The buttons stay once they have been used, to say what came of it.
  const [inviteeId] = useState(uninvited?.id);
  const invitee = day.bookings.get(inviteeId);
  const { shooterId, name, shots, done } = lane;
  const { setNodeRef, isOver } = useDroppable({ id: shooterId ?? 'unassigned', data: { shooterId } });
  const mayAssign = useMay('shot.assign');
  const scroller = useRef<HTMLDivElement>(null);
  const items = [...groupBy(shots, ({ blockId }) => day.blocks.get(blockId))].flatMap(([block, inBlock]) => [
    block,
    ...inBlock,
  ]);
  const rows = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: (index) => items[index]?.id ?? index,
    estimateSize: (index) => (isShot(items[index]) ? CARD_HEIGHT + GAP : HEADING_HEIGHT),
    overscan: 4,
  });

  function draw(item: Shot | Block | undefined): ReactNode {
    if (isShot(item)) {
      const detail = line(
        formatMinutes(item.plannedMinutes),
        item.lastChance && `by ${clock(item.lastChance)}`,
        assigneesOf(item).length > 1 && 'Shared',
      );
      const fixed = item.status === 'done' || !mayAssign;
      return (
        <ShotCard shot={item} detail={detail} fixed={fixed} selected={selectedIds.has(item.id)} onToggle={onToggle} />
      );
    }
    return (
      <Text size="xs" fw={700} c="dimmed" lh={`${HEADING_HEIGHT}px`} truncate>
        {item && `${clock(item.plannedStart)} ${blockTitle(item)}`}
      </Text>
    );
  }

  return (
    <Stack
      ref={setNodeRef}
      component="section"
      aria-label={name}
      gap={0}
      flex="1 0 240px"
      maw={380}
      bdrs="sm"
      bg={isOver ? 'var(--mantine-primary-color-light)' : 'var(--panel)'}
    >
      <Stack gap={4} p="xs">
        <Group justify="space-between" wrap="nowrap">
          <Title order={3} lineClamp={1}>
            {name}
          </Title>
          <Text size="sm" fw={600} style={{ flexShrink: 0 }}>
            {done} of {shots.length}
          </Text>
        </Group>
        <Progress
          aria-label={name}
          color="green"
          bg="var(--mantine-color-default-border)"
          value={Math.round((100 * done) / (shots.length || 1))}
        />
        <Text size="xs" c="dimmed">
          {line(workLeft(lane), uninvited ? 'On their call page' : heard)}
        </Text>
        {invitee && <InviteButtons shootId={day.shoot.id} booking={invitee} size="xs" />}
      </Stack>
      <Box ref={scroller} flex={1} mih={0} px="xs" tabIndex={0} style={{ overflowY: 'auto' }}>
        <div style={{ position: 'relative', height: rows.getTotalSize() }}>
          {rows.getVirtualItems().map(({ key, index, start }) => (
            <div key={key} style={{ position: 'absolute', insetInline: 0, top: start }}>
              {draw(items[index])}
            </div>
          ))}
        </div>
      </Box>
    </Stack>
  );
}

function drawnFrom({ day, lane, heard, uninvited, selectedIds, onToggle }: LaneColumnProps): unknown[] {
  return [day.shoot, day.blocks, heard, uninvited, selectedIds, onToggle, lane.name, ...lane.shots];
}

/** A done mark draws one shooter's column again, and not the whole team's. */
export const LaneColumn = memo(Column, (before, after) => shallowEqual(drawnFrom(before), drawnFrom(after)));
