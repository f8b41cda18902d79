import { CURRENCY_TABLE } from './currencyTable';

export interface Currency {
  code: string;
  name: string;
  digits: number;
}

export const CURRENCIES: readonly Currency[] = Object.entries(CURRENCY_TABLE).map(
  ([code, [digits, name]]) => ({ code, name, digits }),
);

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function findCurrency(code: string): Currency | undefined {
  return BY_CODE.get(code);
}
