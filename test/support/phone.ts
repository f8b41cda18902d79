import { randomUUID } from 'node:crypto';
import { NEW_DEVICE } from '@/domain/ledger/document';
import { createStore } from '@/store/store';
import { createMemoryRepo } from './memoryRepo';
import { createRecordingNotifier } from './recordingNotifier';

function createMemoryVault() {
  const files = new Map();
  return {
    files,
    list: async () => [...files].map(([name, content]) => ({ name, size: content.length })),
    read: async (name, encoding) => files.get(name)?.toString(encoding),
    write: async (name, content, encoding) => void files.set(name, Buffer.from(content, encoding)),
    remove: async (name) => void files.delete(name),
  };
}

/** A whole device in memory. `start` is one run of the app on it. */
export function createPhone({ ledger, device = {}, now = () => new Date(), ...overrides } = {}) {
  const disk = { document: ledger && { ledger, device: { ...NEW_DEVICE, onboardingDone: true, ...device } } };
  const phone = {
    disk,
    vault: createMemoryVault(),
    notifier: createRecordingNotifier({ now }),
    cache: new Map(),
    snapshots: [],
  };
  phone.services = {
    notifier: phone.notifier,
    widgetHost: { publish: async (snapshot) => void phone.snapshots.push(snapshot) },
    billing: { getProStatus: async () => 'notOwned', getPrice: async () => '$9.99', onOwned() {} },
    files: {
      vault: phone.vault,
      clearCache: async () => phone.cache.clear(),
      clearPickerCache: async () => {},
      startExport: async (name) => ({
        append: async (text) => void phone.cache.set(name, (phone.cache.get(name) ?? '') + text),
        share: async () => {},
      }),
    },
    locale: () => ({ tag: 'en-US', currency: 'USD' }),
    now,
    newId: randomUUID,
    haptic() {},
    ...overrides,
  };
  phone.start = async () => {
    const store = createStore({ repo: createMemoryRepo(disk), ...phone.services });
    await store.open();
    await store.resume();
    return store;
  };
  return phone;
}
