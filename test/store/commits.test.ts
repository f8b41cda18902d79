import { describe, expect, jest, test } from '@jest/globals';
import { saveDue } from '@/domain/payments/dues';
import { deletePayment } from '@/domain/payments/receipts';
import { createProject } from '@/domain/projects/commands';
import { Books, TODAY, withDues } from '../support/books';
import { createPhone } from '../support/phone';

jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });

const shown = (store) => new Books(store.state.getState().ledger);

test('commits queue, so each sees the one before', async () => {
  const store = await createPhone().start();
  const results = await Promise.all([
    store.commit(createProject('p', { name: 'Site' })),
    store.commit(saveDue({ id: 'a', projectId: 'p', label: 'Deposit', amount: 5, dueDate: TODAY })),
  ]);
  expect(results.map(({ kind }) => kind)).toEqual(['saved', 'saved']);
});

test('deleting this month’s only receipt reopens its due, and Undo brings both back', async () => {
  const books = withDues(500).receipt('a', 500);
  const store = await createPhone({ ledger: books.ledger }).start();
  const deletion = await store.commit(deletePayment(books.all('receipts')[0].id), { deletion: true });
  expect(shown(store).dashboard).toMatchObject({ outstanding: 500, receivedThisMonth: 0 });

  await store.updateDevice({ appearance: 'dark' });
  await store.undo(deletion);
  expect(shown(store).dashboard).toMatchObject({ outstanding: 0, receivedThisMonth: 500 });
  expect(store.state.getState().device.appearance).toBe('dark');
});

test('Undo ends with the next change to the ledger', async () => {
  const store = await createPhone().start();
  const first = await store.commit(createProject('1', { name: 'One' }));
  await store.commit(createProject('2', { name: 'Two' }));
  expect(await store.undo(first)).toEqual({ kind: 'failed', cause: 'tooLate' });
});

test('a failed write keeps the previous state', async () => {
  const phone = createPhone({ ledger: withDues().ledger });
  const store = await phone.start();
  phone.disk.failsWrites = true;
  expect(await store.commit(createProject('p', { name: 'New' }))).toEqual({
    kind: 'failed',
    cause: 'storage',
  });
  expect(shown(store).ledger.bundles).toHaveLength(1);
});

test('a failed read never leads to a write, and can be tried again', async () => {
  const phone = createPhone({ ledger: withDues(500).ledger });
  const { document } = Object.assign(phone.disk, { failsReads: true });
  const store = await phone.start();
  await store.commit(createProject('p', { name: 'New' }));
  await store.safekeeping.refresh();
  expect([
    store.state.getState().phase,
    phone.disk.document === document,
    phone.vault.files.size,
    phone.snapshots,
  ]).toEqual(['unreadable', true, 0, []]);

  phone.disk.failsReads = false;
  await store.open();
  expect(shown(store).dashboard.outstanding).toBe(500);
});

test('a widget that cannot be written does not undo the save, and is tried again', async () => {
  const phone = createPhone();
  const store = await phone.start();
  jest.spyOn(phone.services.widgetHost, 'publish').mockRejectedValueOnce(new Error('No room'));
  expect((await store.commit(createProject('p', { name: 'Site' }))).kind).toBe('saved');
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.snapshots.at(-1).hasProjects).toBe(false);

  store.tick();
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.snapshots.at(-1).hasProjects).toBe(true);
});

describe('Pro', () => {
  const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value));
  async function buyWith(billing) {
    const phone = createPhone({ ledger: withDues().ledger });
    Object.assign(phone.services.billing, billing);
    const buying = (await phone.start()).pro.buy();
    await jest.advanceTimersByTimeAsync(600_000);
    return [await buying, phone.disk.document.device.proUnlocked];
  }

  test('a slow store is unavailable, but a slow owner is not', async () => {
    expect(await buyWith({ getPrice: after(60_000, '$9.99'), buyPro: after(0, 'owned') })).toEqual([
      'unavailable',
      false,
    ]);
    expect(await buyWith({ buyPro: after(300_000, 'owned') })).toEqual(['owned', true]);
  });

  test('an empty list of purchases never takes it away', async () => {
    const store = await createPhone({ ledger: withDues().ledger, device: { proUnlocked: true } }).start();
    expect([await store.pro.check(), store.state.getState().device.proUnlocked]).toEqual(['notOwned', true]);
  });
});
