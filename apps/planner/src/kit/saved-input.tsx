import { Textarea, TextInput } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import { type ChangeEvent, type ReactNode, useState } from 'react';

interface SavedInputProps {
  label: string;
  description?: string;
  placeholder?: string;
  value: string | undefined;
  type?: 'date';
  multiline?: boolean;
  disabled?: boolean;
  /** If it throws, the message shows by the field and the text stays. */
  onSave(text: string): unknown;
}

/** A field that saves when it is left. While someone types, changes from elsewhere do not disturb it. */
export function SavedInput({ value = '', multiline, onSave, ...props }: SavedInputProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  const { error, run } = useTask();
  async function save(): Promise<void> {
    if (typed !== undefined && typed !== value) await onSave(typed);
    setTyped(undefined);
  }
  const field = {
    ...props,
    error,
    value: typed ?? value,
    onChange: ({ target }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => setTyped(target.value),
    onBlur: () => run(save),
  };
  return multiline ? (
    <Textarea autosize minRows={2} {...field} />
  ) : (
    <TextInput {...field} onKeyDown={({ key }) => key === 'Enter' && run(save)} />
  );
}
