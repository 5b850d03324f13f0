import { Group, Popover, Stack, Table, Text, TextInput } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { saveFile } from '@shootday/client/browser';
import { useClient } from '@shootday/client/react';
import { count, idsOf, line, Refusal, type Step } from '@shootday/core';
import { fileName } from '@shootday/documents';
import { exportSheet, headingCount, type PlanSheet, type RowEdit, readEdits } from '@shootday/formats';
import { BetweenHorizontalStart, Download, Keyboard, Search, Trash2, Upload, X } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { Grid } from '../grid/grid';
import type { CellNote, GridColumn, GridProps } from '../grid/grid-props';
import { KEY_HELP } from '../grid/keys';
import type ImportDialog from '../import/import-dialog';
import { ToolButton } from '../kit/tool-button';
import { BY_TOUCH } from '../kit/touch';
import { strandText } from '../kit/unsaved-text';
import { useLinkRequest } from '../kit/use-link-request';
import { attempt } from '../sync/use-act';
import { gridColumns, NAMING_FIELDS, shownText } from './sheet-cells';
import { nextSort } from './sort-rows';
import { useListedRows } from './use-listed-rows';
import type { LiveSheet } from './use-sheet';

// The readers weigh more than the grids, and most visits import nothing.
async function fetchImportDialog(): Promise<typeof ImportDialog> {
  const fetched = await import('../import/import-dialog').catch(() => undefined);
  if (!fetched) throw new Error('Import could not be fetched. Check the connection, then reload the page.');
  return fetched.default;
}

interface SheetGridProps extends Pick<GridProps, 'successorOf' | 'rowColour'> {
  title: string;
  noun: [one: string, many?: string];
  live: LiveSheet;
  /** A line of totals below the grid. */
  summary?: string;
  /** What stands there while it has no rows. */
  whenEmpty?: string;
  note?(rowId: string, field: string): CellNote | undefined;
  /** A column of the view's own, and its place among the sheet's. */
  extra?: [place: number, column: GridColumn, text?: (rowId: string) => string];
  /** Which rows it lists. The default is all. */
  lists?(rowId: string): boolean;
  /** More buttons, given the selected rows. */
  tools?(selected: string[]): ReactNode;
  /** May ask about what was typed, and gives the steps to save. */
  review?(steps: Step[]): Promise<Step[]>;
  /** May ask something first, and says whether the import goes ahead. */
  beforeImport?(): Promise<boolean>;
}

function KeyHelp(): ReactNode {
  return (
    <Popover shadow="md" position="left-end">
      <Popover.Target>
        <ToolButton icon={Keyboard} variant="subtle" color="gray" flex="none">
          Keys
        </ToolButton>
      </Popover.Target>
      <Popover.Dropdown>
        <Table fz="xs" data={{ caption: 'On a Mac, Cmd stands for Ctrl.', body: KEY_HELP }} />
      </Popover.Dropdown>
    </Popover>
  );
}

