import type { Reminder } from '@/domain/ledger/document';
import { planReminders, readNotificationId } from '@/domain/reminders/reminderPlan';
import type { Books } from './books';

/** Longer than any change of time zone can repeat a morning. */
const REMEMBER_FIRED_MS = 48 * 60 * 60 * 1000;

/**
 * Makes the device's pending notifications match the ledger. It starts from what the device says is
 * pending, so whatever an earlier run left half done, this one completes.
 */
export async function syncReminders({ services, state, updateDevice }: Books): Promise<void> {
  const { notifier } = services;
  const permission = await notifier.permission();
  state.setState({ permission });
  const pending = new Map((await notifier.pending()).map((notification) => [notification.id, notification]));

  const { ledger, device } = state.getState();
  const now = services.now();
  const fired = device.reminders.filter(({ fireAt }) => {
    const age = now.getTime() - Date.parse(fireAt);
    return age >= 0 && age < REMEMBER_FIRED_MS;
  });
  const plan = planReminders(ledger, now, new Set(fired.map(({ id }) => id)));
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
        if (current?.title !== title || current.body !== body)
          await notifier.schedule(reminder.osNotificationId, new Date(reminder.fireAt), title, body);
        return reminder;
      }),
  );

  const stillSet = device.reminders.filter((reminder) => fired.includes(reminder) || stuck.has(reminder.id));
  const reminders = [
    ...stillSet,
    ...scheduled.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
  ];
  if (!areSame(reminders, device.reminders)) await updateDevice({ reminders });
  if ([...cancelled, ...scheduled].some(({ status }) => status === 'rejected'))
    throw new Error('Some reminders could not be set');
}

function areSame(a: readonly Reminder[], b: readonly Reminder[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ osNotificationId, offsetDays }, at) =>
        osNotificationId === b[at]?.osNotificationId && offsetDays === b[at].offsetDays,
    )
  );
}
