import { expect, jest, test } from '@jest/globals';
import { sampleBusiness } from '../../dev/samples/sampleBusiness';
import { importCsv, registerAppHooks, renderApp } from '../support/appDriver';
import { TODAY } from '../support/books';

registerAppHooks();

test.each([
  ['a valid', 'Client,Amount,Due date\nAcme,100,2027-03-04'],
  ['an invalid', ''],
])('reading %s file clears the picker cache', async (_, csvText) => {
  const phone = await renderApp({ path: 'spreadsheets', ledger: sampleBusiness(TODAY) });
  const clearSpy = jest.spyOn(phone.services.files, 'clearPickerCache');
  await importCsv(phone, csvText);
  expect(clearSpy).toHaveBeenCalledTimes(1);
});
