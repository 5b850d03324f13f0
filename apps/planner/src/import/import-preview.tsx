import { Button, Checkbox, Group, NativeSelect, SegmentedControl, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useProject, useTask } from '@shootday/client/react';
import { count, groupBy, line, sum } from '@shootday/core';
import { type Guess, HEADER_DEPTH, type ImportChoices, isPartTaken, questionsIn, type Table } from '@shootday/formats';
import { type ReactNode, useState } from 'react';
import { Problem } from '../kit/problem';
import type { LiveSheet } from '../planning/use-sheet';
import { RevisionPreview } from '../scenes/revision-preview';
import { ChangeList } from './change-list';
import { DayDates, FileQuestions, PairQuestions } from './file-questions';
import { PartList } from './part-list';
import { PreviewGrid } from './preview-grid';
import { ProblemList } from './problem-list';
import { SourceGrid } from './source-grid';
import { useImport } from './use-import';

interface ImportPreviewProps {
  name: string;
  tables: Table[];
  decided?: ImportChoices;
  live: LiveSheet;
  /** Opens the file again in the chosen character set, and keeps the other choices. */
  onCharset(decided: ImportChoices): void;
  onBack(): void;
  onDone(): void;
}

const [ROWS, SOURCE, CHANGES] = ['Rows', 'Whole file', 'Changes'];

function headerChoices({ rows, region }: Table): { value: string; label: string }[] {
  const choices = rows.slice(0, (region?.top ?? 0) + HEADER_DEPTH).flatMap((cells, row) => {
    const words = cells.filter(Boolean).join(', ').slice(0, 60);
    return words ? { value: String(row), label: `Row ${row + 1}: ${words}` } : [];
  });
  return [{ value: '-1', label: 'None' }, ...choices];
}

