import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { STATUS_LOOKS } from '@/components/looks';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Group } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touch } from '@/components/ui/Touch';
import { findBundle } from '@/domain/ledger/bundles';
import { PROJECT_STATUSES, type Ledger, type Project, type ProjectStatus } from '@/domain/ledger/types';
import { accountsOf } from '@/domain/payments/account';
import { changeProject } from '@/domain/projects/commands';
import { stillOwed } from '@/flows/questions/askOwner';
import { useSaver } from '@/flows/useRun';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';

export function StatusMenu({ project }: { project: Project }): ReactNode {
  const palette = usePalette();
  const { label, icon, tone } = STATUS_LOOKS[project.status];
  return (
    <Touch
      aria-label={`Change status: ${label}`}
      onPress={() => openSheet((close) => <StatusSheet project={project} close={close} />)}
    >
      <Inline gap={6} style={[styles.pill, { backgroundColor: palette.wash[tone] }]}>
        <Icon name={icon} size={16} tone={tone} />
        <Text type="strong" tone={tone}>
          {label}
        </Text>
        <Icon name="open" size={16} tone={tone} />
      </Inline>
    </Touch>
  );
}

function StatusSheet({ project, close }: { project: Project; close(): void }): ReactNode {
  const { money } = useFormats();
  const { save } = useSaver();
  const { control, getValues } = useForm({ defaultValues: { note: '' } });

  function report(status: ProjectStatus, ledger: Ledger): string {
    const bundle = findBundle(ledger, project.id);
    const now = `Now ${STATUS_LOOKS[status].label}`;
    if (bundle && status === 'completed') return `${now}. ${stillOwed(accountsOf(bundle).balance, money)}`;
    return status === 'cancelled' && bundle?.dues.length ? `${now}. Its dues stay.` : now;
  }

  function pick(status: ProjectStatus): void {
    if (status === project.status) close();
    else
      void save(
        changeProject(project.id, { status }, { status: getValues('note') }),
        (ledger) => report(status, ledger),
        close,
      );
  }

  return (
    <Sheet title="Change status" close={close}>
      <TextField control={control} name="note" label="Note for the history (optional)" />
      <Group role="radiogroup" aria-label="Status">
        {PROJECT_STATUSES.map((status) => {
          const { label, icon, tone } = STATUS_LOOKS[status];
          return (
            <ChoiceRow
              key={status}
              role="radio"
              leading={<Tile icon={icon} tone={tone} />}
              title={label}
              isOn={status === project.status}
              onPress={() => pick(status)}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: 12, borderRadius: RADIUS.pill },
});
