import { useDraggable } from '@dnd-kit/core';
import { Group, Text } from '@mantine/core';
import type { Shot } from '@shootday/core';
import { CircleCheck } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { TickBox } from '../kit/tick-box';

export const CARD_HEIGHT = 50;

interface ShotFaceProps {
  shot: Shot;
  detail: string;
  selected?: boolean;
  onToggle?(id: string): void;
}

export const ShotFace = memo(function ShotFace({ shot, detail, selected, onToggle }: ShotFaceProps): ReactNode {
  const { id, label, mustGet } = shot;
  const done = shot.status === 'done';
  const border = selected ? '--mantine-primary-color-filled' : '--mantine-color-default-border';
  return (
    <Group
      h={CARD_HEIGHT}
      px="xs"
      gap="xs"
      wrap="nowrap"
      bdrs="sm"
      bg="var(--mantine-color-body)"
      bd={`1px solid var(${border})`}
    >
      {done && (
        <CircleCheck size={18} color="var(--mantine-color-green-text)" aria-label="Done" style={{ flexShrink: 0 }} />
      )}
      {onToggle && <TickBox size="xs" aria-label={label} checked={selected} onChange={() => onToggle(id)} />}
      <div style={{ minWidth: 0 }}>
        <Text size="sm" fw={600} c={done ? 'dimmed' : undefined} title={label} truncate>
          {label}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {mustGet && (
            <Text span inherit fw={700} c={done ? undefined : 'amber'}>
              Must get ·{' '}
            </Text>
          )}
          {detail}
        </Text>
      </div>
    </Group>
  );
});

/** Dragged by mouse or touch. From the keyboard, it is ticked and given away from the toolbar. */
export function ShotCard({ fixed, onToggle, ...face }: ShotFaceProps & { fixed: boolean }): ReactNode {
  const { setNodeRef, listeners, isDragging } = useDraggable({ id: face.shot.id, disabled: fixed });
  return (
    <div
      ref={setNodeRef}
      {...listeners}
      style={{ cursor: fixed ? undefined : 'grab', opacity: isDragging ? 0.4 : 1, userSelect: 'none' }}
    >
      <ShotFace {...face} onToggle={fixed ? undefined : onToggle} />
    </div>
  );
}
