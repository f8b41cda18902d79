import type { Repo } from '@/services/Repo';
import type { Services } from '@/services/Services';
import { createBackups, type Backups } from './backups';
import { createBooks, type Books } from './books';
import { createDeviceSync } from './deviceSync';
import { withKeptFiles } from './keptFiles';
import { createPhotoShelf, type PhotoShelf } from './photoShelf';
import { createPro, type Pro } from './pro';
import { createQueue } from './queue';
import { createSafekeeping, type Safekeeping } from './safekeeping';
import { createSafetyCopy, type SafetyCopy } from './safetyCopy';
import { momentOf, type State } from './state';

export interface Store extends Books {
  photos: PhotoShelf;
  safetyCopy: SafetyCopy;
  safekeeping: Safekeeping;
  backups: Backups;
  pro: Pro;
  /** Loads the stored document. Safe to call again after it has failed. */
  open(): Promise<void>;
  /** Follows the clock, and retries whatever the device refused. */
  tick(): void;
  /** For a return to the foreground, when the day, zone, locale or permission may have changed. */
  resume(): Promise<void>;
}

export function createStore(services: Services): Store {
  const vault = withKeptFiles(services.files.vault);
  const recover: Repo['recover'] = (document) =>
    vault.keepEverything().then(() => services.repo.recover(document));
  const books = createBooks({ ...services, repo: { ...services.repo, recover } });
  const { state } = books;
  const fileQueue = createQueue();
  const photos = createPhotoShelf(books, vault);
  const safetyCopy = createSafetyCopy(vault);
  const safekeeping = createSafekeeping(books, { vault, safetyCopy, photos, fileQueue });
  const sync = createDeviceSync(books);
  const pro = createPro(books);

  state.subscribe((now, before) => {
    const changed = (...names: (keyof State)[]): boolean => names.some((name) => now[name] !== before[name]);
    if (now.phase !== 'ready') return;
    if (changed('phase')) void pro.check();
    if (changed('phase', 'ledger')) safekeeping.refreshSoon();
    if (
      changed('phase', 'ledger', 'today', 'remindersFrom', 'zoneOffset') ||
      now.device.proUnlocked !== before.device.proUnlocked
    )
      void sync.run();
  });

  return {
    ...books,
    photos,
    safetyCopy,
    safekeeping,
    backups: createBackups(books, photos, fileQueue),
    pro,
    async open() {
      const loaded = await services.repo.load();
      if (loaded.kind === 'found') return state.setState({ ...loaded.document, phase: 'ready' });
      if (loaded.kind !== 'empty')
        return state.setState(({ device }) => ({ phase: loaded.kind, device: loaded.device ?? device }));
      // Android deletes a database that it cannot open, so an empty one does not prove a first launch.
      state.setState({
        phase: await safetyCopy.exists().then(
          (exists) => (exists ? 'gone' : 'ready'),
          () => 'unreadable' as const,
        ),
      });
    },
    tick() {
      state.setState(momentOf(services.now()));
      if (sync.isBehind()) void sync.run();
    },
    resume() {
      state.setState({ ...momentOf(services.now()), locale: services.locale().tag });
      if (state.getState().phase === 'ready') void pro.check();
      return sync.run();
    },
  };
}
