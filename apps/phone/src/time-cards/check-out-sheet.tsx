import { type Booking, count, groupBy, stillOnSite } from '@shootday/core';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button, Empty, Row, Sheet } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** Crews leave by department. One person is checked out from their own row. */
export function CheckOutSheet(): ReactNode {
  const act = useAct();
  const present = stillOnSite(useDay());
  const checkOut = (people: Booking[]): Promise<boolean> =>
    act('booking.checkOut', { ids: people.map(({ id }) => id) });
  return (
    <Sheet
      title="Check out"
      detail={present.length > 0 ? 'Tap a department as it leaves.' : undefined}
      footer={
        present.length > 0 && (
          <Button
            kind="solid"
            icon={LogOut}
            label={`Check out everyone (${present.length})`}
            onPress={() => checkOut(present)}
          />
        )
      }
    >
      {[...groupBy(present, ({ department = 'No department' }) => department)].map(([department, people]) => (
        <Row
          key={department}
          title={department}
          detail={
            people.length > 3
              ? count(people.length, 'person', 'people')
              : people.map(({ personName }) => personName).join(', ')
          }
          onPress={() => checkOut(people)}
        />
      ))}
      {present.length === 0 && <Empty icon={LogOut} title="Nobody is on site." />}
    </Sheet>
  );
}
