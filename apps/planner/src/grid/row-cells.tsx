import { Check, TriangleAlert } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import styles from './grid.module.css';
import type { CellNote, GridColumn, GridProps } from './grid-props';

function Content({ look, text, note }: { look: GridColumn['look']; text: string; note?: CellNote }): ReactNode {
  if (look === 'flag' && text)
    return (
      <span role="img" aria-label={text} className={styles.box} data-ticked={text === 'yes' || undefined}>
        {text === 'yes' && <Check size={12} strokeWidth={3} />}
      </span>
    );
  return (
    <>
      {note?.message && <TriangleAlert size={14} role="img" aria-label={note.message} aria-hidden={false} />}
      <bdi>{text}</bdi>
      {note?.hint && <small>{note.hint}</small>}
    </>
  );
}

interface CellProps extends CellNote {
  id: string;
  look: GridColumn['look'];
  naming: GridColumn['naming'];
  /** Undefined in a row that is not saved yet. */
  text: string | undefined;
  selected: boolean;
  current: boolean;
  picture: ReactNode;
  editor: ReactNode;
}

const Cell = memo(function Cell({
  id,
  look,
  naming,
  text,
  selected,
  current,
  picture,
  editor,
  ...note
}: CellProps): ReactNode {
  return (
    // biome-ignore lint/a11y/useAriaPropsSupportedByRole: in a grid, a td is a gridcell
    <td
      id={id}
      title={note.message}
      aria-selected={selected}
      data-current={current || undefined}
      data-look={text === undefined ? 'blank' : look}
      data-naming={naming || undefined}
      data-tone={note.tone}
    >
      {picture ?? <Content look={look} text={text ?? ''} note={note} />}
      {editor}
    </td>
  );
});

interface RowCellsProps {
  grid: GridProps;
  id: string;
  row: number;
  saved: boolean;
  prompt: string | undefined;
  /** The first and last selected columns, and the cursor's. */
  left: number;
  right: number;
  current: number;
  editor: ReactNode;
  cellId(row: number, column: number): string;
}

/** Typing and moving draw only the rows that the cursor is in or has left. */
export const RowCells = memo(function RowCells(props: RowCellsProps): ReactNode {
  const { grid, id, row, saved, prompt, left, right, current, editor, cellId } = props;
  return grid.columns.map((column, index) => (
    <Cell
      key={column.key}
      id={cellId(row, index)}
      look={column.look}
      naming={column.naming}
      text={saved ? grid.text(id, column) : undefined}
      selected={index >= left && index <= right}
      current={index === current}
      picture={saved ? column.picture?.render(id) : undefined}
      editor={index === current && editor}
      {...(saved ? grid.note?.(id, column) : { hint: index === 0 ? prompt : undefined })}
    />
  ));
});
