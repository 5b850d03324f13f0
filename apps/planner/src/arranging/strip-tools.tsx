import { Menu } from '@mantine/core';
import { type BoardStrip, hasWorkLeft, type Step, step } from '@shootday/core';
import { BookOpen, CircleOff, Pin } from 'lucide-react';
import type { ReactNode } from 'react';
import { ToolButton } from '../kit/tool-button';
import { DayMenu } from '../planning/day-menu';
import { useOpenProject } from '../projects/project-context';

interface StripToolsProps {
  strips: readonly BoardStrip[];
  onChange(verb: string, steps: Step[]): void;
  onMove(shootId?: string): void;
  onRead(sceneId: string): void;
}

/** What can be done to the selected strips. */
export function StripTools({ strips, onChange, onMove, onRead }: StripToolsProps): ReactNode {
  const projectId = useOpenProject().details.id;
  const only = strips.length === 1 ? strips[0] : undefined;
  const cannotMove = strips.length === 0 || !strips.every(hasWorkLeft);
  const pin = strips.length > 0 && strips.every(({ scene }) => scene.pinned) ? 'Unpin' : 'Pin';
  const edit = (verb: string, set: object): void =>
    onChange(
      verb,
      strips.map(({ scene }) => step('scene.edit', { id: scene.id, set })),
    );
  const split = (toShootId: string): void =>
    onChange('Split', [step('scene.split', { id: only?.scene.id ?? '', fromShootId: only?.shootId ?? '', toShootId })]);
  return (
    <>
      <DayMenu label="Move to" projectId={projectId} ownOnly disabled={cannotMove} onChoose={onMove}>
        <Menu.Item onClick={() => onMove()}>No day</Menu.Item>
      </DayMenu>
      <DayMenu
        label="Split to"
        projectId={projectId}
        ownOnly
        exceptId={only?.shootId}
        disabled={cannotMove || !only?.shootId}
        onChoose={split}
      />
      <ToolButton icon={Pin} disabled={cannotMove} onClick={() => edit(pin, { pinned: pin === 'Pin' || null })}>
        {pin}
      </ToolButton>
      <ToolButton icon={CircleOff} disabled={cannotMove} onClick={() => edit('Omit', { omitted: true })}>
        Omit
      </ToolButton>
      <ToolButton icon={BookOpen} disabled={!only} onClick={() => only && onRead(only.scene.id)}>
        Script
      </ToolButton>
    </>
  );
}
