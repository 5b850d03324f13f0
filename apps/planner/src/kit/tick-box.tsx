import { Checkbox, type CheckboxProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** A box with no words beside it. Its empty label takes a finger's taps from the space around it. */
export function TickBox(props: CheckboxProps & { 'aria-label': string }): ReactNode {
  return <Checkbox label={<span />} styles={{ label: { padding: 0 } }} {...props} />;
}
