import { Button, Group, Modal, Paper, Stack, Text, Title } from '@mantine/core';
import { useCoverSets, useNow, useWatchedDay } from '@shootday/client/react';
import {
  COVER_TEXT,
  numberedTitle,
  placeOf,
  rainText,
  sceneName,
  spellText,
  type WetScene,
  weatherAt,
  weatherCredit,
  wetScenes,
} from '@shootday/core';
import { CloudRain } from 'lucide-react';
import { type ReactNode, type SyntheticEvent, useMemo, useState } from 'react';
import { DayContext, useClock, useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';

// React passes a dialog's events up to the stripboard, which would move or open a strip.
const keepInside = (event: SyntheticEvent): void => event.stopPropagation();

function CoverSets({ wet, onSwap }: { wet: WetScene; onSwap(): void }): ReactNode {
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const covers = useCoverSets(day, wet);
  const forecast = weatherAt(day, placeOf(day, wet.block));
  return (
    <Stack gap="xs">
      <div>
        <Title order={3}>{numberedTitle(wet.block)}</Title>
        <Text size="sm" c="dimmed">
          {spellText(wet.spell, clock)}. {forecast && weatherCredit(day.shoot, forecast, clock)}.
        </Text>
      </div>
      {covers.length === 0 && <Text size="sm">{COVER_TEXT.none}</Text>}
      {covers.map(({ scene, effect, catches, swap }) => (
        <Paper key={scene.id} withBorder p="sm">
          <Group gap="xs">
            <Stack gap={0} flex={1} miw={200}>
              <Text fw={600}>{sceneName(scene)}</Text>
              <Text size="sm">{effect}</Text>
              <Text size="sm" c={catches.length > 0 ? 'amber' : 'green'}>
                {catches.join(' ') || COVER_TEXT.noCatch}
              </Text>
            </Stack>
            <Button
              variant="default"
              aria-label={COVER_TEXT.swapIn(scene)}
              onClick={async () => (await act('batch', swap)) && onSwap()}
            >
              Swap in
            </Button>
          </Group>
        </Paper>
      ))}
    </Stack>
  );
}

function BestCover({ wet }: { wet: WetScene }): ReactNode {
  const [best] = useCoverSets(useDay(), wet);
  return best && `You could swap in an interior: ${sceneName(best.scene)}.`;
}

export function RainNote(): ReactNode {
  const day = useDay();
  const now = useNow();
  const clock = useClock();
  const [opened, setOpened] = useState(false);
  const wet = useMemo(() => wetScenes(day, now), [day, now]);
  const close = (): void => setOpened(false);
  if (!wet[0]) return null;
  return (
    <Group
      gap="4px 8px"
      px={8}
      py={4}
      bg="var(--mantine-color-amber-light)"
      onKeyDown={keepInside}
      onClick={keepInside}
      onDoubleClick={keepInside}
    >
      <CloudRain size={16} />
      <Text size="xs" flex={1} miw={180}>
        <b>{rainText(wet, now, clock)}.</b> <BestCover wet={wet[0]} />
      </Text>
      {day.shoot.type === 'production' && (
        <Button size="compact-xs" variant="default" onClick={() => setOpened(true)}>
          {COVER_TEXT.title}
        </Button>
      )}
      <Modal opened={opened} size="lg" title={COVER_TEXT.title} onClose={close}>
        <Stack gap="lg">
          <Text size="sm">{COVER_TEXT.about}</Text>
          {wet.map((each) => (
            <CoverSets key={each.block.id} wet={each} onSwap={close} />
          ))}
        </Stack>
      </Modal>
    </Group>
  );
}

/** The same for a day that is not the open one. */
export function RainOnDay({ shootId }: { shootId: string }): ReactNode {
  const day = useWatchedDay(shootId);
  return (
    day && (
      <DayContext value={day}>
        <RainNote />
      </DayContext>
    )
  );
}
