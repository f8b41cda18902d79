import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import type { Close } from '@/components/sheets/sheetStack';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import type { Consent } from '@/domain/ledger/questions';
import type { Project } from '@/domain/ledger/types';
import type { Account } from '@/domain/payments/account';

interface CancellationSheetProps {
  project: Project;
  openDues: readonly Account[];
  close: Close<Consent>;
}

export function CancellationSheet({ project, openDues, close }: CancellationSheetProps): ReactNode {
  const { money } = useFormats();
  const [waiveDueIds, setWaived] = useState<readonly string[]>([]);
  return (
    <Sheet
      title={`Cancel ${project.name}?`}
      detail="Its dues stay, marked as belonging to a cancelled project. Waive any that are no longer owed."
      close={close}
      action={{ label: 'Cancel project', onPress: () => close({ waiveDueIds }) }}
      otherAction={{ label: 'Go back', onPress: close }}
    >
      <GrowingGroup
        items={openDues}
        renderItem={({ due, balance }) => {
          const isOn = waiveDueIds.includes(due.id);
          const toggle = (): void =>
            setWaived(isOn ? waiveDueIds.filter((id) => id !== due.id) : [...waiveDueIds, due.id]);
          return (
            <ChoiceRow
              key={due.id}
              role="switch"
              title={`Waive ${due.label}`}
              detail={`${money.format(balance)} is ${isOn ? 'no longer owed' : 'kept, and still owed'}`}
              isOn={isOn}
              onPress={toggle}
            />
          );
        }}
      />
    </Sheet>
  );
}
