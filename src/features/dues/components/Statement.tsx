import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Caption } from '@/components/ui/Text';
import { Figures } from '@/components/ui/TwoSides';
import type { Ledger, Method } from '@/domain/ledger/types';
import { DEDUCTION_NAMES } from '@/domain/ledger/words';
import type { Account } from '@/domain/payments/account';
import { statementOf, type StatementLine } from '@/domain/payments/statement';
import { facts } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';
import { closeRest, refundFrom } from './adjustmentSheets';
import { correctLine } from './LineSheet';

const RECEIVED: Record<Method, string> = {
  bank: 'Received by bank',
  cash: 'Received in cash',
  card: 'Received by card',
  other: 'Received',
};

function titleOf(line: StatementLine): string {
  switch (line.kind) {
    case 'receipt':
      return RECEIVED[line.receipt.method];
    case 'deduction':
      return DEDUCTION_NAMES[line.deduction.kind];
    case 'creditIn':
      return `Credit from ${line.otherLabel}`;
    case 'creditOut':
      return `Credit moved to ${line.otherLabel}`;
    case 'refund':
      return 'Refunded';
  }
}

export function Statement({ ledger, account }: { ledger: Ledger; account: Account }): ReactNode {
  const go = useGo();
  const { days } = useFormats();
  const { due, balance, received, refunded } = account;
  const opening = (
    <Row
      key="opening"
      title="Amount due"
      detail={days.short(due.dueDate)}
      value={<Amount value={due.amount} />}
    />
  );

  return (
    <Section
      title="Account"
      action={{ label: 'Record receipt', onPress: () => go.dueActions.onRecord(due.id) }}
    >
      <GrowingGroup
        items={[undefined, ...statementOf(ledger, account)]}
        renderItem={(line) =>
          line ? <Line key={`${line.kind} ${line.id}`} dueId={due.id} line={line} /> : opening
        }
      />
      <Group>
        {balance > 0 && (
          <Row icon="minus" title="Write off or waive the rest" onPress={() => closeRest(account)} />
        )}
        {received > refunded && (
          <Row icon="moneyOut" title="Refund money received" onPress={() => refundFrom(account)} />
        )}
        <Row
          icon="project"
          title="Open the project"
          onPress={() => go.to('ProjectDetail', { projectId: due.projectId }, { pop: true })}
        />
      </Group>
    </Section>
  );
}

function Line({ dueId, line }: { dueId: string; line: StatementLine }): ReactNode {
  const go = useGo();
  const { money, days } = useFormats();
  const title = titleOf(line);
  const receipt = line.kind === 'receipt' ? line.receipt : undefined;
  const receiptId = receipt?.id ?? (line.kind === 'deduction' ? line.deduction.receiptId : undefined);

  return (
    <Row
      title={title}
      detail={facts(
        days.short(line.day),
        receipt?.reference,
        receipt?.splitId && 'part of one payment',
        receipt?.photoUri && 'photo',
      )}
      lines={2}
      value={
        <Figures>
          <Amount sign={line.raises ? '+' : '−'} value={line.amount} />
          {line.net < 0 ? (
            <Caption tone="blue">{money.format(-line.net)} credit</Caption>
          ) : (
            <Caption>{money.format(line.net)} left</Caption>
          )}
        </Figures>
      }
      trailing={null}
      onPress={() => (receiptId ? go.to('ReceiptEditor', { receiptId }) : correctLine(dueId, line, title))}
    />
  );
}
