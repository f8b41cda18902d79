import { SCHEMA_VERSION, type DeviceState } from '@/domain/ledger/document';
import { listFlaw, shapeFlaw } from '@/domain/ledger/flaw';
import { DEVICE_SHAPE, REMINDER_SHAPE } from '@/domain/ledger/recordShapes';

/** The one value whose write commits a save. */
export interface Head {
  schemaVersion: number;
  revision: string;
  settings: unknown;
  device: DeviceState;
  /** The page names of each shelf, in order. */
  shelves: (readonly string[])[];
  /** Keys of a document that could not be read, which no sweep may touch. */
  kept: string[];
}

// On iOS a value that shrinks to 1,024 characters or fewer moves between files, which is not atomic.
const LEAST_LENGTH = 1025;

export function writeHead(head: Omit<Head, 'schemaVersion'>): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...head }).padEnd(LEAST_LENGTH);
}

/** Throws if the head is damaged. */
export function readHead(text: string): Head | 'newer' {
  const head = JSON.parse(text) as Head;
  if (head.schemaVersion > SCHEMA_VERSION) return 'newer';
  const flaw =
    head.schemaVersion === SCHEMA_VERSION && Array.isArray(head.kept)
      ? (shapeFlaw(head.device, DEVICE_SHAPE) ?? listFlaw(head.device.reminders, REMINDER_SHAPE))
      : 'Not a head';
  if (flaw) throw new Error(flaw);
  return head;
}
