import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { applyClientCredit, clientCredit } from '@/domain/payments/credit';
import { useGo } from '@/flows/useGo';
import { useRun, type Saver } from '@/flows/useRun';
import type { ReceiptForm } from '../hooks/useReceiptForm';

/** Offers the client's credit for the oldest chosen due. If that leaves nothing to pay, the editor closes. */
export function CreditOffer({
  receipt: { values, base, accounts, cash, full },
  save,
}: {
  receipt: ReceiptForm;
  save: Saver['save'];
}): ReactNode {
  const go = useGo();
  const run = useRun();
  const { money } = useFormats();
  const account = accounts.find(({ balance }) => balance > 0);
  const credit = account ? clientCredit(base, account.project) : 0;
  // Cash that the owner has typed comes first, and credit covers only what it leaves open.
  const used = Math.min(credit, account?.balance ?? 0, values.isAmountSet ? full - cash : full);
  if (!account || used <= 0) return null;

  const command = applyClientCredit(account.due.id, used);
  const report = { text: `Used ${money.format(used)} of credit`, isSettled: used === account.balance };
  const apply = (): Promise<unknown> =>
    report.isSettled && accounts.length === 1 ? save(command, report, go.back) : run(command, report);

  return (
    <Banner
      icon="credit"
      tone="blue"
      title={`${money.format(credit)} of credit`}
      detail="From an earlier overpayment"
      action={<Button isSmall look="card" label="Use it" onPress={apply} />}
    />
  );
}
