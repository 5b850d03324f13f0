// Unicode gives these letters no decomposition, yet people type them without their stroke.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Text without case, accents or apostrophes, for matching. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/[łøđðħıßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .trim();
}

/** Folds the items once, so that each keystroke only compares. Every word typed must match. */
export function searchable<T>(items: readonly T[], textOf: (item: T) => string): (query: string) => readonly T[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = fold(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    texts ??= items.map((item) => fold(textOf(item)));
    return items.filter((_, index) => words.every((word) => texts?.[index]?.includes(word)));
  };
}

const nameKey = (name: string): string =>
  String(
    fold(name)
      .split(/[\s,.-]+/)
      .filter(Boolean)
      .sort(),
  );

/** Whatever their case, accents, punctuation or word order: "Müller, Zoë" is "Zoe Muller". */
export function isSameName(one: string | undefined, other: string | undefined): boolean {
  return one !== undefined && other !== undefined && (one === other || nameKey(one) === nameKey(other));
}
