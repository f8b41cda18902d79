import type { ReactNode } from 'react';
import { cancelledMark, whatArrived } from '@/components/DueRow';
import { STANDING_LOOKS } from '@/components/looks';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import type { Ledger } from '@/domain/ledger/types';
import { standingOf, type Account } from '@/domain/payments/account';
import { capitalise, facts } from '@/domain/text/phrases';
import { askForPayment } from '@/flows/askForPayment';
import { usePalette } from '@/theme/usePalette';
import { refundFrom, spendCredit } from './adjustmentSheets';

export function StandingCard({ ledger, account }: { ledger: Ledger; account: Account }): ReactNode {
  const palette = usePalette();
  const { money, days, today } = useFormats();
  const { due, balance, credit } = account;
  const badge = <Badge {...STANDING_LOOKS[standingOf(account, today)]} />;

  if (credit > 0) {
    return (
      <Card isLead role="group" aria-label="Standing" ground={palette.wash.blue}>
        <Stack gap={0}>
          <Inline spread wrap>
            <Text type="strong" tone="blue">
              {facts(`Balance ${money.format(0)}`, cancelledMark(account))}
            </Text>
            {badge}
          </Inline>
          <Inline wrap style={{ alignItems: 'baseline' }}>
            <Amount type="hero" tone="blue" value={credit} share={0.8} />
            <Text type="strong" tone="blue">
              credit
            </Text>
          </Inline>
        </Stack>
        <ButtonPair
          other={{ label: 'Use on another due', onPress: () => spendCredit(ledger, account) }}
          main={{ label: 'Refund', look: 'card', onPress: () => refundFrom(account) }}
        />
      </Card>
    );
  }

  const when = balance > 0 && `${due.dueDate < today ? '' : 'due '}${days.countdown(due.dueDate)}`;
  return (
    <Card isLead role="group" aria-label="Standing">
      <Stack gap={0}>
        <Inline spread wrap>
          <Text type="strong" tone="grey">
            Balance
          </Text>
          {badge}
        </Inline>
        <Amount type="hero" value={balance} share={0.95} />
        <Caption>
          {capitalise(facts(when, whatArrived(account, money) || 'nothing received', cancelledMark(account)))}
        </Caption>
      </Stack>
      {balance > 0 && (
        <Button
          isSmall
          look="inset"
          icon="send"
          label="Ask for payment"
          onPress={() => askForPayment([account])}
        />
      )}
    </Card>
  );
}
