import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { AboveList } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SheetPanel } from './SheetPanel';

interface SearchListProps<Item> {
  searchLabel: string;
  find(query: string): readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Under the search field, such as filters. */
  controls?: ReactNode;
  header?: ReactElement;
  /** For when there is nothing even without a search. */
  empty?: ReactElement;
}

export function SearchList<Item>({
  searchLabel,
  find,
  controls,
  empty,
  ...list
}: SearchListProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const noMatch = (
    <EmptyState icon="search" tone="grey" title="No match" detail="Try fewer or other words." />
  );
  return (
    <>
      <AboveList>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
        {controls}
      </AboveList>
      <List
        {...list}
        subject={query}
        groups={[{ items: find(query) }]}
        empty={query || !empty ? noMatch : empty}
      />
    </>
  );
}

export function SearchSheet<Item>({
  title,
  close,
  ...list
}: SearchListProps<Item> & { title: string; close(): void }): ReactNode {
  return (
    <SheetPanel title={title} close={close} hasCloseButton isTall>
      <SearchList {...list} />
    </SheetPanel>
  );
}
