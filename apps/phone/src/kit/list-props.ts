import type { ReactElement } from 'react';

export interface ListProps<Item> {
  items: readonly Item[];
  /** The record's id. With an index, a row could switch records under a finger. */
  keyOf(item: Item): string;
  /** A phone reuses a row for another of the same kind. */
  kindOf?(item: Item): string;
  draw(item: Item, index: number): ReactElement;
  /** The search text. When it changes, the browser build reuses its rows, which is quicker than mounting new ones. */
  search?: string;
  /** The index of the row that is at the top when it opens. */
  opensAt?: number;
  /** The usual height of a row, by which the browser build knows how many to draw at first. */
  rowHeight?: number;
  header?: ReactElement;
  footer?: ReactElement | null;
  empty?: ReactElement;
}
