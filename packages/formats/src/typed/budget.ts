import type { Table } from '../files/table';
import { MONTH } from '../sheets/dates';
import { ROUGHLY } from '../sheets/trade-words';
import { isMostlyList, type TypedLine } from './lines';

const SHAPES = [
  /^(?<amount>\p{Sc} ?\d[\d.,]*k?|\d[\d.,]* ?\p{Sc})(?: [-–—]|:| for)? (?<name>\p{L}.*)/u,
  new RegExp(
    String.raw`^(?<name>(?:[^\p{Sc}(]|\([^()]*\))+?)(?::| [-–—]| ?\.{2,}| ?…) ?(?:.*= ?)?(?<amount>(?:${ROUGHLY})?\p{Sc}? ?\d.*|tb[acd])$`,
    'iu',
  ),
  // A sum that was not worked out, "2 days x $800", stays whole and is asked about.
  /^(?<name>.+?) (?:= ?|\d[^=]*= ?)?(?<amount>(?:\d+(?: ?\p{L}+)? ?[x×@] ?)?~?(?:\p{Sc} ?\d[^=]*|\d[\d., ]*(?:k| ?\p{Sc})?))$/u,
];
const NUMBERED_TITLE = new RegExp(
  String.raw`\b(?:budget|spring|summer|autumn|fall|winter|${MONTH})\b[^:\p{Sc}]* 20\d\d$|\p{L} \d$`,
  'iu',
);
const REMARK = /(?<=\d\S{0,2}) \((?!.*\b(?:each|per|x)\b)[^()]*\)$/;

/** "Crew: $4,500", "Catering ... 350" or "$800 location". */
export function readTypedBudget(lines: TypedLine[]): Table | undefined {
  const entries = lines.map(({ text }) =>
    NUMBERED_TITLE.test(text)
      ? undefined
      : [text, text.replace(REMARK, '')]
          .flatMap((each) => SHAPES.map((shape) => shape.exec(each)?.groups))
          .find(Boolean),
  );
  const amounts = entries.map((entry) => /\p{Sc}|\d[\d.,k]/u.test(entry?.amount ?? ''));
  if (!isMostlyList(amounts, lines)) return undefined;
  const split = lines.find(({ text }) => /\p{L} \d{1,3} \d{3}$/u.test(text));
  const doubt = split && `“${split.text}” is read as one amount. If the name ends in a number, correct its cells.`;
  return {
    rows: lines.map(({ text }, row) => [
      entries[row]?.name?.trim() ?? text,
      entries[row]?.amount?.replace(REMARK, '') ?? '',
    ]),
    typed: { fields: ['name', 'planned'], doubt },
  };
}
