import { type KeyboardEvent, useRef } from 'react';
import type { GridProps } from './grid-props';
import type { Cursor } from './use-cursor';
import type { Editing } from './use-editing';

const PAGE_ROWS = 15;
const FAR = 1e6;
const STEPS: Record<string, [rows: number, columns: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_ROWS, 0],
  PageDown: [PAGE_ROWS, 0],
  Home: [0, -FAR],
  End: [0, FAR],
};

export const KEY_HELP = [
  ['Type, then Tab or Enter', 'Fill cells. With several rows selected, it fills them all'],
  ['Enter or F2', 'Correct a cell'],
  ['Space', 'Tick or untick'],
  ['Shift + arrows', 'Select'],
  ['Ctrl + C, X, V', 'Copy, cut and paste, also from a spreadsheet'],
  ['Ctrl + D', 'Fill down'],
  ['Alt + ↑ ↓', 'Move rows, or drag them by their number'],
  ['Ctrl + Enter', 'Insert a row above'],
  ['Ctrl + Delete', 'Remove rows'],
  ['Ctrl + Z', 'Undo'],
  ['Ctrl + Shift + Z, Ctrl + Y', 'Redo'],
  ['Esc, then Tab', 'Leave the grid'],
];

/** A spreadsheet's keys. `chosen` is the suggestion that the open cell has highlighted. */
export function useKeys(
  props: GridProps,
  cursor: Cursor,
  editing: Editing,
): (event: KeyboardEvent, chosen?: string) => void {
  // Enter after a run of Tabs goes back to the column where the run began.
  const run = useRef<{ from: number; to: number }>(undefined);
  const escaped = useRef(false);
  const { row, column, rows } = cursor;
  const width = props.columns.length;
  const runStart = (): number => (run.current?.to === column ? run.current.from : column);

  function tab(back: boolean): boolean {
    const next = row * width + column + (back ? -1 : 1);
    if (!editing.draft && (next < 0 || next >= rows.length * width)) return false;
    run.current = { from: Math.min(runStart(), next % width), to: next % width };
    cursor.go(Math.floor(next / width), next % width);
    return true;
  }

  function whileTyping({ key, shiftKey, altKey }: KeyboardEvent, chosen?: string): boolean {
    const step = key.startsWith('Arrow') && !editing.draft?.correcting ? STEPS[key] : undefined;
    if (key === 'Escape') editing.cancel();
    else if (key === 'Enter' && altKey) editing.type(`${editing.draft?.text}\n`);
    else if (key !== 'Enter' && key !== 'Tab' && !step) return false;
    else if (!editing.commit(chosen)) return true;
    else if (step) cursor.go(row + step[0], column + step[1]);
    else if (key === 'Tab') tab(shiftKey);
    else cursor.go(row + (shiftKey ? -1 : 1), runStart());
    return true;
  }

  function command(key: string): boolean {
    if (key === 'd') editing.fillDown();
    else if (key === 'enter') editing.insert();
    else if (key === 'delete' || key === 'backspace') cursor.selected.length > 0 && props.onRemove?.(cursor.selected);
    else if (key !== 'a') return false;
    else {
      cursor.go(props.rowIds.length - 1, width - 1);
      cursor.go(0, 0, true);
    }
    return true;
  }

  function atRest(event: KeyboardEvent): boolean {
    const { key, shiftKey, altKey } = event;
    // Windows reports AltGr, which types "@" on many keyboards, as Ctrl with Alt.
    const control = (event.ctrlKey || event.metaKey) && !altKey;
    const step = STEPS[key];
    const leaving = escaped.current && key === 'Tab';
    if (key !== 'Shift') escaped.current = key === 'Escape';

    if (altKey && step) {
      if (step[0] === 0) return false;
      editing.nudge(step[0] < 0 ? -1 : 1);
    } else if (step) {
      const reach = control ? FAR : 1;
      cursor.go(Math.max(0, Math.min(row + step[0] * reach, rows.length - 1)), column + step[1] * reach, shiftKey);
    } else if (control) return command(key.toLowerCase());
    else if (key === 'Tab') return !leaving && tab(shiftKey);
    else if (key === 'Enter' && runStart() !== column) cursor.go(row + 1, runStart());
    else if (key === 'Enter' || key === 'F2') editing.open();
    else if (key === 'Delete' || key === 'Backspace') editing.clear();
    else if (key.length === 1) editing.open(key);
    else {
      // An accent or an input method goes on composing in the field that opens.
      if (key === 'Dead' || key === 'Process') editing.open('');
      return false;
    }
    return true;
  }

  return (event, chosen) => {
    if (event.nativeEvent.isComposing || !(editing.draft ? whileTyping(event, chosen) : atRest(event))) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.key === 'Enter' || event.key in STEPS) run.current = undefined;
  };
}
