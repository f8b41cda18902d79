import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/palette';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { IconName } from './icons';
import { Stack } from './layout';
import { Text } from './Text';
import { Tile } from './Tile';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  action?: Action;
}

export function EmptyState({ icon, tone = 'green', title, detail, action }: EmptyStateProps): ReactNode {
  return (
    <Card isLead gap={16} style={styles.card}>
      <Tile icon={icon} tone={tone} size={72} />
      <Stack gap={4} style={styles.words}>
        <Text type="large" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="grey" align="center">
          {detail}
        </Text>
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <Button {...action} look={tone === 'grey' ? 'inset' : 'brand'} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 36 },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180, maxWidth: '100%' },
});
