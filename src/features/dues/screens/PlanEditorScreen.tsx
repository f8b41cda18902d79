import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { DueTermsList } from '@/components/DueTermsList';
import { AmountField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { findBundle } from '@/domain/ledger/bundles';
import { REFUSALS } from '@/domain/ledger/refusals';
import type { Bundle, Ledger } from '@/domain/ledger/types';
import { totalOf } from '@/domain/money/amount';
import { addPlan, duesOfPlan } from '@/domain/payments/plans';
import { capitalise } from '@/domain/text/phrases';
import { Missing } from '@/flows/Missing';
import { useEditor } from '@/flows/useEditor';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { CreditSwitch } from '../components/CreditSwitch';
import { PlanFields } from '../components/PlanFields';
import { PLAN_KINDS, planOf, usePlanForm, type PlanKind, type PlanValues } from '../hooks/usePlanForm';

const KIND_CHOICES = PLAN_KINDS.map((value) => ({ value, label: capitalise(value) }));
const USUAL_LABELS: Partial<Record<PlanKind, string>> = { instalments: 'Instalment', retainer: 'Retainer' };

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactNode {
  const ledger = useShownLedger();
  const bundle = findBundle(ledger, route.params.projectId);
  return bundle ? (
    <PlanEditor key={bundle.project.id} ledger={ledger} bundle={bundle} />
  ) : (
    <Missing noun="project" />
  );
}

function PlanEditor({ ledger, bundle }: { ledger: Ledger; bundle: Bundle }): ReactNode {
  const go = useGo();
  const { money } = useFormats();
  const { control, setValue, handleSubmit } = usePlanForm(bundle);
  const { isDirty, dirtyFields, defaultValues } = useFormState({ control });
  const save = useEditor(isDirty);
  const values = useWatch({ control }) as PlanValues;
  const [useCredit, setUseCredit] = useState(false);
  const plan = planOf(values, money);
  const dues = duesOfPlan(plan);
  const added = typeof dues === 'string' ? 'dues' : `${dues.length} dues`;

  function switchTo(kind: PlanKind): void {
    const label = USUAL_LABELS[kind];
    if (label && Object.values(USUAL_LABELS).includes(values.repeat.label)) setValue('repeat.label', label);
    // What is left of the contract is a likely total, but not a likely amount to repeat.
    if (!dirtyFields.amount || !values.amount)
      setValue('amount', kind === 'retainer' ? '' : (defaultValues?.amount ?? ''));
    setValue('kind', kind);
  }

  return (
    <Screen
      title="Plan dues"
      caption={bundle.project.name}
      onBack={go.back}
      footer={
        <Button
          label={`Add ${added}`}
          onPress={handleSubmit(() =>
            save(addPlan(bundle.project.id, plan, useCredit), `Added ${added}`, go.back),
          )}
        />
      }
    >
      <Segments label="Kind of plan" choices={KIND_CHOICES} value={values.kind} onChange={switchTo} />
      <AmountField
        control={control}
        name="amount"
        label={values.kind === 'retainer' ? 'Amount each time' : 'Total to plan'}
      />
      <PlanFields kind={values.kind} control={control} />
      <CreditSwitch ledger={ledger} project={bundle.project} isOn={useCredit} onChange={setUseCredit} />
      <Section
        title="Preview"
        aside={
          typeof dues !== 'string' && (
            <Text type="badge" tone="grey">
              {money.format(totalOf(dues))}
            </Text>
          )
        }
      >
        {typeof dues === 'string' ? (
          <Banner
            icon="info"
            tone={plan.amount > 0 ? 'amber' : 'grey'}
            title={plan.amount > 0 ? REFUSALS[dues] : 'The dues show here once there is an amount'}
          />
        ) : (
          <DueTermsList dues={dues} />
        )}
      </Section>
    </Screen>
  );
}
