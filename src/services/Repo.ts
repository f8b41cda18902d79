import type { DeviceState, StoredDocument } from '@/domain/ledger/document';

export type Loaded =
  | { kind: 'found'; document: StoredDocument }
  | { kind: 'empty' }
  // `device` is there if that much could be read, so that a recovery keeps Pro.
  | { kind: 'unreadable' | 'gone' | 'newer'; device?: DeviceState };

/** One JSON document: loaded whole, and saved all or nothing. */
export interface Repo {
  load(): Promise<Loaded>;
  /** Rejects, and changes nothing, unless the last load was `found` or `empty`. */
  save(document: StoredDocument): Promise<void>;
  /** Saves over a document that could not be loaded, and keeps that one aside. */
  recover(document: StoredDocument): Promise<void>;
  /** Saves, and gives up everything that was kept aside. */
  wipe(document: StoredDocument): Promise<void>;
  /** Removes what the document no longer needs. Rejects if any of it stays. */
  sweep(): Promise<void>;
}

/** Another browser tab saved since this one loaded. */
export class ChangedElsewhere extends Error {}
