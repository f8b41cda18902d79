import { photoNames } from '@/domain/backup/photos';
import { BACKUP_LIMITS, bytesInBase64 } from '@/domain/backup/readBackup';
import { sumOf } from '@/domain/money/amount';
import type { Vault } from '@/services/Files';
import type { Books } from './books';

/** Photos that no ledger refers to yet, such as those of an open form. They are safe from sweeps until released. */
export interface PhotoHold {
  /** Returns the fresh name that the photo was stored under. */
  add(base64: string): Promise<string>;
  release(): void;
}

export interface PhotoShelf {
  hold(): PhotoHold;
  /** Whether a backup with one more photo could still be imported. */
  hasRoomFor(base64: string): Promise<boolean>;
  /** Removes every photo that the ledger, Undo, a hold and `alsoNeeded` can do without. */
  sweep(alsoNeeded: ReadonlySet<string>): Promise<void>;
}

const EXTENSION = '.jpg';

export function createPhotoShelf({ services, state }: Books, vault: Vault): PhotoShelf {
  const held = new Set<string>();

  return {
    hold() {
      const names: string[] = [];
      return {
        async add(base64) {
          const name = services.newId() + EXTENSION;
          names.push(name);
          held.add(name);
          await vault.write(name, base64, 'base64');
          return name;
        },
        release: () => names.forEach((name) => held.delete(name)),
      };
    },
    async hasRoomFor(base64) {
      const inUse = photoNames(state.getState().ledger);
      const used = sumOf(await vault.list(), ({ name, size }) => (inUse.has(name) ? size : 0));
      return used + bytesInBase64(base64) <= BACKUP_LIMITS.photoBytes;
    },
    async sweep(alsoNeeded) {
      const files = await vault.list();
      const { ledger, undoTo } = state.getState();
      const needed = new Set([...photoNames(ledger), ...photoNames(undoTo), ...held, ...alsoNeeded]);
      for (const { name } of files)
        if (name.endsWith(EXTENSION) && !needed.has(name)) await vault.remove(name);
    },
  };
}
