import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface ChoiceSelectProps extends NativeSelectProps {
  /** Labels by value. */
  choices: Record<string, string>;
  /** What the empty choice says. */
  blank?: string;
}

export function ChoiceSelect({ choices, blank = 'Choose', ...props }: ChoiceSelectProps): ReactNode {
  return (
    <NativeSelect
      data={Object.entries({ '': blank, ...choices }).map(([value, label]) => ({ value, label }))}
      {...props}
    />
  );
}
