import { describe, expect, test } from '@jest/globals';
import {
  clientsOf,
  findClient,
  receivedThisYear,
  renameClient,
  usualDaysLate,
} from '@/domain/clients/clients';
import { changePreferences } from '@/domain/ledger/settings';
import { cashFlow, monthsView, yearView } from '@/domain/summary/cashFlow';
import { widgetSnapshot } from '@/domain/widget/snapshot';
import { describeView, widgetView } from '@/domain/widget/widgetView';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { Books, TODAY, withDues } from '../support/books';

const sample = () => new Books(sampleBusiness(TODAY));

test('the Dashboard of the sample business', () => {
  const { dashboard } = sample();
  expect(dashboard).toMatchObject({
    outstanding: 1_150_000,
    overdue: 205_000,
    receivedThisMonth: 225_000,
    expectedInflow: 670_000,
    outstandingByStatus: { cancelled: 40_000 },
    missedDeadlines: [],
  });
  expect(dashboard.nextDeadlines.map(({ id }) => id)).toEqual(['site', 'brand', 'report']);
  expect(dashboard.largestDues.map(({ due }) => due.id)).toEqual(['artwork', 'phase-2', 'launch']);
});

test('overdue money stands in today’s bar looking ahead, and in its own month looking at a year', () => {
  const { ledger } = sample();
  expect(
    cashFlow(ledger, monthsView(TODAY, 1, 3), TODAY).bars.map(({ received, overdue, expected }) => [
      received,
      overdue,
      expected,
    ]),
  ).toEqual([
    [430_000, 0, 0],
    [225_000, 205_000, 40_000],
    [0, 0, 905_000],
  ]);
  expect(cashFlow(ledger, yearView(2026), TODAY).total).toMatchObject({
    received: 1_287_500,
    overdue: 65_000,
    expected: 0,
  });
});

describe('clients', () => {
  test('are listed by what they owe', () => {
    expect(clientsOf(sample().ledger, TODAY).map(({ outstanding }) => outstanding)).toEqual([
      450_000, 320_000, 275_000, 65_000, 40_000, 0,
    ]);
  });

  test('usually pay as late as their median due', () => {
    const books = withDues();
    for (const late of [-3, 4, 60])
      books
        .due('site', `${late}`, 100, -60)
        .on(late - 60)
        .receipt(`${late}`, 100);
    const client = findClient(books.ledger, 'HARBOR', TODAY);
    expect([usualDaysLate(client), receivedThisYear(client, TODAY)]).toEqual([4, 100]);
  });

  test('merge, after a question, when one takes the other’s name', () => {
    const books = sample();
    expect(books.attempt(renameClient('Lumen Yoga', 'harbor coffee')).question.kind).toBe('mergeClients');
    books.run(renameClient('Lumen Yoga', 'Harbor Coffee'), { mergeClients: true });
    expect(findClient(books.ledger, 'Harbor Coffee', TODAY).outstanding).toBe(595_000);
  });
});

describe('the widget', () => {
  const snapshotOf = ({ ledger }, pro = true) =>
    JSON.parse(
      JSON.stringify(widgetSnapshot(ledger, { now: new Date(`${TODAY}T22:00`), locale: 'en-US', pro })),
    );

  test('counts a due as overdue after midnight, and asks for a refresh after 24 hours, with the app shut', () => {
    const snapshot = snapshotOf(withDues().due('site', 'a', 50_000, 0));
    expect(
      [`${TODAY}T23:59`, '2027-01-15T00:01', '2027-01-15T22:01'].map((time) =>
        describeView(widgetView(snapshot, 'small', new Date(time))),
      ),
    ).toEqual([
      'Total due, $500.00, Nothing overdue',
      'Total due, $500.00, 1 overdue',
      'Total due, $500.00, 1 overdue, Open app to refresh',
    ]);
  });

  test('drops a deadline that has passed, and brings up the next', () => {
    const { rows } = widgetView(snapshotOf(sample()), 'small', new Date('2027-01-20T00:01'));
    expect(rows.slice(0, 2).map(({ text }) => text)).toEqual(['Brand identity', 'Annual report']);
  });

  test.each(['dues', 'deadlines', 'key'])('keeps all of its content when %s lead', (widgetMode) => {
    const snapshot = snapshotOf(sample().run(changePreferences({ widgetMode })));
    const [small, medium] = ['small', 'medium'].map((size) =>
      describeView(widgetView(snapshot, size, new Date(snapshot.updatedAt))),
    );
    for (const part of [
      /\$11,500\.00/,
      /2 overdue|Overdue 2/,
      /Jan 19/,
      /Jan 29/,
      /Site redesign.*Site redesign/,
    ])
      expect([small, medium]).toEqual([expect.stringMatching(part), expect.stringMatching(part)]);
    expect([small.includes('Feb 26'), medium.includes('Mar 15')]).toEqual([false, true]);
  });
});
