import { Anchor, Button, Group, Paper, Stack, Text } from '@mantine/core';
import type { FileAnswer, Guess, ImportChoices, Review } from '@shootday/formats';
import type { ReactNode } from 'react';

export interface ReviewListProps {
  review: Review;
  onChoose(more: ImportChoices): void;
  onShow(cell: Guess['places'][number], part?: number): void;
}

type FileAnswersProps = Pick<ReviewListProps, 'onChoose'> & { answers: FileAnswer[]; variant?: string; size?: string };

export function FileAnswers({
  answers,
  onChoose,
  variant = 'default',
  size = 'compact-sm',
}: FileAnswersProps): ReactNode {
  return answers.map(({ label, ...answer }) => (
    <Button key={label} onClick={() => onChoose(answer)} {...{ variant, size }}>
      {label}
    </Button>
  ));
}

/** The file's guesses, each with its alternatives. It stays once it is answered, so that more can be corrected. */
export function ReviewList({ review: { guesses, question, answers }, onChoose, onShow }: ReviewListProps): ReactNode {
  const isOpen = answers.length > 0;
  const title = isOpen ? `Check ${guesses[1] ? `these ${guesses.length} guesses` : 'this guess'}` : 'Checked';
  return (
    <Paper
      component="fieldset"
      aria-label="Guesses"
      m={0}
      px="sm"
      py={6}
      miw={0}
      withBorder
      style={{ flexShrink: 0, ...(isOpen && { borderLeft: '3px solid var(--mantine-color-red-text)' }) }}
    >
      <Group justify="space-between">
        <Text size="sm" fw={600}>
          {title}
        </Text>
        {!isOpen && (
          <Anchor
            component="button"
            size="sm"
            underline="always"
            onClick={() => onChoose({ corrections: {}, taken: {}, reviewed: [] })}
          >
            Start again
          </Anchor>
        )}
      </Group>
      <Stack component="ul" gap={0} m={0} p={0} mah="26dvh" tabIndex={0} style={{ overflow: 'auto' }}>
        {guesses.map(({ name, message, places: [place], part, answers: alternatives }) => (
          <Group
            component="li"
            key={name}
            gap={6}
            py={4}
            justify="end"
            style={{ borderTop: '1px solid var(--mantine-color-default-border)' }}
          >
            <Text size="sm" c={isOpen ? undefined : 'dimmed'} flex="1 1 45%">
              {message}{' '}
              {place && (
                <Anchor component="button" inherit underline="always" onClick={() => onShow(place, part)}>
                  Show
                </Anchor>
              )}
            </Text>
            <Group gap={6} justify="end">
              <FileAnswers answers={alternatives} size="compact-xs" onChoose={onChoose} />
            </Group>
          </Group>
        ))}
      </Stack>
      {isOpen && (
        <Group gap={6} pt={6} justify="end" style={{ borderTop: '1px solid var(--mantine-color-default-border)' }}>
          <Text size="sm" fw={600} mr="auto">
            {question}
          </Text>
          <FileAnswers variant={question ? 'default' : 'filled'} {...{ answers, onChoose }} />
        </Group>
      )}
    </Paper>
  );
}
