import { Button, FileButton, Group, Input } from '@mantine/core';
import { useClient, useTask } from '@shootday/client/react';
import { FileRef } from '@shootday/core';
import { type ReactNode, useRef } from 'react';
import { StoredImage } from './stored-image';

interface ImageFieldProps {
  label: string;
  file: FileRef | undefined;
  disabled?: boolean;
  /** Given nothing when the image is removed. If it throws, the message shows by the field. */
  onChange(file: FileRef | undefined): unknown;
}

export function ImageField({ label, file, disabled, onChange }: ImageFieldProps): ReactNode {
  const { files } = useClient();
  const { busy, error, run } = useTask();
  const forgetChoice = useRef<() => void>(null);
  async function take(chosen: File): Promise<void> {
    forgetChoice.current?.();
    const picture = await createImageBitmap(chosen).catch(() => undefined);
    if (!picture) throw new Error(`${chosen.name} is not a JPEG, PNG or WebP image.`);
    picture.close();
    await onChange(await files.add(new Uint8Array(await chosen.arrayBuffer()), chosen.type));
  }
  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Group gap="xs" my={4}>
        {file && <StoredImage file={file} label={label} />}
        <FileButton
          accept={FileRef.shape.contentType.options.join()}
          resetRef={forgetChoice}
          inputProps={{ 'aria-label': label }}
          onChange={(chosen) => chosen && run(() => take(chosen))}
        >
          {(props) => (
            <Button variant="default" loading={busy} disabled={disabled} {...props}>
              {file ? 'Replace' : 'Choose an image'}
            </Button>
          )}
        </FileButton>
        {file && (
          <Button variant="subtle" disabled={disabled} onClick={() => run(() => onChange(undefined))}>
            Remove
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
