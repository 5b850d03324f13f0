import { useArrangement, useNow, useProject, useWorkspace } from '@shootday/client/react';
import {
  AIM_LABELS,
  ARRANGE_THE_DAYS,
  type ArgsOf,
  arrangementStep,
  arrangementText,
  changesAnything,
  count,
  currencyOf,
  daysNeededText,
  owedCount,
  type Project,
  pick,
  standsAlone,
} from '@shootday/core';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactNode, useMemo } from 'react';
import { Button, Choice, Row, Sheet, Stack, Text, useSheets } from '../kit';
import { useFromDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

function ArrangeSheet({ opened }: { opened: Project }): ReactNode {
  const act = useAct();
  const workspace = useWorkspace();
  const project = useProject(opened.details.id) ?? opened;
  const { problem, aims, aim, setAim, plan } = useArrangement(project);
  const text = plan && workspace && arrangementText(plan, currencyOf(workspace, project));
  const apply = (): unknown => plan && act('batch', arrangementStep(project.details.id, plan).args as ArgsOf<'batch'>);
  return (
    <Sheet
      title={ARRANGE_THE_DAYS}
      detail={daysNeededText(problem)}
      footer={
        <Button kind="solid" label="Apply this plan" disabled={!plan || !changesAnything(plan)} onPress={apply} />
      }
    >
      <Stack padded gap="m">
        {aims.length > 1 && <Choice label="Aim" options={pick(AIM_LABELS, aims)} value={aim} onChange={setAim} />}
        <Stack gap="none" aria-live="polite">
          <Text kind="title">{text?.headline ?? 'Looking for the best order…'}</Text>
          <Text kind="small" colour="soft">
            {text?.detail}
          </Text>
        </Stack>
        {text?.sections.map(({ title, lines, warns }) => (
          <Stack key={title} gap="none">
            <Text kind="strong" colour={warns ? 'amber' : 'ink'}>
              {title}
            </Text>
            <Text>{lines.join('\n')}</Text>
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}

/** It shows while the project owes scenes. */
export function ArrangeRow(): ReactNode {
  const { open } = useSheets();
  const shoot = useFromDay((day) => day.shoot);
  const project = useProject(standsAlone(shoot) ? undefined : shoot.projectId);
  const now = useNow();
  const owed = useMemo(() => (project ? owedCount(project, now) : 0), [project, now]);
  if (!useMay('scene.move') || !project || owed === 0) return null;
  return (
    <Row
      icon={WandSparkles}
      colour="accent"
      title={ARRANGE_THE_DAYS}
      detail={`${count(owed, 'scene is', 'scenes are')} owed`}
      onPress={() => open(<ArrangeSheet opened={project} />)}
    />
  );
}
