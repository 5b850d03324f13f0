import { Button, Combobox, Kbd, Modal, Text, TextInput, useCombobox } from '@mantine/core';
import { useDisclosure, useHotkeys } from '@mantine/hooks';
import { useWorkspace } from '@shootday/client/react';
import { groupBy, type Workspace } from '@shootday/core';
import { SearchIcon } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { useLocation } from 'wouter';
import { BY_TOUCH } from '../kit/touch';
import { useFound } from './use-found';

const PROMPT = 'Search projects, people and scenes';

function SearchBox({ workspace, onChosen }: { workspace: Workspace; onChosen(): void }): ReactNode {
  const [, navigate] = useLocation();
  const [query, setQuery] = useState('');
  const { found, note } = useFound(workspace, query);
  const store = useCombobox({ opened: found.length > 0 });
  const { selectFirstOption } = store;
  const firstId = found[0]?.id;
  useEffect(() => {
    if (query && firstId) selectFirstOption();
  }, [query, firstId, selectFirstOption]);
  function open(chosenId: string): void {
    onChosen();
    navigate(found.find(({ id }) => id === chosenId)?.href ?? '/');
  }
  return (
    <Combobox store={store} onOptionSubmit={open}>
      <Combobox.EventsTarget>
        <TextInput
          data-autofocus
          size="md"
          aria-label={PROMPT}
          placeholder="A project, day, scene, person or place"
          maxLength={200}
          leftSection={<SearchIcon size={18} />}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
          onKeyDown={({ key }) => key === 'Escape' && onChosen()}
        />
      </Combobox.EventsTarget>
      {found.length > 0 && (
        <Combobox.Options aria-label="Results" mt="xs">
          {[...groupBy(found, ({ kind }) => kind)].map(([kind, entries]) => (
            <Combobox.Group key={kind} label={kind}>
              {entries.map(({ id, name, detail }) => (
                <Combobox.Option key={id} value={id}>
                  <Text size="sm" fw={600} truncate>
                    {name}
                  </Text>
                  <Text size="xs" truncate>
                    {detail}
                  </Text>
                </Combobox.Option>
              ))}
            </Combobox.Group>
          ))}
        </Combobox.Options>
      )}
      <Text role="status" size="sm" c="dimmed" mt={note && 'sm'}>
        {note}
      </Text>
    </Combobox>
  );
}

export function Search(): ReactNode {
  const workspace = useWorkspace();
  const [opened, { open, close }] = useDisclosure();
  // A result would take away an open form, with what was typed in it.
  useHotkeys([['mod+K', ({ target }) => (target as Element).closest('[role=dialog]') ?? open()]], []);
  return (
    <>
      <Button
        variant="default"
        size="xs"
        mr="auto"
        px="xs"
        fz="sm"
        fw={400}
        c="dimmed"
        flex="none"
        aria-label={PROMPT}
        aria-keyshortcuts="Control+K"
        onClick={open}
      >
        <SearchIcon size={15} />
        <Text span inherit visibleFrom="md" mx="xs">
          {PROMPT}
        </Text>
        {!BY_TOUCH && (
          <Kbd size="xs" visibleFrom="md">
            Ctrl K
          </Kbd>
        )}
      </Button>
      {opened && workspace && (
        <Modal opened title="Search" size="lg" closeOnClickOutside onClose={close}>
          <SearchBox workspace={workspace} onChosen={close} />
        </Modal>
      )}
    </>
  );
}
