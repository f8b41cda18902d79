import type { Notifier, PendingNotification, Permission } from '../Notifier';

const CHECK_EVERY_MS = 20_000;

function permissionOf(answer: NotificationPermission): Permission {
  return answer === 'default' ? 'undetermined' : answer;
}

/** A browser can only notify while the page is open. */
export function createNotifier(): Notifier {
  const waiting = new Map<string, PendingNotification & { fireAt: Date }>();
  const listeners = new Set<(id: string) => void>();
  const shown: Notification[] = [];

  setInterval(() => {
    for (const { id, title, body, fireAt } of waiting.values()) {
      if (fireAt.getTime() > Date.now()) continue;
      waiting.delete(id);
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => listeners.forEach((listener) => listener(id));
      shown.push(notification);
    }
  }, CHECK_EVERY_MS);

  return {
    permission: async () => permissionOf(Notification.permission),
    requestPermission: async () => permissionOf(await Notification.requestPermission()),
    async schedule(id, fireAt, title, body) {
      if (Notification.permission === 'granted' && fireAt.getTime() > Date.now())
        waiting.set(id, { id, fireAt, title, body });
    },
    cancel: async (id) => void waiting.delete(id),
    pending: async () => [...waiting.values()],
    dismissAll: async () => shown.splice(0).forEach((notification) => notification.close()),
    openSettings: async () => false,
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
