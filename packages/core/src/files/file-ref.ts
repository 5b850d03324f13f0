import { z } from 'zod';
import { oneOf, wholeNumber } from '../records/fields';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

/** An uploaded image, named by its content. */
export const FileRef = z.object({
  sha256: z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 in hex'),
  contentType: oneOf(['image/png', 'image/jpeg', 'image/webp']),
  size: wholeNumber(1, MAX_UPLOAD_BYTES),
});
export type FileRef = z.infer<typeof FileRef>;
