import type { NotApplied } from '@shootday/client';
import { mayApplyAgain } from '@shootday/client';
import { useClashes, useClient, useLive, useShoots, useTask, useWorkspace } from '@shootday/client/react';
import { COMMON_TEXT, dateIn, dismissalOf, type Envelope, formatDate, line } from '@shootday/core';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { Button, Empty, HStack, List, Row, Screen, SectionHeading, SPACE, Stack, Text, TitleBar } from '../kit';
import { deviceClock } from '../shoots/shoot-context';

function useWhenAndWhere(): (action: Envelope) => string {
  const shoots = useShoots();
  const workspace = useWorkspace();
  return ({ at, shootId }) => {
    const shoot = shoots.find(({ id }) => id === shootId);
    const timeZone = shoot?.timeZone ?? workspace?.settings.timeZone ?? 'UTC';
    return line(`${formatDate(dateIn(at, timeZone), 'short')}, ${deviceClock(at, timeZone)}`, shoot?.title);
  };
}

function Version({ whose, text }: { whose: string; text: string }): ReactNode {
  return (
    <Text selectable>
      <Text kind="strong">{whose}: </Text>
      {text || '(blank)'}
    </Text>
  );
}

function RefusedRow({ entry, detail }: { entry: NotApplied; detail: string }): ReactNode {
  const client = useClient();
  const { error, run } = useTask();
  const clashes = useClashes(entry);
  const dismissal = useLive(() => dismissalOf(client.notices(), entry.action.id));
  return (
    <Row title={entry.summary} detail={detail}>
      <Text kind="small" colour={entry.status === 'held' && !dismissal ? 'amber' : 'red'}>
        {error ?? dismissal?.title ?? entry.message}
      </Text>
      {clashes.map(({ field, mine, theirs }) => (
        <Stack key={line(field, mine, theirs)} gap="xs" style={{ marginTop: SPACE.s }}>
          <Version whose="Theirs" text={theirs} />
          <Version whose="Yours" text={mine} />
        </Stack>
      ))}
      <HStack wrap style={{ marginTop: SPACE.s }}>
        {mayApplyAgain(entry) && (
          <Button label={COMMON_TEXT.applyAgain} kind="solid" onPress={() => run(() => client.applyAgain(entry))} />
        )}
        <Button label="Dismiss" onPress={() => run(() => client.dismiss(entry.key))} />
      </HStack>
    </Row>
  );
}

/** What this phone did that the server does not have: refused, held, or still to be sent. */
export function NotAppliedScreen(): ReactNode {
  const client = useClient();
  const notApplied = useLive(() => client.notApplied);
  const waiting = useLive(() => client.waiting);
  const whenAndWhere = useWhenAndWhere();
  const { busy, run } = useTask();
  const rows = [
    ...(notApplied.length > 0 ? ['Not applied', ...notApplied] : []),
    ...(waiting.length > 0 ? ['Waiting for signal', ...waiting] : []),
  ];
  return (
    <Screen
      header={<TitleBar title="Your changes" />}
      footer={<Button label="Sync now" busy={busy} onPress={() => run(() => client.refresh())} />}
    >
      <List
        items={rows}
        keyOf={(row) => (typeof row === 'string' ? row : row.key)}
        draw={(item) => {
          if (typeof item === 'string') return <SectionHeading title={item} />;
          const detail = whenAndWhere(item.action);
          return 'code' in item ? (
            <RefusedRow key={item.key} entry={item} detail={detail} />
          ) : (
            <Row title={item.summary} detail={detail} />
          );
        }}
        empty={<Empty icon={CloudCheck} title="Everything you did is on the server." />}
      />
    </Screen>
  );
}
