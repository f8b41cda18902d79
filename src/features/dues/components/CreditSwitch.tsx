import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { Tile } from '@/components/ui/Tile';
import type { Ledger, Project } from '@/domain/ledger/types';
import { clientCredit } from '@/domain/payments/credit';

interface CreditSwitchProps {
  ledger: Ledger;
  project?: Project;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function CreditSwitch({ ledger, project, isOn, onChange }: CreditSwitchProps): ReactNode {
  const { money } = useFormats();
  const credit = project ? clientCredit(ledger, project) : 0;
  if (credit === 0) return null;
  return (
    <Group>
      <ChoiceRow
        role="switch"
        leading={<Tile icon="credit" tone="blue" />}
        title={`Use ${money.format(credit)} of credit`}
        detail="From an earlier overpayment"
        isOn={isOn}
        onPress={() => onChange(!isOn)}
      />
    </Group>
  );
}
