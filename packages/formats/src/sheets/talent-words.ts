import { mentions, oneOf, opensWith, wordsOf } from './words';

const appears = oneOf(
  'talent, extra, background, actor, actress, artiste, model, presenter, host, emcee, mc, anchor, reporter, commentator, pundit, contributor, interviewee, participant, speaker, keynote, panelist, panellist, moderator, performer, dancer, singer, musician, band, narrator, acting, starring, appearing, darsteller, comedien, comedienne, mannequin, modele, modelo',
);
const saysOnCamera = mentions('on camera, on screen, on air, day player, supporting artist');
export const denies = opensWith('not, non, off');
const saysCrew = mentions('crew, team, support, unit, staff, vendor, supplier');

/** A role, a head or a title that speaks of those in front of the camera. */
export function suggestsTalent(text: string): boolean {
  const words = wordsOf(text);
  const isNamed = words.some(
    (word) => word === 'cast' || appears(word) || (word.endsWith('s') && appears(word.slice(0, -1))),
  );
  return !denies(text) && (saysOnCamera(text) || (isNamed && !saysCrew(text)));
}
