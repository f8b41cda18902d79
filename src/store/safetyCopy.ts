import { photoNames } from '@/domain/backup/photos';
import { readBackup, type Backup } from '@/domain/backup/readBackup';
import { backupParts } from '@/domain/backup/writeBackup';
import type { Instant } from '@/domain/days/day';
import type { Ledger } from '@/domain/ledger/types';
import type { Vault } from '@/services/Files';

/** A second copy of the ledger, outside AsyncStorage. The two latest are kept, so a cut write loses neither. */
export interface SafetyCopy {
  exists(): Promise<boolean>;
  /** The newest that can be read. */
  read(): Promise<Backup | undefined>;
  /** Pauses between parts, so as never to hold up a tap. Returns the photos that the remaining copies need. */
  write(ledger: Ledger, at: Instant, pause: () => Promise<void>): Promise<Set<string>>;
  remove(): Promise<void>;
}

const fileName = (number: number): string => `safety-${number}.json`;

const LONG_PART = 50_000;

export function createSafetyCopy(vault: Vault): SafetyCopy {
  let latest: { number: number; photos: Set<string> } | undefined;

  // Numbered rather than dated, because a clock can be set back.
  async function numbers(): Promise<number[]> {
    const found = (await vault.list()).flatMap(({ name }) => /^safety-(\d+)\.json$/.exec(name)?.[1] ?? []);
    return found.map(Number).sort((a, b) => b - a);
  }

  async function newestValid(): Promise<{ number: number; backup: Backup } | undefined> {
    for (const number of await numbers()) {
      const read = readBackup((await vault.read(fileName(number), 'utf8').catch(() => undefined)) ?? '');
      if (read.ok) return { number, backup: read.backup };
    }
    return undefined;
  }

  return {
    exists: async () => (await numbers()).length > 0,
    read: async () => (await newestValid())?.backup,
    async write(ledger, at, pause) {
      const parts: string[] = [];
      for (const part of backupParts(ledger, at)) {
        parts.push(part);
        if (part.length > LONG_PART) await pause();
      }

      const earlier = await numbers();
      const previous =
        latest ??
        (await newestValid().then(
          (found) => found && { number: found.number, photos: photoNames(found.backup.ledger) },
        ));
      const number = (earlier[0] ?? 0) + 1;
      for (const old of earlier) if (old !== previous?.number) await vault.remove(fileName(old));
      await vault.write(fileName(number), parts.join(''), 'utf8');

      latest = { number, photos: photoNames(ledger) };
      return new Set([...latest.photos, ...(previous?.photos ?? [])]);
    },
    async remove() {
      latest = undefined;
      for (const number of await numbers()) await vault.remove(fileName(number));
    },
  };
}
