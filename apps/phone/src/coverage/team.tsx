import { useNow, usePresence } from '@shootday/client/react';
import {
  type Coverage,
  describeMustGetRisk,
  type Lane,
  lastHeardLabel,
  type MustGetRisk,
  mustGetRisks,
  type Office,
  workLeft,
} from '@shootday/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Camera from 'lucide-react-native/icons/camera';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { Bar, Button, Empty, Icon, Page, Row, SectionHeading, SPACE, Stack, Text, useSheets } from '../kit';
import { useClock, useDay, useMayChange } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { EventShotSheet } from './event-shot-sheet';
import { ReassignSheet } from './reassign-sheet';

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

function LaneRow({ lane, heard, onPress }: { lane: Lane; heard?: string; onPress(): void }): ReactNode {
  const { open } = useSheets();
  const mayChange = useMayChange();
  const { name, done, shots, left } = lane;
  return (
    <Row
      title={name}
      onPress={onPress}
      trailing={
        <Text kind="strong" align="right" style={{ minWidth: 3 * SPACE.xl }}>
          {done} of {shots.length}
        </Text>
      }
      controls={
        mayChange && (
          <Button
            label={`Reassign what is left: ${name}`}
            icon={ArrowRightLeft}
            iconOnly
            kind="quiet"
            disabled={left.length === 0}
            onPress={() => open(<ReassignSheet ids={left.map(({ id }) => id)} />)}
          />
        )
      }
    >
      <Stack gap="xs" style={{ marginTop: SPACE.xs }}>
        <Bar label={name} value={done} of={shots.length} colour="green" />
        <Text kind="small" colour="soft">
          {[workLeft(lane), heard].filter(Boolean).join('\n')}
        </Text>
      </Stack>
    </Row>
  );
}

interface TeamProps {
  office: Office;
  whole: Coverage;
  onShowLane(lane: Lane): void;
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
          lane={lane}
          heard={lastHeardLabel(lane, lastHeard, now)}
          onPress={() => onShowLane(lane)}
        />
      ))}
      {lanes.length === 0 && (
        <Empty
          icon={Camera}
          title="No shots yet."
          hint="Add one under All shots, or start from a shot list in the planner."
        />
      )}
    </Page>
  );
}
