import { books, expect, test } from './support/app';
import { LEDGERS } from './support/scenes';
import { dueRow, siteWith } from './support/steps';

test('a project’s whole life is in its history after a reload', async ({ app, page }) => {
  await app.open({ ledger: siteWith().ledger, path: '/edit-project' });
  await app.fill({ Name: 'Packaging', Client: 'har', Notes: 'Three sizes' });
  await app.tap('Harbor Coffee');
  await app.pick('In Pipeline');
  await app.tap('Save project');
  await app.sees('Harbor Coffee', 'Three sizes', 'Since today');

  for (const [status, day] of [
    ['Awarded', 16],
    ['On Hold', 20],
    ['Awarded', 26],
    ['Completed', 29],
  ]) {
    await page.clock.setSystemTime(new Date(`2027-01-${day}T15:00:00Z`));
    await app.tap(/^Change status/);
    if (status === 'On Hold') await app.fill({ 'Note for the history (optional)': 'Waiting for copy' });
    await app.pick(status);
    if (status === 'Completed') await app.tap('Set to 100%');
    await expect(app.alert(`Now ${status}`)).toBeVisible();
  }

  await page.reload();
  await app.tap('See all history');
  await app.pick('Status');
  const entries = app.get('region', 'Timeline').getByRole('button');
  await expect(entries).toContainText([
    /Awarded to Completed/,
    /On Hold to Awarded3 days/,
    /Awarded to On Hold6 days · Waiting for copy/,
    /In Pipeline to Awarded4 days/,
    /Started as In Pipeline2 days/,
  ]);

  await app.tap(/^Awarded to On Hold/);
  await app.fill({ Date: '2027-01-27' });
  await app.tap('Save change');
  await expect(app.alert('between the changes')).toBeVisible();
  await app.fill({ Date: '2027-01-25' });
  await app.tap('Save change');
  await expect(app.get('region', 'Time in each status')).toContainText(/Awarded12 daysOn Hold1 day/);
});

test('the list filters, searches and sorts, and remembers its sort', async ({ app, page }) => {
  const rows = app.button(/owed/);
  await app.open({ ledger: LEDGERS.sample, path: '/projects' });
  await expect(rows).toHaveText([/^Site/, /^Brand.*behind/, /^Annual/, /^Booking/, /^Menu/, /^Trade/]);
  await app.pick('Awarded 2');
  await expect(rows).toHaveCount(2);
  await app.fill({ 'Search by name or client': 'OSTÉRIA' });
  await app.sees('No matching projects');
  await app.pick('All 1');
  await expect(rows).toHaveText([/^Menu/]);

  await app.tap('Clear search');
  await app.tap(/^Sort/);
  await app.pick('Value, lowest first');
  await expect(app.button('Sort: Value, lowest first')).toBeVisible();
  await page.reload();
  await expect(rows).toHaveText([/^Menu/, /^Annual/, /^Site/, /^Booking/, /^Brand/, /^Trade/]);
});

test('milestones are added, reordered and ticked, and 100% offers Completed', async ({ app }) => {
  await app.open({ ledger: siteWith(50_000).ledger, path: '/project/site' });
  for (const Title of ['Launch', 'Sketches']) {
    await app.tap('Add milestone');
    await app.fill({ Title });
    if (Title === 'Launch') await app.tap(/^Due None/).then(() => app.tap(/^Deposit/));
    await app.tap('Save milestone');
  }
  await app.tap('Options for Sketches');
  await app.tap('Move up');
  await expect(app.page.getByRole('checkbox')).toHaveText(['Sketches', 'Launch$500.00']);

  await app.tap('Sketches', 'checkbox');
  await app.tap('Update progress');
  await app.tap('+10%');
  await app.fill({ 'Note (optional)': 'Copy is in' });
  await app.tap('Save progress');
  await expect(app.get('region', 'History')).toContainText('Progress 0% to 60%Copy is in');

  await app.tap(/^Launch/, 'checkbox');
  await app.sees('$500.00 is still owed');
  await app.tap('Mark Completed');
  await expect(app.button('Change status: Completed')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Change status: Awarded')).toBeVisible();
});

test('cancelling keeps or waives each due, and reopening offers a new deadline', async ({ app }) => {
  await app.open({
    ledger: books()
      .project('site', { deadline: '2027-01-02' })
      .due('site', 'Deposit', 100)
      .due('site', 'Launch', 200).ledger,
    path: '/project/site',
  });
  await app.tap(/^Change status/);
  await app.pick('Cancelled');
  await app.tap(/^Waive Launch/, 'switch');
  await app.tap('Cancel project');
  await expect(dueRow(app, 'Deposit')).toContainText(/Unpaid.*project cancelled/);
  await expect(dueRow(app, 'Launch')).toContainText('Waived');

  await app.tap(/^Change status/);
  await app.pick('Awarded');
  await app.pick('30 days');
  await app.tap('Set deadline');
  await app.sees('30 days left', 'From Jan 2 to Feb 13');
});

test('a duplicate shifts to its new start, with its own reminders and no receipts', async ({ app }) => {
  await app.open({ ledger: LEDGERS.sample, path: '/project/site' });
  await app.tap('Duplicate project');
  await app.fill({ 'Start date': '2027-03-01' });
  await app.tap('3 days', 'checkbox');
  await expect(app.alert('Three reminders at most')).toBeVisible();
  await app.tap('7 days', 'checkbox');
  await app.tap('Another number of days');
  await app.fill({ 'Days before the deadline': '21' });
  await app.tap('Add reminder');
  await app.tap('Save project');
  await app.sees('Deadline Apr 19', 'Next reminder Mar 29');
  await expect(dueRow(app, 'Deposit')).toContainText(/Nothing received.*Mar 3/);
});
