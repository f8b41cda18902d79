import { describe, expect, test } from '@jest/globals';
import { monthAround } from '@/domain/days/period';
import { deduct, redateAdjustment, refund, removeAdjustment } from '@/domain/payments/adjustments';
import { moveCredit } from '@/domain/payments/credit';
import { byAge, selectDues } from '@/domain/payments/dueList';
import { deleteDue, saveDue } from '@/domain/payments/dues';
import { spreadCash } from '@/domain/payments/lumpSum';
import { selectReceipts } from '@/domain/payments/receiptList';
import { deletePayment, savePayment } from '@/domain/payments/receipts';
import { statementOf } from '@/domain/payments/statement';
import { deleteProject } from '@/domain/projects/commands';
import { TODAY, withDues } from '../support/books';

const pay = (shares, more = {}) =>
  savePayment({
    shares: Object.entries(shares).map(([dueId, amount]) => ({ dueId, amount })),
    receivedOn: TODAY,
    method: 'bank',
    ...more,
  });
const resize = (books, id, amount) => saveDue({ ...books.account(id).due, amount });
const writeOff = (dueId, amount) => deduct({ dueId, amount, kind: 'write_off', day: TODAY });
const move = (fromDueId, toDueId, amount) => moveCredit({ fromDueId, toDueId, amount, day: TODAY });
const firstReceipt = (books) => books.all('receipts')[0].id;
const balances = (books) => books.all('dues').map(({ id }) => books.account(id).balance);

function payLump(books, arrival) {
  const shares = spreadCash({ withheld: 0, fee: 0, ...arrival }, balances(books));
  return books.run(pay(Object.fromEntries(shares.map((share, at) => ['abc'[at], share])), arrival));
}

describe('a due’s standing', () => {
  test('0.10 and 0.20 pay 0.30 exactly, with no question', () => {
    expect(
      withDues(30)
        .run(pay({ a: 10 }))
        .run(pay({ a: 20 }))
        .account('a'),
    ).toMatchObject({ standing: 'paid', credit: 0 });
  });

  test('a due for today is overdue only tomorrow, and the next 30 days include both ends', () => {
    const books = withDues()
      .due('site', 'yesterday', 1, -1)
      .due('site', 'today', 10, 0)
      .due('site', 'edge', 100, 30)
      .due('site', 'beyond', 1000, 31);
    expect(books.dashboard).toMatchObject({ overdue: 1, expectedInflow: 110, outstanding: 1111 });
  });

  test('one due’s credit never hides another’s debt', () => {
    expect(withDues(5000, 7000).receipt('a', 2000).receipt('b', 10_000).dashboard).toMatchObject({
      outstanding: 3000,
      credit: 3000,
    });
  });

  test('overdue dues are grouped at 30, 60 and 90 days', () => {
    const books = withDues();
    for (const late of [1, 30, 31, 60, 61, 90, 91]) books.due('site', `${late}`, 100, -late);
    const groups = byAge(selectDues(books.ledger, {}, TODAY).overdue, TODAY);
    expect(groups.map(([title, rows]) => `${title}: ${rows.map(({ due }) => due.id)}`)).toEqual([
      '1–30 days: 1,30',
      '31–60 days: 31,60',
      '61–90 days: 61,90',
      'Over 90 days: 91',
    ]);
  });
});

describe('a receipt', () => {
  test('is judged without its old amount when it is edited', () => {
    const books = withDues(50_000).receipt('a', 40_000);
    expect(books.run(pay({ a: 50_000 }, { receiptId: firstReceipt(books) })).account('a').standing).toBe(
      'paid',
    );
  });

  test('may not be in the future', () => {
    expect(withDues(100).attempt(pay({ a: 100 }, { receivedOn: '2027-01-15' })).refusal).toBe('dayInFuture');
  });

  test('with the same due, amount and day as another asks whether it is a repeat', () => {
    const books = withDues(1000).receipt('a', 100);
    expect(books.attempt(pay({ a: 100 })).question.kind).toBe('repeatReceipt');
    expect(books.run(pay({ a: 100 }), { repeatReceipt: true }).account('a').received).toBe(200);
  });

  test('with tax withheld pays the due, and only the cash counts as received', () => {
    const books = withDues(100_000).run(pay({ a: 90_000 }, { withheld: 10_000 }));
    expect(books.account('a')).toMatchObject({ standing: 'paid', received: 90_000, withheld: 10_000 });
    expect(books.dashboard.receivedThisMonth).toBe(90_000);
  });

  test('takes its tax along when it moves or is deleted', () => {
    const books = withDues(1000, 1000).run(pay({ a: 900 }, { withheld: 100 }));
    expect(balances(books.run(pay({ b: 900 }, { withheld: 100, receiptId: firstReceipt(books) })))).toEqual([
      1000, 0,
    ]);
    expect(balances(books.run(deletePayment(firstReceipt(books)), { deletion: true }))).toEqual([1000, 1000]);
  });
});

