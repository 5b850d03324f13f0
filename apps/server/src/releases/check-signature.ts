import { signatureProblem } from '@shootday/core';
import { openImage } from '../files/shrink-image';

/** Why a cleaned image is no signature, if it is not. */
export async function checkSignature(image: Buffer | undefined): Promise<string | undefined> {
  if (!image) return signatureProblem(undefined);
  const { data, info } = await (await openImage(image))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return signatureProblem({ ...info, data });
}
