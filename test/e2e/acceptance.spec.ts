import { books, expect, test } from './support/app';
import { card, dueRow, onboard, openProjects, record, siteWith } from './support/steps';

async function addProject(app, fields) {
  await app.tab('Projects');
  await app.tap('New project');
  await app.fill({ Name: 'Site redesign', ...fields });
}

test('acceptance 1: after onboarding, the Dashboard and the widget are empty', async ({ app, page }) => {
  await app.open({ isFresh: true, notifier: { permission: 'undetermined' } });
  for (const panel of [/every job/, /who still owes/, /yours.alone/]) {
    await expect(app.get('heading', panel)).toBeInViewport();
    await app.tap('Continue');
  }
  await app.tap('Continue with USD');
  await app.tap('Turn on reminders');
  await app.sees('No projects yet', 'Add project');

  await page.reload();
  await app.tab('Settings');
  await app.tap(/^Widget/);
  await expect(app.get('img', 'Small widget: Add your first project')).toBeVisible();
});

test('acceptance 2: a new project is on the list and among the next deadlines', async ({ app }) => {
  await app.open();
  await addProject(app, { Deadline: '2027-01-19' });
  await app.tap('Save project');
  await expect(app.title).toHaveText('Site redesign');
  await app.tap('Back');
  await expect(card(app, 'Site redesign')).toContainText('Awarded');
  await app.tab('Dashboard');
  await expect(app.get('region', 'Next deadlines')).toContainText(/Site redesign.*In 5 days/);
});

test('acceptance 3: a reminder fires at 09:00 on the day before the deadline', async ({ app, page }) => {
  await app.open();
  await addProject(app, { Deadline: '2027-01-17' });
  for (const offset of ['On the day', '7 days']) await app.tap(offset, 'checkbox');
  await app.tap('Save project');
  await app.sees('Next reminder Jan 16');

  const firedAt = (time) =>
    page.clock.setSystemTime(new Date(time)).then(() => page.evaluate(() => window.notifier.fire()));
  expect(await firedAt('2027-01-16T08:59:00-05:00')).toEqual([]);
  expect(await firedAt('2027-01-16T09:00:00-05:00')).toMatchObject([
    { title: 'Site redesign', body: 'The deadline is tomorrow.' },
  ]);
});

test('acceptance 4: cancelling removes the reminder and the deadline', async ({ app }) => {
  await app.open({
    ledger: books().project('Site redesign', { deadline: '2027-01-17', reminderOffsetsDays: [1] }).ledger,
  });
  await expect.poll(() => app.pendingReminders()).toHaveLength(1);
  await app.tap(/Site redesign/);
  await app.tap(/^Change status/);
  await app.pick('Cancelled');
  await expect.poll(() => app.pendingReminders()).toEqual([]);
  await app.tap('Back');
  await expect(app.get('region', 'Next deadlines')).toContainText('No deadlines ahead');
});

test('acceptance 5: a part payment lowers the balance and the outstanding total', async ({ app }) => {
  await app.open({ ledger: siteWith(100_000).ledger });
  await expect(card(app, 'Outstanding')).toContainText('$1,000.00');
  await record(app, 'Deposit', '400');
  await expect(card(app, 'Outstanding')).toContainText('$600.00');
  await app.tab('Payments');
  await expect(card(app, 'Deposit')).toContainText(/\$600\.00.*Partial/);
});

test('acceptance 6: a due of yesterday is overdue', async ({ app }) => {
  await app.open({ ledger: siteWith().due('site', 'Deposit', 50_000, -1).ledger });
  await expect(card(app, 'Overdue')).toContainText('$500.00');
  await app.tab('Payments');
  await app.tab('Overdue');
  await expect(card(app, 'Deposit')).toContainText(/\$500\.00.*Overdue.*1 day late/);
});

test('acceptance 7: cancelling an overpayment saves nothing and keeps the form', async ({ app }) => {
  await app.open({ ledger: siteWith(50_000).ledger });
  await record(app, 'Deposit', '600');
  await app.sees('Overpaid by $100.00');
  await app.tap('Cancel');
  await expect(app.field('Amount received')).toHaveValue('$600.00');
  expect((await app.stored()).ledger.bundles[0].receipts).toEqual([]);
});

test('acceptance 8: a deadline before the start blocks Save', async ({ app }) => {
  await app.open();
  await addProject(app, { 'Start date': '2027-02-01', Deadline: '2027-01-31' });
  await app.tap('Save project');
  await expect(app.alert('Can’t be before the start')).toBeInViewport();
  expect((await app.stored()).ledger.bundles).toEqual([]);
  await app.tap('Clear deadline');
  await app.tap('Save project');
  await expect(app.title).toHaveText('Site redesign');
});

test('acceptance 9: the eleventh open project shows the upsell', async ({ app }) => {
  await app.open({ ledger: openProjects(10).ledger, path: '/projects' });
  await app.tap('New project');
  await app.sees('More projects are in Pro');
  await app.tap('Not now');
  await app.sees('10 of 10', 'All 10');
});

test('acceptance 10: a new due reaches the widget', async ({ app }) => {
  await app.open({ ledger: siteWith(10_000).ledger });
  await app.tap('Add');
  await app.tap(/^Add due/);
  await app.fill({ Amount: '250' });
  await app.tap('Save due');
  await expect.poll(() => app.snapshot()).toMatchObject({ totalDue: 35_000, totalText: '$350.00' });
});

test('acceptance 11: with notifications denied, a banner shows and all screens work', async ({
  app,
  page,
}) => {
  await app.open({ isFresh: true, notifier: { permission: 'undetermined', answer: 'denied' } });
  await onboard(app);
  await addProject(app, { Deadline: '2027-02-01' });
  await app.tap('Save project');
  await app.sees('Reminders are off');
  await app.tap('Back');
  for (const tab of ['Payments', 'Settings', 'Dashboard']) {
    await app.tab(tab);
    await expect(app.title).toHaveText(tab);
  }
  await app.tap(/^Reminders are off/);
  await expect
    .poll(() => page.evaluate(() => window.notifier.calls))
    .toEqual([['requestPermission'], ['openSettings']]);

  await page.evaluate(() => (window.notifier.status = 'granted'));
  await app.returnToForeground();
  await expect(card(app, 'Reminders are off')).toBeHidden();
  await expect.poll(() => app.pendingReminders()).toHaveLength(3);
});

test('acceptance 12: deleting a project takes its dues and receipts, and can be undone', async ({ app }) => {
  await app.open({
    ledger: siteWith(100_000, 50_000).receipt('Deposit', 40_000).project('Other').due('Other', 'Fee', 7000)
      .ledger,
    path: '/project/site',
  });
  await expect(dueRow(app, 'Deposit')).toContainText('$400.00 received');
  await app.tap('Edit project');
  await app.tap('Delete project');
  await app.sees('2 dues, 1 receipt worth $400.00');
  await app.tap('Delete project');
  await expect(card(app, 'Outstanding')).toContainText('$70.00');
  await expect(card(app, 'Received this month')).toContainText('$0.00');
  await app.tap('Undo');
  await expect(card(app, 'Outstanding')).toContainText('$1,170.00');
});
