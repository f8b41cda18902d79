import { expect, test } from './support/app';
import { card, dueRow, record, siteWith } from './support/steps';

const standing = (app) => app.get('group', 'Standing');
const onSite = (app, { ledger }) => app.open({ ledger, path: '/project/site' });

async function toReceipts(app) {
  await expect(app.title).toHaveText(/Site redesign|Edit due/);
  await app.tap('Back');
  await app.tab('Payments');
  await app.tab('Receipts');
}

test('a lump sum is spread oldest first, can be adjusted, shows as one row and is deleted as one', async ({
  app,
}) => {
  await onSite(app, siteWith(300_000, 500_000, 200_000));
  await app.tap('Record receipt');
  await app.tap('Also pays another due');
  await app.tap('All 2 open dues');
  await app.fill({ 'Amount received': '9500' });
  await expect(app.field('Share for Extras')).toHaveValue('$1,500.00');
  await app.fill({ 'Share for Launch': '4000' });
  await expect(app.page.getByRole('status')).toContainText('Left to place$1,000.00');
  await app.tap('Spread again');
  await app.tap('Save $9,500.00');
  await expect(dueRow(app, 'Extras')).toContainText('$500.00left');

  await toReceipts(app);
  await expect(card(app, 'One payment for 3 dues')).toContainText('$9,500.00');
  await app.tap(/^One payment/);
  await app.tap('Delete receipt');
  await app.sheet.getByRole('button', { name: 'Delete receipt' }).click();
  await app.sees('$10,000.00 outstanding', 'No receipts yet');
});

test('a lump sum carries a fee', async ({ app }) => {
  await onSite(app, siteWith(100_000, 50_000));
  await app.tap('Record receipt');
  await app.tap('Also pays another due');
  await app.fill({ 'Amount received': '1475' });
  await app.tap('Tax withheld or fee');
  await app.tap('The other $25.00 is a fee');
  await app.tap('Save $1,475.00');
  await toReceipts(app);
  await app.sees('$0.00 outstanding', 'Received · 1$1,475.00', 'Fees$25.00');
});

test('tax withheld as a percentage closes a short payment', async ({ app }) => {
  await onSite(app, siteWith(100_000));
  await app.tap('Record receipt');
  await app.tap('Tax withheld or fee');
  await app.tab('% of the due');
  await app.fill({ 'Tax withheld (%)': '10' });
  await app.tap('Apply');
  await expect(app.get('group', 'Balance after this')).toContainText('$0.00Paid');
  await app.tap('Save $900.00');
  await toReceipts(app);
  await app.sees('Received · 1$900.00', 'Tax withheld$100.00');
});

test('credit is kept, moved to another due, and taken back with its receipt', async ({ app }) => {
  await onSite(app, siteWith(10_000, 5710));
  await record(app, 'Deposit', '105.95');
  await app.tap('Confirm');
  await expect(app.get('group', 'Money')).toContainText('Credit: $5.95');
  await dueRow(app, 'Deposit').click();
  await app.tap('Use on another due');
  await app.tap('Move credit');
  await app.sees('Credit moved to Launch');
  await app.tap('Back');
  await expect(dueRow(app, 'Launch')).toContainText(/\$51\.15.*Partial/);

  await app.tap(/^Received \$105\.95/);
  await app.tap('Delete receipt');
  await app.sees(/Launch.*from \$51\.15 to \$57\.10/);
  await app.tap('Delete receipt');
  await expect(dueRow(app, 'Launch')).toContainText(/\$57\.10.*Unpaid/);
});

test('an excess goes on the next due, or raises this one', async ({ app }) => {
  await onSite(app, siteWith(140_000, 180_000));
  await record(app, 'Deposit', '2000');
  await app.pick(/Launch drops to \$1,200\.00/);
  await app.tap('Confirm');
  await record(app, 'Launch', '1300');
  await app.pick(/rises to \$1,900\.00/);
  await app.tap('Confirm');
  await expect(dueRow(app, 'Launch')).toContainText('$1,900.00receivedPaid');
});

test('lowering a due below what arrived asks, and the credit can be refunded', async ({ app }) => {
  await onSite(app, siteWith(60_000).receipt('Deposit', 60_000));
  await dueRow(app, 'Deposit').click();
  await app.fill({ Amount: '500' });
  await app.tap('Save due');
  await app.sees('Overpaid by $100.00');
  await app.tap('Confirm');
  await dueRow(app, 'Deposit').click();
  await app.tap('Refund');
  await app.tap('Save refund');
  await expect(standing(app)).toContainText('BalancePaid$0.00');

  await app.tap('Back');
  await app.tap(/^Refunded \$100\.00 Deposit/);
  await expect(standing(app)).toBeVisible();
  await app.tap(/^Refunded/);
  await app.tap('Remove from the account');
  await expect(standing(app)).toContainText('$100.00credit');
});

test('a client’s credit is offered on a new due and on a receipt', async ({ app }) => {
  await onSite(app, siteWith(10_000, 50_000).receipt('Deposit', 20_000));
  await app.tap('Add due');
  await app.fill({ Amount: '30' });
  await app.tap(/^Use \$100\.00 of credit/, 'switch');
  await app.tap('Save due');
  await app.tap('Record receipt for Launch');
  await app.tap('Use it');
  await app.tap('Save $430.00');
  await expect(app.get('group', 'Money')).toContainText('Balance$0.00');
});

