import { fold, sortBy } from '@shootday/core';
import { squash } from '../../sheets/text-cells';
import { isHonorific } from '../../sheets/trade-words';
import { startsInLowerCase, wordsOf } from '../../sheets/words';
import { listed } from '../quoting';
import type { Worksheet } from '../worksheet';

/** "Ida + Jo" is two, and "June & the Tides" one. */
function namesJoinedIn(text: string): string[] {
  const names = text.split(/ (?:[+&/]|and) /);
  return names.some((name) => startsInLowerCase(name) || wordsOf(name).length > 3 || isHonorific(squash(name)))
    ? [text]
    : names;
}

/** Numbers that the file does not explain are the project's, though the file may count its cast another way. */
function takesProjectNumbers(sheet: Worksheet, cast: string[]): boolean {
  const { characters, projectCast } = sheet.options;
  const numbers = sortBy(
    cast.filter((text) => !characters?.has(text) && projectCast?.has(Number(text))),
    Number,
  );
  const meanings = listed(numbers, (number) => `${number} is ${projectCast?.get(Number(number))}`);
  return (
    !numbers[0] ||
    sheet.assume('project cast', `Cast numbers are read as the project’s: ${meanings}.`, 'Leave the cast out')
  );
}

/** The file's key. A name that the project lacks, under a number whose name the file lacks, may have been changed since. */
function keyOf(sheet: Worksheet, cast: string[]): Map<string, string> {
  const { characters = [], projectCast = new Map<number, string>() } = sheet.options;
  const key = new Map(characters);
  const [inFile, inProject] = [key, projectCast].map((names) => new Set(Array.from(names.values(), fold)));
  const renamed = cast.flatMap((number) => {
    const [name, own] = [key.get(number), projectCast.get(Number(number))];
    return name && own && !inProject?.has(fold(name)) && !inFile?.has(fold(own)) ? { number, name, own } : [];
  });
  if (sheet.isConfirmed('renamed cast')) for (const { number, own } of renamed) key.set(number, own);
  else if (renamed[0])
    sheet.guess(
      'renamed cast',
      `New characters are added for numbers that the project has: ${listed(renamed, ({ number, name, own }) => `${name}, though ${number} is ${own}`)}.`,
      [{ label: 'They are the same', confirmed: { 'renamed cast': true } }],
    );
  return key;
}

/** Puts each character's name for its number, where the file's cast list or the project gives it. */
export function nameCast(sheet: Worksheet): void {
  const { lines, isExport, table, options } = sheet;
  const casts = lines.flatMap(({ values }) =>
    Array.isArray(values.cast)
      ? { values, names: values.cast.flatMap((text) => (isExport || table.holds ? text : namesJoinedIn(text))) }
      : [],
  );
  const all = [...new Set(casts.flatMap(({ names }) => names))];
  const [key, isTaken] = [keyOf(sheet, all), takesProjectNumbers(sheet, all)];
  const nameOf = (text: string): string =>
    key.get(text.split(' ')[0] ?? '') ?? options.projectCast?.get(Number(text)) ?? text;
  for (const { values, names } of casts) values.cast = isTaken ? names.map(nameOf) : undefined;
}
