import { expect, test, TODAY } from './support/app';
import { findLayoutFaults } from './support/layoutFaults';
import { card, dueRow, onboard, projectToReceipt, record, siteWith } from './support/steps';

test('from a new project to a receipt, which a reload keeps, with no request to another origin', async ({
  app,
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.open({ isFresh: true });
  await onboard(app);
  await projectToReceipt(app);

  await page.reload();
  await expect(dueRow(app, 'Deposit')).toContainText(/\$600\.00.*Partial/);
  await app.tap('Back');
  await expect(card(app, 'Outstanding')).toContainText('$600.00');
  expect([...origins]).toEqual([baseURL]);
});

for (const [locale, currency, typed, balance] of [
  ['de-DE', 'EUR', { due: '3.000', receipt: '123,50' }, '2.876,50 €'],
  ['en-IN', 'INR', { due: '₹1,25,000', receipt: 'Rs.50' }, '₹1,24,950.00'],
  ['ja-JP', 'JPY', { due: '2,000', receipt: '１６６７' }, '￥333'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the main flow works with ${currency}`, async ({ app }) => {
      await app.open({ isFresh: true });
      await onboard(app, currency);
      await projectToReceipt(app, typed);
      await expect(dueRow(app, 'Deposit')).toContainText(balance);
    });
  });
}

test('the main flow works with text at 200%', async ({ app, page }) => {
  await app.open({ hasLargeText: true });
  await projectToReceipt(app);
  await expect(app.get('heading', 'Dues')).toHaveCSS('font-size', '30px');
  expect(await page.evaluate(findLayoutFaults)).toEqual([]);
});

test('the main flow works by keyboard alone, and Escape closes a sheet before a screen', async ({
  app,
  page,
}) => {
  async function reach(control) {
    await control.waitFor();
    for (
      let presses = 0;
      presses < 40 && !(await control.evaluate((element) => element === document.activeElement));
      presses += 1
    )
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  const press = (name, role = 'button') =>
    reach(app.get(role, name)).then(() => page.keyboard.press(role === 'button' ? 'Enter' : 'Space'));
  const type = (name, text) => reach(app.field(name)).then(() => page.keyboard.type(text));

  await app.open();
  await press('Add project');
  await type('Name', 'Site redesign');
  await type('Deadline', '02012027');
  await press('On Hold', 'radio');
  await reach(app.get('slider', 'Progress'));
  await page.keyboard.press('PageUp');
  await press('Save project');
  await press('Add due');
  await type('Amount', '1000');
  await press('Save due');
  await press('Record receipt');
  await type('Amount received', '400');
  await press(/^Save /);
  await press('Update progress');
  await expect(app.sheet).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.button('Update progress')).toBeFocused();
  await app.sees('On Hold', '10%', 'Deadline Feb 1', '$600.00', 'Partial');
});

test.describe('two taps', () => {
  for (const [job, path, act, outcome] of [
    [
      'a payment in full from the Dashboard',
      '/',
      (app) => record(app, 'Deposit'),
      'Recorded $1,000.00. Deposit is paid.',
    ],
    [
      'a part payment',
      '/',
      (app) =>
        app
          .tap(/^Record/)
          .then(() => typeInto(app, 'Amount received', '400'))
          .then(() => app.tap(/^Save /)),
      '$600.00 left',
    ],
    [
      'a status change',
      '/project/site',
      (app) => app.tap(/^Change status/).then(() => app.pick('On Hold')),
      'Now On Hold',
    ],
    [
      'a new project',
      '/projects',
      (app) =>
        app
          .tap('New project')
          .then(() => typeInto(app, 'Name', 'Logo'))
          .then(() => app.tap('Save project')),
      'Project added',
    ],
  ]) {
    test(`make ${job}`, async ({ app }) => {
      await app.open({ ledger: siteWith(100_000).ledger, path });
      await act(app);
      await expect(app.alert(outcome)).toBeVisible();
      expect(app.taps).toBe(2);
    });
  }

  async function typeInto(app, name, text) {
    await expect(app.field(name)).toBeFocused();
    await app.page.clock.runFor(50);
    await app.page.keyboard.type(text);
  }
});

test('a due for today turns overdue at midnight with no tap', async ({ app, page }) => {
  await app.open({
    ledger: siteWith().due('site', 'Deposit', 50_000, 0).ledger,
    path: '/project/site',
    time: `${TODAY}T23:59:00-05:00`,
  });
  await expect(dueRow(app, 'Deposit')).toContainText('Unpaid');
  await page.clock.fastForward('02:00');
  await expect(dueRow(app, 'Deposit')).toContainText('Overdue');
});

test('each bad amount gets an inline message, and leaving asks first', async ({ app }) => {
  await app.open({ ledger: siteWith().ledger, path: '/due' });
  for (const [Amount, message] of Object.entries({
    '0.00': 'more than 0',
    '1e3': 'in digits',
    '-5': 'more than 0',
    12.345: '2 decimals',
    '0,500': 'separators',
    '1,000,000,000': '999,999,999.99',
  })) {
    await app.fill({ Amount });
    await app.tap('Save due');
    await expect(app.alert(message)).toBeVisible();
  }
  await app.tap('Back');
  await app.tap('Discard');
  await app.sees('Add your first due');
});

test('Save tapped twice, fast, records one receipt', async ({ app }) => {
  await app.open({ ledger: siteWith(100_000).ledger, path: '/receipt?dueId=Deposit' });
  await app.tap('Half');
  await app.button('Save $500.00').evaluate((save) => [save.click(), save.click()]);
  await expect(card(app, 'Outstanding')).toContainText('$500.00');
  expect((await app.stored()).ledger.bundles[0].receipts).toHaveLength(1);
});

test('a tapped notification opens its due or project, also from a cold start, and copes with a deleted one', async ({
  app,
  page,
}) => {
  const about = (record) => `2027-01-14T14:00:00.000Z/2027-01-14/${record}`;
  await app.open({ ledger: siteWith(100_000).ledger, notifier: { startingTap: about('due/Deposit') } });
  await expect(app.field('Label')).toHaveValue('Deposit');
  await page.evaluate((id) => window.notifier.tap(id), about('project/site'));
  await expect(app.title).toHaveText('Site redesign');
  await page.evaluate((id) => window.notifier.tap(id), about('project/gone'));
  await expect(app.alert('That project has been deleted')).toBeVisible();
});
