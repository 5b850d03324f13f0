import {
  budgetOf,
  count,
  daySummary,
  headcount,
  keyCounts,
  keyTimes,
  latestReportsFirst,
  line,
  reportProgress,
  WRAP_TEXT,
} from '@shootday/core';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useMoney } from '../budget/use-budget';
import { Button, Callout, Fact, HStack, Page, Row, Screen, SectionHeading, TitleBar, useSheets } from '../kit';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { DayNotes } from '../time-cards/day-notes';
import { TimeCardsRow } from '../time-cards/time-cards-row';
import { Checklist } from './checklist';
import { ExportsSheet } from './exports-sheet';
import { LockSheet } from './lock-sheet';
import { ReportSheet } from './report-sheet';

function Locked(): ReactNode {
  const { length } = useDay().heldActions.where('status', 'held');
  return (
    <>
      <Row
        icon={Lock}
        title={WRAP_TEXT.locked}
        detail="It can be read, but not changed. A producer can reopen it on the web."
      />
      {length > 0 && (
        <Row
          icon={Inbox}
          colour="amber"
          title={`${count(length, 'change')} arrived after the lock.`}
          detail="A producer applies or dismisses them on the web."
        />
      )}
    </>
  );
}

function Controls(): ReactNode {
  const { open } = useSheets();
  const mayLock = useMay('shoot.lock');
  return (
    <>
      {!mayLock && <Callout>{WRAP_TEXT.whoLocks}</Callout>}
      <HStack>
        <Button grow={2} icon={FileText} label="Preview" onPress={() => open(<ReportSheet />)} />
        {mayLock && (
          <Button grow={3} kind="solid" icon={Lock} label={WRAP_TEXT.lock} onPress={() => open(<LockSheet />)} />
        )}
      </HStack>
    </>
  );
}

export function WrapScreen(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const money = useMoney();
  const { open } = useSheets();
  const locked = day.shoot.status === 'locked';
  const summary = daySummary(day);
  const { booked, present } = headcount(day, 0);
  const facts = [
    ...keyTimes(summary, clock),
    ...keyCounts(summary),
    ['Checked in', `${present} of ${booked}`],
    ['Releases signed', day.releases.where('status', 'signed').length],
    ['Budget changes', money.signed(budgetOf(day).total.variance)],
  ] as const;
  return (
    <Screen
      header={
        <TitleBar title="Wrap">
          <Button kind="quiet" icon={Share} label="Export" onPress={() => open(<ExportsSheet />)} />
        </TitleBar>
      }
      footer={!locked && <Controls />}
    >
      <Page>
        {locked ? <Locked /> : <Checklist />}
        {latestReportsFirst(day).map((report) => (
          <Row
            key={report.id}
            icon={FileText}
            title={WRAP_TEXT.report(report.number)}
            detail={line(`Locked ${clock(report.lockedAt)}`, reportProgress(report))}
            onPress={report.pdfKey ? () => open(<ReportSheet id={report.id} />) : undefined}
          />
        ))}
        <TimeCardsRow />
        <DayNotes />
        <SectionHeading title={WRAP_TEXT.summary} />
        {facts.map(([name, value]) => (
          <Fact key={name} name={name} value={value === '' ? '–' : value} />
        ))}
      </Page>
    </Screen>
  );
}
