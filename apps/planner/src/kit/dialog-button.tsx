import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';

interface DialogButtonProps extends ButtonProps, Pick<ConfirmDialogProps, 'title' | 'confirm' | 'onConfirm'> {
  label: string;
  'aria-label'?: string;
}

/** A button that asks before it acts. */
export function DialogButton({ label, title, confirm, onConfirm, children, ...button }: DialogButtonProps): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" size="xs" onClick={open} {...button}>
        {label}
      </Button>
      <ConfirmDialog {...{ opened, title, confirm, onConfirm }} color={button.color} onClose={close}>
        {children}
      </ConfirmDialog>
    </>
  );
}
