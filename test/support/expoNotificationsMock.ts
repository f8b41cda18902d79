const IOS_LIMIT = 64;

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    scheduled: new Map(),
    dropped: 0,
    failuresLeft: 0,
    channels: [],
    listeners: new Set(),
    lastResponse: null,
  });
}

function mayFail() {
  system.failuresLeft -= 1;
  if (system.failuresLeft >= 0) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async (id) => void system.channels.push(id);
export const getPermissionsAsync = async () => system.permission;
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const dismissAllNotificationsAsync = async () => {};
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export async function requestPermissionsAsync() {
  if (system.channels.length > 0) system.permission = { status: 'granted', granted: true, canAskAgain: true };
  return system.permission;
}

export async function scheduleNotificationAsync(request) {
  mayFail();
  if (request.trigger.date <= new Date()) throw new Error('time interval must be greater than 0');
  if (system.scheduled.size < IOS_LIMIT || system.scheduled.has(request.identifier))
    system.scheduled.set(request.identifier, request);
  else system.dropped += 1;
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  mayFail();
  system.scheduled.delete(identifier);
}

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
