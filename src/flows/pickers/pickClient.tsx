import { ClientTile } from '@/components/ClientTile';
import { SearchSheet } from '@/components/sheets/SearchSheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { findClientNames } from '@/domain/clients/clientKey';
import type { Ledger } from '@/domain/ledger/types';

export function pickClient(ledger: Ledger): Promise<string | undefined> {
  return openSheet((close) => (
    <SearchSheet
      title="Choose a client"
      searchLabel="Search clients"
      close={close}
      find={(query) => findClientNames(ledger, query)}
      keyOf={(name) => name}
      renderItem={(name) => (
        <Row leading={<ClientTile name={name} />} title={name} lines={1} onPress={() => close(name)} />
      )}
      empty={
        <EmptyState
          icon="clients"
          title="No clients yet"
          detail="Name a client on a project, and they appear here."
        />
      }
    />
  ));
}
