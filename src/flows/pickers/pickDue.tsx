import type { ReactElement, ReactNode } from 'react';
import { cancelledMark, whoseDue } from '@/components/DueRow';
import { STANDING_LOOKS } from '@/components/looks';
import { SearchSheet } from '@/components/sheets/SearchSheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Amount } from '@/components/ui/Amount';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { Figures } from '@/components/ui/TwoSides';
import { standingOf, type Account } from '@/domain/payments/account';
import { dueSearchText } from '@/domain/payments/paymentFilter';
import { facts } from '@/domain/text/phrases';
import { matcherFor } from '@/domain/text/searchText';

interface DueSheetProps {
  title: string;
  accounts: readonly Account[];
  controls?: ReactNode;
  header?: ReactElement;
  onPick(account: Account): void;
  close(): void;
}

export function pickDue(title: string, accounts: readonly Account[]): Promise<Account | undefined> {
  return openSheet((close) => <DueSheet title={title} accounts={accounts} onPick={close} close={close} />);
}

export function DueSheet({ accounts, onPick, ...sheet }: DueSheetProps): ReactNode {
  const { days, today } = useFormats();
  return (
    <SearchSheet
      {...sheet}
      searchLabel="Search dues"
      find={(query) => {
        const matches = matcherFor(query);
        return matches ? accounts.filter((account) => matches(dueSearchText(account))) : accounts;
      }}
      keyOf={({ due }) => due.id}
      renderItem={(account) => {
        const { label, tone } = STANDING_LOOKS[standingOf(account, today)];
        const value = (
          <Figures>
            <Amount value={account.balance} />
            <Caption tone={tone}>{facts(label, days.short(account.due.dueDate))}</Caption>
          </Figures>
        );
        return (
          <Row
            title={account.due.label}
            detail={facts(whoseDue(account), cancelledMark(account))}
            lines={2}
            value={value}
            trailing={null}
            onPress={() => onPick(account)}
          />
        );
      }}
      empty={<EmptyState icon="due" tone="grey" title="No dues here" detail="Nothing is expected yet." />}
    />
  );
}
