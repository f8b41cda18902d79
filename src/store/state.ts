import { createStore, type StoreApi } from 'zustand/vanilla';
import { dayOf, type Day } from '@/domain/days/day';
import { emptyLedger, NEW_DEVICE, type StoredDocument } from '@/domain/ledger/document';
import type { Ledger } from '@/domain/ledger/types';
import { firstReminderDay } from '@/domain/reminders/reminderPlan';
import type { WidgetSnapshot } from '@/domain/widget/snapshot';
import type { Permission } from '@/services/Notifier';
import type { Services } from '@/services/Services';

export type Trouble = 'unreadable' | 'gone' | 'newer';

interface Moment {
  today: Day;
  /** The first day whose reminders are still ahead. */
  remindersFrom: Day;
  zoneOffset: number;
}

export interface State extends StoredDocument, Moment {
  phase: 'loading' | 'ready' | Trouble;
  locale: string;
  /** The ledger before the latest change, while that can still be undone. */
  undoTo?: Ledger;
  permission?: Permission;
  /** What the widget was last given. */
  snapshot?: WidgetSnapshot;
}

export function momentOf(now: Date): Moment {
  return { today: dayOf(now), remindersFrom: firstReminderDay(now), zoneOffset: now.getTimezoneOffset() };
}

export function createState(services: Services): StoreApi<State> {
  const { tag, currency } = services.locale();
  return createStore<State>(() => ({
    phase: 'loading',
    locale: tag,
    ledger: emptyLedger(currency),
    device: NEW_DEVICE,
    ...momentOf(services.now()),
  }));
}
