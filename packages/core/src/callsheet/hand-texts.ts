import type { Step } from '../actions/envelope';
import { step } from '../actions/step';
import type { WorkspaceSettings } from '../members/workspace';
import { sortBy } from '../records/lists';
import type { Day } from '../records/scopes';
import { callText } from './call-text';
import { awaitsHandText, type CallsheetSend } from './callsheet-send';
import { isTextObsolete } from './cancellations';

/** A text that waits for a member to send it from their own phone. */
export interface HandText {
  /** The record that its link opens. */
  id: string;
  name: string;
  phone: string;
  /** It is of no use without its link, so it waits for a connection. */
  needsLink?: true;
  /** With no signal there is no link. */
  body(url: string | undefined): string;
  /** Records that it has gone. */
  done: Step;
}

function callByHand(settings: WorkspaceSettings, day: Day, send: CallsheetSend): HandText {
  const { id, personName: name = 'Someone', textTo: phone = '', text } = send;
  const done = step('callsheet.markTexted', { id, textId: text?.id ?? id });
  return { id, name, phone, done, body: (url) => callText(settings, day, send, url) };
}

export function sendsToTextByHand(day: Day): CallsheetSend[] {
  return day.callsheetSends.all().filter((send) => awaitsHandText(send) && !isTextObsolete(day, send));
}

export function callsByHand(settings: WorkspaceSettings, day: Day): HandText[] {
  return sortBy(
    sendsToTextByHand(day),
    ({ call }) => call.callTime,
    ({ personName = '' }) => personName,
  ).map((send) => callByHand(settings, day, send));
}
