import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking, Platform } from 'react-native';
import { App } from '@/App';
import { dismissSheets } from '@/components/sheets/sheetStack';
import { createStore } from '@/store/store';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { TODAY } from '../support/books';
import { createMemoryRepo } from '../support/memoryRepo';
import { createPhone } from '../support/phone';

// The whole app on React Native's own JavaScript, for what the browser forgives or never loads.
let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  dismissSheets();
  complaints = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
});

afterEach(() => expect(complaints).toEqual([]));

async function settle() {
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(300));
  const withRawText = screen.root.findAll(
    ({ type, children }) =>
      typeof type === 'string' && type !== 'Text' && children.some((child) => isRawText(child)),
  );
  expect(withRawText.map(({ type }) => `text outside <Text>, in a ${type}`)).toEqual([]);
}

function isRawText(node) {
  return typeof node === 'string' || (typeof node.type !== 'string' && node.children.some(isRawText));
}

async function open({ path, ...stored } = {}) {
  const phone = createPhone({ ...stored, followZone() {} });
  Linking.getInitialURL.mockResolvedValue(path && `paidmark://${path}`);
  render(<App store={createStore({ repo: createMemoryRepo(phone.disk), ...phone.services })} />);
  await settle();
  return phone;
}

async function tap(...names) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function pickDay(label, date) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    return tap(label);
  }
  await tap(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await tap('Done');
}

test('the main flow works from onboarding to a receipt, with the system’s date picker', async () => {
  const phone = await open();
  await tap('Skip', 'Continue with USD', 'Turn on reminders', 'Add project');
  await type('Name', 'Site redesign');
  await tap('Save project', 'Add due');
  await type('Amount', '1,000.00');
  await pickDay(/^Due date:/, new Date(2027, 2, 1, 0, 30));
  await tap('Save due', 'Record receipt for Payment');
  await type('Amount received', '400');
  await tap('Save $400.00');

  expect(screen.getByText('Partial')).toBeOnTheScreen();
  expect(phone.disk.document.ledger.bundles).toMatchObject([
    { dues: [{ amount: 100_000, dueDate: '2027-03-01' }], receipts: [{ amount: 40_000 }] },
  ]);
});

test('a double tap on Save does not answer the question that it opens', async () => {
  const ledger = sampleBusiness(TODAY);
  const phone = await open({ path: 'receipt?dueId=sign-off', ledger });
  await type('Amount received', '90000');
  await userEvent.press(screen.getByRole('button', { name: 'Save $90,000.00' }));
  await act(() => jest.advanceTimersByTimeAsync(50));
  await tap('Confirm');
  expect(phone.disk.document.ledger.bundles).toEqual(ledger.bundles);

  await tap('Confirm');
  expect(screen.getByText(/^Recorded \$90,000.00/)).toBeOnTheScreen();
});

test.each([
  ['dashboard', 'Largest dues'],
  ['dashboard?upsell=widget', /^Unlock Pro/],
  ['projects', 'Brand identity'],
  ['payments', 'Final artwork'],
  ['payments?segment=receipts', 'Received · 6'],
  ['settings', 'Delete all data'],
  ['project/site', 'Wireframes'],
  ['project/site/history', 'Awarded to On Hold'],
  ['project/report/plan', 'Add 2 dues'],
  ['edit-project/site', 'Key project'],
  ['due/sign-off', 'Received by bank'],
  ['receipt', 'Which due does it pay?'],
  ['cash-flow', 'Week by week'],
  ['clients', 'Lumen Yoga'],
  ['client?name=Harbor%20Coffee', 'Usually pays'],
  ['spreadsheets', 'Export CSV'],
  ['widget', 'Total due'],
  ['pro', 'Unlock Pro for $9.99'],
  ['about', 'We collect nothing'],
])('the link to %s draws its screen', async (path, text) => {
  await open({ path, ledger: sampleBusiness(TODAY) });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['dashboard', 'Add', 'New project'],
  ['project/site', /^Change status/, 'On Hold'],
  ['project/site', 'Update progress', 'Save progress'],
  ['project/site', 'Add milestone', 'Save milestone'],
  ['payments?segment=receipts', 'Period', 'Use this range'],
  ['due/sign-off', 'Write off or waive the rest', 'Close the rest'],
  ['due/sign-off', 'Refund money received', 'Save refund'],
  ['due/sign-off', 'Ask for payment', 'Share message'],
  ['receipt?dueId=sign-off', 'Tax withheld or fee', '% of the due'],
  ['settings', /^Currency/, 'US Dollar'],
])('on %s, %s opens its sheet', async (path, button, text) => {
  await open({ path, ledger: sampleBusiness(TODAY) });
  await tap(button);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
