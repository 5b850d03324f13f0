import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import { useClient, usePlaceSearch } from '@shootday/client/react';
import {
  addressToFind,
  chooseMatch,
  distanceText,
  type Location,
  locationAt,
  mapLink,
  matchesLabel,
  orderedLocations,
  PLACES_TEXT,
  pinOf,
  pinText,
} from '@shootday/core';
import { Hospital, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { Offer } from '../callsheet/offer';
import { Panel } from '../callsheet/panel';
import { SavedInput } from '../kit/saved-input';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';
import { FoundPlaces } from './found-places';

const ADDRESS_HINT = 'Type the address, or paste a link from a map';

function LocationPanel({ location, finding }: { location: Location; finding: boolean }): ReactNode {
  const { id, name, address, hospital, formerHospital } = location;
  const { shoot } = useDay();
  const { settings } = useLoadedWorkspace();
  const act = useAct();
  const dispatch = useDispatch();
  const mayEdit = useMay('location.edit');
  const maySearch = mayEdit && settings.lookUps === true && pinOf(location) !== undefined;
  const matches = usePlaceSearch(shoot.id, location, 'matches');
  const hospitals = usePlaceSearch(shoot.id, location, 'hospitals', maySearch && !hospital);
  const confirm = (chosen: string): Promise<boolean> => act('location.edit', { id, set: { hospital: chosen } });
  return (
    <Panel title={name} icon={MapPin}>
      <Stack gap={4}>
        <SavedInput
          recordId={id}
          label={PLACES_TEXT.address}
          placeholder={ADDRESS_HINT}
          multiline={address?.includes('\n')}
          value={address}
          onSave={(text) => dispatch('location.edit', { id, set: { address: text.trim() || null } })}
        />
        <Group gap="0 8px" justify="space-between" wrap="nowrap">
          <Text size="xs" c="dimmed" role="status" style={{ overflowWrap: 'anywhere' }}>
            {finding && settings.lookUps && addressToFind(location) ? 'Looking on the map…' : pinText(location)}{' '}
            {pinOf(location) && (
              <Anchor
                inherit
                underline="always"
                href={mapLink({ ...pinOf(location) })}
                target="_blank"
                rel="noreferrer"
              >
                See the pin
              </Anchor>
            )}
          </Text>
          {maySearch && (
            <Button size="compact-xs" variant="subtle" flex="none" loading={matches.busy} onClick={matches.search}>
              {matchesLabel(location)}
            </Button>
          )}
        </Group>
      </Stack>
      <FoundPlaces
        search={matches}
        about={PLACES_TEXT.chooseMatch}
        whenNone={PLACES_TEXT.noMatches}
        label={PLACES_TEXT.useMatch}
        onChoose={(place) => act('location.edit', chooseMatch(location, place))}
      />
      <SavedInput
        recordId={id}
        label={`Nearest hospital to ${name}`}
        placeholder="One that takes emergencies: name, address and phone"
        value={hospital}
        onSave={(text) => dispatch('location.edit', { id, set: { hospital: text.trim() || null } })}
      />
      {mayEdit && !hospital && formerHospital && (
        <Offer label={PLACES_TEXT.keepHospital} onAccept={() => confirm(formerHospital).then(hospitals.close)}>
          {PLACES_TEXT.formerHospital(formerHospital)}
        </Offer>
      )}
      {maySearch && !hospitals.places && (
        <Button
          size="xs"
          variant="default"
          mr="auto"
          leftSection={<Hospital size={14} />}
          loading={hospitals.busy}
          onClick={hospitals.search}
        >
          {PLACES_TEXT.findHospitals}
        </Button>
      )}
      <FoundPlaces
        search={hospitals}
        about={PLACES_TEXT.checkHospital}
        whenNone={PLACES_TEXT.noHospitals}
        label={PLACES_TEXT.confirmHospital}
        detailOf={(place) => distanceText(settings, location, place)}
        onChoose={({ label }) => confirm(label)}
      />
    </Panel>
  );
}

export function LocationPanels({ finding }: { finding: boolean }): ReactNode {
  return orderedLocations(useDay()).map((location) => <LocationPanel key={location.id} {...{ location, finding }} />);
}

export function FirstLocationPanel(): ReactNode {
  const client = useClient();
  const dispatch = useDispatch();
  return (
    <Panel title="Where is it?" icon={MapPin}>
      <SavedInput
        label={PLACES_TEXT.address}
        placeholder={ADDRESS_HINT}
        value={undefined}
        onSave={(address) => address.trim() && dispatch('location.add', { id: client.newId(), ...locationAt(address) })}
      />
    </Panel>
  );
}
