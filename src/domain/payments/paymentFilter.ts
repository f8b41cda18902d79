import { clientKey, clientKeyOf } from '../clients/clientKey';
import type { Period } from '../days/period';
import type { Bundle, Ledger } from '../ledger/types';
import { memoiseOn } from '../memoise';
import { projectSearchText } from '../projects/projectList';
import { searchText } from '../text/searchText';
import type { Account } from './account';

export interface PaymentFilter {
  query?: string;
  projectId?: string;
  client?: string;
  period?: Period;
}

export function bundlesMatching(ledger: Ledger, { projectId, client }: PaymentFilter): readonly Bundle[] {
  if (!projectId && !client) return ledger.bundles;
  const key = clientKey(client);
  return ledger.bundles.filter(
    ({ project }) => (!projectId || project.id === projectId) && (!key || clientKeyOf(project) === key),
  );
}

export const dueSearchText = memoiseOn(
  ({ due, project }: Account) =>
    `${searchText(due.notes ? `${due.label} ${due.notes}` : due.label)} ${projectSearchText(project)}`,
);
