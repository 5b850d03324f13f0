import { ActionIcon, Button, Group, Menu } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import {
  ANNOUNCEMENT_TEXT,
  CALLSHEET_TEXT,
  type CallsheetSummary,
  count,
  mayRemind,
  minutesBetween,
  REMINDER_MINUTES,
  slipOffer,
} from '@shootday/core';
import { BellRing, CalendarX, ClockArrowUp, Ellipsis, Megaphone, Send } from 'lucide-react';
import { type ReactNode, use } from 'react';
import { TellForm } from '../announcements/tell-form';
import { useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { BackOnForm, CallOffForm } from './call-off-forms';
import { DialogContext } from './dialog';
import { MoveCallsForm } from './move-calls-form';
import { RemindForm, SendForm } from './send-forms';

const loudIf = (isNext: boolean): string => (isNext ? 'filled' : 'default');

/** The one loud button is the next step: to send what is new, or else to remind. */
export function Toolbar({
  summary: { people, latest, isDraft, sendTitle, reach },
  onSent,
}: {
  summary: CallsheetSummary;
  onSent(): void;
}): ReactNode {
  const day = useDay();
  const act = useAct();
  const now = useNow();
  const show = use(DialogContext);
  const offer = slipOffer(day, now);
  const [locked, calledOff] = [!useMay('callsheet.send'), day.shoot.calledOff !== undefined];
  const closed = locked || people.length + reach.everyone === 0;
  const hasNews = isDraft || reach.affected > 0;
  const isJustSent = latest && minutesBetween(latest.issuedAt, now) < REMINDER_MINUTES;
  const opening = (title: string, content: ReactNode): object => ({ onClick: () => show({ title, content }) });
  return (
    <Group gap="xs">
      <Button
        {...(offer ? { variant: 'outline', color: 'amber' } : { variant: 'default' })}
        leftSection={<ClockArrowUp size={16} />}
        disabled={closed || calledOff || people.length === 0}
        {...opening(CALLSHEET_TEXT.moveCalls, <MoveCallsForm offer={offer} />)}
      >
        {offer
          ? `Move ${count(offer.bookingIds.length, 'call')} ${offer.minutes} min later?`
          : CALLSHEET_TEXT.moveCalls}
      </Button>
      <Button
        variant="default"
        leftSection={<Megaphone size={16} />}
        disabled={locked}
        {...opening(ANNOUNCEMENT_TEXT.title, <TellForm />)}
      >
        {ANNOUNCEMENT_TEXT.title}
      </Button>
      {latest && (
        <Button
          variant={loudIf(!hasNews && !calledOff && !isJustSent && people.some((person) => mayRemind(person, now)))}
          leftSection={<BellRing size={16} />}
          disabled={closed}
          {...opening(CALLSHEET_TEXT.remind, <RemindForm />)}
        >
          {CALLSHEET_TEXT.remind}
        </Button>
      )}
      {calledOff ? (
        <>
          <Button
            variant={loudIf(reach.affected === 0)}
            disabled={locked}
            {...opening(CALLSHEET_TEXT.putDayBackOn, <BackOnForm />)}
          >
            {CALLSHEET_TEXT.putBackOn}
          </Button>
          {reach.affected > 0 && (
            <Button disabled={closed} onClick={() => act('callsheet.send', { to: 'affected' })}>
              {CALLSHEET_TEXT.tellMore(reach.affected)}
            </Button>
          )}
        </>
      ) : (
        <>
          <Button
            variant={loudIf(hasNews)}
            leftSection={<Send size={16} />}
            disabled={closed}
            {...opening(sendTitle, <SendForm onSent={onSent} />)}
          >
            Send
          </Button>
          <Menu position="bottom-end">
            <Menu.Target>
              <ActionIcon variant="default" size="input-sm" aria-label="More for this callsheet" disabled={locked}>
                <Ellipsis size={16} />
              </ActionIcon>
            </Menu.Target>
            <Menu.Dropdown>
              <Menu.Item
                c="red"
                leftSection={<CalendarX size={16} />}
                {...opening(CALLSHEET_TEXT.callOff, <CallOffForm />)}
              >
                {CALLSHEET_TEXT.callOff}
              </Menu.Item>
            </Menu.Dropdown>
          </Menu>
        </>
      )}
    </Group>
  );
}
