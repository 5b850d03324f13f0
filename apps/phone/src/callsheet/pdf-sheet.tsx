import { type Client, callsheetPdfUrl } from '@shootday/client';
import { useClient, useTask } from '@shootday/client/react';
import {
  CALLSHEET_COPY_LABELS,
  type CallsheetCopy,
  castStatuses,
  currentRevision,
  type Day,
  nextShootDay,
} from '@shootday/core';
import { callsheetPaperwork, callsheetTitle } from '@shootday/documents';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow, Callout, Choice, Sheet, Stack } from '../kit';
import { type PdfUse, presentPaperwork, presentPdf } from '../platform/pdf';
import { useDay } from '../shoots/shoot-context';

/** The server's PDF, or with no signal, the same template printed here. */
async function presentCallsheet(client: Client, day: Day, copy: CallsheetCopy, use: PdfUse): Promise<void> {
  const revision = currentRevision(day);
  const url =
    client.connection === 'online' && (await callsheetPdfUrl(client, day.shoot.id, copy).catch(() => undefined));
  if (url) return presentPdf(url, callsheetTitle(day.shoot, revision, copy), use);

  const settings = client.workspace()?.settings;
  if (!settings) throw new Error('This phone has not fetched the workspace yet. Try again with signal.');
  const logo = settings.logo && (await client.files.uri(settings.logo).catch(() => undefined));
  const next = nextShootDay(client.shoots(), day.shoot);
  const { projectId } = day.shoot;
  const statuses = castStatuses(day, projectId ? client.project(projectId) : undefined);
  return presentPaperwork(
    callsheetPaperwork({ settings, day, revision, logo, copy, statuses, nextDay: next && client.day(next.id) }),
    use,
  );
}

export function PdfSheet(): ReactNode {
  const client = useClient();
  const day = useDay();
  const [copy, setCopy] = useState<CallsheetCopy>('crew');
  const view = useTask();
  const share = useTask();
  const revision = currentRevision(day);
  return (
    <Sheet
      title="Callsheet PDF"
      detail={revision ? `Revision ${revision.number}` : 'A draft: it has not been sent like this.'}
    >
      <Stack padded>
        <Choice<CallsheetCopy> label="Which copy" value={copy} onChange={setCopy} options={CALLSHEET_COPY_LABELS} />
        <Callout colour="red">{view.error ?? share.error}</Callout>
        <ButtonRow>
          <Button
            grow
            icon={Eye}
            label="View"
            busy={view.busy}
            onPress={() => view.run(() => presentCallsheet(client, day, copy, 'view'))}
          />
          <Button
            grow
            icon={Share}
            label="Share"
            busy={share.busy}
            onPress={() => share.run(() => presentCallsheet(client, day, copy, 'share'))}
          />
        </ButtonRow>
      </Stack>
    </Sheet>
  );
}
