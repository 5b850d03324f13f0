import type { Sharp } from 'sharp';

export const MAX_SIDE = 1600;
// A 108-megapixel phone passes. A small file that unpacks to gigabytes does not.
export const MAX_PIXELS = 120_000_000;

export async function openImage(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // The cache would keep decoders alive, with all that they unpacked.
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' });
}

export async function shrinkImage(bytes: Buffer): Promise<Buffer> {
  const image = await openImage(bytes);
  return image.autoOrient().resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true }).toBuffer();
}
