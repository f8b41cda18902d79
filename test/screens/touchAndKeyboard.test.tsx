import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { pressButtons, registerAppHooks, renderApp, setKeyboardHeight } from '../support/appDriver';
import { TODAY } from '../support/books';

const KEYBOARD_HEIGHT = 336;

registerAppHooks();

function renderReceiptEditor() {
  return renderApp({ path: 'receipt?dueId=sign-off', ledger: sampleBusiness(TODAY) });
}

/** The offset that the library applied to the visible toast, plus the `bottom` of each ancestor view. */
function getToastBottomOffset() {
  const ancestors = [];
  for (let node = screen.getByTestId('toastAnimatedContainer'); node; node = node.parent)
    ancestors.push(node);
  const libraryOffset = ancestors.find(({ props }) => 'bottomOffset' in props).props.bottomOffset;
  return ancestors
    .filter(({ type }) => type === 'View')
    .reduce((offset, { props }) => offset + (StyleSheet.flatten(props.style)?.bottom ?? 0), libraryOffset);
}

test('focusing the amount input selects its whole value', async () => {
  await renderReceiptEditor();
  const { instance } = screen
    .UNSAFE_getAllByType(TextInput)
    .find(({ props }) => props['aria-label'] === 'Amount received');
  instance.setSelection = jest.fn();

  fireEvent(screen.getByLabelText('Amount received'), 'focus');

  expect(instance.setSelection.mock.calls).toEqual([[0, '$1,400.00'.length]]);
});

test('the native selectTextOnFocus prop is enabled on iOS only', async () => {
  await renderReceiptEditor();
  expect(screen.getByLabelText('Amount received')).toHaveProp('selectTextOnFocus', Platform.OS === 'ios');
});

test('Undo keeps the touch responder when the toast’s swipe handler requests it', async () => {
  await renderReceiptEditor();
  await pressButtons('Save $1,400.00');
  expect(screen.getByRole('button', { name: 'Undo' }).props.onResponderTerminationRequest()).toBe(false);
});

test('a visible toast moves down when the keyboard closes', async () => {
  await renderReceiptEditor();
  await setKeyboardHeight(KEYBOARD_HEIGHT);
  await pressButtons('Save $1,400.00');
  const offsetWithKeyboard = getToastBottomOffset();

  await setKeyboardHeight(0);

  expect(getToastBottomOffset()).toBe(offsetWithKeyboard - KEYBOARD_HEIGHT);
});

test('the payment request input is at most 160 points high while the keyboard is open', async () => {
  await renderApp({ path: 'due/sign-off', ledger: sampleBusiness(TODAY) });
  await pressButtons('Ask for payment');

  await setKeyboardHeight(KEYBOARD_HEIGHT);

  const { minHeight, maxHeight } = StyleSheet.flatten(screen.getByLabelText('Message').props.style);
  expect(Math.max(minHeight, maxHeight)).toBeLessThanOrEqual(160);
});
