export interface Message {
  /** A second message with the same id takes the first one's place. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as a path within the app. */
  path: string;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The system's notifications. They are always silent, and nothing in the app depends on their arriving. */
export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  raise(message: Message): Promise<void>;
  /** Where the system can deliver a message later, with the app closed. */
  later?: {
    schedule(message: Message, delay: number): Promise<void>;
    cancel(id: string): Promise<void>;
  };
  onTap(listener: (path: string) => void): () => void;
}
