import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { dismissSheets } from '@/components/sheets/sheetStack';
import { showToast } from '@/components/ui/toasts';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger } from '@/domain/ledger/types';
import { findAccount } from '@/domain/payments/account';
import { readNotificationId } from '@/domain/reminders/reminderPlan';
import type { StackRoutes } from './routes';

export function openNotification(
  id: string,
  ledger: Ledger,
  navigation: NavigationContainerRef<StackRoutes>,
): void {
  const about = readNotificationId(id);
  if (!about) return;
  dismissSheets();
  const { subject, recordId } = about;
  if (subject === 'project' && findBundle(ledger, recordId))
    navigation.navigate('ProjectDetail', { projectId: recordId });
  else if (subject === 'due' && findAccount(ledger, recordId))
    navigation.dispatch(StackActions.push('DueEditor', { dueId: recordId }));
  else showToast({ text: `That ${subject} has been deleted` });
}
