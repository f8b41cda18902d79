import { describe, expect, jest, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { photoNames, renamePhotos } from '@/domain/backup/photos';
import { BACKUP_LIMITS, readBackup } from '@/domain/backup/readBackup';
import { backupText } from '@/domain/backup/writeBackup';
import { deletePayment } from '@/domain/payments/receipts';
import { createProject } from '@/domain/projects/commands';
import { createPagedRepo } from '@/services/device/repo/pagedRepo';
import { Books, TODAY, withDues } from '../support/books';
import { createPhone } from '../support/phone';
import { createStorageMock } from '../support/storageMock';

jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`), advanceTimers: 1 });

const VERSION_1 = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const ignore = () => {};
const ledgerOf = (store) => store.state.getState().ledger;
const photosOn = (phone) => [...phone.vault.files.keys()].filter((name) => name.endsWith('.jpg'));
const restore = (store, text) => store.backups.restore(readBackup(text).backup, ignore);

async function withPhoto(device) {
  const books = withDues(500).receipt('a', 500, { photoUri: 'old.jpg' });
  const phone = createPhone({ ledger: books.ledger, device });
  await phone.vault.write('old.jpg', 'AAAA', 'base64');
  return { books, phone, store: await phone.start() };
}

describe('a backup', () => {
  test('brings back every record, setting and photo after "Delete all data", and leaves Pro and onboarding alone', async () => {
    const { phone, store } = await withPhoto({ proUnlocked: true });
    await restore(store, VERSION_1);
    const before = ledgerOf(store);
    await store.safekeeping.refresh();
    await store.backups.export(ignore);
    const text = phone.cache.get(`paidmark-backup-${TODAY}.json`);

    await store.safekeeping.deleteEverything();
    await jest.advanceTimersByTimeAsync(10_000);
    expect([
      ledgerOf(store).bundles,
      phone.vault.files.size,
      phone.cache.size,
      phone.snapshots.at(-1).hasProjects,
    ]).toEqual([[], 0, 0, false]);

    await restore(store, text);
    const [[oldName], [newName]] = [photoNames(before), photoNames(ledgerOf(store))];
    expect(ledgerOf(store)).toEqual(renamePhotos(before, new Map([[oldName, newName]])));
    expect(await phone.vault.read(newName, 'base64')).toBe(JSON.parse(VERSION_1).photos[0].data);
    expect(phone.disk.document.device).toMatchObject({ proUnlocked: true, onboardingDone: true });
  });

  test('with 14 open projects that claims Pro gives a Free owner all 14, and no Pro', async () => {
    const books = new Books();
    for (let at = 0; at < 14; at += 1) books.project(`p${at}`);
    const store = await createPhone().start();
    await restore(store, backupText(books.ledger, '').replace('"currency"', '"proUnlocked":true,"currency"'));
    expect([ledgerOf(store).bundles.length, store.state.getState().device.proUnlocked]).toEqual([14, false]);
  });

  test('never uses a photo’s own name as a path', async () => {
    const phone = createPhone();
    await restore(await phone.start(), VERSION_1.replaceAll('receipt.jpg', '../../x'));
    expect([...phone.vault.files.keys()]).toEqual([expect.stringMatching(/^[\da-f-]{36}\.jpg$/)]);
  });

  test('that cannot be saved leaves the old ledger and the old photos', async () => {
    const { books, phone, store } = await withPhoto();
    phone.disk.failsWrites = true;
    expect((await restore(store, VERSION_1)).kind).toBe('failed');
    expect([ledgerOf(store), photosOn(phone)]).toEqual([books.ledger, ['old.jpg']]);
  });
});

describe('photos', () => {
  test('stay while a form, Undo or a safety copy needs them, and are then removed', async () => {
    const { books, phone, store } = await withPhoto();
    const photosAfter = async (command) => {
      await store.commit(command, { deletion: true });
      await store.safekeeping.refresh();
      return photosOn(phone);
    };
    const form = store.photos.hold();
    const taken = await form.add('BBBB');

    expect(await photosAfter(deletePayment(books.all('receipts')[0].id))).toEqual(['old.jpg', taken]);
    form.release();
    await store.replace(books.ledger);
    await store.safekeeping.refresh();
    await store.commit(deletePayment(books.all('receipts')[0].id), { deletion: true });
    expect(await photosAfter(createProject('1', { name: 'Ends Undo' }))).toEqual(['old.jpg']);
    expect(await photosAfter(createProject('2', { name: 'Renews the older copy' }))).toEqual([]);
  });

  test('never grow past what a backup can hold', async () => {
    const { phone, store } = await withPhoto();
    phone.vault.files.set('old.jpg', { length: BACKUP_LIMITS.photoBytes - 3 });
    expect([await store.photos.hasRoomFor('AAAA'), await store.photos.hasRoomFor('AAAAAA==')]).toEqual([
      true,
      false,
    ]);
  });
});

describe('the safety copy', () => {
  test('is made off the save path, and stops an empty start when the ledger is gone', async () => {
    const { books, phone } = await withPhoto();
    expect(phone.vault.files.size).toBe(1);
    await jest.advanceTimersByTimeAsync(2000);

    phone.disk.document = undefined;
    const store = await phone.start();
    await jest.advanceTimersByTimeAsync(10_000);
    expect([store.state.getState().phase, phone.vault.files.size]).toEqual(['gone', 2]);
    await store.replace((await store.safetyCopy.read()).ledger);
    expect(phone.disk.document).toMatchObject({
      ledger: JSON.parse(JSON.stringify(books.ledger)),
      device: { onboardingDone: true },
    });
  });

  test('falls back on the one before if the newest was cut off', async () => {
    const { phone, store } = await withPhoto();
    await store.safekeeping.refresh();
    await phone.vault.write('safety-2.json', '{"app":"paid', 'utf8');
    expect((await store.safetyCopy.read()).ledger.bundles).toHaveLength(1);
  });

  test('cannot come back from a write that was under way during "Delete all data"', async () => {
    const { phone, store } = await withPhoto();
    const { write } = phone.vault;
    phone.vault.write = (...file) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() => write(...file));
    const both = Promise.all([store.safekeeping.refresh(), store.safekeeping.deleteEverything()]);
    await jest.advanceTimersByTimeAsync(10_000);
    await both;
    expect(phone.vault.files.size).toBe(0);
  });
});

test('recovering from a backup keeps the unread ledger’s photos and safety copy, until a wipe', async () => {
  const { phone, store } = await withPhoto();
  await store.safekeeping.refresh();
  phone.disk.failsReads = true;
  const recovered = await phone.start();
  await restore(recovered, VERSION_1);
  for (const id of ['1', '2', '3'])
    await recovered.commit(createProject(id, { name: id })).then(recovered.safekeeping.refresh);
  expect([...phone.vault.files.keys()]).toEqual(expect.arrayContaining(['old.jpg', 'safety-1.json']));

  await recovered.safekeeping.deleteEverything();
  expect(phone.vault.files.size).toBe(0);
});

test('"Delete all data" fails aloud while old records stay in storage, and a second try removes them', async () => {
  const storage = createStorageMock();
  const stored = () => [...storage.values.values()].join();
  const store = await createPhone({ repo: createPagedRepo(storage, 'paidmark', randomUUID) }).start();
  await store.commit(createProject('1', { name: 'Confidential' }));

  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('Cannot write'));
  await expect(store.safekeeping.deleteEverything()).rejects.toThrow('Cannot write');
  expect(stored()).toContain('Confidential');

  storage.multiRemove.mockRestore();
  expect((await store.safekeeping.deleteEverything()).kind).toBe('saved');
  expect(stored()).not.toContain('Confidential');
});
