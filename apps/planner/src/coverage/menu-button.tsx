import { Button, Menu } from '@mantine/core';
import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';

interface MenuButtonProps {
  label: string;
  variant?: 'default' | 'filled';
  disabled?: boolean;
  children: ReactNode;
}

export function MenuButton({ label, variant = 'default', disabled, children }: MenuButtonProps): ReactNode {
  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <Button variant={variant} disabled={disabled} rightSection={<ChevronDown size={16} aria-hidden />}>
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown mah="60vh" style={{ overflowY: 'auto' }}>
        {children}
      </Menu.Dropdown>
    </Menu>
  );
}
