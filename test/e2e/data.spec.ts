import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { card, record, siteWith } from './support/steps';

const BACKUP = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test('a photo survives export, "Delete all data" and import, and a missing file shows a placeholder', async ({
  app,
  page,
}) => {
  await app.open({ ledger: siteWith(100_000).ledger, path: '/receipt?dueId=Deposit' });
  await app.tap(/^Photo/);
  await app.sees('Receipt photos are in Pro');
  await app.tap(/^Unlock Pro/);
  await app.upload('Choose from the gallery', 'receipt.png', readFileSync('assets/icon.png'));
  await expect(app.button(/Receipt photo/)).toBeVisible();
  await app.tap('Save $1,000.00');
  await app.tab('Settings');
  const { name, text } = await app.download(/^Export backup/);
  await app.sees('Last Jan 14');

  await app.button('Delete all data').press('Enter');
  await app.tap('Delete everything');
  await expect(app.alert('not the word DELETE')).toBeVisible();
  await app.fill({ 'Type DELETE to confirm': 'delete' });
  await app.tap('Delete everything');
  await expect(app.alert('All data deleted')).toBeVisible();
  expect([
    (await app.stored()).ledger.bundles,
    await app.vault(),
    (await app.snapshot()).hasProjects,
  ]).toEqual([[], [], false]);

  await app.upload('Import backup', name, text);
  await expect(app.get('group', 'In the backup')).toContainText('1 project1 due1 receipt1 photo');
  await app.tap('Import');
  await app.tab('Payments');
  await app.tab('Receipts');
  await app.tap(/^Deposit/);
  await app.tap(/Receipt photo/);
  await expect(app.sheet.locator('img')).toHaveJSProperty('naturalWidth', 1024);

  await app.vault('clear');
  await page.reload();
  await app.tap(/Photo missing/);
  await app.tap('Remove');
  await expect(app.button('Photo')).toBeVisible();
});

test('a backup can be imported during onboarding, and a bad one changes nothing', async ({ app }) => {
  await app.open({ isFresh: true });
  await app.upload('Import a backup', 'backup.json', BACKUP.replace('"2027-01-08"', '"2027-02-30"'));
  await app.sees('Design sign-off', '2027-02-30', 'Nothing was changed');
  await app.tap('Close');
  await app.upload('Import a backup', 'backup.json', BACKUP);
  await app.tap('Import');
  await app.tap('Not now');
  await expect(card(app, 'Outstanding')).toContainText('$13,400.00');
});

test('a failed write shows a toast, and keeps the previous state and the form', async ({ app, page }) => {
  await app.open({ ledger: siteWith(100_000).ledger });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.mendStorage = () => void (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await record(app, 'Deposit', '400');
  await expect(app.alert('Couldn’t save')).toBeVisible();
  await app.sees('$1,000.00 left');

  await page.evaluate(() => window.mendStorage());
  await app.tap('Save $400.00');
  await expect(card(app, 'Outstanding')).toContainText('$600.00');
});

for (const [trouble, words, head] of [
  ['unreadable', 'can’t be read', '{"schemaV'],
  ['gone', 'is missing', null],
  ['from a later version', 'needs an update', '{"schemaVersion":2}'],
]) {
  test(`a ledger that is ${trouble} is restored from the safety copy`, async ({ app, page }) => {
    await app.open({ ledger: siteWith(100_000).ledger });
    await page.clock.fastForward(3000);
    await expect.poll(() => app.vault()).toEqual(['safety-1.json']);
    await page.evaluate(
      (text) =>
        text
          ? localStorage.setItem('paidmark/head', text)
          : Object.keys(localStorage).forEach(
              (key) => key.startsWith('paidmark/') && localStorage.removeItem(key),
            ),
      head,
    );

    await page.reload();
    await app.tap('Try again');
    await app.sees(words);
    await app.tap('Restore the safety copy From Jan 14, 2027 · 1 project');
    await app.tap('Restore');
    await expect(card(app, 'Outstanding')).toContainText('$1,000.00');
  });
}

test('a crash in a screen shows a way back', async ({ app, page }) => {
  await app.open({ ledger: siteWith(100_000).ledger, path: '/projects' });
  // Searching needs this, and the Dashboard does not.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.fill({ 'Search by name or client': 'x' });
  await app.tap('Back to Dashboard');
  await expect(card(app, 'Outstanding')).toContainText('$1,000.00');
  expect(app.complaints.splice(0).join()).toContain('normalize');
});
