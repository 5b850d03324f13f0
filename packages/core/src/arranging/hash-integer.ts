/** MurmurHash3's finaliser. It is signed, which keeps it a small integer for the engine. */
export function hashInteger(seed: number): number {
  const once = Math.imul(seed ^ (seed >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}
