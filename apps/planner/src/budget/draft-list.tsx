import { Button, Flex } from '@mantine/core';
import { BUDGET_TEXT, formatMoney, overageDrafts } from '@shootday/core';
import type { ReactNode } from 'react';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { RequestButton } from './request-button';

export function DraftList(): ReactNode {
  const day = useDay();
  const act = useAct();
  const drafts = overageDrafts(day);
  const mayRequest = useMay('budgetChange.request');
  if (drafts.length === 0 || !mayRequest) return null;
  return (
    <Section title="Drafts" about="Time that the client cost. Submit a draft to charge for it.">
      <RecordList
        rows={drafts}
        columns={[
          { head: 'Reason', line: 'first', cell: ({ reason }) => reason },
          {
            head: 'Estimate',
            right: true,
            cell: ({ amount }) => (amount ? formatMoney(amount, day.shoot.currency) : BUDGET_TEXT.notPriced),
          },
          {
            head: 'Actions',
            line: 'last',
            right: true,
            cell: (draft) => (
              <Flex gap={6} justify={{ sm: 'end' }}>
                <Button
                  size="xs"
                  variant="default"
                  aria-label={`Discard: ${draft.reason}`}
                  onClick={() => act('delay.discardDraft', { id: draft.id })}
                >
                  Discard
                </Button>
                <RequestButton key={`${draft.reason} ${draft.amount}`} draft={draft} />
              </Flex>
            ),
          },
        ]}
      />
    </Section>
  );
}
