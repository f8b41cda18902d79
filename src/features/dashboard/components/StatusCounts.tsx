import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_LOOKS } from '@/components/looks';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Caption, Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touch } from '@/components/ui/Touch';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/ledger/types';
import { useGo } from '@/flows/useGo';
import { useRoom } from '@/theme/useRoom';

export function StatusCounts({ counts }: { counts: Record<ProjectStatus, number> }): ReactNode {
  const go = useGo();
  const { isNarrow } = useRoom();
  return (
    <Section
      title="Projects"
      action={{
        label: 'See all',
        name: 'See all projects',
        onPress: () => go.tab({ screen: 'Projects', params: {} }),
      }}
    >
      <Card gap={0} style={styles.card}>
        {PROJECT_STATUSES.map((status) => {
          const { label, tone } = STATUS_LOOKS[status];
          return (
            <Touch
              key={status}
              onPress={() => go.tab({ screen: 'Projects', params: { status } })}
              style={[styles.count, isNarrow && styles.third]}
            >
              <Tile tone={tone}>
                <Text type="figure" tone={tone}>
                  {counts[status]}
                </Text>
              </Tile>
              <Caption>{label}</Caption>
            </Touch>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',

    paddingHorizontal: 4,
    paddingVertical: 9,
  },
  count: { flexGrow: 1, alignItems: 'center', gap: 5, paddingVertical: 5 },
  third: { flexGrow: 0, minWidth: '33%', paddingHorizontal: 10 },
});
