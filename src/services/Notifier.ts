export type Permission = 'granted' | 'denied' | 'undetermined';

export interface PendingNotification {
  id: string;
  title: string;
  body: string;
}

/** Local notifications only. */
export interface Notifier {
  /** Replaces a pending one with the same id. Does nothing without permission, or for a time that has passed. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingNotification[]>;
  /** Takes those already delivered off the screen. */
  dismissAll(): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** False where there are no settings to open. */
  openSettings(): Promise<boolean>;
  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap(listener: (id: string) => void): () => void;
}
