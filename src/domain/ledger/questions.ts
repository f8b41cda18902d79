import type { Day } from '../days/day';
import type { Minor } from '../money/amount';
import type { Account } from '../payments/account';
import type { PaymentDue, Project, Receipt } from './types';

/** A due that the owner did not touch, as it stands and as it would. */
export interface KnockOn {
  before: Account;
  after: Account;
}

export interface Overpayment {
  excess: Minor;
  cause: { kind: 'receipt'; cash: Minor; deducted: Minor } | { kind: 'lumpSum' } | { kind: 'loweredDue' };
  /** The overpaid dues, each with the amount that would make it match. */
  dues: { account: Account; raisedTo: Minor }[];
  /** The client's other dues after taking the excess, and what would remain as credit. */
  spread: { onto: Account[]; left: Minor };
}

export interface Deletion {
  subject: 'project' | 'due' | 'receipt';
  name: string;
  dues: number;
  receipts: number;
  /** Deductions, refunds and credit moves. */
  adjustments: number;
  milestones: number;
  received: Minor;
  /** What the dues of a deleted receipt will be owed. */
  owedAfter: Minor;
  knockOns: KnockOn[];
}

/** What a command needs to hear from the owner before it goes on. */
export type Question =
  | ({ kind: 'overpayment' } & Overpayment)
  | ({ kind: 'deletion' } & Deletion)
  | { kind: 'knockOn'; knockOns: KnockOn[] }
  | { kind: 'repeatReceipt'; earlier: Receipt; label: string }
  | { kind: 'stillOwed'; amount: Minor; label: string }
  | { kind: 'extendToPlan'; action: 'change' | 'delete'; laterDues: readonly PaymentDue[] }
  | { kind: 'matchDue'; due: PaymentDue; amount: Minor }
  | { kind: 'completion'; project: Project; owed: Minor }
  | { kind: 'fullProgress'; project: Project; owed: Minor }
  | { kind: 'cancellation'; project: Project; openDues: readonly Account[] }
  | { kind: 'newDeadline'; project: Project; missed: Day }
  | { kind: 'mergeClients'; from: string; into: string; projects: number }
  | { kind: 'projectLimit' };

export type OverpaymentChoice = 'credit' | 'spread' | 'raise';

/** The owner's answers so far. The command runs again with each new one. */
export interface Consent {
  overpayment?: OverpaymentChoice;
  deletion?: true;
  knockOn?: true;
  repeatReceipt?: true;
  stillOwed?: boolean;
  extendToPlan?: boolean;
  matchDue?: boolean;
  fillProgress?: boolean;
  markCompleted?: boolean;
  waiveDueIds?: readonly string[];
  deadline?: Day;
  mergeClients?: true;
}
