import { Button, Menu, RingProgress, Text } from '@mantine/core';
import { useAfterPaint, useProject, useSituation } from '@shootday/client/react';
import { type ChecklistItem, dayChecklist } from '@shootday/core';
import { ArrowRight, Circle, CircleCheck } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { Link } from 'wouter';
import { useDay } from '../shoots/day-context';

/** Empty once the day has begun, or is called off. */
function useChecklist(): ChecklistItem[] {
  const day = useDay();
  const { status, calledOff, projectId } = day.shoot;
  const seen = useSituation(day);
  const project = useAfterPaint(useProject(projectId));
  return useMemo(
    () => (seen && status === 'planned' && !calledOff ? dayChecklist(seen.situation.day, seen.outlook, project) : []),
    [seen, project, status, calledOff],
  );
}

/** How ready the day is. Each line leads to where it is done. */
export function ChecklistMenu(): ReactNode {
  const { id } = useDay().shoot;
  const items = useChecklist();
  if (items.length === 0) return null;
  const left = items.filter(({ todo }) => todo).length;
  const ring = [{ value: 100 - (100 * left) / items.length, color: 'green.5' }];
  return (
    <Menu
      position="bottom-end"
      shadow="md"
      width={320}
      middlewares={{ flip: true, shift: { crossAxis: true, limiter: undefined } }}
    >
      <Menu.Target>
        <Button
          variant="default"
          flex="none"
          miw={108}
          px="xs"
          leftSection={<RingProgress size={26} thickness={3} sections={ring} aria-hidden />}
        >
          {left > 0 ? `${left} to do` : 'Ready'}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Before the day. None of it stops you from shooting.</Menu.Label>
        {items.map(({ title, view, todo }) => (
          <Menu.Item
            key={title}
            component={Link}
            href={`/shoots/${id}/${view}`}
            c={todo ? undefined : 'dimmed'}
            leftSection={
              todo ? (
                <Circle size={16} />
              ) : (
                <CircleCheck size={16} color="var(--mantine-color-green-text)" role="img" aria-label="Done:" />
              )
            }
          >
            {todo ?? title}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

/** The first thing left to do in another view. It is quiet while this view is empty, or where there is no view. */
export function NextStepButton({ from }: { from?: string }): ReactNode {
  const { id } = useDay().shoot;
  const items = useChecklist();
  const left = items.filter(({ todo }) => todo);
  const here = left.filter(({ view }) => view === from);
  // Someone who leaves a detail blank is led on, and not back and forth between two views.
  const order = [...new Set(items.map(({ view }) => view))];
  const later = order.slice(order.indexOf(from ?? '') + 1).flatMap((view) => left.filter((item) => item.view === view));
  const next = (from && later[0]) || left.find(({ view }) => view !== from);
  if (!next) return null;
  return (
    <Button
      component={Link}
      href={`/shoots/${id}/${next.view}`}
      size="xs"
      maw={from ? 380 : '100%'}
      visibleFrom="sm"
      variant={from ? (here.some(({ isEmpty }) => isEmpty) ? 'default' : 'filled') : 'subtle'}
      rightSection={<ArrowRight size={14} />}
    >
      <Text span inherit truncate lh="sm">
        Next: {next.todo}
      </Text>
    </Button>
  );
}
