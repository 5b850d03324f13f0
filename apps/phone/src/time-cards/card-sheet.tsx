import { useClient, useTimeCards } from '@shootday/client/react';
import {
  cardNotes,
  cardStanding,
  decimalHours,
  describeMeals,
  isApproved,
  isMinor,
  line,
  othersWithoutAMeal,
  payLines,
  startingBreaks,
  TIME_CARD_TEXT,
  type TimeCard,
  typedBreaks,
} from '@shootday/core';
import QrIcon from 'lucide-react-native/icons/qr-code';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useMoney } from '../budget/use-budget';
import { Button, Fact, FormField, Row, Sheet, Stack, Text, TickBox, useSchemaForm, useSheets } from '../kit';
import { LinkCode } from '../links/link-code';
import { useClock, useDay, useMay, useShootId } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

function BreaksSheet({ card }: { card: TimeCard }): ReactNode {
  const day = useDay();
  const act = useAct();
  const form = useSchemaForm(typedBreaks(day, card), startingBreaks(card, useClock()));
  const [forAll, setForAll] = useState(false);
  const others = othersWithoutAMeal(day, card);
  const save = form.handleSubmit((breaks) =>
    act('booking.logBreaks', { ...breaks, ids: [card.id, ...(forAll ? others : [])] }),
  );
  return (
    <Sheet title={card.booking.personName} footer={<Button kind="solid" label="Save" onPress={save} />}>
      <Stack padded gap="m">
        <FormField form={form} name="meals" label={TIME_CARD_TEXT.meals} />
        <Text kind="small" colour="soft">
          {TIME_CARD_TEXT.aboutMeals}
        </Text>
        {isMinor(card.booking) && (
          <>
            <FormField form={form} name="schoolMinutes" label={TIME_CARD_TEXT.school} />
            <FormField form={form} name="restMinutes" label={TIME_CARD_TEXT.rest} />
          </>
        )}
        {others.length > 0 && (
          <TickBox label={TIME_CARD_TEXT.sameFor(others.length)} value={forAll} onChange={setForAll} />
        )}
      </Stack>
    </Sheet>
  );
}

function CardLinkSheet({ card: { id, booking } }: { card: TimeCard }): ReactNode {
  const { api } = useClient();
  const shootId = useShootId();
  return (
    <Sheet title={booking.personName} detail={TIME_CARD_TEXT.aboutLink}>
      <Stack padded>
        <LinkCode ask={() => api.get(`shoots/${shootId}/time-cards/${id}/link`)} />
      </Stack>
    </Sheet>
  );
}

export function CardSheet({ id }: { id: string }): ReactNode {
  const { open } = useSheets();
  const act = useAct();
  const clock = useClock();
  const money = useMoney();
  const producer = useMay('timeCard.approve');
  const mayLog = useMay('booking.logBreaks');
  const card = useTimeCards(useDay()).find((each) => each.id === id);
  if (!card) return <Sheet title="This person has no time card." />;

  const { booking, missing, gap, pay, record } = card;
  const { callTime, checkedInAt, checkedOutAt } = booking;
  const approve = pay ? `Approve ${money.plain(pay.total)}` : 'Approve the hours';
  return (
    <Sheet
      title={booking.personName}
      detail={line(cardStanding(card).label, cardNotes(card))}
      footer={
        producer &&
        !missing &&
        !isApproved(card) && (
          <Button kind="solid" label={approve} onPress={() => act('timeCard.approve', { ids: [id] })} />
        )
      }
    >
      <Fact name="Call" value={clock(callTime)} />
      <Fact name="In" value={checkedInAt ? clock(checkedInAt) : '–'} />
      <Row
        title={
          gap === 'meal'
            ? TIME_CARD_TEXT.whenDidTheyEat
            : isMinor(booking)
              ? 'Meals, school and rest'
              : TIME_CARD_TEXT.meals
        }
        colour={mayLog && checkedInAt ? 'accent' : undefined}
        detail={describeMeals(card, clock)}
        onPress={mayLog && checkedInAt ? () => open(<BreaksSheet card={card} />) : undefined}
      />
      <Fact name="Out" value={checkedOutAt ? clock(checkedOutAt) : '–'} />
      <Fact name="Hours" value={decimalHours(card.minutesWorked) || '–'} />
      {payLines(card).map(([label, amount]) => (
        <Fact key={label} name={label} value={money.plain(amount)} />
      ))}
      {producer && (
        <Row
          icon={QrIcon}
          title="Show them their card"
          detail="By QR code or link"
          onPress={() => open(<CardLinkSheet card={card} />)}
        />
      )}
      {!!record?.approval && (
        <Row icon={Undo} title={TIME_CARD_TEXT.withdraw} onPress={() => act('timeCard.withdrawApproval', { id })} />
      )}
    </Sheet>
  );
}
