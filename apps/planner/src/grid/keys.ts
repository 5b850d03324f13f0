import type { Cursor } from './cursor';
import type { Editing } from './editing';
import type { GridProps } from './grid-props';
import type { GridState, Update } from './state';

type Key = Pick<KeyboardEvent, 'key' | 'shiftKey' | 'altKey' | 'ctrlKey' | 'metaKey'>;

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
  ['Ctrl + click', 'Add a row to the selection, or take it out'],
  ['Alt + Enter', 'Sort by this column, or click its heading'],
  ['Ctrl + C, X, V', 'Copy, cut and paste, also from a spreadsheet'],
  ['Ctrl + D', 'Fill down'],
  ['Alt + ↑ ↓', 'Move rows, or drag them by their number'],
  ['Ctrl + Enter', 'Insert a row above'],
  ['Ctrl + Delete', 'Remove rows'],
  ['Ctrl + Z', 'Undo'],
  ['Ctrl + Shift + Z, Ctrl + Y', 'Redo'],
  ['Esc, then Tab', 'Leave the grid'],
];

/** A spreadsheet's keys. The handler says whether it used the key. `chosen` is the open cell's highlighted suggestion. */
export function keyHandler(
  props: GridProps,
  cursor: Cursor,
  editing: Editing,
  { tabRun, escaped }: GridState,
  update: Update,
): (key: Key, chosen?: string) => boolean {
  const { row, column, rows, lost } = cursor;
  const width = props.columns.length;
  const runStart = tabRun?.to === column ? tabRun.from : column;

  function tab(back: boolean): boolean {
    const to = (column + (back ? width - 1 : 1)) % width;
    const wraps = column === (back ? 0 : width - 1);
    if (wraps && !editing.draft && row === (back ? 0 : rows.length - 1)) return false;
    update({ tabRun: { from: Math.min(runStart, to), to } });
    if (!wraps) cursor.goAcross(to);
    else if (back) cursor.go(row - 1, to);
    else cursor.goOn(to);
    return true;
  }

  function move([down, across]: [number, number], extend = false): void {
    // If the cursor's row was removed, the next row is already at its index.
    const toRow = row + down - (lost && down > 0 ? 1 : 0);
    if (down === 0 && (lost || !extend)) cursor.goAcross(column + across);
    else if (extend) cursor.extend(toRow, column + across);
    else cursor.go(toRow, column);
  }

  function whileTyping({ key, shiftKey, altKey }: Key, chosen?: string): boolean {
    const step = key.startsWith('Arrow') && !editing.draft?.correcting ? STEPS[key] : undefined;
    if (key === 'Escape') editing.cancel();
    else if (key === 'Enter' && altKey) editing.type(`${editing.draft?.text}\n`);
    else if (key !== 'Enter' && key !== 'Tab' && !step) return false;
    else if (!editing.commit({ text: chosen, insist: key === 'Enter' })) return true;
    else if (key === 'Tab') tab(shiftKey);
    else if (key === 'ArrowDown') cursor.goOn(column);
    else if (step) move(step);
    else if (shiftKey) cursor.go(row - 1, runStart);
    else cursor.goOn(runStart);
    return true;
  }

  function command(key: string): boolean {
    if (key === 'd') editing.fillDown();
    else if (key === 'enter') editing.insert();
    else if (key === 'delete' || key === 'backspace') editing.remove();
    else if (key === 'a') cursor.extend(0, 0, { row: props.rowIds.length - 1, column: width - 1 });
    else return false;
    return true;
  }

  function atRest({ key, shiftKey, altKey, ctrlKey, metaKey }: Key): boolean {
    // Windows reports AltGr, which types "@" on many keyboards, as Ctrl with Alt.
    const control = (ctrlKey || metaKey) && !altKey;
    const step = STEPS[key];
    const reach = control ? FAR : 1;
    if (key !== 'Shift') update({ escaped: key === 'Escape' });

    if (rows.length === 0) return false;
    if (altKey && step) {
      if (step[0] === 0) return false;
      editing.nudge(step[0] < 0 ? -1 : 1);
    } else if (step) move([step[0] * reach, step[1] * reach], shiftKey);
    else if (control) return command(key.toLowerCase());
    else if (key === 'Tab') return !escaped && tab(shiftKey);
    else if (key === 'Enter' && altKey) props.onSort?.(props.columns[column]?.key ?? '');
    else if (key === 'Enter' && runStart !== column) cursor.goOn(runStart);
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

  return (pressed, chosen) => {
    const used = editing.draft ? whileTyping(pressed, chosen) : atRest(pressed);
    const endsRun = used && (pressed.key === 'Enter' || pressed.key in STEPS);
    if (endsRun) update(({ draft }) => (draft?.problem ? {} : { tabRun: undefined }));
    return used;
  };
}
