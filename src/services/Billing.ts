/** No call rejects: a store that is slow, unreachable or refusing is `unavailable`. */
export type StoreAnswer = 'owned' | 'notOwned' | 'pending' | 'cancelled' | 'unavailable';

export interface Billing {
  getProStatus(): Promise<StoreAnswer>;
  /** As the store writes it, or nothing if the store is unavailable. */
  getPrice(): Promise<string | undefined>;
  buyPro(): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
  /** A purchase can complete at any time, such as a pending one that was approved. */
  onOwned(listener: () => void): void;
}

const STORE_PATIENCE_MS = 10_000;

/** For calls that show the owner nothing. Time in the store's own sheet is never limited. */
export function unlessSlow<Answer>(call: Promise<Answer>, whenSlow: Answer): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(whenSlow), STORE_PATIENCE_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
