import { Button, type ButtonProps } from '@mantine/core';
import type { Api } from '@shootday/client';
import { saveFile } from '@shootday/client/browser';
import { useClient, useTask } from '@shootday/client/react';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { attempt } from '../sync/use-act';

interface DownloadButtonProps extends ButtonProps {
  fileName: string;
  'aria-label'?: string;
  from(api: Api): Promise<Uint8Array<ArrayBuffer>>;
}

/** Saves a file that the server makes, once the server has all that was done here. */
export function DownloadButton({ fileName, from, ...props }: DownloadButtonProps): ReactNode {
  const client = useClient();
  const { busy, run } = useTask();
  async function download(): Promise<void> {
    await client.flush();
    saveFile(new File([await from(client.api)], fileName));
  }
  return (
    <Button
      variant="default"
      size="xs"
      leftSection={<Download size={14} />}
      loading={busy}
      onClick={() => run(() => attempt(download))}
      {...props}
    />
  );
}
