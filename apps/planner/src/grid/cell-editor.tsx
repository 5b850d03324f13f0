import { Popover } from '@mantine/core';
import { fold, searchable, sortBy } from '@shootday/core';
import { type KeyboardEvent, type ReactNode, useId, useMemo, useState } from 'react';
import type { Editing } from './editing';
import styles from './grid.module.css';
import type { GridColumn } from './grid-props';
import type { Draft } from './state';

const MAX_SUGGESTIONS = 8;

interface CellEditorProps {
  column: GridColumn;
  draft: Draft;
  editing: Editing;
  onKey(event: KeyboardEvent, chosen?: string): void;
}

/** Takes the focus with the caret at the end, and hands it back to the grid when the cell closes. */
function borrowFocus(field: HTMLTextAreaElement): () => void {
  const grid = field.closest<HTMLElement>('[role=grid]');
  field.focus();
  field.setSelectionRange(field.value.length, field.value.length);
  return () => {
    if (document.activeElement === field) grid?.focus({ preventScroll: true });
  };
}

export function CellEditor({ column, draft, editing, onKey }: CellEditorProps): ReactNode {
  const id = useId();
  const [picked, setPicked] = useState<number>();
  const search = useMemo(() => searchable([...new Set(column.suggestions)], String), [column.suggestions]);
  const earlierItems = column.list ? draft.text.slice(0, draft.text.lastIndexOf(';') + 1) : '';
  const query = draft.touched || column.list ? fold(draft.text.slice(earlierItems.length)) : '';
  const options = sortBy(search(query), (name) =>
    fold(name) === query ? 0 : fold(name).startsWith(query) ? 1 : 2,
  ).slice(0, MAX_SUGGESTIONS);
  const highlighted = picked ?? (column.closed && query && fold(options[0] ?? '').startsWith(query) ? 0 : -1);
  const completed = (option: string | undefined): string | undefined => option && `${earlierItems} ${option}`.trim();

  function onKeyDown(event: KeyboardEvent): void {
    const by = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (by && options.length > 0) {
      event.preventDefault();
      setPicked(Math.max(-1, Math.min(highlighted + by, options.length - 1)));
    } else onKey(event, completed(options[highlighted]));
  }

  return (
    <div className={styles.editor}>
      <textarea
        ref={borrowFocus}
        rows={1}
        value={draft.text}
        aria-label={column.title}
        aria-invalid={Boolean(draft.problem)}
        aria-controls={options.length > 0 ? id : undefined}
        aria-activedescendant={options[highlighted] && `${id}-${highlighted}`}
        data-mantine-stop-propagation
        onKeyDown={onKeyDown}
        onBlur={() => document.hasFocus() && !draft.problem && editing.commit()}
        onChange={({ target }) => {
          setPicked(undefined);
          editing.type(target.value);
        }}
      />
      {(options.length > 0 || draft.problem) && (
        <Popover
          opened
          position="bottom-start"
          offset={2}
          shadow="md"
          withRoles={false}
          transitionProps={{ duration: 0 }}
        >
          <Popover.Target>
            <div className={styles.outline} />
          </Popover.Target>
          <Popover.Dropdown p={4} maw={360} fz="sm" onMouseDown={(event) => event.preventDefault()}>
            {draft.problem && (
              <div role="alert" className={styles.problem}>
                {draft.problem}
              </div>
            )}
            {options.length > 0 && (
              <div role="listbox" id={id} aria-label="Suggestions">
                {options.map((option, index) => (
                  <button
                    key={option}
                    id={`${id}-${index}`}
                    type="button"
                    role="option"
                    tabIndex={-1}
                    aria-selected={index === highlighted}
                    className={styles.option}
                    onClick={() => editing.commit({ text: completed(option) })}
                  >
                    {option}
                  </button>
                ))}
              </div>
            )}
          </Popover.Dropdown>
        </Popover>
      )}
    </div>
  );
}
