import { widgetSnapshot } from '@/domain/widget/snapshot';
import type { Books } from './books';
import { createQueue } from './queue';
import { syncReminders } from './syncReminders';

export interface DeviceSync {
  /** Brings reminders and the widget in step with the ledger. It never rejects, and never undoes a save. */
  run(): Promise<void>;
  /** Whether the last run left something undone. */
  isBehind(): boolean;
}

async function syncWidget({ services, state }: Books): Promise<void> {
  const { ledger, device, locale } = state.getState();
  const snapshot = widgetSnapshot(ledger, { now: services.now(), locale, pro: device.proUnlocked });
  await services.widgetHost.publish(snapshot);
  state.setState({ snapshot });
}

export function createDeviceSync(books: Books): DeviceSync {
  const enqueue = createQueue();
  let waiting: Promise<void> | undefined;
  let isBehind = false;
  let isFirst = true;

  return {
    // A run reads the state when it starts, so one that is still waiting serves every caller.
    run: () =>
      (waiting ??= enqueue(async () => {
        waiting = undefined;
        if (books.state.getState().phase !== 'ready') return;
        const results = await Promise.allSettled([
          syncWidget(books),
          syncReminders(books, isFirst).then(() => (isFirst = false)),
        ]);
        isBehind = results.some(({ status }) => status === 'rejected');
      })),
    isBehind: () => isBehind,
  };
}
