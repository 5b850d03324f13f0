import { fold } from '@shootday/core';
import type { Offer } from './cell-type';
import { type CellType, Doubt } from './cell-type';
import { ADULT, MINOR } from './trade-words';

const YES = 'y|yes|true|t|checked|x|1|[✓✔☑✅★⭐*•×].?|ja|j|oui|si|sim|wahr|vrai|verdadero';
const NO = 'n|no|false|f|unchecked|0|[☐✗✘❌]|nein|nee|non|nao|falsch|faux|falso';
const UNTICKED = { label: 'No', text: 'no' };
const ANSWERS = [{ label: 'Yes', text: 'yes' }, UNTICKED];

/** Yes or no, or the words that mean these in one column. */
function flagOf(yes: string, no: string, likely?: Offer): CellType {
  const neither = new Doubt('is neither yes nor no', ANSWERS, likely);
  const [isYes, isNo] = [new RegExp(`^(${YES}|${yes})$`, 'u'), new RegExp(`^(${NO}|${no})$`, 'u')];
  return {
    look: 'flag',
    write: (value) => (value ? 'yes' : 'no'),
    reader: () => (cell) => isYes.test(fold(cell)) || (!isNo.test(fold(cell)) && neither),
  };
}

export const flag = flagOf('key|fixed|required', 'optional', UNTICKED);
export const talentFlag = flagOf('cast|talent', 'crew', UNTICKED);
export const minorFlag = flagOf(MINOR, ADULT);
export const priorityFlag = flagOf(
  'must.*|high(est)?|essential|required|critical|key|a|p[01]',
  'nice.*|optional|if time|should.*|could.*|low|med(ium)?|normal|[bc2-5]|p[2-5]',
  UNTICKED,
);
