import { cursorOf } from '../src/grid/cursor';
import { editingOf } from '../src/grid/editing';
import { keyHandler } from '../src/grid/keys';
import { INITIAL_STATE, reconcile } from '../src/grid/state';

/** A grid with no screen. `props` is asked again for every key, as each render does. */
export function driveGrid(props) {
  let state = INITIAL_STATE;
  const update = (change) => {
    state = { ...state, ...(typeof change === 'function' ? change(state) : change) };
  };
  function render() {
    const now = props();
    state = reconcile(now, state);
    const cursor = cursorOf(now, state, update);
    const editing = editingOf(now, cursor, state, update);
    return { cursor, editing, onKey: keyHandler(now, cursor, editing, state, update) };
  }
  function press(...chords) {
    for (const chord of chords) {
      const [key, ...held] = chord.split('+').reverse();
      const [shiftKey, altKey, ctrlKey] = ['Shift', 'Alt', 'Ctrl'].map((name) => held.includes(name));
      const { onKey, editing } = render();
      // A letter that the grid leaves alone goes into the open cell's field.
      if (!onKey({ key, shiftKey, altKey, ctrlKey }) && chord.length === 1) editing.type(editing.draft.text + key);
      render();
    }
  }
  const type = (keys) => press(...[...keys].map((key) => ({ '\t': 'Tab', '\n': 'Enter' })[key] ?? key));
  render();
  return { render, press, type };
}
