import { findCurrency } from './currencies';

const SYMBOL = '[$¢-¥֏؋৳฿៛\\u20a0-\\u20c1﷼＄￡￥￦]';
// "US$" and "$CA" are signs. "5K$" and "2M€" are multiples, which are never guessed at.
const SYMBOL_WITH_COUNTRY = new RegExp(`^(?![KMB]${SYMBOL})([A-Z]{0,3}) ?(${SYMBOL}) ?([A-Z]{0,3})$`);

// Signs in lower case, and the currencies that each can stand for.
const USES: Readonly<Record<string, string>> = {
  '$ ＄':
    'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP CUP DOP UYU BRL NIO BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD CVE MOP TOP WST',
  '€': 'EUR',
  '£ ￡': 'GBP EGP FKP GIP LBP SHP SSP SYP',
  '¥ ￥': 'JPY CNY',
  円: 'JPY',
  元: 'CNY TWD',
  '₩ ￦ 원': 'KRW KPW',
  '₹': 'INR',
  'rs rs. re. ₨': 'INR PKR LKR NPR MUR SCR',
  'kr kr.': 'SEK NOK DKK ISK',
  'fr fr. sfr.': 'CHF',
  zł: 'PLN',
  kč: 'CZK',
  ft: 'HUF',
  lei: 'RON',
  '₽ руб руб.': 'RUB BYN',
  '₴ грн грн.': 'UAH',
  '₺ tl': 'TRY',
  '₪': 'ILS',
  '₦': 'NGN',
  '₱': 'PHP',
  '₫': 'VND',
  '฿': 'THB',
  '৳ tk': 'BDT',
  '₸': 'KZT',
  '₾': 'GEL',
  '₼': 'AZN',
  '֏': 'AMD',
  '؋': 'AFN',
  '៛': 'KHR',
  '₭': 'LAK',
  '₮': 'MNT',
  '₲': 'PYG',
  '₡': 'CRC',
  '₵': 'GHS',
  '﷼': 'IRR SAR OMR QAR YER',
  r: 'ZAR',
  rm: 'MYR',
  'rp rp.': 'IDR',
  's/ s/.': 'PEN',
  ksh: 'KES',
  r$: 'BRL',
  nt$: 'TWD',
  rd$: 'DOP',
  c$: 'CAD NIO',
};
const CURRENCIES_BY_SIGN = new Map(
  Object.entries(USES).flatMap(([signs, codes]) => signs.split(' ').map((sign) => [sign, codes] as const)),
);

export function isCurrencySign(text: string): boolean {
  return (
    SYMBOL_WITH_COUNTRY.test(text) ||
    CURRENCIES_BY_SIGN.has(text.toLowerCase()) ||
    findCurrency(text.toUpperCase()) !== undefined
  );
}

export function signCanMean(sign: string, currency: string): boolean {
  const known = CURRENCIES_BY_SIGN.get(sign.toLowerCase());
  if (known) return known.includes(currency);
  const [, before = '', symbol, after = ''] = SYMBOL_WITH_COUNTRY.exec(sign) ?? [];
  if (!symbol) return sign.toUpperCase() === currency;
  return currency.startsWith(before + after) && (CURRENCIES_BY_SIGN.get(symbol) ?? '').includes(currency);
}
