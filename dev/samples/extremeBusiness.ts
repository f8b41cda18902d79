import type { Day } from '@/domain/days/day';
import type { Ledger } from '@/domain/ledger/types';
import { largestAmount } from '@/domain/money/amount';
import { sampleBusiness } from './sampleBusiness';

const LARGEST_IN_SAMPLE = 575_000;

/** The sample business with the longest names and the largest amounts that the app takes. */
export function extremeBusiness(today: Day): Ledger {
  const ledger = sampleBusiness(today);
  const largest = largestAmount(2);
  const long = (text = ''): string =>
    `${text}, with the international rollout across all fourteen regional subsidiaries`.slice(0, 80).trim();
  const large = <Item extends { amount: number }>(item: Item): Item => ({
    ...item,
    amount: Math.min(item.amount * Math.ceil(largest / LARGEST_IN_SAMPLE), largest),
  });

  const bundles = ledger.bundles.map((bundle) => ({
    ...bundle,
    project: {
      ...bundle.project,
      name: long(bundle.project.name),
      client: long(bundle.project.client),
      contractValue: largest,
    },
    milestones: bundle.milestones.map((milestone) => ({ ...milestone, title: long(milestone.title) })),
    dues: bundle.dues.map((due) => ({ ...large(due), label: long(due.label) })),
    receipts: bundle.receipts.map(large),
    deductions: bundle.deductions.map(large),
  }));
  return { ...ledger, bundles };
}
