import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { DeadlineRow } from '@/components/DeadlineRow';
import { Logo } from '@/components/Logo';
import { STANDING_LOOKS } from '@/components/looks';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card, Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Inline, Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Caption } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { plusDays } from '@/domain/days/day';
import { RADIUS, SHADOW } from '@/theme/shape';

const TILTS = ['-3deg', '2deg', '-1.5deg'];

/** Cards that float, each a little askew. */
function Scatter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack gap={10}>
      {Children.map(children, (child, at) => (
        <View
          style={{
            borderRadius: RADIUS.card,
            boxShadow: SHADOW,
            transform: [{ rotate: TILTS[at] ?? '0deg' }],
          }}
        >
          <Group>{child}</Group>
        </View>
      ))}
    </Stack>
  );
}

export function DeadlinesPicture(): ReactNode {
  const { today } = useFormats();
  return (
    <Scatter>
      <DeadlineRow name="Website" client="80% · on track" deadline={plusDays(today, 5)} />
      <DeadlineRow name="Logo" client="35% · on track" deadline={plusDays(today, 15)} />
      <DeadlineRow name="Catalogue" client="Not started" deadline={plusDays(today, 43)} />
    </Scatter>
  );
}

export function DuesPicture(): ReactNode {
  const { money } = useFormats();
  const dues = [
    ['Deposit', 1800, 'paid'],
    ['Design sign-off', 2400, 'partial'],
    ['Launch', 1800, 'unpaid'],
  ] as const;
  return (
    <Scatter>
      {dues.map(([label, units, standing]) => (
        <Card key={label}>
          <Inline spread>
            <Stack gap={0}>
              <Caption>{label}</Caption>
              <Amount type="large" value={units * 10 ** money.digits} share={0.42} />
            </Stack>
            <Badge {...STANDING_LOOKS[standing]} />
          </Inline>
        </Card>
      ))}
    </Scatter>
  );
}

export function PrivacyPicture(): ReactNode {
  return (
    <Scatter>
      <Row
        leading={<Tile icon="phone" tone="green" size={48} />}
        title="Stays on this phone"
        detail="Works with no connection"
      />
      <Row
        leading={<Tile icon="shield" tone="blue" size={48} />}
        title="Nothing is collected"
        detail="No sign-up, no tracking"
      />
      <Row
        leading={<Tile icon="sheet" tone="violet" size={48} />}
        title="Take it with you"
        detail="As a spreadsheet, any time"
      />
    </Scatter>
  );
}

export function RemindersPicture(): ReactNode {
  return (
    <Scatter>
      <Row leading={<Logo size={44} />} title="Website" detail="The deadline is tomorrow." />
      <Row leading={<Logo size={44} />} title="Payment overdue: Deposit" detail="It was due yesterday." />
    </Scatter>
  );
}
