import { useClient } from '@shootday/client/react';
import { BUDGET_TEXT, bytesOfDataUri, type DocumentRef, PDF } from '@shootday/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StoredImage } from '../files/stored-image';
import { Button } from '../kit';
import { presentFile } from '../platform/pdf';
import { useAttempt } from '../sync/take-back';

export function Receipt({ file }: { file: DocumentRef }): ReactNode {
  const { files } = useClient();
  const attempt = useAttempt();
  const { contentType } = file;
  if (contentType !== PDF)
    return (
      <StoredImage
        file={{ ...file, contentType }}
        label={BUDGET_TEXT.receipt}
        style={{ width: '100%', aspectRatio: 1 }}
      />
    );
  const share = async (): Promise<void> => presentFile(bytesOfDataUri(await files.uri(file)), 'Invoice.pdf', 'share');
  return <Button icon={FileText} label="Open the invoice" onPress={() => attempt(share)} />;
}
