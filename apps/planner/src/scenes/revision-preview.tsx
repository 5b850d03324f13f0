import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import { useClient, useTask } from '@shootday/client/react';
import { count, groupBy, line, type Project, projectScope, step } from '@shootday/core';
import { type Reading, scenesIn, scriptRevision, type Table } from '@shootday/formats';
import { type ReactNode, useMemo, useState } from 'react';
import { Problem } from '../kit/problem';

interface RevisionPreviewProps {
  name: string;
  table: Table;
  reading: Reading;
  project: Project;
  /** The day that it is imported into, which gets the added scenes. It may be only a part of the script. */
  shootId: string | undefined;
  onBack(): void;
  onDone(): void;
}

/** What a screenplay would add, change, renumber and omit. */
export function RevisionPreview({
  name,
  table,
  reading,
  project,
  shootId,
  onBack,
  onDone,
}: RevisionPreviewProps): ReactNode {
  const client = useClient();
  const { busy, error, run } = useTask();
  const [draftId] = useState(() => client.newId());
  const { changes, order } = useMemo(
    () => scriptRevision(project, scenesIn(table, reading), draftId),
    [project, table, reading, draftId],
  );
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const taken = changes.filter(({ id, kinds }) => ticks[id] ?? !(shootId && kinds.includes('Omitted')));
  const totals = [
    ...groupBy(
      taken.flatMap(({ kinds }) => kinds),
      String,
    ),
  ].map(([kind, { length }]) => `${length} ${kind.toLowerCase()}`);

  async function accept(): Promise<void> {
    const actions = [
      ...taken.flatMap(({ id, kinds, steps }) =>
        shootId && kinds.includes('Added') ? [...steps, step('scene.move', { id, toShootId: shootId })] : steps,
      ),
      step('scene.reorder', {
        ids: order.filter((id) => project.scenes.get(id) || taken.some((change) => change.id === id)),
      }),
      step('import.check', {}),
    ];
    await client.dispatch(step('batch', { summary: `Import ${name}`, actions }, projectScope(project.details.id)));
    onDone();
  }
  return (
    <Stack gap="sm" mah="calc(92dvh - 80px)">
      <Stack gap={6} p={4} style={{ overflow: 'auto' }}>
        {changes.map((change) => (
          <Checkbox
            key={change.id}
            checked={taken.includes(change)}
            label={
              <>
                <b>{change.kinds.join(', ')}:</b> {change.name}
                {change.was && `, which was ${change.was}`}
                {change.isShot && <b> · Already shot, in whole or part</b>}
              </>
            }
            onChange={({ target }) => setTicks({ ...ticks, [change.id]: target.checked })}
          />
        ))}
      </Stack>
      <Problem>{error}</Problem>
      <Group gap="sm">
        <Text role="status" size="sm" mr="auto">
          {changes.length > 0
            ? line(...totals, project.scenes.size > 0 && 'Scenes keep their days and shots')
            : `All ${count(reading.rows.length, 'scene is', 'scenes are')} already here.`}
        </Text>
        <Button variant="default" onClick={onBack}>
          Another file
        </Button>
        <Button autoFocus loading={busy} disabled={taken.length === 0} onClick={() => run(accept)}>
          Import {count(taken.length, 'scene')}
        </Button>
      </Group>
    </Stack>
  );
}
