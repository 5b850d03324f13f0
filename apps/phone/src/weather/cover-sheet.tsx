import { useCoverSets, useNow } from '@shootday/client/react';
import {
  COVER_TEXT,
  line,
  numberedTitle,
  placeOf,
  sceneName,
  spellText,
  type WetScene,
  weatherAt,
  weatherCredit,
  wetScenes,
} from '@shootday/core';
import { type ReactNode, useMemo } from 'react';
import { Button, Row, SectionHeading, Sheet, Stack, Text } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

function CoverSets({ wet }: { wet: WetScene }): ReactNode {
  const day = useDay();
  const act = useAct();
  const clock = useClock();
  const covers = useCoverSets(day, wet);
  const forecast = weatherAt(day, placeOf(day, wet.block));
  return (
    <>
      <SectionHeading title={`In place of ${numberedTitle(wet.block)}`} />
      <Stack padded gap="xs">
        <Text kind="small" colour="soft">
          {line(spellText(wet.spell, clock), forecast && weatherCredit(day.shoot, forecast, clock))}
        </Text>
        {covers.length === 0 && <Text>{COVER_TEXT.none}</Text>}
      </Stack>
      {covers.map(({ scene, effect, catches, swap }) => (
        <Row
          key={scene.id}
          title={sceneName(scene)}
          detail={effect}
          controls={<Button label="Swap in" spoken={COVER_TEXT.swapIn(scene)} onPress={() => act('batch', swap)} />}
        >
          <Text kind="small" colour={catches.length > 0 ? 'amber' : 'green'}>
            {catches.join(' ') || COVER_TEXT.noCatch}
          </Text>
        </Row>
      ))}
    </>
  );
}

export function CoverSheet(): ReactNode {
  const day = useDay();
  const now = useNow();
  const wet = useMemo(() => wetScenes(day, now), [day, now]);
  return (
    <Sheet
      title={COVER_TEXT.title}
      detail={wet.length > 0 ? COVER_TEXT.about : 'No rain is forecast over an exterior now.'}
    >
      {wet.map((each) => (
        <CoverSets key={each.block.id} wet={each} />
      ))}
    </Sheet>
  );
}
