import { Button, Group, Modal, Stack } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { Problem } from './problem';

export interface ConfirmDialogProps {
  opened: boolean;
  title: string;
  /** The dialog's own button. Without one, it only shows something. */
  confirm?: string;
  color?: string;
  children?: ReactNode;
  /** If it throws, the dialog stays and says why. If it gives `false`, the dialog's form has already said so. */
  onConfirm?(): unknown;
  onClose(): void;
}

/** Asks before acting: for money, mail and what cannot be undone. */
export function ConfirmDialog({
  confirm,
  color,
  children,
  onConfirm,
  onClose,
  ...modal
}: ConfirmDialogProps): ReactNode {
  const { busy, error, run } = useTask();
  const close = (): Promise<void> => run(onClose);
  return (
    <Modal {...modal} closeOnClickOutside={!confirm} onClose={close}>
      <form
        noValidate
        aria-busy={busy}
        onSubmit={(event) => {
          event.preventDefault();
          void run(async () => (await onConfirm?.()) === false || onClose());
        }}
      >
        <Stack>
          {children}
          <Problem>{error}</Problem>
          {confirm && (
            <Group justify="end">
              <Button variant="default" onClick={close}>
                Cancel
              </Button>
              <Button type="submit" color={color} loading={busy}>
                {confirm}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Modal>
  );
}
