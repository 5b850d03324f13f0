import { useClient } from '@shootday/client/react';
import { count, line, typedOverPerson, type Values } from '@shootday/core';
import { castSheet, contactSheet, projectCrewSheet } from '@shootday/formats';
import type { ReactNode } from 'react';
import { useTypedOver } from '../callsheet/use-typed-over';
import type { GridColumn } from '../grid/grid-props';
import { AddressBookButton } from '../planning/address-book-button';
import { SheetGrid } from '../planning/sheet-grid';
import { useOpenProject, useProjectSheet } from './project-context';

const NUMBER: GridColumn = { key: 'number', title: 'No.', width: 52, look: 'figure', readOnly: true };

function useTypedOverPerson(): ReturnType<typeof useTypedOver> {
  const client = useClient();
  const project = useOpenProject();
  return useTypedOver(({ type, args: { id, set } }) =>
    type === 'person.edit'
      ? typedOverPerson(client.project(project.details.id) ?? project, String(id), set as Values)
      : undefined,
  );
}

export function CastGrid(): ReactNode {
  const { characters } = useOpenProject();
  const { dialog, review } = useTypedOverPerson();
  const uncast = characters.where('personId', undefined).length;
  return (
    <>
      <SheetGrid
        title="Cast"
        noun={['character']}
        live={useProjectSheet(castSheet)}
        review={review}
        extra={[1, NUMBER, (id) => String(characters.get(id)?.number ?? '')]}
        summary={line(
          count(characters.size, 'character'),
          uncast > 0 && `${uncast} not cast`,
          'Actors are booked on the days of their scenes',
        )}
      />
      {dialog}
    </>
  );
}

export function CrewGrid(): ReactNode {
  const { people } = useOpenProject();
  const live = useProjectSheet(projectCrewSheet);
  const { dialog, review } = useTypedOverPerson();
  return (
    <>
      <SheetGrid
        title="Crew"
        noun={['person', 'people']}
        {...{ live, review }}
        note={(id, field) =>
          field === 'personName' && people.get(id)
            ? { hint: count(people.get(id)?.shootIds?.length ?? 0, 'day') }
            : undefined
        }
        tools={() => <AddressBookButton live={live} book={contactSheet} />}
      />
      {dialog}
    </>
  );
}
