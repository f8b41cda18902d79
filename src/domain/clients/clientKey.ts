import type { Bundle, Ledger, Project } from '../ledger/types';
import { memoiseOn } from '../memoise';
import { matcherFor, searchText, tidy } from '../text/searchText';

/** Clients match ignoring letter case and spare spaces. The empty key matches nobody. */
export function clientKey(name: string | undefined): string {
  return tidy(name ?? '')
    .normalize('NFC')
    .toLowerCase();
}

export const clientKeyOf = memoiseOn((project: Project) => clientKey(project.client));

/** Money may be placed within a project, or across the projects of one client. */
export function canShareMoney(a: Project, b: Project): boolean {
  return a.id === b.id || (clientKeyOf(a) !== '' && clientKeyOf(a) === clientKeyOf(b));
}

export function bundlesSharingMoney(ledger: Ledger, project: Project): Bundle[] {
  return ledger.bundles.filter((bundle) => canShareMoney(project, bundle.project));
}

/** Each client once, as last spelled, the latest first. */
const clientNames = memoiseOn((ledger: Ledger): string[] => {
  const names = new Map<string, string>();
  for (const { project } of ledger.bundles.slice().reverse()) {
    if (project.client && !names.has(clientKeyOf(project))) names.set(clientKeyOf(project), project.client);
  }
  return [...names.values()];
});

export function findClientNames(ledger: Ledger, query: string): string[] {
  const matches = matcherFor(query);
  return matches ? clientNames(ledger).filter((name) => matches(searchText(name))) : clientNames(ledger);
}
