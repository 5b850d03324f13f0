import { Button, Group, Popover, Stack, Text } from '@mantine/core';
import { mayApplyAgain, type NotApplied, syncBanner } from '@shootday/client';
import { useClashes, useClient, useLive } from '@shootday/client/react';
import { COMMON_TEXT } from '@shootday/core';
import { type ReactNode, useSyncExternalStore } from 'react';
import { unsavedTextsOf } from '../kit/unsaved-text';
import { attempt } from './use-act';

function Refused({ entry }: { entry: NotApplied }): ReactNode {
  const client = useClient();
  const clashes = useClashes(entry);
  return (
    <div>
      <Text fw={600} size="sm">
        {entry.summary}
      </Text>
      <Text size="sm" c="dimmed">
        {entry.message}
      </Text>
      {clashes.map(({ field, mine, theirs }) => (
        <Text key={field + mine + theirs} size="sm" mt={4} style={{ whiteSpace: 'pre-wrap' }}>
          <b>Theirs:</b> {theirs || '(blank)'}
          <br />
          <b>Yours:</b> {mine || '(blank)'}
        </Text>
      ))}
      <Group gap="xs" mt={4}>
        {mayApplyAgain(entry) && (
          <Button size="compact-sm" onClick={() => attempt(() => client.applyAgain(entry))}>
            {COMMON_TEXT.applyAgain}
          </Button>
        )}
        <Button size="compact-sm" variant="default" onClick={() => client.dismiss(entry.key)}>
          Dismiss
        </Button>
      </Group>
    </div>
  );
}

export function SyncStatus(): ReactNode {
  const client = useClient();
  const banner = useLive(syncBanner);
  const notApplied = useLive(() => client.notApplied);
  const saving = useLive(() => client.waiting.length > 0);
  const texts = unsavedTextsOf(client);
  const unsaved = useSyncExternalStore(texts.subscribe, texts.any);
  if (!banner)
    return (
      <Text role="status" size="sm" c="dimmed">
        {saving ? 'Saving…' : unsaved ? 'Not saved yet' : 'Saved'}
      </Text>
    );
  return (
    <Popover width={380} shadow="md" trapFocus>
      <Popover.Target>
        <Button
          variant="light"
          size="compact-sm"
          fz={{ base: 'xs', sm: 'sm' }}
          color={notApplied.length > 0 ? 'red' : 'amber'}
        >
          {banner}
        </Button>
      </Popover.Target>
      <Popover.Dropdown mah="70vh" maw="96vw" style={{ overflow: 'auto' }}>
        <Stack>
          {notApplied.length === 0 && (
            <Text size="sm">Keep working. Your changes are kept here, and sent when the connection returns.</Text>
          )}
          {notApplied.map((entry) => (
            <Refused key={entry.key} entry={entry} />
          ))}
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
