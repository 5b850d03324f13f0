import {
  DndContext,
  type DragEndEvent,
  DragOverlay,
  MouseSensor,
  pointerWithin,
  TouchSensor,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import { Button, Flex, Group, Menu, Stack, Text, Title } from '@mantine/core';
import { useNow, usePresence } from '@shootday/client/react';
import {
  assigneesOf,
  bookedWithoutLane,
  bookingsOf,
  COVERAGE_TEXT,
  count,
  coverage,
  describeAvailability,
  idsOf,
  isOnTheTeam,
  type Lane,
  lastHeardLabel,
  line,
  membersWithoutLane,
  ROLE_LABELS,
  type Shot,
  shooterIdOf,
  shooterName,
  spreadEvenly,
  TAKING_OFF_NOTE,
  tallyShots,
} from '@shootday/core';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { LaneColumn } from './lane-column';
import { MenuButton } from './menu-button';
import { Risks } from './risks';
import { ShotFace } from './shot-card';
import { ShotLists } from './shot-lists';

const NONE: ReadonlySet<string> = new Set();
// Made once, since new options would draw every card again.
const BY_MOUSE = { activationConstraint: { distance: 5 } };
const BY_TOUCH = { activationConstraint: { delay: 250, tolerance: 8 } };

export function CoverageView(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const workspace = useLoadedWorkspace();
  const act = useAct();
  const lastHeard = usePresence();
  const now = useNow();
  const [selectedIds, select] = useState(NONE);
  const [draggedId, setDraggedId] = useState<string>();
  const sensors = useSensors(useSensor(MouseSensor, BY_MOUSE), useSensor(TouchSensor, BY_TOUCH));

  const whole = useMemo(() => coverage(workspace, day), [workspace, day]);
  const lanes = [...new Set([undefined, ...whole.lanes.map(({ shooterId }) => shooterId)])].map(
    (shooterId): Lane =>
      whole.lanes.find((lane) => lane.shooterId === shooterId) ?? {
        shooterId,
        name: shooterName(workspace, day, shooterId),
        ...tallyShots([]),
      },
  );
  const shooterIds = lanes.flatMap(({ shooterId }) => workspace.members.get(shooterId)?.id ?? []);
  const onTheDay = lanes.filter(({ shooterId }) => isOnTheTeam(workspace, day, shooterId));
  const selected = whole.left.filter(({ id }) => selectedIds.has(id));
  const unassigned = lanes[0]?.left ?? [];
  const locked = !useMay('shot.assign');

  const toggle = useCallback(
    (id: string) =>
      select((before) => new Set(before.has(id) ? [...before].filter((other) => other !== id) : [...before, id])),
    [],
  );
  async function assign(shots: { id: string; shooterId: string | null }[]): Promise<void> {
    const [first, ...more] = shots;
    if (first && (await (more.length > 0 ? act('shot.assignMany', { shots }) : act('shot.assign', first))))
      select(NONE);
  }
  const give = (shots: readonly Shot[], to: string | undefined): Promise<void> =>
    assign(shots.filter(({ shooterId }) => shooterId !== to).map(({ id }) => ({ id, shooterId: to ?? null })));
  const dragged = draggedId && selectedIds.has(draggedId) ? selected : whole.left.filter(({ id }) => id === draggedId);
  function drop({ over }: DragEndEvent): void {
    setDraggedId(undefined);
    if (over) void give(dragged, over.data.current?.shooterId);
  }
  const spread = (what: string, shots: readonly Shot[]): ReactNode => (
    <Menu.Item disabled={shots.length === 0} onClick={() => assign(spreadEvenly(workspace, day, shots, shooterIds))}>
      {what} ({shots.length})
    </Menu.Item>
  );

  return (
    <Stack h="100%" mih={420} gap="sm">
      <Group justify="space-between">
        <div>
          <Title order={2}>
            {line(
              COVERAGE_TEXT.progress(whole.done, whole.shots.length),
              `${count(whole.mustGetsLeft, 'must-get')} left`,
            )}
          </Title>
          <Text size="sm" c="dimmed">
            {whole.shots.length > 0
              ? 'Drag a shot to its shooter, or tick several.'
              : 'Start from a shot list, or type your own under Shots.'}
          </Text>
        </div>
        <Group gap="xs">
          {selected.length > 0 && (
            <>
              <Button variant="subtle" onClick={() => select(NONE)}>
                Untick all
              </Button>
              <MenuButton label={COVERAGE_TEXT.giveTo(count(selected.length, 'shot'))} variant="filled">
                {lanes.map(({ shooterId, name }) => (
                  <Menu.Item key={shooterId ?? ''} onClick={() => give(selected, shooterId)}>
                    {name}
                  </Menu.Item>
                ))}
              </MenuButton>
              <MenuButton label="Share with">
                {onTheDay.map(({ shooterId = '', name }) => {
                  const shares = !selected.every((shot) => assigneesOf(shot).includes(shooterId));
                  return (
                    <Menu.Item
                      key={shooterId}
                      onClick={() => act('shot.share', { ids: idsOf(selected), shooterId, shares })}
                    >
                      {shares ? name : `No longer ${name}`}
                    </Menu.Item>
                  );
                })}
                <Menu.Label>{COVERAGE_TEXT.aboutSharing}</Menu.Label>
              </MenuButton>
            </>
          )}
          <MenuButton label="Add a shooter" disabled={locked}>
            {membersWithoutLane(workspace, lanes).map(({ id, name, role }) => (
              <Menu.Item key={id} onClick={() => act('shooter.add', { id })}>
                {line(name, ROLE_LABELS[role])}
              </Menu.Item>
            ))}
            {bookedWithoutLane(workspace, day).map((booking) => (
              <Menu.Item
                key={booking.id}
                onClick={() => act('shooter.add', { id: shooterIdOf(workspace, booking), bookingId: booking.id })}
              >
                {line(booking.personName, booking.role ?? 'Booked')}
              </Menu.Item>
            ))}
            <Menu.Label>The owner invites others under Members.</Menu.Label>
          </MenuButton>
          <MenuButton label="Take a shooter off" disabled={locked || onTheDay.length === 0}>
            {onTheDay.map(({ shooterId: id = '', name }) => (
              <Menu.Item key={id} onClick={() => act('shooter.remove', { id })}>
                {name}
              </Menu.Item>
            ))}
            <Menu.Label>{TAKING_OFF_NOTE}</Menu.Label>
          </MenuButton>
          <MenuButton label="Spread evenly" disabled={locked || shooterIds.length === 0}>
            {spread('The unassigned shots', unassigned)}
            {spread('The ticked shots', selected)}
            {spread('Every shot not yet done', whole.left)}
          </MenuButton>
          <ShotLists />
        </Group>
      </Group>
      <Risks />
      <DndContext
        sensors={sensors}
        collisionDetection={pointerWithin}
        onDragStart={({ active }) => setDraggedId(String(active.id))}
        onDragCancel={() => setDraggedId(undefined)}
        onDragEnd={drop}
      >
        <Flex flex={{ sm: 1 }} h={{ base: '70dvh', sm: 'auto' }} mih={0} gap="sm" style={{ overflowX: 'auto' }}>
          {lanes.map((lane) => (
            <LaneColumn
              key={lane.shooterId ?? ''}
              day={day}
              clock={clock}
              lane={lane}
              uninvited={
                workspace.members.get(lane.shooterId)?.uninvited && bookingsOf(workspace, day, lane.shooterId)[0]
              }
              heard={
                describeAvailability(workspace, day, lane.shooterId, now, clock) ??
                (day.shoot.status === 'live' ? lastHeardLabel(lane, lastHeard, now) : undefined)
              }
              selectedIds={selectedIds}
              onToggle={toggle}
            />
          ))}
        </Flex>
        <DragOverlay dropAnimation={null}>
          {dragged[0] && (
            <ShotFace shot={dragged[0]} detail={dragged.length > 1 ? `and ${dragged.length - 1} more` : ''} />
          )}
        </DragOverlay>
      </DndContext>
    </Stack>
  );
}
