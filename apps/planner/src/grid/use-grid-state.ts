import { line } from '@shootday/core';
import { useCallback, useEffect, useState } from 'react';
import { NOT_SAVED_YET } from '../kit/typing-messages';
import { type UnsavedText, useTextKeeper } from '../kit/unsaved-text';
import type { GridProps } from './grid-props';
import { type Draft, type GridState, INITIAL_STATE, reconcile, type Update } from './state';

type OpenCell = Pick<GridState, 'rowId' | 'columnKey' | 'selection' | 'blankId'> & Pick<Draft, 'was'>;

function reopened({ text, resume }: UnsavedText): GridState {
  const { was, ...place } = resume as OpenCell;
  return { ...INITIAL_STATE, ...place, draft: { text, was, correcting: true, touched: true, problem: NOT_SAVED_YET } };
}

/** A grid's state. A cell that was open when the page went is open again, with its text. */
export function useGridState(props: GridProps): [GridState, Update] {
  const { label, columns, keepsTyping } = props;
  const keeper = useTextKeeper(keepsTyping ? label : undefined);
  const [stored, setState] = useState(() => {
    const kept = keeper.read();
    return kept ? reopened(kept) : INITIAL_STATE;
  });
  const state = reconcile(props, stored);
  if (state !== stored) setState(state);

  const { draft, rowId, columnKey, selection, blankId } = state;
  const where = line(label, columns.find(({ key }) => key === columnKey)?.title);
  useEffect(() => {
    const resume: OpenCell = { rowId, columnKey, selection, blankId, was: draft?.was };
    keeper.keep(draft?.touched ? { where, text: draft.text, resume } : undefined);
  }, [keeper, where, draft, rowId, columnKey, selection, blankId]);

  const update = useCallback<Update>(
    (change) => setState((now) => ({ ...now, ...(typeof change === 'function' ? change(now) : change) })),
    [],
  );
  return [state, update];
}
