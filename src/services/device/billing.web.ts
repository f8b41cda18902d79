import type { Billing, StoreAnswer } from '../Billing';

const unavailable = async (): Promise<StoreAnswer> => 'unavailable';

/** A browser has no app store. */
export function createBilling(): Billing {
  return {
    getProStatus: unavailable,
    buyPro: unavailable,
    restore: unavailable,
    getPrice: async () => undefined,
    onOwned: () => undefined,
  };
}
