import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { checkLedger } from '@/domain/ledger/checkLedger';
import { accountsOf } from '@/domain/payments/account';
import { deduct, refund, removeAdjustment } from '@/domain/payments/adjustments';
import { moveCredit } from '@/domain/payments/credit';
import { deleteDue, saveDue } from '@/domain/payments/dues';
import { deletePayment, savePayment } from '@/domain/payments/receipts';
import { createBooks } from '@/store/books';
import { Books, TODAY } from '../support/books';
import { NaiveBooks } from '../support/naiveBooks';
import { createPhone } from '../support/phone';

const CLIENTS = { p0: 'Harbor', p1: 'Harbor', p2: 'Osteria' };
const day = TODAY;
const arrival = { receivedOn: day, method: 'bank' };
const pick = (list, number) => list[number % list.length];
const accountsIn = (ledger) => ledger.bundles.flatMap((bundle) => accountsOf(bundle).all);

/** Each gives a command, and the same change to the model. `id` is the first id that the command will make. */
const MOVES = {
  saveDue(model, { a, b, amount, flag }, id) {
    const old = flag ? pick(model.dues, a) : undefined;
    const due = { id: old?.id ?? id, projectId: pick(['p0', 'p1', 'p0', 'p1', 'p2'], b), amount };
    return [
      saveDue({ ...due, label: 'Due', dueDate: day }),
      () => {
        if (old) Object.assign(old, due);
        else model.dues.push(due);
        model.drop(
          ({ dueId, toDueId }) =>
            toDueId && CLIENTS[model.due(dueId).projectId] !== CLIENTS[model.due(toDueId).projectId],
        );
      },
    ];
  },
  deleteDue(model, { due, a }) {
    const remove = () => {
      model.dues = model.dues.filter(({ id }) => id !== due.id);
      model.drop(({ dueId, toDueId }) => dueId === due.id || toDueId === due.id);
    };
    return a % 3 === 0 && [deleteDue(due.id), remove];
  },
  receive(model, { due, b, amount, small, flag }, id) {
    const receiptId = flag
      ? pick(
          model.records.filter(({ kind }) => kind === 'receipt'),
          b,
        )?.id
      : undefined;
    const record = { id: receiptId ?? id, dueId: due.id };
    const change = () => {
      model.drop((old) => old.id === receiptId);
      model.records.push({ ...record, kind: 'receipt', amount }, { ...record, kind: 'tax', amount: small });
    };
    return [
      savePayment({ ...arrival, receiptId, shares: [{ dueId: due.id, amount }], withheld: small }),
      change,
    ];
  },
  writeOff: (model, { due, small }, id) => [
    deduct({ dueId: due.id, kind: 'write_off', amount: small + 1, day }),
    () =>
      small < model.balance(due.id) &&
      model.records.push({ id, dueId: due.id, kind: 'forgiven', amount: small + 1 }),
  ],
  refund(model, { due, small, flag }, id) {
    const change = () => {
      const owed = model.balance(due.id);
      model.records.push({ id, dueId: due.id, kind: 'refund', amount: small + 1 });
      // Only taking credit back comes before the waiver, and a refund can lead to no other settling.
      model.settle();
      if (!flag)
        model.records.push({ id, dueId: due.id, kind: 'forgiven', amount: model.balance(due.id) - owed });
    };
    return [refund({ dueId: due.id, amount: small + 1, day }), change];
  },
  moveCredit(model, { due, b, small }, id) {
    const from = pick(
      model.dues.filter((giver) => model.credit(giver.id) > 0),
      b,
    );
    const isAllowed = () =>
      CLIENTS[from.projectId] === CLIENTS[due.projectId] &&
      small < model.credit(from.id) &&
      small < model.balance(due.id);
    return (
      from && [
        moveCredit({ fromDueId: from.id, toDueId: due.id, amount: small + 1, day }),
        () =>
          isAllowed() &&
          model.records.push({ id, dueId: from.id, toDueId: due.id, kind: 'move', amount: small + 1 }),
      ]
    );
  },
  remove(model, { b }) {
    const record = model.records.find(({ id }) => id === pick(model.records, b).id);
    return (
      record && [
        record.kind === 'receipt' ? deletePayment(record.id) : removeAdjustment(record.dueId, record.id),
        () => model.drop(({ id }) => id === record.id),
      ]
    );
  },
};

const step = fc.noBias(
  fc.record({
    move: fc.constantFrom(...Object.keys(MOVES), 'receive', 'receive', 'moveCredit', 'moveCredit', 'saveDue'),
    a: fc.nat(99),
    b: fc.nat(99),
    amount: fc.integer({ min: 1, max: 20 }),
    small: fc.nat(3),
    flag: fc.boolean(),
  }),
);

