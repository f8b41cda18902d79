import type { Instant } from '../days/day';
import { SCHEMA_VERSION } from '../ledger/document';
import { LIST_NAMES } from '../ledger/shapes';
import type { Ledger } from '../ledger/types';
import { photoNames } from './photos';

/** A whole backup file, without photos. */
export function backupText({ settings, bundles }: Ledger, exportedAt: Instant): string {
  const lists = Object.fromEntries(
    LIST_NAMES.map((name) => [name, bundles.flatMap((bundle): readonly object[] => bundle[name])]),
  );
  // A move between two projects is held by both and written once.
  const moves = new Map(bundles.flatMap(({ creditMoves }) => creditMoves).map((move) => [move.id, move]));
  const projects = bundles.map(({ project }) => project);
  return JSON.stringify({
    app: 'paidmark',
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings,
    projects,
    ...lists,
    creditMoves: [...moves.values()],
  });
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
