import { Button, Flex, Stack, Text } from '@mantine/core';
import { useProject } from '@shootday/client/react';
import {
  awaitsClient,
  BUDGET_TEXT,
  type BudgetChange,
  budgetMailProblem,
  clientContacts,
  clientMailLabel,
  type Decision,
  formatMoney,
  line,
  overageName,
  reversingAmount,
} from '@shootday/core';
import { fileName, overageTitle } from '@shootday/documents';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { StoredImage } from '../files/stored-image';
import { DialogButton } from '../kit/dialog-button';
import { FetchedLink } from '../kit/fetched-link';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';

function MailButtons({ change }: { change: BudgetChange }): ReactNode {
  const act = useAct();
  const contacts = clientContacts(useProject(useDay().shoot.projectId));
  return (
    <Stack gap={6}>
      {contacts.map(({ id, name, role }) => (
        <Button
          key={id}
          variant="default"
          onClick={() => act('budgetChange.mailClient', { id: change.id, personId: id })}
        >
          {line(BUDGET_TEXT.mailTo(name), role)}
        </Button>
      ))}
      <Text size="sm" c="dimmed" role="status">
        {clientMailLabel(change) ?? (contacts.length > 0 ? BUDGET_TEXT.aboutMailing : BUDGET_TEXT.nobodyToMail)}
      </Text>
    </Stack>
  );
}

export function ChangeButtons({ change }: { change: BudgetChange }): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const { id, reason, receipt } = change;
  const mayAskClient = useMay('budgetChange.decide') && awaitsClient(day, change);
  const mayWithdraw = useMay('budgetChange.withdraw', { id });
  const mayDecide = useMay('budgetChange.decide', { id, decision: 'approved' });
  const mayReverse = useMay('budgetChange.reverse', { id });
  const mailProblem = budgetMailProblem(change);
  const signed = (amount: number): string => formatMoney(amount, day.shoot.currency, { signed: true });
  const asking = (label: string): { label: string; 'aria-label': string; title: string; confirm: string } => ({
    label,
    'aria-label': `${label}: ${reason}`,
    title: `${label} this change?`,
    confirm: `${label} ${signed(change.amount)}`,
  });
  const decide = (decision: Decision): Promise<unknown> => dispatch('budgetChange.decide', { id, decision });
  return (
    <Flex gap={6} justify={{ sm: 'end' }} wrap="wrap" miw={150}>
      {receipt && (
        <DialogButton label="Receipt" title={reason}>
          <StoredImage file={receipt} label={BUDGET_TEXT.receipt} style={{ width: '100%', minHeight: 200 }} />
        </DialogButton>
      )}
      {change.payer === 'client' && (
        <DownloadButton
          fileName={fileName(overageTitle(day.shoot, change), 'pdf')}
          from={(api) => api.getBytes(`budget-changes/${id}/overage.pdf`)}
        >
          {overageName(change)}
        </DownloadButton>
      )}
      {mailProblem && (
        <DialogButton
          label="Not mailed"
          title={reason}
          confirm={BUDGET_TEXT.mailAgain}
          onConfirm={() => dispatch('budgetChange.mailAgain', { id })}
        >
          <Text style={{ overflowWrap: 'anywhere' }}>{mailProblem}</Text>
        </DialogButton>
      )}
      {mayAskClient && (
        <DialogButton label={BUDGET_TEXT.askClient} title={BUDGET_TEXT.askClientToAgree}>
          <FetchedLink path={`budget-changes/${id}/client-link`} about={BUDGET_TEXT.aboutClientLink} />
          <MailButtons change={change} />
        </DialogButton>
      )}
      {mayWithdraw && (
        <DialogButton {...asking('Withdraw')} onConfirm={() => dispatch('budgetChange.withdraw', { id })}>
          <Text>{reason}</Text>
        </DialogButton>
      )}
      {mayDecide && (
        <Flex gap={6}>
          <DialogButton {...asking('Reject')} color="red" onConfirm={() => decide('rejected')}>
            <Text>{reason}</Text>
          </DialogButton>
          <DialogButton {...asking('Approve')} variant="filled" onConfirm={() => decide('approved')}>
            <Text>{reason}</Text>
          </DialogButton>
        </Flex>
      )}
      {mayReverse && (
        <DialogButton
          {...asking('Reverse')}
          confirm={BUDGET_TEXT.reverse}
          onConfirm={() => dispatch('budgetChange.reverse', { id })}
        >
          <Text>{BUDGET_TEXT.aboutReversing(signed(reversingAmount(change)))}</Text>
        </DialogButton>
      )}
    </Flex>
  );
}