describe('a lump sum', () => {
  test('is spread oldest first, shows as one row, and is deleted as one', () => {
    const books = payLump(withDues(300_000, 500_000, 200_000), { cash: 950_000 });
    expect(balances(books)).toEqual([0, 0, 50_000]);
    expect(selectReceipts(books.ledger, {}).rows.map(({ amount }) => amount)).toEqual([950_000]);
    expect(balances(books.run(deletePayment(firstReceipt(books)), { deletion: true }))).toEqual([
      300_000, 500_000, 200_000,
    ]);
  });

  test('can carry a fee', () => {
    const books = payLump(withDues(100_000, 50_000), { cash: 147_500, fee: 2500 });
    expect(balances(books)).toEqual([0, 0]);
    expect(selectReceipts(books.ledger, {})).toMatchObject({ count: 1, received: 147_500, fees: 2500 });
  });

  test.each([
    [{ query: 'trf-7' }, { count: 1, received: 135_000, withheld: 15_000 }],
    [{ query: 'launch' }, { count: 1, received: 45_000, withheld: 5000 }],
    [{ period: monthAround('2026-12-01') }, { count: 0, received: 0, withheld: 0 }],
  ])('under the filter %j counts only the matching shares and their tax', (filter, totals) => {
    const books = withDues(100_000).due('site', 'b', 50_000, 8, 'Launch');
    const shares = [
      { dueId: 'a', amount: 90_000 },
      { dueId: 'b', amount: 45_000 },
    ];
    books.run(
      savePayment({ shares, withheld: 15_000, reference: 'TRF-7', receivedOn: TODAY, method: 'bank' }),
    );
    expect(selectReceipts(books.ledger, filter)).toMatchObject(totals);
  });

  test('bears tax in proportion', () => {
    const books = payLump(withDues(100_000, 50_000), { cash: 135_000, withheld: 15_000 });
    expect(books.all('deductions').map(({ amount }) => amount)).toEqual([10_000, 5000]);
  });

  test('settles a last due that is no larger than the fee', () => {
    expect(balances(payLump(withDues(100_000, 2500), { cash: 100_000, fee: 2500 }))).toEqual([0, 0]);
  });

  test('loses only that due’s share when a due is deleted', () => {
    const books = payLump(withDues(300, 500), { cash: 800 }).run(deleteDue('a'), { deletion: true });
    expect(books.all('receipts').map(({ amount }) => amount)).toEqual([500]);
  });
});

describe('overpaying', () => {
  test('by lowering a due asks only once the due is below what arrived', () => {
    const books = withDues(10_000).receipt('a', 9500);
    expect(books.run(resize(books, 'a', 9500)).account('a').standing).toBe('paid');
    expect(books.attempt(resize(books, 'a', 9000)).question).toMatchObject({
      kind: 'overpayment',
      excess: 500,
    });
  });

  test('by raising or moving a receipt asks too', () => {
    const books = withDues(500, 300).receipt('a', 400);
    expect(books.attempt(pay({ a: 600 }, { receiptId: firstReceipt(books) })).question.excess).toBe(100);
    expect(books.attempt(pay({ b: 400 }, { receiptId: firstReceipt(books) })).question.excess).toBe(100);
  });

  test.each([
    ['credit', { a: { credit: 600 }, b: { balance: 400 } }],
    ['raise', { a: { credit: 0, due: { amount: 1600 } }, b: { balance: 400 } }],
    [
      'spread',
      {
        a: { credit: 0, received: 1000 },
        b: { balance: 0 },
        same: { balance: 700 },
        other: { balance: 900 },
      },
    ],
  ])('with the choice "%s"', (overpayment, expected) => {
    const books = withDues(1000, 400)
      .project('shop', { client: ' harbor ' })
      .due('shop', 'same', 900, 20)
      .project('menu', { client: 'Osteria' })
      .due('menu', 'other', 900, 1);
    books.run(pay({ a: 1600 }), { overpayment });
    expect(Object.fromEntries(Object.keys(expected).map((id) => [id, books.account(id)]))).toMatchObject(
      expected,
    );
    expect(selectReceipts(books.ledger, {})).toMatchObject({ count: 1, received: 1600 });
  });
});

describe('credit', () => {
  const moved = () =>
    withDues(10_000, 5710)
      .receipt('a', 10_595)
      .run(move('a', 'b', 595));

  test('pays another due without counting as a receipt', () => {
    const books = moved();
    expect(books.account('b')).toMatchObject({ standing: 'partial', balance: 5115 });
    expect(books.dashboard).toMatchObject({ receivedThisMonth: 10_595, credit: 0 });
  });

  test('is taken back when its receipt is deleted, and the confirmation names the other due', () => {
    const books = moved();
    expect(
      books
        .attempt(deletePayment(firstReceipt(books)))
        .question.knockOns.map(({ after }) => [after.due.id, after.balance]),
    ).toEqual([['b', 5710]]);
    expect(balances(books.run(deletePayment(firstReceipt(books)), { deletion: true }))).toEqual([
      10_000, 5710,
    ]);
  });

  test('goes back when the other due is paid in cash after all', () => {
    const books = moved();
    expect(books.attempt(pay({ b: 5710 })).question.kind).toBe('knockOn');
    books.run(pay({ b: 5710 }), { knockOn: true });
    expect([books.account('a').credit, books.account('b').credit]).toEqual([595, 0]);
  });

  test('stays within one client, and a blank client matches nobody', () => {
    const books = withDues()
      .project('x')
      .project('y')
      .due('x', 'a', 100)
      .due('y', 'b', 100)
      .receipt('a', 150);
    expect(books.attempt(move('a', 'b', 50)).refusal).toBe('otherClient');
  });

  test('leaves another project’s due open again when its own project is deleted', () => {
    const books = withDues(100)
      .project('shop', { client: 'Harbor' })
      .due('shop', 'b', 100)
      .receipt('a', 150)
      .run(move('a', 'b', 50));
    expect(books.attempt(deleteProject('site')).question).toMatchObject({
      dues: 1,
      receipts: 1,
      adjustments: 1,
      received: 150,
    });
    expect(balances(books.run(deleteProject('site'), { deletion: true }))).toEqual([100]);
  });
});

