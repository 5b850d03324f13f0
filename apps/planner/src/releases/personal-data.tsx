import { Checkbox, Group, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedValue, useSet } from '@mantine/hooks';
import { useClient } from '@shootday/client/react';
import { count, type FoundPersonalData, PERSONAL_COLLECTIONS } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DownloadButton } from '../files/download-button';
import { DialogButton } from '../kit/dialog-button';
import { Problem } from '../kit/problem';
import { RecordList } from '../kit/record-list';
import { useAnswer } from '../kit/use-answer';

/** For someone who asks what is held on them, or asks to be forgotten. */
export function PersonalData(): ReactNode {
  const client = useClient();
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed.trim(), 200);
  const { answer, error, askAgain } = useAnswer<FoundPersonalData>(
    search.length < 2 ? undefined : `personal-data?${new URLSearchParams({ search })}`,
  );
  const ticked = useSet<string>();
  const rows =
    answer?.found.map((record) => ({ record, id: `${record.shootId}/${record.collection}/${record.id}` })) ?? [];
  const records = rows.flatMap(({ id, record }) => (ticked.has(id) ? record : []));
  const chosen = count(records.length, 'record');
  function tick(ids: string[], on: boolean): void {
    for (const id of ids) ticked[on ? 'add' : 'delete'](id);
  }
  return (
    <Stack>
      <TextInput
        label="Name, email or phone"
        description="Tick the records that are this person’s: two people may share a name."
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Problem>{error}</Problem>
      {answer && rows.length > 0 && (
        <Group gap="xs">
          <Checkbox
            label={answer.total > rows.length ? `The first ${rows.length} of ${answer.total}` : `All ${rows.length}`}
            mr="auto"
            checked={records.length === rows.length}
            onChange={({ target }) =>
              tick(
                rows.map(({ id }) => id),
                target.checked,
              )
            }
          />
          <DownloadButton
            disabled={records.length === 0}
            fileName="Personal data.zip"
            from={(api) => api.getBytes('personal-data/export', { records })}
          >
            Export
          </DownloadButton>
          <DialogButton
            label="Erase"
            color="red"
            variant="filled"
            disabled={records.length === 0}
            title={`Erase ${chosen} for good?`}
            confirm={`Erase ${chosen}`}
            onConfirm={() => client.api.post('personal-data/erase', { records }).then(askAgain)}
          >
            <Text>
              Their details, signatures, photos and release PDFs are destroyed. You will no longer have proof of what
              they agreed to.
            </Text>
            <Text>Paperwork that was already issued, mail that was sent, and backups are not changed.</Text>
          </DialogButton>
        </Group>
      )}
      <RecordList
        empty={answer && 'Nothing is held that matches.'}
        rows={rows}
        columns={[
          {
            head: 'Record',
            line: 'first',
            cell: ({ id, record }) => (
              <Checkbox
                label={record.about}
                checked={ticked.has(id)}
                onChange={({ target }) => tick([id], target.checked)}
              />
            ),
          },
          { head: 'Kind', width: 150, cell: ({ record }) => PERSONAL_COLLECTIONS[record.collection] },
          { head: 'Shoot', width: '30%', cell: ({ record }) => record.shoot },
        ]}
      />
    </Stack>
  );
}
