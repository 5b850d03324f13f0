import { Pin } from './pin';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = `${DEGREES}, ?${DEGREES}`;
const LINK = /\b(?:https?:\/\/|geo:)\S+/i;

// The surest first. Google's "@lat,lng" is the middle of the view, so it counts only where the link names no place.
const PINS = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}(?=$|[&#]| ?\\()`,
  `[?&]ll=${PAIR}`,
  `/maps/(?:place|search)/${PAIR}(?=$|[/?])`,
  `^geo:(?!0,0)${PAIR}`,
  `/maps/@${PAIR}`,
  `#map=\\d+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));
const BARE_PIN = /^\(?(-?\d{1,2}\.\d+), ?(-?\d{1,3}\.\d+)\)?$/;
const NAMES = [
  /[?&]address=([^&#]+)/,
  /\/maps\/(?:place|search)\/(?!data=)([^/?@]+)/,
  /[?&](?:q|query|destination|daddr)=([^&#]+)/,
];

function decoded(text: string): string {
  try {
    return decodeURIComponent(text.replaceAll('+', ' '));
  } catch {
    // A link that was cut short may end in half an escape.
    return text;
  }
}

function pinIn(text: string, patterns: readonly RegExp[]): Pin | undefined {
  const [, lat, lng] = patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return Pin.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
}

export interface AddressReading {
  /** What was typed beside the link, or else the place that the link names. */
  words?: string;
  link?: string;
  pin?: Pin;
}

/** Reads an address, a pair of coordinates, or a link from Google, Apple, Waze or OpenStreetMap. */
export function readAddress(text: string): AddressReading {
  const bare = pinIn(text, [BARE_PIN]);
  if (bare) return { pin: bare };
  const [link] = LINK.exec(text) ?? [];
  if (!link) return { words: text || undefined };
  const named = NAMES.map((pattern) => decoded(pattern.exec(link)?.[1] ?? '')).find(
    (name) => name && !/^(?:loc:)?-?\d+[.°]\d/.test(name),
  );
  const beside = text.replace(link, '').replace(/^[\s,:]+|[\s,:]+$/g, '');
  return { link, words: beside || named, pin: pinIn(decoded(link), PINS) };
}
