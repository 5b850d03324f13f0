import type { GridProps } from './grid-props';

/** The text of the open cell. */
export interface Draft {
  text: string;
  /** It was opened to be corrected, so the arrow keys move the caret and not the cursor. */
  correcting: boolean;
  touched: boolean;
  /** What each selected row held in this column when editing began. */
  was?: Record<string, string>;
  /** What they held when a colleague's change was last pointed out. */
  warnedOf?: Record<string, string>;
  problem?: string;
}

/** Rows and columns are held by id and key alone, so nothing that a colleague does can point it at another record. */
export interface GridState {
  rowId?: string;
  columnKey?: string;
  /** Where the cursor's row last stood. If the row goes, the arrow keys go on from there. */
  lastIndex: number;
  /** The selected rows, and the corner opposite the cursor. */
  selection?: { rowIds: readonly string[]; rowId: string; columnKey: string };
  /** The row that was below when this one was first changed. Enter goes there, wherever this one has been sorted to. */
  nextRowId?: string;
  blankId?: string;
  /** New rows that are still being saved. They show at once, so that typing can go straight on. */
  added: readonly { id: string; beforeId?: string }[];
  /** How many of this grid's changes are still being saved. */
  saving: number;
  draft?: Draft;
  /** Enter after a run of Tabs goes back to the column where the run began. */
  tabRun?: { from: number; to: number };
  escaped?: boolean;
  revealed?: GridProps['reveal'];
}

export type Update = (change: Partial<GridState> | ((state: GridState) => Partial<GridState>)) => void;

export const INITIAL_STATE: GridState = { lastIndex: 0, added: [], saving: 0 };

/** The text that each selected row, if it is saved, holds in the cursor's column. */
export function selectedTexts({ columns, rowIds, text }: GridProps, state: GridState): Record<string, string> {
  const column = columns.find(({ key }) => key === state.columnKey);
  const selected = new Set(state.selection?.rowIds ?? [state.rowId]);
  if (!column) return {};
  return Object.fromEntries(rowIds.filter((id) => selected.has(id)).map((id) => [id, text(id, column)]));
}

function dueChange(props: GridProps, state: GridState): Partial<GridState> | undefined {
  const { rowIds, columns, adding, reveal } = props;
  const { rowId, columnKey, blankId, draft } = state;
  const firstId = rowIds[0] ?? (adding && blankId);
  const index = rowIds.indexOf(rowId ?? '');
  if (adding && !blankId) return { blankId: adding.newId() };
  if (reveal && reveal !== state.revealed)
    return { ...reveal, revealed: reveal, selection: undefined, nextRowId: undefined, draft: undefined };
  if (!rowId && firstId) return { rowId: firstId };
  const successor = rowId && index < 0 && props.successorOf?.(rowId);
  if (successor && rowIds.includes(successor)) return { rowId: successor, selection: undefined };
  if (columns[0] && !columns.some(({ key }) => key === columnKey))
    return { columnKey: columns[0].key, selection: undefined, draft: undefined };
  if (index >= 0 && index !== state.lastIndex) return { lastIndex: index };
  // The old values are noted only after this person's own saves finish, so that those are not taken for a conflict.
  if (draft && !draft.was && state.saving === 0) return { draft: { ...draft, was: selectedTexts(props, state) } };
  return undefined;
}

/** The state brought up to date with the props. It is the same object when nothing was due. */
export function reconcile(props: GridProps, state: GridState): GridState {
  const change = dueChange(props, state);
  return change ? reconcile(props, { ...state, ...change }) : state;
}
