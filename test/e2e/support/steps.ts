import { books, expect } from './app';

/** "Site redesign" for Harbor Coffee, with dues "Deposit", "Launch" and "Extras", a day apart. Amounts are in cents. */
export function siteWith(...amounts) {
  const scribe = books().project('site', { name: 'Site redesign', client: 'Harbor Coffee' });
  amounts.forEach((amount, at) => scribe.due('site', ['Deposit', 'Launch', 'Extras'][at], amount, 7 + at));
  return scribe;
}

export function openProjects(count) {
  const scribe = books();
  for (let number = 1; number <= count; number += 1) scribe.project(`Project ${number}`);
  return scribe;
}

export async function onboard(app, currency = 'USD') {
  for (const name of ['Skip', `Continue with ${currency}`, 'Turn on reminders']) await app.tap(name);
  await expect(app.title).toHaveText('Dashboard');
}

/** From the empty Dashboard to a project with a part-paid due. */
export async function projectToReceipt(app, { due = '1,000.00', receipt = '400' } = {}) {
  await app.tap('Add project');
  await app.fill({ Name: 'Site redesign' });
  await app.tap('Save project');
  await app.tap('Add due');
  await app.fill({ Label: 'Deposit', Amount: due });
  await app.tap('Save due');
  await record(app, 'Deposit', receipt);
  await expect(app.get('region', 'Dues')).toContainText('Partial');
}

export async function record(app, label, amount) {
  await app.tap(`Record receipt for ${label}`);
  if (amount) await app.fill({ 'Amount received': amount });
  await app.tap(/^Save /);
}

export const dueRow = (app, label) =>
  app.get('region', 'Dues').getByRole('button', { name: new RegExp(`^${label}`) });
export const card = (app, label) => app.button(new RegExp(`^${label}`));
