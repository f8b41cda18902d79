import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Chip, Chips } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/layout';
import { ProgressSlider, stepProgress } from '@/components/ui/ProgressSlider';
import { Text } from '@/components/ui/Text';
import { findBundle } from '@/domain/ledger/bundles';
import type { Ledger, Project } from '@/domain/ledger/types';
import { changeProject } from '@/domain/projects/commands';
import { useSaver } from '@/flows/useRun';
import { useRoom } from '@/theme/useRoom';

const STEP = 10;

export function reportProgress(before: Project, ledger: Ledger): string {
  const { progress, status } = findBundle(ledger, before.id)?.project ?? before;
  return `Progress is ${progress}%${status === before.status ? '' : '. Now Completed.'}`;
}

export function updateProgress(project: Project): Promise<void> {
  return openSheet<void>((close) => <ProgressSheet project={project} close={close} />);
}

function ProgressSheet({ project, close }: { project: Project; close(): void }): ReactNode {
  const { save } = useSaver();
  const { isCramped } = useRoom();
  const [progress, setProgress] = useState(project.progress);
  const { control, getValues } = useForm({ defaultValues: { note: '' } });
  const submit = (): Promise<void> =>
    save(
      changeProject(project.id, { progress }, { progress: getValues('note') }),
      (ledger) => reportProgress(project, ledger),
      close,
    );

  function applyStep(step: number): void {
    const nextProgress = stepProgress(progress, step);
    setProgress(nextProgress);
    AccessibilityInfo.announceForAccessibility(`${nextProgress}%`);
  }

  return (
    <Sheet title="Update progress" close={close} action={{ label: 'Save progress', onPress: submit }}>
      <Inline spread wrap>
        <Chip label={`−${STEP}%`} onPress={() => applyStep(-STEP)} />
        <Text type={isCramped ? 'title' : 'hero'} aria-live="polite">
          {progress}%
        </Text>
        <Chip label={`+${STEP}%`} onPress={() => applyStep(STEP)} />
      </Inline>
      <ProgressSlider value={progress} onChange={setProgress} />
      <Chips label="Quick steps" isChoice>
        {[25, 50, 75, 100].map((step) => (
          <Chip
            key={step}
            role="radio"
            label={`${step}%`}
            isOn={step === progress}
            onPress={() => setProgress(step)}
          />
        ))}
      </Chips>
      <TextField control={control} name="note" label="Note (optional)" />
    </Sheet>
  );
}
