import { Button, type ButtonProps, Group, Modal, Stack } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import { type ReactNode, useState } from 'react';
import { Problem } from './problem';

interface DialogButtonProps extends ButtonProps {
  label: string;
  'aria-label'?: string;
  title: string;
  /** The dialog's own button. Without one, it only shows something. */
  confirm?: string;
  /** If it throws, the dialog stays and says why. If it gives `false`, the dialog's form has already said so. */
  onConfirm?(): unknown;
}

/** A button that asks before it acts: for money, mail and what cannot be undone. */
export function DialogButton({ label, title, confirm, onConfirm, children, ...button }: DialogButtonProps): ReactNode {
  const [opened, setOpened] = useState(false);
  const { busy, error, run } = useTask();
  const close = (): Promise<void> => run(() => setOpened(false));
  return (
    <>
      <Button variant="default" size="xs" onClick={() => setOpened(true)} {...button}>
        {label}
      </Button>
      <Modal opened={opened} title={title} closeOnClickOutside={!confirm} onClose={close}>
        <form
          noValidate
          onSubmit={(event) => {
            event.preventDefault();
            void run(async () => setOpened((await onConfirm?.()) === false));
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
                <Button type="submit" color={button.color} loading={busy}>
                  {confirm}
                </Button>
              </Group>
            )}
          </Stack>
        </form>
      </Modal>
    </>
  );
}
