import { Anchor, EmptyState, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type FoundReleases, formatDate, line, RELEASE_TEXT, releaseName, SECOND } from '@shootday/core';
import { Search, Signature } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'wouter';
import { Problem } from '../kit/problem';
import { RecordList, TwoLines } from '../kit/record-list';
import { useAnswer } from '../kit/use-answer';
import { ContactCell, SignedButtons, StateCell } from './release-cells';

// The live socket tells only of the shoots that a device holds, and this lists them all.
const FRESH_FOR = 5 * SECOND;

export function ReleaseSearch(): ReactNode {
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 200);
  const { answer, error, askAgain } = useAnswer<FoundReleases>(
    `releases?${new URLSearchParams({ search })}`,
    FRESH_FOR,
  );
  return (
    <Stack>
      <TextInput
        aria-label={RELEASE_TEXT.search}
        placeholder="Search by name, contact, description or shoot"
        leftSection={<Search size={16} />}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Problem>{error}</Problem>
      <RecordList
        empty={
          answer &&
          (search ? (
            'No release matches.'
          ) : (
            <EmptyState
              icon={<Signature />}
              title="No releases yet"
              description="They are signed on set, from the phone app’s Releases tab."
            />
          ))
        }
        rows={answer?.found.map((row) => ({ ...row, id: row.shoot.id + row.release.id })) ?? []}
        columns={[
          {
            head: 'Name',
            line: 'first',
            cell: ({ release }) => (
              <TwoLines
                first={releaseName(release)}
                second={line(release.kind === 'location' && 'Location', release.isMinor && 'Minor')}
              />
            ),
          },
          { head: 'Contact', cell: ({ release }) => <ContactCell release={release} /> },
          {
            head: 'Shoot',
            cell: ({ shoot }) => (
              <TwoLines
                first={
                  <Anchor inherit component={Link} href={`/shoots/${shoot.id}/releases`}>
                    {shoot.title}
                  </Anchor>
                }
                second={line(formatDate(shoot.date), shoot.removed && 'Removed')}
              />
            ),
          },
          { head: 'Status', line: 'beside', cell: ({ release }) => <StateCell release={release} /> },
          {
            head: 'Actions',
            line: 'last',
            right: true,
            cell: ({ shoot, release }) => <SignedButtons shoot={shoot} release={release} onVoided={askAgain} />,
          },
        ]}
      />
      {answer && answer.total > answer.found.length && (
        <Text size="sm" c="dimmed">
          These are the newest {answer.found.length} of {answer.total}. Search to find the others.
        </Text>
      )}
    </Stack>
  );
}
