import iconv from 'iconv-lite';
import { describeDoubt } from '../sheets/column';
import { type Answer, cellKey } from './reading';
import type { Worksheet } from './worksheet';

const SIGNS = [
  /[\ufffd‡ˆ¸¯¤∑∏˜]|\D‰|ƒ(?![/\d ])/,
  // ZoÃ«, Oâ€™Neil
  /[ÃÂ][¡-¿]|â€/,
  // RenŽe, KŠthe, MŸller, OÕNeil, but not hÓgáin or DeÁngelo
  /\p{Ll}(?<!\b(?:[hnt]|De|La|Le|Mc|Mac))[À-ÖØ-ÞŠŽŒ]|\p{Lu}[ŠŽŸ]\p{Ll}|\b[OD]Õ/u,
  // Micha³, S¿ren, £ukasz, Zo‘, but not ‚Anna‘
  /[a-z]{3}[³¹≥]|[A-Za-z][¿¾³√][a-z]|£[a-z]{4}|^[^‚]*[a-z]‘(?!\p{L})/u,
  // Èâàí, ‚·‚¸, Michaі
  /[À-ÖØ-öø-ÿ]{4}|‚.‚|[a-z][\p{sc=Cyrillic}\p{scx=Arabic}\p{sc=Hebrew}](?<=[\p{L}\p{M}])/u,
];
const looksGarbled = (text: string): boolean => SIGNS.some((sign) => sign.test(text));
const MIXES_ALPHABETS = /[a-z](?!\p{sc=Latin})[\p{L}\p{M}]|(?!\p{sc=Latin})\p{L}[a-z]/iu;

const REAL = ['utf-8', 'macintosh', 'cp1250', 'cp1251', 'cp1253', 'cp1255', 'cp1256', 'cp932', 'gbk'];
/** What text was taken for, and what it really was. */
const MIX_UPS = [...REAL.map((real) => ['cp1252', real] as const), ['macintosh', 'cp1252'] as const];

/** A plain CSV does not say what its accents are, and a list that has passed through Excel often has them spoilt. */
export function askAboutGarbledText(sheet: Worksheet): void {
  const accented = sheet.lines.flatMap((line) =>
    line.cells.flatMap((text, column) => (/[^\0-~]/.test(text) ? { line, column, text } : [])),
  );
  const example = accented.find(({ column, text }) => sheet.mapping[column] && looksGarbled(text));
  if (!example) return;

  const answers = new Map<string, Answer>();
  for (const [taken, real] of MIX_UPS) {
    const mend = (text: string): string => {
      const bytes = iconv.encode(text, taken);
      const mended = iconv.decode(bytes, real);
      return iconv.decode(bytes, taken) === text && !looksGarbled(mended) && !MIXES_ALPHABETS.test(mended)
        ? mended
        : text;
    };
    const label = mend(example.text).slice(0, 40);
    if (mend(example.text) === example.text || answers.has(label)) continue;
    const cells = accented.map(({ line, column, text }) => [cellKey(line.row, column), mend(text)]);
    answers.set(label, { label, cells: Object.fromEntries(cells) });
    // Bytes are almost never valid UTF-8 by chance, so no other encoding is offered.
    if (real === 'utf-8') break;
  }
  const cause = 'looks garbled. Choose its spelling to mend every cell, or save the file as CSV UTF-8';
  sheet.ask(example.line, example.column, describeDoubt(example.text, cause), [
    ...answers.values(),
    sheet.confirming(example.line, example.column, 'It is right'),
  ]);
}
