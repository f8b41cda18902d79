import type { Instant } from '../days/day';
import { SCHEMA_VERSION } from '../ledger/document';
import { LIST_NAMES } from '../ledger/recordShapes';
import type { Ledger } from '../ledger/types';
import { photoNames } from './photos';

const RECORDS_IN_PART = 500;

/** A backup file without photos, in parts that each take little time, so that a caller can pause between them. */
export function* backupParts({ settings, bundles }: Ledger, exportedAt: Instant): Generator<string> {
  yield JSON.stringify({ app: 'paidmark', schemaVersion: SCHEMA_VERSION, exportedAt, settings }).slice(0, -1);
  for (const name of ['projects', ...LIST_NAMES] as const) {
    const held = bundles.flatMap((bundle): readonly { id: string }[] =>
      name === 'projects' ? [bundle.project] : bundle[name],
    );
    // A move between two projects is held by both and written once.
    const records =
      name === 'creditMoves' ? [...new Map(held.map((move) => [move.id, move])).values()] : held;
    yield `,"${name}":[`;
    for (let start = 0; start < records.length; start += RECORDS_IN_PART) {
      yield (
        (start > 0 ? ',' : '') + JSON.stringify(records.slice(start, start + RECORDS_IN_PART)).slice(1, -1)
      );
    }
    yield ']';
  }
  yield '}';
}

export function backupText(ledger: Ledger, exportedAt: Instant): string {
  return [...backupParts(ledger, exportedAt)].join('');
}

export interface BackupTarget {
  append(text: string): Promise<void>;
  /** In base64, or nothing if the file is gone. */
  readPhoto(name: string): Promise<string | undefined>;
  onProgress(share: number): void;
}

/** Writes a photo at a time, so that they are never all in memory. */
export async function writeBackup(ledger: Ledger, exportedAt: Instant, target: BackupTarget): Promise<void> {
  await target.append(`${backupText(ledger, exportedAt).slice(0, -1)},"photos":[`);
  const names = [...photoNames(ledger)];
  let separator = '';
  for (const [at, name] of names.entries()) {
    const data = await target.readPhoto(name);
    if (data) {
      await target.append(separator + JSON.stringify({ name, data }));
      separator = ',';
    }
    target.onProgress((at + 1) / names.length);
  }
  await target.append(']}');
}
