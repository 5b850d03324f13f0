import { Group, Text, TextInput } from '@mantine/core';
import { type FilePlan, type FileQuestion, type ImportChoices, type RowImport, rowName } from '@shootday/formats';
import type { ReactNode } from 'react';
import { AnswerButton, Question } from './question';
import { FileAnswers, ReviewList, type ReviewListProps } from './review-list';

const PAIRS_SHOWN = 3;

interface Asking {
  choices: ImportChoices;
  onChoose(more: ImportChoices): void;
}

export function FileQuestions({
  questions,
  ...handlers
}: Omit<ReviewListProps, 'review'> & { questions: FileQuestion[] }): ReactNode {
  return questions.map(({ message, answers, review }) =>
    review ? (
      <ReviewList key="review" review={review} {...handlers} />
    ) : (
      <Question key={message} message={message}>
        <FileAnswers answers={answers} onChoose={handlers.onChoose} />
      </Question>
    ),
  );
}

/** A new row may be a known one that is spelt another way, so a person is asked. */
export function PairQuestions({ rows, choices, onChoose }: Asking & { rows: RowImport[] }): ReactNode {
  const decide = (decided: RowImport[], areOne: boolean): void =>
    onChoose({
      pairs: { ...choices.pairs, ...Object.fromEntries(decided.map(({ likely }) => [likely?.pair, areOne])) },
    });
  return rows.slice(0, PAIRS_SHOWN).map((row, index) => (
    <Question
      // biome-ignore lint/suspicious/noArrayIndexKey: the next question takes this one's place, and keeps the focus
      key={index}
      message={`Is “${rowName(row.values)}” in the file the same as “${rowName(row.likely?.known ?? {})}”, which is already here?`}
    >
      <AnswerButton onClick={() => decide([row], true)}>The same</AnswerButton>
      <AnswerButton onClick={() => decide([row], false)}>Keep both</AnswerButton>
      {index === 0 && rows.length > PAIRS_SHOWN && (
        <AnswerButton onClick={() => decide(rows, false)}>Keep both, for all {rows.length}</AnswerButton>
      )}
    </Question>
  ));
}

export function DayDates({ days, choices, onChoose }: Asking & Pick<FilePlan, 'days'>): ReactNode {
  if (days.length === 0) return null;
  return (
    <Group gap="xs" align="end" mah={140} style={{ overflow: 'auto', flexShrink: 0 }}>
      {days.map(({ name, date = '' }) => (
        <TextInput
          key={name}
          type="date"
          size="xs"
          label={name}
          value={date}
          error={!date}
          onChange={({ target }) => onChoose({ dates: { ...choices.dates, [name]: target.value } })}
        />
      ))}
      <Text size="sm" c="dimmed">
        Each needs its date. Days that the project lacks are added, with its usual call and meals unless the file has
        times. Numbered scenes move to their days.
      </Text>
    </Group>
  );
}
