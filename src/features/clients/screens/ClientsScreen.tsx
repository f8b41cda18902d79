import type { ReactNode } from 'react';
import { ClientTile } from '@/components/ClientTile';
import { SearchList } from '@/components/sheets/SearchSheet';
import { Amount } from '@/components/ui/Amount';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormats } from '@/components/ui/formats';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { Figures } from '@/components/ui/TwoSides';
import { clientsOf, type Client } from '@/domain/clients/clients';
import { countOf, facts } from '@/domain/text/phrases';
import { matcherFor, searchText } from '@/domain/text/searchText';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';

export function ClientsScreen(): ReactNode {
  const go = useGo();
  const { today } = useFormats();
  const clients = clientsOf(useShownLedger(), today);

  return (
    <Screen hasOwnList title="Clients" onBack={go.back}>
      <SearchList
        searchLabel="Search clients"
        find={(query) => {
          const matches = matcherFor(query);
          return matches ? clients.filter(({ name }) => matches(searchText(name))) : clients;
        }}
        keyOf={({ key }) => key}
        renderItem={(client) => (
          <ClientRow client={client} onOpen={() => go.to('ClientDetail', { name: client.name })} />
        )}
        empty={
          <EmptyState
            icon="clients"
            title="No clients yet"
            detail="Name a client on a project, and what they owe adds up here."
          />
        }
      />
    </Screen>
  );
}

function ClientRow({
  client: { name, bundles, openCount, outstanding, overdue, credit },
  onOpen,
}: {
  client: Client;
  onOpen(): void;
}): ReactNode {
  const value = (
    <Figures>
      <Amount value={outstanding} share={0.42} tone={outstanding > 0 ? undefined : 'grey'} />
      {overdue > 0 && <Caption tone="red">{overdue === outstanding ? 'overdue' : 'part overdue'}</Caption>}
      {credit > 0 && <Caption tone="blue">has credit</Caption>}
    </Figures>
  );
  return (
    <Row
      leading={<ClientTile name={name} />}
      title={name}
      detail={facts(countOf(bundles.length, 'project'), openCount > 0 && countOf(openCount, 'open due'))}
      lines={2}
      value={value}
      trailing={null}
      onPress={onOpen}
    />
  );
}
