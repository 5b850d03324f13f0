import { hasDigit, hasLetter, mentions, oneOf, opensWith, wordsOf } from './words';
/** Enough of the trade's jobs to tell a column of roles from one of names. "Camera pans" is none. */
export const CREW_ROLE =
  /\b(director|producer|manager|co-?ordinator|supervisor|engineer|technician|researcher|trainee|accountant|decorator|wrangler|puller|best boy|steadicam|assistant|operator|designer|stylist|artist|editor|mixer|recordist|planner|officiant|caterer|pilot|\w+graph(er|y)|op|shooter|gaffer|grip|electrician|spark|runner|fixer|driver|medic|florist|celebrant|best man|(?:maid|matron) of hono\w+|bridesmaid|groomsman|usher|camera|sound|audio|boom|lighting|make-?up|hair|wardrobe|props|catering|do?p|a[cd]|pa|dit|dj|h?mua?)\b(?![ '’][a-z])/i;

export const MINOR = 'minor|child(?: actor| actress)?|under[ -]?(?:1[68]|age)|u18';
/** A call sheet prints this in place of a child's name. */
export const isWithheldName = oneOf('minor, (minor)');
export const ADULT = String.raw`adult|(?:18|21) ?\+|over[ -]?(?:18|21)`;
export const GUARDIAN = String.raw`parent|guardian|chaperone|\b(?:mother|father|m[ou]m|dad)s?\b`;
const RELATION = new RegExp(String.raw`\b(?:${GUARDIAN}|c/o)s?\b`, 'i');
/** The word that says that someone looks after another. */
export const relationIn = (text: string): RegExpExecArray | null => RELATION.exec(text);
/** Those whose details a list may give beside a person's own. */
export const THIRD_PARTY = String.raw`${GUARDIAN}|agen[tc]|emergency|\bkin\b|manager`;
const A_THIRD_PARTY = new RegExp(THIRD_PARTY, 'i');
export const namesAThirdParty = (text: string): boolean => A_THIRD_PARTY.test(text);

/** It may stand before a time, a length or an amount, and does not change it. */
export const ROUGHLY = String.raw`(?:~|c\.|(?:about|around|approx|ca(?!\$)|est)(?![a-z])\.?) ?`;

export const SHOT_SIZE =
  /^(wide|tight|medium|mid|close|extreme|long|full|insert|two[ -]shot|[emv]?(cu|ws|ls)|ms|2s|ots|pov)\b/i;
export const isCameraMove = mentions(
  'static, lock, push, pull, pan, tilt, track, dolly, handheld, hand held, zoom, crane, orbit, gimbal',
);
export const NUMBERED_SCENE = /^sc(?:ene|\.)? ?((?:(?<=\W)[a-z])?\d\S*(?:(?<=,) \d\S*| pt)*)$/i;
/** "Sc 3 - Shed" gives its number and the rest. "Scene 3 - 5" and "Scene 3 and 4" are several. */
export const SCENE_TITLE = /^sc(?:ene|\.)? ?(\d{1,4}[a-z]{0,2})[ .:–—-]{1,4}(?!and |to )(\p{L}.*)/isu;
export const isEveryone = oneOf('all, everyone, crew, all crew, full crew');
const standsAmongNumbers = oneOf('and, to, sc, pt, pts, part, cont, pu, ii, iii, iv, vi, vii, viii, ix');
/** "Set up" and "Tea" are no scene's number, as "5 and 6" and "12 pt" are. */
export const isNoSceneNumber = (text: string): boolean =>
  wordsOf(text)
    .filter((word) => word.length > 1 && !hasDigit(word) && !standsAmongNumbers(word))
    .join('').length > 2;
export const SCENE_HEAD = /^(scene|sc\.?|int\.|ext\.)\s/i;

/** A shot with no number goes by its description, up to this length. */
export const MAX_SHOT_NAME_LENGTH = 60;

const namesAParticular = oneOf(
  'where, when, location, venue, address, parking, hospital, nearest hospital, nearest a e, weather, overnight, hotel, accommodation, sunrise, sunset, wifi, wi fi, project, production, job, title, note, notes, lunch, wrap',
);
/** The day's particulars, which a mail or a call sheet gives in the same form as "Gaffer: Ida Moss". */
export const isParticular = (label: string): boolean =>
  namesAParticular(wordsOf(label).filter(hasLetter).join(' ')) || isReference(label);
/** Its figures may be as many as a phone's. */
export const isReference = opensWith(
  'job no, job number, job ref, job code, invoice, po number, po no, ref, reference, booking ref, order, permit no, permit number, policy, account no, account number',
);

export const isFirm = (text: string): boolean => text.includes(' & ') || wordsOf(text).some(isWordOfFirm);
const isWordOfFirm = oneOf(
  'the, co, company, ltd, llc, inc, gmbh, studio, studios, events, weddings, films, photo, photography, media, productions, bakery, cakes, catering, kitchen, flowers, floral, florals, rentals, entertainment, beauty, salon, hotel, estate, barn',
);

export const STREET = /^\d+[a-z]?,? \p{L}{3}/u;

export const namesCrewCall = mentions('crew call, unit call, general call, call time');

export const isLight = oneOf('day, night, morning, afternoon, evening, dawn, dusk');

/** A budget's columns of what was spent, and of what is worked out from that. */
export const headsSpending = mentions('actual, spent, final, paid, real, to date, committed, invoiced, deposit');
export const headsBalance = mentions(
  'varia, diff, left, remain, balance, over, under, owed, owing, due, outstanding, to pay',
);

export const headsCast = mentions('character, actor, artist, performer, talent, cast, darsteller, comedien');

export const isHonorific = oneOf('mr, mrs, ms, miss, mx, dr, prof');

export const suggestsAChild = mentions('minor, child, under 16, under 18, year old, years old, aged');

export const headsCategories = mentions('categor, kategor, account, department, section, cost cent');

export const withholdsCall = oneOf('o/c, n/c, w/n, on call, no call, off, hold, will notify');
