import type { Client } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { type DocumentRef, FileRef, PDF } from '@shootday/core';
import type { ReactNode } from 'react';
import { FileField } from './file-field';
import { StoredImage } from './stored-image';

interface ImageFieldProps {
  label: string;
  file: FileRef | undefined;
  disabled?: boolean;
  /** Given nothing when the image is removed. If it throws, the message shows by the field. */
  onChange(file: FileRef | undefined): unknown;
}

export async function addImage(files: Client['files'], chosen: File): Promise<FileRef> {
  const picture = await createImageBitmap(chosen).catch(() => undefined);
  if (!picture) throw new Error(`${chosen.name} is not a JPEG, PNG or WebP image.`);
  picture.close();
  return files.add(new Uint8Array(await chosen.arrayBuffer()), chosen.type);
}

export async function addDocument(files: Client['files'], chosen: File): Promise<DocumentRef> {
  return chosen.type === PDF ? files.addPdf(new Uint8Array(await chosen.arrayBuffer())) : addImage(files, chosen);
}

export function ImageField({ label, file, disabled, onChange }: ImageFieldProps): ReactNode {
  const { files } = useClient();
  return (
    <FileField
      label={label}
      prompt="Choose an image"
      types={FileRef.shape.contentType.options}
      disabled={disabled}
      onChange={async (chosen) => onChange(chosen && (await addImage(files, chosen)))}
    >
      {file && <StoredImage file={file} label={label} />}
    </FileField>
  );
}
