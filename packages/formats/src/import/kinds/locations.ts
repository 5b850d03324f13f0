import type { Habits } from '../worksheet';

export const locations: Habits = {
  names: ['name'],
  otherRow: (line, sheet) => Boolean(sheet.table.typed) && !sheet.text(line, 'name') && 'it has no address',
  finish(sheet) {
    for (const line of sheet.lines) {
      const { name, address, addressLine, city, region, postcode, coordinates } = line.values;
      line.values.address =
        [address, addressLine, city, [region, postcode].filter(Boolean).join(' ')].filter(Boolean).join(', ') ||
        undefined;
      if (Array.isArray(coordinates)) {
        line.values.lat ??= Number(coordinates[0]);
        line.values.lng ??= Number(coordinates[1]);
      }
      if (!name) sheet.ask(line, 'name', 'The location has no name.');
    }
  },
};
