import { type Attachment, extensionOf, PDF, Refusal } from '@shootday/core';
import { fileName } from '@shootday/documents';
import { imageTypeOf } from '../files/clean-image';
import type { NamedFile } from '../files/send-file';
import { uploadKey } from '../files/uploads';
import type { Services } from '../services';

export async function attachedFile(
  { storage }: Services,
  workspaceId: string,
  { name, file }: Attachment,
): Promise<NamedFile> {
  const content = await storage.read(uploadKey(workspaceId, file));
  const contentType = content && (file.contentType === PDF ? PDF : imageTypeOf(content));
  if (!content || !contentType)
    throw new Refusal(
      'not_found',
      'This file has not reached us from the production’s phone or computer yet. Try again later.',
    );
  return { content, contentType, filename: fileName(name, extensionOf(contentType)) };
}
