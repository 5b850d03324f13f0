import { twoDigits } from './instants';

const NAMED_CLOCKS = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);
const CLOCK = /^(\d{1,2}?)(?:[:.h]?(\d{2})(?::\d{2}(?:\.\d+)?)?)?(?:([ap])\.?(?:m\.?)?|h|hrs?|uhr)?$/;

/** A time as crews write it ("7a", "0730", "7h30", "12:20 AM"), as HH:MM. */
export function parseClock(text: string): string | undefined {
  const compact = text.toLowerCase().replace(/\s/g, '');
  const [, hours, minutes = '00', half] = CLOCK.exec(compact) ?? [];
  if (hours === undefined) return NAMED_CLOCKS.get(compact);
  const hour = Number(hours);
  if (Number(minutes) > 59 || hour > (half ? 12 : 24)) return undefined;
  return `${twoDigits(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24)}:${minutes}`;
}

const HOURS_AND_MINUTES =
  /^(?:(\d+(?:\.\d+)?)(?:h|hrs?|hours?|std|stunden?|heures?|horas?)\.?)?(?:(\d+(?:\.\d+)?)(?:(?:m|mn|mins?|minut[eo]s?|minuten)\.?|['′]|$))?(?:(\d+)(?:s|secs?|seconds?)\.?)?$/;
const PART_OF_AN_HOUR = /^(?:(\d*) +)?([13])[/⁄]([24])(?= ?(h|st))/;

/** A length as crews write it ("90", "1h30m", "1.5 hours", "1:30", "00:05:00"), in minutes. */
export function parseMinutes(text: string): number | undefined {
  const compact = text
    .toLowerCase()
    .replace(/^half an? (?=h)/, '1/2 ')
    .replace(/^(an|one) (?=h)/, '1 ')
    .replace(/[¼-¾]/, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(PART_OF_AN_HOUR, (_, whole = 0, top, bottom) => String(Number(whole) + top / bottom))
    .replace(/(\D),/g, '$1')
    .replace(/^pt|and|(?<!\d)\s|\s(?!\s*\d)/g, '')
    .replace(/^:/, '0:')
    .replace(',', '.');
  const match = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(compact) ?? HOURS_AND_MINUTES.exec(compact);
  if (!compact || !match) return undefined;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Math.round(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60);
}
