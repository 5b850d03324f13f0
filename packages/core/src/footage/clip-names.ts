/** ARRI, Sony and Canon write A001C002, RED A001_C002, and Blackmagic A001_10140901_C002. Most add a date after it. */
const REEL_NAME = /^(([A-Z])_?(\d{3,4}))(_?)(?:\d{8}_)?C(\d{3,4})(?!\d)/i;
/** A recorder that writes a file for each track. */
const TRACK_SUFFIX = /_(TR[\dLR_]+|LR|MIX|ISO)$/;

export function withoutExtension(name: string): string {
  return name.replace(/\.(mov|mp4|mxf|wav|bwf|braw|r3d|crm|mts)$/i, '');
}

/** The card that a clip's name gives: A001 for A001C002. */
export function reelIn(name: string): string | undefined {
  return REEL_NAME.exec(name)?.[1]?.toUpperCase();
}

/** The same for a name as it is typed and as its file has it, whatever its case, zeros, date or extension. */
export function clipKey(name: string): string {
  const [, , letter, reel, , clip] = REEL_NAME.exec(name) ?? [];
  return (letter ? `${letter}${reel}C${clip}` : withoutExtension(name))
    .toUpperCase()
    .replace(TRACK_SUFFIX, '')
    .replace(/0*(\d+)/g, '<$1>')
    .replace(/[\s_.-]/g, '');
}

/** Whether two names differ only in their numbers, as one camera's do. */
export function isSamePattern(one: string, other: string): boolean {
  return clipKey(one).replace(/\d/g, '') === clipKey(other).replace(/\d/g, '');
}

/** The name with its last number one higher. */
export function countedUp(name: string): string {
  const [, stem = `${name} `, digits = '1', rest = ''] = /^(.*?)(\d{1,9})(\D*)$/s.exec(name) ?? [];
  return stem + String(Number(digits) + 1).padStart(digits.length, '0') + rest;
}

/** What a camera adds after the counter cannot be known beforehand, so it is left off. */
export function nextClipName(name: string): string {
  const [, reel, , , joint, clip] = REEL_NAME.exec(name) ?? [];
  return countedUp(reel ? `${reel}${joint}C${clip}` : withoutExtension(name));
}

/** A name that has the card in it starts again from 1. Any other counts on. */
export function firstOnNextCard(name: string): string {
  const [, reel, , , joint, clip = ''] = REEL_NAME.exec(name) ?? [];
  return reel ? `${countedUp(reel)}${joint}C${'1'.padStart(clip.length, '0')}` : name;
}
