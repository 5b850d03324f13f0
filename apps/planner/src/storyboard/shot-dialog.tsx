import { Group, Modal, Stack } from '@mantine/core';
import type { ArgsOf } from '@shootday/core';
import type { ReactNode } from 'react';
import { ImageField } from '../files/image-field';
import { SavedInput } from '../kit/saved-input';
import { useDay } from '../shoots/day-context';
import { useDispatch, useMay } from '../sync/use-act';

export function ShotDialog({ shotId, onClose }: { shotId: string | undefined; onClose(): void }): ReactNode {
  const day = useDay();
  const shot = day.shots.get(shotId);
  const dispatch = useDispatch();
  const mayEdit = useMay('shot.edit');
  const edit = (set: ArgsOf<'shot.edit'>['set']): Promise<unknown> => dispatch('shot.edit', { id: shotId ?? '', set });
  const input = (label: string, field: 'description' | 'size' | 'movement' | 'lens'): ReactNode => (
    <SavedInput
      label={label}
      recordId={shotId}
      multiline={field === 'description'}
      value={shot?.[field]}
      onSave={(text) => edit({ [field]: text.trim() || null })}
    />
  );
  return (
    <Modal title={shot?.label} opened={shot !== undefined} onClose={onClose}>
      <Stack>
        <ImageField
          label="Storyboard frame"
          file={shot?.image}
          disabled={!mayEdit}
          onChange={(image) => edit({ image: image ?? null })}
        />
        {input('Description', 'description')}
        {day.shoot.type === 'production' && (
          <Group grow align="start">
            {input('Size', 'size')}
            {input('Movement', 'movement')}
            {input('Lens', 'lens')}
          </Group>
        )}
      </Stack>
    </Modal>
  );
}
