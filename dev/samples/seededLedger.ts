import { dateOf, plusDays, type Day } from '@/domain/days/day';
import { bareBundle } from '@/domain/ledger/bundles';
import { emptyLedger } from '@/domain/ledger/document';
import { METHODS, PROJECT_STATUSES, type Bundle, type Ledger } from '@/domain/ledger/types';

export interface LedgerSize {
  projects: number;
  duesEach: number;
}

/** Each has three receipts for every two dues. */
export const SIZES = {
  usual: { projects: 200, duesEach: 5 },
  tenfold: { projects: 2000, duesEach: 5 },
  lopsided: { projects: 1, duesEach: 2000 },
} satisfies Record<string, LedgerSize>;

const WORK = [
  'Website',
  'Café menu',
  'Brand refresh',
  'Product photos',
  'Annual report',
  'Booking app',
  'Newsletter',
  'Signage',
];
const TRADES = ['Bakery', 'Clinic', 'Gallery', 'Motors', 'Studio', 'Trust', 'Brewery'];

export function seededLedger({ projects, duesEach }: LedgerSize, today: Day, seed = 1): Ledger {
  let state = seed;
  const below = (limit: number): number => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
  const oneOf = <Item>(items: readonly Item[]): Item => items[below(items.length)] as Item;
  const newId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16));
  let dueCount = 0;

  const bundles = Array.from({ length: projects }, (_, number): Bundle => {
    const [projectId, status, startDate] = [newId(), oneOf(PROJECT_STATUSES), plusDays(today, -below(700))];
    const createdAt = dateOf(startDate).toISOString();
    const dues = Array.from({ length: duesEach }, (_, at) => ({
      id: newId(),
      projectId,
      label: `Invoice ${number}-${at + 1}`,
      amount: 10_000 + 20 * below(25_000),
      dueDate: plusDays(startDate, below(300)),
      createdAt,
    }));
    const receipts = dues.flatMap(({ id: paymentDueId, amount, dueDate }) => {
      const count = 1 + ((dueCount += 1) % 2);
      const paid = below(3) > 0 ? amount : amount / 2;
      return Array.from({ length: count }, () => ({
        id: newId(),
        paymentDueId,
        amount: paid / count,
        receivedOn: dueDate < today ? dueDate : today,
        method: oneOf(METHODS),
        createdAt,
      }));
    });
    const project = {
      id: projectId,
      name: `${oneOf(WORK)} ${number + 1}`,
      client: `${oneOf(TRADES)} ${1 + below(Math.ceil(projects / 30))}`,
      status,
      startDate,
      deadline: plusDays(startDate, 10 + below(300)),
      contractValue: 100_000 + 100 * below(20_000),
      progress: below(100),
      isKey: below(20) === 0,
      reminderOffsetsDays: [7, 1, 0],
      createdAt,
      updatedAt: createdAt,
    };
    return {
      ...bareBundle(project),
      statusChanges: [{ id: newId(), projectId, to: status, at: createdAt }],
      dues,
      receipts,
    };
  });
  return { ...emptyLedger(), bundles };
}
