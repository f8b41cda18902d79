import { useEffect, useState } from 'react';
import type { Action } from '@/components/ui/Button';
import type { MainAction } from '@/components/ui/ButtonPair';
import { showToast } from '@/components/ui/toasts';
import type { StoreAnswer } from '@/services/Billing';
import { useStore } from '@/store/hooks';

export const STORE_MESSAGES: Record<StoreAnswer, string> = {
  owned: 'Paidmark Pro is unlocked. Thank you!',
  notOwned: 'No purchase was found for this store account',
  pending: 'Your purchase is waiting for approval. Pro will unlock by itself.',
  cancelled: 'Cancelled. You were not charged.',
  unavailable: 'Store unavailable, try later',
};

export interface ProOffer {
  buy: MainAction;
  restore: Action;
  /** The last answer that did not unlock Pro. */
  answer?: StoreAnswer;
}

export function useProOffer(): ProOffer {
  const { pro } = useStore();
  const [price, setPrice] = useState<string>();
  const [answer, setAnswer] = useState<StoreAnswer>();
  const [isBusy, setBusy] = useState(false);
  useEffect(() => void pro.price().then(setPrice), [pro]);

  async function ask(call: () => Promise<StoreAnswer>): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    setAnswer(undefined);
    const result = await call();
    setBusy(false);
    if (result === 'owned') showToast({ text: STORE_MESSAGES.owned, mark: 'tick' });
    else setAnswer(result);
  }

  return {
    buy: { label: price ? `Unlock Pro for ${price}` : 'Unlock Pro', isBusy, onPress: () => ask(pro.buy) },
    restore: { label: 'Restore purchase', onPress: () => ask(pro.restore) },
    answer,
  };
}
