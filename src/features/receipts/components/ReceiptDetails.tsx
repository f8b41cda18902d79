import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/form/FieldFrame';
import { useRevealedField } from '@/components/form/useRevealedField';
import { Amount } from '@/components/ui/Amount';
import { Group } from '@/components/ui/Card';
import { DayPicker } from '@/components/ui/DayPicker';
import { useFormats } from '@/components/ui/formats';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { TYPE } from '@/theme/type';
import { useRoom } from '@/theme/useRoom';
import type { ReceiptForm } from '../hooks/useReceiptForm';
import { editDeductions } from './DeductionsSheet';
import { PhotoRow } from './PhotoRow';

export function ReceiptDetails({ receipt }: { receipt: ReceiptForm }): ReactNode {
  const {
    form: { control, setValue },
    values,
    changeTerms,
  } = receipt;
  const { days, today } = useFormats();
  const { isCramped } = useRoom();
  const {
    field: { ref: dayRef, onChange: setDay },
    fieldState: day,
  } = useController({ control, name: 'receivedOn' });
  const {
    field: { ref: referenceRef, onChange: setReference, value: typedReference },
    fieldState: reference,
  } = useController({ control, name: 'reference' });
  const dayRow = useRevealedField(dayRef);
  const deducted = values.withheld + values.fee;

  return (
    <Group>
      <View ref={dayRow} collapsable={false}>
        <DayPicker label="Date received" value={values.receivedOn} latest={today} onChange={setDay}>
          <Row
            isSlim
            icon="calendar"
            title="Date received"
            value={values.receivedOn === today ? 'Today' : days.short(values.receivedOn)}
            trailing={<Icon name="next" size={18} tone="grey" />}
          />
        </DayPicker>
        <FieldError error={day.error?.message} />
      </View>
      <Row
        isSlim
        icon="tag"
        title="Reference"
        value={
          <View style={{ width: isCramped ? '100%' : '62%' }}>
            <Input
              ref={referenceRef}
              label="Reference"
              placeholder="Optional"
              value={typedReference}
              onChangeText={setReference}
              autoCorrect={false}
              style={[typedReference ? TYPE.strong : TYPE.body, !isCramped && { textAlign: 'right' }]}
            />
          </View>
        }
      />
      <FieldError error={reference.error?.message} />
      <Row
        isSlim
        icon="minus"
        title="Tax withheld or fee"
        value={deducted > 0 && <Amount value={deducted} share={0.35} />}
        onPress={() => editDeductions(receipt).then((deductions) => deductions && changeTerms(deductions))}
      />
      <PhotoRow
        name={values.photoUri}
        onChange={(name) => setValue('photoUri', name, { shouldDirty: true })}
      />
    </Group>
  );
}
