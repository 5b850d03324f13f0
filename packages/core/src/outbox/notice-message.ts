import type { PhoneMessage } from '../deliveries/push';
import { isolateNames } from '../text';
import { HOUR, toMs } from '../time';
import { NOTICE_KINDS } from './kinds';
import type { Notice } from './notice';

export type NoticeScreen = (typeof NOTICE_KINDS)[Notice['kind']]['screen'];

/** Where a tap on a notice leads. "Not applied" and the list of shoots belong to no shoot. */
function pathOf({ kind, shootId, subjectId }: Notice): string {
  const { screen } = NOTICE_KINDS[kind];
  return screen === 'not-applied' || !shootId
    ? screen
    : `shoots/${shootId}/${screen}${subjectId ? `?open=${subjectId}` : ''}`;
}

/** A notice as it shows outside the app, where anyone nearby can read it. */
export function noticeMessage(notice: Notice): PhoneMessage {
  const { id, kind, title, body } = notice;
  // An announcement is all in its sender's words.
  const shown = kind === 'announcement' ? { title, body } : { title: isolateNames(title), body: isolateNames(body) };
  return { id, ...shown, path: pathOf(notice), ...NOTICE_KINDS[kind].onLockScreen };
}

/** A device shows each key once. A replaced notice has a new one, except that confirmations share one for an hour. */
export function noticeKey({ id, kind, at }: Notice): string {
  return `${id}/${kind === 'callsheet_confirmed' ? Math.floor(toMs(at) / HOUR) : at}`;
}
