import { signatureProblem } from '@shootday/core';

/** Why a cleaned image is no signature, if it is not. */
export async function checkSignature(image: Buffer | undefined): Promise<string | undefined> {
  if (!image) return signatureProblem(undefined);
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(image).toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return signatureProblem({ ...info, data });
}
