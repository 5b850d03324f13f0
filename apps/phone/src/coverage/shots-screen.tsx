import { useLive, useNow, useOffice } from '@shootday/client/react';
import { coverage, EVERYONE, holdsACamera, type Office, sceneNow } from '@shootday/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Across, Button, Choice, Screen, SPACE, Stack, useSheets } from '../kit';
import { useOpenedItem } from '../navigation/use-opened-item';
import { NoticesButton } from '../outbox/notices-button';
import { useDay, useMayChange } from '../shoots/shoot-context';
import { AllShots } from './all-shots';
import { EventShotSheet } from './event-shot-sheet';
import { MyShots } from './my-shots';
import { ReassignSheet } from './reassign-sheet';
import { Scoreboard } from './scoreboard';
import { Team } from './team';
import { UnplannedShotSheet } from './unplanned-shot-sheet';

type View = 'mine' | 'team' | 'all';

function Shots({ office }: { office: Office }): ReactNode {
  'use memo';
  const day = useDay();
  const now = useNow();

  const { open } = useSheets();
  const me = useLive(({ actor }) => actor.id);
  const isShooter = useLive(({ actor }) => actor.role === 'shooter');
  const mayAdd = useMayChange(EVERYONE);
  const mayReassign = useMayChange();
  const [view, setView] = useState<View>(isShooter ? 'mine' : 'team');
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<ReadonlySet<string>>();

  const whole = useMemo(() => coverage(office, day), [office, day]);
  const scene = useMemo(() => sceneNow(day, now), [day, now]);

  const show = useCallback((next: View, search = '') => {
    setView(next);
    setQuery(search);
    setSelection(undefined);
  }, []);
  const showLane = useCallback((name: string) => show('all', name), [show]);

  const maySelect = mayReassign && view === 'all';
  const controls = selection ? (
    <Across>
      <Button grow label="Cancel" onPress={() => setSelection(undefined)} />
      <Button
        grow={2}
        kind="solid"
        label={`Reassign ${selection.size}`}
        disabled={selection.size === 0}
        onPress={() => open(<ReassignSheet ids={[...selection]} onDone={() => setSelection(undefined)} />)}
      />
    </Across>
  ) : (
    <Across>
      <Button
        grow={3}
        disabled={!mayAdd}
        icon={Plus}
        label="Add a shot"
        onPress={() => open(<UnplannedShotSheet office={office} />)}
      />
      {maySelect && <Button grow={2} icon={ListChecks} label="Select" onPress={() => setSelection(new Set())} />}
      <NoticesButton screen="shots" ItemSheet={EventShotSheet} wide={!maySelect} />
    </Across>
  );

  return (
    <Screen
      header={
        <Stack style={{ padding: SPACE.s }}>
          <Choice<View>
            label="Show"
            value={view}
            onChange={(next) => show(next)}
            options={{ ...(holdsACamera(office, day, me) && { mine: 'My shots' }), team: 'Team', all: 'All shots' }}
          />
        </Stack>
      }
      footer={controls}
    >
      {view === 'mine' && <MyShots lane={whole.lanes.find(({ shooterId }) => shooterId === me)} scene={scene} />}
      {view === 'team' && (
        <Team office={office} whole={whole} onShowLane={showLane}>
          <Scoreboard whole={whole} scene={scene} />
        </Team>
      )}
      {view === 'all' && (
        <AllShots
          office={office}
          shots={whole.shots}
          currentBlockId={scene.current?.block.id}
          query={query}
          onQuery={setQuery}
          selection={selection}
          onSelect={setSelection}
        />
      )}
    </Screen>
  );
}

export function ShotsScreen(): ReactNode {
  const office = useOffice();
  useOpenedItem(EventShotSheet);
  return office && <Shots office={office} />;
}
