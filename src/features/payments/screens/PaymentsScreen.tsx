import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DueRow } from '@/components/DueRow';
import { FactList } from '@/components/FactList';
import { Figure } from '@/components/Figure';
import { Amount } from '@/components/ui/Amount';
import { Banner } from '@/components/ui/Banner';
import type { Choice } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { Columns, Stack } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { AboveList, Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Segments } from '@/components/ui/Segments';
import { isDay } from '@/domain/days/day';
import type { Account } from '@/domain/payments/account';
import type { CashRow } from '@/domain/payments/receiptList';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import { useTabSearch } from '@/flows/useTabSearch';
import type { PaymentSegment, ScreenProps, TabRoutes } from '@/navigation/routes';
import { GAP } from '@/theme/shape';
import { CashRowItem } from '../components/CashRowItem';
import { NoPayments } from '../components/NoPayments';
import { PaymentFilters } from '../components/PaymentFilters';
import { usePaymentList } from '../hooks/usePaymentList';

const SEGMENTS: Choice<PaymentSegment>[] = [
  { value: 'due', label: 'Due' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'receipts', label: 'Receipts' },
];

function keyOf(row: Account | CashRow): string {
  return 'kind' in row ? `${row.kind} ${row.id}` : row.due.id;
}

export function PaymentsScreen({ route }: ScreenProps<'Payments' | 'PaymentList'>): ReactNode {
  const go = useGo();
  const { setParams, replaceParams } = useNavigation<NavigationProp<TabRoutes, 'Payments'>>();
  const ledger = useShownLedger();
  const { money } = useFormats();
  const [query, setQuery] = useTabSearch();

  const { only, from, to, projectId, client } = route.params ?? {};
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment)?.value ?? 'due';
  const filter = { query, projectId, client, period: isDay(from) && isDay(to) ? { from, to } : undefined };
  const { totals, apart, groups, outstanding, credit } = usePaymentList(ledger, only ?? segment, filter);
  const isSearching = query !== undefined;
  const show = (next: PaymentSegment): void => setParams({ segment: next, only: undefined });

  function clearFilters(): void {
    setQuery(undefined);
    replaceParams({ segment });
  }

  const header = (
    <Stack style={{ paddingBottom: groups[0]?.items.length ? 4 : GAP }}>
      <Columns>
        {totals.map(({ segment: other, ...total }, at) => (
          <Figure key={at} {...total} isWide={totals.length === 1} onPress={other && (() => show(other))} />
        ))}
      </Columns>
      <FactList facts={apart} />
      {credit > 0 && !only && segment !== 'receipts' && (
        <Banner
          icon="credit"
          tone="blue"
          title="Credit"
          detail="To use or refund"
          value={<Amount value={credit} tone="blue" share={0.4} />}
          onPress={() => setParams({ segment: 'paid', only: 'credit' })}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      hasOwnList
      title="Payments"
      caption={`${money.format(outstanding)} outstanding`}
      onBack={route.name === 'PaymentList' ? go.back : undefined}
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search and filter'}
          onPress={() => setQuery(isSearching ? undefined : '')}
        />
      }
    >
      <AboveList>
        <Segments label="Payments" choices={SEGMENTS} value={segment} onChange={show} />
        {isSearching && <SearchField autoFocus label="Search payments" value={query} onChange={setQuery} />}
        <PaymentFilters
          ledger={ledger}
          filter={filter}
          only={only}
          offersAll={isSearching || segment === 'receipts'}
          onChange={setParams}
        />
      </AboveList>
      <List
        subject={JSON.stringify([segment, only, filter])}
        groups={groups}
        keyOf={keyOf}
        renderItem={(row) =>
          'kind' in row ? <CashRowItem row={row} /> : <DueRow account={row} {...go.dueActions} />
        }
        header={header}
        empty={
          <NoPayments
            segment={segment}
            onClearFilters={only || Object.values(filter).some(Boolean) ? clearFilters : undefined}
          />
        }
      />
    </Screen>
  );
}
