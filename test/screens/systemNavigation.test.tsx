import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import {
  advanceTimers,
  flushUpdates,
  importCsv,
  pressButtons,
  registerAppHooks,
  renderApp,
} from '../support/appDriver';
import { TODAY } from '../support/books';

registerAppHooks();

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

function emitAppState(status) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls)
    if (eventName === 'change') act(() => void listener(status));
}

if (Platform.OS === 'android')
  describe('the hardware back button', () => {
    test('returns from the onboarding currency step to the tour', async () => {
      await renderApp();
      await pressButtons('Skip');
      await pressHardwareBack();
      expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    });

    test('requires confirmation before discarding the answers of an import preview', async () => {
      const phone = await renderApp({ path: 'spreadsheets', ledger: sampleBusiness(TODAY) });
      await importCsv(phone, 'Client,Amount,Due date\nAcme,100,03/04/2027');
      await userEvent.press(screen.getAllByRole('radio')[0]);

      await pressHardwareBack();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });

if (Platform.OS === 'ios')
  test('the project editor disables the full-screen back swipe', async () => {
    await renderApp({ path: 'edit-project/site', ledger: sampleBusiness(TODAY) });
    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
  });

describe('the time zone check after a return to the foreground', () => {
  async function resumeApp() {
    const followZone = jest.fn();
    const { notifier } = await renderApp({ ledger: sampleBusiness(TODAY), followZone });
    followZone.mockClear();
    emitAppState('active');
    return { followZone, notifier };
  }

  test('runs while a tab is the current screen', async () => {
    const { followZone } = await resumeApp();
    await advanceTimers(2000);
    expect(followZone).toHaveBeenCalledTimes(1);
  });

  test('is skipped when a notification tap opens a screen', async () => {
    const { followZone, notifier } = await resumeApp();
    await advanceTimers(100);
    const [notificationId] = notifier.waiting.keys();
    act(() => notifier.tap(notificationId));
    await advanceTimers(2000);
    expect(followZone).not.toHaveBeenCalled();
  });
});
