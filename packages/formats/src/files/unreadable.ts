import { Refusal } from '@shootday/core';

export function unreadable(what = 'not a table of cells'): Refusal {
  return new Refusal('invalid', `The file is ${what}. Save it as XLSX or CSV, or copy its cells and paste them.`);
}
