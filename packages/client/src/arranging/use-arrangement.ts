import {
  type Aim,
  type Arrangement,
  aimsFor,
  arrange,
  type Problem,
  type Project,
  problemOf,
  stripboard,
} from '@shootday/core';
import { useEffect, useMemo, useState } from 'react';
import { useClient } from '../react/hooks';

/** How long the search may hold the screen's thread. */
const SLICE_MS = 20;

interface ArrangementView {
  problem: Problem;
  aims: Aim[];
  aim: Aim;
  setAim(aim: Aim): void;
  /** Nothing, while the search runs. */
  plan: Arrangement | undefined;
}

/** Searches between frames, and starts again whenever the project changes. */
export function useArrangement(project: Project): ArrangementView {
  const client = useClient();
  const problem = useMemo(() => problemOf(project, stripboard(project, client.now()), client.now()), [project, client]);
  const aims = aimsFor(problem);
  const [aim, setAim] = useState(aims[0] ?? 'cost');
  const [found, setFound] = useState<{ problem: Problem; plan: Arrangement }>();
  useEffect(() => {
    let stopped = false;
    let resumedAt = Number.NEGATIVE_INFINITY;
    function pause(): Promise<void> | undefined {
      if (performance.now() - resumedAt < SLICE_MS) return undefined;
      return new Promise((resume) =>
        setTimeout(() => {
          resumedAt = performance.now();
          if (!stopped) resume();
        }),
      );
    }
    void arrange(problem, aim, pause).then((plan) => stopped || setFound({ problem, plan }));
    return () => {
      stopped = true;
    };
  }, [problem, aim]);
  return {
    problem,
    aims,
    aim,
    setAim,
    plan: found?.problem === problem && found.plan.aim === aim ? found.plan : undefined,
  };
}
