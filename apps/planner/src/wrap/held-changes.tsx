import { Button, Group } from '@mantine/core';
import { performOnServer } from '@shootday/client';
import { useClient, useTask } from '@shootday/client/react';
import { fieldLabel, type HeldAction, heldEnvelope, memberName, messageOf, sortBy, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { Problem } from '../kit/problem';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { useMay } from '../sync/use-act';

export function HeldChanges(): ReactNode {
  const client = useClient();
  const workspace = useLoadedWorkspace();
  const { shoot, heldActions } = useDay();
  const clock = useClock();
  const mayDecide = useMay('heldAction.dismiss');
  const { busy, error, run } = useTask();
  const all = sortBy(heldActions.all(), ({ order }) => order);
  const open = all.filter(({ status }) => status === 'held');
  const locked = shoot.status === 'locked';
  if (all.length === 0) return null;

  function decide(type: 'heldAction.apply' | 'heldAction.dismiss', items: HeldAction[]): Promise<void> {
    async function oneByOne(): Promise<void> {
      for (const { id, summary } of items)
        await performOnServer(client, step(type, { id }, shoot.id)).catch((failure) => {
          throw new Error(`${summary}: ${messageOf(failure)}`);
        });
    }
    // Together, so that a lock cannot fall between them. If that fails, one by one names the change at fault.
    const together = step(
      'batch',
      { summary: 'Apply the held changes', actions: items.map(({ id }) => step(type, { id })) },
      shoot.id,
    );
    return run(() => (items.length > 1 ? performOnServer(client, together).catch(oneByOne) : oneByOne()));
  }
  const buttons = (held: HeldAction): ReactNode => (
    <Group gap="xs" justify="end" wrap="nowrap">
      <Button
        size="xs"
        variant="default"
        aria-label={`Dismiss: ${held.summary}`}
        disabled={busy}
        onClick={() => decide('heldAction.dismiss', [held])}
      >
        Dismiss
      </Button>
      <Button
        size="xs"
        aria-label={`Apply: ${held.summary}`}
        disabled={locked || busy}
        onClick={() => decide('heldAction.apply', [held])}
      >
        Apply
      </Button>
    </Group>
  );
  return (
    <Section
      title={all.some(({ sentBack }) => sentBack) ? 'Held after a lock or a restore' : 'Arrived after the lock'}
      about={`In the order they arrived. ${locked && open.length > 0 ? 'Reopen the day to apply them.' : 'Each keeps its own author and time.'}`}
      actions={
        mayDecide &&
        !locked &&
        open.length > 1 && (
          <Button size="xs" loading={busy} onClick={() => decide('heldAction.apply', open)}>
            Apply all, in order
          </Button>
        )
      }
    >
      <Problem>{error}</Problem>
      <RecordList
        rows={all}
        columns={[
          { head: 'Order', width: 60, cell: ({ order }) => order + 1 },
          { head: 'Change', line: 'first', cell: ({ summary }) => summary },
          {
            head: 'By',
            cell: ({ actor }) => (actor.role === 'guest' ? 'A guest, by link' : memberName(workspace, actor.id)),
          },
          { head: 'Done', cell: (held) => clock(heldEnvelope(held).at) },
          { head: 'Arrived', cell: ({ arrivedAt }) => clock(arrivedAt) },
          {
            head: 'Status',
            right: true,
            cell: (held) => (mayDecide && held.status === 'held' ? buttons(held) : fieldLabel(held.status)),
          },
        ]}
      />
    </Section>
  );
}
