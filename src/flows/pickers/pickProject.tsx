import { ClientTile } from '@/components/ClientTile';
import { STATUS_LOOKS } from '@/components/looks';
import { SearchSheet } from '@/components/sheets/SearchSheet';
import { openSheet } from '@/components/sheets/sheetStack';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import type { Ledger, Project } from '@/domain/ledger/types';
import { pickableProjects } from '@/domain/projects/projectList';

export function pickProject(ledger: Ledger): Promise<Project | undefined> {
  return openSheet((close) => (
    <SearchSheet
      title="Choose a project"
      searchLabel="Search projects"
      close={close}
      find={(query) => pickableProjects(ledger, query)}
      keyOf={({ id }) => id}
      renderItem={(project) => (
        <Row
          leading={<ClientTile name={project.client ?? project.name} />}
          title={project.name}
          detail={project.client ?? 'No client'}
          lines={1}
          value={<Badge {...STATUS_LOOKS[project.status]} />}
          trailing={null}
          onPress={() => close(project)}
        />
      )}
      empty={<EmptyState icon="project" title="No projects yet" detail="Add one on the Projects tab." />}
    />
  ));
}
