import {
  type ArgsOf,
  type Audience,
  addresseesOf,
  type CallsheetSummary,
  callsheetKey,
  callsheetSummary,
  type Day,
  describeReaders,
  sendAsSeen,
  type TextOutlook,
  textOutlook,
} from '@shootday/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useClient, useWorkspace } from '../react/hooks';
import { useStoppedPhones } from './use-stopped-phones';

export interface CallsheetSending {
  summary: CallsheetSummary;
  to: Audience;
  setTo(audience: Audience): void;
  /** How many people it would reach. */
  reach: number;
  /** Says who would read a message. */
  readers: string;
  texts: TextOutlook;
  /** Someone changed the sheet, or whom it affects, since this was opened. */
  changedMeanwhile: boolean;
  acceptChange(): void;
  args: ArgsOf<'callsheet.send'>;
}

/** The state of the form that sends the callsheet, for both apps. */
export function useCallsheetSending(day: Day, typedMessage: string): CallsheetSending {
  const [summary, content] = useMemo(() => {
    const affected = addresseesOf(day, { to: 'affected' }).map(({ booking }) => booking.id);
    return [callsheetSummary(day), `${callsheetKey(day)} ${affected}`];
  }, [day]);
  const [to, setTo] = useState(summary.usualAudience);
  const [seen, setSeen] = useState(content);
  const { serverUrl } = useClient().session;
  const settings = useWorkspace()?.settings;
  const message = useDeferredValue(typedMessage.trim() || undefined);
  const stoppedPhones = useStoppedPhones(day.shoot.id);
  const texts = useMemo(
    () => (settings ? textOutlook(settings, day, { to, message }, serverUrl, stoppedPhones) : { doubts: [] }),
    [settings, day, to, message, serverUrl, stoppedPhones],
  );
  const request = { to, message: typedMessage.trim() || undefined };
  const readerIds = addresseesOf(day, request).map(({ booking }) => booking.id);
  return {
    summary,
    to,
    setTo,
    reach: readerIds.length + summary.cancellations,
    readers: `It goes to ${to === 'everyone' ? to : describeReaders(day, readerIds)}, and stays on their page until you withdraw it.`,
    texts,
    changedMeanwhile: seen !== content,
    acceptChange: () => setSeen(content),
    args: { ...request, was: sendAsSeen(day, request) },
  };
}
