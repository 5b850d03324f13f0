import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { ListProps } from './list-props';
import { PressSubject } from './press';
import { useScrolling } from './use-scrolling';

/** A list of any length. */
export function List<Item>({ items, keyOf, kindOf, draw, opensAt, header, footer, empty }: ListProps<Item>): ReactNode {
  'use memo';
  return (
    <FlashList
      {...useScrolling()}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, index }) => <PressSubject value={keyOf(item)}>{draw(item, index)}</PressSubject>}
      initialScrollIndex={opensAt || undefined}
      // Only for a list that opens part way down. It would scroll a search away from its first result.
      maintainVisibleContentPosition={{ disabled: !opensAt }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
