import { type LookUpState, useIsOneOf, useLookUp, useNow, useWorkspace } from '@shootday/client/react';
import {
  daylight,
  dayWeather,
  line,
  OWNERS,
  orderedLocations,
  PLACES_TEXT,
  type WorkspaceSettings,
  weatherCredit,
  weatherText,
  whyNoWeather,
  zoneOffer,
} from '@shootday/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, Callout, Row, Sheet, Stack, Text, useSheets } from '../kit';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { RainLine } from '../weather/rain-line';
import { PlaceSheet } from './place-sheet';

function LookUpNotes({
  settings: { id, lookUps },
  lookUp,
}: {
  settings: WorkspaceSettings;
  lookUp: LookUpState;
}): ReactNode {
  const act = useAct();
  const owner = useIsOneOf(OWNERS);
  const { services, problem, timeZone, tryAgain } = lookUp;
  const zone = zoneOffer(useDay(), timeZone);
  return (
    <>
      {!lookUps && services && (
        <>
          <Callout>{`${PLACES_TEXT.offer} ${owner ? PLACES_TEXT.whatIsSent(services) : PLACES_TEXT.askOwner}`}</Callout>
          {owner && (
            <Button
              label={PLACES_TEXT.turnOn}
              onPress={() => act('workspace.edit', { id, set: { lookUps: true } }, { stay: true })}
            />
          )}
        </>
      )}
      {lookUps && !!problem && (
        <>
          <Callout colour="amber">{problem}</Callout>
          <Button label="Try again" onPress={tryAgain} />
        </>
      )}
      {zone && (
        <>
          <Callout colour="amber">{zone.text}</Callout>
          <Button label={zone.label} onPress={() => act('shoot.edit', zone.args, { stay: true })} />
        </>
      )}
    </>
  );
}

export function PlacesSheet(): ReactNode {
  const day = useDay();
  const now = useNow();
  const clock = useClock();
  const lookUp = useLookUp(day);
  const { open } = useSheets();
  const mayChange = useMay('location.edit');
  const settings = useWorkspace()?.settings;
  const weather = dayWeather(day);
  const { sunrise, sunset } = daylight(day);
  const openPlace = (id?: string): void => open(<PlaceSheet id={id} onDone={() => open(<PlacesSheet />)} />);
  return (
    <Sheet title="Map and weather">
      {settings && (
        <Stack padded gap="m">
          <Stack gap="xs">
            <Text>{weather ? weatherText(settings, weather, clock) : whyNoWeather(settings, day, now)}</Text>
            <Text kind="small" colour="soft">
              {line(
                !!sunrise && `Sunrise ${clock(sunrise)}`,
                !!sunset && `Sunset ${clock(sunset)}`,
                weather && weatherCredit(day.shoot, weather, clock),
              )}
            </Text>
          </Stack>
          {mayChange && <LookUpNotes {...{ settings, lookUp }} />}
        </Stack>
      )}
      <RainLine />
      {orderedLocations(day).map(({ id, name, address = 'No address yet', hospital }) => (
        <Row key={id} icon={MapPin} title={name} detail={address} onPress={mayChange ? () => openPlace(id) : undefined}>
          <Text kind="small" colour={hospital ? 'soft' : 'amber'}>
            {hospital ? `Hospital: ${hospital}` : 'No hospital yet'}
          </Text>
        </Row>
      ))}
      {mayChange && <Row icon={Plus} colour="accent" title="Add a location" onPress={() => openPlace()} />}
    </Sheet>
  );
}
