// Renders the whole app on React Native's iOS or Android JavaScript, with native views mocked.
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { App } from '@/App';
import { dismissSheets } from '@/components/sheets/sheetStack';
import { createStore } from '@/store/store';
import { TODAY } from './books';
import { createMemoryRepo } from './memoryRepo';
import { createPhone } from './phone';

const keyboardStore = create(() => ({ height: 0, isVisible: false }));

/** Resets the clock, window, keyboard and sheets before each test, and fails a test that logs a warning. */
export function registerAppHooks() {
  let consoleMessages;
  beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
    keyboardStore.setState(keyboardStore.getInitialState());
    useKeyboardState.mockImplementation(keyboardStore);
    dismissSheets();
    consoleMessages = [];
    for (const level of ['error', 'warn'])
      jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(args.join(' ')));
  });
  afterEach(() => expect(consoleMessages).toEqual([]));
}

function isRawText(node) {
  return typeof node === 'string' || (typeof node.type !== 'string' && node.children.some(isRawText));
}

function expectNoRawText() {
  const viewsWithRawText = screen.root.findAll(
    ({ type, children }) => typeof type === 'string' && type !== 'Text' && children.some(isRawText),
  );
  expect(viewsWithRawText.map(({ type }) => `text outside <Text>, in a ${type}`)).toEqual([]);
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushUpdates() {
  for (let iteration = 0; iteration < 3; iteration += 1) await advanceTimers(300);
  expectNoRawText();
}

export async function renderApp({ path, ...phoneOptions } = {}) {
  const phone = createPhone({ followZone() {}, ...phoneOptions });
  Linking.getInitialURL.mockResolvedValue(path && `paidmark://${path}`);
  render(<App store={createStore({ repo: createMemoryRepo(phone.disk), ...phone.services })} />);
  await flushUpdates();
  return phone;
}

export async function pressButtons(...names) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setKeyboardHeight(height) {
  act(() => keyboardStore.setState({ height, isVisible: height > 0 }));
  await flushUpdates();
}

/** On the Spreadsheets screen, selects a file that contains `csvText`. */
export async function importCsv(phone, csvText) {
  const bytes = new TextEncoder().encode(csvText);
  phone.services.files.choose = async () => ({
    name: 'dues.csv',
    size: bytes.length,
    bytes: async () => bytes,
  });
  await pressButtons(/^Import dues from a CSV file/);
}
