import {
  agreementLabel,
  type BudgetChange,
  categoryName,
  correctionOf,
  type Decision,
  line,
  PAYER_LABELS,
} from '@shootday/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HStack, Row, SPACE, Tag, Text, useSheets } from '../kit';
import { useDay, useMay } from '../shoots/shoot-context';
import { ChangeSheet } from './change-sheet';
import { useMoney } from './use-budget';

const styles = StyleSheet.create({ buttons: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });

export function ChangeRow({ change, waiting }: { change: BudgetChange; waiting?: 'request' | 'decision' }): ReactNode {
  const day = useDay();
  const { open } = useSheets();
  const { id, reason } = change;
  const amount = useMoney().signed(change.amount);
  const agreement = day.clientAgreements.get(id);
  const decidable = useMay('budgetChange.decide', { id, decision: 'approved' }) && waiting !== 'decision';
  const show = (confirming?: Decision): void => open(<ChangeSheet id={id} confirming={confirming} />);
  return (
    <>
      <Row
        title={`${amount} to ${categoryName(day, change)}`}
        detail={reason}
        trailing={
          waiting ? <Tag label="Waiting" colour="amber" /> : correctionOf(day, change) && <Tag label="Reversed" />
        }
        onPress={show}
      >
        <Text kind="smallStrong" colour={agreement ? (agreement.answer === 'agreed' ? 'green' : 'red') : 'soft'}>
          {line(`${PAYER_LABELS[change.payer]} pays`, agreement && agreementLabel(agreement))}
        </Text>
      </Row>
      {decidable && (
        <HStack style={styles.buttons}>
          <Button grow label="Reject" spoken={`Reject: ${reason}`} colour="red" onPress={() => show('rejected')} />
          <Button grow label="Approve" spoken={`Approve: ${reason}`} colour="green" onPress={() => show('approved')} />
        </HStack>
      )}
    </>
  );
}
