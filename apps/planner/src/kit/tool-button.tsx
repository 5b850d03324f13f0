import { Button, type ButtonProps, type ElementProps } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface ToolButtonProps extends ButtonProps, ElementProps<'button', keyof ButtonProps> {
  icon: LucideIcon;
}

/** A small button for a toolbar. */
export function ToolButton({ icon: Icon, ...props }: ToolButtonProps): ReactNode {
  return <Button variant="default" size="xs" px={10} leftSection={<Icon size={14} />} {...props} />;
}
