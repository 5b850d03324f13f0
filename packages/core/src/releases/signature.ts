import type { Pixels } from '../files/read-png';

const INK_DARKNESS = 0.3;
const MAX_INK = 0.5;
const MIN_STROKE = { share: 0.07, pixels: 16 };

/** Why a drawing is no signature, in words that continue the field's name. Phone and server both ask this. */
export function signatureProblem(pixels: Pixels | undefined): string | undefined {
  if (!pixels) return 'is required';
  const { width, height, channels, data } = pixels;
  const columns = new Set<number>();
  const rows = new Set<number>();
  let ink = 0;
  for (let pixel = 0, at = 0; pixel < width * height; pixel++, at += channels) {
    const opacity = channels % 2 === 0 ? (data[at + channels - 1] ?? 0) : 255;
    // The green channel is a good enough measure of brightness.
    const brightness = data[channels > 2 ? at + 1 : at] ?? 255;
    if ((255 - brightness) * opacity < INK_DARKNESS * 255 * 255) continue;
    ink += 1;
    columns.add(pixel % width);
    rows.add(Math.floor(pixel / width));
  }
  if (ink === 0) return 'is required';
  if (ink > MAX_INK * width * height) return 'is filled in, not written. Clear it and sign again';

  const long = Math.max(columns.size, rows.size);
  const short = Math.min(columns.size, rows.size);
  const tiny = long < Math.max(MIN_STROKE.pixels, MIN_STROKE.share * Math.max(width, height));
  const blot = long < 1.5 * short && ink > 0.7 * long * short;
  return tiny || blot ? 'is only a dot. Sign across the box' : undefined;
}
