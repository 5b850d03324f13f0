import { UnstyledButton } from '@mantine/core';
import { carriedFrom, count, formatMinutes, isLost, line, SHOT_STATUS_LABELS, sum } from '@shootday/core';
import { ImagePlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { StoredImage } from '../files/stored-image';
import type { GridColumn } from '../grid/grid-props';
import { useDay } from '../shoots/day-context';
import { ShotDialog } from '../storyboard/shot-dialog';
import { MoveMenu } from './move-menu';
import { PrintButton } from './print-button';
import { SheetGrid } from './sheet-grid';
import { colourOfBlock } from './strip-colour';
import { useDaySheet } from './use-sheet';

export function ShotsView(): ReactNode {
  const day = useDay();
  const { shots } = day;
  const live = useDaySheet('shots');
  const [framedId, setFramedId] = useState<string>();
  const planned = shots.all().filter((shot) => !isLost(shot));

  function frameOf(id: string): ReactNode {
    const { image, label } = shots.get(id) ?? {};
    return (
      <UnstyledButton
        tabIndex={-1}
        aria-label={`Frame of ${label}`}
        display="grid"
        flex={1}
        h="100%"
        style={{ placeItems: 'center' }}
        c="dimmed"
        onClick={() => setFramedId(id)}
      >
        {image ? <StoredImage file={image} label="" style={{ width: 46, height: 26 }} /> : <ImagePlus size={15} />}
      </UnstyledButton>
    );
  }
  const frame: GridColumn = {
    key: 'image',
    title: 'Frame',
    width: 64,
    picture: { render: frameOf, open: setFramedId },
  };

  return (
    <>
      <SheetGrid
        title="Shots"
        noun={['shot']}
        live={live}
        rowColour={(id) => colourOfBlock(day, shots.get(id)?.blockId)}
        extra={[live.sheet.columns.findIndex(({ field }) => field === 'size'), frame]}
        summary={line(
          count(planned.length, 'shot'),
          `${planned.filter(({ mustGet }) => mustGet).length} must-get`,
          formatMinutes(sum(planned, (shot) => shot.plannedMinutes)),
        )}
        note={(id, field) => {
          const shot = field === 'label' ? shots.get(id) : undefined;
          const hint =
            shot?.status === 'todo' ? carriedFrom([shot.carriedFromDate]) : shot && SHOT_STATUS_LABELS[shot.status];
          return hint ? { hint } : undefined;
        }}
        tools={(ids) => (
          <>
            <PrintButton paper="shot-list" />
            <MoveMenu type="plan.moveShots" ids={ids} />
          </>
        )}
      />
      <ShotDialog shotId={framedId} onClose={() => setFramedId(undefined)} />
    </>
  );
}
