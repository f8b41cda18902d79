import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Day } from '@/domain/days/day';
import { findBundle } from '@/domain/ledger/bundles';
import { changeProject, createProject, deleteProject } from '@/domain/projects/commands';
import { copyFields, duplicateProject } from '@/domain/projects/duplicate';
import { countOf } from '@/domain/text/phrases';
import { Missing } from '@/flows/Missing';
import { useEditor } from '@/flows/useEditor';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps, StackRoutes } from '@/navigation/routes';
import { useStore } from '@/store/hooks';
import { ProjectFormFields } from '../components/ProjectFormFields';
import { projectFieldsOf, useProjectForm } from '../hooks/useProjectForm';

export function ProjectEditorScreen({ route: { params = {} } }: ScreenProps<'ProjectEditor'>): ReactNode {
  return <ProjectEditor key={params.projectId} params={params} />;
}

function ProjectEditor({ params }: { params: NonNullable<StackRoutes['ProjectEditor']> }): ReactNode {
  const go = useGo();
  const ledger = useShownLedger();
  const { money, today } = useFormats();
  const [newId] = useState(useStore().services.newId);
  const project = findBundle(ledger, params.projectId)?.project;
  const original = findBundle(ledger, params.copyOf);

  const form = useProjectForm(
    project ??
      (original
        ? copyFields(original, today)
        : { client: params.client, reminderOffsetsDays: ledger.settings.defaultOffsets }),
  );
  const { isDirty } = useFormState({ control: form.control });
  const save = useEditor(isDirty);

  const submit = form.handleSubmit((values) => {
    const fields = projectFieldsOf(values, money);
    if (project) return save(changeProject(project.id, fields), 'Project saved', go.back);
    const command = original
      ? duplicateProject(original.project.id, newId, fields)
      : createProject(newId, fields);
    return save(command, 'Project added', () => go.replace('ProjectDetail', { projectId: newId }));
  });

  function followStart(startDate: Day): void {
    if (original && startDate)
      form.setValue('deadline', copyFields(original, startDate).deadline ?? form.getValues('deadline'));
    void form.trigger('deadline');
  }

  if (params.projectId && !project) return <Missing noun="project" />;
  return (
    <Screen
      title={project ? 'Edit project' : original ? 'Duplicate project' : 'New project'}
      onBack={go.back}
      actions={
        project && (
          <IconButton
            icon="delete"
            label="Delete project"
            onPress={() => save(deleteProject(project.id), 'Project deleted', go.tab)}
          />
        )
      }
      footer={<Button label="Save project" onPress={submit} />}
    >
      {original && (
        <Banner
          icon="copy"
          tone="blue"
          title={`With ${countOf(original.dues.length, 'due')} and ${countOf(original.milestones.length, 'milestone')}`}
          detail="They shift to the new start date. Receipts and history stay behind."
        />
      )}
      <ProjectFormFields
        form={form}
        ledger={ledger}
        isBlank={!project && !original}
        onStartPicked={followStart}
      />
    </Screen>
  );
}
