import type { Instant } from '../days/day';
import { findCurrency } from '../money/currencies';
import type { Ledger } from './types';

export const SCHEMA_VERSION = 1;

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const SORT_FIELDS = ['deadline', 'name', 'value'] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type SortField = (typeof SORT_FIELDS)[number];

export interface Reminder {
  id: string;
  projectId: string;
  /** Set on an overdue alert. */
  paymentDueId?: string;
  fireAt: Instant;
  osNotificationId: string;
  offsetDays: number;
  /** Remembered, because a clock can be set back. */
  hasFired?: boolean;
}

/** What belongs to this phone rather than to the books. Undo and backups leave it alone. */
export interface DeviceState {
  onboardingDone: boolean;
  proUnlocked: boolean;
  reminders: readonly Reminder[];
  appearance: Appearance;
  sortBy: SortField;
  sortDescending: boolean;
  lastBackupAt?: Instant;
}

export interface StoredDocument {
  ledger: Ledger;
  device: DeviceState;
}

export const NEW_DEVICE: DeviceState = {
  onboardingDone: false,
  proUnlocked: false,
  reminders: [],
  appearance: 'system',
  sortBy: 'deadline',
  sortDescending: false,
};

export function emptyLedger(preferredCurrency = 'USD'): Ledger {
  const { code, digits } = findCurrency(preferredCurrency) ?? { code: 'USD', digits: 2 };
  return {
    settings: { currency: code, amountDigits: digits, defaultOffsets: [7, 1, 0], widgetMode: 'dues' },
    bundles: [],
  };
}
