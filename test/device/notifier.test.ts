import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { changeProject } from '@/domain/projects/commands';
import { createNotifier } from '@/services/device/notifier';
import { Books, TODAY } from '../support/books';
import { resetSystem, system } from '../support/expoNotificationsMock';
import { createPhone } from '../support/phone';

jest.mock('expo-notifications', () => jest.requireActual('../support/expoNotificationsMock'));
jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });
beforeEach(resetSystem);

const tomorrow = new Date('2027-01-15T09:00');

function startWithProjects(count) {
  const books = new Books();
  for (let at = 0; at < count; at += 1) books.project(`p${at}`, { deadline: books.at(10 + at) });
  return createPhone({ ledger: books.ledger, notifier: createNotifier() }).start();
}

test('nothing is dropped at the system’s limit of 64, even when every reminder is replaced', async () => {
  const store = await startWithProjects(40);
  const { bundles, settings } = store.state.getState().ledger;
  await store.replace({
    settings,
    bundles: bundles.map((bundle) => ({ ...bundle, project: { ...bundle.project, deadline: '2027-12-01' } })),
  });
  await store.resume();
  expect([system.scheduled.size, system.dropped]).toEqual([60, 0]);
});

test('calls that fail are made good by the next sync, and the save still counts', async () => {
  const store = await startWithProjects(1);
  system.failuresLeft = 4;
  expect((await store.commit(changeProject('p0', { deadline: '2027-06-10' }))).kind).toBe('saved');
  await jest.advanceTimersByTimeAsync(0);
  await store.resume();
  expect(
    [...system.scheduled.values()].map(({ trigger }) => trigger.date.getDate()).sort((a, b) => a - b),
  ).toEqual([3, 9, 10]);
});

test('a past time and a refused permission schedule nothing', async () => {
  const notifier = createNotifier();
  await notifier.schedule('past', new Date(`${TODAY}T09:00`), 'Title', 'Body');
  // Android says "granted" with the status "denied" when the app's notifications are switched off.
  system.permission = { status: 'denied', granted: true, canAskAgain: false };
  await notifier.schedule('refused', tomorrow, 'Title', 'Body');
  expect([await notifier.pending(), await notifier.permission()]).toEqual([[], 'denied']);
});

test('on Android the channel exists before the prompt, and reminders use it', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  system.permission = { status: 'denied', granted: false, canAskAgain: true };
  const notifier = createNotifier();
  expect([await notifier.permission(), await notifier.requestPermission()]).toEqual([
    'undetermined',
    'granted',
  ]);
  await notifier.schedule('id', tomorrow, 'Title', 'Body');
  expect(system.scheduled.get('id').trigger).toEqual({
    type: 'date',
    date: tomorrow,
    channelId: system.channels[0],
  });
  platform.restore();
});

test('the tap that started the app is reported once, and later taps too', () => {
  const response = (identifier) => ({ notification: { request: { identifier } } });
  system.lastResponse = response('cold');
  const taps = [];
  createNotifier().onTap((id) => taps.push(id))();
  createNotifier().onTap((id) => taps.push(id));
  system.listeners.forEach((listener) => listener(response('warm')));
  expect(taps).toEqual(['cold', 'warm']);
});
