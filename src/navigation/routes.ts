import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Day } from '@/domain/days/day';
import type { ProjectFilter } from '@/domain/projects/projectList';

export type PaymentSegment = 'due' | 'overdue' | 'paid' | 'receipts';

export interface PaymentsParams {
  segment?: PaymentSegment;
  /** Every open due, overdue or not; the same by size; or the dues that hold credit. */
  only?: 'open' | 'largest' | 'credit';
  from?: Day;
  to?: Day;
  projectId?: string;
  client?: string;
}

export type TabRoutes = {
  Dashboard: { upsell?: 'widget' } | undefined;
  Projects: Omit<ProjectFilter, 'query'> | undefined;
  Payments: PaymentsParams | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId?: string; copyOf?: string; client?: string } | undefined;
  ProjectHistory: { projectId: string };
  DueEditor: { dueId?: string; projectId?: string } | undefined;
  PlanEditor: { projectId: string };
  ReceiptEditor: { receiptId?: string; dueId?: string; projectId?: string } | undefined;
  /** The Payments list over another screen, so that Back returns to that screen. */
  PaymentList: PaymentsParams | undefined;
  CashFlow: undefined;
  Clients: undefined;
  ClientDetail: { name: string };
  Spreadsheets: undefined;
  WidgetSettings: undefined;
  Pro: undefined;
  About: undefined;
};

export type Navigation = NativeStackNavigationProp<StackRoutes>;

export interface ScreenProps<Name extends keyof (StackRoutes & TabRoutes)> {
  route: RouteProp<StackRoutes & TabRoutes, Name>;
}
