import type { ReactNode } from 'react';
import type { DueTerms } from '@/domain/payments/dueRules';
import { Amount } from './ui/Amount';
import { useFormats } from './ui/formats';
import { GrowingGroup } from './ui/GrowingGroup';
import { Row } from './ui/Row';

/** Dues as a preview shows them. */
export function DueTermsList({ dues }: { dues: readonly DueTerms[] }): ReactNode {
  const { days } = useFormats();
  return (
    <GrowingGroup
      items={dues}
      renderItem={({ label, amount, dueDate }, at) => (
        <Row
          key={at}
          title={label}
          detail={days.styled(dueDate, 'full')}
          lines={1}
          value={<Amount value={amount} />}
        />
      )}
    />
  );
}
