import type { ReactNode } from 'react';
import { ClientTile } from '@/components/ClientTile';
import { whoseDue } from '@/components/DueRow';
import { Amount } from '@/components/ui/Amount';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { Figures } from '@/components/ui/TwoSides';
import { METHOD_NAMES } from '@/domain/ledger/words';
import type { CashRow } from '@/domain/payments/receiptList';
import { facts } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';

export function CashRowItem({ row }: { row: CashRow }): ReactNode {
  const go = useGo();
  const { days } = useFormats();
  const { due, project } = row.account;
  const lumpSum = row.kind === 'payment' && row.lumpSum;

  return (
    <Row
      leading={<ClientTile name={project.client ?? project.name} />}
      title={lumpSum ? `One payment for ${lumpSum.length} dues` : due.label}
      detail={
        lumpSum
          ? facts(project.client ?? project.name, lumpSum.map((account) => account.due.label).join(', '))
          : whoseDue(row.account)
      }
      lines={1}
      value={
        <Figures>
          {row.kind === 'payment' ? (
            <Amount value={row.amount} tone="green" share={0.42} />
          ) : (
            <Amount sign="−" value={row.amount} share={0.42} />
          )}
          <Caption>
            {facts(
              days.styled(row.day, 'dayAndMonth'),
              row.kind === 'payment' ? METHOD_NAMES[row.method] : 'Refund',
            )}
          </Caption>
        </Figures>
      }
      trailing={null}
      onPress={() =>
        row.kind === 'payment' ? go.to('ReceiptEditor', { receiptId: row.id }) : go.dueActions.onOpen(due.id)
      }
    />
  );
}
