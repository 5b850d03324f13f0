import { useWatchedDay } from '@shootday/client/react';
import { groupBy } from '@shootday/core';
import type { ReactNode } from 'react';
import { ReplanOffer } from '../arranging/replan-offer';
import { TabbedPage, type ViewGroup } from '../kit/tabbed-page';
import { SHOOT_VIEWS } from '../navigation/shoot-views';
import { NextStepButton } from '../readiness/checklist';
import { MissingScope } from '../sync/missing-scope';
import { ScopeContext } from '../sync/use-act';
import { DayContext } from './day-context';
import { ShootHeading } from './shoot-heading';

export function ShootPage({ shootId, view }: { shootId: string; view?: string }): ReactNode {
  const day = useWatchedDay(shootId);
  if (!day) return <MissingScope scope={shootId} />;
  const views = groupBy(
    SHOOT_VIEWS.filter(({ only = day.shoot.type }) => only === day.shoot.type),
    ({ under }) => under,
  );
  const plan: ViewGroup = {
    title: 'Plan',
    views: views.get('Plan') ?? [],
    aside: ({ path }) => <NextStepButton from={path} />,
  };
  return (
    <ScopeContext value={shootId}>
      <DayContext value={day}>
        <TabbedPage
          base={`/shoots/${shootId}`}
          tabs={[plan, ...(views.get(undefined) ?? [])]}
          more={views.get('More')}
          view={view}
        >
          <ShootHeading view={view} />
          <ReplanOffer />
        </TabbedPage>
      </DayContext>
    </ScopeContext>
  );
}
