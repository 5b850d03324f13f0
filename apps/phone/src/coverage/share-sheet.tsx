import { useWorkspace } from '@shootday/client/react';
import { assigneesOf, COVERAGE_TEXT, coverage } from '@shootday/core';
import type { ReactNode } from 'react';
import { Sheet, Stack, TickBox } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function ShareSheet({ id }: { id: string }): ReactNode {
  const day = useDay();
  const workspace = useWorkspace();
  const act = useAct();
  const shot = day.shots.get(id);
  if (!shot || !workspace) return <Sheet title="This shot was removed." />;
  return (
    <Sheet title={`Who has ${shot.label}`} detail={COVERAGE_TEXT.aboutSharing}>
      <Stack padded gap="none">
        {coverage(workspace, day).lanes.map(
          ({ shooterId, name }) =>
            shooterId && (
              <TickBox
                key={shooterId}
                label={name}
                value={assigneesOf(shot).includes(shooterId)}
                onChange={(shares) => act('shot.share', { ids: [id], shooterId, shares }, { stay: true })}
              />
            ),
        )}
      </Stack>
    </Sheet>
  );
}
