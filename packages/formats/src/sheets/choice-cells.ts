import { PERSON_KIND_LABELS } from '@shootday/core';
import { type CellType, Doubt, offerOf } from './cell-type';
import { squash, text } from './text-cells';
import { digitsOf, hasDigit, hasLetter, oneOf, opensWith, wordsOf } from './words';

/** One of a few values, each with its label and its spellings, squashed. A few also go by a part of the text. */
function choice(
  options: readonly (readonly [value: string, label: string, spellings: string, part?: RegExp])[],
): CellType {
  const choices = options.map(([, label]) => label);
  const unknown = new Doubt(`is not one of ${choices.join(', ')}`, choices.map(offerOf));
  return {
    look: 'text',
    choices,
    write: (value) => options.find(([known]) => known === value)?.[1] ?? String(value),
    reader: () => (cell) => {
      const squashed = squash(cell);
      return (
        options.find(
          ([, , spellings, part]) => spellings.split(', ').includes(squashed) || part?.test(squashed),
        )?.[0] ?? unknown
      );
    },
  };
}

export const blockType = choice([
  ['scene', 'Scene', 'scene, scenes, shoot, shooting, shot, filming'],
  [
    'setup',
    'Setup',
    'prep, rig, derig, rigging, loadin, loadout, wrapout, getin, strike, reset, packdown, lighting, rehearsal, rehearsals, blocking, aufbau, installation, montaje',
    /setup|^p?relight/,
  ],
  ['crew_call', 'Crew call', 'crewarrival, crewarrive, crewarrives', /^((general)?crew|unit|general)?call(time)?$/],
  ['talent_call', 'Talent call', 'talentcall', /^(talent|cast|artiste?s?|actors?)(call(time)?|arriv(al|es?))$/],
  [
    'lunch',
    'Lunch',
    'meal, mealbreak, secondmeal, crewdinner, dinnerbreak, supperbreak, mittag, mittagessen, mittagspause, dejeuner, almuerzo, comida',
    /^((crew|late|early|packed|working|networking)?lunch|(hot|crew)meal|paus[ae](dejeuner|repas|almuerzo|comida|pranzo))/,
  ],
  [
    'travel',
    'Travel',
    'move, moveinside, moveoutside, umzug, motivwechsel, deplacement, traslado',
    /^((travel|drive)(to.*|time|back(to.*)?|home)?|(moveto|deplacementvers).+|(co|company|unit|location)move.*)$/,
  ],
  [
    'wrap',
    'Wrap',
    'endofday, endofcoverage, coverageends, photocoverageends, photographycoverageends, taillights, drehschluss, findejornada, findejournee, findetournage',
    /^(est(imated)?|crew|unit|day|camera|thatsa)?wrap(time)?$/,
  ],
]);

const LEADING_TYPE =
  /^(?:(?:crew|unit|talent|cast) call|(?:(?:camera|crew|unit) )?wrap(?! at | in ))(?= and | ?[,:;(&+/–—]| - | at | in )/i;
/** It is not filmed, and must not count as a meal. */
const isPause = oneOf('break, short break, tea break, coffee break, comfort break, morning tea, smoko');
export const opensWithRigging = opensWith(
  'load in, load out, bump in, bump out, strike and, rig and, derig, de rig, pack down, pack up, crew breakfast, load van, offload cards, move and relight',
);
// A word such as "Lunchbox" is not a meal.
const NO_MEAL = /^lunch(?!time|break|eon)\p{L}/iu;

/** "Set-up 2: Rooftop" is a camera position that is shot, and not the time to prepare one. */
function isNumberedSetup(title: string): boolean {
  const words = wordsOf(title);
  const at = words.findIndex((word) => hasDigit(word) || word.length === 1);
  const [head = ''] = title.replace(' - ', ':').replace(' – ', ':').split(':');
  return at > 0 && words.slice(0, at).join('') === 'setup' && wordsOf(head).length === at + 1;
}

/** What a block's title says that it is: "Company move" is travel. Only the last row of a file can be wrap. */
export function typeFromTitle(title: unknown, mayBeWrap = false): string {
  const written = String(title ?? '');
  // A title may be given in two languages.
  const [, second, third] = written.split(' / ');
  const translated = second && !third && !second.includes(' ') && typeFromTitle(second, mayBeWrap);
  if (translated === 'lunch' || translated === 'wrap') return translated;
  if (mayBeWrap && [' and wrap', ' & wrap', ' + wrap', ', wrap'].some((end) => written.toLowerCase().endsWith(end)))
    return 'wrap';
  if (NO_MEAL.test(written) || isNumberedSetup(written)) return 'scene';
  if (isPause(wordsOf(written).filter(hasLetter).join(' ')) || opensWithRigging(written)) return 'setup';
  const type = blockType.reader({ heading: '', currency: '', texts: [] })(LEADING_TYPE.exec(written)?.[0] ?? written);
  // "Shoot kitchen set-up" is filming, and "Shoot set-up" comes before it.
  const [verb = '', next = ''] = wordsOf(written);
  if (type === 'setup' && verb === 'shoot' && !next.startsWith('set')) return 'scene';
  return type instanceof Doubt || (type === 'wrap' && !mayBeWrap) ? 'scene' : String(type);
}

export const personKind = choice([
  ['crew', PERSON_KIND_LABELS.crew, 'crew'],
  ['cast', PERSON_KIND_LABELS.cast, 'cast, talent, actor'],
  ['background', PERSON_KIND_LABELS.background, 'background, bg, extra, extras'],
  ['client', PERSON_KIND_LABELS.client, 'client, agency'],
]);

export const setting = choice([
  ['INT', 'INT', 'i, int, interior, interieur, inside, indoor, indoors, innen'],
  ['EXT', 'EXT', 'e, a, ext, est, exterior, exterieur, outside, outdoor, outdoors, aussen'],
  ['INT/EXT', 'INT/EXT', 'ie, ei, intext, extint, interiorexterior, both'],
]);

const LIGHTS: Partial<Record<string, string>> = { D: 'DAY', T: 'DAY', J: 'DAY', N: 'NIGHT' };

/** Any words, with a stripboard's initials spelt out. */
export const timeOfDay: CellType = {
  ...text,
  reader: () => (cell) => {
    const [light, storyDay] = [LIGHTS[cell.slice(0, 1).toUpperCase()], cell.slice(1)];
    return light && storyDay === digitsOf(storyDay) ? `${light} ${storyDay}`.trim() : cell;
  },
};
