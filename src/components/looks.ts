import type { ProjectStatus } from '@/domain/ledger/types';
import { STANDING_NAMES, STATUS_NAMES } from '@/domain/ledger/words';
import type { Standing } from '@/domain/payments/account';
import type { Look } from './ui/Badge';

export const STATUS_LOOKS: Record<ProjectStatus, Look> = {
  awarded: { label: STATUS_NAMES.awarded, icon: 'trophy', tone: 'blue' },
  pipeline: { label: STATUS_NAMES.pipeline, icon: 'funnel', tone: 'violet' },
  on_hold: { label: STATUS_NAMES.on_hold, icon: 'pause', tone: 'amber' },
  completed: { label: STATUS_NAMES.completed, icon: 'tick', tone: 'green' },
  cancelled: { label: STATUS_NAMES.cancelled, icon: 'cancelled', tone: 'grey' },
};

export const STANDING_LOOKS: Record<Standing, Look> = {
  unpaid: { label: STANDING_NAMES.unpaid, icon: 'clock', tone: 'grey' },
  partial: { label: STANDING_NAMES.partial, icon: 'part', tone: 'amber' },
  paid: { label: STANDING_NAMES.paid, icon: 'tick', tone: 'green' },
  overdue: { label: STANDING_NAMES.overdue, icon: 'alarm', tone: 'red' },
  write_off: { label: STANDING_NAMES.write_off, icon: 'cancelled', tone: 'grey' },
  waived: { label: STANDING_NAMES.waived, icon: 'minus', tone: 'grey' },
};

export const PRO_LOOK: Look = { label: 'Pro', icon: 'crown', tone: 'green' };
