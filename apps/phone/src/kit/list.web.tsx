import { InView, useAfterPaint } from '@shootday/client/react';
import { keysOf } from '@shootday/core';
import { defaultRangeExtractor, observeElementRect, type Range, useVirtualizer } from '@tanstack/react-virtual';
import { cloneElement, memo, type ReactNode, use, useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ListProps } from './list-props';
import { PressSubject } from './press';
import { useScrolling } from './use-scrolling';

const USUAL_HEIGHT = 72;
const ROWS_BEYOND_VIEW = 3;
// The virtualizer keeps the rows in place itself.
const ROWS = { overflowAnchor: 'none' } as const;
const SCROLLER = { flex: 1, minHeight: 0, overflow: 'hidden auto', willChange: 'scroll-position' };
const SLOT = { contain: 'content' };

interface SlotProps<Item> extends Pick<ListProps<Item>, 'draw'> {
  item: Item;
  id: string;
  index: number;
  /** While it is set, a row that is drawn stays as it was, and a new one is only a gap of this height. */
  waitsAs: number | undefined;
}

function Slot<Item>({ item, id, index, draw, waitsAs }: SlotProps<Item>): ReactNode {
  if (waitsAs !== undefined) return <div style={{ height: waitsAs }} />;
  return <PressSubject value={id}>{draw(item, index)}</PressSubject>;
}
const KeptSlot = memo(
  Slot,
  (drawn, next) => next.waitsAs !== undefined || keysOf(next).every((name) => drawn[name] === next[name]),
) as typeof Slot;

/** Changes the range only when few spare rows are left, so that most frames of a scroll render nothing. */
function steadyRange(): (range: Range) => number[] {
  let kept: number[] = [];
  return (range) => {
    const needed = defaultRangeExtractor({ ...range, overscan: range.overscan - 1 });
    const serves = needed.every((index) => kept.includes(index)) && kept.every((index) => index < range.count);
    if (!serves) kept = defaultRangeExtractor(range);
    return kept;
  };
}

/** Rows are keyed by position at each new search, so that they are reused. Between searches a key stays with its record. */
function useRowKeys<Item>({ items, keyOf, search }: ListProps<Item>): (index: number) => string {
  // biome-ignore lint/correctness/useExhaustiveDependencies: items that change under one search must keep their rows
  const places = useMemo(
    () => new Map(search === undefined ? [] : items.map((item, index) => [keyOf(item), `place ${index}`])),
    [search],
  );
  return useCallback(
    (index) => {
      const key = keyOf(items[index] as Item);
      return places.get(key) ?? key;
    },
    [items, keyOf, places],
  );
}

interface RowsProps<Item> extends ListProps<Item> {
  scroller: HTMLElement | null;
  headerHeight: number;
}

/** Scrolling renders only this, and of its rows only those that come into view. */
function Rows<Item>(props: RowsProps<Item>): ReactNode {
  const { items, keyOf, draw, opensAt = 0, rowHeight = USUAL_HEIGHT, scroller, headerHeight } = props;
  const [rangeExtractor] = useState(steadyRange);
  const rows = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller,
    getItemKey: useRowKeys(props),
    estimateSize: () => rowHeight,
    overscan: ROWS_BEYOND_VIEW,
    rangeExtractor,
    // Spare rows beyond the view cover the next frame, so React need not render synchronously.
    useFlushSync: false,
    scrollMargin: headerHeight,
    initialOffset: opensAt * rowHeight,
    // A hidden screen has no size. It keeps its rows, so that going back finds them as they were.
    useCachedMeasurements: !use(InView),
    observeElementRect: (list, resize) => observeElementRect(list, (box) => box.height > 0 && resize(box)),
  });
  // The first offset assumed rows of the usual height.
  // biome-ignore lint/correctness/useExhaustiveDependencies: only as the list opens
  useLayoutEffect(() => {
    if (scroller && opensAt > 0) rows.scrollToIndex(opensAt, { align: 'start' });
  }, [scroller]);
  const shown = rows.getVirtualItems();
  // The spare rows follow a change by a frame, so that they never delay those in view.
  const painted = useAfterPaint(scroller && items) === items;
  const { startIndex = 0, endIndex = 0 } = rows.range ?? {};
  // Padding stands for the rows that are not drawn, so measuring those that are changes nothing on the page.
  const paddingTop = (shown[0]?.start ?? headerHeight) - headerHeight;
  const paddingBottom = rows.getTotalSize() + headerHeight - (shown[shown.length - 1]?.end ?? headerHeight);
  return (
    <div style={{ ...ROWS, paddingTop, paddingBottom }}>
      {shown.map(({ key, index, size }) => {
        const item = items[index] as Item;
        const waitsAs = !painted && (index < startIndex || index > endIndex) ? size : undefined;
        return (
          <div key={key} ref={rows.measureElement} data-index={index} style={SLOT}>
            <KeptSlot id={keyOf(item)} {...{ item, index, draw, waitsAs }} />
          </div>
        );
      })}
    </div>
  );
}

/** FlashList reuses its rows out of order, and in a browser that is the order which Tab and screen readers follow. */
export function List<Item>({ header, footer, empty, ...rows }: ListProps<Item>): ReactNode {
  'use memo';
  const { refreshControl, contentContainerStyle } = useScrolling();
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // Not a ScrollView, which swaps its element's `scrollTo` for one that would take the virtualizer to the top.
  return cloneElement(
    refreshControl,
    undefined,
    <div ref={setScroller} style={SCROLLER}>
      <View style={contentContainerStyle}>
        {header && <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>}
        <Rows {...rows} scroller={scroller} headerHeight={headerHeight} />
        {rows.items.length === 0 && empty}
        {footer}
      </View>
    </div>,
  );
}
