import type { Habits } from '../worksheet';

export const locations: Habits = {
  names: ['name'],
  finish(sheet) {
    for (const line of sheet.lines) {
      const { name, address, addressLine, city, region, postcode } = line.values;
      line.values.address =
        [address, addressLine, city, [region, postcode].filter(Boolean).join(' ')].filter(Boolean).join(', ') ||
        undefined;
      if (!name) sheet.ask(line, 'name', 'The location has no name.');
    }
  },
};
