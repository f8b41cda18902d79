import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { checkLedger } from '@/domain/ledger/checkLedger';
import { NEW_DEVICE, type DeviceState, type StoredDocument } from '@/domain/ledger/document';
import type { Bundle } from '@/domain/ledger/types';
import { ChangedElsewhere, type Loaded, type Repo } from '../../Repo';
import { readHead, writeHead } from './head';
import { layOut, shelfOf, type Shelf } from './pages';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/**
 * Keeps the document as pages behind one head key. A save writes the changed pages under new keys,
 * then the head, and only then removes the old pages, so a cut at any point leaves the old or the new.
 */
export function createPagedRepo(storage: KeyValueStore, space: string, newId: () => string): Repo {
  const headKey = `${space}/head`;
  const pageKey = (name: string): string => `${space}/page/${name}`;
  const storedPageKeys = async (): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(pageKey('')));

  let isWritable = false;
  let hasFailedToLoad = false;
  let mayHaveStrays = false;
  let shelves: readonly Shelf[] = [];
  let kept: string[] = [];
  let lastDevice: DeviceState | undefined;
  /** The head in storage, then any whose write failed: iOS still reads those back from its cache. */
  let ownHeads: (string | null)[] = [null];

  async function read(): Promise<Loaded> {
    const text = await storage.getItem(headKey);
    [shelves, kept, ownHeads] = [[], [], [text]];
    if (text === null) {
      // iOS can report a read error once, and nothing at all after it.
      if (hasFailedToLoad) return { kind: 'unreadable' };
      return { kind: (await storedPageKeys()).length > 0 ? 'gone' : 'empty' };
    }

    const head = readHead(text);
    if (head === 'newer') return { kind: 'newer' };
    lastDevice = head.device;
    const keys = head.shelves.flat().map(pageKey);
    const texts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    const found = head.shelves.map((names) => {
      const pages = names.map((name) => texts.get(pageKey(name)) ?? '');
      if (pages.includes('')) throw new Error('A page is missing');
      return shelfOf(JSON.parse(pages.join('')) as Bundle[], names, pages);
    });

    const checked = checkLedger(
      head.settings,
      found.flatMap(({ bundles }) => bundles),
    );
    if (!checked.ok) throw new Error(checked.flaw);
    [shelves, kept] = [found, head.kept];
    return { kind: 'found', document: { ledger: checked.ledger, device: head.device } };
  }

  async function write({ ledger, device }: StoredDocument, keep: string[]): Promise<void> {
    const revision = newId().replaceAll('-', '').slice(-12);
    let count = 0;
    const {
      shelves: next,
      toWrite,
      toRemove,
    } = layOut(ledger.bundles, shelves, () => `${revision}.${(count += 1)}`);
    const head = writeHead({
      revision,
      settings: ledger.settings,
      device,
      shelves: next.map(({ pageNames }) => pageNames),
      kept: keep,
    });

    try {
      if (toWrite.length > 0) await storage.multiSet(toWrite.map(([name, text]) => [pageKey(name), text]));
    } catch (error) {
      // On a full disk, what did get written would block every later save.
      await remove(toWrite.map(([name]) => pageKey(name)));
      throw error;
    }
    await commitHead(head);

    [shelves, kept] = [next, keep];
    await (mayHaveStrays ? trySweep() : remove(toRemove.map(pageKey)));
  }

  async function commitHead(head: string): Promise<void> {
    const [current] = ownHeads;
    try {
      await storage.setItem(headKey, head);
      ownHeads = [head];
    } catch (error) {
      // The write may have landed after all, so its pages stay until a later save is sure of the head.
      ownHeads.push(head);
      mayHaveStrays = true;
      if (current) await storage.setItem(headKey, current).catch(() => undefined);
      throw error;
    }
  }

  /** Never rejects: a page left behind costs only room, until the next sweep. */
  async function remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys).catch(() => (mayHaveStrays = true));
  }

  async function sweep(): Promise<void> {
    const needed = new Set([...shelves.flatMap(({ pageNames }) => pageNames.map(pageKey)), ...kept]);
    mayHaveStrays = true;
    const strays = (await storedPageKeys()).filter((key) => !needed.has(key));
    if (strays.length > 0) await storage.multiRemove(strays);
    mayHaveStrays = false;
  }
  const trySweep = (): Promise<void> => sweep().catch(() => undefined);

  async function save(document: StoredDocument, keep: string[]): Promise<void> {
    if (!isWritable) throw new Error('The stored document has not been read');
    if (!ownHeads.includes(await storage.getItem(headKey))) throw new ChangedElsewhere();
    // Pages without a head mean lost data, so the very first ones get an empty head to stand behind.
    if (ownHeads[0] === null && document.ledger.bundles.length > 0)
      await write({ ledger: { ...document.ledger, bundles: [] }, device: NEW_DEVICE }, keep);
    await write(document, keep);
  }

  return {
    async load() {
      const loaded = await read().catch((): Loaded => ({ kind: 'unreadable', device: lastDevice }));
      isWritable = loaded.kind === 'found' || loaded.kind === 'empty';
      hasFailedToLoad = loaded.kind === 'unreadable';
      if (loaded.kind === 'found') await trySweep();
      return loaded;
    },
    save: (document) => save(document, kept),
    async recover(document) {
      const unread = await storage.getItem(headKey);
      if (unread) await storage.setItem(pageKey(`head-${newId()}`), unread);
      [shelves, ownHeads] = [[], [unread]];
      await write(document, await storedPageKeys());
      isWritable = true;
    },
    wipe: (document) => save(document, []),
    sweep,
  };
}
