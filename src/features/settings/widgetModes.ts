import type { WidgetMode } from '@/domain/ledger/types';

export const WIDGET_MODE_NAMES: Record<WidgetMode, string> = {
  dues: 'Dues',
  deadlines: 'Deadlines',
  key: 'Key projects',
};
