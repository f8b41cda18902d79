import type { Ledger } from '@/domain/ledger/types';
import type { Books, Failed, Saved } from './books';
import type { KeepingVault } from './keptFiles';
import type { PhotoShelf } from './photoShelf';
import type { Queue } from './queue';
import type { SafetyCopy } from './safetyCopy';

/** Long enough to stay off the save path, and to serve a burst of changes with one copy. */
const REFRESH_AFTER_MS = 2000;
const PAUSE_MS = 16;

export interface Safekeeping {
  refreshSoon(): void;
  /** Renews the copy and sweeps photos with no pause, since Android stops timers in the background. Never rejects. */
  refresh(): Promise<void>;
  /** Rejects if records or files were left behind. */
  deleteEverything(): Promise<Saved | Failed>;
}

interface Parts {
  vault: KeepingVault;
  safetyCopy: SafetyCopy;
  photos: PhotoShelf;
  fileQueue: Queue;
}

export function createSafekeeping(
  books: Books,
  { vault, safetyCopy, photos, fileQueue }: Parts,
): Safekeeping {
  const { state, services } = books;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let copied: Ledger | undefined;

  let isUrgent = false;
  let endPause: (() => void) | undefined;

  const pause = async (): Promise<void> => {
    if (!isUrgent) await new Promise<void>((resolve) => setTimeout((endPause = resolve), PAUSE_MS));
  };
  const refresh = (urgent: boolean): Promise<void> => {
    isUrgent = urgent;
    endPause?.();
    clearTimeout(timer);
    timer = undefined;
    return fileQueue(async () => {
      const { phase, ledger } = state.getState();
      if (phase !== 'ready' || ledger === copied) return;
      const isWorthCopying = ledger.bundles.length > 0 || (await safetyCopy.exists());
      await photos.sweep(
        isWorthCopying ? await safetyCopy.write(ledger, services.now().toISOString(), pause) : new Set(),
      );
      // This finishes a wipe that was cut off.
      if (!isWorthCopying) await services.files.clearCache();
      copied = ledger;
    }).catch(() => undefined);
  };
  const refreshSoon = (): void => {
    timer ??= setTimeout(() => refresh(false), REFRESH_AFTER_MS);
  };

  return {
    refresh: () => refresh(true),
    refreshSoon,
    // In the file queue, so that no write under way can come after it.
    deleteEverything: () =>
      fileQueue(async () => {
        // The copy goes first: if the app is cut off here, it is simply made again from the ledger.
        copied = undefined;
        refreshSoon();
        await vault.keepNothing();
        await safetyCopy.remove();
        const wiped = await books.wipe();
        if (wiped.kind === 'saved')
          await Promise.all([
            photos.sweep(new Set()),
            services.files.clearCache(),
            services.notifier.dismissAll(),
          ]);
        return wiped;
      }),
  };
}
