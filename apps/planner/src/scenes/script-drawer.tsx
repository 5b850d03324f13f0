import { Button, Drawer, Group, Highlight, Pill, Stack, Text, TextInput } from '@mantine/core';
import {
  ELEMENT_LABELS,
  type Scene,
  type SceneElement,
  type ScriptParagraph,
  sceneAsBlock,
  scriptParagraphs,
  slugline,
} from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { useOpenProject } from '../projects/project-context';
import { useAct } from '../sync/use-act';

const MARGINS: Record<ScriptParagraph['kind'], string> = {
  action: '1em 0 0',
  character: '1em 0 0 35%',
  parenthetical: '0 25%',
  dialogue: '0 20% 0 16%',
};

function SceneScript({ scene: { id, elements = [] } }: { scene: Scene }): ReactNode {
  const act = useAct();
  const text = useOpenProject().sceneScripts.get(id)?.text;
  const [name, setName] = useState('');
  async function tag(kind: string): Promise<void> {
    if (await act('scene.tag', { id, kind: kind as SceneElement['kind'], name })) setName('');
  }
  function takeSelection(): void {
    const words = String(getSelection()).replace(/\s+/g, ' ').trim();
    if (words) setName(words);
  }
  return (
    <Stack gap="xs">
      <Stack gap="xs" pos="sticky" top={60} bg="var(--mantine-color-body)" pb="xs">
        <Group gap={6} align="end">
          <TextInput
            label="Select words below, or type them, then tag them"
            flex={1}
            miw={200}
            size="xs"
            value={name}
            onChange={({ target }) => setName(target.value)}
          />
          {Object.entries(ELEMENT_LABELS).map(([kind, label]) => (
            <Button key={kind} size="xs" px={10} variant="default" disabled={!name.trim()} onClick={() => tag(kind)}>
              {label}
            </Button>
          ))}
        </Group>
        <Group gap={6}>
          {elements.map((element) => (
            <Pill
              bg="var(--panel)"
              key={element.kind + element.name}
              withRemoveButton
              removeButtonProps={{ 'aria-label': `Untag ${element.name}`, 'aria-hidden': false, tabIndex: 0 }}
              onRemove={() => act('scene.untag', { id, ...element })}
            >
              {ELEMENT_LABELS[element.kind]}: {element.name}
            </Pill>
          ))}
        </Group>
      </Stack>
      {!text && <Text c="dimmed">This scene has no text. Import the screenplay under Scenes.</Text>}
      <article aria-label="Script" onPointerUp={takeSelection}>
        {scriptParagraphs(text ?? '').map(({ index, kind, text: words }) => (
          <Highlight
            key={index}
            highlight={elements.map((element) => element.name)}
            ff="monospace"
            size="sm"
            style={{ margin: MARGINS[kind], whiteSpace: 'pre-wrap' }}
          >
            {words}
          </Highlight>
        ))}
      </article>
    </Stack>
  );
}

export function ScriptDrawer({ sceneId, onClose }: { sceneId: string | undefined; onClose(): void }): ReactNode {
  const scene = useOpenProject().scenes.get(sceneId);
  return (
    <Drawer
      position="right"
      size={640}
      title={scene && slugline(sceneAsBlock(scene))}
      opened={scene !== undefined}
      onClose={onClose}
    >
      {scene && <SceneScript scene={scene} />}
    </Drawer>
  );
}