describe('a refund', () => {
  test('of the credit leaves the due paid', () => {
    const books = withDues(50_000)
      .receipt('a', 60_000)
      .run(refund({ dueId: 'a', amount: 10_000, day: TODAY }));
    expect(books.account('a')).toMatchObject({
      standing: 'paid',
      credit: 0,
      received: 60_000,
      refunded: 10_000,
    });
    expect(statementOf(books.ledger, books.account('a')).map(({ net }) => net)).toEqual([-10_000, 0]);
  });

  test('of a whole deposit is waived if no longer owed, in its own month', () => {
    const books = withDues(50_000).on(-30).receipt('a', 50_000).on(0);
    const command = refund({ dueId: 'a', amount: 50_000, day: TODAY });
    expect(books.attempt(command).question).toMatchObject({ kind: 'stillOwed', amount: 50_000 });
    expect(books.run(command, { stillOwed: false }).account('a')).toMatchObject({
      standing: 'waived',
      balance: 0,
    });
    expect(selectReceipts(books.ledger, { period: monthAround('2026-12-01') })).toMatchObject({
      received: 50_000,
      refunded: 0,
    });
    expect(books.dashboard).toMatchObject({ receivedThisMonth: 0, refundedThisMonth: 50_000 });
  });

  test('takes its waiver along when it is redated or removed', () => {
    const books = withDues(1000)
      .receipt('a', 500)
      .run(refund({ dueId: 'a', amount: 500, day: TODAY }), { stillOwed: false });
    const [{ id }] = books.all('refunds');
    expect(books.run(redateAdjustment('a', id, '2027-01-02')).all('deductions')[0].day).toBe('2027-01-02');
    expect(books.run(removeAdjustment('a', id)).account('a')).toMatchObject({ balance: 500, waived: 0 });
  });

  test('can never be more than the receipts, nor tax more than the amount', () => {
    const books = withDues(1000)
      .run(pay({ a: 500 }, { withheld: 200 }))
      .run(refund({ dueId: 'a', amount: 100, day: TODAY }), { stillOwed: true });
    expect(books.attempt(deletePayment(firstReceipt(books))).refusal).toBe('refundsAboveReceipts');
    expect(books.attempt(resize(books, 'a', 199)).refusal).toBe('deductionsAboveAmount');
  });
});

describe('a write-off', () => {
  test('shrinks when money arrives later, with no question', () => {
    const books = withDues(80_000)
      .receipt('a', 30_000)
      .run(writeOff('a', 50_000))
      .run(pay({ a: 20_000 }));
    expect(books.account('a')).toMatchObject({
      standing: 'write_off',
      writtenOff: 30_000,
      received: 50_000,
      credit: 0,
    });
  });

  test('shrinks with its due', () => {
    const books = withDues(10_000).run(writeOff('a', 10_000));
    expect(books.run(resize(books, 'a', 5000)).account('a')).toMatchObject({ writtenOff: 5000, credit: 0 });
  });

  test('is at most the balance', () => {
    expect(withDues(100).attempt(writeOff('a', 101)).refusal).toBe('aboveBalance');
  });
});

test('correcting a tip offers to lower the due that it raised', () => {
  const books = withDues(1000).run(pay({ a: 1500 }), { overpayment: 'raise' });
  const correction = pay({ a: 1050 }, { receiptId: firstReceipt(books) });
  expect(books.attempt(correction).question).toMatchObject({ kind: 'matchDue', amount: 1050 });
  expect(books.run(correction, { matchDue: true }).account('a')).toMatchObject({
    standing: 'paid',
    due: { amount: 1050 },
  });
});

test('moving a due to another client gives its credit back, after naming the due that it came from', () => {
  const books = withDues(100, 100)
    .project('menu', { client: 'Osteria' })
    .receipt('a', 150)
    .run(move('a', 'b', 50));
  const command = saveDue({ ...books.account('b').due, projectId: 'menu' });
  expect(books.attempt(command).question.knockOns).toMatchObject([{ after: { credit: 50 } }]);
  expect(books.run(command, { knockOn: true }).account('b').balance).toBe(100);
});
