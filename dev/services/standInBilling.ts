import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Billing, StoreAnswer } from '@/services/Billing';

export const STORE_RESULTS = ['bought', 'pending', 'cancelled', 'refused', 'unreachable'] as const;

export interface StandInStore {
  result: (typeof STORE_RESULTS)[number];
  /** How long the store takes over every call. */
  delayMs: number;
  /** How long the owner spends in the store's own sheet. */
  sheetMs: number;
  isOwned: boolean;
}

const KEY = 'stand-in-store';

export async function readStandInStore(): Promise<StandInStore> {
  return {
    result: 'bought',
    delayMs: 300,
    sheetMs: 0,
    isOwned: false,
    ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'),
  };
}

export async function changeStandInStore(change: Partial<StandInStore>): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...(await readStandInStore()), ...change }));
}

const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

export function createStandInBilling(): Billing {
  async function reach(): Promise<StandInStore | undefined> {
    const store = await readStandInStore();
    await wait(store.delayMs);
    return store.result === 'unreachable' ? undefined : store;
  }
  const status = (): Promise<StoreAnswer> =>
    reach().then((store) => (!store ? 'unavailable' : store.isOwned ? 'owned' : 'notOwned'));

  return {
    getProStatus: status,
    restore: status,
    getPrice: () => reach().then((store) => store && '$9.99'),
    async buyPro() {
      const store = await reach();
      await wait(store?.sheetMs ?? 0);
      if (store?.result === 'pending' || store?.result === 'cancelled') return store.result;
      return store?.result === 'bought'
        ? changeStandInStore({ isOwned: true }).then(() => 'owned')
        : 'unavailable';
    },
    onOwned: () => undefined,
  };
}
