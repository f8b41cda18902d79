import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { Footnote } from '@/components/form/FieldFrame';
import { amountIn, amountRule, amountText, percentRule } from '@/components/form/fieldRules';
import { AmountField, TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet, type Close } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Columns } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { sumOf, type Minor } from '@/domain/money/amount';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { parsePercent } from '@/domain/money/percent';
import { percentOf } from '@/domain/money/shares';
import type { ReceiptForm } from '../hooks/useReceiptForm';

interface Deductions {
  withheld: Minor;
  fee: Minor;
}

const UNITS = [
  { value: false, label: 'Amount' },
  { value: true, label: '% of the due' },
];

const KINDS = [
  { name: 'withheld', label: 'Tax withheld' },
  { name: 'fee', label: 'Fee' },
] as const;

function fieldsFor(
  { withheld, fee }: Deductions,
  money: MoneyFormat,
): Record<`${keyof Deductions}${'' | 'Percent'}`, string> {
  return {
    withheld: amountText(withheld, money),
    fee: amountText(fee, money),
    withheldPercent: '',
    feePercent: '',
  };
}

export function editDeductions(receipt: ReceiptForm): Promise<Deductions | undefined> {
  return openSheet((close) => <DeductionsSheet receipt={receipt} close={close} />);
}

function DeductionsSheet({
  receipt: { values, accounts, cash, full },
  close,
}: {
  receipt: ReceiptForm;
  close: Close<Deductions>;
}): ReactNode {
  const { money } = useFormats();
  const { withheld, fee } = values;
  const [isPercent, setPercent] = useState(false);
  const amount = amountRule(money, { isOptional: true, mayBeZero: true });
  const percent = percentRule({ isOptional: true });
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(
      object({ withheld: amount, fee: amount, withheldPercent: percent, feePercent: percent }),
    ),
    defaultValues: fieldsFor(values, money),
  });
  const typed = useWatch({ control });

  const billed = sumOf(accounts, ({ due }) => due.amount);
  const shortfall = cash > 0 ? full - cash : 0;
  const read = (amountField = '', percentField = ''): Minor =>
    percentField ? percentOf(billed, parsePercent(percentField) ?? 0) : amountIn(amountField, money);
  const entered = {
    withheld: read(typed.withheld, typed.withheldPercent),
    fee: read(typed.fee, typed.feePercent),
  };

  // What was entered in one unit stays in force in the other, so tax can be a percentage and a fee an amount.
  function switchUnit(next: boolean): void {
    setPercent(next);
    reset(fieldsFor(entered, money));
  }

  return (
    <Sheet
      title="Tax withheld or fee"
      detail="It settles that much of the due, but does not count as money received."
      close={close}
      action={{ label: 'Apply', onPress: handleSubmit(() => close(entered)) }}
    >
      {shortfall > 0 && (
        <Group>
          <Row
            isSlim
            icon="bank"
            title={`The other ${money.format(shortfall)} is tax`}
            onPress={() => close({ withheld: withheld + shortfall, fee })}
          />
          <Row
            isSlim
            icon="card"
            title={`The other ${money.format(shortfall)} is a fee`}
            onPress={() => close({ withheld, fee: fee + shortfall })}
          />
        </Group>
      )}
      {billed > 0 && <Segments label="Enter as" choices={UNITS} value={isPercent} onChange={switchUnit} />}
      <Columns>
        {KINDS.map(({ name, label }) =>
          isPercent ? (
            <TextField
              key={`${name}%`}
              control={control}
              name={`${name}Percent`}
              label={`${label} (%)`}
              placeholder={typed[name]}
              inputMode="decimal"
            />
          ) : (
            <AmountField key={name} control={control} name={name} label={label} />
          ),
        )}
      </Columns>
      {isPercent && (
        <Footnote>{`That is ${money.format(entered.withheld + entered.fee)} of ${money.format(billed)}.`}</Footnote>
      )}
    </Sheet>
  );
}
