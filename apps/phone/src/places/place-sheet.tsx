import { type PlaceSearch, useClient, usePlaceSearch, useWorkspace } from '@shootday/client/react';
import {
  chooseMatch,
  distanceText,
  type FoundPlace,
  type Location,
  locationAt,
  matchesLabel,
  orBlank,
  PLACES_TEXT,
  pinOf,
  pinText,
  ShortText,
  withEmptyAs,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, Callout, FormField, Sheet, Stack, Text, useSchemaForm } from '../kit';
import { useDay, useShootId } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';

const Typed = z.object({ address: orBlank(ShortText), hospital: orBlank(ShortText) });

interface FoundPlacesProps {
  search: PlaceSearch;
  text: { find: string; about: string; whenNone: string; choose: string };
  detailOf?(place: FoundPlace): string;
  onChoose(place: FoundPlace): unknown;
}

function FoundPlaces({
  search: { places, busy, error, search },
  text,
  detailOf,
  onChoose,
}: FoundPlacesProps): ReactNode {
  if (!places)
    return (
      <>
        <Callout colour="amber">{error}</Callout>
        <Button label={text.find} busy={busy} onPress={search} />
      </>
    );
  return (
    <>
      <Callout>{places.length > 0 ? text.about : text.whenNone}</Callout>
      {places.map((place) => (
        <Stack key={place.label} gap="xs">
          <Text kind="strong">{place.label}</Text>
          {detailOf && (
            <Text kind="small" colour="soft">
              {detailOf(place)}
            </Text>
          )}
          <Button label={text.choose} spoken={`${text.choose}: ${place.label}`} onPress={() => onChoose(place)} />
        </Stack>
      ))}
      <Text kind="small" colour="soft">
        {PLACES_TEXT.credit}
      </Text>
    </>
  );
}

function Searches({ location, onDone }: { location: Location; onDone(): void }): ReactNode {
  const act = useAct();
  const shootId = useShootId();
  const settings = useWorkspace()?.settings;
  const maySearch = settings?.lookUps === true && pinOf(location) !== undefined;
  const matches = usePlaceSearch(shootId, location, 'matches');
  const hospitals = usePlaceSearch(shootId, location, 'hospitals', maySearch && !location.hospital);
  const edit = async (args: ReturnType<typeof chooseMatch>): Promise<unknown> =>
    (await act('location.edit', args, { stay: true })) && onDone();
  if (!maySearch) return null;
  return (
    <>
      <FoundPlaces
        search={hospitals}
        text={{
          find: PLACES_TEXT.findHospitals,
          about: PLACES_TEXT.checkHospital,
          whenNone: PLACES_TEXT.noHospitals,
          choose: PLACES_TEXT.confirmHospital,
        }}
        detailOf={(place) => distanceText(settings, location, place)}
        onChoose={({ label }) => edit({ id: location.id, set: { hospital: label } })}
      />
      <FoundPlaces
        search={matches}
        text={{
          find: matchesLabel(location),
          about: PLACES_TEXT.chooseMatch,
          whenNone: PLACES_TEXT.noMatches,
          choose: PLACES_TEXT.useMatch,
        }}
        onChoose={(place) => edit(chooseMatch(location, place))}
      />
    </>
  );
}

/** Without an id, it adds a location. */
export function PlaceSheet({ id, onDone }: { id?: string; onDone(): void }): ReactNode {
  const client = useClient();
  const act = useAct();
  const location = useDay().locations.get(id);
  const { address, hospital, formerHospital } = location ?? {};
  const form = useSchemaForm(Typed, { address: address ?? '', hospital: hospital ?? '' });
  const edit = useEdit({ address, hospital });
  const finish = (saved: boolean): boolean => {
    if (saved) onDone();
    return saved;
  };
  const save = form.handleSubmit((typed) =>
    id
      ? edit.save(typed, (set) =>
          act('location.edit', { id, set: withEmptyAs(null, set) }, { stay: true }).then(finish),
        )
      : act('location.add', { ...locationAt(typed.address ?? ''), ...typed, id: client.newId() }, { stay: true }).then(
          finish,
        ),
  );
  return (
    <Sheet
      title={location?.name ?? 'New location'}
      detail={location && pinText(location)}
      warning={edit.warning}
      footer={<Button kind="solid" label="Save the location" onPress={save} />}
    >
      <Stack padded gap="m">
        <FormField form={form} name="address" label={PLACES_TEXT.address} multiline />
        <FormField form={form} name="hospital" label="Nearest hospital that takes emergencies" />
        {formerHospital && !form.watch('hospital') && (
          <>
            <Callout colour="amber">{PLACES_TEXT.formerHospital(formerHospital)}</Callout>
            <Button
              label={PLACES_TEXT.keepHospital}
              onPress={() => form.setValue('hospital', formerHospital, { shouldDirty: true })}
            />
          </>
        )}
        {location && !form.formState.isDirty && <Searches {...{ location, onDone }} />}
      </Stack>
    </Sheet>
  );
}
