import { useNow, usePresence } from '@shootday/client/react';
import {
  COVERAGE_TEXT,
  coverage,
  describeAvailability,
  lastHeardLabel,
  mustGetRisks,
  sceneNow,
  type Workspace,
  workLeft,
} from '@shootday/core';
import { type ReactNode, useMemo } from 'react';
import { Page, SectionHeading } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { LaneRow } from './lane-row';
import { NoShots } from './no-shots';
import { RiskRow } from './risk-row';
import { Scoreboard } from './scoreboard';

interface TeamProps {
  workspace: Workspace;
  onShowLane(laneId: string): void;
}

/** The most urgent risk has a row that is always there, and the others come last, so that no shooter's row moves. */
export function Team({ workspace, onShowLane }: TeamProps): ReactNode {
  const lastHeard = usePresence();
  const now = useNow();
  const day = useDay();
  const clock = useClock();
  const whole = useMemo(() => coverage(workspace, day), [workspace, day]);
  const scene = useMemo(() => sceneNow(day, now), [day, now]);
  const risks = useMemo(() => mustGetRisks(workspace, day, now), [workspace, day, now]);
  const { lanes } = whole;
  const [mostUrgent, ...others] = risks;
  return (
    <Page>
      <Scoreboard whole={whole} scene={scene} />
      {lanes.length > 0 && (
        <>
          <SectionHeading
            title={COVERAGE_TEXT.risks}
            aside={others.length > 0 ? `${others.length} more below` : undefined}
          />
          <RiskRow key={mostUrgent?.shot.id} workspace={workspace} risk={mostUrgent} />
          <SectionHeading title="Shooters" />
        </>
      )}
      {lanes.map((lane) => (
        <LaneRow
          key={lane.shooterId ?? ''}
          shooterId={lane.shooterId}
          name={lane.name}
          done={lane.done}
          total={lane.shots.length}
          detail={[
            workLeft(lane),
            describeAvailability(workspace, day, lane.shooterId, now, clock) ?? lastHeardLabel(lane, lastHeard, now),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={onShowLane}
        />
      ))}
      {whole.shots.length === 0 && <NoShots />}
      {others.length > 0 && <SectionHeading title="Also at risk" aside={String(others.length)} />}
      {others.map((risk) => (
        <RiskRow key={risk.shot.id} workspace={workspace} risk={risk} />
      ))}
    </Page>
  );
}
