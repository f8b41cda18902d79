import { unlessSlow, type StoreAnswer } from '@/services/Billing';
import type { Books } from './books';

export interface Pro {
  price(): Promise<string | undefined>;
  buy(): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
  /** Picks up a purchase that completed while the app was shut. */
  check(): Promise<StoreAnswer>;
}

export function createPro({ services: { billing }, state, updateDevice }: Books): Pro {
  // No answer takes Pro away: an empty list of purchases can just mean offline or signed out.
  async function remember(answer: StoreAnswer): Promise<StoreAnswer> {
    if (answer === 'owned' && !state.getState().device.proUnlocked) {
      const saved = await updateDevice({ proUnlocked: true });
      // What was paid for works even on a full disk. The next save or start stores it.
      if (saved.kind === 'failed')
        state.setState(({ device }) => ({ device: { ...device, proUnlocked: true } }));
    }
    return answer;
  }
  billing.onOwned(() => void remember('owned'));

  const price = (): Promise<string | undefined> => unlessSlow(billing.getPrice(), undefined);
  // Asking the price proves that the store answers, before a call that may wait on the owner for any time.
  const ifReachable = async (call: () => Promise<StoreAnswer>): Promise<StoreAnswer> =>
    (await price()) === undefined ? 'unavailable' : remember(await call());

  return {
    price,
    buy: () => ifReachable(billing.buyPro),
    restore: () => ifReachable(billing.restore),
    check: () => billing.getProStatus().then(remember),
  };
}
