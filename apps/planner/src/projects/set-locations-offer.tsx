import { useClient } from '@shootday/client/react';
import { count, type Project, projectScope, scenesWithoutLocation, step } from '@shootday/core';
import type { ReactNode } from 'react';
import { Offer } from '../callsheet/offer';
import { attempt } from '../sync/use-act';

/** A script names sets, and not the places where they are shot. */
export function SetLocationsOffer({ project }: { project: Project }): ReactNode {
  const client = useClient();
  const lacking = scenesWithoutLocation(project).length;
  const add = step('projectLocation.addForSets', {}, projectScope(project.details.id));
  return (
    lacking > 0 && (
      <Offer color="accent" label="Give each set a location" onAccept={() => attempt(() => client.dispatch(add))}>
        <b>{count(lacking, 'scene has', 'scenes have')} no location.</b> Locations give the callsheet its addresses, and
        show where the company must move.
      </Offer>
    )
  );
}
