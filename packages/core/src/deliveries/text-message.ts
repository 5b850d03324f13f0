// The GSM alphabet. One character from outside it cuts a segment from 160 characters to 70.
const GSM = /^[\n -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const COUNTS_TWICE = /[\^{}\\[~\]|€]/g;

const PLAIN_FORMS: [RegExp, string][] = [
  [/[‘’‚′`´]/g, "'"],
  [/[“”„″«»]/g, '"'],
  [/[‐-―−·•]/g, '-'],
  [
    /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Variation_Selector}\p{Bidi_Control}°]\u200d?/gu,
    '',
  ],
  [/\s+/g, ' '],
];
const LETTERS: Record<string, string> = { ł: 'l', Ł: 'L', đ: 'd', Đ: 'D', ı: 'i', œ: 'oe', Œ: 'OE' };

const MAX_SEGMENTS = 2;

/** Starts a text that may have gone once already. */
export const REPEAT_PREFIX = 'Repeat: ';

/** Swaps typographic marks and rare accents for plain ones. Other scripts stay as they are. */
function plain(text: string): string {
  const marks = PLAIN_FORMS.reduce((result, [pattern, form]) => result.replace(pattern, form), text.normalize());
  return marks.replace(/[^ -~]/gu, (letter) => {
    const bare = LETTERS[letter] ?? letter.normalize('NFKD').replace(/\p{M}/gu, '');
    return GSM.test(letter) || !bare || !GSM.test(bare) ? letter : bare;
  });
}

/** How many texts it is billed as. */
export function segmentsOf(text: string): number {
  const [length, alone, each] = GSM.test(text)
    ? [text.length + (text.match(COUNTS_TWICE)?.length ?? 0), 160, 153]
    : [text.length, 70, 67];
  return length <= alone ? 1 : Math.ceil(length / each);
}

/** Words that must all be there, or what a user typed, which may be cut short. `before` and `after` go if it does. */
export type TextPart = string | false | undefined | { typed: string | undefined; before?: string; after?: string };

const MIN_LETTERS_KEPT = 4;

/** Joins the parts in plain characters, and shortens the longest typed ones until it fits in two segments. */
export function composeText(parts: readonly TextPart[]): string {
  const pieces = parts.map((part) =>
    typeof part === 'object' ? { ...part, letters: [...plain(part.typed ?? '').trim()] } : plain(part || ''),
  );
  function cutTo(length: number): string {
    const words = pieces.map((piece) => {
      if (typeof piece === 'string') return piece;
      const { letters, before = '', after = '' } = piece;
      if (letters.length === 0 || length < MIN_LETTERS_KEPT) return '';
      const kept = letters.length > length ? `${letters.slice(0, length).join('').trim()}...` : letters.join('');
      return before + kept + (/[.!?]$/.test(kept) ? after.replace(/^\./, '') : after);
    });
    return words.join('').trim();
  }
  let length = 300;
  while (length >= MIN_LETTERS_KEPT && segmentsOf(REPEAT_PREFIX + cutTo(length)) > MAX_SEGMENTS) length -= 2;
  return cutTo(length);
}

const KEYWORDS = {
  yes: /^(y|yes|yep|yeah|ok|okay|confirm|confirmed|got it|👍)$/u,
  stop: /^(stop|stop ?all|unsubscribe|cancel|end|quit|revoke|opt ?out)$/,
  start: /^(start|unstop)$/,
};

/** Only a bare keyword counts, so that "Yes but I have no car" is read by a person. */
export function keywordOf(reply: string): keyof typeof KEYWORDS | undefined {
  const bare = reply
    .toLowerCase()
    .replace(/[\s.!\p{Emoji_Modifier}]+/gu, ' ')
    .trim();
  return (['yes', 'stop', 'start'] as const).find((keyword) => KEYWORDS[keyword].test(bare));
}

export const TEXTS_STOPPED = 'They replied STOP, and get no texts until they reply START.';
