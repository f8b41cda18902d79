import { expect, test } from './support/app';
import { card, record, siteWith } from './support/steps';

/** What the browser sends when a control has appeared under the second half of a double click. */
async function secondClickOn(target, position) {
  await target.hover({ position });
  await target.page().mouse.down({ clickCount: 2 });
  await target.page().mouse.up({ clickCount: 2 });
}

test('a toast never passes over the tab bar on its way in', async ({ app, page }) => {
  await app.open({ ledger: siteWith(100_000).ledger });
  const tab = await app.get('tab', 'Settings').boundingBox();
  const edges = await page.evaluateHandle(() => {
    const seen = [];
    new MutationObserver(() => {
      const toast = document.querySelector('[role=alert]');
      if (toast) seen.push(toast.getBoundingClientRect().bottom);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return seen;
  });

  await record(app, 'Deposit', '400');
  await app.button('Undo').click({ trial: true });
  const lowerEdges = await edges.jsonValue();
  expect(lowerEdges).not.toEqual([]);
  expect(Math.max(...lowerEdges)).toBeLessThan(tab.y);
});

test('a double click does not reach the Undo of what it saved', async ({ app }) => {
  await app.open({ ledger: siteWith(100_000).ledger });
  await record(app, 'Deposit', '400');
  await secondClickOn(app.button('Undo'));
  await app.tab('Payments');
  await expect(card(app, 'Deposit')).toContainText('Partial');
  await app.tap('Undo');
  await expect(card(app, 'Deposit')).toContainText('Unpaid');
});

test('a double click neither answers nor closes the question that it opened', async ({ app, page }) => {
  await app.open({ ledger: siteWith(50_000).ledger });
  await record(app, 'Deposit', '600');
  await secondClickOn(app.button('Confirm'));
  await secondClickOn(page.locator('body'), { x: 200, y: 20 });
  await app.tap('Cancel');
  expect((await app.stored()).ledger.bundles[0].receipts).toEqual([]);
});

test('two quick clicks on one control both count', async ({ app }) => {
  await app.open({ ledger: siteWith().ledger, path: '/edit-project/site' });
  const offset = app.get('checkbox', 'On the day');
  await expect(offset).toBeChecked();
  await offset.dblclick({ delay: 50 });
  await expect(offset).toBeChecked();
  await offset.click();
  await expect(offset).not.toBeChecked();
});
