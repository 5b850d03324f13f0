import type { Alert, AlertChange, PhoneMessage, PushTarget } from '@shootday/core';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The system's notifications. They are always silent, and nothing in the app depends on their arriving. */
export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  raise(message: PhoneMessage): Promise<void>;
  /** Where the system can deliver a message later, with the app closed. */
  later?: {
    schedule(alert: Alert, delay: number): Promise<void>;
    cancel(id: string): Promise<void>;
    /** What a push has done to it since the app last cancelled it. */
    changeOf(id: string): AlertChange | undefined;
  };
  onTap(listener: (path: string) => void): () => void;
}

/** The system's push service. */
export interface PushService {
  /** Why this device cannot have push, whatever its user allows. */
  obstacle?: string;
  subscribe(serverKey: string): Promise<PushTarget>;
  unsubscribe(): Promise<unknown>;
}
