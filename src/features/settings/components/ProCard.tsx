import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import { useIsPro } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';

export function ProCard({ onOpen }: { onOpen(): void }): ReactNode {
  const palette = usePalette();
  const { textScale } = useRoom();
  const isPro = useIsPro();
  return (
    <Card isLead ground={palette.bar}>
      <Inline wrap gap={12} style={{ rowGap: 12 }}>
        <Stack gap={2} style={{ flexGrow: 1, maxWidth: '100%', flexBasis: 140 * textScale }}>
          <Text type="figure" color={palette.onBar}>
            Paidmark Pro
          </Text>
          <Caption color={palette.onBar}>
            {isPro
              ? 'Unlocked for good. Thank you for your support.'
              : 'Unlimited projects, the medium widget, photos and backups. Pay\u00a0once.'}
          </Caption>
        </Stack>
        {isPro ? (
          <Icon name="crown" size={30} color={palette.brand} />
        ) : (
          <Stack style={{ minWidth: 88 }}>
            <Button isSmall label="See Pro" onPress={onOpen} />
          </Stack>
        )}
      </Inline>
    </Card>
  );
}
