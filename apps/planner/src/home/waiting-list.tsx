import { Text } from '@mantine/core';
import { useClient, useLive, useNow } from '@shootday/client/react';
import { type Day, groupBy, line, projectDayName, standsAlone, waitingOnDay, waitingOnProject } from '@shootday/core';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useLiveList } from '../planning/use-days';
import styles from './home.module.css';

/** What waits for this member on these days, and in their projects. */
export function WaitingList({ days }: { days: readonly Day[] }): ReactNode {
  const client = useClient();
  const workspace = useLoadedWorkspace();
  const role = useLive(({ actor }) => actor.role);
  const now = useNow();
  const byProject = groupBy(days, ({ shoot }) => shoot.projectId);
  const projects = useLiveList(() => [...byProject.keys()].flatMap((id) => client.project(id) ?? []));
  const items = [
    ...days.flatMap((day) => {
      const { id, title, projectId } = day.shoot;
      const place = { base: `/shoots/${id}`, where: line(title, projectDayName(day.shoot)) };
      return waitingOnDay(day, client.project(projectId), role, now).map((item) => ({ ...item, ...place }));
    }),
    ...projects.flatMap((project) => {
      const { id } = project.details;
      const only = byProject.get(id)?.find(({ shoot }) => standsAlone(shoot));
      const place = {
        base: only ? `/shoots/${only.shoot.id}` : `/projects/${id}`,
        where: workspace.projects.get(id)?.name,
      };
      return waitingOnProject(project, role, now).map((item) => ({ ...item, ...place }));
    }),
  ];
  if (items.length === 0) return null;
  return (
    <Section title="Needs you">
      <div>
        {[...new Map(items.map((item) => [item.base + item.text, item]))].map(([key, { base, view, text, where }]) => (
          <Link key={key} href={`${base}/${view}`} className={`${styles.row} ${styles.waiting}`}>
            <Text span fw={600} size="sm" flex="1 1 260px">
              {text}
            </Text>
            <Text span size="sm" c="dimmed">
              {where} <ChevronRight size={14} style={{ verticalAlign: -2 }} />
            </Text>
          </Link>
        ))}
      </div>
    </Section>
  );
}
