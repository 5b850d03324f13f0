import {
  asPerson,
  ContactFields,
  castByNumber,
  charactersNamed,
  defined,
  fold,
  groupBy,
  nextCastNumber,
  type Person,
  PersonFields,
  partsOf,
  personKey,
  pick,
  type Step,
  sortBy,
  withEmptyAs,
} from '@shootday/core';
import { SAME_PERSON_ROW, UNNAMED } from '../planning/crew-sheet';
import {
  gridColumns,
  type PlanRow,
  type PlanSheet,
  type RowEdit,
  removeSteps,
  rowOf,
  saveSteps,
} from '../planning/plan-sheet';
import { personKind } from '../sheets/choice-cells';
import type { Column, SheetRow } from '../sheets/column';
import { birthDateBefore } from '../sheets/date-cells';
import { flag } from '../sheets/flag-cells';
import { type ProjectSource, rateColumns, sheetBasics, unavailableColumn } from './project-columns';

const crewColumns = (...fields: string[]): Column[] =>
  gridColumns('crew').filter(({ field }) => fields.includes(field));
const retitled = (field: string, title: string): Column[] => crewColumns(field).map((column) => ({ ...column, title }));

function ownColumns(source: ProjectSource): Column[] {
  return [
    ...crewColumns('email', 'phone'),
    ...rateColumns(source, 'dayRate', 'Day rate'),
    unavailableColumn(source, 'Cannot work'),
    ...crewColumns('isMinor', 'age'),
    { field: 'birthDate', title: 'Date of birth', type: birthDateBefore(source.today), aliases: '' },
    ...crewColumns('guardianName', 'guardianEmail', 'guardianPhone'),
  ];
}

const personRow = (person: Person, columns: Column[]): PlanRow => rowOf(person, columns, { personName: person.name });

/** Adds or edits the person of a row. A new name that only one contact has brings their details. */
function personWriter({ workspace, project }: ProjectSource): (id: string, values: RowEdit['values']) => Step[] {
  const contacts = groupBy(workspace.contacts.all(), personKey);
  return (id, values) => {
    const fields = { ...pick(values, PersonFields.keyof().options), name: values.personName };
    if (project.people.get(id)) return saveSteps('person', id, { ...fields, kind: values.kind ?? undefined });
    const [contact, namesake] = (!values.email && !values.phone && contacts.get(personKey(values))) || [];
    const known = contact && !namesake ? ContactFields.parse(contact) : UNNAMED;
    return saveSteps(
      'person',
      id,
      fields,
      defined(
        asPerson({
          isTalent: false,
          ...known,
          ...(defined(withEmptyAs(undefined, pick(values, ['isTalent', 'role', 'department']))) as object),
        }),
      ),
    );
  };
}

/** Everyone who plays no character. */
export function projectCrewSheet(source: ProjectSource): PlanSheet {
  const { workspace, project } = source;
  const columns = [
    ...crewColumns('personName', 'role', 'department'),
    { field: 'kind', title: 'Kind', type: personKind, aliases: '' },
    { field: 'everyDay', title: 'Every day', type: flag, aliases: 'all days' },
    ...crewColumns('keyContact'),
    ...ownColumns(source),
  ];
  const people = sortBy(project.people.all(), ({ order }) => order);
  const rowsOf = (plays: boolean): PlanRow[] =>
    people.filter(({ id }) => partsOf(project, id).length > 0 === plays).map((person) => personRow(person, columns));
  return {
    ...sheetBasics(source),
    kind: 'crew',
    columns,
    rows: rowsOf(false),
    unlistedRows: rowsOf(true),
    matchers: SAME_PERSON_ROW,
    names: { personName: workspace.contacts.all().map(({ personName }) => personName) },
    write(edits, { newId }) {
      const write = personWriter(source);
      return edits.flatMap(({ id, values }) => {
        const steps = write(id, values);
        // A file that lists the whole unit has its cast too.
        const isNewActor = values.role && steps[0]?.args.kind === 'cast';
        const free = isNewActor && charactersNamed(project, String(values.role)).find(({ personId }) => !personId);
        if (!isNewActor) return steps;
        return [
          ...steps,
          ...saveSteps('character', free ? free.id : newId(), { personId: id }, !free && { name: values.role }),
        ];
      });
    },
    remove: removeSteps('person'),
  };
}

/** A schedule names its cast by number, so new characters keep their file's. The rest come after them. */
function castNumbersFor({ project }: ProjectSource, edits: readonly RowEdit[]): Map<string, number> {
  const added = edits.filter(({ id }) => !project.characters.get(id));
  const numbers = new Map<string, number>();
  for (const [number, [first]] of groupBy(added, ({ values }) => Number(values.castNumber ?? 0)))
    if (first && number && !project.characters.where('number', number)[0]) numbers.set(first.id, number);
  let next = Math.max(nextCastNumber(project) - 1, ...numbers.values());
  if (numbers.size > 0) for (const { id } of added) if (!numbers.has(id)) numbers.set(id, ++next);
  return numbers;
}

/** The characters, each with who plays it. */
export function castSheet(source: ProjectSource): PlanSheet {
  const { workspace, project } = source;
  const columns = [
    ...retitled('role', 'Character'),
    ...retitled('personName', 'Actor'),
    ...ownColumns(source),
    ...crewColumns('makeUpMinutes'),
  ];
  return {
    ...sheetBasics(source),
    kind: 'crew',
    columns,
    rows: sortBy(project.characters.all(), ({ number }) => number).map(({ id, name, personId }) => {
      const person = project.people.get(personId);
      return { ...(person && personRow(person, columns)), id, role: name };
    }),
    matchers: [
      { key: ({ role }) => !!role && fold(String(role)) },
      { key: ({ castNumber, role }) => String(castNumber ?? role), provided: ({ castNumber }) => Boolean(castNumber) },
      ...SAME_PERSON_ROW.map((matcher) => ({ ...matcher, provided: (row: SheetRow) => !row.role })),
    ],
    respell: (row) => ({ ...row, role: charactersNamed(project, row.role?.toString())[0]?.name ?? row.role }),
    castNumbers: castByNumber(project),
    names: {
      personName: [
        ...new Set([
          ...project.people.all().map(({ name }) => name),
          ...workspace.contacts.all().map(({ personName }) => personName),
        ]),
      ],
    },
    write(edits, { newId }) {
      const write = personWriter(source);
      const named = groupBy(project.people.all(), ({ name }) => personKey({ personName: name }));
      const added = new Map<string, string>();
      const numbers = castNumbersFor(source, edits);
      return edits.flatMap(({ id, values: { role, ...values } }) => {
        const character = project.characters.get(id);
        const name = personKey({ personName: String(values.personName ?? '') });
        const [known, namesake] = named.get(name) ?? [];
        const isKnown = known && !namesake && (!values.email || !known.email || known.email === values.email);
        const earlierId = added.get(name);
        const isFilled = Object.values(values).some((value) => value !== null && value !== false);
        const personId =
          values.personName === null
            ? null
            : (earlierId ?? (isKnown ? known.id : (character?.personId ?? (isFilled ? newId() : undefined))));
        if (name && personId) added.set(name, personId);
        return [
          ...(personId && !earlierId ? write(personId, { ...values, isTalent: true }) : []),
          ...saveSteps(
            'character',
            id,
            { name: role, personId: personId === character?.personId ? undefined : personId },
            !character && defined({ name: 'New character', number: numbers.get(id) }),
          ),
        ];
      });
    },
    remove: removeSteps('character'),
  };
}
