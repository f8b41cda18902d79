import type { Instant } from '../days/day';
import { checkLedger } from '../ledger/checkLedger';
import { emptyLedger, SCHEMA_VERSION } from '../ledger/document';
import { isRecord } from '../ledger/fieldRules';
import { flaw, shapeFlaw, type Flaw } from '../ledger/flaw';
import { SETTINGS_SHAPE } from '../ledger/recordShapes';
import type { Ledger } from '../ledger/types';
import { sumOf } from '../money/amount';
import { accountsOf } from '../payments/account';
import { MEGABYTE, readTextFile, unreadable, type ChosenFile, type Unreadable } from '../text/readTextFile';
import { bundleRecords } from './bundleRecords';
import { knownFields, readInstant } from './knownFields';

export const BACKUP_LIMITS = {
  fileBytes: 150 * MEGABYTE,
  /** A third larger in base64, which leaves 50 MB of a backup for the records. */
  photoBytes: 75 * MEGABYTE,
} as const;

export interface Backup {
  ledger: Ledger;
  exportedAt?: Instant;
  /** Base64 by name. The names are the file's own, and are never used as paths. */
  photos: ReadonlyMap<string, string>;
}

export type ReadBackup = { ok: true; backup: Backup } | Unreadable;

export function bytesInBase64(data: string): number {
  return Math.floor((data.length * 3) / 4) - (data.endsWith('==') ? 2 : data.endsWith('=') ? 1 : 0);
}

export async function readBackupFile(file: ChosenFile): Promise<ReadBackup> {
  const read = await readTextFile(file, BACKUP_LIMITS.fileBytes);
  return read.ok ? readBackup(read.text) : read;
}

/** Gives a ledger that passes every check, or says what is wrong. It never throws. */
export function readBackup(text: string): ReadBackup {
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    if (text.trim() === '') return unreadable('This file is empty.');
    return unreadable(
      /^\s*\{/.test(text)
        ? 'This backup is cut short or damaged: it is not complete JSON.'
        : 'This is not a Paidmark backup: it is not JSON.',
    );
  }
  if (!isRecord(file) || file.app !== 'paidmark') return unreadable('This is not a Paidmark backup.');
  if (file.schemaVersion !== SCHEMA_VERSION) {
    const isLater = typeof file.schemaVersion === 'number' && file.schemaVersion > SCHEMA_VERSION;
    return unreadable(
      isLater
        ? `This backup is from a later version of Paidmark (schema version ${file.schemaVersion}). Update the app to import it.`
        : 'This backup has no valid schemaVersion.',
    );
  }
  if (!isRecord(file.settings)) return unreadable('This backup has no settings.');

  const given = knownFields(file.settings, SETTINGS_SHAPE);
  const settings = {
    ...emptyLedger(typeof given.currency === 'string' ? given.currency : undefined).settings,
    ...given,
    currency: given.currency,
  };
  const bundles = shapeFlaw(settings, SETTINGS_SHAPE) ?? bundleRecords(file, settings.amountDigits);
  if (typeof bundles === 'string') return unreadable(bundles);
  const checked = checkLedger(settings, bundles);
  if (!checked.ok) return checked;

  const photos = unsettledFlaw(checked.ledger) ?? readPhotos(file.photos ?? []);
  return typeof photos === 'string'
    ? unreadable(photos)
    : { ok: true, backup: { ledger: checked.ledger, exportedAt: readInstant(file.exportedAt), photos } };
}

/** The app never writes credit that no cash stands behind, so such a file was edited. */
function unsettledFlaw({ bundles }: Ledger): Flaw {
  for (const bundle of bundles) {
    for (const { due, balance, credit, writtenOff, waived, movedIn, movedOut } of accountsOf(bundle).all) {
      if (balance > 0 && movedOut > 0) return flaw('due', due, 'moved out more credit than it has');
      if (credit > 0 && writtenOff + waived + movedIn > 0)
        return flaw('due', due, 'has write-offs or credit above what it was owed');
    }
  }
  return undefined;
}

function readPhotos(list: unknown): Map<string, string> | string {
  if (!Array.isArray(list)) return 'The photos of this backup are not a list.';
  const photos = new Map<string, string>();
  for (const photo of list) {
    if (!isRecord(photo) || typeof photo.name !== 'string') return 'A photo has no name.';
    const { name, data } = photo;
    const isBase64 =
      typeof data === 'string' &&
      data !== '' &&
      data.length % 4 === 0 &&
      !/[^A-Za-z0-9+/=]|=[^=]|===/.test(data);
    if (!isBase64) return flaw('photo', photo, 'is damaged: its data is not base64');
    if (photos.has(name)) return flaw('photo', photo, 'is there twice');
    photos.set(name, data);
  }
  const isTooMuch = sumOf([...photos.values()], bytesInBase64) > BACKUP_LIMITS.photoBytes;
  return isTooMuch ? `The photos take more than ${BACKUP_LIMITS.photoBytes / MEGABYTE} MB.` : photos;
}
