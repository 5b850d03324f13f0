import { BookingFields, Name, Phone } from '@shootday/core';
import { flag, minorFlag, talentFlag } from '../flag-cells';
import { BIRTH } from '../minors';
import { age } from '../number-cells';
import { email, list, phone, text } from '../text-cells';
import { clock, length } from '../time-cells';
import { GUARDIAN, THIRD_PARTY } from '../trade-words';
import { ANY_NOTES, columnsOf, importOnly, NOTES, PHONE } from './shared';
import * as translations from './translations';

const CONTACT = 'contact, contact info, contact details';
const A_PHONE = String.raw`phone|\b(?:cell|mobile|tel|whats ?app)\b|best number|^number$`;

/** A heading with one of these words that is about the person, or about their guardian. */
const own = (words: string): RegExp =>
  new RegExp(`^(?!.*(?:${THIRD_PARTY}|company|business|type|label|phonetic)).*(?:${words})`);
const guardians = (words: string): RegExp => new RegExp(`^(?=.*(?:${GUARDIAN})).*(?:${words})`);

export const crew = columnsOf(BookingFields.shape, translations.CREW, {
  personName: [
    'Name',
    text,
    'full name, crew member, crew name, person, contact name, actor, actor name, artist, artiste, performer, cast member, talent name, team member, staff name, employee, employee name, display name, who, crew, cast, contact person, point of contact, poc, contact, vendor name, last first, last name first name, model, interviewee, contributor, participant, guest, speaker, volunteer, staff, vendor, supplier, names, technician',
    { like: own(String.raw`(?:your|full|legal|and last|child\S*|kid\S*|minor\S*|student\S*) name|^name of`) },
  ],
  firstName: ['First name', text, 'first, given name, forename, fname', { importOnly, rule: Name }],
  middleName: ['Middle name', text, 'middle', { importOnly, rule: Name }],
  lastName: ['Last name', text, 'last, surname, family name, lname', { importOnly, rule: Name }],
  role: [
    'Role',
    text,
    'position, job title, job, occupation, character, character name, crew role, title, function, credit, part, organization title, vendor type, service, playing, plays, as, grade, bg type, vendor, supplier, designation, post, pos, duty, relationship',
    { keywords: ['role', 'position'] },
  ],
  department: [
    'Department',
    text,
    'dept, departments, team, business unit, division, section, group, category, organization department',
    { keywords: ['department', 'dept'] },
  ],
  email: [
    'Email',
    email,
    `email address, email id, mail id, mail, contact email, work email, ${CONTACT}`,
    { like: own('e-?mail') },
  ],
  phone: ['Phone', phone, `${PHONE}, ${CONTACT}`, { like: own(A_PHONE) }],
  otherPhone: ['Other phone', phone, `${PHONE}, ${CONTACT}, phone 2`, { importOnly, repeats: true, rule: Phone }],
  callTime: [
    'Call',
    clock,
    'crew call, unit call, report, report time, reporting time, arrival, arrival time, arrives, arrive, arriving, time in, load in, on site, in, start, start time, time',
  ],
  workDate: ['Shoot date', text, 'shoot day', { importOnly }],
  isTalent: ['Talent', talentFlag, 'is cast, on camera, cast/crew, crew/cast, type'],
  scenes: ['Scenes', list, 'scene, sc, blocks'],
  location: ['Reports to', text, 'report to, call location, location', { rule: Name }],
  pickUpTime: ['Pick-up', clock, 'pickup time, pu, p/u, p/up'],
  makeUpTime: [
    'Make-up',
    clock,
    'hmu, h/mu, mu, m/up, hair and makeup, hair/makeup, hmu call, makeup call, hmw, mu/wd',
  ],
  onSetTime: ['On set', clock, 'set call, ready, ready on set, set'],
  makeUpMinutes: ['Make-up takes', length, 'makeup minutes, hmu minutes, makeup length'],
  hardOut: ['Hard out', clock, 'must leave, must leave by, leaves by, out by'],
  keyContact: ['Key contact', flag, 'hod'],
  isMinor: ['Minor', minorFlag, 'child, under 18', { like: /\bminor\b|under (the age of )?1[68]/ }],
  isAdult: [
    '18 or over',
    flag,
    'over 18, of age',
    { importOnly, like: /(over|least) (the age of )?18|18( years)? or (over|older)|18 ?\+/ },
  ],
  birthDate: [
    'Date of birth',
    { ...text, takesAnyText: false, blanks: age.blanks },
    'dob, born, birthday, year of birth, birth year',
    { importOnly, like: own(BIRTH) },
  ],
  age: ['Age', age, 'years old', { like: /^(?!.*(playing|range)).*(\bage\b|how old)/ }],
  guardianName: ['Guardian', text, 'parent, parent/guardian, parent name, chaperone', { like: guardians('name') }],
  guardianEmail: [
    'Guardian email',
    email,
    'parent email, guardians email, chaperone email, guardian contact',
    { like: guardians('e-?mail|contact') },
  ],
  guardianPhone: [
    'Guardian phone',
    phone,
    'parent phone, guardians phone, guardian mobile, chaperone phone, guardian contact',
    { like: guardians(`${A_PHONE}|contact|number`) },
  ],
  notes: ['Notes', text, NOTES, { like: ANY_NOTES }],
});
