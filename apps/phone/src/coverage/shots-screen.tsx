import { useLive, useWorkspace } from '@shootday/client/react';
import { coverage, holdsACamera, type Workspace } from '@shootday/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import { Button, Choice, HStack, Screen, SearchField, SPACE, Stack, usePane, useSheets } from '../kit';
import { useOpenedItem } from '../navigation/use-opened-item';
import { useParamOnce } from '../navigation/use-param-once';
import { NoticesButton } from '../outbox/notices-button';
import { useFromDay, useMay } from '../shoots/shoot-context';
import { AllShots } from './all-shots';
import { EventShotSheet } from './event-shot-sheet';
import { UNASSIGNED } from './lane-row';
import { MyShots } from './my-shots';
import { ReassignSheet } from './reassign-sheet';
import { Team } from './team';
import { UnplannedShotSheet } from './unplanned-shot-sheet';

type View = 'mine' | 'team' | 'all';

function Shots({ workspace }: { workspace: Workspace }): ReactNode {
  'use memo';
  const { open } = useSheets();
  const me = useLive(({ actor }) => actor.id);
  const isShooter = useLive(({ actor }) => actor.role === 'shooter');
  const shoots = useFromDay((day) => holdsACamera(workspace, day, me));
  const mayAdd = useMay('shot.add');
  const mayReassign = useMay('shot.assignMany');
  const [chosen, choose] = useState<View>(isShooter ? 'mine' : 'team');
  const [query, setQuery] = useState('');
  const [laneId, setLaneId] = useState<string>();
  const [selection, setSelection] = useState<ReadonlySet<string>>();

  const teamIsBeside = usePane() === 'main';
  const view = teamIsBeside && chosen === 'team' ? 'all' : chosen;
  const views = {
    ...(shoots && { mine: 'My shots' }),
    ...(!teamIsBeside && { team: 'Team' }),
    all: 'All shots',
  };

  const show = useCallback((next: View, lane?: string) => {
    choose(next);
    setQuery('');
    setLaneId(lane);
    setSelection(undefined);
  }, []);
  const showLane = useCallback((lane: string) => show('all', lane), [show]);
  useParamOnce('lane', showLane);

  const mayChoose = Object.keys(views).some((other) => other !== view);
  const maySelect = mayReassign && view === 'all';
  const laneDay = useFromDay((day) => (laneId ? day : undefined));
  const shownLane =
    laneDay && coverage(workspace, laneDay).lanes.find(({ shooterId }) => (shooterId ?? UNASSIGNED) === laneId);
  const filter = shownLane ? (
    <Button
      icon={X}
      label={shownLane.name}
      spoken={`Show everyone’s shots, not only: ${shownLane.name}`}
      onPress={() => show('all')}
    />
  ) : (
    <SearchField label="Search shots or shooters" value={query} onChange={setQuery} />
  );
  const controls = selection ? (
    <HStack>
      <Button grow label="Cancel" onPress={() => setSelection(undefined)} />
      <Button
        grow={2}
        kind="solid"
        label={`Reassign ${selection.size}`}
        disabled={selection.size === 0}
        onPress={() => open(<ReassignSheet ids={[...selection]} onDone={() => setSelection(undefined)} />)}
      />
    </HStack>
  ) : (
    <HStack>
      <Button
        grow={3}
        disabled={!mayAdd}
        icon={Plus}
        label="Add a shot"
        onPress={() => open(<UnplannedShotSheet workspace={workspace} />)}
      />
      {maySelect && <Button grow={2} icon={ListChecks} label="Select" onPress={() => setSelection(new Set())} />}
      <NoticesButton screen="shots" ItemSheet={EventShotSheet} wide={!maySelect} />
    </HStack>
  );

  return (
    <Screen
      tools={
        <Stack style={mayChoose || view === 'all' ? { padding: SPACE.s } : { paddingTop: SPACE.s }}>
          {mayChoose && <Choice<View> label="Show" value={view} onChange={(next) => show(next)} options={views} />}
          {view === 'all' && filter}
        </Stack>
      }
      footer={controls}
    >
      {view === 'mine' && <MyShots workspace={workspace} shooterId={me} />}
      {view === 'team' && <Team workspace={workspace} onShowLane={showLane} />}
      {view === 'all' && (
        <AllShots workspace={workspace} lane={shownLane} query={query} selection={selection} onSelect={setSelection} />
      )}
    </Screen>
  );
}

export function ShotsScreen(): ReactNode {
  const workspace = useWorkspace();
  useOpenedItem(EventShotSheet);
  return workspace && <Shots workspace={workspace} />;
}
