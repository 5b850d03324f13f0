import { useTimeCards, useWorkspace } from '@shootday/client/react';
import {
  cardStanding,
  cardsToApprove,
  cardsToSend,
  decimalHours,
  idsOf,
  isApproved,
  isOnPayroll,
  line,
  replyTo,
  sortBy,
  sum,
  TIME_CARD_TEXT,
  type TimeCard,
} from '@shootday/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useMoney } from '../budget/use-budget';
import { Button, ButtonRow, Row, Sheet, Stack, Text, useSheets } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { CardSheet } from './card-sheet';

const useWorkedCards = (): TimeCard[] => useTimeCards(useDay()).filter(isOnPayroll);
const wantsAnAnswer = (card: TimeCard): boolean =>
  cardStanding(card).tone === 'late' || (!!card.missing && card.gap !== 'out');

/** Mail and money take a second tap. */
function ConfirmSheet({ type, cards }: { type: 'timeCard.send' | 'timeCard.approve'; cards: TimeCard[] }): ReactNode {
  const act = useAct();
  const money = useMoney();
  const pay = cards.some((card) => card.pay) ? money.plain(sum(cards, (card) => card.pay?.total ?? 0)) : 'the hours';
  const [title, detail, label] =
    type === 'timeCard.send'
      ? [TIME_CARD_TEXT.send(cards.length), TIME_CARD_TEXT.aboutSending, 'Send']
      : [TIME_CARD_TEXT.approve(cards.length), TIME_CARD_TEXT.aboutApproving, `Approve ${pay}`];
  return (
    <Sheet
      title={`${title}?`}
      detail={detail}
      footer={
        <Button
          kind="solid"
          label={label}
          onPress={() => act(type, { ids: idsOf(cards), keys: cards.map(({ key }) => key) })}
        />
      }
    >
      <Stack padded>
        <Text kind="small" colour="soft">
          {cards.map(({ booking }) => booking.personName).join(', ')}
        </Text>
        {type === 'timeCard.send' && <LocalMailNote />}
      </Stack>
    </Sheet>
  );
}

function TimeCardsSheet(): ReactNode {
  const { open } = useSheets();
  const money = useMoney();
  const cards = useWorkedCards();
  const workspace = useWorkspace();
  const [toSend, toApprove] = [workspace ? cardsToSend(workspace, cards) : [], cardsToApprove(cards)];
  const buttons = (
    <ButtonRow>
      {toSend.length > 0 && (
        <Button
          grow
          label={TIME_CARD_TEXT.send(toSend.length)}
          onPress={() => open(<ConfirmSheet type="timeCard.send" cards={toSend} />)}
        />
      )}
      {toApprove.length > 0 && (
        <Button
          grow
          kind="solid"
          label={TIME_CARD_TEXT.approve(toApprove.length)}
          onPress={() => open(<ConfirmSheet type="timeCard.approve" cards={toApprove} />)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet title={TIME_CARD_TEXT.title} footer={useMay('timeCard.approve') && toApprove.length > 0 && buttons}>
      {sortBy(
        cards,
        (card) => -wantsAnAnswer(card),
        ({ gap }) => Number(gap === 'out'),
      ).map((card) => (
        <Row
          key={card.id}
          title={card.booking.personName}
          colour={wantsAnAnswer(card) ? 'amber' : undefined}
          detail={line(
            card.minutesWorked !== undefined && `${decimalHours(card.minutesWorked)} hours`,
            cardStanding(card).label,
          )}
          trailing={card.pay && <Text kind="strong">{money.plain(card.pay.total)}</Text>}
          onPress={() => open(<CardSheet id={card.id} />)}
        />
      ))}
    </Sheet>
  );
}

export function TimeCardsRow(): ReactNode {
  const { open } = useSheets();
  const cards = useWorkedCards();
  const figure = (label: string, { length }: TimeCard[]): string | false => length > 0 && `${length} ${label}`;
  if (cards.length === 0) return null;
  return (
    <Row
      icon={Clock}
      title={TIME_CARD_TEXT.title}
      colour={cards.some(wantsAnAnswer) ? 'amber' : undefined}
      detail={line(
        `${cards.filter(({ missing }) => !missing).length} of ${cards.length} complete`,
        figure(
          'disputed',
          cards.filter((card) => !isApproved(card) && replyTo(card)?.answer === 'disputed'),
        ),
        figure('approved', cards.filter(isApproved)),
      )}
      onPress={() => open(<TimeCardsSheet />)}
    />
  );
}
