import { Button, Group, Modal, Stack, Table, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useClient, useTask } from '@shootday/client/react';
import {
  COMMON_TEXT,
  count,
  likelyTargets,
  line,
  listedScenes,
  NEW_BLOCK,
  type SceneTarget,
  ShotListFields,
  STARTER_SHOT_LISTS,
  shotListSteps,
  sortBy,
  sum,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useSchemaForm } from '../kit/form';
import { Problem } from '../kit/problem';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';
import { ListTargets } from './list-targets';

const Naming = ShotListFields.pick({ name: true });

function SaveList(): ReactNode {
  const client = useClient();
  const scenes = listedScenes(useDay());
  const dispatch = useDispatch();
  const form = useSchemaForm(Naming, { name: '' });
  const { error, run } = useTask();
  const save = form.onSubmit(({ name }) =>
    run(() => dispatch('shotList.add', { id: client.newId(), name, scenes }).then(form.reset)),
  );
  return (
    <form onSubmit={save}>
      <Group align="start" gap="xs" mb="xs">
        <TextInput
          flex={{ base: '100%', xs: 1 }}
          label="Save this day’s shots as a list"
          placeholder="Its name"
          {...form.getInputProps('name')}
        />
        <Button type="submit" variant="default" mt={{ xs: 25 }} disabled={scenes.length === 0}>
          Save list
        </Button>
      </Group>
      <Problem>{error}</Problem>
    </form>
  );
}

function ListRow({
  list,
  onAdd,
}: {
  list: ShotListFields & { id?: string };
  onAdd(list: ShotListFields): void;
}): ReactNode {
  const day = useDay();
  const act = useAct();
  const { id, name, scenes } = list;
  const allPresent = shotListSteps(day, list, () => '').length === 0;
  return (
    <Table.Tr>
      <Table.Td data-line="first">
        <Text size="sm" fw={600}>
          {name}
        </Text>
        <Text size="xs" fw={400} c="dimmed" lineClamp={2}>
          {line(
            !id && 'Starter',
            count(
              sum(scenes, ({ shots }) => shots.length),
              'shot',
            ),
            scenes.map(({ title }) => title).join(', '),
          )}
        </Text>
      </Table.Td>
      <Table.Td w={{ sm: 220 }}>
        <Group gap="xs" justify="end" wrap="nowrap">
          {id && (
            <Button
              size="xs"
              variant="subtle"
              color="red"
              aria-label={`Remove ${name}`}
              onClick={() => act('shotList.remove', { id })}
            >
              Remove
            </Button>
          )}
          <Button size="xs" disabled={!useMay('shot.add') || allPresent} onClick={() => onAdd(list)}>
            {allPresent ? 'All here' : COMMON_TEXT.addToDay}
          </Button>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

export function ShotLists(): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const [chosen, setChosen] = useState<ShotListFields>();
  const [opened, { open, close }] = useDisclosure(false, { onOpen: () => setChosen(undefined) });
  const own = sortBy(useLoadedWorkspace().shotLists.all(), ({ name }) => name);

  async function add(list: ShotListFields, targets: SceneTarget[]): Promise<void> {
    const actions = shotListSteps(day, list, () => client.newId(), targets);
    if (await act('batch', { summary: `Add the shot list ${list.name}`, actions })) close();
  }
  function choose(list: ShotListFields): void {
    const targets = likelyTargets(day, list);
    if (targets.every((target) => target === NEW_BLOCK)) void add(list, targets);
    else setChosen(list);
  }

  return (
    <>
      <Button variant="default" onClick={open}>
        Shot lists
      </Button>
      <Modal opened={opened} onClose={close} title="Shot lists" size="lg">
        {chosen ? (
          <ListTargets list={chosen} onAdd={(targets) => add(chosen, targets)} onBack={() => setChosen(undefined)} />
        ) : (
          <Stack>
            <Table className="stacked" horizontalSpacing={0}>
              <Table.Tbody>
                {own.map((list) => (
                  <ListRow key={list.id} list={list} onAdd={choose} />
                ))}
                {STARTER_SHOT_LISTS.map((list) => (
                  <ListRow key={list.name} list={list} onAdd={choose} />
                ))}
              </Table.Tbody>
            </Table>
            <SaveList />
          </Stack>
        )}
      </Modal>
    </>
  );
}
