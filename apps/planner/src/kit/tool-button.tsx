import { Button, type ButtonProps, type ElementProps } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import type { LucideIcon } from 'lucide-react';
import { memo, type ReactNode } from 'react';

interface ToolButtonProps extends ButtonProps, ElementProps<'button', keyof ButtonProps> {
  icon: LucideIcon;
}

const KeptButton = memo(function KeptButton({ icon: Icon, ...props }: ToolButtonProps): ReactNode {
  return <Button variant="default" size="xs" px={10} leftSection={<Icon size={14} />} {...props} />;
});

/** A small button for a toolbar. A new `onClick` alone, as at each move of a grid's cursor, does not redraw it. */
export function ToolButton({ onClick, ...props }: ToolButtonProps): ReactNode {
  return <KeptButton {...props} onClick={useCallbackRef(onClick)} />;
}
