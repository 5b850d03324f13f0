import type { Client } from '../client';
import type { Session } from '../members/session';
import type { Store } from '../store/store';

/** What a phone and a browser each do their own way. */
export interface Platform {
  loadSession(): Promise<Session | undefined>;
  saveSession(session: Session | undefined): Promise<void>;
  /** Another tab signed in or out. */
  onSessionChange?(listener: () => void): () => void;
  openStore(name: string): Promise<Store>;
  randomBytes(length: number): Uint8Array;
  /** Updates the app when its server has been. A native build is updated by its store. */
  keepUpdated?(client: Client): () => void;
  /** The app came to the front, or the network changed. */
  onWake(listener: () => void): () => void;
}
