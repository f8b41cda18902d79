import { expect, test } from './support/app';
import { card, openProjects, siteWith } from './support/steps';

const setStore = (page, store) =>
  page.evaluate(
    (value) => localStorage.setItem('stand-in-store', value),
    JSON.stringify({ delayMs: 0, ...store }),
  );

test('the currency relabels after a warning, and appearance and default reminders are kept', async ({
  app,
  page,
}) => {
  await app.open({ ledger: siteWith(100_000).ledger, path: '/settings' });
  await app.tap(/^Currency/);
  await app.fill({ 'Search currencies': 'yen' });
  await app.pick(/^JPY/);
  await app.sees('does not convert', 'Before$1,000.00', 'After¥1,000');
  await app.tap('Relabel as JPY');
  await app.tap(/^Default reminders/);
  await app.tap('7 days', 'checkbox');
  await app.tap('Save reminders');
  await app.tap(/^Appearance/);
  await app.pick('Dark');
  await app.sees('AppearanceDark');

  await page.reload();
  await app.sees('1, 0 days');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(20, 20, 18)');
  await app.tab('Dashboard');
  await expect(card(app, 'Outstanding')).toContainText('¥1,000');
});

test('after buying Pro, the owner goes on with the new project', async ({ app }) => {
  await app.open({ ledger: openProjects(10).ledger, path: '/projects' });
  await app.tap('New project');
  await app.tap('Unlock Pro for $9.99');
  await app.fill({ Name: 'Eleventh' });
  await app.tap('Save project');
  await expect(app.title).toHaveText('Eleventh');
});

test('each answer of the store has its own words, and only a purchase unlocks Pro', async ({ app, page }) => {
  await app.open({ path: '/pro' });
  for (const [store, words] of [
    [{ result: 'refused' }, 'Store unavailable, try later'],
    [{ result: 'cancelled' }, 'You were not charged'],
    [{ result: 'unreachable' }, 'Store unavailable, try later'],
    [{ result: 'pending' }, 'waiting for approval'],
    [{ delayMs: 60_000 }, 'Store unavailable, try later'],
    [{ sheetMs: 19_000 }, 'Paidmark Pro is unlocked'],
  ]) {
    expect((await app.stored()).device.proUnlocked).toBe(false);
    await setStore(page, store);
    await app.tap(/^Unlock Pro/);
    await page.clock.runFor(50);
    await page.clock.fastForward(20_000);
    await expect(app.alert(words)).toBeVisible();
  }
  expect((await app.stored()).device.proUnlocked).toBe(true);
});

test('a purchase is restored, and stays when the store is unreachable', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  for (const [store, words] of [
    [{}, 'No purchase was found'],
    [{ isOwned: true }, 'Pro is unlocked'],
    [{ result: 'unreachable' }, 'Store unavailable, try later'],
  ]) {
    await setStore(page, store);
    await app.button('Restore purchase').press('Enter');
    await expect(app.alert(words)).toBeVisible();
  }
  await page.reload();
  await app.sees('Unlocked for good');
});

test('the locked medium widget opens the upsell over the Dashboard, and the preview follows the choice', async ({
  app,
}) => {
  await app.open({
    ledger: siteWith().project('Logo', { deadline: '2027-01-19' }).ledger,
    path: '/dashboard?upsell=widget',
  });
  await app.sees('The medium widget is in Pro');
  await app.tap(/^Unlock Pro/);
  await app.tab('Settings');
  await app.tap(/^Widget/);
  await app.tab('Deadlines');
  await expect(app.get('img', /^Medium widget: Deadline Jan 19, Logo/)).toBeVisible();
});
