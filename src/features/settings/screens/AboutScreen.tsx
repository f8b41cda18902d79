import type { ReactNode } from 'react';
import { Footnote } from '@/components/form/FieldFrame';
import { Logo } from '@/components/Logo';
import { Card, Group } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Caption, Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useGo } from '@/flows/useGo';
import { version } from '../../../../package.json';

export function AboutScreen(): ReactNode {
  const go = useGo();
  return (
    <Screen title="About" onBack={go.back}>
      <Card isLead style={{ alignItems: 'center', paddingVertical: 28 }}>
        <Logo size={72} />
        <Stack gap={0} align="center">
          <Text type="title">Paidmark</Text>
          <Caption>Version {version}</Caption>
        </Stack>
      </Card>
      <Section title="Privacy">
        <Group>
          <Row
            leading={<Tile icon="shield" tone="green" />}
            title="We collect nothing"
            detail="There is no account, no server, no analytics and no advertising."
          />
          <Row
            leading={<Tile icon="phone" tone="blue" />}
            title="The only copy is on this phone"
            detail="Your records and photos are kept out of the phone’s cloud backup. Export a backup to have a second copy."
          />
          <Row
            leading={<Tile icon="send" tone="amber" />}
            title="What leaves the phone"
            detail="Only the purchase call to the app store, and what you choose to share."
          />
          <Row
            leading={<Tile icon="widget" tone="violet" />}
            title="The widget’s summary"
            detail="It holds no more than the widget shows. On an iPhone it can’t be kept out of iCloud backup."
          />
        </Group>
        <Footnote>
          Icons by Hugeicons. MuseoModerno and Plus Jakarta Sans are used under the SIL Open Font License.
        </Footnote>
      </Section>
    </Screen>
  );
}
