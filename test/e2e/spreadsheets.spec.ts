import { expect, test } from './support/app';
import { LEDGERS } from './support/scenes';
import { card } from './support/steps';

const SHEET =
  'My invoices\n\nWho;Invoice;Amount;Due date;Status\nAlder Tools;A-1;1.200,00;03/04/2026;paid\nLumen Yoga;L-1;800,00;05/02/2027;chased\nLumen Yoga;L-2;90,00 €;06/02/2027;open\nTotal;;2.090,00;;';

test('an import asks what it must, previews, and can be undone', async ({ app }) => {
  await app.open({ path: '/spreadsheets' });
  await app.upload(/^Import dues/, 'invoices.csv', SHEET);
  await app.tap('Which column holds the client?');
  await app.pick(/^Who/);
  await app.sees('Month first: Mar 4, 2026');
  await app.pick('Day first: Apr 3, 2026');
  await app.pick('Not paid');
  await app.sees(
    'In all$2,000.00',
    'Received$1,200.00',
    /Row 6.*another currency/,
    'not dues: row 7',
    /Alder Tools1 dueCompleted/,
  );
  await app.tap(/^Lumen Yoga/);
  await app.pick('On Hold');

  await app.tap('Import 2 dues, leave out 1');
  await expect(card(app, 'Outstanding')).toContainText('$800.00');
  await expect(app.button('1 On Hold')).toBeVisible();
  await app.tap('Undo');
  await app.sees('No projects yet');
});

test('an export follows the client, and importing it again adds nothing', async ({ app }) => {
  await app.open({ ledger: LEDGERS.sample, path: '/spreadsheets' });
  await app.pick(/^Dues/);
  await app.tap('All clients');
  await app.tap('Harbor Coffee');
  const { name, text } = await app.download('Export CSV');
  expect([name, text.trim().split('\r\n').length]).toEqual(['paidmark-dues-2027-01-14.csv', 4]);
  expect(text).toContain(
    'Harbor Coffee,Site redesign,Design sign-off,2400.00,USD,2027-01-08,Overdue,1000.00',
  );

  await app.upload(/^Import dues/, name, text);
  await app.sees('Nothing to add', 'already has 3 dues');
});

test('a client’s page gives their figures, asks for payment and merges on a rename', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));
  await app.open({ ledger: LEDGERS.sample, path: '/project/site' });
  await app.tap('Client: Harbor Coffee');
  await app.sees(
    'Outstanding$3,200.00',
    'Overdue$1,400.00',
    'Received this year$1,000.00',
    'Usually paysOn time',
  );

  await app.tap('Ask for payment');
  await app.fill({ Message: `${await app.field('Message').inputValue()} Kind regards` });
  await app.tap('Share message');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toMatch(/\$1,400\.00 open, due since Jan 8, 2027\. Thank you for the \$1,000\.00.*Kind regards$/s);

  await app.tap('Rename client');
  await app.fill({ Name: 'Osteria Nove' });
  await app.tap('Rename');
  await app.tap('Merge');
  await expect(app.title).toHaveText('Osteria Nove');
  await app.sees('Outstanding$3,850.00');
});
