import { defineTrigger } from '../actions/define-trigger';
import { including } from '../records/lists';
import { assigneesOf } from '../schedule/shot';
import { Attendance } from '../shoots/shoot';
import { bookingsOf } from './availability';

/** A shot gives its shooter the shoot, which stays on their phone if the shot moves on. */
export const rememberShooters = defineTrigger({
  on: ['shots'],
  run(day, changes) {
    for (const { before, after } of changes) {
      if (after.removed || (before?.shooterId === after.shooterId && before?.sharedWithIds === after.sharedWithIds))
        continue;
      const [had, have] = [assigneesOf(before ?? {}), assigneesOf(after)];
      for (const id of have)
        if (!had.includes(id)) day.shoots.update(day.shoot.id, { shooterIds: including(day.shoot.shooterIds, id) });
      const former = had.filter((id) => !have.includes(id));
      if (former.length > 0)
        day.shots.update(after.id, { formerShooterIds: former.reduce(including, after.formerShooterIds) });
    }
  },
});

export const copyAttendance = defineTrigger({
  on: ['bookings', 'shoots'],
  run(day, changes, { workspace }) {
    const { id, type, shooterIds = [], attendance: before } = day.shoot;
    if (type !== 'event') return;
    const removed = changes.flatMap(({ collection, after }) =>
      collection === 'bookings' && after.removed ? [after] : [],
    );
    const entries = shooterIds.flatMap((shooterId) => {
      const { email, uninvited } = workspace.members.get(shooterId) ?? {};
      const known =
        bookingsOf(workspace, day, shooterId)[0] ?? removed.find((booking) => email && booking.email === email);
      const attendance = known
        ? { ...Attendance.parse(known), ...(uninvited && known.role && { knownAs: known.role }) }
        : before?.[shooterId];
      return attendance ? [[shooterId, attendance] as const] : [];
    });
    day.shoots.update(id, { attendance: entries.length > 0 ? Object.fromEntries(entries) : undefined });
  },
});
