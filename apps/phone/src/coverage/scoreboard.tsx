import { blockTitle, COVERAGE_TEXT, describeNext, type SceneNow, type ShotTally, sceneLabel } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, HStack, Row, SectionHeading, Stack, Text } from '../kit';
import { useGo } from '../navigation/use-go';
import { useClock, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

function Scene({ scene }: { scene: SceneNow }): ReactNode {
  const act = useAct();
  const clock = useClock();
  const go = useGo();
  const mayChange = useMay('block.start');
  const { current, bySchedule, coming } = scene;
  const toStart = (bySchedule ? current : coming[0])?.block;
  return (
    <>
      <SectionHeading title={sceneLabel(scene)} />
      <Row
        current={current !== undefined}
        title={current ? blockTitle(current.block) : COVERAGE_TEXT.nothingRunning}
        detail={describeNext(scene, clock)}
        onPress={current && (() => go('Block', { blockId: current.block.id }))}
        controls={
          mayChange &&
          toStart &&
          toStart.type !== 'wrap' && (
            <Button
              kind="quiet"
              label={bySchedule ? 'Start' : 'Start next'}
              spoken={`Start ${blockTitle(toStart)}`}
              onPress={() => act('block.start', { id: toStart.id })}
            />
          )
        }
      />
    </>
  );
}

export function Scoreboard({ whole, scene }: { whole: ShotTally; scene: SceneNow }): ReactNode {
  const { done, shots, mustGetsLeft } = whole;
  return (
    <>
      <HStack padded style={{ alignItems: 'flex-start' }}>
        <Stack gap="none" accessible>
          <Text kind="figure">
            {done} of {shots.length}
          </Text>
          <Text kind="small" colour="soft">
            shots done
          </Text>
        </Stack>
        <Stack grow gap="none" accessible>
          <Text kind="figure" align="right" colour={mustGetsLeft > 0 ? 'amber' : 'green'}>
            {mustGetsLeft}
          </Text>
          <Text kind="small" colour="soft" align="right">
            {mustGetsLeft === 1 ? 'must-get left' : 'must-gets left'}
          </Text>
        </Stack>
      </HStack>
      <Scene scene={scene} />
    </>
  );
}
