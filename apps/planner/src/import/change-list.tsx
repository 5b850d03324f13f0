import { Checkbox, Stack, Text, Title } from '@mantine/core';
import { line } from '@shootday/core';
import { type PlanSheet, type RowImport, rowName, type SheetImport } from '@shootday/formats';
import type { ReactNode } from 'react';
import { shownText } from '../planning/sheet-cells';

const MAX_SHOWN = 200;

interface ChangeListProps {
  imports: SheetImport[];
  removed: readonly string[];
  onRemove(ids: string[]): void;
}

function describe({ columns, currency }: PlanSheet, { values, known }: RowImport): string {
  if (!known) return rowName(values);
  const changes = columns
    .filter(({ field }) => field in values)
    .map((column) => {
      const [was, now] = [known, values].map((row) => shownText(column, row[column.field] ?? undefined, currency));
      return `${column.title} ${was || 'blank'} → ${now}`;
    });
  return `${rowName(known)}: ${changes.join('; ')}`;
}

function Section<T>({ title, items, render }: { title: string; items: T[]; render(item: T): ReactNode }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Stack gap={4}>
      <Title order={3} size="sm">
        {title} ({items.length})
      </Title>
      {items.slice(0, MAX_SHOWN).map(render)}
      {items.length > MAX_SHOWN && (
        <Text size="sm" c="dimmed">
          And {items.length - MAX_SHOWN} more.
        </Text>
      )}
    </Stack>
  );
}

/** What a file changes, what it lacks and what it adds. */
export function ChangeList({ imports, removed, onRemove }: ChangeListProps): ReactNode {
  return (
    <Stack role="region" aria-label="Changes" tabIndex={0} mih={120} style={{ overflow: 'auto' }}>
      {imports.map(({ title, sheet, plan, missing }) => {
        const titled = (heading: string): string => line(imports.length > 1 && title, heading);
        const having = (wanted: RowImport['outcome']): RowImport[] => plan.filter(({ outcome }) => outcome === wanted);
        const described = (row: RowImport): ReactNode => (
          <Text key={row.id} size="sm">
            {describe(sheet, row)}
          </Text>
        );
        return (
          <Stack key={title}>
            <Section title={titled('Changed')} items={having('update')} render={described} />
            <Section
              title={titled('Missing from the file')}
              items={missing}
              render={(row) => (
                <Checkbox
                  key={row.id}
                  label={`Remove ${rowName(row)}`}
                  checked={removed.includes(row.id)}
                  onChange={({ target }) =>
                    onRemove(target.checked ? [...removed, row.id] : removed.filter((id) => id !== row.id))
                  }
                />
              )}
            />
            <Section title={titled('New')} items={having('new')} render={described} />
          </Stack>
        );
      })}
    </Stack>
  );
}