export function ImportPreview({
  name,
  tables,
  decided,
  live,
  onCharset,
  onBack,
  onDone,
}: ImportPreviewProps): ReactNode {
  const { parts, choices, plan, refusal, isInProject, choose, correct, mark, chooseSheet, save } = useImport(
    tables,
    live,
    decided,
  );
  const project = useProject(live.projectId);
  const { busy, error, run } = useTask();
  const [view, setView] = useState(ROWS);
  const [picked, setPicked] = useState<number>();
  const [shown, setShown] = useState<{ row: number; column?: number }>();

  const { imports = [], days = [], readings } = plan ?? {};
  const [asking] = [...(readings ?? [])].find(([, each]) => questionsIn(each).length > 0) ?? [];
  const index = picked ?? asking ?? 0;
  const [part, reading] = [parts[index], readings?.get(index)];
  const source = tables[part?.sheet ?? 0];
  const isTaken = (at: number): boolean => Boolean(parts[at] && isPartTaken(parts[at], at, choices));

  const rows = imports.flatMap((each) => each.plan);
  const outcomes = groupBy(rows, ({ outcome }) => outcome);
  const [added = 0, updated = 0, same = 0] = (['new', 'update', 'same'] as const).map(
    (outcome) => outcomes.get(outcome)?.length,
  );
  const missing = imports.flatMap((each) => each.missing);
  const removed = missing.filter(({ id }) => choices.removed?.includes(id)).length;
  const aboutFile = questionsIn({ problems: plan?.questions ?? [] });
  const aboutRows = sum([...(readings?.values() ?? [])], (each) => questionsIn(each).length);
  // A row may yet change, so it is paired only once it is read.
  const unpaired = aboutFile.length + aboutRows > 0 ? [] : rows.filter(({ likely }) => likely);
  const questions = aboutFile.length + aboutRows + unpaired.length + days.filter(({ date }) => !date).length;
  const isReady = questions === 0 && added + updated + removed + days.length > 0;
  const hasDays = choices.allDays || reading?.hasDays || parts.filter(({ kind }) => kind === 'schedule').length > 1;

  async function accept(): Promise<void> {
    await save(`Import ${name}`);
    notifications.clean();
    const gone = removed > 0 ? `, ${removed} removed` : '';
    notifications.show({
      message: `Imported ${name}: ${added} added, ${updated} updated${gone}. Undo takes it all back.`,
    });
    onDone();
  }

  function onChoose(more: ImportChoices): void {
    if (more.charset) onCharset({ ...choices, ...more });
    else if (more.sheet === undefined) choose(more);
    else {
      chooseSheet(more.sheet, more.reviewed);
      setPicked(undefined);
    }
  }

  function show(cell: Guess['places'][number], inPart = index): void {
    setPicked(inPart);
    setView(ROWS);
    setShown({ ...cell });
  }

  if (source?.scripts && reading && project && aboutFile.length + aboutRows === 0)
    return (
      <RevisionPreview
        {...{ name, reading, project, onBack, onDone }}
        table={source}
        shootId={live.sheet.day?.shoot.id}
      />
    );
  return (
    <Stack gap="sm" mah="calc(92dvh - 80px)">
      {parts.length > 1 && (
        <PartList
          shown={index}
          onShow={setPicked}
          onTake={(taken) => choose({ taken: { ...choices.taken, ...taken } })}
          {...{ tables, parts, readings, isTaken }}
        />
      )}
      {/* It takes the focus from an answer that goes. In the grid, a second key press would untick a row. */}
      <Stack component="section" aria-label="How the file is read" gap="sm">
        <Group gap="sm" align="end">
          <SegmentedControl
            size="xs"
            aria-label="View"
            data={source?.holds || source?.typed ? [ROWS, CHANGES] : [ROWS, SOURCE, CHANGES]}
            value={view}
            onChange={setView}
          />
          {tables.length > 1 && (
            <NativeSelect
              label="Sheet"
              size="xs"
              data={tables.map((each, at) => ({ value: String(at), label: each.name ?? '' }))}
              value={part?.sheet}
              onChange={({ target }) => onChoose({ sheet: Number(target.value) })}
            />
          )}
          {part && reading && view === ROWS && !part.table.holds && !part.table.typed && (
            <NativeSelect
              label="Headings"
              size="xs"
              w={360}
              maw="100%"
              data={headerChoices(part.table)}
              value={reading.headerRow}
              onChange={({ target }) => correct(index, { headerRow: Number(target.value), mapping: undefined })}
            />
          )}
          {hasDays && isInProject && (
            <Checkbox
              mb={6}
              label="Fill the project’s days"
              checked={Boolean(choices.allDays)}
              onChange={({ target }) => choose({ allDays: target.checked })}
            />
          )}
        </Group>
        <DayDates {...{ days, choices, onChoose }} />
        <FileQuestions questions={plan?.questions ?? []} onChoose={onChoose} onShow={show} />
        <PairQuestions rows={unpaired} {...{ choices, onChoose }} />
        {reading && <ProblemList reading={reading} onCorrect={(more) => correct(index, more)} onShow={show} />}
      </Stack>
      {view === CHANGES ? (
        <ChangeList imports={imports} removed={choices.removed ?? []} onRemove={(ids) => choose({ removed: ids })} />
      ) : view === ROWS && part && reading && plan ? (
        <PreviewGrid
          key={`${part.sheet} ${index}`}
          table={part.table}
          currency={live.sheet.currency}
          corrections={choices.corrections?.[index] ?? {}}
          outcomeOf={(row) => plan.outcomeOf(index, row)}
          onCorrect={(more) => {
            setPicked(index);
            correct(index, more);
          }}
          {...{ reading, shown }}
        />
      ) : (
        part &&
        source &&
        !source.holds && (
          <SourceGrid
            key={`${part.sheet} ${index}`}
            table={source}
            regions={[part, ...parts.filter((other, at) => other.sheet === part.sheet && isTaken(at))].map(
              ({ region }) => region,
            )}
            onMark={(region) => {
              mark(index, region);
              setPicked(index);
              setView(ROWS);
            }}
          />
        )
      )}
      <Problem>{refusal ?? error}</Problem>
      <Group gap="sm">
        <Text role="status" size="sm" mr="auto">
          {line(
            `${added} new`,
            `${updated} to update`,
            same > 0 && `${same} already here`,
            missing.length > removed && `${missing.length - removed} missing from the file, and kept`,
            removed > 0 && `${removed} to remove`,
            questions > 0 && `${count(questions, 'question')} to answer first`,
          )}
        </Text>
        <Button variant="default" autoFocus={!isReady} onClick={onBack}>
          Another file
        </Button>
        <Button autoFocus loading={busy} disabled={!isReady} onClick={() => run(accept)}>
          Import {count(days.length > 0 ? rows.length : added + updated, 'row')}
          {removed > 0 && `, remove ${removed}`}
        </Button>
      </Group>
    </Stack>
  );
}
