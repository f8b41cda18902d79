import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormats } from '@/components/ui/formats';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { cashFlow, monthsView } from '@/domain/summary/cashFlow';
import { dashboardOf } from '@/domain/summary/dashboard';
import { NoProjects } from '@/flows/NoProjects';
import { requirePro } from '@/flows/pro/requirePro';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps, TabRoutes } from '@/navigation/routes';
import { useStore } from '@/store/hooks';
import { CashChart } from '../components/CashChart';
import { Deadlines } from '../components/Deadlines';
import { LargestDues } from '../components/LargestDues';
import { OutstandingCard, OverdueCard } from '../components/MoneyCards';
import { MovingIn } from '../components/MovingIn';
import { PermissionBanner } from '../components/PermissionBanner';
import { StatusCounts } from '../components/StatusCounts';

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>): ReactNode {
  const go = useGo();
  const store = useStore();
  const { setParams } = useNavigation<NavigationProp<TabRoutes, 'Dashboard'>>();
  const ledger = useShownLedger();
  const { days, today } = useFormats();
  const dashboard = dashboardOf(ledger, today);
  const isFromLockedWidget = route.params?.upsell === 'widget';

  useEffect(() => {
    if (isFromLockedWidget) void requirePro(store, 'widget').then(() => setParams({ upsell: undefined }));
  }, [isFromLockedWidget, setParams, store]);

  return (
    <Screen title="Dashboard" caption={days.styled(today, 'withWeekday')}>
      <PermissionBanner />
      {ledger.bundles.length === 0 ? (
        <>
          <NoProjects />
          <MovingIn />
        </>
      ) : (
        <>
          <OutstandingCard dashboard={dashboard} />
          {dashboard.dueCount > 0 ? (
            <OverdueCard dashboard={dashboard} />
          ) : (
            <EmptyState
              icon="due"
              title="What will you be paid?"
              detail="Add an amount and its date, and Paidmark keeps the balance."
              action={{ label: 'Add your first due', icon: 'add', onPress: () => go.to('DueEditor') }}
            />
          )}
          <StatusCounts counts={dashboard.statusCounts} />
          <Deadlines next={dashboard.nextDeadlines} missed={dashboard.missedDeadlines} />
          <LargestDues accounts={dashboard.largestDues} />
          <Section
            title="Cash flow"
            action={{ label: 'See all', name: 'See all cash flow', onPress: () => go.to('CashFlow') }}
          >
            <CashChart bars={cashFlow(ledger, monthsView(today, 3, 6), today).bars} gathersOverdue />
          </Section>
        </>
      )}
    </Screen>
  );
}
