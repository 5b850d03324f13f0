import { useNow, usePresence, useWorkspace } from '@shootday/client/react';
import {
  type Booking,
  bookedWithoutLane,
  COVERAGE_TEXT,
  coverage,
  describeAvailability,
  isUnfinished,
  lastHeardLabel,
  line,
  membersWithoutLane,
  ROLE_LABELS,
  shooterIdOf,
  shotNames,
  workLeft,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { Row, SectionHeading, Sheet } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

interface ReassignProps {
  ids: readonly string[];
  onDone?(): void;
  /** More rows, after the shooters. */
  children?: ReactNode;
}

export function ReassignSheet({ ids, onDone, children }: ReassignProps): ReactNode {
  const day = useDay();
  const workspace = useWorkspace();
  const act = useAct();
  const lastHeard = usePresence();
  const now = useNow();
  const clock = useClock();
  const shots = ids.flatMap((id) => day.shots.get(id) ?? []).filter(isUnfinished);
  const [first] = shots;
  if (!workspace || !first) return <Sheet title="There is nothing left to reassign.">{children}</Sheet>;

  const { lanes } = coverage(workspace, day);
  const others = membersWithoutLane(workspace, lanes);
  const wouldChange = (shooterId: string | undefined): boolean => shots.some((shot) => shot.shooterId !== shooterId);
  const giveTo = async (shooterId: string | null): Promise<void> => {
    const applied = await (shots.length === 1
      ? act('shot.assign', { id: first.id, shooterId })
      : act('shot.assignMany', { shots: shots.map(({ id }) => ({ id, shooterId })) }));
    if (applied) onDone?.();
  };

  const booked = bookedWithoutLane(workspace, day);
  const giveToBooked = async (booking: Booking): Promise<void> => {
    const id = shooterIdOf(workspace, booking);
    if (await act('shooter.add', { id, bookingId: booking.id }, { stay: true })) await giveTo(id);
  };

  return (
    <Sheet title={COVERAGE_TEXT.giveTo(shotNames(shots))}>
      {lanes.map(
        (lane) =>
          lane.shooterId &&
          wouldChange(lane.shooterId) &&
          workspace.members.get(lane.shooterId) && (
            <Row
              key={lane.shooterId}
              title={lane.name}
              detail={line(
                workLeft(lane),
                describeAvailability(workspace, day, lane.shooterId, now, clock) ??
                  lastHeardLabel(lane, lastHeard, now),
              )}
              onPress={() => giveTo(lane.shooterId ?? null)}
            />
          ),
      )}
      {wouldChange(undefined) && <Row title="Nobody" detail="Leave unassigned" onPress={() => giveTo(null)} />}
      {children}
      {booked.length > 0 && <SectionHeading title="Booked, without the app" />}
      {booked.map((booking) => (
        <Row key={booking.id} title={booking.personName} detail={booking.role} onPress={() => giveToBooked(booking)} />
      ))}
      {others.length > 0 && <SectionHeading title="Others in the workspace" />}
      {others.map(({ id, name, role }) => (
        <Row key={id} title={name} detail={ROLE_LABELS[role]} onPress={() => giveTo(id)} />
      ))}
    </Sheet>
  );
}
