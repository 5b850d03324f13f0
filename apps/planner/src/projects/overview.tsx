import { Anchor, Button, EmptyState, Group, SimpleGrid, Stack, Table, Text } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import {
  countScenes,
  formatMinutes,
  groupBy,
  projectDayName,
  realPace,
  type Scene,
  type SceneState,
  sceneCountText,
  sceneDetails,
  sceneName,
  sceneState,
  stripboard,
  unsignedPeople,
} from '@shootday/core';
import { ScrollText } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { Link } from 'wouter';
import { ArrangeButton } from '../arranging/arrange-button';
import { Figures } from '../kit/figures';
import { Section } from '../kit/section';
import { DayMenu } from '../planning/day-menu';
import { colourOfScene } from '../planning/strip-colour';
import { useAct } from '../sync/use-act';
import { DayOutOfDays } from './day-out-of-days';
import { useOpenProject } from './project-context';

const MAX_OWED_LISTED = 20;
const STRIP = { padding: '1px 8px', border: '1px solid var(--strip-rule)', color: 'var(--on-strip)', fontSize: 13 };

function OwedScenes({ scenes }: { scenes: readonly Scene[] }): ReactNode {
  const project = useOpenProject();
  const act = useAct();
  const about =
    scenes.length > MAX_OWED_LISTED
      ? `The first ${MAX_OWED_LISTED}. The rest are under Scenes.`
      : 'Not shot on their day. Each needs a new one.';
  return (
    <Section
      title="Owed"
      about={scenes.length === 0 ? 'No scene is owed.' : about}
      actions={scenes.length > 0 && <ArrangeButton project={project} />}
    >
      <Table verticalSpacing={4}>
        <Table.Tbody>
          {scenes.slice(0, MAX_OWED_LISTED).map((scene) => (
            <Table.Tr key={scene.id}>
              <Table.Td pl={0}>
                <Text fw={600} size="sm">
                  {sceneName(scene)}
                </Text>
                <Text size="sm" c="dimmed">
                  {sceneDetails(project, scene)}
                </Text>
              </Table.Td>
              <Table.Td align="right" pr={0}>
                <DayMenu
                  label="Schedule on"
                  projectId={project.details.id}
                  disabled={false}
                  onChoose={(toShootId) => act('scene.move', { id: scene.id, toShootId })}
                />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Section>
  );
}

export function Overview(): ReactNode {
  const project = useOpenProject();
  const now = useNow();
  const { days, owed } = useMemo(() => stripboard(project, now), [project, now]);
  const byState = useMemo(
    () => groupBy(project.scenes.all(), (scene) => sceneState(project, scene, now)),
    [project, now],
  );
  const pace = useMemo(() => realPace(project, now), [project, now]);
  const unsigned = unsignedPeople(project);
  function figure(...states: SceneState[]): string {
    const text = sceneCountText(countScenes(states.flatMap((state) => byState.get(state) ?? [])));
    // A line that broke inside "9 3/8 pages" would be misread.
    return text.replace(/(\d) /g, '$1\u00a0');
  }
  if (project.scenes.size + days.length === 0)
    return (
      <EmptyState
        icon={<ScrollText />}
        title="Start with the scenes"
        description="Import the script, or type the scenes. This page then shows what is shot, what is owed and each actor’s days."
      >
        <EmptyState.Actions>
          <Button component={Link} href={`/projects/${project.details.id}/scenes`}>
            Add the scenes
          </Button>
        </EmptyState.Actions>
      </EmptyState>
    );
  return (
    <Stack gap="xl" maw={1200}>
      <Figures
        of={[
          ['Shot', figure('shot')],
          ['Owed', figure('owed'), owed.length > 0 ? 'amber' : undefined],
          ['Scheduled', figure('scheduled', 'part_shot')],
          ['Unscheduled', figure('unscheduled')],
        ]}
      />
      {pace && pace.needed > 0 && (
        <Text c={pace.needed > pace.room ? 'amber' : undefined}>
          So far a page takes {formatMinutes(pace.minutesPerPage)}. At that pace the rest needs{' '}
          {formatMinutes(pace.needed)}, and the days that are left have {formatMinutes(pace.room)}:{' '}
          <b>{pace.needed > pace.room ? 'it will not fit' : 'it fits'}</b>.
        </Text>
      )}
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
        <OwedScenes scenes={byState.get('owed') ?? []} />
        <Section
          title="Releases not signed"
          about={
            unsigned.length === 0
              ? 'Nobody who is booked lacks a release.'
              : 'They have no release for the whole project.'
          }
        >
          <Text size="sm">{unsigned.map(({ name, role }) => (role ? `${name} (${role})` : name)).join(', ')}</Text>
        </Section>
      </SimpleGrid>
      <DayOutOfDays />
      <Section
        title="Scenes by day"
        about={days.length === 0 ? 'Add days, then schedule scenes on them under Schedule.' : undefined}
      >
        <Table className="stacked" tabularNums>
          <Table.Tbody>
            {days.map(({ day, strips, pageEighths }) => (
              <Table.Tr key={day.id}>
                <Table.Td data-line="first" style={{ whiteSpace: 'nowrap' }}>
                  <Anchor component={Link} href={`/shoots/${day.id}/schedule`} inherit fw={600}>
                    {projectDayName(day)}
                  </Anchor>
                </Table.Td>
                <Table.Td>
                  <Group gap={4}>
                    {day.off ? 'Called off' : strips.length === 0 && 'No scenes yet'}
                    {strips.map(({ key, scene }) => (
                      <span key={key} style={{ ...STRIP, background: colourOfScene(scene) }}>
                        <b>{sceneName(scene)}</b> {scene.setting} {scene.timeOfDay}
                      </span>
                    ))}
                  </Group>
                </Table.Td>
                <Table.Td c="dimmed" align="right" style={{ whiteSpace: 'nowrap' }}>
                  {sceneCountText({ scenes: strips.length, pageEighths })}
                </Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Section>
    </Stack>
  );
}
