import { Button, Stack, Tabs, Text } from '@mantine/core';
import { useShoots } from '@shootday/client/react';
import { type Project, projectSpan, shootsOfProject, unscheduledPile } from '@shootday/core';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { Page } from '../kit/page';
import { SavedInput } from '../kit/saved-input';
import { useLoadedWorkspace } from '../members/workspace-context';
import { NewShootButton } from '../shoots/new-shoot-form';
import { useAct, useDispatch } from '../sync/use-act';
import { Calendar } from './calendar';
import { PileGrid } from './pile-grid';
import { ProjectDays } from './project-days';

export function ProjectPage({ project: { id, name }, view = 'days' }: { project: Project; view?: string }): ReactNode {
  const act = useAct();
  const dispatch = useDispatch();
  const [, navigate] = useLocation();
  const shoots = shootsOfProject(useShoots(), id);
  const pile = unscheduledPile(useLoadedWorkspace(), id);
  return (
    <Page title={name} about={projectSpan(shoots)} actions={<NewShootButton projectId={id} />}>
      <Tabs value={view} keepMounted={false} onChange={(chosen) => navigate(`/projects/${id}/${chosen}`)}>
        <Tabs.List mb="md">
          <Tabs.Tab value="days">Days</Tabs.Tab>
          <Tabs.Tab value="calendar">Calendar</Tabs.Tab>
          <Tabs.Tab value="unscheduled">Unscheduled ({pile.length})</Tabs.Tab>
          <Tabs.Tab value="details">Details</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="days">
          {shoots.length > 0 ? (
            <ProjectDays shoots={shoots} />
          ) : (
            <Text c="dimmed">Add a day, or choose this project in the Details of a shoot that you already have.</Text>
          )}
        </Tabs.Panel>
        <Tabs.Panel value="calendar">
          <Calendar shoots={shoots} />
        </Tabs.Panel>
        <Tabs.Panel value="unscheduled">
          <PileGrid projectId={id} />
        </Tabs.Panel>
        <Tabs.Panel value="details">
          <Stack maw={520}>
            <SavedInput
              label="Name"
              recordId={id}
              value={name}
              onSave={(text) => dispatch('project.edit', { id, set: { name: text } })}
            />
            <Button variant="light" color="red" mr="auto" onClick={() => act('project.remove', { id })}>
              Remove the project and keep its days
            </Button>
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