async function openBooks() {
  const ledger = Object.entries(CLIENTS).reduce(
    (books, [id, client]) => books.project(id, { client }),
    new Books(),
  ).ledger;
  const ids = { next: 0 };
  const books = createBooks({
    ...createPhone().services,
    now: () => new Date(`${TODAY}T12:00`),
    newId: () => `id-${ids.next++}`,
    repo: { save: async () => {} },
  });
  books.state.setState({ phase: 'ready', ledger });
  return { books, ids, ledger: () => books.state.getState().ledger };
}

/** Commits, and checks all that must hold after any command. */
async function commitLawfully({ books, ledger }, command, consent) {
  const [before, beforeText] = [ledger(), JSON.stringify(ledger())];
  const result = await books.commit(command, {
    deletion: true,
    knockOn: true,
    repeatReceipt: true,
    ...consent,
  });
  if (result.kind === 'saved') await books.undo(result);
  expect(ledger() === before && JSON.stringify(before) === beforeText).toBe(true);
  if (result.kind !== 'saved') return result.kind;

  await books.replace(result.after);
  const accounts = accountsIn(ledger());
  const total = (list) =>
    ledger()
      .bundles.flatMap((bundle) => bundle[list])
      .reduce((sum, { amount }) => sum + amount, 0);
  const net = accounts.reduce((sum, { balance, credit }) => sum + balance - credit, 0);
  expect(total('dues')).toBe(net + total('receipts') + total('deductions') - total('refunds'));
  expect(
    accounts.filter(
      ({ due, balance, credit, received, refunded }) => balance > due.amount || credit > received - refunded,
    ),
  ).toEqual([]);
  expect(checkLedger(ledger().settings, ledger().bundles).flaw).toBeUndefined();
  return result.kind;
}

test('over 10,000 random commands, the books agree with a naive model and keep their laws', async () => {
  const saved = new Map();
  let count = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 70 }), async (steps) => {
      const real = await openBooks();
      const model = new NaiveBooks();
      for (const input of steps) {
        const due = pick(model.dues, input.a);
        const [command, change] =
          MOVES[due ? input.move : 'saveDue'](model, { ...input, due }, `id-${(real.ids.next += 1)}`) || [];
        if (!command) continue;
        count += 1;
        const outcome = await commitLawfully(real, command, { overpayment: 'credit', stillOwed: input.flag });
        expect(outcome).toBe(model.attempt(change) ? 'saved' : 'refused');
        expect(
          accountsIn(real.ledger())
            .map(
              (of) => `${of.due.id} ${of.balance} ${of.credit} ${of.writtenOff + of.waived} ${of.movedOut}`,
            )
            .sort()
            .join(),
        ).toBe(
          model.dues
            .map(
              ({ id }) =>
                `${id} ${model.balance(id)} ${model.credit(id)} ${model.total(id, 'forgiven')} ${model.total(id, 'move')}`,
            )
            .sort()
            .join(),
        );
        saved.set(input.move, (saved.get(input.move) ?? 0) + Number(outcome === 'saved'));
      }
    }),
    { seed: 6, numRuns: 200, endOnFailure: true },
  );
  expect(count).toBeGreaterThan(10_000);
  expect(Math.min(...saved.values())).toBeGreaterThan(200);
});

test('lump sums and all three overpayment choices keep the laws, and neither make nor lose cash', async () => {
  const cashIn = (ledger) => accountsIn(ledger).reduce((sum, { received }) => sum + received, 0);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), async (steps) => {
      const real = await openBooks();
      for (const { a, b, amount, small, flag } of steps) {
        const dueIds = accountsIn(real.ledger()).map(({ due }) => due.id);
        const shares =
          flag && dueIds.length > 0
            ? [...new Set([pick(dueIds, a), pick(dueIds, b)])].map((dueId) => ({ dueId, amount }))
            : [];
        const command =
          shares.length > 0
            ? savePayment({ ...arrival, shares, fee: small })
            : saveDue({
                id: `due-${a % 8}`,
                projectId: `p${b % 2}`,
                label: 'Due',
                amount: amount * 3,
                dueDate: day,
                useCredit: true,
              });
        const before = cashIn(real.ledger());
        const outcome = await commitLawfully(real, command, {
          overpayment: pick(['credit', 'spread', 'raise'], a + b),
        });
        expect(cashIn(real.ledger()) - before).toBe(outcome === 'saved' ? amount * shares.length : 0);
      }
    }),
    { seed: 7, numRuns: 100, endOnFailure: true },
  );
});
