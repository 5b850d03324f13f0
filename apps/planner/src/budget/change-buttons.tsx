import { Center, Flex, Loader, Text } from '@mantine/core';
import {
  awaitsClient,
  BUDGET_TEXT,
  type BudgetChange,
  budgetMailProblem,
  type Decision,
  formatMoney,
  reversingAmount,
} from '@shootday/core';
import { fileName, overageTitle } from '@shootday/documents';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { StoredImage } from '../files/stored-image';
import { DialogButton } from '../kit/dialog-button';
import { LinkField } from '../kit/link-field';
import { Problem } from '../kit/problem';
import { QrCode } from '../kit/qr-code';
import { useAnswer } from '../kit/use-answer';
import { useDay } from '../shoots/day-context';
import { useDispatch, useMay } from '../sync/use-act';

function ClientLink({ id }: { id: string }): ReactNode {
  const { answer, error } = useAnswer<{ url: string }>(`budget-changes/${id}/client-link`);
  if (!answer) return error ? <Problem>{error}</Problem> : <Loader mx="auto" />;
  return (
    <>
      <Center>
        <QrCode url={answer.url} />
      </Center>
      <Text size="sm">{BUDGET_TEXT.aboutClientLink}</Text>
      <LinkField label="Link" url={answer.url} />
    </>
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
    <Flex gap={6} justify={{ sm: 'end' }} wrap={{ base: 'wrap', lg: 'nowrap' }} miw={150}>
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
          Overage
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
          <ClientLink id={id} />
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
