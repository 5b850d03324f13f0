import { Text } from '@mantine/core';
import { useIsOneOf } from '@shootday/client/react';
import { describeCurrencyChange, PRODUCERS } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../kit/confirm-dialog';
import { CurrencySelect } from '../kit/selects';
import { useDispatch } from '../sync/use-act';
import { useDay } from './day-context';

export function CurrencyField(): ReactNode {
  const { id, currency } = useDay().shoot;
  const dispatch = useDispatch();
  const mayChange = useIsOneOf(PRODUCERS);
  const [chosen, choose] = useState<string | null>(null);
  return (
    <>
      <CurrencySelect
        value={currency}
        readOnly={!mayChange}
        description={mayChange ? undefined : 'Only a producer can change it.'}
        // The focus comes back here from the question.
        openOnFocus={false}
        onChange={choose}
      />
      {chosen && (
        <ConfirmDialog
          opened
          title={`Change the currency to ${chosen}?`}
          confirm={`Change to ${chosen}`}
          onConfirm={() => dispatch('shoot.edit', { id, set: { currency: chosen } })}
          onClose={() => choose(null)}
        >
          <Text size="sm">{describeCurrencyChange(currency, chosen)}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
