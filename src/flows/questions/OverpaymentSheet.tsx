import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import type { Close } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { Tile } from '@/components/ui/Tile';
import type { Consent, Overpayment, OverpaymentChoice } from '@/domain/ledger/questions';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { listOf } from '@/domain/text/phrases';

const MOST_NAMED = 3;

export function OverpaymentSheet({
  overpayment,
  close,
}: {
  overpayment: Overpayment;
  close: Close<Consent>;
}): ReactNode {
  const { money } = useFormats();
  const [choice, setChoice] = useState<OverpaymentChoice>('credit');
  const { excess, dues, spread } = overpayment;
  const option = (value: OverpaymentChoice): { role: 'radio'; isOn: boolean; onPress(): void } => ({
    role: 'radio',
    isOn: choice === value,
    onPress: () => setChoice(value),
  });
  const rises = dues.map(
    ({ account, raisedTo }) =>
      `${dues.length > 1 ? account.due.label : 'This due'} rises to ${money.format(raisedTo)}`,
  );

  return (
    <Sheet
      title={`Overpaid by ${money.format(excess)}`}
      detail={`${describeCause(overpayment, money)} Where should the rest go?`}
      close={close}
      action={{ label: 'Confirm', onPress: () => close({ overpayment: choice }) }}
    >
      <Group role="radiogroup" aria-label="Where the rest goes">
        <ChoiceRow
          {...option('credit')}
          leading={<Tile icon="credit" tone="green" />}
          title="Keep as credit"
          detail="Use it later, or refund it"
        />
        {spread.onto.length > 0 && (
          <ChoiceRow
            {...option('spread')}
            leading={<Tile icon="transfer" tone="blue" />}
            title={`Put it on the next ${spread.onto.length > 1 ? 'dues' : 'due'}`}
            detail={describeSpread(overpayment, money)}
          />
        )}
        <ChoiceRow
          {...option('raise')}
          leading={<Tile icon="coins" tone="violet" />}
          title="It’s a tip or extra work"
          detail={listOf(rises)}
        />
      </Group>
    </Sheet>
  );
}

function describeCause({ cause, dues, excess }: Overpayment, money: MoneyFormat): string {
  const names = listOf(dues.map(({ account }) => account.due.label));
  if (cause.kind === 'loweredDue') return `${names} has already received more than its new amount.`;
  if (cause.kind === 'lumpSum') return `This payment gives ${names} more than is left.`;
  const deducted = cause.deducted > 0 ? `, plus ${money.format(cause.deducted)} of tax or fees` : '';
  return `${names} has ${money.format(cause.cash + cause.deducted - excess)} left and you entered ${money.format(cause.cash)}${deducted}.`;
}

function describeSpread({ dues, spread: { onto, left } }: Overpayment, money: MoneyFormat): string {
  const effects = onto.map(({ due, project, balance }) => {
    const name = project.id === dues[0]?.account.project.id ? due.label : `${due.label} of ${project.name}`;
    return balance > 0 ? `${name} drops to ${money.format(balance)}` : `${name} is paid`;
  });
  const named =
    effects.length > MOST_NAMED ? [`${effects.length - 1} dues are paid`, ...effects.slice(-1)] : effects;
  return listOf(left > 0 ? [...named, `${money.format(left)} stays as credit`] : named);
}
