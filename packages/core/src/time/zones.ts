import { HOUR, MINUTE } from './instants';
import { unpackZone, type Zone } from './packed-zone';
import shipped from './zone-table.json' with { type: 'json' };

/** The IANA database from 1970 to 2199. Engines' own copies are of any age, so they are never asked. */
export interface ZoneTable {
  version: string;
  madeOn: string;
  /** Names are parted by spaces. Aliases are understood, but not offered. */
  zones: { names: string; aliases: string; rules: string }[];
}

export const SHIPPED_ZONE_TABLE: ZoneTable = shipped;

let table = SHIPPED_ZONE_TABLE;
const unpacked = new Map<string, Zone>();

export function zoneTable(): ZoneTable {
  return table;
}

/** A device takes its server's table, so that its screens agree with mail and PDFs. */
export function setZoneTable(next: ZoneTable): void {
  table = next;
  unpacked.clear();
}

/** Equal for two tables that agree on the zone. */
export function zoneRules({ zones }: ZoneTable, name: string): string | undefined {
  const wanted = name.toLowerCase();
  return zones.find(({ names, aliases }) => `${names} ${aliases}`.trim().toLowerCase().split(' ').includes(wanted))
    ?.rules;
}

function fixedOffset(name: string): Zone | undefined {
  const [, sign, hours, minutes = 0] = /^([+-])([01]\d|2[0-3])(?::?([0-5]\d))?$/.exec(name) ?? [];
  if (!sign) return undefined;
  return { offsets: [Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE)], changes: [] };
}

function zoneNamed(name: string): Zone | undefined {
  const key = name.toLowerCase();
  if (unpacked.has(key)) return unpacked.get(key);
  const rules = zoneRules(table, name);
  const zone = rules ? unpackZone(rules) : fixedOffset(name);
  if (zone) unpacked.set(key, zone);
  return zone;
}

export function isTimeZone(name: string): boolean {
  return zoneNamed(name) !== undefined;
}

export function timeZoneNames(): string[] {
  return table.zones.flatMap(({ names }) => names.split(' ').filter(Boolean)).sort();
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function offsetAt(milliseconds: number, timeZone: string): number {
  const zone = zoneNamed(timeZone);
  if (!zone) throw new RangeError(`There is no time zone called ${timeZone}.`);
  return zone.offsets.at(zone.changes.findIndex((change) => milliseconds < change)) ?? 0;
}
