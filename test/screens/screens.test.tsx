import { expect, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { advanceTimers, pressButtons, registerAppHooks, renderApp, typeText } from '../support/appDriver';
import { TODAY } from '../support/books';

registerAppHooks();

async function pickDay(label, date) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    return pressButtons(label);
  }
  await pressButtons(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await pressButtons('Done');
}

test('the main flow works from onboarding to a receipt, with the system’s date picker', async () => {
  const phone = await renderApp();
  await pressButtons('Skip', 'Continue with USD', 'Turn on reminders', 'Add project');
  await typeText('Name', 'Site redesign');
  await pressButtons('Save project', 'Add due');
  await typeText('Amount', '1,000.00');
  await pickDay(/^Due date:/, new Date(2027, 2, 1, 0, 30));
  await pressButtons('Save due', 'Record receipt for Payment');
  await typeText('Amount received', '400');
  await pressButtons('Save $400.00');

  expect(screen.getByText('Partial')).toBeOnTheScreen();
  expect(phone.disk.document.ledger.bundles).toMatchObject([
    { dues: [{ amount: 100_000, dueDate: '2027-03-01' }], receipts: [{ amount: 40_000 }] },
  ]);
});

test('a double tap on Save does not answer the question that it opens', async () => {
  const ledger = sampleBusiness(TODAY);
  const phone = await renderApp({ path: 'receipt?dueId=sign-off', ledger });
  await typeText('Amount received', '90000');
  await userEvent.press(screen.getByRole('button', { name: 'Save $90,000.00' }));
  await advanceTimers(50);
  await pressButtons('Confirm');
  expect(phone.disk.document.ledger.bundles).toEqual(ledger.bundles);

  await pressButtons('Confirm');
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
  await renderApp({ path, ledger: sampleBusiness(TODAY) });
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
  await renderApp({ path, ledger: sampleBusiness(TODAY) });
  await pressButtons(button);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
