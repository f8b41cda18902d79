import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AmountField } from '@/components/form/TextField';
import { Amount } from '@/components/ui/Amount';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { findBundle } from '@/domain/ledger/bundles';
import { REFUSALS } from '@/domain/ledger/refusals';
import type { Bundle } from '@/domain/ledger/types';
import { totalOf } from '@/domain/money/amount';
import { addPlan, duesOfPlan } from '@/domain/payments/plans';
import { capitalise } from '@/domain/text/phrases';
import { Missing } from '@/flows/Missing';
import { useEditor } from '@/flows/useEditor';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { PlanFields } from '../components/PlanFields';
import { PLAN_KINDS, planOf, usePlanForm, type PlanKind, type PlanValues } from '../hooks/usePlanForm';

const KIND_CHOICES = PLAN_KINDS.map((value) => ({ value, label: capitalise(value) }));
const USUAL_LABELS: Partial<Record<PlanKind, string>> = { instalments: 'Instalment', retainer: 'Retainer' };

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactNode {
  const bundle = findBundle(useShownLedger(), route.params.projectId);
  return bundle ? <PlanEditor bundle={bundle} /> : <Missing noun="project" />;
}

function PlanEditor({ bundle }: { bundle: Bundle }): ReactNode {
  const go = useGo();
  const { money, days } = useFormats();
  const { control, setValue, handleSubmit } = usePlanForm(bundle);
  const { isDirty } = useFormState({ control });
  const save = useEditor(isDirty);
  const values = useWatch({ control }) as PlanValues;
  const plan = planOf(values, money);
  const dues = duesOfPlan(plan);
  const added = typeof dues === 'string' ? 'dues' : `${dues.length} dues`;

  function switchTo(kind: PlanKind): void {
    const label = USUAL_LABELS[kind];
    if (label && Object.values(USUAL_LABELS).includes(values.repeat.label)) setValue('repeat.label', label);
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
          onPress={handleSubmit(() => save(addPlan(bundle.project.id, plan), `Added ${added}`, go.back))}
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
        )}
      </Section>
    </Screen>
  );
}
