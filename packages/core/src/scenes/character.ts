import { z } from 'zod';
import { FromDay } from '../people/person';
import { defineCollection, type Invariants } from '../records/collection';
import { Id, Name, recordFields, wholeNumber } from '../records/fields';
import type { Rows } from '../records/table';

export const CharacterFields = z.object({ name: Name, personId: Id.optional().describe('Who plays it.') });

export const Character = CharacterFields.extend({
  ...recordFields,
  number: wholeNumber(1, 99_999).describe('It never changes.'),
  fromDay: FromDay,
});
export type Character = z.infer<typeof Character>;

const invariants: Invariants<Character, { characters: Rows<Character> }> = {
  ownNumber({ id, number }, project) {
    const other = project.characters.where('number', number).find((character) => character.id !== id);
    return other && `${other.name} already has the number ${number}.`;
  },
};

export const characters = defineCollection({
  scope: 'project',
  noun: 'character',
  schema: Character,
  references: { personId: 'people' },
  invariants,
});
