import { idsOf, searchable, timeOnDay } from '@shootday/core';
import type { PlanSheet } from '@shootday/formats';
import { useMemo, useState } from 'react';
import type { GridSort } from '../grid/grid-props';
import { useLinkRequest } from '../kit/use-link-request';
import { sortRows } from './sort-rows';

interface ListedRows {
  rowIds: string[];
  query: string;
  find(query: string): void;
  /** A row that stops matching as it is edited stays, so that its next cell can be typed. */
  keep(rowIds: string[]): void;
  sort: GridSort | undefined;
  setSort(sort: GridSort | undefined): void;
}

/** Which of a sheet's rows show, and in what order. Neither finding nor sorting changes the sheet. */
export function useListedRows(
  sheet: PlanSheet,
  lists?: (rowId: string) => boolean,
  extraText?: (rowId: string) => string,
): ListedRows {
  const [query, setQuery] = useState('');
  const [kept, setKept] = useState<string[]>([]);
  const [sort, setSort] = useState<GridSort>();
  function find(text: string): void {
    setQuery(text);
    setKept([]);
  }
  useLinkRequest('find', find);

  const search = useMemo(() => {
    const listed = sheet.rows.filter(({ id, type }) => type !== 'wrap' && (lists?.(id) ?? true));
    return searchable(listed, ({ id: _, ...row }) =>
      Object.values(row)
        .filter((value) => typeof value !== 'boolean')
        .join(' '),
    );
  }, [sheet, lists]);
  const column = sheet.columns.find(({ field }) => field === sort?.key);
  const sortedText = sort && !column ? extraText : undefined;
  const rowIds = useMemo(() => {
    const shown = new Set([...idsOf(search(query)), ...kept]);
    const rows = new Map(sheet.rows.flatMap((row) => (shown.has(row.id) ? [[row.id, row]] : [])));
    function valueIn(id: string): unknown {
      const value = column ? rows.get(id)?.[column.field] : sortedText?.(id);
      if (column?.type.look === 'flag') return Boolean(value);
      // On a night shoot, 00:30 comes after 22:00.
      return value && column?.type.look === 'clock' && sheet.day ? timeOnDay(sheet.day, String(value)) : value;
    }
    return sort ? sortRows([...rows.keys()], sort, valueIn) : [...rows.keys()];
  }, [sheet, search, query, kept, sort, column, sortedText]);
  return { rowIds, query, find, keep: (ids) => query && setKept((before) => [...before, ...ids]), sort, setSort };
}
