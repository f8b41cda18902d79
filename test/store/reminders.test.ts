import { expect, jest, test } from '@jest/globals';
import { savePayment } from '@/domain/payments/receipts';
import { changeProject, deleteProject } from '@/domain/projects/commands';
import { Books, TODAY } from '../support/books';
import { createPhone } from '../support/phone';

jest.useFakeTimers();

const site = (fields) => new Books().project('site', fields);

async function startAt(time, { ledger }, prepare = () => {}) {
  jest.setSystemTime(new Date(time));
  const phone = createPhone({ ledger });
  prepare(phone);
  const store = await phone.start();
  return {
    ...phone,
    store,
    times: () => [...phone.notifier.waiting.values()].map(({ fireAt }) => fireAt).sort(),
    async commit(command, consent) {
      const result = await store.commit(command, consent);
      await jest.advanceTimersByTimeAsync(0);
      return result;
    },
    async returnAt(later, { delivers = true } = {}) {
      jest.setSystemTime(new Date(later));
      if (delivers) phone.notifier.fire();
      await store.resume();
    },
  };
}

test('reminders are at 09:00 local on both sides of a clock change', async () => {
  const phone = await startAt(
    `${TODAY}T10:00`,
    site({ deadline: '2027-03-15', reminderOffsetsDays: [2, 1] }),
  );
  expect(phone.times()).toEqual(['2027-03-13T14:00:00.000Z', '2027-03-14T13:00:00.000Z']);
  expect(
    phone.disk.document.device.reminders.map(({ projectId, offsetDays }) => [projectId, offsetDays]),
  ).toEqual([
    ['site', 2],
    ['site', 1],
  ]);
});

test('at 09:01, this morning’s reminder is skipped', async () => {
  const phone = await startAt(
    `${TODAY}T09:01`,
    site({ deadline: '2027-01-15', reminderOffsetsDays: [1, 0] }),
  );
  expect(phone.notifier.calls).toHaveLength(1);
  expect(phone.times()).toEqual(['2027-01-15T14:00:00.000Z']);
});

test('a due paid on its date gives no overdue alert', async () => {
  const phone = await startAt(`${TODAY}T10:00`, site().due('site', 'a', 500, 0));
  expect(phone.times()).toEqual(['2027-01-15T14:00:00.000Z']);
  await phone.commit(
    savePayment({ shares: [{ dueId: 'a', amount: 500 }], receivedOn: TODAY, method: 'bank' }),
  );
  expect(phone.times()).toEqual([]);
});

test('a Completed project gives one overdue alert, without amounts, and no deadline reminder', async () => {
  const phone = await startAt(
    `${TODAY}T10:00`,
    site({ status: 'completed', deadline: '2027-01-16' }).due('site', 'Final', 500, 0),
  );
  for (const day of [15, 16, 17]) await phone.returnAt(`2027-01-${day}T09:30`);
  expect(phone.notifier.delivered).toMatchObject([
    { title: 'Payment overdue: Final', body: 'site. It was due yesterday.' },
  ]);
});

test('of 120 reminders the soonest 60 are pending, and the rest follow as those pass', async () => {
  const books = new Books();
  for (let at = 0; at < 40; at += 1)
    books.project(`p${at}`, { deadline: books.at(3 + 3 * at), reminderOffsetsDays: [2, 1, 0] });
  const phone = await startAt(`${TODAY}T10:00`, books);
  expect(phone.times().map((time) => time.slice(0, 10))).toEqual(
    Array.from({ length: 60 }, (_, at) => books.at(at + 1)),
  );

  for (const offset of [50, 100, 150]) await phone.returnAt(`${books.at(offset)}T10:00`);
  expect([
    phone.notifier.delivered.length,
    new Set(phone.notifier.delivered.map(({ id }) => id)).size,
  ]).toEqual([120, 120]);
});

test('what is pending follows a rename, a deletion, its Undo and a wipe', async () => {
  const phone = await startAt(`${TODAY}T10:00`, site({ deadline: '2027-01-20', reminderOffsetsDays: [1] }));
  const titles = () =>
    jest
      .advanceTimersByTimeAsync(0)
      .then(() => [...phone.notifier.waiting.values()].map(({ title }) => title));
  await phone.commit(changeProject('site', { name: 'Shop' }));
  expect(await titles()).toEqual(['Shop']);
  const deletion = await phone.commit(deleteProject('site'), { deletion: true });
  expect(await titles()).toEqual([]);
  await phone.store.undo(deletion);
  expect(await titles()).toEqual(['Shop']);
  await phone.store.safekeeping.deleteEverything();
  expect(await titles()).toEqual([]);
});

test('one that is late is left alone while its cause stands, and never scheduled again', async () => {
  const phone = await startAt(`${TODAY}T08:00`, site({ deadline: TODAY }));
  await phone.returnAt(`${TODAY}T09:20`, { delivers: false });
  expect([phone.notifier.calls.length, phone.times().length]).toEqual([1, 1]);
  await phone.commit(changeProject('site', { status: 'cancelled' }));
  expect(phone.times()).toEqual([]);
});

test('after a flight west, reminders move to the new 09:00 and this morning’s does not fire twice', async () => {
  const phone = await startAt(
    `${TODAY}T08:00`,
    site({ deadline: '2027-01-15', reminderOffsetsDays: [1, 0] }),
  );
  globalThis.setTimeZone('America/Los_Angeles');
  await phone.returnAt(`${TODAY}T07:00`);
  expect([phone.notifier.delivered.length, phone.times()]).toEqual([1, ['2027-01-15T17:00:00.000Z']]);
});

test('permission that is granted later schedules what is called for', async () => {
  const phone = await startAt(
    `${TODAY}T10:00`,
    site({ deadline: '2027-01-30' }),
    ({ notifier }) => (notifier.status = 'denied'),
  );
  expect([phone.times(), phone.store.state.getState().permission]).toEqual([[], 'denied']);
  phone.notifier.status = 'granted';
  await phone.returnAt(`${TODAY}T10:05`);
  expect(phone.times()).toHaveLength(3);
});

test('a sync that failed halfway is completed by the next', async () => {
  const phone = await startAt(`${TODAY}T10:00`, site({ deadline: '2027-01-30' }));
  jest.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(new Error('Busy'));
  jest.spyOn(phone.notifier, 'cancel').mockRejectedValueOnce(new Error('Busy'));
  await phone.commit(changeProject('site', { deadline: '2027-02-20' }));
  expect(phone.times()[0]).toMatch(/^2027-01/);
  await phone.returnAt(`${TODAY}T10:05`);
  expect(phone.times().map((time) => time.slice(5, 10))).toEqual(['02-13', '02-19', '02-20']);
});

test('a clock that is set back does not repeat a reminder', async () => {
  const phone = await startAt(`${TODAY}T08:00`, site({ deadline: TODAY }));
  for (const time of ['09:01', '08:02', '09:05']) await phone.returnAt(`${TODAY}T${time}`);
  expect(phone.notifier.delivered).toHaveLength(1);
});

test('each start sets the pending reminders again, in case the system has dropped their alarms', async () => {
  const phone = await startAt(`${TODAY}T08:00`, site({ deadline: TODAY }));
  await phone.start();
  expect([phone.notifier.calls.map(([call]) => call), phone.times().length]).toEqual([
    ['schedule', 'schedule'],
    1,
  ]);
});