test('a write-off shrinks when money arrives after all', async ({ app }) => {
  await app.open({ ledger: siteWith(80_000).receipt('Deposit', 30_000).ledger, path: '/due/Deposit' });
  await app.tap('Write off or waive the rest');
  await app.tap('Confirm');
  await expect(standing(app)).toContainText('Written off');
  await app.tap('Record receipt');
  await app.fill({ 'Amount received': '200' });
  await app.tap('Save $200.00');
  await expect(card(app, 'Written off')).toContainText('−$300.00');
});

test('a deposit refunded a month later is waived, and each month keeps its own figures', async ({ app }) => {
  await app.open({
    ledger: siteWith(50_000).on(-30).receipt('Deposit', 50_000).ledger,
    path: '/due/Deposit',
  });
  await app.tap('Refund money received');
  await app.tap('Save refund');
  await app.tap('No longer owed');
  await expect(standing(app)).toContainText('Waived$0.00');
  await app.tap('Back');
  await app.sees('$500.00 refunded this month');
  await app.tap(/^Received this month/);
  await app.sees('Received · 0$0.00', 'Refunded$500.00');
  await app.tap(/^Remove filter/);
  await app.tap('Period');
  await app.pick('Last month');
  await app.sees('Received · 1$500.00');
});

test('money that no due expected gets its own, and the receipt can move to another due', async ({ app }) => {
  await app.open({ ledger: siteWith(100, 90_000).ledger, path: '/payments?segment=receipts' });
  await app.tap('Record receipt');
  await app.tap('New due for this payment');
  await app.fill({
    'Label of the new due': 'Rush job',
    'Amount received': '250',
    'Date received': '2027-01-15',
  });
  await app.tap('Save $250.00');
  await expect(app.alert('Can’t be in the future')).toBeInViewport();
  await app.fill({ 'Date received': '2027-01-13' });
  await app.tap('Save $250.00');
  await app.sees('$901.00 outstanding');

  await app.tap(/^Rush job/);
  await app.tap(/^Rush job \$250\.00 left/);
  await app.fill({ 'Search dues': 'laun' });
  await app.tap(/^Launch/);
  await app.tap('Save $250.00');
  await app.tap('Remove the due');
  await app.sees('$651.00 outstanding');
});

test('a due can go in as already received, on its true date', async ({ app }) => {
  await onSite(app, siteWith());
  await app.tap('Add due');
  await app.fill({ Amount: '700', 'Due date': '2026-11-02' });
  await app.tap(/^Already received/, 'switch');
  await app.tap('Save due');
  await expect(app.get('region', 'History')).toContainText(/Received \$700\.00.*Nov 2, 2026/);
});

test('a plan is previewed, and a change extends to its later dues', async ({ app }) => {
  await onSite(app, siteWith());
  await app.tap('Plan dues');
  await app.tab('Instalments');
  await app.fill({ 'Total to plan': '100', 'First due': '2027-01-31' });
  await expect(app.get('region', 'Preview')).toContainText(
    /Jan 31, 2027\$33\.33.*Feb 28, 2027\$33\.33.*Mar 31, 2027\$33\.34/,
  );
  await app.tap('Add 3 dues');
  await dueRow(app, 'Instalment 2').click();
  await app.fill({ Amount: '50' });
  await app.tap('Save due');
  await app.tap('This and later');
  await expect(app.get('group', 'Money')).toContainText('Balance$133.33');
});

test('typed amounts and shares stay when tax, a fee or credit is added', async ({ app }) => {
  await onSite(app, siteWith(100_000, 100_000, 100).receipt('Extras', 500_100));
  await app.tap('Record receipt');
  await app.fill({ 'Amount received': '1000' });
  await app.tap('Also pays another due');
  await app.fill({ 'Share for Deposit': '200', 'Share for Launch': '800' });
  await app.tap('Tax withheld or fee');
  await app.fill({ Fee: '25' });
  await app.tab('% of the due');
  await app.fill({ 'Tax withheld (%)': '10' });
  await app.tap('Apply');
  await expect(app.field('Share for Deposit')).toHaveValue('$200.00');
  await app.tap('Use it');
  await expect(app.alert('Used $775.00 of credit')).toBeVisible();
  await app.tap('Save $1,000.00');
  await expect(app.get('group', 'Money')).toContainText('Balance$0.00');
});

test('a double click on "Record receipt" saves nothing, and a tap beside a sheet asks before it closes', async ({
  app,
  page,
}) => {
  await onSite(app, siteWith(100_000));
  await app.button('Record receipt').dblclick({ delay: 150 });
  await app.tap('Tax withheld or fee');
  await app.fill({ Fee: '25' });
  await page.mouse.click(200, 20);
  await app.tap('Discard');
  await expect(app.sheet).toBeHidden();
  expect((await app.stored()).ledger.bundles[0].receipts).toEqual([]);
});
