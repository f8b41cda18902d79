import type { ReactNode } from 'react';
import { Card } from './ui/Card';
import { Inline } from './ui/layout';
import { Text } from './ui/Text';

export type Fact = readonly [label: string, value: string];

/** Short labelled figures, one to a line. Those that do not apply are passed as `false`. */
export function FactList({ facts }: { facts: readonly (Fact | false)[] }): ReactNode {
  const shown = facts.filter((fact) => fact !== false);
  if (shown.length === 0) return null;
  return (
    <Card gap={8}>
      {shown.map(([label, value]) => (
        <Inline key={label} role="group" aria-label={label} spread wrap>
          <Text tone="grey">{label}</Text>
          <Text type="strong">{value}</Text>
        </Inline>
      ))}
    </Card>
  );
}
