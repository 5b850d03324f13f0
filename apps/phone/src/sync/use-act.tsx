import type { Receipt } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { type ActionType, type ArgsOf, openTake, step } from '@shootday/core';
import { selectionAsync } from 'expo-haptics';
import Clock from 'lucide-react-native/icons/clock-arrow-down';
import { useCallback } from 'react';
import { type ToastContent, useSheets, useShowToast } from '../kit';
import { useShootId } from '../shoots/shoot-context';
import { RetimeSheet, useAttempt, useUndo } from './take-back';

/** Resolves to whether the action was applied. The sheet that it came from closes then, unless `stay`. `followUp` is offered beside Undo. */
export type Act = <Type extends ActionType>(
  type: Type,
  args: ArgsOf<Type>,
  options?: { stay?: boolean; followUp?: { label: string; onPress(receipt: Receipt): void } },
) => Promise<boolean>;

/** Does something to the open shoot, and shows it with its Undo, or shows why it was refused. */
export function useAct(): Act {
  const client = useClient();
  const shootId = useShootId();
  const sheets = useSheets();
  const showToast = useShowToast();
  const attempt = useAttempt();
  const undo = useUndo();

  return useCallback<Act>(
    (type, args, { stay, followUp } = {}) =>
      attempt(async () => {
        const saved = client.dispatch(step(type, args, shootId));
        const receipt: Receipt = await (stay ? saved : sheets.closeAfter(saved));
        const buttons: ToastContent['buttons'] = followUp
          ? [{ ...followUp, onPress: () => followUp.onPress(receipt) }]
          : [];
        if (receipt.timed)
          buttons.push({
            label: 'It happened earlier',
            icon: Clock,
            iconOnly: true,
            onPress: () => sheets.open(<RetimeSheet receipt={receipt} />),
          });
        if (receipt.undoable) buttons.push({ label: 'Undo', onPress: () => undo(receipt) });
        showToast({ message: receipt.summary, buttons });

        const day = client.day(shootId);
        // It rejects on a phone with no vibration motor, which is harmless.
        if (day && !openTake(day)) selectionAsync().catch(() => undefined);
      }),
    [client, shootId, sheets, showToast, attempt, undo],
  );
}
