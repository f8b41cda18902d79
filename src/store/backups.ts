import { photoNames, renamePhotos } from '@/domain/backup/photos';
import type { Backup } from '@/domain/backup/readBackup';
import { writeBackup } from '@/domain/backup/writeBackup';
import type { Books, Failed, Saved } from './books';
import type { PhotoShelf } from './photoShelf';
import type { Queue } from './queue';

/** From 0 to 1. */
export type OnProgress = (share: number) => void;

export interface Backups {
  export(onProgress: OnProgress): Promise<void>;
  /** Replaces the ledger, all or nothing. */
  restore(backup: Backup, onProgress: OnProgress): Promise<Saved | Failed>;
}

export function createBackups(books: Books, photos: PhotoShelf, fileQueue: Queue): Backups {
  const { state, services } = books;
  const { files } = services;

  return {
    async export(onProgress) {
      const exportedAt = services.now().toISOString();
      const file = await fileQueue(async () => {
        const { ledger, today } = state.getState();
        const target = await files.startExport(`paidmark-backup-${today}.json`, 'json');
        await writeBackup(ledger, exportedAt, {
          append: target.append,
          readPhoto: (name) => files.vault.read(name, 'base64'),
          onProgress,
        });
        return target;
      });
      await file.share();
      await books.updateDevice({ lastBackupAt: exportedAt });
    },

    async restore(backup, onProgress) {
      const hold = photos.hold();
      const wanted = [...photoNames(backup.ledger)];
      const freshNames = new Map<string, string>();
      const attempt = async (): Promise<Saved | Failed> => {
        for (const name of wanted) {
          const data = backup.photos.get(name);
          // A photo that the file lacks gets a name too, and shows as missing.
          freshNames.set(name, data ? await hold.add(data) : services.newId());
          onProgress(freshNames.size / wanted.length);
          await new Promise((resolve) => setTimeout(resolve, 0));
        }
        return books.replace(renamePhotos(backup.ledger, freshNames));
      };

      const result = await fileQueue(attempt).catch((): Failed => ({ kind: 'failed', cause: 'storage' }));
      hold.release();
      if (result.kind === 'failed')
        await Promise.allSettled([...freshNames.values()].map(files.vault.remove));
      return result;
    },
  };
}
