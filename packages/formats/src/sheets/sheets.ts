import {
  BlockFields,
  BookingFields,
  BudgetCategoryFields,
  LocationFields,
  Name,
  Phone,
  ShotFields,
} from '@shootday/core';
import type { CellType } from './cell-type';
import type { Column } from './column';
import { age, coordinates, degrees, money, pages, quantity } from './number-cells';
import { blockType, email, flag, list, onePerson, phone, setting, text } from './text-cells';
import { clock, length } from './time-cells';
import * as translations from './translations';

type Entry = [
  title: string,
  type: CellType,
  aliases: string,
  more?: Pick<Column, 'like' | 'importOnly' | 'repeats' | 'rule'>,
];

function sheet(
  rules: Record<string, Column['rule']>,
  translated: Record<string, string>,
  entries: Record<string, Entry>,
): Column[] {
  return Object.entries(entries).map(([field, [title, type, aliases, more]]) => ({
    field,
    title,
    type,
    aliases: [aliases, translated[field] ?? []].flat().join(', '),
    // A record holds an instant where a sheet has a time of day.
    rule: type.look === 'clock' || type.choices ? undefined : rules[field],
    ...more,
  }));
}

const importOnly = true;
const NOTES = 'note, comments, comment, remarks, details, instructions';
const PHONE =
  'mobile, cell, mobile phone, cell phone, phone, telephone, tel, ph, mob, contact number, contact no, contact phone, work phone, business phone, office phone, office, home phone';
const CONTACT = 'contact, contact info, contact details';
const LENGTH = 'mins, min, duration, length, dur, time needed, time required, time allowed';
const SCENE_DETAILS: Record<string, Entry> = {
  setting: ['I/E', setting, 'int/ext, interior/exterior, ext/int, int or ext'],
  timeOfDay: ['D/N', text, 'day/night, time of day, tod, day or night'],
  pageEighths: ['Pages', pages, 'pgs, page count, page length, script pages, pages eighths, page eighths, eighths, pp'],
  cast: ['Cast', list, 'characters, talent, actors, cast ids, cast id, speakers, speaker, presenters, presenter'],
};

