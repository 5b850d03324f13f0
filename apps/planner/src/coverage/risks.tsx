import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import { COVERAGE_TEXT, describeMustGetRisk, mustGetRisks } from '@shootday/core';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { useAct } from '../sync/use-act';

const SHOWN = 3;

export function Risks(): ReactNode {
  const day = useDay();
  const workspace = useLoadedWorkspace();
  const now = useNow();
  const clock = useClock();
  const act = useAct();
  const risks = useMemo(() => mustGetRisks(workspace, day, now), [workspace, day, now]);
  if (risks.length === 0) return null;
  return (
    <Alert
      role="note"
      color="amber"
      py="xs"
      icon={<TriangleAlert aria-label={COVERAGE_TEXT.risks} />}
      style={{ flexShrink: 0 }}
    >
      <Stack gap={4}>
        {risks.slice(0, SHOWN).map((risk) => {
          const { shot, rescue } = risk;
          return (
            <Group key={shot.id} gap="sm">
              <Text size="sm">
                <b>{shot.label}.</b> {describeMustGetRisk(workspace, day, risk, clock)}
              </Text>
              {rescue && (
                <Button size="compact-xs" onClick={() => act('batch', rescue.batch)}>
                  {rescue.label}
                </Button>
              )}
            </Group>
          );
        })}
        {risks.length > SHOWN && <Text size="sm">And {risks.length - SHOWN} more.</Text>}
      </Stack>
    </Alert>
  );
}
