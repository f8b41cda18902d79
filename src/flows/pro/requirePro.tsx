import { useEffect, type ReactNode } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet, type Close } from '@/components/sheets/sheetStack';
import { LIMITS } from '@/domain/ledger/limits';
import { useIsPro } from '@/store/hooks';
import type { Store } from '@/store/store';
import { ProBenefits } from './ProBenefits';
import { useProOffer } from './useProOffer';

const REASONS = {
  projects: {
    title: 'More projects are in Pro',
    detail: `Free keeps up to ${LIMITS.freeOpenProjects} projects open. Completed and cancelled ones don’t count.`,
  },
  photo: { title: 'Receipt photos are in Pro', detail: 'Pay once, and keep a photo with any receipt.' },
  backup: {
    title: 'Backup export is in Pro',
    detail: 'Importing a backup and exporting spreadsheets are always free.',
  },
  widget: { title: 'The medium widget is in Pro', detail: 'The small widget is always free.' },
};

type Reason = keyof typeof REASONS;

/** True if the owner has Pro, or buys it now. Whatever they were doing can then go on. */
export async function requirePro(store: Store, reason: Reason): Promise<boolean> {
  return (
    store.state.getState().device.proUnlocked ||
    (await openSheet<true>((close) => <Upsell reason={reason} close={close} />)) === true
  );
}

function Upsell({ reason, close }: { reason: Reason; close: Close<true> }): ReactNode {
  const offer = useProOffer();
  const isPro = useIsPro();
  useEffect(() => {
    if (isPro) close(true);
  }, [isPro, close]);

  return (
    <Sheet
      {...REASONS[reason]}
      close={close}
      action={offer.buy}
      otherAction={{ label: 'Not now', onPress: close }}
    >
      <ProBenefits offer={offer} />
    </Sheet>
  );
}
