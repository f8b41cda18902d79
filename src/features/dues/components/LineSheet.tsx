import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { DayField } from '@/components/form/DayField';
import { pastDayRule } from '@/components/form/fieldRules';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { redateAdjustment, removeAdjustment } from '@/domain/payments/adjustments';
import type { StatementLine } from '@/domain/payments/statement';
import { useSaver } from '@/flows/useRun';

/** Corrects the day of a deduction, credit move or refund, or removes it. */
export function correctLine(dueId: string, line: StatementLine, title: string): Promise<void> {
  return openSheet<void>((close) => <LineSheet dueId={dueId} line={line} title={title} close={close} />);
}

function LineSheet({
  dueId,
  line,
  title,
  close,
}: {
  dueId: string;
  line: StatementLine;
  title: string;
  close(): void;
}): ReactNode {
  const { money, today } = useFormats();
  const { save } = useSaver();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ day: pastDayRule(today) })),
    defaultValues: { day: line.day },
  });
  const submit = handleSubmit(({ day }) =>
    save(redateAdjustment(dueId, line.id, day), 'Date changed', close),
  );

  return (
    <Sheet
      title={title}
      detail={money.format(line.amount)}
      close={close}
      action={{ label: 'Save date', onPress: submit }}
    >
      <DayField control={control} name="day" label="Date" latest={today} />
      <Group>
        <Row
          icon="delete"
          tone="red"
          title="Remove from the account"
          trailing={null}
          onPress={() => save(removeAdjustment(dueId, line.id), 'Removed from the account', close)}
        />
      </Group>
    </Sheet>
  );
}
