import type { Reminder } from '@/domain/ledger/document';
import { planReminders, readNotificationId } from '@/domain/reminders/reminderPlan';
import type { Books } from './books';

/** Longer than any change of time zone can repeat a morning. */
const REMEMBER_FIRED_MS = 48 * 60 * 60 * 1000;

/**
 * Makes the device's pending notifications match the ledger. It starts from what the device says is
 * pending, so whatever an earlier run left half done, this one completes.
 */
export async function syncReminders(
  { services, state, updateDevice }: Books,
  isFirst: boolean,
): Promise<void> {
  const { notifier } = services;
  const permission = await notifier.permission();
  state.setState({ permission });
  const pending = new Map((await notifier.pending()).map((notification) => [notification.id, notification]));

  const { ledger, device } = state.getState();
  const now = services.now();
  const fired = device.reminders.flatMap((reminder) => {
    const age = now.getTime() - Date.parse(reminder.fireAt);
    return (age >= 0 || reminder.hasFired) && Math.abs(age) < REMEMBER_FIRED_MS
      ? [{ ...reminder, hasFired: true }]
      : [];
  });
  const firedIds = new Set(fired.map(({ id }) => id));
  const plan = planReminders(ledger, now, firedIds);
  const notices = permission === 'granted' ? plan.notices : [];
  const wanted = new Set(notices.map(({ reminder }) => reminder.osNotificationId));

  // Cancelling comes first, to make room under the system's limit.
  const unwanted = [...pending.keys()].filter(
    (id) => !wanted.has(id) && !plan.standing.has(readNotificationId(id)?.reminderId ?? ''),
  );
  const cancelled = await Promise.allSettled(unwanted.map((id) => notifier.cancel(id)));
  const stuck = new Set(
    unwanted
      .filter((_, at) => cancelled[at]?.status === 'rejected')
      .map((id) => readNotificationId(id)?.reminderId),
  );

  const scheduled = await Promise.allSettled(
    notices
      .filter(({ reminder }) => !stuck.has(reminder.id))
      .map(async ({ reminder, title, body }) => {
        const current = pending.get(reminder.osNotificationId);
        // A force stop on Android clears the alarms but not the library's list, so each start sets them all again.
        if (isFirst || current?.title !== title || current.body !== body)
          await notifier.schedule(reminder.osNotificationId, new Date(reminder.fireAt), title, body);
        return reminder;
      }),
  );

  const stillSet = device.reminders.filter(({ id }) => stuck.has(id) && !firedIds.has(id));
  const reminders = [
    ...fired,
    ...stillSet,
    ...scheduled.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
  ];
  if (!areSame(reminders, device.reminders)) await updateDevice({ reminders });
  if ([...cancelled, ...scheduled].some(({ status }) => status === 'rejected'))
    throw new Error('Some reminders could not be set');
}

function areSame(a: readonly Reminder[], b: readonly Reminder[]): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}
