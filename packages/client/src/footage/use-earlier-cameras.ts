import { cameraTitle, type Day, formatDate, orderedCameras, shootsOfProject } from '@shootday/core';
import { useEffect } from 'react';
import { useClient, useLive, useShoots } from '../react/hooks';

/** The offer to carry on with the cameras of the project's day before, for a day that has none. */
export function useEarlierCameras({
  shoot,
  cameras,
}: Day): { fromShootId: string; label: string; names: string } | undefined {
  const client = useClient();
  const days = shootsOfProject(useShoots(), shoot.projectId ?? '');
  const id =
    cameras.size > 0 ? undefined : days.filter(({ date, calledOff }) => date < shoot.date && !calledOff).pop()?.id;
  useEffect(() => (id ? client.watch(id) : undefined), [client, id]);
  const earlier = useLive(() => (id ? client.day(id) : undefined));
  // Its last card is known only once it has been shot.
  if (!earlier?.cameras.size || earlier.takes.size === 0) return undefined;
  return {
    fromShootId: earlier.shoot.id,
    label: `Carry on from ${formatDate(earlier.shoot.date, 'short')}`,
    names: orderedCameras(earlier)
      .map(({ name }) => cameraTitle(name))
      .join(', '),
  };
}
