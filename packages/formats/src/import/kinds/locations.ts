import { PHONE_NUMBER } from '../../sheets/text-cells';
import { STREET } from '../../sheets/trade-words';
import type { KindRules, Line } from '../worksheet';

const NAME_AND_NUMBER = new RegExp(String.raw`^(\p{L}[^\d+]{0,100}?)[\s,:/·–—-]{1,3}(${PHONE_NUMBER})$`, 'u');

/** One column often gives both who to call and their number. */
function splitContact({ values }: Line): void {
  const [, name, number] = NAME_AND_NUMBER.exec(String(values.onSiteContactName ?? values.onSiteContactPhone)) ?? [];
  if (number) Object.assign(values, { onSiteContactName: name, onSiteContactPhone: number });
}

/** A call sheet sets the address under the name. */
function splitAddress({ values }: Line): void {
  const [name, ...address] = String(values.name).split('\n');
  if (address.length > 0) Object.assign(values, { name, address: address.join('\n') });
}

export const locations: KindRules = {
  names: ['name'],
  telling: ['address', 'city', 'postcode', 'parking', 'hospital', 'lat', 'coordinates'],
  worthOf: ({ cells }, place) => place === 'below' && cells.some((cell) => STREET.test(cell)) && 'an address',
  otherRow: (line, sheet) => Boolean(sheet.table.typed) && !sheet.text(line, 'name') && 'it has no address',
  finish(sheet) {
    for (const line of sheet.lines) {
      if (!sheet.has('address')) splitAddress(line);
      const { name, address, addressLine, city, region, postcode, coordinates } = line.values;
      line.values.address =
        [address, addressLine, city, [region, postcode].filter(Boolean).join(' ')]
          .filter(Boolean)
          .join(', ')
          .replace(/,? *\n\s*/g, ', ') || undefined;
      if (Array.isArray(coordinates)) {
        line.values.lat ??= Number(coordinates[0]);
        line.values.lng ??= Number(coordinates[1]);
      }
      if (sheet.has('onSiteContactName') !== sheet.has('onSiteContactPhone')) splitContact(line);
      if (!name) sheet.ask(line, 'name', 'The location has no name.');
    }
  },
};
