import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';

export function Steps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <Group>
      {steps.map((step, at) => (
        <Row
          key={step}
          title={step}
          leading={
            <Tile isRound size={32} tone="green">
              <Text type="amount" tone="green">
                {at + 1}
              </Text>
            </Tile>
          }
        />
      ))}
    </Group>
  );
}
