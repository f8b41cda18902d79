import { expect, test } from '@jest/globals';
import { deleteDue, saveDue } from '@/domain/payments/dues';
import { addPlan, duesOfPlan } from '@/domain/payments/plans';
import { TODAY, withDues } from '../support/books';

const monthly = {
  kind: 'instalments',
  amount: 10_000,
  label: 'Part',
  count: 3,
  interval: 'month',
  firstDate: '2027-01-31',
};
const terms = (dues) => dues.map(({ label, amount, dueDate }) => `${label}: ${amount} on ${dueDate}`);
const staged = (amount, ...percents) =>
  duesOfPlan({
    kind: 'stages',
    amount,
    stages: percents.map((percent) => ({ label: 'Stage', percent, dueDate: TODAY })),
  });

test('monthly instalments split the amount, and come back to the 31st after a short month', () => {
  expect(terms(duesOfPlan(monthly))).toEqual([
    'Part 1 of 3: 3333 on 2027-01-31',
    'Part 2 of 3: 3333 on 2027-02-28',
    'Part 3 of 3: 3334 on 2027-03-31',
  ]);
});

test('a weekly retainer repeats the amount', () => {
  expect(terms(duesOfPlan({ ...monthly, kind: 'retainer', interval: 'week', count: 2 }))).toEqual([
    'Part 1 of 2: 10000 on 2027-01-31',
    'Part 2 of 2: 10000 on 2027-02-07',
  ]);
});

test('stages must make a whole, and none may be 0', () => {
  expect(staged(1001, 3000, 7000).map(({ amount }) => amount)).toEqual([300, 701]);
  expect(staged(1001, 3000, 6000)).toBe('stagesNotWhole');
  expect(staged(2, 3000, 7000)).toBe('emptyShare');
});

test('a change extends to the later dues that have had nothing paid', () => {
  const books = withDues().run(addPlan('site', { ...monthly, kind: 'retainer', count: 4 }));
  const [, second, third] = books.all('dues');
  const change = saveDue({ ...second, amount: 12_000, dueDate: '2027-02-15', label: 'Care 2 of 4' });
  expect(books.receipt(third.id, 1).attempt(change).question).toMatchObject({
    kind: 'extendToPlan',
    action: 'change',
    laterDues: [{ amount: 12_000 }],
  });
  expect(terms(books.run(change, { extendToPlan: true }).all('dues'))).toEqual([
    'Part 1 of 4: 10000 on 2027-01-31',
    'Care 2 of 4: 12000 on 2027-02-15',
    'Part 3 of 4: 10000 on 2027-03-31',
    'Care 4 of 4: 12000 on 2027-04-15',
  ]);
});

test.each([
  [true, 1],
  [false, 2],
])('deleting the second of three, with extend %s, leaves %i', (extendToPlan, left) => {
  const books = withDues().run(addPlan('site', monthly));
  expect(
    books.run(deleteDue(books.all('dues')[1].id), { extendToPlan, deletion: true }).all('dues'),
  ).toHaveLength(left);
});

test('one stage’s amount is never copied to the others', () => {
  const stages = [2000, 8000].map((percent) => ({ label: 'Stage', percent, dueDate: TODAY }));
  const books = withDues().run(addPlan('site', { kind: 'stages', amount: 10_000, stages }));
  expect(
    books
      .run(saveDue({ ...books.all('dues')[0], amount: 2500 }))
      .all('dues')
      .map(({ amount }) => amount),
  ).toEqual([2500, 8000]);
});

test('a plan can use the client’s credit, first due first', () => {
  const books = withDues(100)
    .receipt('a', 4100)
    .run(addPlan('site', monthly, true));
  expect(books.all('dues').map(({ id }) => books.account(id).balance)).toEqual([0, 0, 2666, 3334]);
});
