import { useNow, usePresence } from '@shootday/client/react';
import {
  type Coverage,
  describeMustGetRisk,
  lastHeardLabel,
  type MustGetRisk,
  mustGetRisks,
  type Office,
  workLeft,
} from '@shootday/core';

import Camera from 'lucide-react-native/icons/camera';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, Empty, Icon, Page, Row, SectionHeading, SPACE, Stack, useSheets } from '../kit';
import { useClock, useDay, useMayChange } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { EventShotSheet } from './event-shot-sheet';
import { LaneRow } from './lane-row';

const RISKS_AT_FIRST = 2;

function RiskRow({ office, risk }: { office: Office; risk: MustGetRisk }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMayChange();
  const { shot, passed, rescue } = risk;
  return (
    <Row
      leading={<Icon of={TriangleAlert} colour={passed ? 'red' : 'amber'} />}
      title={shot.label}
      detail={describeMustGetRisk(office, risk, clock)}
      onPress={mayChange && rescue ? undefined : () => open(<EventShotSheet id={shot.id} />)}
    >
      {mayChange && rescue && (
        <Stack style={{ marginTop: SPACE.s }}>
          <Button kind="solid" label={rescue.label} onPress={() => act('batch', rescue.batch)} />
        </Stack>
      )}
    </Row>
  );
}

function Risks({ office }: { office: Office }): ReactNode {
  const day = useDay();
  const now = useNow();
  const [all, setAll] = useState(false);
  const risks = useMemo(() => mustGetRisks(office, day, now), [office, day, now]);
  if (risks.length === 0) return null;
  return (
    <>
      <SectionHeading title="Must-gets at risk" aside={String(risks.length)} />
      {risks.slice(0, all ? undefined : RISKS_AT_FIRST).map((risk) => (
        <RiskRow key={risk.shot.id} office={office} risk={risk} />
      ))}
      {risks.length > RISKS_AT_FIRST && (
        <Button kind="quiet" label={all ? 'Show fewer' : `Show all ${risks.length}`} onPress={() => setAll(!all)} />
      )}
    </>
  );
}

interface TeamProps {
  office: Office;
  whole: Coverage;
  onShowLane(name: string): void;
  children: ReactNode;
}

export function Team({ office, whole: { lanes }, onShowLane, children }: TeamProps): ReactNode {
  const lastHeard = usePresence();
  const now = useNow();
  return (
    <Page>
      {children}
      <Risks office={office} />
      <SectionHeading title="Shooters" />
      {lanes.map((lane) => (
        <LaneRow
          key={lane.shooterId ?? ''}
          shooterId={lane.shooterId}
          name={lane.name}
          done={lane.done}
          total={lane.shots.length}
          detail={[workLeft(lane), lastHeardLabel(lane, lastHeard, now)].filter(Boolean).join('\n')}
          onPress={onShowLane}
        />
      ))}
      {lanes.length === 0 && (
        <Empty icon={Camera} title="No shots yet." hint="Add one here, or start from a shot list in the planner." />
      )}
    </Page>
  );
}
