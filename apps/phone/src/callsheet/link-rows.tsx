import { useCallLink } from '@shootday/client/react';
import { awaitsHandText, CALLSHEET_TEXT, type CallRecipient, dateIn, formatDate } from '@shootday/core';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Row, useSheets, useShowToast } from '../kit';
import { useClock, useFromDay, useMay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';
import { openSms, shareOrCopy } from '../texts/text-apps';

/** Ways to get someone's page to them without mail. */
export function LinkRows({ person }: { person: CallRecipient }): ReactNode {
  const shoot = useFromDay((day) => day.shoot);
  const act = useAct();
  const attempt = useAttempt();
  const clock = useClock();
  const mayChange = useMay('callsheet.send');
  const showToast = useShowToast();
  const { close } = useSheets();
  const { booking, call, email, phone, send } = person;
  const { url, problem } = useCallLink(shoot.id, send);

  if (person.affected) {
    const issue = (): Promise<boolean> => act('callsheet.send', { to: [booking.id] }, { stay: true });
    return (
      mayChange &&
      !email &&
      !person.textTo && <Row icon={Link} title={CALLSHEET_TEXT.getLink} detail="To text or share" onPress={issue} />
    );
  }

  const when = `${clock(call.callTime)} on ${formatDate(dateIn(call.callTime, shoot.timeZone), 'short')}`;
  const news = call.off ? `at ${when} is CANCELLED` : `is ${when}`;
  const message = `${shoot.title}: the call for ${booking.personName} ${news}. Details and confirm: ${url}`;

  async function text(): Promise<void> {
    await openSms(phone ?? '', message);
    if (mayChange && send?.text && awaitsHandText(send))
      await act('callsheet.markTexted', { id: send.id, textId: send.text.id }, { stay: true });
  }

  async function share(): Promise<void> {
    if (!(await shareOrCopy(message))) return;
    close();
    showToast({ message: 'Their call and link are copied.' });
  }

  const offer = (work: () => Promise<unknown>): object =>
    url ? { onPress: () => attempt(work) } : { colour: 'soft', detail: problem };
  return (
    <>
      {!!phone && <Row icon={MessageSquare} title="Text their link" {...offer(text)} />}
      <Row icon={ShareIcon} title="Share their link" {...offer(share)} />
    </>
  );
}
