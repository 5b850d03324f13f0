import type { Value } from './cell-type';
import { describeDoubt } from './column';
import { WHOLE_DATE } from './dates';
import { yearsOf } from './number-cells';
import { CREW_ROLE, MINOR } from './trade-words';
import { digitsOf, hasDigit, hasLetter } from './words';

/** An American callsheet marks a minor with “(K)”. */
const WORD = String.raw`${MINOR}|(?<=\()k(?:id)?(?=\))`;
const FIGURE = String.raw`\d\d?(?: ?(?:y|yrs?|years?|months?|jahre|ans|años))?`;
const BARE_FIGURE = new RegExp(`^${FIGURE}$`, 'i');
const STATED = String.raw`\baged?:? ?${FIGURE}\b(?: old)?|\b\d\d?[ -]?(?:y[/.]?o\b\.?|(?:yr|year|month)s?[ -]old)`;
/** A word or a figure counts only where it is set off, since "Kate Minor" and "Guard 2" say nothing of age. */
const ASIDE = new RegExp(
  String.raw`${STATED}|(?<=^|[([,;] ?|\D/ ?|[-–—] )(?:${WORD}|${FIGURE})(?= ?(?:$|[()\],;]|[/:](?!\d)|\.(?!\w)|[-–—] ))`,
  'gi',
);

export const BIRTH = String.raw`\bd\W?o\W?b\b|date of birth|birth ?date`;
export const BORN_ON = new RegExp(String.raw`(?:${BIRTH}|\bborn(?: on)?|\bb\.)[.:]{0,2} ?(${WHOLE_DATE})`, 'i');

/** A person's row, from a file or as it was typed or pasted into a grid. */
interface PersonRow {
  values: Record<string, Value | null | undefined>;
  text(field: string): string;
  note?(field: string, message: string): void;
  /** Whether a person has said that this aside makes a minor. Where nobody has, it asks. */
  confirm?(field: string, age: number | undefined): boolean | undefined;
}

function asidesIn(text: string, field: string, isNumbered: boolean): string[] {
  const mayBeAge = !isNumbered && field !== 'notes' && (field === 'personName' || !CREW_ROLE.test(text));
  return [...text.matchAll(ASIDE)]
    .filter(({ 0: aside, index }) => {
      if (BARE_FIGURE.test(aside)) return mayBeAge && index > 0;
      return field === 'role' || (field === 'notes' ? index === 0 || aside.toLowerCase().startsWith('age') : index > 0);
    })
    .map(([aside]) => aside);
}

function readAsides(row: PersonRow, field: string, isNumbered: boolean): void {
  const { values } = row;
  const text = String(values[field] ?? '');
  const asides = asidesIn(text, field, isNumbered);
  if (asides.length === 0) return;
  const figure = asides.find((aside) => /^(age|\d)/i.test(aside));
  const age = figure ? yearsOf(Number(digitsOf(figure)), figure.toLowerCase().includes('month')) : undefined;
  if (Number(age) >= 18) return;
  // A column that is filled in outranks an aside, which also lets an export import back unchanged.
  const stated = row.text('isMinor') ? 'isMinor' : ['birthDate', 'age'].find((each) => hasDigit(row.text(each)));
  if (stated) {
    if (!values.isMinor) row.note?.(stated, describeDoubt(text, 'suggests a minor, but this cell is followed'));
    return;
  }
  // A bare figure may be a count or a cast number, and an age or a child in a role or a note may be someone else.
  const isPlain = asides.some((aside) =>
    field === 'personName'
      ? hasLetter(aside)
      : /^(?!child$)\p{L}/iu.test(aside) && (field === 'role' || text.startsWith(aside)),
  );
  if (!isPlain && !values.isMinor && !(row.confirm?.(field, age) ?? field === 'personName')) return;
  if (isPlain && !values.isMinor) row.note?.(field, describeDoubt(text, 'marks them as a minor'));
  values.isMinor = true;
  values.age ??= age;
  if (field === 'personName')
    values.personName = text
      .replace(ASIDE, (aside, at) => (at ? '' : aside))
      .replace(/ ?[([][\s,;/-]*[)\]]|[\s,;/–—-]+$/g, '');
}

/** Marks the minors that are known by an aside, such as "Mia Lund (9)" or "Daughter - minor". */
export function markMinors(rows: readonly PersonRow[]): void {
  for (const field of ['personName', 'role', 'notes']) {
    // If both 1 and 2 occur, the figures are cast numbers and not ages.
    const asides = new Set(rows.flatMap(({ values }) => `${values[field] ?? ''}`.match(ASIDE) ?? []));
    const isNumbered = asides.has('1') && asides.has('2');
    for (const row of rows) readAsides(row, field, isNumbered);
  }
}
