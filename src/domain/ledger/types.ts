import type { Day, Instant } from '../days/day';
import type { Minor } from '../money/amount';

export const PROJECT_STATUSES = ['awarded', 'pipeline', 'on_hold', 'completed', 'cancelled'] as const;
export const METHODS = ['bank', 'cash', 'card', 'other'] as const;
export const DEDUCTION_KINDS = ['withheld_tax', 'fee', 'write_off', 'waived'] as const;
export const WIDGET_MODES = ['dues', 'deadlines', 'key'] as const;
export const INTERVALS = ['week', 'month'] as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type Method = (typeof METHODS)[number];
export type DeductionKind = (typeof DEDUCTION_KINDS)[number];
export type WidgetMode = (typeof WIDGET_MODES)[number];
export type Interval = (typeof INTERVALS)[number];

export interface Project {
  id: string;
  name: string;
  client?: string;
  status: ProjectStatus;
  startDate?: Day;
  deadline?: Day;
  contractValue?: Minor;
  progress: number;
  isKey: boolean;
  notes?: string;
  reminderOffsetsDays: readonly number[];
  createdAt: Instant;
  updatedAt: Instant;
}

export interface StatusChange {
  id: string;
  projectId: string;
  from?: ProjectStatus;
  to: ProjectStatus;
  at: Instant;
  note?: string;
}

export interface ProgressChange {
  id: string;
  projectId: string;
  from: number;
  to: number;
  day: Day;
  at: Instant;
  note?: string;
}

export interface DeadlineChange {
  id: string;
  projectId: string;
  from?: Day;
  to?: Day;
  at: Instant;
}

export interface Milestone {
  id: string;
  projectId: string;
  title: string;
  date?: Day;
  paymentDueId?: string;
  doneAt?: Instant;
}

export interface PaymentDue {
  id: string;
  projectId: string;
  label: string;
  amount: Minor;
  dueDate: Day;
  notes?: string;
  createdAt: Instant;
  /** Shared by the dues that were planned in one step. */
  planId?: string;
  planInterval?: Interval;
}

export interface Receipt {
  id: string;
  paymentDueId: string;
  amount: Minor;
  receivedOn: Day;
  method: Method;
  reference?: string;
  /** Only the file's name, because the app's folder moves on iOS updates. */
  photoUri?: string;
  createdAt: Instant;
  /** Shared by the receipts made from one lump sum. */
  splitId?: string;
  /** Its due was made or raised to match it, so correcting it offers to correct the due. */
  setDueAmount?: boolean;
}

export interface Deduction {
  id: string;
  paymentDueId: string;
  kind: DeductionKind;
  amount: Minor;
  day: Day;
  createdAt: Instant;
  /** The receipt or refund that it was entered with, and goes with. */
  receiptId?: string;
  refundId?: string;
}

export interface CreditMove {
  id: string;
  fromDueId: string;
  toDueId: string;
  amount: Minor;
  day: Day;
  createdAt: Instant;
}

export interface Refund {
  id: string;
  paymentDueId: string;
  amount: Minor;
  day: Day;
  createdAt: Instant;
}

/** Everything that changes what a due is owed. */
export interface MoneyRecords {
  receipts: readonly Receipt[];
  deductions: readonly Deduction[];
  refunds: readonly Refund[];
  /** A move between two projects is held by both, so that each project's figures stand alone. */
  creditMoves: readonly CreditMove[];
}

/** A project with all that belongs to it. Immutable, so figures can be remembered per bundle. */
export interface Bundle extends MoneyRecords {
  project: Project;
  /** Oldest first, like the other histories. */
  statusChanges: readonly StatusChange[];
  progressChanges: readonly ProgressChange[];
  deadlineChanges: readonly DeadlineChange[];
  milestones: readonly Milestone[];
  dues: readonly PaymentDue[];
}

export interface Settings {
  currency: string;
  /** How many decimals the stored integers hold. */
  amountDigits: number;
  defaultOffsets: readonly number[];
  widgetMode: WidgetMode;
}

export interface Ledger {
  settings: Settings;
  bundles: readonly Bundle[];
}
