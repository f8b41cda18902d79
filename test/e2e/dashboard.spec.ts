import { Scribe } from '../../dev/samples/Scribe';
import { expect, test, TODAY } from './support/app';
import { LEDGERS } from './support/scenes';
import { card } from './support/steps';

test('each card opens a list that adds up to its figure, with a filter that can be removed', async ({
  app,
}) => {
  await app.open({
    ledger: new Scribe(TODAY, LEDGERS.sample).project('Flyer', { deadline: '2027-01-10' }).ledger,
  });

  for (const [label, total] of [
    ['Outstanding', 'Outstanding'],
    ['Received this month', 'Received'],
    ['Next 30 days', 'Due'],
    ['Overdue', 'Overdue'],
  ]) {
    const [figure] = /\$[\d,]+\.\d\d/.exec(await card(app, label).textContent());
    await card(app, label).click();
    await expect(app.get('group', new RegExp(`^${total} ·`))).toContainText(figure);
    await app.tab('Dashboard');
  }

  for (const [label, count] of [
    ['3 Awarded', 3],
    ['1 In Pipeline', 1],
    ['1 On Hold', 1],
    ['1 Completed', 1],
    ['1 Cancelled', 1],
    ['1 missed deadline', 1],
    ['See all deadlines', 4],
  ]) {
    await card(app, label).click();
    await expect(app.button(/owed/)).toHaveCount(count);
    await app.tab('Dashboard');
  }

  await app.tap('See all largest dues');
  await app.sees('Largest first');
  await app.tap('Remove filter: Largest dues');
  await expect(app.get('group', 'Due · 4')).toContainText('$9,450.00');
});

test('a bar gives its figures and opens its rows, and the Cash flow screen totals any year', async ({
  app,
}) => {
  await app.open({ ledger: LEDGERS.sample });
  await app.tap('December 2026: received $4,300.00, overdue $0.00, expected $0.00');
  await app.tap('Received $4,300.00');
  await expect(app.get('group', 'Received · 2')).toContainText('$4,300.00');
  await app.tap('Back');

  await app.tap('See all cash flow');
  await expect(app.get('region', 'Totals')).toContainText('Overdue$2,050.00Expected$9,450.00');
  await app.pick('2026');
  await expect(app.get('region', 'Totals')).toContainText('Received$12,875.00Overdue$650.00');
});

test('the totals in Payments follow the search and the filters', async ({ app }) => {
  await app.open({ ledger: LEDGERS.sample, path: '/payments' });
  await app.tap('Search and filter');
  await app.tap('Client');
  await app.tap('Harbor Coffee');
  await app.sees('$3,200.00 outstanding', 'Due · 1$1,800.00');
  await app.fill({ 'Search payments': 'sign-off' });
  await app.sees('Due · 0$0.00', 'Overdue · 1$1,400.00', 'No match');
});
