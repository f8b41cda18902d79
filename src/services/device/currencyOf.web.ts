import countryToCurrency from 'country-to-currency';
import type { Locale } from 'expo-localization';

/** A browser names no currency, so it comes from the locale's likeliest region. */
export function currencyOf({ languageTag }: Locale): string | undefined {
  const { region = '' } = new Intl.Locale(languageTag).maximize();
  return (countryToCurrency as Record<string, string>)[region];
}
