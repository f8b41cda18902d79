import type { ReactNode } from 'react';
import { partsOf, plusDays, type Day } from '@/domain/days/day';
import { capitalise } from '@/domain/text/phrases';
import { useFormats } from './ui/formats';
import { Row } from './ui/Row';
import { Caption, Text } from './ui/Text';
import { Tile } from './ui/Tile';

interface DeadlineRowProps {
  name: string;
  client?: string;
  deadline: Day;
  onPress?(): void;
}

export function DeadlineRow({ name, client = 'No client', deadline, onPress }: DeadlineRowProps): ReactNode {
  const { days, today } = useFormats();
  const tone = deadline <= plusDays(today, 7) ? 'amber' : 'grey';
  const leaf = (
    <Tile tone={tone} size={44}>
      <Text type="amount" tone={tone} style={{ marginBottom: -4 }}>
        {partsOf(deadline)[2]}
      </Text>
      <Text type="badge" tone={tone}>
        {days.styled(deadline, 'shortMonth')}
      </Text>
    </Tile>
  );
  return (
    <Row
      leading={leaf}
      title={name}
      detail={client}
      lines={1}
      value={<Caption tone={tone}>{capitalise(days.countdown(deadline))}</Caption>}
      trailing={null}
      onPress={onPress}
    />
  );
}
