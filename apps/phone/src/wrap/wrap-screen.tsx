import { useIsOneOf } from '@shootday/client/react';
import { daySummary, headcount, PRODUCERS, sortBy, wrapWarnings } from '@shootday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, Callout, Fact, Page, Row, Screen, SectionHeading, TitleBar, useSheets } from '../kit';
import { useGo } from '../navigation/use-go';
import { useClock, useDay } from '../shoots/shoot-context';
import { LockSheet } from './lock-sheet';
import { ReportRow } from './report-row';

function Checklist(): ReactNode {
  const go = useGo();
  const warnings = wrapWarnings(useDay());
  return (
    <>
      <SectionHeading title="Before you lock" />
      {warnings.map(({ kind, message, blockId }) => (
        <Row
          key={kind}
          icon={TriangleAlert}
          colour="amber"
          title={message}
          onPress={blockId ? () => go('Block', { blockId }) : undefined}
        />
      ))}
      {warnings.length === 0 && <Row icon={CircleCheck} colour="green" title="Nothing is left open." />}
    </>
  );
}

export function WrapScreen(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { open } = useSheets();
  const producer = useIsOneOf(PRODUCERS);
  const locked = day.shoot.status === 'locked';
  const { firstShot, cameraWrap, shots, takes } = daySummary(day);
  const { booked, present } = headcount(day, 0);
  const lock = producer ? (
    <Button kind="solid" icon={Lock} label="Lock day" onPress={() => open(<LockSheet />)} />
  ) : (
    <Callout>A producer locks the day and sends the wrap report.</Callout>
  );
  return (
    <Screen header={<TitleBar title="Wrap" />} footer={!locked && lock}>
      <Page>
        {locked ? (
          <Row icon={Lock} title="This day is locked." detail="It can be read, but not changed." />
        ) : (
          <Checklist />
        )}
        {sortBy(day.wrapReports.all(), ({ number }) => -number).map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
        <SectionHeading title="The day" />
        <Fact name="First shot" value={firstShot ? clock(firstShot) : 'Not yet'} />
        <Fact name={locked ? 'Camera wrap' : 'Latest shot'} value={cameraWrap ? clock(cameraWrap) : 'Not yet'} />
        <Fact name="Shots done" value={`${shots.done.length} of ${shots.done.length + shots.left.length}`} />
        <Fact name="Carried over" value={shots.carried.length} />
        <Fact name="Dropped" value={shots.dropped.length} />
        <Fact name="Added" value={shots.added.length} />
        <Fact name="Takes" value={takes} />
        <Fact name="Checked in" value={`${present} of ${booked}`} />
      </Page>
    </Screen>
  );
}
