import { unzlibSync } from 'fflate';

/** Rows of 8-bit samples: grey, grey and alpha, RGB or RGBA, by the number of channels. */
export interface Pixels {
  width: number;
  height: number;
  channels: number;
  data: Uint8Array;
}

const PNG = 0x89504e47;
const IDAT = 0x49444154;
const CHANNELS: Record<number, number> = { 0: 1, 4: 2, 2: 3, 6: 4 };
const MAX_PIXELS = 16_000_000;

function predict(filter: number, left: number, above: number, corner: number): number {
  if (filter < 3) return filter === 0 ? 0 : filter === 1 ? left : above;
  if (filter === 3) return (left + above) >> 1;
  const fromLeft = Math.abs(above - corner);
  const fromAbove = Math.abs(left - corner);
  const fromCorner = Math.abs(left + above - 2 * corner);
  return fromLeft <= fromAbove && fromLeft <= fromCorner ? left : fromAbove <= fromCorner ? above : corner;
}

function packedRows(bytes: Uint8Array, view: DataView): Uint8Array {
  const packed = new Uint8Array(bytes.length);
  let size = 0;
  for (let at = 8; at < bytes.length; at += 12 + view.getUint32(at)) {
    if (view.getUint32(at + 4) !== IDAT) continue;
    packed.set(bytes.subarray(at + 8, at + 8 + view.getUint32(at)), size);
    size += view.getUint32(at);
  }
  return packed.subarray(0, size);
}

function decode(bytes: Uint8Array): Pixels | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [width, height, channels] = [view.getUint32(16), view.getUint32(20), CHANNELS[view.getUint8(25)]];
  const plain = view.getUint32(0) === PNG && view.getUint8(24) === 8 && view.getUint8(28) === 0;
  if (!plain || !channels || width * height > MAX_PIXELS) return undefined;

  const stride = width * channels;
  const rows = unzlibSync(packedRows(bytes, view), { out: new Uint8Array((stride + 1) * height) });
  const data = new Uint8Array(stride * height);
  for (let y = 0, from = 0, to = 0; y < height; y++) {
    const filter = rows[from++] ?? 0;
    for (let x = 0; x < stride; x++, to++) {
      const left = x < channels ? 0 : (data[to - channels] ?? 0);
      const above = y === 0 ? 0 : (data[to - stride] ?? 0);
      const corner = x < channels || y === 0 ? 0 : (data[to - stride - channels] ?? 0);
      data[to] = (rows[from++] ?? 0) + predict(filter, left, above, corner);
    }
  }
  return { width, height, channels, data };
}

/**
 * Reads the PNGs that a canvas writes: 8 bits, no palette, not interlaced. Anything else gives nothing.
 * The pure-JavaScript decoder, fast-png, needs a Latin-1 `TextDecoder`, which phones do not have.
 */
export function readPng(bytes: Uint8Array): Pixels | undefined {
  try {
    return decode(bytes);
  } catch {
    return undefined;
  }
}
