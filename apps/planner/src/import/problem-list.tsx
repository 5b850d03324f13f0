import { Anchor, Button, Stack, Text } from '@mantine/core';
import { count } from '@shootday/core';
import { type Answer, type Corrections, type Problem, questionsIn, type Reading } from '@shootday/formats';
import type { ReactNode } from 'react';
import { AnswerButton, Question } from './question';

const QUESTIONS_SHOWN = 3;
const NOTES_SHOWN = 200;
const NOTES_OPEN = 4;

interface ProblemListProps {
  reading: Reading;
  onCorrect(corrections: Corrections): void;
  onShow(cell: { row: number; column?: number }): void;
}

function answersTo({ answers, row }: Problem): Answer[] {
  return row === undefined ? answers : [...answers, { label: 'Leave the row out', rows: { [row]: false } }];
}

/** The same answer to each question in the column: the one with its label, or else the one in its place. */
function forAll(alike: Problem[], label: string, place: number): Corrections {
  const answers = alike.map(answersTo).map((each) => each.find((answer) => answer.label === label) ?? each[place]);
  const all = <T,>(part: (answer: Answer) => Record<string, T> | undefined): Record<string, T> =>
    Object.fromEntries(answers.flatMap((answer) => Object.entries((answer && part(answer)) ?? {})));
  return {
    cells: all(({ cells }) => cells),
    confirmed: all(({ confirmed }) => confirmed),
    rows: all(({ rows }) => rows),
  };
}

export function ProblemList({ reading, onCorrect, onShow }: ProblemListProps): ReactNode {
  const questions = questionsIn(reading);
  const isInReview = (note: Problem): boolean =>
    reading.guesses.some(({ message }) => message.startsWith(note.message));
  const notes = reading.problems.filter((each) => each.severity === 'note' && !isInReview(each));
  return (
    <>
      {questions.slice(0, QUESTIONS_SHOWN).map((question, index) => {
        const { row, column, message, answers } = question;
        const alike = questions.filter(
          (other) => column !== undefined && other.column === column && other.answers.length === answers.length,
        );
        return (
          <Question
            // biome-ignore lint/suspicious/noArrayIndexKey: the next question takes this one's place, and keeps the focus
            key={index}
            message={message}
            link={
              row !== undefined && (
                <Anchor component="button" inherit underline="always" onClick={() => onShow({ row, column })}>
                  Show
                </Anchor>
              )
            }
          >
            {answersTo(question).map(({ label, ...answer }, place) => (
              <Button.Group key={label}>
                <AnswerButton onClick={() => onCorrect(answer)}>{label}</AnswerButton>
                {alike.length > 1 && alike[0] === question && !answer.mapping && (
                  <AnswerButton
                    aria-label={`${label}, and likewise for all ${alike.length}`}
                    onClick={() => onCorrect(forAll(alike, label, place))}
                  >
                    all {alike.length}
                  </AnswerButton>
                )}
              </Button.Group>
            ))}
          </Question>
        );
      })}
      {notes.length > 0 && (
        <Text component="details" size="sm" c="dimmed" open={notes.length <= NOTES_OPEN}>
          <summary>{count(notes.length, 'note')} on what was left out or assumed</summary>
          <Stack gap={0} mah={110} tabIndex={0} style={{ overflow: 'auto' }}>
            {notes.slice(0, NOTES_SHOWN).map(({ message }) => (
              <span key={message}>{message}</span>
            ))}
          </Stack>
        </Text>
      )}
    </>
  );
}
