import type { ReactNode } from 'react';
import { FilterChip } from '@/components/FilterChip';
import { Chips } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger } from '@/domain/ledger/types';
import type { PaymentFilter } from '@/domain/payments/paymentFilter';
import { pickClient } from '@/flows/pickers/pickClient';
import { pickPeriod } from '@/flows/pickers/pickPeriod';
import { pickProject } from '@/flows/pickers/pickProject';
import type { PaymentsParams } from '@/navigation/routes';

const ONLY_NAMES = { open: 'All open dues', largest: 'Largest dues', credit: 'With credit' };

interface PaymentFiltersProps {
  ledger: Ledger;
  filter: PaymentFilter;
  only: PaymentsParams['only'];
  /** Whether to offer the filters that are not set. Those that are always show. */
  offersAll: boolean;
  onChange(params: PaymentsParams): void;
}

export function PaymentFilters({
  ledger,
  filter: { period, projectId, client },
  only,
  offersAll,
  onChange,
}: PaymentFiltersProps): ReactNode {
  const { days } = useFormats();
  if (!(offersAll || only || period || projectId || client)) return null;
  const offer = (label: string): string | undefined => (offersAll ? label : undefined);

  return (
    <Chips scrolls label="Filters">
      <FilterChip value={only && ONLY_NAMES[only]} onClear={() => onChange({ only: undefined })} />
      <FilterChip
        label={offer('Period')}
        value={period && days.period(period)}
        onPick={() => pickPeriod(period).then((picked) => picked && onChange(picked))}
        onClear={() => onChange({ from: undefined, to: undefined })}
      />
      <FilterChip
        label={offer('Project')}
        value={projectId && (findBundle(ledger, projectId)?.project.name ?? 'A deleted project')}
        onPick={() => pickProject(ledger).then((picked) => picked && onChange({ projectId: picked.id }))}
        onClear={() => onChange({ projectId: undefined })}
      />
      <FilterChip
        label={offer('Client')}
        value={client}
        onPick={() => pickClient(ledger).then((picked) => picked && onChange({ client: picked }))}
        onClear={() => onChange({ client: undefined })}
      />
    </Chips>
  );
}
