import { useClient } from '@shootday/client/react';
import { type FileRef, Refusal, type Release } from '@shootday/core';
import { releasePaperwork, releaseTitle } from '@shootday/documents';
import { type PdfUse, presentPaperwork, presentPdf } from '../platform/pdf';
import { useFromDay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';

/** Shows or shares the sealed PDF. Until there is one, or with no signal, the phone makes its own from the same template. */
export function usePresentRelease(): (release: Release, use: PdfUse) => Promise<boolean> {
  const client = useClient();
  const shoot = useFromDay((day) => day.shoot);
  const attempt = useAttempt();

  async function imageOf(file: FileRef | undefined): Promise<string | undefined> {
    return (
      file &&
      client.files.uri(file).catch(() => {
        throw new Refusal(
          'unavailable',
          'It was signed on another phone. Both need a connection before it can be shared from this one.',
        );
      })
    );
  }

  return (release, use) =>
    attempt(async () => {
      const settings = client.workspace()?.settings;
      if (!settings || (release.pdfKey && client.connection === 'online'))
        return presentPdf(
          await client.api.signedUrl(`shoots/${shoot.id}/releases/${release.id}/pdf`),
          releaseTitle(shoot, release),
          use,
        );
      const images = {
        signature: await imageOf(release.signature),
        guardianSignature: await imageOf(release.guardianSignature),
        photo: await imageOf(release.photo).catch(() => undefined),
      };
      return presentPaperwork(releasePaperwork(settings, shoot, release, images), use);
    });
}