/** The columns of each kind of sheet. They serve its import, its grid and its export alike. */
export const SHEETS = {
  crew: sheet(BookingFields.shape, translations.CREW, {
    personName: [
      'Name',
      text,
      'full name, crew member, crew name, person, contact name, actor, actor name, artist, artiste, performer, cast member, talent name, team member, staff name, employee, employee name, display name, who, crew, cast, contact person, contact, vendor name',
      { like: /your (full )?name/ },
    ],
    firstName: ['First name', text, 'first, given name, forename, fname', { importOnly }],
    middleName: ['Middle name', text, 'middle', { importOnly }],
    lastName: ['Last name', text, 'last, surname, family name, lname', { importOnly }],
    role: [
      'Role',
      text,
      'position, job title, job, character, character name, crew role, title, function, credit, part, organization title, vendor type, service',
      { like: /your (role|position)/ },
    ],
    department: ['Department', text, 'dept, departments, team, group, category, organization department'],
    email: ['Email', email, `email address, mail, contact email, work email, ${CONTACT}`],
    phone: ['Phone', phone, `${PHONE}, ${CONTACT}`],
    otherPhone: ['Other phone', phone, `${PHONE}, ${CONTACT}, phone 2`, { importOnly, repeats: true, rule: Phone }],
    callTime: [
      'Call',
      clock,
      'crew call, report, report time, arrival, arrival time, time in, in, start, start time, time',
    ],
    isTalent: ['Talent', flag, 'is cast, on camera, cast/crew, crew/cast, type'],
    scenes: ['Scenes', list, 'scene, sc, blocks'],
    location: ['Reports to', text, 'report to, call location, location', { rule: Name }],
    makeUpTime: ['Make-up', clock, 'hmu, h/mu, mu, hair and makeup, hair/makeup, hmu call, makeup call'],
    onSetTime: ['On set', clock, 'set call, ready, ready on set'],
    hardOut: ['Hard out', clock, 'must leave, must leave by, leaves by, out by'],
    keyContact: ['Key contact', flag, 'hod'],
    isMinor: ['Minor', flag, 'child, under 18'],
    age: ['Age', age, 'alter, edad'],
    guardianName: ['Guardian', text, 'parent, parent/guardian, parent name, chaperone'],
    guardianEmail: ['Guardian email', email, 'parent email, guardians email, chaperone email, guardian contact'],
    guardianPhone: [
      'Guardian phone',
      phone,
      'parent phone, guardians phone, guardian mobile, chaperone phone, guardian contact',
    ],
    notes: ['Notes', text, NOTES],
  }),
  shots: sheet(ShotFields.shape, translations.SHOTS, {
    episode: ['Episode', text, 'ep', { importOnly }],
    sequence: ['Sequence', text, 'seq', { importOnly }],
    sceneLabel: [
      'Scene',
      text,
      'sc, scene name, scene title, scene id, block, segment, section, moment, category',
      { rule: Name },
    ],
    label: [
      'Shot',
      text,
      'shot id, shot name, shot code, shot title, scene/shot, sh, slate, name, title, code, photo, #, id, setup',
    ],
    description: [
      'Description',
      text,
      'shot description, desc, action, subject action, visual, visuals, content, subject, what',
      { like: /description|\baction\b/ },
    ],
    plannedMinutes: [
      'Minutes',
      length,
      `total time, shoot time, time to shoot, est shoot, time estimate, ${LENGTH}, hours, time`,
    ],
    mustGet: ['Must get', flag, 'must have, must, essential, required, priority, key shot'],
    shortestMinutes: ['Shortest', length, 'minimum, minimum minutes, at least'],
    size: ['Size', text, 'shot size, framing, shot type, type of shot, frame size, type'],
    movement: ['Movement', text, 'camera movement, camera move, move, motion, camera motion, camera'],
    lens: ['Lens', text, 'focal length, focal, objektiv', { like: /\blens\b/ }],
    shooter: [
      'Shooter',
      onePerson,
      'photographer, videographer, operator, camera operator, assigned to, assignee, owner',
      { like: /assign/ },
    ],
    people: ['People', text, 'who, cast, talent, characters, actors, subjects, names'],
    lastChance: ['Last chance', clock, 'deadline, before'],
    notes: ['Notes', text, NOTES],
  }),
  schedule: sheet(BlockFields.shape, translations.SCHEDULE, {
    date: ['Date', text, 'shoot date, shoot day, day, start date', { importOnly }],
    plannedStart: [
      'Start',
      clock,
      'start time, time start, starts, starts at, time, time slot, from, begin, begins, call time, call, when, in',
    ],
    end: ['End', clock, 'end time, time end, ends, ends at, finish, finish time, until, to, stop, out', { importOnly }],
    plannedMinutes: [
      'Minutes',
      length,
      `${LENGTH}, run time, running time, shoot time, shoot minutes, est shoot minutes, est time, estimated time, hours`,
    ],
    sceneLabel: [
      'Title',
      text,
      'activity, scene name, scene title, scene heading, slugline, slug, heading, event, event name, session, session title, segment, task, item, agenda item, cue name, name, label, block, what, set, subject, topic, scene, description, action',
      { like: /title|activity|description|program|^set-?up$/ },
    ],
    type: ['Type', blockType, 'block type, kind, category'],
    location: ['Location', text, 'place, venue, where, loc, room, hall', { rule: Name, like: /location$/ }],
    sceneNumber: ['Scene no.', text, 'scene #, sc, scene, cue, #'],
    ...SCENE_DETAILS,
    fixed: ['Fixed', flag, 'fixed time, hard start'],
    mustEndBy: ['Must end by', clock, 'end by, hard out, deadline'],
    endsBySunset: ['By sunset', flag, 'needs daylight'],
    shortestMinutes: ['Shortest', length, 'minimum, minimum minutes, at least'],
    notes: ['Notes', text, `${NOTES}, description, desc, synopsis`],
  }),
  budget: sheet(BudgetCategoryFields.shape, translations.BUDGET, {
    name: [
      'Category',
      text,
      'budget category, cost category, category name, account name, account title, account description, department, description, line item, item, expense, account, cost item, expense item, service, phase, role, vendor',
      { like: /categor|description/ },
    ],
    quantity: ['Quantity', quantity, 'qty, x', { importOnly }],
    periods: ['Days', quantity, 'weeks, nights, hours, units', { importOnly }],
    rate: [
      'Rate',
      money,
      'day rate, daily rate, unit price, unit cost, price each, cost each, price',
      { importOnly, like: /(cost|price|rate) per/ },
    ],
    planned: [
      'Planned',
      money,
      'plan, budget, budgeted, allocated, allocation, planned amount, planned cost, budget amount, estimate, estimated, estimated total, estimated cost, projected cost, projected, total, total cost, line total, subtotal, amount, cost, fee',
      { like: /^(?!.*(actual|remain|left|variance)).*(budget|estimate|total)/ },
    ],
  }),
  locations: sheet(LocationFields.shape, translations.LOCATIONS, {
    name: ['Name', text, 'location, location name, place, venue, venue name, site, set, title'],
    address: ['Address', text, 'street address, full address, street, address line'],
    addressLine: ['Address 2', text, 'address line 2, extended address, suite', { importOnly }],
    city: ['City', text, 'town, locality', { importOnly }],
    region: ['State', text, 'province, county, st', { importOnly }],
    postcode: ['Postcode', text, 'zip, zip code, postal code', { importOnly }],
    onSiteContactName: ['Contact', text, 'contact name, on site contact, site contact, contact person, owner'],
    onSiteContactPhone: ['Phone', phone, PHONE],
    parking: ['Parking', text, 'parking notes, crew parking'],
    hospital: ['Hospital', text, 'nearest hospital, a&e, emergency room'],
    lat: ['Latitude', degrees, 'gps lat'],
    lng: ['Longitude', degrees, 'lon, long'],
    coordinates: [
      'Coordinates',
      coordinates,
      'coords, gps, gps coordinates, geolocation, lat/long, lat/lng, lat/lon, latitude/longitude',
      { importOnly },
    ],
  }),
  script: sheet(BlockFields.shape, translations.SCRIPT, {
    sceneNumber: ['Scene no.', text, 'scene #, sc, scene, #'],
    sceneLabel: ['Heading', text, 'scene heading, slugline, slug, set, title, location, scene'],
    ...SCENE_DETAILS,
    plannedMinutes: ['Minutes', length, 'shoot time, shoot minutes, est shoot minutes, est time, estimated time'],
    notes: ['Synopsis', text, `description, summary, ${NOTES}`],
  }),
};

export type SheetKind = keyof typeof SHEETS;
