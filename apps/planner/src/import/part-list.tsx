import { Button, Checkbox, Group } from '@mantine/core';
import { count, line } from '@shootday/core';
import {
  isNextDay,
  KIND_TITLES,
  type Part,
  placeOfPart,
  questionsIn,
  type Reading,
  type Table,
} from '@shootday/formats';
import type { ReactNode } from 'react';

interface PartListProps {
  tables: Table[];
  parts: Part[];
  /** Of those that are imported. */
  readings: ReadonlyMap<number, Reading> | undefined;
  isTaken(index: number): boolean;
  shown: number;
  onShow(index: number): void;
  onTake(taken: Record<number, boolean>): void;
}

/** The tables that were found in a file, each to be ticked and looked at. */
export function PartList({ tables, parts, readings, isTaken, shown, onShow, onTake }: PartListProps): ReactNode {
  const ofTheDay = parts.flatMap((part, index) => (isNextDay(part) ? [] : index));
  return (
    <Group role="group" aria-label="Tables in the file" gap="xs">
      {parts.map((part, index) => {
        const name = line(KIND_TITLES[part.kind], placeOfPart(part, tables));
        const questions = questionsIn(readings?.get(index) ?? { problems: [] }).length;
        return (
          <Group key={name} gap={4} wrap="nowrap">
            <Checkbox
              aria-label={`Import ${name}`}
              checked={isTaken(index)}
              onChange={({ target }) => onTake({ [index]: target.checked })}
            />
            <Button
              size="compact-sm"
              variant={index === shown ? 'light' : 'subtle'}
              color={questions > 0 ? 'red' : undefined}
              aria-pressed={index === shown}
              onClick={() => onShow(index)}
            >
              {line(name, questions > 0 && count(questions, 'question'))}
            </Button>
          </Group>
        );
      })}
      {!ofTheDay.every(isTaken) && (
        <Button
          size="compact-sm"
          variant="default"
          onClick={() => onTake(Object.fromEntries(ofTheDay.map((index) => [index, true])))}
        >
          Take all {ofTheDay.length}
        </Button>
      )}
    </Group>
  );
}
