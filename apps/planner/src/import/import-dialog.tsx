import { Button, FileButton, Modal, Paper, Stack, Text, Textarea } from '@mantine/core';
import { useTask } from '@shootday/client/react';
import { checkFileSize, openFile, type SheetKind, type Table } from '@shootday/formats';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Problem } from '../kit/problem';
import type { LiveSheet } from '../planning/use-sheet';
import { ImportPreview } from './import-preview';

const SPREADSHEETS = 'Excel (XLSX), CSV or TSV';
const FORMATS: Partial<Record<SheetKind, string>> = {
  crew: `${SPREADSHEETS}, or contacts as vCard`,
  schedule: `${SPREADSHEETS}, or a Fountain or Final Draft screenplay. A whole script is best imported under Unscheduled`,
  script: `A Fountain or Final Draft screenplay, or a breakdown as ${SPREADSHEETS}`,
};
const PASTED = 'pasted text';

interface ImportDialogProps {
  title: string;
  live: LiveSheet;
  pasted?: string[][];
  onClose(): void;
}

export default function ImportDialog({ title, live, pasted, onClose }: ImportDialogProps): ReactNode {
  const [source, setSource] = useState<{ name: string; tables: Table[] } | undefined>(
    pasted && { name: PASTED, tables: [{ rows: pasted }] },
  );
  const [opener] = useState(document.activeElement);
  const { busy, error, run } = useTask();

  function load(file: File | null | undefined): void {
    if (!file) return;
    void run(async () => {
      checkFileSize(file.size);
      setSource({ name: file.name, tables: await openFile(new Uint8Array(await file.arrayBuffer()), live.sheet.kind) });
    });
  }
  function close(): void {
    onClose();
    if (opener instanceof HTMLElement) opener.focus();
  }

  return (
    <Modal
      opened
      onClose={close}
      closeOnClickOutside={false}
      size={source ? 1400 : 'lg'}
      yOffset="4dvh"
      title={source ? `Import ${source.name} into ${title}` : `Import into ${title}`}
    >
      {source ? (
        <ImportPreview {...source} live={live} onBack={() => setSource(undefined)} onDone={close} />
      ) : (
        <Stack
          onDragOver={(event) => event.preventDefault()}
          onDrop={(event) => {
            event.preventDefault();
            load(event.dataTransfer.files[0]);
          }}
        >
          <Paper withBorder p="xl" bg="var(--panel)" style={{ borderStyle: 'dashed' }}>
            <Stack align="center" gap="xs">
              <FileSpreadsheet size={32} />
              <FileButton onChange={load} inputProps={{ 'aria-label': 'File to import' }}>
                {(props) => (
                  <Button data-autofocus loading={busy} {...props}>
                    Choose a file
                  </Button>
                )}
              </FileButton>
              <Text size="sm" c="dimmed" ta="center">
                Or drop it here. {FORMATS[live.sheet.kind] ?? SPREADSHEETS}.
              </Text>
            </Stack>
          </Paper>
          <Textarea
            label="Or paste cells, or a list from a mail or a note"
            value=""
            onChange={({ target }) => load(new File([target.value], PASTED))}
          />
          <Problem>{error}</Problem>
          <Text size="sm" c="dimmed">
            You see a preview first. Rows that are already here are updated, not added again.
          </Text>
        </Stack>
      )}
    </Modal>
  );
}
