import { Button, FileButton, Modal, Paper, Progress, Stack, Text, Textarea } from '@mantine/core';
import type { ImportChoices, SheetKind, Table } from '@shootday/formats';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Problem } from '../kit/problem';
import type { LiveSheet } from '../planning/use-sheet';
import { ImportPreview } from './import-preview';
import { useFileReader } from './use-file-reader';

const USUAL = 'A spreadsheet (XLSX, XLS, ODS or CSV), a PDF or a Word file';
const FORMATS: Partial<Record<SheetKind, string>> = {
  crew: `${USUAL}, or contacts as vCard`,
  schedule: `${USUAL}. A whole script is best imported under the project’s Scenes`,
  script: 'A screenplay as PDF, Final Draft, Fountain or Word, or a breakdown as a spreadsheet',
};
const PASTED = 'pasted text';

interface Source {
  name: string;
  tables: Table[];
  file?: File;
  decided?: ImportChoices;
}

interface ImportDialogProps {
  title: string;
  live: LiveSheet;
  pasted?: string[][];
  onClose(): void;
}

export default function ImportDialog({ title, live, pasted, onClose }: ImportDialogProps): ReactNode {
  const [source, setSource] = useState<Source | undefined>(pasted && { name: PASTED, tables: [{ rows: pasted }] });
  const [opener] = useState(document.activeElement);
  const { progress, error, read, cancel } = useFileReader();

  function load(file: File | null | undefined, decided?: ImportChoices): void {
    if (file)
      read({ file, kind: live.sheet.kind, charset: decided?.charset }, (tables) =>
        setSource({ name: file.name, tables, file, decided }),
      );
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
      {progress !== undefined ? (
        <Stack align="end">
          <Progress.Root w="100%">
            <Progress.Section aria-label="Reading the file" value={progress * 100 || 100} animated={!progress} />
          </Progress.Root>
          <Button variant="default" autoFocus onClick={cancel}>
            Cancel
          </Button>
        </Stack>
      ) : source ? (
        <ImportPreview
          {...source}
          live={live}
          onCharset={(decided) => {
            setSource(undefined);
            load(source.file, decided);
          }}
          onBack={() => setSource(undefined)}
          onDone={close}
        />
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
              <FileButton onChange={(file) => load(file)} inputProps={{ 'aria-label': 'File to import' }}>
                {(props) => (
                  <Button data-autofocus {...props}>
                    Choose a file
                  </Button>
                )}
              </FileButton>
              <Text size="sm" c="dimmed" ta="center">
                Or drop it here. {FORMATS[live.sheet.kind] ?? USUAL}.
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
