import type { SheetKind } from '../sheets/sheets';
import { mentions, oneOf, wordsOf } from '../sheets/words';
import { contactsIn, hasAmount, hasName, hasStreet } from './facts';

const mentionsPrivate = mentions(
  'allerg, diet, vegan, vegetar, gluten, halal, kosher, medical, medication, health, asthma, epipen, epilep, diabet, pregnan, disab, dob, date of birth, passport, ssn, social sec, national ins, iban, sort code, salar, password',
);
const isPayOrId = oneOf(
  'rate, rates, fee, fees, pay, paid, wage, wages, deal, diem, amount, cost, price, budget, gage, honorar, tarif, tarifa, bank, account, tax, ni, insurance, licence, license, visa, birth, birthday, born, address, home',
);
const isPersonal = oneOf('id, food, meal, needs, requirements, restrictions, conditions, street, zip, postcode');

/** Pay, health, ids and home addresses go into notes only if a person says so. Whoever reads a budget may see pay. */
export function headsPrivate(heading: string, kind: SheetKind): boolean {
  const isTelling = (word: string): boolean => isPayOrId(word) || (kind === 'crew' && isPersonal(word));
  return mentionsPrivate(heading) || (kind !== 'budget' && wordsOf(heading).some(isTelling));
}

/** Whether more people read this kind's notes than should read this text. */
export function isPrivate(text: string, kind: SheetKind): boolean {
  if (kind === 'budget') return mentionsPrivate(text);
  return (
    mentionsPrivate(text) ||
    hasAmount(text) ||
    (kind === 'crew' ? hasStreet(text) && hasName(text) : kind !== 'locations' && contactsIn(text).length > 0)
  );
}
