// Writes the core's zone table from moment-timezone's copy of the IANA database. Run it after updating that package.
import { writeFile } from 'node:fs/promises';
import moment from 'moment-timezone';
import { packZone, type Zone } from '../packages/core/src/time/packed-zone';

// A day either side of the instants that a record may hold.
const [FIRST, LAST] = [Date.UTC(1969, 11, 30), Date.UTC(2200, 0, 2)];

// ICU knows these too, so `Intl` accepts them and scripts may send them.
const ICU_NAMES = 'ACT AET AGT ART AST BET BST CAT CNT CST CTT EAT ECT IET IST JST MIT NET NST PLT PNT PRT PST SST VST';

function zoneOf(name: string): Zone {
  const { offsets = [], untils = [] } = moment.tz.zone(name) ?? {};
  const zone: Zone = { offsets: [], changes: [] };
  for (const [index, minutesWest] of offsets.entries()) {
    const [from = FIRST, until = LAST] = [untils[index - 1], untils[index]];
    const offset = Math.round(-minutesWest * 60) * 1000;
    if (until <= FIRST || from >= LAST || offset === zone.offsets.at(-1)) continue;
    if (zone.offsets.push(offset) > 1) zone.changes.push(from);
  }
  return zone;
}

const listed = new Set(moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country))).add('UTC');
const sharing = new Map<string, string[]>();
for (const name of [...moment.tz.names(), ...ICU_NAMES.split(' ')]) {
  const ianaName = moment.tz.zone(name)
    ? name
    : new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  const packed = packZone(zoneOf(ianaName));
  sharing.set(packed, [...(sharing.get(packed) ?? []), name]);
}

const zones = [...sharing].map(([rules, names]) => ({
  names: names.filter((name) => listed.has(name)).join(' '),
  aliases: names.filter((name) => !listed.has(name)).join(' '),
  rules,
}));
await writeFile(
  'packages/core/src/time/zone-table.json',
  `${JSON.stringify({ version: moment.tz.dataVersion, madeOn: new Date().toISOString().slice(0, 10), zones }, null, 2)}\n`,
);
