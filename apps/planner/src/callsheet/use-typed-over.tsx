import { Button, Modal, Stack, Text } from '@mantine/core';
import { count, type Step, type TypedOverQuestion } from '@shootday/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

type Answer = TypedOverQuestion['answers'][number]['type'];

interface Asking {
  question: TypedOverQuestion;
  others: number;
  answer(answer?: Answer): void;
}

interface TypedOver {
  dialog: ReactNode;
  review(steps: Step[]): Promise<Step[]>;
  successorOf(id: string): string | undefined;
}

function QuestionDialog({ question, others, answer }: Asking): ReactNode {
  return (
    <Modal opened title={question.title} closeOnClickOutside={false} onClose={() => answer()}>
      {/* No button takes the focus, so that someone who is still typing answers nothing by accident. */}
      <Stack tabIndex={-1} data-autofocus style={{ outline: 'none' }}>
        {question.answers.map(({ type, label, detail }) => (
          <Stack key={type} gap={4}>
            <Button variant="default" onClick={() => answer(type)}>
              {label}
            </Button>
            <Text size="sm">{detail}</Text>
          </Stack>
        ))}
        {others > 0 && (
          <Text size="sm" c="amber">
            Your answer also goes for {count(others, 'other name')} that you changed.
          </Text>
        )}
      </Stack>
    </Modal>
  );
}

/** Asks "a correction or a replacement?" before the grid saves a new name over someone. */
export function useTypedOver(
  questionFor: (step: Step) => TypedOverQuestion | undefined,
  successorOf?: (id: string) => string | undefined,
): TypedOver {
  const [asking, setAsking] = useState<Asking>();
  // The cursor follows only replacements made here, and not a colleague's.
  const [replacedHere] = useState(() => new Set<unknown>());
  const cancel = useRef<() => void>(undefined);
  // Later edits queue behind an open question, so it is cancelled when the view closes.
  useEffect(() => () => cancel.current?.(), []);

  async function ask(question: TypedOverQuestion, others: number): Promise<Answer | undefined> {
    const grid = document.activeElement?.closest<HTMLElement>('[role=grid]');
    const given = await new Promise<Answer | undefined>((answer) => {
      cancel.current = () => answer(undefined);
      setAsking({ question, others, answer });
    });
    flushSync(() => setAsking(undefined));
    grid?.focus({ preventScroll: true });
    return given;
  }

  return {
    dialog: asking && <QuestionDialog {...asking} />,
    successorOf: (id) => (replacedHere.has(id) ? successorOf?.(id) : undefined),
    async review(steps) {
      const questions = steps.map(questionFor);
      const [first, ...others] = questions.filter((question) => question !== undefined);
      if (!first) return steps;
      const type = await ask(first, others.length);
      if (!type) return [];
      const answered = steps.map((step, index) => (questions[index] ? { ...step, type } : step));
      for (const step of answered) if (step.type.endsWith('.replace')) replacedHere.add(step.args.id);
      return answered;
    },
  };
}
