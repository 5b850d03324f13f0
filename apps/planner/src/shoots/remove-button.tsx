import { Checkbox, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useWorkspace } from '@shootday/client/react';
import { callOffOutlook, dayLabel, hasCallsOut, plainLine, step } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useLocation } from 'wouter';
import { Warnings } from '../callsheet/warnings';
import { DialogButton } from '../kit/dialog-button';
import { Problem } from '../kit/problem';
import { useDispatch } from '../sync/use-act';
import { useDay } from './day-context';

const STILL_COMING = 'Calls have gone out. Unless you call the day off, people will still come.';

export function RemoveShootButton(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const [, navigate] = useLocation();
  const [tellThem, setTellThem] = useState(true);
  const title = plainLine(day.shoot.title, dayLabel(day.shoot));
  const settings = useWorkspace()?.settings;
  const callOff = hasCallsOut(day) ? callOffOutlook(day, settings) : undefined;
  const callsOff = callOff !== undefined && tellThem;
  async function remove(): Promise<void> {
    const actions = [...(callsOff ? [step('callsheet.callOff', {})] : []), step('shoot.discard', {})];
    await dispatch('batch', { summary: `${callsOff ? 'Call off and remove' : 'Remove'} ${title}`, actions });
    navigate('/shoots');
    notifications.show({ message: `Removed ${title}. Archive can bring it back.`, autoClose: 10_000 });
  }
  return (
    <DialogButton
      variant="light"
      color="red"
      size="sm"
      label="Remove this shoot"
      title={`Remove ${title}?`}
      confirm={callsOff ? 'Call off and remove' : 'Remove'}
      onConfirm={remove}
    >
      <Text size="sm">It leaves the lists, its project and every phone. Archive, under Shoots, can bring it back.</Text>
      {callOff && (
        <>
          <Checkbox label={callOff.label} checked={tellThem} onChange={({ target }) => setTellThem(target.checked)} />
          {tellThem ? <Warnings warnings={callOff.warnings} /> : <Problem>{STILL_COMING}</Problem>}
        </>
      )}
    </DialogButton>
  );
}

export function DeleteShootButton(): ReactNode {
  const day = useDay();
  const dispatch = useDispatch();
  const [, navigate] = useLocation();
  return (
    <DialogButton
      variant="light"
      color="red"
      size="sm"
      label="Delete for good"
      title={`Delete ${day.shoot.title} for good?`}
      confirm="Delete"
      onConfirm={() => dispatch('shoot.remove', {}).then(() => navigate('/shoots?view=archive'))}
    >
      <Text size="sm">
        It leaves Archive, and its people’s links stop working. The server keeps their details until an owner erases
        them.
      </Text>
      {hasCallsOut(day) && <Problem>{STILL_COMING}</Problem>}
    </DialogButton>
  );
}
