import { Box, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { callsheetPdfUrl } from '@shootday/client';
import { useClient, useFileUri, useLive, useProject, useShoots } from '@shootday/client/react';
import {
  CALLSHEET_COPY_LABELS,
  CallsheetCopy,
  castStatuses,
  currentRevision,
  type Day,
  nextShootDay,
} from '@shootday/core';
import { callsheetPaperwork, callsheetTitle, fileName, printable } from '@shootday/documents';
import ky from 'ky';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { DownloadButton } from '../files/download-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';

const PAPER_PIXELS = { letter: 816, a4: 794 };

function useNextDay({ shoot }: Day): Day | undefined {
  const client = useClient();
  const id = nextShootDay(useShoots(), shoot)?.id;
  useEffect(() => (id ? client.watch(id) : undefined), [client, id]);
  return useLive(() => (id ? client.day(id) : undefined));
}

function Page({ copy }: { copy: CallsheetCopy }): ReactNode {
  const day = useDeferredValue(useDay());
  const { settings } = useLoadedWorkspace();
  const nextDay = useNextDay(day);
  const project = useProject(day.shoot.projectId);
  const logo = useFileUri(settings.logo);
  const paperwork = useMemo(
    () =>
      callsheetPaperwork({
        settings,
        day,
        nextDay,
        logo,
        copy,
        revision: currentRevision(day),
        statuses: castStatuses(day, project),
      }),
    [settings, day, nextDay, logo, copy, project],
  );
  // The frame loads once and its body is swapped, so that an edit neither flashes nor loses the scroll position.
  const [body, setBody] = useState<HTMLElement>();
  useEffect(() => {
    if (body) body.innerHTML = paperwork.body;
    for (const link of body?.querySelectorAll('a') ?? []) link.target = '_blank';
  }, [body, paperwork.body]);

  const { ref, width, height } = useElementSize();
  const paper = PAPER_PIXELS[settings.paper];
  const scale = width / paper || 1;
  return (
    <Box
      ref={ref}
      flex={1}
      mih={{ base: '125vw', md: 0 }}
      pos="relative"
      style={{ overflow: 'hidden', boxShadow: 'var(--mantine-shadow-md)' }}
    >
      <iframe
        title="Callsheet preview"
        srcDoc={printable({ ...paperwork, title: 'Callsheet preview', body: '' })}
        onLoad={({ currentTarget }) => setBody(currentTarget.contentDocument?.body)}
        style={{ position: 'absolute', border: 0, width: paper, height: height / scale, scale, transformOrigin: '0 0' }}
      />
    </Box>
  );
}

function PdfButton({ copy }: { copy: CallsheetCopy }): ReactNode {
  const client = useClient();
  const day = useDay();
  async function fetchPdf(): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(
      await ky(await callsheetPdfUrl(client, day.shoot.id, copy), { timeout: false }).arrayBuffer(),
    );
  }
  return (
    <DownloadButton fileName={fileName(callsheetTitle(day.shoot, currentRevision(day), copy), 'pdf')} from={fetchPdf}>
      PDF
    </DownloadButton>
  );
}

/** The sheet as it will print, following every edit. */
export function Preview(): ReactNode {
  const [copy, setCopy] = useState<CallsheetCopy>('crew');
  return (
    <Stack flex={1} miw={0} maw={1100} gap="xs" p="sm" bg="var(--panel)" bdrs="md">
      <Group gap="xs">
        <SegmentedControl
          size="xs"
          aria-label="Which copy"
          value={copy}
          onChange={setCopy}
          data={CallsheetCopy.options.map((value) => ({ value, label: CALLSHEET_COPY_LABELS[value] }))}
        />
        <Text size="xs" c="dimmed" flex={1} visibleFrom="sm">
          {copy === 'client' && 'It goes to anyone whose department is Client or Agency.'}
        </Text>
        <PdfButton copy={copy} />
      </Group>
      <Page copy={copy} />
    </Stack>
  );
}
