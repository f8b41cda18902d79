import type { Standing } from '../payments/account';
import type { DeductionKind, Method, ProjectStatus } from './types';

export const STATUS_NAMES: Record<ProjectStatus, string> = {
  awarded: 'Awarded',
  pipeline: 'In Pipeline',
  on_hold: 'On Hold',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const METHOD_NAMES: Record<Method, string> = {
  bank: 'Bank',
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};

export const DEDUCTION_NAMES: Record<DeductionKind, string> = {
  withheld_tax: 'Tax withheld',
  fee: 'Fee',
  write_off: 'Written off',
  waived: 'Waived',
};

export const STANDING_NAMES: Record<Standing, string> = {
  unpaid: 'Unpaid',
  partial: 'Partial',
  paid: 'Paid',
  overdue: 'Overdue',
  write_off: DEDUCTION_NAMES.write_off,
  waived: DEDUCTION_NAMES.waived,
};
