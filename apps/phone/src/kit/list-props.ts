import type { ReactElement } from 'react';

export interface ListProps<Item> {
  items: readonly Item[];
  /** Never a position: a button must not come to mean another record under a finger. */
  keyOf(item: Item): string;
  /** A phone reuses a row for another of the same kind. */
  kindOf?(item: Item): string;
  draw(item: Item, index: number): ReactElement;
  /** The typed text that found the items. As it changes, a browser gives the rows new words, which is quicker. */
  search?: string;
  /** The index of the row that is at the top when it opens. */
  opensAt?: number;
  header?: ReactElement;
  footer?: ReactElement | null;
  empty?: ReactElement;
}
