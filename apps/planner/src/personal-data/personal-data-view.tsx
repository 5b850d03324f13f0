import { Checkbox, EmptyState, Group, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedValue, useSet } from '@mantine/hooks';
import { useClient } from '@shootday/client/react';
import { count, type FoundPersonalData, type FoundRecord, personalRecordKey, personalRecordKind } from '@shootday/core';
import { UserSearch } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { DownloadButton } from '../files/download-button';
import { DialogButton } from '../kit/dialog-button';
import { Problem } from '../kit/problem';
import { RecordList } from '../kit/record-list';
import { Section } from '../kit/section';
import { useAnswer } from '../kit/use-answer';

interface FoundListProps {
  records: FoundRecord[];
  isTicked(record: FoundRecord): boolean;
  tick(records: FoundRecord[], on: boolean): void;
}

function FoundList({ records, isTicked, tick }: FoundListProps): ReactNode {
  return (
    <RecordList
      rows={records.map((record) => ({ record, id: personalRecordKey(record) }))}
      columns={[
        {
          head: 'Record',
          line: 'first',
          cell: ({ record }) => (
            <Checkbox
              label={record.about}
              description={record.note}
              checked={isTicked(record)}
              onChange={({ target }) => tick([record], target.checked)}
            />
          ),
        },
        { head: 'Kind', width: 280, cell: ({ record }) => personalRecordKind(record) },
        { head: 'Shoot', width: '30%', cell: ({ record }) => record.shoot },
      ]}
    />
  );
}

/** For someone who asks what is held on them, or asks to be forgotten. */
export function PersonalDataView(): ReactNode {
  const client = useClient();
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed.trim(), 200);
  const { answer, error, askAgain } = useAnswer<FoundPersonalData>(
    search.length < 2 ? undefined : `personal-data?${new URLSearchParams({ search })}`,
  );
  const ticked = useSet<string>();
  const { found = [], related = [], total = 0 } = answer ?? {};
  const isTicked = (record: FoundRecord): boolean => ticked.has(personalRecordKey(record));
  const records = [...found, ...related].filter(isTicked);
  const chosen = count(records.length, 'record');
  const left = related.filter((record) => !isTicked(record)).length;
  function tick(some: FoundRecord[], on: boolean): void {
    for (const record of some) ticked[on ? 'add' : 'delete'](personalRecordKey(record));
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
      {!typed && (
        <EmptyState
          icon={<UserSearch />}
          title="When someone asks about their data"
          description="Find what every shoot holds on them, then export it or erase it."
        />
      )}
      {answer && found.length + related.length === 0 && <Text c="dimmed">Nothing is held that matches.</Text>}
      {found.length + related.length > 0 && (
        <Group gap="xs" justify="end">
          {found.length > 0 && (
            <Checkbox
              label={total > found.length ? `The first ${found.length} of ${total}` : `All ${found.length}`}
              mr="auto"
              checked={found.every(isTicked)}
              onChange={({ target }) => tick(found, target.checked)}
            />
          )}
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
            {left > 0 && (
              <Text c="amber">
                {count(left, 'other record that names them is', 'other records that name them are')} not ticked, and
                will stay.
              </Text>
            )}
            <Text>
              Wrap reports, mail that was sent, and backups are not changed. Nobody is told that a call is off.
            </Text>
          </DialogButton>
        </Group>
      )}
      <FoundList records={found} isTicked={isTicked} tick={tick} />
      {related.length > 0 && (
        <Section title="Other records that name them" about="Each stays unless you tick it.">
          <FoundList records={related} isTicked={isTicked} tick={tick} />
        </Section>
      )}
    </Stack>
  );
}
