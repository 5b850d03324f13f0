import type { Signer } from '@shootday/core';
import type { Store } from '../store/store';

const BUCKET = 'signing-drafts';

/** A release form as it is being filled in. Its images are data URIs. */
export interface SigningDraft extends Signer {
  id: string;
  shootId: string;
  begunAt?: number;
  /** It was begun from a pending release. */
  wasPending?: boolean;
  /** The releases that its shoot had by then, which a namesake may have signed. */
  signedBefore?: string[];
  step: 'details' | 'terms' | 'signature';
  /** The crew said that this is a minor, and the signer cannot say otherwise. */
  minorFixed: boolean;
  /** The terms that are being shown. They do not change under the reader. */
  terms?: string;
  consent?: boolean;
  signature?: string;
  guardianSignature?: string;
  photo?: string;
}

export function saveDraft(store: Store, draft: SigningDraft): Promise<void> {
  return store.transact((tx) => tx.put(BUCKET, draft.id, draft));
}

export function loadDrafts(store: Store): Promise<SigningDraft[]> {
  return store.transact((tx) => tx.list(BUCKET));
}

/** One draft, or all. */
export function discardDrafts(store: Store, id?: string): Promise<void> {
  return store.transact((tx) => (id ? tx.delete(BUCKET, id) : tx.clear(BUCKET)));
}
