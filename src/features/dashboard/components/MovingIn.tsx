import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { importBackup } from '@/flows/importBackup';
import { useGo } from '@/flows/useGo';
import { useStore } from '@/store/hooks';

export function MovingIn(): ReactNode {
  const go = useGo();
  const store = useStore();
  return (
    <Section title="Already keeping track?">
      <Group>
        <Row
          leading={<Tile icon="sheet" tone="blue" />}
          title="Bring a spreadsheet"
          detail="Your dues, from a CSV file"
          onPress={() => go.to('Spreadsheets')}
        />
        <Row
          leading={<Tile icon="download" tone="violet" />}
          title="Bring a backup"
          detail="From Paidmark on another phone"
          onPress={() => importBackup(store)}
        />
      </Group>
    </Section>
  );
}
