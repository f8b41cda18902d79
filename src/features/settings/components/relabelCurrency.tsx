import { CurrencyList } from '@/components/CurrencyList';
import { FactList } from '@/components/FactList';
import { confirm } from '@/components/sheets/confirm';
import { SheetPanel } from '@/components/sheets/SheetPanel';
import { openSheet } from '@/components/sheets/sheetStack';
import { changeCurrency } from '@/domain/ledger/settings';
import type { Ledger } from '@/domain/ledger/types';
import { moneyFormat } from '@/domain/money/moneyFormat';
import { runCommand } from '@/flows/runCommand';
import { tryOut } from '@/flows/tryOut';
import type { Store } from '@/store/store';

/** One of the owner's own dues if there is any, and else a thousand. */
function exampleIn({ bundles, settings }: Ledger, locale: string): string {
  const due = bundles.find(({ dues }) => dues.length > 0)?.dues[0];
  return moneyFormat(locale, settings).format(due?.amount ?? 1000 * 10 ** settings.amountDigits);
}

export async function relabelCurrency(store: Store): Promise<void> {
  const { ledger, locale, today } = store.state.getState();
  const current = ledger.settings.currency;
  const code = await openSheet<string>((close) => (
    <SheetPanel isTall hasCloseButton title="Currency" close={close}>
      <CurrencyList value={current} onChange={close} />
    </SheetPanel>
  ));
  if (!code || code === current) return;

  const command = changeCurrency(code);
  const after = tryOut(command, ledger, today);
  const isConfirmed = await confirm({
    title: `Change the currency to ${code}?`,
    detail: 'This only relabels your amounts. It does not convert them.',
    yes: `Relabel as ${code}`,
    children: after && (
      <FactList
        facts={[
          ['Before', exampleIn(ledger, locale)],
          ['After', exampleIn(after, locale)],
        ]}
      />
    ),
  });
  if (isConfirmed) await runCommand(store, command, `Amounts are now in ${code}`);
}
