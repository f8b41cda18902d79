import type { ReactNode } from 'react';
import { Footnote } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ProBenefits } from '@/flows/pro/ProBenefits';
import { useProOffer } from '@/flows/pro/useProOffer';
import { useGo } from '@/flows/useGo';
import { useIsPro } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';

export function ProScreen(): ReactNode {
  const go = useGo();
  const palette = usePalette();
  const isPro = useIsPro();
  const offer = useProOffer();

  return (
    <Screen
      title="Paidmark Pro"
      onBack={go.back}
      footer={isPro ? <Button label="Done" onPress={go.back} /> : <Button {...offer.buy} />}
    >
      <Card isLead ground={palette.lead} style={{ paddingVertical: 26 }}>
        <Icon name="crown" size={44} color={palette.onLead} />
        <Text type="headline" color={palette.onLead}>
          {isPro ? 'Pro is yours' : 'Pay once.\nKeep it for good.'}
        </Text>
        <Text color={palette.onLead}>
          No subscription and no sign-up. Pro belongs to your store account, so it follows you to your next
          phone.
        </Text>
      </Card>
      <ProBenefits offer={isPro ? undefined : offer} />
      <Footnote>
        Reminders, the small widget, spreadsheets and importing a backup are free for everyone.
      </Footnote>
    </Screen>
  );
}
