import { useClient } from '@shootday/client/react';
import {
  blockTitle,
  Flag,
  holdsACamera,
  Name,
  orBlank,
  ShortText,
  sceneNow,
  step,
  type Workspace,
  workBlocks,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button, ChoiceField, FormField, FormTickBox, Sheet, Stack, useSchemaForm } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const Unplanned = z.object({ label: Name, people: orBlank(ShortText), mustGet: Flag, got: Flag });
const USUAL_MINUTES = 5;

export function UnplannedShotSheet({ workspace }: { workspace: Workspace }): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const blocks = workBlocks(day);
  const [blockId, setBlockId] = useState(() => {
    const { current, coming } = sceneNow(day, client.now());
    const { block } = current ?? coming[0] ?? {};
    return (block && block.type !== 'wrap' ? block : blocks[blocks.length - 1])?.id;
  });
  const form = useSchemaForm(Unplanned, { label: '', people: '', mustGet: false, got: false });
  if (!blockId) return <Sheet title="The schedule is empty." detail="A shot needs a block. Add one in the planner." />;

  const shooterId = holdsACamera(workspace, day, client.actor.id) ? client.actor.id : undefined;
  const add = form.handleSubmit(({ got, ...fields }) => {
    const shot = { ...fields, id: client.newId(), blockId, shooterId, plannedMinutes: USUAL_MINUTES };
    if (!got) return act('shot.add', shot);
    const actions = [step('shot.add', shot), step('shot.finish', { id: shot.id })];
    return act('batch', { summary: `Add ${shot.label}, done`, actions });
  });
  return (
    <Sheet title="Add a shot" footer={<Button kind="solid" label="Add shot" onPress={add} />}>
      <Stack padded gap="m">
        <FormField form={form} name="label" label="Shot" autoFocus onSubmitEditing={add} />
        <FormField form={form} name="people" label="Who is in it" />
        <Stack gap="none">
          <FormTickBox form={form} name="got" label="Already got it" />
          <FormTickBox form={form} name="mustGet" label="Must get" />
        </Stack>
        <ChoiceField
          label="During"
          value={blockId}
          onChange={setBlockId}
          options={Object.fromEntries(blocks.map((block) => [block.id, blockTitle(block)]))}
        />
      </Stack>
    </Sheet>
  );
}
