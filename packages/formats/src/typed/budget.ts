import type { Table } from '../files/table';
import { MONTH } from '../sheets/dates';
import { ROUGHLY } from '../sheets/trade-words';
import { currencySignIn, hasDigit, hasLetter } from '../sheets/words';
import { isMostlyList, type TypedLine } from './lines';

const MAX_ENTRY_WORDS = 8;
const SHAPES = [
  /^(?<name>.*(?:@| x | at ).*?|[^\p{Sc}:]*: [^\p{Sc}]*\p{L})(?::| [-–—]| ?\.{2,}) (?<amount>\p{Sc} ?\d[\d.,]*)$/u,
  /^(?<amount>\p{Sc} ?\d[\d.,]*k?|\d[\d.,]* ?\p{Sc})(?: [-–—]|:| for)? (?<name>\p{L}.*)/u,
  // A hyphen that touches only the figure is its sign: "Discount -$200".
  new RegExp(
    String.raw`^(?<name>(?:[^\p{Sc}(]|\([^()]*\))+?)(?::| [–—]| -(?![\p{Sc}\d])| ?\.{2,}| ?…) ?(?:.*= ?)?(?<amount>(?:${ROUGHLY}|(?<= )-)?\p{Sc}? ?\d.*|tb[acd])$`,
    'iu',
  ),
  // A sum that was not worked out, "2 days x $800", stays whole and is asked about.
  /^(?<name>.+?) (?:= ?|(?:[x×] )?\d[^=]*= ?)?(?<amount>(?:\d+(?: ?\p{L}+)? ?[x×@] ?)?[~-]?(?:\p{Sc} ?\d[^=]*|\d[\d., ]*(?:k| ?\p{Sc})?))$/u,
];
const NUMBERED_TITLE = new RegExp(
  String.raw`\b(?:budget|spring|summer|autumn|fall|winter|${MONTH})\b[^:\p{Sc}]* 20\d\d$|\p{L} \d$`,
  'iu',
);
const REMARK = /(?<=\d\S{0,2}) \((?!.*\b(?:each|per|x)\b)[^()]*\)$/;

/** "A $500 retainer holds your date." goes on after its figure. */
function isProse(text: string): boolean {
  const words = text.split(' ');
  return text.endsWith('.') && !words.slice(words.length > MAX_ENTRY_WORDS ? -2 : -3).some(hasDigit);
}

/** How the amount was worked out, as in "2 days x $300 = $600", and a remark after it. */
function detailIn(text: string, { name = '' }: Record<string, string>): string {
  const rest = text.slice(text.indexOf(name) + name.length, Math.max(0, text.lastIndexOf('='))).split(' ');
  const working = rest
    .slice(rest.findIndex((word) => hasDigit(word) || hasLetter(word)))
    .join(' ')
    .trim();
  const remark = !name.endsWith(')') && REMARK.exec(text)?.[0].slice(2, -1);
  return [hasDigit(working) && working, remark].filter(Boolean).join(', ');
}

/** "Crew: $4,500", "Catering ... 350" or "$800 location". */
export function readTypedBudget(lines: TypedLine[]): Table | undefined {
  const entries = lines.map(({ text }) =>
    NUMBERED_TITLE.test(text) || isProse(text)
      ? undefined
      : [text, text.replace(REMARK, '')]
          .flatMap((each) => SHAPES.map((shape) => shape.exec(each)?.groups))
          .find(Boolean),
  );
  const amounts = entries.map((entry) => /\p{Sc}|\d[\d.,k]/u.test(entry?.amount ?? ''));
  if (!isMostlyList(amounts, lines)) return undefined;
  const split = lines.find(({ text }) => /\p{L} \d{1,3} \d{3}$/u.test(text));
  const bare = lines.find(
    ({ text }, row) => entries[row] && !currencySignIn(text) && ![':', '..', '…'].some((mark) => text.includes(mark)),
  );
  const signed = lines.find((_, row) => entries[row]?.amount?.startsWith('-'));
  const doubt =
    (split && `“${split.text}” is read as one amount.`) ??
    (signed && `The hyphen in “${signed.text}” is read as a minus sign.`) ??
    (bare && `Nothing marks the figure in “${bare.text}” as money.`);
  return {
    rows: lines.map(({ text }, row) => [
      entries[row]?.name?.trim().replace(/,$/, '') ?? text,
      entries[row]?.amount?.replace(REMARK, '') ?? '',
      entries[row] ? detailIn(text, entries[row]) : '',
    ]),
    typed: { fields: ['name', 'planned', 'detail'], doubt },
  };
}
