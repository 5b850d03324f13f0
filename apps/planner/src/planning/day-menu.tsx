import { Menu } from '@mantine/core';
import { useNow, useShoots } from '@shootday/client/react';
import { dayLabel, formatDate, isOpenDay, line, sectionOf, sortBy } from '@shootday/core';
import { CalendarArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { ToolButton } from '../kit/tool-button';

interface DayMenuProps {
  label: string;
  /** Its days come first. */
  projectId: string | undefined;
  /** It offers no other project's days. */
  ownOnly?: boolean;
  exceptId?: string;
  disabled: boolean;
  onChoose(shootId: string): void;
  /** Choices above the days. */
  children?: ReactNode;
}

function DayItems({ projectId, ownOnly, exceptId, onChoose }: Omit<DayMenuProps, 'label' | 'disabled'>): ReactNode {
  const now = useNow();
  const open = useShoots().filter(
    (shoot) => shoot.id !== exceptId && isOpenDay(shoot) && (!ownOnly || shoot.projectId === projectId),
  );
  const days = sortBy(
    open,
    (shoot) => (shoot.projectId === projectId ? 0 : 1),
    (shoot) => (sectionOf(shoot, now) === 'Earlier' ? 1 : 0),
    (shoot) => shoot.date,
  );
  if (days.length === 0) return <Menu.Item disabled>No other day is open</Menu.Item>;
  return days.map((shoot) => (
    <Menu.Item key={shoot.id} onClick={() => onChoose(shoot.id)}>
      {line(formatDate(shoot.date, 'short'), shoot.title, dayLabel(shoot))}
    </Menu.Item>
  ));
}

/** A choice among the days that can still take work. */
export function DayMenu({ label, disabled, children, ...choice }: DayMenuProps): ReactNode {
  return (
    <Menu position="bottom-start" shadow="md">
      <Menu.Target>
        <ToolButton icon={CalendarArrowUp} disabled={disabled}>
          {label}
        </ToolButton>
      </Menu.Target>
      <Menu.Dropdown mah="60vh" style={{ overflow: 'auto' }}>
        {children}
        <DayItems {...choice} />
      </Menu.Dropdown>
    </Menu>
  );
}
