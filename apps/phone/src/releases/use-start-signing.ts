import { loadDrafts, saveDraft } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { knownSigner, type Signer } from '@shootday/core';
import { useSheets, useShowToast } from '../kit';
import { useGo } from '../navigation/use-go';
import { useDay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';

/** A pending release, or someone who has none yet. */
export type Wanted = Partial<Signer> & { id?: string };

/** Opens the form that the phone is handed over with. A half-finished one for the same person goes on where it was. */
export function useStartSigning(): (wanted: Wanted) => Promise<boolean> {
  const client = useClient();
  const day = useDay();
  const go = useGo();
  const sheets = useSheets();
  const showToast = useShowToast();
  const attempt = useAttempt();
  return ({ id = client.newId(), ...wanted }) =>
    attempt(async () => {
      const signer = knownSigner(day, wanted);
      const begun = (await loadDrafts(client.store)).find(
        (draft) => draft.id === id || (signer.bookingId && draft.bookingId === signer.bookingId),
      );
      if (!begun)
        await saveDraft(client.store, {
          ...signer,
          id,
          shootId: day.shoot.id,
          minorFixed: signer.isMinor,
          begunAt: client.now(),
          wasPending: day.releases.get(id) !== undefined,
          signedBefore: day.releases.where('status', 'signed').map((release) => release.id),
          step: 'details',
        });
      sheets.close();
      // The toast may offer Undo, which the signer must not reach.
      showToast(undefined);
      go('Signing', { releaseId: begun?.id ?? id });
    });
}
