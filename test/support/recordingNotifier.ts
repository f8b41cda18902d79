/** Records every call, and fires and taps on demand. */
export function createRecordingNotifier({
  now = () => new Date(),
  permission = 'granted',
  answer = 'granted',
} = {}) {
  const listeners = new Set();
  const notifier = {
    calls: [],
    waiting: new Map(),
    delivered: [],
    status: permission,
    startingTap: undefined,

    async schedule(id, fireAt, title, body) {
      notifier.calls.push(['schedule', id]);
      if (notifier.status === 'granted' && fireAt > now())
        notifier.waiting.set(id, { id, fireAt: fireAt.toISOString(), title, body });
    },
    async cancel(id) {
      notifier.calls.push(['cancel', id]);
      notifier.waiting.delete(id);
    },
    pending: async () => [...notifier.waiting.values()],
    dismissAll: async () => void notifier.delivered.splice(0),
    permission: async () => notifier.status,
    async requestPermission() {
      notifier.calls.push(['requestPermission']);
      if (notifier.status === 'undetermined') notifier.status = answer;
      return notifier.status;
    },
    openSettings: async () => notifier.calls.push(['openSettings']) > 0,
    onTap(listener) {
      if (notifier.startingTap) listener(notifier.startingTap);
      notifier.startingTap = undefined;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Delivers what is due by now, and returns it. */
    fire() {
      const due = [...notifier.waiting.values()].filter(({ fireAt }) => new Date(fireAt) <= now());
      for (const { id } of due) notifier.waiting.delete(id);
      notifier.delivered.push(...due);
      return due;
    },
    tap: (id) => listeners.forEach((listener) => listener(id)),
  };
  return notifier;
}
