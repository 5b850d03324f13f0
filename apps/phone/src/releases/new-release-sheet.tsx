import { isMinor, line, plainLine, talentWithoutRelease } from '@shootday/core';
import Baby from 'lucide-react-native/icons/baby';
import House from 'lucide-react-native/icons/house';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Row, type RowProps, SectionHeading, Sheet } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { QrButton } from './qr-sheet';
import { useStartSigning, type Wanted } from './use-start-signing';

export function NewReleaseSheet(): ReactNode {
  const day = useDay();
  const start = useStartSigning();
  const place = day.locations.get(day.shoot.mainLocationId);
  const choice = (title: string, wanted: Wanted): RowProps => ({
    title,
    onPress: () => start(wanted),
    controls: <QrButton name={title} wanted={wanted} />,
  });
  const talent = talentWithoutRelease(day);
  return (
    <Sheet title="New release" detail="Who is it for? They sign on this phone, with or without signal.">
      <Row icon={UserPlus} {...choice('Walk-on, 18 or older', {})} />
      <Row icon={Baby} detail="A parent or guardian signs too" {...choice('Walk-on, a minor', { isMinor: true })} />
      <Row
        icon={House}
        {...choice('Location owner', {
          kind: 'location',
          address: place && plainLine(place.name, place.address).slice(0, 500),
        })}
      />
      {talent.length > 0 && <SectionHeading title="Booked talent" />}
      {talent.map((booking) => (
        <Row
          key={booking.id}
          detail={line(booking.role, isMinor(booking) && 'Minor')}
          {...choice(booking.personName, { bookingId: booking.id })}
        />
      ))}
    </Sheet>
  );
}
