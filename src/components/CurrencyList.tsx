import { useState, type ReactNode } from 'react';
import { CURRENCIES, type Currency } from '@/domain/money/currencies';
import { matcherFor, searchText } from '@/domain/text/searchText';
import { SearchList } from './sheets/SearchSheet';
import { ChoiceRow } from './ui/ChoiceRow';

function findCurrencies(query: string, first: string): Currency[] {
  const matches = matcherFor(query);
  const top = matches ? query.trim().toUpperCase() : first;
  return CURRENCIES.filter(({ code, name }) => !matches || matches(searchText(`${code} ${name}`))).sort(
    (a, b) => Number(b.code === top) - Number(a.code === top),
  );
}

export function CurrencyList({
  value,
  onChange,
}: {
  value: string;
  onChange(code: string): void;
}): ReactNode {
  const [first] = useState(value);
  return (
    <SearchList
      searchLabel="Search currencies"
      find={(query) => findCurrencies(query, first)}
      keyOf={({ code }) => code}
      renderItem={({ code, name }) => (
        <ChoiceRow
          role="radio"
          title={code}
          detail={name}
          isOn={code === value}
          onPress={() => onChange(code)}
        />
      )}
    />
  );
}
