import type { ReactNode } from 'react';
import { Button, Sheet, Stack } from '../kit';

interface NoteSheetProps {
  noun: string;
  title: string;
  detail: string;
  warning?: string;
  /** Its fields. */
  children: ReactNode;
  onSave(): unknown;
  /** A new note has none. */
  onRemove?(): unknown;
}

/** Writes or corrects a note for the wrap report. */
export function NoteSheet({ noun, children, onSave, onRemove, ...heading }: NoteSheetProps): ReactNode {
  return (
    <Sheet {...heading} footer={<Button kind="solid" label={`Save the ${noun}`} onPress={onSave} />}>
      <Stack padded gap="m">
        {children}
        {onRemove && <Button kind="quiet" colour="red" label={`Remove the ${noun}`} onPress={onRemove} />}
      </Stack>
    </Sheet>
  );
}
