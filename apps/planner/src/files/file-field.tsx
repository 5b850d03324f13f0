import { Button, FileButton, Group, Input } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import { type ReactNode, useRef } from 'react';

interface FileFieldProps {
  label: string;
  /** What the button says while there is no file. */
  prompt: string;
  types: readonly string[];
  disabled?: boolean;
  /** The file that it holds, if any. */
  children: ReactNode;
  /** Given nothing when the file is removed. If it throws, the message shows by the field. */
  onChange(chosen: File | undefined): unknown;
}

export function FileField({ label, prompt, types, disabled, children, onChange }: FileFieldProps): ReactNode {
  const { busy, error, run } = useTask();
  const forgetChoice = useRef<() => void>(null);
  function take(chosen: File | null): void {
    forgetChoice.current?.();
    if (chosen) void run(() => onChange(chosen));
  }
  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Group gap="xs" my={4}>
        {children}
        <FileButton accept={types.join()} resetRef={forgetChoice} inputProps={{ 'aria-label': label }} onChange={take}>
          {(props) => (
            <Button variant="default" loading={busy} disabled={disabled} {...props}>
              {children ? 'Replace' : prompt}
            </Button>
          )}
        </FileButton>
        {children && (
          <Button variant="subtle" disabled={disabled} onClick={() => run(() => onChange(undefined))}>
            Remove
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
