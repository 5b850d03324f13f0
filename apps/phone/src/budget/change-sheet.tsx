import { useClient, useWorkspace } from '@shootday/client/react';
import {
  agreementLabel,
  awaitsClient,
  BUDGET_TEXT,
  type BudgetChange,
  budgetMailProblem,
  categoryName,
  clientContacts,
  clientMailLabel,
  type Decision,
  line,
  memberName,
  overageName,
  PAYER_LABELS,
  reversingAmount,
} from '@shootday/core';
import { fileName, overageTitle } from '@shootday/documents';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import QrIcon from 'lucide-react-native/icons/qr-code';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StoredImage } from '../files/stored-image';
import { Button, ButtonRow, Row, Sheet, Stack, Text, useSheets } from '../kit';
import { LinkCode } from '../links/link-code';
import { presentFile } from '../platform/pdf';
import { useClock, useDay, useDaysProject, useMay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';
import { useBudget, useMoney } from './use-budget';

function ClientLinkSheet({ change }: { change: BudgetChange }): ReactNode {
  const { api } = useClient();
  const act = useAct();
  const contacts = clientContacts(useDaysProject());
  return (
    <Sheet title={BUDGET_TEXT.askClient} detail={`${useMoney().signed(change.amount)}: ${change.reason}`}>
      <Stack padded>
        <LinkCode ask={() => api.get(`budget-changes/${change.id}/client-link`)} />
        <Text kind="small" colour="soft" align="center">
          {BUDGET_TEXT.aboutClientLink}
        </Text>
      </Stack>
      {contacts.map(({ id, name, role }) => (
        <Row
          key={id}
          icon={Mail}
          title={BUDGET_TEXT.mailTo(name)}
          detail={line(role, BUDGET_TEXT.aboutMailing)}
          onPress={() => act('budgetChange.mailClient', { id: change.id, personId: id })}
        />
      ))}
    </Sheet>
  );
}

function ReverseSheet({ change }: { change: BudgetChange }): ReactNode {
  const act = useAct();
  const { id, reason } = change;
  const correction = useMoney().signed(reversingAmount(change));
  return (
    <Sheet
      title="Reverse the decision?"
      detail={reason}
      footer={
        <Button kind="solid" label={`Reverse it: ${correction}`} onPress={() => act('budgetChange.reverse', { id })} />
      }
    >
      <Stack padded>
        <Text>{BUDGET_TEXT.aboutReversing(correction)}</Text>
      </Stack>
    </Sheet>
  );
}

function ChangeActions({ change }: { change: BudgetChange }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const attempt = useAttempt();
  const { open } = useSheets();
  const { id } = change;
  const mayAskClient = useMay('budgetChange.decide') && awaitsClient(day, change);
  const mayWithdraw = useMay('budgetChange.withdraw', { id });
  const mayReverse = useMay('budgetChange.reverse', { id });
  const mailProblem = budgetMailProblem(change);
  const sharePdf = async (): Promise<void> =>
    presentFile(
      await client.api.getBytes(`budget-changes/${id}/overage.pdf`),
      fileName(overageTitle(day.shoot, change), 'pdf'),
      'share',
    );
  return (
    <>
      {!!mailProblem && (
        <Row
          icon={Mail}
          title={BUDGET_TEXT.mailAgain}
          detail={mailProblem}
          onPress={() => act('budgetChange.mailAgain', { id })}
        />
      )}
      {mayAskClient && (
        <Row
          icon={QrIcon}
          title={BUDGET_TEXT.askClientToAgree}
          detail={clientMailLabel(change) ?? 'By QR code, link or mail'}
          onPress={() => open(<AwaitingClient change={change} />)}
        />
      )}
      {change.payer === 'client' && (
        <Row icon={FileText} title="Share the overage PDF" onPress={() => attempt(sharePdf)} />
      )}
      {mayWithdraw && (
        <Row icon={Undo} title="Withdraw the request" onPress={() => act('budgetChange.withdraw', { id })} />
      )}
      {mayReverse && (
        <Row icon={Undo} title={BUDGET_TEXT.reverse} onPress={() => open(<ReverseSheet change={change} />)} />
      )}
    </>
  );
}

/** Shows the QR code until the client's answer arrives. */
function AwaitingClient({ change }: { change: BudgetChange }): ReactNode {
  return useDay().clientAgreements.get(change.id) ? (
    <ChangeSheet id={change.id} />
  ) : (
    <ClientLinkSheet change={change} />
  );
}

/** With `confirming`, it asks for the second tap that money needs. */
export function ChangeSheet({ id, confirming }: { id: string; confirming?: Decision }): ReactNode {
  const day = useDay();
  const workspace = useWorkspace();
  const act = useAct();
  const clock = useClock();
  const money = useMoney();
  const { changes, categories, waiting } = useBudget();
  const mayDecide = useMay('budgetChange.decide', { id, decision: 'approved' });
  const change = changes.find((each) => each.id === id);
  if (!change || !workspace) return <Sheet title="This request was withdrawn." />;

  const { status, decidedAt, receipt } = change;
  const amount = money.signed(change.amount);
  const actual = categories.find((category) => category.id === change.categoryId)?.actual ?? 0;
  const agreement = day.clientAgreements.get(id);
  const deciding = waiting.get(id) === 'decision';
  const decide = (decision: Decision): Promise<boolean> => act('budgetChange.decide', { id, decision });
  const buttons = (
    <ButtonRow long>
      {confirming !== 'approved' && (
        <Button
          grow
          kind={confirming && 'solid'}
          colour="red"
          label={`Reject ${amount}`}
          onPress={() => decide('rejected')}
        />
      )}
      {confirming !== 'rejected' && (
        <Button grow kind="solid" label={`Approve ${amount}`} onPress={() => decide('approved')} />
      )}
    </ButtonRow>
  );
  return (
    <Sheet title={`${amount} to ${categoryName(day, change)}`} footer={mayDecide && !deciding && buttons}>
      <Row title={change.overageNumber ? overageName(change) : 'Reason'}>
        <Text>{change.reason}</Text>
        {!!change.lines && (
          <Text kind="small" colour="soft">
            {line(
              ...change.lines.map((each) => `${each.description} ${money.plain(each.amount)}`),
              !!change.markupPercent && `Markup ${change.markupPercent}%`,
            )}
          </Text>
        )}
      </Row>
      <Row
        title={`${PAYER_LABELS[change.payer]} pays`}
        detail={line(change.payerNote, agreement && `${agreementLabel(agreement)}, ${clock(agreement.answeredAt)}`)}
      />
      <Row
        title={
          decidedAt
            ? `${status === 'approved' ? 'Approved' : 'Rejected'} by ${memberName(workspace, change.decidedBy)}, ${clock(decidedAt)}`
            : deciding
              ? 'Your decision is waiting to be sent'
              : `If approved: ${money.plain(actual)} becomes ${money.plain(actual + change.amount)}`
        }
        detail={BUDGET_TEXT.askedBy(memberName(workspace, change.requestedBy), clock(change.requestedAt))}
      />
      {!confirming && !deciding && <ChangeActions change={change} />}
      {!!receipt && (
        <Stack padded>
          <StoredImage file={receipt} label={BUDGET_TEXT.receipt} style={{ width: '100%', aspectRatio: 1 }} />
        </Stack>
      )}
    </Sheet>
  );
}
