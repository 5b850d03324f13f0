import { Button } from '@mantine/core';
import { saveFile } from '@shootday/client/browser';
import { useClient } from '@shootday/client/react';
import { BUDGET_TEXT, bytesOfDataUri, DocumentRef, PDF } from '@shootday/core';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { attempt } from '../sync/use-act';
import { FileField } from './file-field';
import { addDocument } from './image-field';
import { StoredImage } from './stored-image';

/** A photo shows. A PDF is saved, to open in the person's own viewer. */
export function Receipt({ file }: { file: DocumentRef }): ReactNode {
  const { files } = useClient();
  const { contentType } = file;
  if (contentType !== PDF)
    return (
      <StoredImage file={{ ...file, contentType }} label={BUDGET_TEXT.receipt} style={{ width: '100%', height: 280 }} />
    );
  const save = async (): Promise<void> =>
    saveFile(new File([bytesOfDataUri(await files.uri(file))], 'Invoice.pdf', { type: PDF }));
  return (
    <Button variant="default" leftSection={<Download size={14} />} onClick={() => attempt(save)}>
      The PDF
    </Button>
  );
}

export function ReceiptField({
  file,
  onChange,
}: {
  file: DocumentRef | undefined;
  onChange(file: DocumentRef | undefined): void;
}): ReactNode {
  const { files } = useClient();
  return (
    <FileField
      label="Receipt or invoice"
      prompt="Choose a PDF or an image"
      types={DocumentRef.shape.contentType.options}
      onChange={async (chosen) => onChange(chosen && (await addDocument(files, chosen)))}
    >
      {file && <Receipt file={file} />}
    </FileField>
  );
}
