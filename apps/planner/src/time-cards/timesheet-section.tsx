import { Button, Checkbox, Group, Text } from '@mantine/core';
import { useTimeCards } from '@shootday/client/react';
import {
  cardNotes,
  cardStanding,
  decimalHours,
  formatMoney,
  idsOf,
  line,
  stillOnSite,
  sum,
  TIME_CARD_TEXT,
  type TimeCard,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { RecordList, TwoLines } from '../kit/record-list';
import { Section } from '../kit/section';
import { TONE_COLOURS } from '../kit/theme';
import { InDaysProject } from '../projects/in-days-project';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { BreaksButton } from './breaks-button';
import { ApproveButton, CardButton, SendButton } from './card-buttons';
import { RatesButton } from './rates-button';
import { TimeCell } from './time-cell';

function Tools({ cards }: { cards: TimeCard[] }): ReactNode {
  const day = useDay();
  const act = useAct();
  const { id, title, date } = day.shoot;
  const ids = idsOf(stillOnSite(day));
  return (
    <>
      {useMay('booking.checkOut') && ids.length > 0 && (
        <Button size="xs" variant="default" onClick={() => act('booking.checkOut', { ids })}>
          Check out everyone left ({ids.length})
        </Button>
      )}
      {['pdf', 'csv'].map((format) => (
        <DownloadButton
          key={format}
          aria-label={`${TIME_CARD_TEXT.title} as ${format.toUpperCase()}`}
          fileName={fileName(`${TIME_CARD_TEXT.title} ${title} ${date}`, format)}
          from={(api) => api.getBytes(`shoots/${id}/time-cards.${format}`)}
        >
          {format.toUpperCase()}
        </DownloadButton>
      ))}
      {useMay('timeCard.approve') && (
        <>
          <InDaysProject>
            <RatesButton bookings={cards.map(({ booking }) => booking)} />
          </InDaysProject>
          <SendButton cards={cards} />
          <ApproveButton cards={cards} />
        </>
      )}
    </>
  );
}

function Standing({ card }: { card: TimeCard }): ReactNode {
  const act = useAct();
  const { id, personName, absent = false, checkedInAt } = card.booking;
  const { label, tone } = cardStanding(card);
  const locked = !useMay('booking.markAbsent');
  if (!checkedInAt)
    return (
      <Checkbox
        size="xs"
        label="Absent"
        aria-label={`${personName}: absent`}
        checked={absent}
        disabled={locked}
        onChange={() => act('booking.markAbsent', { id, absent: !absent })}
      />
    );
  return (
    <TwoLines
      first={
        <Text span inherit c={card.gap === 'out' ? 'dimmed' : TONE_COLOURS[tone]}>
          {label}
        </Text>
      }
      second={cardNotes(card)}
    />
  );
}

export function TimesheetSection(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const cards = useTimeCards(day);
  const seesPay = useMay('timeCard.approve');
  const money = (amount: number): string => formatMoney(amount, day.shoot.currency);
  const total = sum(cards, ({ pay }) => pay?.total ?? 0);
  const overtime = ({ pay }: TimeCard): string | undefined =>
    pay?.overtime.map(({ minutes, factor }) => `${decimalHours(minutes)} at ${factor}×`).join(', ');
  const about = [
    'Hours are from in to out, less meals.',
    total > 0 && `Pay comes to ${money(total)}, as an estimate for payroll.`,
    day.shoot.status === 'locked' && 'To correct a time, reopen the day.',
  ];
  return (
    <Section
      id="times"
      title={TIME_CARD_TEXT.title}
      about={about.filter(Boolean).join(' ')}
      actions={<Tools cards={cards} />}
    >
      <RecordList
        empty="Nobody is booked."
        rows={cards}
        columns={[
          {
            head: 'Name',
            line: 'first',
            cell: ({ booking }) => (
              <TwoLines first={booking.personName} second={line(booking.role, booking.department)} />
            ),
          },
          { head: 'Call', width: 84, cell: ({ booking }) => clock(booking.callTime) },
          { head: 'In', width: 104, cell: ({ booking }) => <TimeCell booking={booking} field="checkedInAt" /> },
          { head: TIME_CARD_TEXT.meals, cell: (card) => <BreaksButton card={card} /> },
          { head: 'Out', width: 104, cell: ({ booking }) => <TimeCell booking={booking} field="checkedOutAt" /> },
          {
            head: 'Hours',
            right: true,
            cell: (card) => <TwoLines first={decimalHours(card.minutesWorked)} second={overtime(card)} />,
          },
          { head: 'Status', width: 140, cell: (card) => <Standing card={card} /> },
          ...(seesPay
            ? [
                {
                  head: 'Pay',
                  right: true,
                  cell: (card: TimeCard) =>
                    card.booking.checkedInAt && (
                      <Group gap="xs" justify="end" wrap="nowrap">
                        {card.pay && <b>{money(card.pay.total)}</b>}
                        <CardButton card={card} />
                      </Group>
                    ),
                },
              ]
            : []),
        ]}
      />
    </Section>
  );
}
