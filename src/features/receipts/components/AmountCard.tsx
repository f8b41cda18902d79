import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { BalanceAfter } from '@/components/BalanceAfter';
import { FieldError } from '@/components/form/FieldFrame';
import { useFittedSize } from '@/components/ui/Amount';
import { Card, Rule } from '@/components/ui/Card';
import { Chip, Chips } from '@/components/ui/Chip';
import { useFormats } from '@/components/ui/formats';
import { Input } from '@/components/ui/Input';
import { Caption } from '@/components/ui/Text';
import { useAnnounced } from '@/components/ui/useAnnounced';
import type { Ledger } from '@/domain/ledger/types';
import { findAccount } from '@/domain/payments/account';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import type { ReceiptForm } from '../hooks/useReceiptForm';

interface AmountCardProps {
  receipt: ReceiptForm;
  /** The ledger that saving would give. */
  preview?: Ledger;
  /** Selected from the start, so that a part payment is just typed over the full one. */
  takesFocus: boolean;
}

export function AmountCard({
  receipt: { form, values, accounts, cash, full },
  preview,
  takesFocus,
}: AmountCardProps): ReactNode {
  const palette = usePalette();
  const { money } = useFormats();
  const { isCramped } = useRoom();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'amount' });
  const [isFocused, setFocused] = useState(false);
  const fontSize = useFittedSize(value || money.format(0), 'hero', 0.95);
  const after = preview && values.dueIds.length === 1 ? findAccount(preview, values.dueIds[0]) : undefined;
  const excess = after ? after.credit - (accounts[0]?.credit ?? 0) : 0;
  const excessWarning = excess > 0 ? `${money.format(excess)} more than the balance` : undefined;
  useAnnounced(excessWarning);

  function set(text: string): void {
    form.setValue('isAmountSet', true);
    onChange(text);
  }

  function leave(): void {
    setFocused(false);
    if (cash > 0) onChange(money.format(cash));
  }

  return (
    <View>
      <Card
        isLead
        gap={4}
        style={{
          borderWidth: 2,
          padding: 16,
          borderColor: error ? palette.red : isFocused ? palette.brand : palette.card,
        }}
      >
        <Caption aria-hidden tone={error ? 'red' : 'grey'}>
          Amount received
        </Caption>
        <Input
          ref={ref}
          label="Amount received"
          placeholder={money.format(0)}
          value={value}
          onChangeText={set}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          aria-invalid={error !== undefined}
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={takesFocus}
          style={[TYPE.hero, { fontSize }]}
        />
        {full > 0 && (
          <Chips label="Quick amounts">
            <Chip
              isOnCard
              label={isCramped ? 'Full' : `Full ${money.format(full)}`}
              onPress={() => {
                onChange(money.format(full));
                form.setValue('isAmountSet', false);
              }}
            />
            {full > 1 && (
              <Chip isOnCard label="Half" onPress={() => set(money.format(Math.floor(full / 2)))} />
            )}
          </Chips>
        )}
        {after && (
          <View style={{ gap: 10, paddingTop: 6 }}>
            <Rule />
            {excessWarning ? (
              <Caption tone="amber" aria-live="polite" style={{ paddingVertical: 4 }}>
                {excessWarning}
              </Caption>
            ) : (
              <BalanceAfter label="Balance after this" account={after} />
            )}
          </View>
        )}
      </Card>
      <FieldError error={error?.message} />
    </View>
  );
}
