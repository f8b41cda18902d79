import type { Day } from '@/domain/days/day';
import type { Command } from '@/domain/ledger/command';
import type { Ledger } from '@/domain/ledger/types';

/** The ledger that a command would give, for a preview. Nothing is saved, and an excess counts as credit. */
export function tryOut(command: Command, ledger: Ledger, today: Day): Ledger | undefined {
  let made = 0;
  const outcome = command(ledger, {
    today,
    now: `${today}T00:00:00.000Z`,
    pro: true,
    consent: { overpayment: 'credit', knockOn: true, repeatReceipt: true, extendToPlan: false },
    newId: () => `preview-${(made += 1)}`,
  });
  return outcome.kind === 'accepted' ? outcome.ledger : undefined;
}
