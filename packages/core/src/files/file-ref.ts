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

export const PDF = 'application/pdf';

/** A photo of a receipt, or an invoice as a PDF. */
export const DocumentRef = FileRef.extend({ contentType: oneOf([...FileRef.shape.contentType.options, PDF]) });
export type DocumentRef = z.infer<typeof DocumentRef>;

export const isPdf = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
