import { expect, test } from '@jest/globals';
import Slider from '@react-native-community/slider';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { pressButtons, registerAppHooks, renderApp, typeText } from '../support/appDriver';
import { TODAY } from '../support/books';

registerAppHooks();

async function openProgressSheet() {
  await renderApp({ path: 'project/site', ledger: sampleBusiness(TODAY) });
  await pressButtons('Update progress');
}

test('opening a sheet moves accessibility focus to its title', async () => {
  await openProgressSheet();
  const events = AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([view, eventType]) => ({
    text: view.props.children,
    eventType,
  }));
  expect(events).toEqual([{ text: 'Update progress', eventType: 'focus' }]);
});

test('the progress slider has the label prop that its native view reads', async () => {
  await openProgressSheet();
  expect(screen.UNSAFE_getByType(Slider).props.accessibilityLabel).toBe('Progress');
});

test('a progress step announces the new percentage', async () => {
  await openProgressSheet();
  const initialProgress = screen.UNSAFE_getByType(Slider).props.value;
  await pressButtons('+10%');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`${initialProgress + 10}%`);
});

test('an amount above the balance announces the excess', async () => {
  await renderApp({ path: 'receipt?dueId=sign-off', ledger: sampleBusiness(TODAY) });
  await typeText('Amount received', '1500');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '$100.00 more than the balance',
  );
});