/** A sheet as a grid, with its search, import and export. */
export function SheetGrid({
  title,
  noun,
  live,
  summary,
  whenEmpty = 'Type in the blank row, paste cells from a spreadsheet, or import a file.',
  note,
  extra,
  lists,
  tools,
  review,
  beforeImport,
  successorOf,
  rowColour,
}: SheetGridProps): ReactNode {
  const { sheet, locked } = live;
  const client = useClient();
  const { rowIds, query, find, keep, sort, setSort } = useListedRows(sheet, lists, extra?.[2]);
  const [importing, setImporting] = useState<{ Dialog: typeof ImportDialog; pasted?: string[][] }>();
  const startImport = (pasted?: string[][]): Promise<boolean> =>
    attempt(
      async () =>
        (!beforeImport || (await beforeImport())) && setImporting({ Dialog: await fetchImportDialog(), pasted }),
    );
  useLinkRequest('import', () => locked || startImport());
  const newId = (): string => client.newId();

  const rows = useMemo(() => new Map(sheet.rows.map((row) => [row.id, row])), [sheet]);
  const fields = useMemo(() => new Map(sheet.columns.map((column) => [column.field, column])), [sheet]);
  const columns = useMemo(() => gridColumns(sheet), [sheet]);
  const shownColumns = extra ? columns.toSpliced(extra[0], 0, extra[1]) : columns;

  function named(ids: readonly string[], values: RowEdit['values'] = {}): string {
    const row = { ...values, ...rows.get(ids[0] ?? '') };
    const name = NAMING_FIELDS.map((field) => row[field]).find(Boolean);
    return ids.length === 1 && name ? String(name) : count(ids.length, ...noun);
  }
  const change: LiveSheet['change'] = async (...what) => void (await attempt(() => live.change(...what)));
  const remove = (ids: string[]): Promise<void> => change(`Remove ${named(ids)}`, (now) => now.remove(ids));
  function write(now: PlanSheet, edits: RowEdit[]): Step[] {
    // A sheet takes an id that it does not have for a new row.
    const present = new Set(now.rows.map(({ id }) => id));
    if (edits.some(({ id }) => rows.has(id) && !present.has(id)))
      throw new Refusal('not_found', `That ${noun[0]} has been removed.`);
    return now.write(edits, { newId, tell: (message) => notifications.show({ message }) });
  }
  const onEdit: GridProps['onEdit'] = (cells, typed) => {
    const edits = readEdits(
      sheet,
      cells.map((cell) => ({ ...cell, field: cell.column.key })),
    );
    keep(idsOf(edits));
    const subject = named(idsOf(edits), edits[0]?.values);
    const titles = [...new Set(cells.map(({ column }) => column.title))].join(', ');
    const words = edits.some(({ id }) => rows.has(id)) ? `Edit ${subject}: ${titles}` : `Add ${subject}`;
    return attempt(() => live.change(words, (now) => review?.(write(now, edits)) ?? write(now, edits))).then(
      (saved) => saved || strandText(client, line(title, titles), typed ?? ''),
    );
  };
  const arranging: Partial<GridProps> = {
    onMove: (ids, beforeId) => change(`Move ${named(ids)}`, (now) => now.move?.(ids, beforeId) ?? []),
    onInsert: (id, beforeId) => change(`Insert a ${noun[0]}`, (now) => now.insert?.(id, beforeId) ?? []),
  };
  const canArrange = sheet.move && !locked && !query && !sort;

  // Made here, so that the cursor's moves do not redraw it.
  const findField = (
    <TextInput
      type="search"
      size="xs"
      ml="auto"
      w={{ base: '100%', sm: 160 }}
      aria-label={`Find in ${title}`}
      placeholder="Find"
      leftSection={<Search size={14} />}
      value={query}
      onChange={({ target }) => find(target.value)}
    />
  );
  const toolbar: GridProps['toolbar'] = (selected, act) => (
    <Group gap={6}>
      <Group className="strip" gap={6}>
        {!locked && (
          <ToolButton
            icon={Upload}
            variant={sheet.rows.every(({ type }) => type === 'wrap' || type === 'crew_call') ? 'filled' : 'default'}
            onClick={() => startImport()}
          >
            Import
          </ToolButton>
        )}
        <ToolButton
          icon={Download}
          onClick={() =>
            saveFile(new File([exportSheet(sheet)], fileName(`${live.owner} ${title}`, 'csv'), { type: 'text/csv' }))
          }
        >
          Export
        </ToolButton>
        {tools?.(selected)}
        {canArrange && (
          <ToolButton icon={BetweenHorizontalStart} disabled={selected.length === 0} onClick={act.insert}>
            Insert row
          </ToolButton>
        )}
        {!locked && (
          <ToolButton icon={Trash2} disabled={selected.length === 0} onClick={act.remove}>
            {selected.length > 1 ? `Remove ${selected.length} rows` : 'Remove row'}
          </ToolButton>
        )}
        {sort && (
          <ToolButton icon={X} variant="light" onClick={() => setSort(undefined)}>
            Sorted by {shownColumns.find(({ key }) => key === sort.key)?.title}
          </ToolButton>
        )}
      </Group>
      {findField}
    </Group>
  );

  return (
    <Stack gap={8} mih={0} mah="100%">
      <Grid
        label={title}
        columns={shownColumns}
        sort={sort}
        onSort={(key) => setSort(nextSort(sort, key))}
        rowColour={rowColour}
        rowIds={rowIds}
        readOnly={locked}
        keepsTyping
        successorOf={successorOf}
        text={(id, { key }) => {
          const column = fields.get(key);
          return column && rows.has(id)
            ? shownText(column, rows.get(id)?.[key], sheet.currency)
            : (key === extra?.[1].key && extra[2]?.(id)) || '';
        }}
        note={note && ((id, { key }) => note(id, key))}
        adding={locked || query ? undefined : { prompt: `New ${noun[0]}`, newId }}
        toolbar={toolbar}
        onEdit={onEdit}
        onRemove={locked ? undefined : remove}
        onPaste={(pasted) => {
          const [first = []] = pasted;
          const headed =
            headingCount(first, sheet.kind) >= Math.max(2, first.length / 2) && !first.some((cell) => /^\d/.test(cell));
          if (headed) void startImport(pasted);
          return headed;
        }}
        {...(canArrange && arranging)}
      />
      <Group justify="space-between" gap="0 16px" wrap={BY_TOUCH ? 'wrap' : 'nowrap'}>
        <Text size="sm" c="dimmed" miw={0}>
          {rowIds.length === 0 && !query && !locked ? whenEmpty : (!query && summary) || count(rowIds.length, ...noun)}
        </Text>
        {BY_TOUCH ? (
          <Text size="sm" c="dimmed">
            {!locked && 'Tap a cell twice to change it.'}
          </Text>
        ) : (
          <KeyHelp />
        )}
      </Group>
      {importing && (
        <importing.Dialog title={title} live={live} pasted={importing.pasted} onClose={() => setImporting(undefined)} />
      )}
    </Stack>
  );
}
