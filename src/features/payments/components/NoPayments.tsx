import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGo } from '@/flows/useGo';
import type { PaymentSegment } from '@/navigation/routes';

export function NoPayments({
  segment,
  onClearFilters,
}: {
  segment: PaymentSegment;
  onClearFilters?(): void;
}): ReactNode {
  const go = useGo();
  if (onClearFilters)
    return (
      <EmptyState
        icon="search"
        tone="grey"
        title="No match"
        detail="Nothing here fits the search and filters."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );

  switch (segment) {
    case 'due':
      return (
        <EmptyState
          icon="due"
          title="Nothing coming up"
          detail="Add what you expect to be paid, and when."
          action={{ label: 'Add due', icon: 'add', onPress: () => go.to('DueEditor') }}
        />
      );
    case 'overdue':
      return (
        <EmptyState icon="tick" title="Nothing overdue" detail="A due moves here the day after its date." />
      );
    case 'paid':
      return (
        <EmptyState
          icon="wallet"
          title="Nothing paid yet"
          detail="A due moves here once its balance is settled."
        />
      );
    case 'receipts':
      return (
        <EmptyState
          icon="moneyIn"
          title="No receipts yet"
          detail="Record money as it arrives, in part or in full."
          action={{ label: 'Record receipt', onPress: () => go.to('ReceiptEditor') }}
        />
      );
  }
}
