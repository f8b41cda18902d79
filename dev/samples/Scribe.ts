import { dateOf, plusDays, type Day } from '@/domain/days/day';
import type { Command, Outcome } from '@/domain/ledger/command';
import { emptyLedger } from '@/domain/ledger/document';
import type { Consent } from '@/domain/ledger/questions';
import type { Ledger } from '@/domain/ledger/types';
import type { Minor } from '@/domain/money/amount';
import { saveDue } from '@/domain/payments/dues';
import type { PaymentInput } from '@/domain/payments/receiptRules';
import { savePayment } from '@/domain/payments/receipts';
import { createProject } from '@/domain/projects/commands';
import type { ProjectFields } from '@/domain/projects/projectRules';

/** Writes a ledger through the app's own commands, with no store around them. */
export class Scribe {
  pro = true;
  private made: number;
  private day: Day;

  constructor(
    readonly today: Day,
    public ledger: Ledger = emptyLedger(),
  ) {
    this.day = today;
    // Keeps new ids apart from those that an earlier scribe put in this ledger.
    this.made = ledger.bundles.length * 1000;
  }

  /** The day that is so many days from today. */
  at(offset: number): Day {
    return plusDays(this.today, offset);
  }

  /** What follows happens on that day. */
  on(offset: number): this {
    this.day = this.at(offset);
    return this;
  }

  attempt(command: Command, consent: Consent = {}): Outcome {
    this.made += 1;
    const now = new Date(dateOf(this.day, 8).getTime() + this.made).toISOString();
    const outcome = command(this.ledger, {
      now,
      today: this.day,
      pro: this.pro,
      consent,
      newId: () => `made-${(this.made += 1)}`,
    });
    if (outcome.kind === 'accepted') this.ledger = outcome.ledger;
    return outcome;
  }

  run(command: Command, consent?: Consent): this {
    const outcome = this.attempt(command, consent);
    if (outcome.kind !== 'accepted')
      throw new Error(`Not accepted: ${outcome.kind === 'asked' ? outcome.question.kind : outcome.refusal}`);
    return this;
  }

  project(id: string, fields: Partial<ProjectFields> = {}): this {
    return this.run(createProject(id, { name: id, ...fields }));
  }

  due(projectId: string, id: string, amount: Minor, dueIn = 7, label = id): this {
    return this.run(saveDue({ id, projectId, label, amount, dueDate: this.at(dueIn) }));
  }

  /** An excess is kept as credit. */
  receipt(dueId: string, amount: Minor, more: Partial<PaymentInput> = {}): this {
    return this.run(
      savePayment({ shares: [{ dueId, amount }], receivedOn: this.day, method: 'bank', ...more }),
      { overpayment: 'credit' },
    );
  }
}
