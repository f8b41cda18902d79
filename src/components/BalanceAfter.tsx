import type { ReactNode } from 'react';
import { standingOf, type Account } from '@/domain/payments/account';
import { STANDING_LOOKS } from './looks';
import { Amount } from './ui/Amount';
import { Badge } from './ui/Badge';
import { useFormats } from './ui/formats';
import { Inline } from './ui/layout';
import { Caption } from './ui/Text';

/** The balance and status that a form will lead to. */
export function BalanceAfter({ label, account }: { label: string; account: Account }): ReactNode {
  const { today } = useFormats();
  return (
    <Inline role="group" aria-label={label} aria-live="polite" spread wrap>
      <Caption>{label}</Caption>
      <Inline gap={6} wrap>
        <Amount value={account.balance} />
        <Badge {...STANDING_LOOKS[standingOf(account, today)]} />
      </Inline>
    </Inline>
  );
}
