import { Button, Group, NativeSelect, Popover, Stack, Text, TextInput } from '@mantine/core';
import { DeadlinePreset, Limits, presetIdOf, presetsOf, rulesOf, sameValue, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../kit/form';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';

const Named = DeadlinePreset.pick({ name: true });

function SaveForm({ name: usual, limits }: Pick<DeadlinePreset, 'name' | 'limits'>): ReactNode {
  const act = useAct();
  const form = useSchemaForm(Named, { name: usual });
  const save = form.onSubmit(({ name }) =>
    act('batch', {
      summary: `Save the preset ${name}`,
      actions: [
        step('deadlinePreset.save', { name, limits }),
        step('deadlines.usePreset', { presetId: presetIdOf(name) }),
      ],
    }),
  );
  return (
    <form onSubmit={save}>
      <Stack gap="xs">
        <TextInput
          label="Preset’s name"
          description="The same name replaces that preset. Other shoots keep their own copies."
          {...form.getInputProps('name')}
        />
        <Button type="submit">Save the preset</Button>
      </Stack>
    </form>
  );
}

export function PresetPicker(): ReactNode {
  const workspace = useLoadedWorkspace();
  const act = useAct();
  const rules = rulesOf(useDay());
  const limits = Limits.parse(rules);
  const presets = presetsOf(workspace);
  const current = presets.find((preset) => preset.name === rules.presetName && sameValue(preset.limits, limits));
  const options = presets.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <div>
      <Group align="end">
        <NativeSelect
          label="Preset"
          flex={1}
          data={current ? options : [{ value: '', label: `${rules.presetName}, changed for this day` }, ...options]}
          value={current?.id ?? ''}
          onChange={({ target }) => act('deadlines.usePreset', { presetId: target.value })}
        />
        {current && workspace.deadlinePresets.get(current.id) && (
          <Button variant="default" onClick={() => act('deadlinePreset.remove', { id: current.id })}>
            Remove your preset
          </Button>
        )}
        {!current && (
          <Popover width={300} shadow="md" trapFocus>
            <Popover.Target>
              <Button variant="default">Save as a preset</Button>
            </Popover.Target>
            <Popover.Dropdown>
              <SaveForm name={rules.presetName} limits={limits} />
            </Popover.Dropdown>
          </Popover>
        )}
      </Group>
      <Text size="sm" c="dimmed" mt={4}>
        The built-in presets come from public summaries, with California’s or England’s limits for minors. Check them
        against your own contracts and permits.
      </Text>
    </div>
  );
}
