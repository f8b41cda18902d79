import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';

/** A tab's search text. It ends on leaving for another tab, so that it never narrows a list that a card opens. */
export function useTabSearch(): [string | undefined, (query: string | undefined) => void] {
  const { key } = useRoute();
  const hasLeft = useNavigationState(
    (state) => state.type === 'tab' && state.routes[state.index]?.key !== key,
  );
  const [query, setQuery] = useState<string>();
  if (hasLeft && query !== undefined) setQuery(undefined);
  return [query, setQuery];
}
