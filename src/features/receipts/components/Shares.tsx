import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { cancelledMark } from '@/components/DueRow';
import { FieldError } from '@/components/form/FieldFrame';
import { amountText, AS_EDIT } from '@/components/form/fieldRules';
import { Amount, useFittedSize } from '@/components/ui/Amount';
import { Link } from '@/components/ui/Button';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import type { Ledger } from '@/domain/ledger/types';
import { STANDING_NAMES } from '@/domain/ledger/words';
import { findAccount, standingOf, type Account } from '@/domain/payments/account';
import { facts } from '@/domain/text/phrases';
import { TYPE } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import type { ReceiptForm } from '../hooks/useReceiptForm';

/** One row for each due of a lump sum, with the cash that it gets. */
export function Shares({ receipt, preview }: { receipt: ReceiptForm; preview?: Ledger }): ReactNode {
  const { form, values, accounts, shares, changeTerms } = receipt;
  const { money } = useFormats();
  const { errors } = useFormState({ control: form.control });
  const texts = values.shares ?? shares.map((share) => money.format(share));
  const type = (at: number, text: string): void =>
    form.setValue(
      'shares',
      texts.map((old, other) => (other === at ? text : old)),
      AS_EDIT,
    );

  return accounts.map((account, at) => (
    <Share
      key={account.due.id}
      account={account}
      after={preview && findAccount(preview, account.due.id)}
      text={texts[at] ?? ''}
      error={errors.shares?.[at]?.message}
      onType={(text) => type(at, text)}
      onLeave={() => values.shares && shares[at] && type(at, amountText(shares[at], money))}
      onRemove={() => changeTerms({ dueIds: values.dueIds.filter((id) => id !== account.due.id) })}
    />
  ));
}

interface ShareProps {
  account: Account;
  after?: Account;
  text: string;
  error?: string;
  onType(text: string): void;
  onLeave(): void;
  onRemove(): void;
}

function Share({ account, after, text, error, onType, onLeave, onRemove }: ShareProps): ReactNode {
  const palette = usePalette();
  const { money, days, today } = useFormats();
  const { inner, isCramped } = useRoom();
  const share = isCramped ? 0.7 : 0.34;
  const fontSize = useFittedSize(text, 'amount', share);
  const { label, dueDate } = account.due;
  const outcome =
    after &&
    (after.credit > account.credit
      ? `${money.format(after.credit - account.credit)} too much`
      : after.balance > 0
        ? `then ${money.format(after.balance)}`
        : `then ${STANDING_NAMES[standingOf(after, today)]}`);

  return (
    <View style={[styles.share, { backgroundColor: palette.card }]}>
      <Inline gap={0} wrap={isCramped}>
        <Stack gap={0} style={isCramped ? styles.above : styles.beside}>
          <Text type="strong" lines={2}>
            {label}
          </Text>
          <Caption lines={1}>{facts(days.short(dueDate), account.project.name)}</Caption>
          <Caption>{facts(`${money.format(account.balance)} left`, outcome, cancelledMark(account))}</Caption>
        </Stack>
        <View style={[styles.box, { width: inner * share + 20, backgroundColor: palette.inset }]}>
          <Input
            label={`Share for ${label}`}
            value={text}
            onChangeText={onType}
            onBlur={onLeave}
            inputMode="decimal"
            selectTextOnFocus
            style={[TYPE.amount, styles.input, { fontSize }]}
          />
        </View>
        <IconButton isBare icon="close" label={`Remove ${label}`} onPress={onRemove} />
      </Inline>
      <FieldError error={error} />
    </View>
  );
}

export function LeftToPlace({ receipt: { form, unplaced } }: { receipt: ReceiptForm }): ReactNode {
  const { isSubmitted } = useFormState({ control: form.control });
  return (
    <Inline role="status" spread wrap style={styles.left}>
      <Inline wrap>
        <Text type="strong">{unplaced < 0 ? 'Placed too much' : 'Left to place'}</Text>
        <Amount value={Math.abs(unplaced)} tone={unplaced === 0 ? 'green' : 'red'} />
      </Inline>
      {unplaced !== 0 && <Link label="Spread again" onPress={() => form.setValue('shares', null, AS_EDIT)} />}
      {isSubmitted && unplaced !== 0 && (
        <View style={styles.above}>
          <FieldError error="The shares must add up to the amount received" />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  share: { paddingLeft: 14, paddingVertical: 10 },
  above: { width: '100%' },
  beside: { flex: 1, paddingRight: 8 },
  box: { borderRadius: 12, paddingHorizontal: 10 },
  input: { textAlign: 'right' },
  left: { minHeight: 44, alignContent: 'center', paddingHorizontal: 6, marginVertical: -6 },
});
