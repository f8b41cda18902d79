import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readBackup } from '@/domain/backup/readBackup';
import { emptyLedger, NEW_DEVICE } from '@/domain/ledger/document';
import { createPagedRepo } from '@/services/device/repo/pagedRepo';
import { PAGE_BYTES } from '@/services/device/repo/pages';
import { ChangedElsewhere } from '@/services/Repo';
import { seededLedger, SIZES } from '../../dev/samples/seededLedger';
import { Books, TODAY } from '../support/books';
import { createMemoryRepo } from '../support/memoryRepo';
import { createStorageMock } from '../support/storageMock';

const documentOf = (ledger) => ({ ledger, device: NEW_DEVICE });
const repoOn = (storage) => createPagedRepo(storage, 'paidmark', randomUUID);
const reopened = async (storage) => JSON.stringify((await repoOn(storage.restarted()).load()).document);
const withReceipt = (ledger) => new Books(ledger).receipt(ledger.bundles[0].dues[0].id, 1).ledger;
const OLD = documentOf(seededLedger({ projects: 40, duesEach: 5 }, TODAY));
const NEW = documentOf(withReceipt(OLD.ledger));

async function holding(document, options) {
  const storage = createStorageMock(options);
  const repo = repoOn(storage);
  await repo.load();
  if (document) await repo.save(document);
  return { storage, repo };
}

describe.each([
  [
    'the real Repo',
    (disk = createStorageMock()) => ({
      open: () => repoOn(disk),
      fail: (what) =>
        Object.assign(disk, { failsReads: what === 'reads', failsWrite: () => what === 'writes' }),
    }),
  ],
  [
    'the in-memory Repo',
    (disk = {}) => ({
      open: () => createMemoryRepo(disk),
      fail: (what) => Object.assign(disk, { failsReads: what === 'reads', failsWrites: what === 'writes' }),
    }),
  ],
])('%s', (_, createDevice) => {
  async function saved() {
    const device = createDevice();
    const repo = device.open();
    expect(await repo.load()).toEqual({ kind: 'empty' });
    await repo.save(OLD);
    return { ...device, repo };
  }

  test('starts empty, and gives back what was saved', async () => {
    expect(await (await saved()).open().load()).toEqual({ kind: 'found', document: OLD });
  });

  test('rejects a write that fails, and keeps the old document', async () => {
    const { repo, open, fail } = await saved();
    fail('writes');
    await expect(repo.save(NEW)).rejects.toThrow();
    expect((await open().load()).document).toEqual(OLD);
  });

  test('after a failed read, saves only by recovering', async () => {
    const { repo, open, fail } = await saved();
    fail('reads');
    expect(await repo.load()).toEqual({ kind: 'unreadable' });
    fail('nothing');
    await expect(repo.save(NEW)).rejects.toThrow();
    await repo.recover(NEW);
    expect((await open().load()).document).toEqual(NEW);
  });
});

describe.each([
  ['a save', 'save', NEW],
  ['an import', 'save', documentOf(seededLedger({ projects: 50, duesEach: 5 }, TODAY, 2))],
  ['a wipe', 'wipe', documentOf(emptyLedger())],
])('each single write of %s', (_, method, next) => {
  test.each(['fails', 'is cut off'])('%s, and exactly the old or the new is found', async (fault) => {
    const found = new Set();
    for (let nth = 1; ; nth += 1) {
      const { storage, repo } = await holding(OLD);
      const doomed = storage.writes + nth;
      storage.failsWrite = (number) => (fault === 'fails' ? number === doomed : number >= doomed);
      const isSaved = await repo[method](next).then(
        () => true,
        () => false,
      );
      expect(await reopened(storage)).toBe(JSON.stringify(isSaved ? next : OLD));
      if (storage.writes < doomed) break;
      found.add(isSaved);
    }
    expect(found.size).toBe(2);
  });
});

test('a first save that is cut off is not mistaken for lost data', async () => {
  const { storage, repo } = await holding();
  storage.failsWrite = (number) => number >= 3;
  await expect(repo.save(OLD)).rejects.toThrow();
  expect(JSON.parse(await reopened(storage)).ledger.bundles).toEqual([]);
});

test('a failed head that iOS still reads back does not block the next save', async () => {
  const { storage, repo } = await holding(OLD);
  const head = storage.writes + 2;
  Object.assign(storage, {
    cachesFailedWrites: true,
    failsWrite: (number) => number === head || number === head + 1,
  });
  await expect(repo.save(NEW)).rejects.toThrow();
  await repo.save(NEW);
  expect(await reopened(storage)).toBe(JSON.stringify(NEW));
});

