import { useState, type ReactNode } from 'react';
import { DueRow } from '@/components/DueRow';
import { FactList } from '@/components/FactList';
import { ProjectRow } from '@/components/ProjectRow';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Caption, Text } from '@/components/ui/Text';
import { findClient, receivedThisYear, usualDaysLate } from '@/domain/clients/clients';
import { findBundle } from '@/domain/ledger/bundles';
import { accountsOf, oldestFirst } from '@/domain/payments/account';
import { countOf } from '@/domain/text/phrases';
import { askForPayment } from '@/flows/askForPayment';
import { Missing } from '@/flows/Missing';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { usePalette } from '@/theme/usePalette';
import { rename } from '../components/RenameSheet';

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactNode {
  const go = useGo();
  const palette = usePalette();
  const ledger = useShownLedger();
  const { money, today } = useFormats();
  // A client is only a name, so the screen follows one of their projects through a rename and its Undo.
  const [projectId] = useState(() => findClient(ledger, route.params?.name, today)?.bundles[0]?.project.id);
  const client =
    findClient(ledger, route.params?.name, today) ??
    findClient(ledger, findBundle(ledger, projectId)?.project.client ?? '', today);
  if (!client) return <Missing noun="client" />;

  const open = client.bundles.flatMap((bundle) => accountsOf(bundle).open).sort(oldestFirst);
  const late = usualDaysLate(client);

  return (
    <Screen
      title={client.name}
      onBack={go.back}
      actions={<IconButton icon="edit" label="Rename client" onPress={() => rename(client.name)} />}
      footer={
        open.length > 0 && <Button icon="send" label="Ask for payment" onPress={() => askForPayment(open)} />
      }
    >
      <Card isLead gap={0} role="group" aria-label="Outstanding" ground={palette.lead}>
        <Text type="strong" color={palette.onLead}>
          Outstanding
        </Text>
        <Amount type="hero" value={client.outstanding} color={palette.onLead} share={0.97} />
        <Caption color={palette.onLead}>{countOf(open.length, 'open due')}</Caption>
      </Card>
      <FactList
        facts={[
          ['Overdue', money.format(client.overdue)],
          ['Credit', money.format(client.credit)],
          ['Received this year', money.format(receivedThisYear(client, today))],
          [
            'Usually pays',
            late === undefined
              ? 'Nothing paid off yet'
              : late === 0
                ? 'On time'
                : `${countOf(late, 'day')} late`,
          ],
        ]}
      />
      {open.length > 0 && (
        <Section
          title="Open dues"
          action={{ label: 'All payments', onPress: () => go.to('PaymentList', { client: client.name }) }}
        >
          <GrowingGroup
            items={open}
            renderItem={(account) => <DueRow key={account.due.id} account={account} {...go.dueActions} />}
          />
        </Section>
      )}
      <Section
        title="Projects"
        action={{
          label: 'Add',
          name: 'Add a project for this client',
          onPress: () => go.newProject({ client: client.name }),
        }}
      >
        <GrowingGroup
          items={client.bundles.slice().reverse()}
          renderItem={(bundle) => <ProjectRow key={bundle.project.id} bundle={bundle} onOpen={go.project} />}
        />
      </Section>
    </Screen>
  );
}
