import { useWorkspace } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { DeadlineLine } from '../deadlines/deadline-line';
import { Screen } from '../kit';
import { useGo } from '../navigation/use-go';
import { Team } from './team';

export function TeamPane(): ReactNode {
  'use memo';
  const go = useGo();
  const workspace = useWorkspace();
  return (
    <Screen header={<DeadlineLine />}>
      {workspace && (
        <Team workspace={workspace} onShowLane={(lane) => go('Tabs', { screen: 'Shots', params: { lane } })} />
      )}
    </Screen>
  );
}
