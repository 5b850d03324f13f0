import { PERSON_KIND_LABELS } from '@shootday/core';
import { type CellType, Doubt, offerOf } from './cell-type';
import { squash } from './text-cells';

/** One of a few values, each with its label and a pattern for its other spellings, squashed. */
function choice(options: readonly (readonly [value: string, label: string, spellings: RegExp])[]): CellType {
  const choices = options.map(([, label]) => label);
  const unknown = new Doubt(`is not one of ${choices.join(', ')}`, choices.map(offerOf));
  return {
    look: 'text',
    choices,
    write: (value) => options.find(([known]) => known === value)?.[1] ?? String(value),
    reader: () => (cell) => {
      const squashed = squash(cell);
      return options.find(([, , spellings]) => spellings.test(squashed))?.[0] ?? unknown;
    },
  };
}

export const blockType = choice([
  ['scene', 'Scene', /^(scenes?|shoot(ing)?|shot|filming)$/],
  [
    'setup',
    'Setup',
    /setup|^(prep|prelight|rig(ging)?|load(in|out)|getin|strike|packdown|lighting|rehearsals?|blocking|aufbau|installation|montaje)$/,
  ],
  ['crew_call', 'Crew call', /^((general)?crew|unit|general)?call(time)?$|^crewarriv(al|es?)$/],
  ['talent_call', 'Talent call', /^(talent|cast|artiste?s?|actors?)(call(time)?|arriv(al|es?))$/],
  ['lunch', 'Lunch', /^(crew)?lunch|^(meal(break)?|mittag(essen|spause)?|dejeuner|almuerzo|comida)$/],
  [
    'travel',
    'Travel',
    /^((travel|drive)(to.*|time|back(to.*)?|home)?|(co|company|unit|location)move.*|move|umzug|motivwechsel|deplacement|traslado)$/,
  ],
  [
    'wrap',
    'Wrap',
    /^(est(imated)?|crew|unit|day|camera|thatsa)?wrap(time)?$|^(endof(day|coverage)|(photo(graphy)?)?coverageends|taillights|drehschluss)$/,
  ],
]);

const LEADING_TYPE = /^(?:(?:crew|unit|talent|cast) call|wrap)(?= ?[,:;(&+/–—]| - )/i;
// A word such as "Lunchbox" is not a meal.
const NO_MEAL = /^lunch(?!time|break|eon)\p{L}/iu;

/** What a block's title says that it is: "Company move" is travel. Only the last row of a file can be wrap. */
export function typeFromTitle(title: unknown, mayBeWrap = false): string {
  const written = String(title ?? '');
  if (NO_MEAL.test(written)) return 'scene';
  const type = blockType.reader({ heading: '', currency: '', texts: [] })(LEADING_TYPE.exec(written)?.[0] ?? written);
  return type instanceof Doubt || (type === 'wrap' && !mayBeWrap) ? 'scene' : String(type);
}

export const personKind = choice([
  ['crew', PERSON_KIND_LABELS.crew, /^crew$/],
  ['cast', PERSON_KIND_LABELS.cast, /^(cast|talent|actor)$/],
  ['background', PERSON_KIND_LABELS.background, /^(background|bg|extras?)$/],
  ['client', PERSON_KIND_LABELS.client, /^(client|agency)$/],
]);

export const setting = choice([
  ['INT', 'INT', /^(i|int|interior|interieur|inside|indoors?|innen)$/],
  ['EXT', 'EXT', /^(e|ext|est|exterior|exterieur|outside|outdoors?|aussen)$/],
  ['INT/EXT', 'INT/EXT', /^(ie|ei|intext|extint|interiorexterior|both)$/],
]);
