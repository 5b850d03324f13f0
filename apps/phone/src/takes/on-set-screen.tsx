import { line, numberedTitle, onSet, WRAP_TEXT, workBlocks } from '@shootday/core';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DeadlineLine } from '../deadlines/deadline-line';
import { Button, Empty, type Glyph, LITTLE_GROWTH, PressSubject, Screen, Text, TextGrowth, useIsTablet } from '../kit';
import { useGo } from '../navigation/use-go';
import { NothingScheduled } from '../schedule/nothing-scheduled';
import { useDay, useMay } from '../shoots/shoot-context';
import { LatestTakes } from './latest-takes';
import { PlainBlockControls, ShotControls } from './on-set-controls';
import { Slate } from './slate';
import { useStayAwake } from './stay-awake';

// An upright tablet has room for the shot's takes.
const TALL_HEIGHT = 1000;
const ROOMY_HEIGHT = 740;
// On a shorter phone there is no room for the toast below the countdown.
const TIGHT_HEIGHT = 660;
// On a shorter screen the flags would push out the countdown, so they are only in the take's sheet.
const FLAGS_HEIGHT = 620;
const FLAGS_ROW = 56;

function DayOver({ icon, title, onward }: { icon: Glyph; title: string; onward: string }): ReactNode {
  const go = useGo();
  return (
    <Empty icon={icon} title={title}>
      <Button kind="solid" label={onward} onPress={() => go('Wrap')} />
      <Button kind="quiet" label="Shot list" onPress={() => go('ShotList')} />
    </Empty>
  );
}

export function OnSetScreen(): ReactNode {
  'use memo';
  const day = useDay();
  const mayChange = useMay('take.roll');
  const { height, fontScale } = useWindowDimensions();
  const tall = useIsTablet() && height / fontScale >= TALL_HEIGHT;
  const { block, shot, nextShot, nextBlock } = onSet(day);
  useStayAwake();

  if (!mayChange)
    return (
      <Screen>
        <DayOver icon={Lock} title={WRAP_TEXT.locked} onward="See the wrap" />
      </Screen>
    );
  if (!block) {
    return (
      <Screen header={workBlocks(day).length > 0 && <DeadlineLine />}>
        {workBlocks(day).length === 0 ? (
          <NothingScheduled />
        ) : (
          <DayOver icon={Flag} title="That was the last block." onward="Wrap the day" />
        )}
      </Screen>
    );
  }

  const withCameras = day.cameras.size > 0 && height >= FLAGS_HEIGHT;
  const room = height / fontScale - (withCameras ? FLAGS_ROW : 0);
  const compact = room < ROOMY_HEIGHT;
  const next = nextShot ? line(nextShot.label, nextShot.description) : nextBlock ? numberedTitle(nextBlock) : 'Wrap';
  return (
    <Screen
      header={<DeadlineLine />}
      toastOnTop={room < TIGHT_HEIGHT}
      underToast={
        compact ? undefined : (
          <Text colour="soft" numberOfLines={2}>
            Next: {next}
          </Text>
        )
      }
      footer={
        <TextGrowth value={LITTLE_GROWTH}>
          {shot ? (
            <PressSubject value={shot.id}>
              <ShotControls block={block} shot={shot} nextShot={nextShot} withFlags={withCameras} />
            </PressSubject>
          ) : (
            <PressSubject value={block.id}>
              <PlainBlockControls block={block} nextBlock={nextBlock} />
            </PressSubject>
          )}
        </TextGrowth>
      }
    >
      <Slate block={block} shot={shot} compact={compact} withClips={withCameras} />
      {shot && tall && <LatestTakes shotId={shot.id} />}
    </Screen>
  );
}
