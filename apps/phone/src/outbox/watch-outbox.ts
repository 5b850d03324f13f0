import type { Client } from '@shootday/client';
import type { Notifier } from '../platform/notifier';

export function watchOutbox(_client: Client, _notifier: Notifier): () => void {
  return () => undefined;
}
