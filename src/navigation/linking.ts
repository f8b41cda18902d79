import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['paidmark://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Dashboard: 'dashboard', Projects: 'projects', Payments: 'payments', Settings: 'settings' },
      },
      ProjectDetail: 'project/:projectId',
      ProjectHistory: 'project/:projectId/history',
      PlanEditor: 'project/:projectId/plan',
      ProjectEditor: 'edit-project/:projectId?',
      DueEditor: 'due/:dueId?',
      ReceiptEditor: 'receipt/:receiptId?',
      PaymentList: 'payment-list',
      CashFlow: 'cash-flow',
      Clients: 'clients',
      ClientDetail: 'client',
      Spreadsheets: 'spreadsheets',
      WidgetSettings: 'widget',
      Pro: 'pro',
      About: 'about',
    },
  },
};