test('a save that fills the disk frees what it wrote', async () => {
  const { repo } = await holding(OLD, { capacity: 250_000 });
  await expect(repo.save(documentOf(seededLedger(SIZES.usual, TODAY, 2)))).rejects.toThrow('full');
  await expect(repo.save(NEW)).resolves.toBeUndefined();
});

test.each([
  ['2,000 projects', SIZES.tenfold],
  ['one project of 2,000 dues', SIZES.lopsided],
])('%s, with emoji in their notes, save and reopen in small pages', async (_, size) => {
  const plain = seededLedger(size, TODAY);
  const noted = (record) => ({ ...record, notes: '🧾👩‍🔧'.repeat(size.projects > 1 ? 4 : 40) });
  const ledger = {
    ...plain,
    bundles: plain.bundles.map((bundle) => ({
      ...bundle,
      project: noted(bundle.project),
      dues: bundle.dues.map(noted),
    })),
  };
  const { storage } = await holding(documentOf(ledger));
  expect((await reopened(storage)) === JSON.stringify(documentOf(ledger))).toBe(true);
  expect(
    Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThanOrEqual(PAGE_BYTES);
});

test('one receipt rewrites one page and the head', async () => {
  const ledger = seededLedger(SIZES.usual, TODAY);
  const { storage, repo } = await holding(documentOf(ledger));
  const before = storage.bytesWritten;
  await repo.save(documentOf(withReceipt(ledger)));
  expect(storage.bytesWritten - before).toBeLessThan(PAGE_BYTES);
});

test('projects can come, go and change places, and storage holds exactly the document', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.subarray(OLD.ledger.bundles), fc.shuffledSubarray(NEW.ledger.bundles)), {
        maxLength: 6,
      }),
      async (versions) => {
        const { storage, repo } = await holding(OLD);
        for (const bundles of versions) {
          const document = documentOf({ ...OLD.ledger, bundles });
          await repo.save(document);
          expect(await reopened(storage)).toBe(JSON.stringify(document));
          expect(storage.values.size).toBe(
            1 + JSON.parse(storage.values.get('paidmark/head')).shelves.flat().length,
          );
        }
      },
    ),
    { seed: 8, numRuns: 40 },
  );
});

test('a save is refused once another tab has saved', async () => {
  const { storage, repo } = await holding(OLD);
  const other = repoOn(storage);
  await other.load();
  await other.save(NEW);
  await expect(repo.save(OLD)).rejects.toBeInstanceOf(ChangedElsewhere);
});

test('nothing found after a read error is not a first launch', async () => {
  const storage = Object.assign(createStorageMock(), { failsReads: true });
  const repo = repoOn(storage);
  await repo.load();
  storage.failsReads = false;
  expect(await repo.load()).toEqual({ kind: 'unreadable' });
});

test.each([
  [
    'unreadable',
    (values) =>
      values.set(
        [...values.keys()].find((key) => key.includes('/page/')),
        '[{"project":',
      ),
  ],
  ['gone', (values) => values.delete('paidmark/head')],
  ['newer', (values) => values.set('paidmark/head', '{"schemaVersion":2}')],
])('a document that is %s is kept aside through a recovery, until a wipe', async (kind, damage) => {
  const { storage, repo } = await holding(OLD);
  damage(storage.values);
  const unread = [...storage.values.values()];
  expect(await repo.load()).toEqual({ kind, device: kind === 'unreadable' ? NEW_DEVICE : undefined });

  await repo.recover(NEW);
  await repo.load();
  await repo.save(documentOf(emptyLedger()));
  expect([...storage.values.values()]).toEqual(expect.arrayContaining(unread));
  await repo.wipe(documentOf(emptyLedger()));
  await repo.sweep();
  expect([...storage.values.keys()]).toEqual(['paidmark/head']);
});

test('a ledger stored by version 1 opens whole', async () => {
  const values = new Map(Object.entries(JSON.parse(readFileSync('test/fixtures/storage-v1.json', 'utf8'))));
  const { document } = await repoOn(createStorageMock({ values })).load();
  expect(document.ledger).toEqual(
    readBackup(readFileSync('test/fixtures/backup-v1.json', 'utf8')).backup.ledger,
  );
  expect(document.device).toMatchObject({
    proUnlocked: true,
    appearance: 'dark',
    reminders: expect.arrayContaining([expect.objectContaining({ projectId: 'site' })]),
  });
});
