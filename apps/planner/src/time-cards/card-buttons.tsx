import { Button, Text } from '@mantine/core';
import { useProject } from '@shootday/client/react';
import {
  cardRoute,
  cardStanding,
  cardsToApprove,
  cardsToSend,
  count,
  expenseCategories,
  formatMoney,
  idsOf,
  isApproved,
  payLines,
  sum,
  TIME_CARD_TEXT,
  type TimeCard,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ChoiceSelect } from '../kit/choice-select';
import { DialogButton } from '../kit/dialog-button';
import { FetchedLink } from '../kit/fetched-link';
import { TONE_COLOURS } from '../kit/theme';
import { LocalMailNote } from '../members/local-mail-note';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch } from '../sync/use-act';

export function SendButton({ cards }: { cards: TimeCard[] }): ReactNode {
  const dispatch = useDispatch();
  const workspace = useLoadedWorkspace();
  const due = cardsToSend(workspace, cards);
  const label = TIME_CARD_TEXT.send(due.length);
  if (due.length === 0) return null;
  return (
    <DialogButton
      label={label}
      title={`${label}?`}
      confirm="Send"
      onConfirm={() => dispatch('timeCard.send', { ids: idsOf(due) })}
    >
      <Text size="sm">{TIME_CARD_TEXT.aboutSending}</Text>
      <Text size="xs" c="dimmed" style={{ whiteSpace: 'pre-line' }}>
        {due.map((card) => `${card.booking.personName}: ${cardRoute(workspace, card)?.to}`).join('\n')}
      </Text>
      <LocalMailNote />
    </DialogButton>
  );
}

/** The choice of a category, and the approval that uses it. */
function useApproval(cards: TimeCard[]): { field: ReactNode; confirm: string; onConfirm(): Promise<unknown> } {
  const { projectId, currency } = useDay().shoot;
  const project = useProject(projectId);
  const dispatch = useDispatch();
  const [categoryId, setCategoryId] = useState('');
  const choices = project?.projectCategories.size ? expenseCategories(project) : {};
  return {
    field: (
      <ChoiceSelect
        label="Category"
        description={TIME_CARD_TEXT.aboutApproving}
        blank="Crew or talent, by person"
        choices={choices}
        value={categoryId}
        onChange={({ target }) => setCategoryId(target.value)}
      />
    ),
    confirm: `Approve ${formatMoney(
      sum(cards, ({ pay }) => pay?.total ?? 0),
      currency,
    )}`,
    onConfirm: () => dispatch('timeCard.approve', { ids: idsOf(cards), categoryId: categoryId || undefined }),
  };
}

export function ApproveButton({ cards }: { cards: TimeCard[] }): ReactNode {
  const due = cardsToApprove(cards);
  const { field, ...approval } = useApproval(due);
  const label = TIME_CARD_TEXT.approve(due.length);
  const { length: unrated } = due.filter(({ pay }) => !pay);
  if (due.length === 0) return null;
  return (
    <DialogButton label={label} title={`${label}?`} variant="filled" {...approval}>
      {unrated > 0 && <Text size="sm">With no rate, only the hours of {count(unrated, 'card')} are approved.</Text>}
      {field}
    </DialogButton>
  );
}

export function CardButton({ card }: { card: TimeCard }): ReactNode {
  const { id: shootId, currency } = useDay().shoot;
  const act = useAct();
  const { field, ...approval } = useApproval([card]);
  const { id, booking, missing, record } = card;
  const { label, tone } = cardStanding(card);
  const isDue = !missing && !isApproved(card);
  return (
    <DialogButton
      label="Card"
      aria-label={`Card of ${booking.personName}`}
      size="compact-xs"
      title={booking.personName}
      {...(isDue && approval)}
    >
      <Text size="sm" fw={600} c={TONE_COLOURS[tone]}>
        {label}
      </Text>
      <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
        {payLines(card)
          .map(([label, amount]) => `${label}: ${formatMoney(amount, currency)}`)
          .join('\n')}
      </Text>
      <FetchedLink path={`shoots/${shootId}/time-cards/${id}/link`} about={TIME_CARD_TEXT.aboutLink} />
      {record?.approval && (
        <Button variant="default" onClick={() => act('timeCard.withdrawApproval', { id })}>
          {TIME_CARD_TEXT.withdraw}
        </Button>
      )}
      {isDue && field}
    </DialogButton>
  );
}
