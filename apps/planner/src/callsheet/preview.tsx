import { Box } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { useClient, useFileUri, useLive, useShoots } from '@shootday/client/react';
import { currentRevision, type Day, nextShootDay } from '@shootday/core';
import { callsheetPaperwork, printable } from '@shootday/documents';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';

const PAPER_PIXELS = { letter: 816, a4: 794 };

function useNextDay({ shoot }: Day): Day | undefined {
  const client = useClient();
  const id = nextShootDay(useShoots(), shoot)?.id;
  useEffect(() => (id ? client.watch(id) : undefined), [client, id]);
  return useLive(() => (id ? client.day(id) : undefined));
}

/** The sheet as it will print, following every edit. */
export function Preview(): ReactNode {
  const day = useDeferredValue(useDay());
  const { settings } = useLoadedWorkspace();
  const nextDay = useNextDay(day);
  const logo = useFileUri(settings.logo);
  const paperwork = useMemo(
    () => callsheetPaperwork({ settings, day, nextDay, logo, revision: currentRevision(day) }),
    [settings, day, nextDay, logo],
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
      miw={0}
      maw={1100}
      mih={{ base: '125vw', md: 0 }}
      pos="relative"
      bd="1px solid var(--mantine-color-default-border)"
      style={{ overflow: 'hidden' }}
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
