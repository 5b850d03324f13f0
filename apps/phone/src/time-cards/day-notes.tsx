import { DAY_NOTES_TEXT, delayTitle, INCIDENT_KIND_LABELS, line, sortBy } from '@shootday/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Button, HStack, Row, SectionHeading, SPACE, useSheets } from '../kit';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { DelaySheet } from './delay-sheet';
import { IncidentSheet } from './incident-sheet';

export function DayNotes(): ReactNode {
  const { delays, incidents } = useDay();
  const clock = useClock();
  const { open } = useSheets();
  const mayChange = useMay('delay.add');
  const opens = (sheet: ReactNode): (() => void) | undefined => (mayChange ? () => open(sheet) : undefined);
  if (!mayChange && delays.size + incidents.size === 0) return null;
  return (
    <>
      <SectionHeading title={DAY_NOTES_TEXT.title} />
      {sortBy(delays.all(), ({ at }) => at).map((delay) => (
        <Row
          key={delay.id}
          icon={Hourglass}
          title={delayTitle(delay)}
          detail={line(clock(delay.at), delay.note)}
          onPress={opens(<DelaySheet delay={delay} />)}
        />
      ))}
      {sortBy(incidents.all(), ({ at }) => at).map((incident) => (
        <Row
          key={incident.id}
          icon={NotebookPen}
          title={INCIDENT_KIND_LABELS[incident.kind]}
          detail={line(clock(incident.at), incident.note)}
          onPress={opens(<IncidentSheet incident={incident} />)}
        />
      ))}
      {mayChange && (
        <HStack style={{ padding: SPACE.s }}>
          <Button grow label={DAY_NOTES_TEXT.addDelay} onPress={() => open(<DelaySheet />)} />
          <Button grow label={DAY_NOTES_TEXT.addIncident} onPress={() => open(<IncidentSheet />)} />
        </HStack>
      )}
    </>
  );
}
