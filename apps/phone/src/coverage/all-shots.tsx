import { useNow } from '@shootday/client/react';
import {
  blockTitle,
  coverage,
  groupBy,
  type Lane,
  line,
  type Shot,
  sceneNow,
  searchable,
  shooterNames,
  tallyShots,
  type Workspace,
} from '@shootday/core';
import Camera from 'lucide-react-native/icons/camera';
import { type Dispatch, type ReactNode, type SetStateAction, useCallback, useDeferredValue, useMemo } from 'react';
import { Empty, List, SectionHeading } from '../kit';
import { useClock, useDay } from '../shoots/shoot-context';
import { EventShotRow } from './event-shot-row';
import { NoShots } from './no-shots';

type Selection = ReadonlySet<string> | undefined;

interface AllShotsProps {
  workspace: Workspace;
  /** The one lane to show. */
  lane: Lane | undefined;
  query: string;
  /** Present while shots are being picked to reassign. */
  selection: Selection;
  onSelect: Dispatch<SetStateAction<Selection>>;
}

export function AllShots({ workspace, lane, query, selection, onSelect }: AllShotsProps): ReactNode {
  const day = useDay();
  const clock = useClock();
  const now = useNow();
  const { shots } = useMemo(() => lane ?? coverage(workspace, day), [lane, workspace, day]);
  const currentBlockId = useMemo(() => sceneNow(day, now).current?.block.id, [day, now]);
  const wanted = useDeferredValue(query);
  const whose = useCallback((shot: Shot) => shooterNames(workspace, day, shot), [workspace, day]);
  const items = useMemo(() => {
    const found = searchable(shots, (shot) => line(shot.label, shot.people, whose(shot)))(wanted);
    return [...groupBy(found, ({ blockId }) => day.blocks.get(blockId))].flatMap(([block, inBlock]) =>
      block ? [{ id: block.id, block, tally: tallyShots(inBlock) }, ...inBlock] : inBlock,
    );
  }, [day, shots, wanted, whose]);
  const toggle = useCallback(
    (id: string) =>
      onSelect((before) => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [onSelect],
  );
  // The list opens at the current block, since earlier shots are mostly done.
  const current = wanted ? -1 : items.findIndex(({ id }) => id === currentBlockId);
  return (
    <List
      key={wanted ? 'found' : lane?.name}
      opensAt={Math.max(0, current)}
      items={items}
      keyOf={({ id }) => id}
      kindOf={(item) => ('block' in item ? 'heading' : 'shot')}
      draw={(item) =>
        'block' in item ? (
          <SectionHeading
            title={`${clock(item.block.plannedStart)} ${blockTitle(item.block)}`}
            aside={`${item.tally.done} of ${item.tally.shots.length}`}
          />
        ) : (
          <EventShotRow shot={item} detail={whose(item)} selected={selection?.has(item.id)} onToggle={toggle} />
        )
      }
      empty={shots.length === 0 ? <NoShots /> : <Empty icon={Camera} title="No shot matches." />}
    />
  );
}
