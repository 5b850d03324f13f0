/** "1 shot", "2 shots". */
export function count(number: number, one: string, many = `${one}s`): string {
  return `${number} ${number === 1 ? one : many}`;
}

/** "Ana, Tom and 2 more". */
export function firstFew(names: readonly string[], most: number): string {
  return names.slice(0, most).map(isolate).join(', ') + (names.length > most ? ` and ${names.length - most} more` : '');
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const RIGHT_TO_LEFT_WORDS = /[\u0590-\u08ff]+(?:[\s,.'’"\u200c-]+[\u0590-\u08ff]+)*/g;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/** Keeps a right-to-left name from reordering the text around it. */
export function isolate(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

/** The same for text that may be an English sentence. One that starts with such a name would otherwise run from the right. */
export function isolateNames(text: string): string {
  return hasRightToLeft(text) && /[a-z]/i.test(text) ? text.replace(RIGHT_TO_LEFT_WORDS, isolate) : isolate(text);
}

type Part = string | false | undefined;

/** The parts that are present, as one line to store or export. */
export function plainLine(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The same to show, so that a phone number after an Arabic name still reads from the left. */
export function line(...parts: Part[]): string {
  return plainLine(...(parts.filter(Boolean).length > 1 ? parts.map((part) => part && isolateNames(part)) : parts));
}

/** "plannedMinutes" as "Planned minutes". */
export function fieldLabel(field: string): string {
  const words = field
    .replace(/(.)Ids?$/, '$1')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Drops what is left of an emoji that was cut in two. No URL or file can hold it. */
export function wellFormed(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** How a line about the day should look. */
export type Tone = 'late' | 'at risk' | 'good' | 'neutral';

export const ERASED_NAME = 'Erased person';
