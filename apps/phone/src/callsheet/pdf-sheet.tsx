import { type Client, callsheetPdfUrl } from '@shootday/client';
import { useClient, useTask } from '@shootday/client/react';
import { currentRevision, type Day, nextShootDay } from '@shootday/core';
import { callsheetPaperwork, callsheetTitle } from '@shootday/documents';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Callout, Sheet, Stack } from '../kit';
import { type PdfUse, presentPaperwork, presentPdf } from '../platform/pdf';
import { useDay } from '../shoots/shoot-context';

/** The server's PDF, or with no signal, the same template printed here. */
async function presentCallsheet(client: Client, day: Day, use: PdfUse): Promise<void> {
  const revision = currentRevision(day);
  const url = client.connection === 'online' && (await callsheetPdfUrl(client, day.shoot.id).catch(() => undefined));
  if (url) return presentPdf(url, callsheetTitle(day.shoot, revision), use);

  const settings = client.workspace()?.settings;
  if (!settings) throw new Error('This phone has not fetched the workspace yet. Try again with signal.');
  const logo = settings.logo && (await client.files.uri(settings.logo).catch(() => undefined));
  const next = nextShootDay(client.shoots(), day.shoot);
  return presentPaperwork(
    callsheetPaperwork({ settings, day, revision, logo, nextDay: next && client.day(next.id) }),
    use,
  );
}

export function PdfSheet(): ReactNode {
  const client = useClient();
  const day = useDay();
  const view = useTask();
  const share = useTask();
  const revision = currentRevision(day);
  return (
    <Sheet
      title="Callsheet PDF"
      detail={revision ? `Revision ${revision.number}` : 'A draft: it has not been sent like this.'}
    >
      <Stack padded>
        <Callout colour="red">{view.error ?? share.error}</Callout>
        <ButtonRow>
          <Button
            grow
            icon={Eye}
            label="View"
            busy={view.busy}
            onPress={() => view.run(() => presentCallsheet(client, day, 'view'))}
          />
          <Button
            grow
            icon={Share}
            label="Share"
            busy={share.busy}
            onPress={() => share.run(() => presentCallsheet(client, day, 'share'))}
          />
        </ButtonRow>
      </Stack>
    </Sheet>
  );
}
