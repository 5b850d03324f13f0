import { Textarea, TextInput, type TextInputProps } from '@mantine/core';
import { useLive } from '@shootday/client/react';
import { messageOf } from '@shootday/core';
import { type ChangeEvent, type KeyboardEvent, type ReactNode, use, useState } from 'react';
import { isClosed, ScopeContext } from '../sync/use-act';
import { changedMeanwhile, NOT_SAVED_YET } from './typing-messages';
import { useTextKeeper } from './unsaved-text';

interface SavedInputProps extends Pick<TextInputProps, 'description' | 'placeholder' | 'disabled' | 'size' | 'w'> {
  label: string;
  /** Only a screen reader hears the label. */
  labelHidden?: boolean;
  /** The record that it edits, where the label does not tell it from the page's other fields. */
  recordId?: string;
  value: string | undefined;
  type?: 'date';
  multiline?: boolean;
  /** If it throws, the message shows by the field and the text stays. */
  onSave(text: string): unknown;
}

interface Typing {
  text: string;
  /** The value when editing began, once the typist's own last change is in it. */
  was?: string;
  /** The colleague's value that was last pointed out. */
  warnedOf?: string;
  problem?: string;
}

function Field({ label, labelHidden, recordId, value = '', multiline, onSave, ...props }: SavedInputProps): ReactNode {
  const keeper = useTextKeeper(`${label} ${recordId}`, !props.disabled);
  const [saving, setSaving] = useState<string>();
  const [typing, setTyping] = useState((): Typing | undefined => {
    const kept = props.disabled ? undefined : keeper.read();
    return kept && { text: kept.text, was: kept.resume as Typing['was'], problem: NOT_SAVED_YET };
  });

  function hold(next: Typing | undefined): void {
    setTyping(next);
    keeper.keep(next && { where: label, text: next.text, resume: next.was });
  }
  async function save(insist: boolean): Promise<void> {
    if (!typing || typing.text === value) return hold(undefined);
    if (value !== (typing.was ?? value) && !(insist && value === typing.warnedOf))
      return hold({ ...typing, warnedOf: value, problem: changedMeanwhile(value, multiline ? 'Ctrl+Enter' : 'Enter') });
    hold(undefined);
    setSaving(typing.text);
    try {
      await onSave(typing.text);
    } catch (error) {
      hold({ text: typing.text, was: value, problem: messageOf(error) });
    }
    setSaving(undefined);
  }
  const field = {
    ...props,
    ...(labelHidden ? { 'aria-label': label } : { label }),
    error: typing?.problem,
    value: typing?.text ?? saving ?? value,
    onChange: ({ target }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      hold({ text: target.value, was: typing?.was ?? (saving === undefined ? value : undefined) }),
    onBlur: () => save(false),
    onKeyDown({ key, ctrlKey, metaKey, nativeEvent }: KeyboardEvent) {
      if (nativeEvent.isComposing) return;
      if (key === 'Enter' && (!multiline || ctrlKey || metaKey)) void save(true);
      if (key === 'Escape' && typing?.problem) hold(undefined);
    },
  };
  return multiline ? <Textarea autosize minRows={2} {...field} /> : <TextInput {...field} />;
}

/** A field that saves when it is left. It never replaces, unasked, what a colleague saved meanwhile. */
export function SavedInput(props: SavedInputProps): ReactNode {
  const scope = use(ScopeContext);
  const disabled = useLive((client) => isClosed(client, scope)) || Boolean(props.disabled);
  // When the record changes or locks, the field remounts, and its unsaved text shows at the top of the page.
  return <Field key={`${props.recordId} ${disabled}`} {...props} disabled={disabled} />;
}
