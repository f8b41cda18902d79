import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { DayField } from '@/components/form/DayField';
import { amountIn, amountRule, pastDayRule } from '@/components/form/fieldRules';
import { AmountField } from '@/components/form/TextField';
import { explain } from '@/components/sheets/confirm';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { ChipChoice } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { Columns } from '@/components/ui/layout';
import type { Day } from '@/domain/days/day';
import type { Command } from '@/domain/ledger/command';
import type { Ledger } from '@/domain/ledger/types';
import { DEDUCTION_NAMES } from '@/domain/ledger/words';
import type { Minor } from '@/domain/money/amount';
import type { Account } from '@/domain/payments/account';
import { deduct, refund } from '@/domain/payments/adjustments';
import { moveCredit } from '@/domain/payments/credit';
import { openDuesOfClient } from '@/domain/payments/overpayment';
import { pickDue } from '@/flows/pickers/pickDue';
import { useSaver } from '@/flows/useRun';

const CLOSINGS = [
  { kind: 'write_off', label: 'Write off', detail: 'It is owed, but you don’t expect to get it.' },
  { kind: 'waived', label: 'Waive', detail: 'It is no longer owed, as with a discount.' },
  { kind: 'withheld_tax', label: 'Tax withheld', detail: 'The client paid it to the tax office for you.' },
  { kind: 'fee', label: 'Fee', detail: 'A bank or a platform kept it.' },
] as const;

export function refundFrom({ due, credit, received, refunded }: Account): Promise<void> {
  const held = received - refunded;
  return openSheet<void>((close) => (
    <AdjustmentSheet
      title="Refund"
      detail={`Money that you gave back from ${due.label}.`}
      save="Save refund"
      done="Refunded"
      most={held}
      start={credit || held}
      close={close}
      commandFor={(entry) => refund({ dueId: due.id, ...entry })}
    />
  ));
}

export function closeRest(account: Account): Promise<void> {
  return openSheet<void>((close) => <CloseRestSheet account={account} close={close} />);
}

export async function spendCredit(ledger: Ledger, from: Account): Promise<void> {
  const open = openDuesOfClient(ledger, from.project);
  if (open.length === 0) {
    return explain({
      title: 'No other open due',
      detail: `${from.project.client ?? 'This project'} owes nothing else. The credit will be offered when you add the next due.`,
    });
  }
  const to = open.length === 1 ? open[0] : await pickDue('Use the credit on', open);
  if (!to) return;
  await openSheet<void>((close) => (
    <AdjustmentSheet
      title={`Use credit on ${to.due.label}`}
      detail={`It comes from ${from.due.label}, and is not counted as a new receipt.`}
      save="Move credit"
      done="Credit moved"
      most={Math.min(from.credit, to.balance)}
      close={close}
      commandFor={(entry) => moveCredit({ fromDueId: from.due.id, toDueId: to.due.id, ...entry })}
    />
  ));
}

function CloseRestSheet({
  account: { due, balance },
  close,
}: {
  account: Account;
  close(): void;
}): ReactNode {
  const [closing, setClosing] = useState<(typeof CLOSINGS)[number]>(CLOSINGS[0]);
  const { kind, detail } = closing;
  return (
    <AdjustmentSheet
      title="Close the rest"
      detail={detail}
      save="Confirm"
      done={DEDUCTION_NAMES[kind]}
      most={balance}
      close={close}
      commandFor={(entry) => deduct({ dueId: due.id, kind, ...entry })}
    >
      <ChipChoice
        label="Reason"
        choices={CLOSINGS.map((value) => ({ value, label: value.label }))}
        value={closing}
        onChange={setClosing}
      />
    </AdjustmentSheet>
  );
}

interface AdjustmentSheetProps {
  title: string;
  detail: string;
  save: string;
  done: string;
  most: Minor;
  start?: Minor;
  commandFor(entry: { amount: Minor; day: Day }): Command;
  close(): void;
  children?: ReactNode;
}

function AdjustmentSheet({
  title,
  detail,
  save: saveLabel,
  done,
  most,
  start = most,
  commandFor,
  close,
  children,
}: AdjustmentSheetProps): ReactNode {
  const { money, today } = useFormats();
  const { save } = useSaver();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ amount: amountRule(money, { most }), day: pastDayRule(today) })),
    defaultValues: { amount: money.format(start), day: today },
  });
  const submit = handleSubmit((values) => {
    const amount = amountIn(values.amount, money);
    return save(commandFor({ amount, day: values.day }), `${done}: ${money.format(amount)}`, close);
  });

  return (
    <Sheet title={title} detail={detail} close={close} action={{ label: saveLabel, onPress: submit }}>
      {children}
      <Columns>
        <AmountField control={control} name="amount" label="Amount" />
        <DayField control={control} name="day" label="Date" latest={today} />
      </Columns>
    </Sheet>
  );
}
