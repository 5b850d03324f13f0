import { Button, Checkbox, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useClient } from '@shootday/client/react';
import { hasAddressBook, line, pairUp, searchable, type Workspace } from '@shootday/core';
import type { PlanRow, PlanSheet, SheetRow } from '@shootday/formats';
import { BookUser } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { attempt } from '../sync/use-act';
import { type LiveSheet, useWorkspaceSheet } from './use-sheet';

const MAX_LISTED = 100;

interface AddressBookProps {
  live: LiveSheet;
  book(workspace: Workspace): PlanSheet;
}

const nameOf = (row: PlanRow): string => String(row.personName ?? row.name);
const detailsOf = (row: PlanRow): string =>
  line(...[row.role, row.department, row.email, row.address].map((part) => part?.toString()));

function Picker({ live, book, onDone }: AddressBookProps & { onDone(): void }): ReactNode {
  const client = useClient();
  const { rows, matchers } = useWorkspaceSheet(book).sheet;
  const [query, setQuery] = useState('');
  const [ticked, setTicked] = useState<string[]>([]);
  const search = useMemo(() => {
    const here = pairUp<SheetRow, PlanRow>(rows, live.sheet.rows, matchers);
    return searchable(
      rows.filter((row) => !here.has(row)),
      (row) => `${nameOf(row)} ${detailsOf(row)}`,
    );
  }, [rows, matchers, live.sheet]);
  const found = search(query);

  async function add(): Promise<void> {
    const newId = (): string => client.newId();
    const edits = rows.filter(({ id }) => ticked.includes(id)).map(({ id: _, ...values }) => ({ id: newId(), values }));
    await live.change(`Add ${edits.length} from the address book`, (sheet) => sheet.write(edits, { newId }));
    onDone();
  }
  return (
    <Stack>
      <TextInput
        type="search"
        label="Find"
        data-autofocus
        value={query}
        onChange={({ target }) => setQuery(target.value)}
      />
      <Checkbox.Group aria-label="Entries" value={ticked} onChange={setTicked}>
        <Stack gap="xs" h="45vh" p={4} style={{ overflow: 'auto' }}>
          {found.slice(0, MAX_LISTED).map((row) => (
            <Checkbox key={row.id} value={row.id} label={nameOf(row)} description={detailsOf(row)} />
          ))}
          <Text size="sm" c="dimmed">
            {found.length === 0 &&
              (query
                ? 'Nothing matches.'
                : 'There is nothing to add yet. The address book fills as you plan other shoots.')}
            {found.length > MAX_LISTED && `Type above to find ${found.length - MAX_LISTED} more.`}
          </Text>
        </Stack>
      </Checkbox.Group>
      <Button disabled={ticked.length === 0} onClick={() => attempt(add)}>
        Add {ticked.length} to this {live.sheet.day ? 'day' : 'project'}
      </Button>
    </Stack>
  );
}

export function AddressBookButton(props: AddressBookProps): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  const isOffered = hasAddressBook(useClient().actor, useLoadedWorkspace());
  if (props.live.locked || !isOffered) return null;
  return (
    <>
      <ToolButton icon={BookUser} onClick={open}>
        From the address book
      </ToolButton>
      <Modal title="Address book" opened={opened} onClose={close}>
        <Picker {...props} onDone={close} />
      </Modal>
    </>
  );
}
