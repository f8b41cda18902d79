import { useState, type ReactNode } from 'react';
import { Group } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

const FIRST = 10;
const MORE = 30;

/** A group inside a page that shows its first rows, and more on request, so a long one opens as fast as a short one. */
export function GrowingGroup<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem(item: Item, at: number): ReactNode;
}): ReactNode {
  const [shown, setShown] = useState(FIRST);
  const hidden = items.length - shown;
  // Two more rows take about as much room as the offer to show them.
  const isWhole = hidden <= 2;
  return (
    <Group>
      {(isWhole ? items : items.slice(0, shown)).map(renderItem)}
      {!isWhole && (
        <Row
          title={hidden > MORE ? `Show ${MORE} more of ${hidden}` : `Show ${hidden} more`}
          tone="green"
          trailing={<Icon name="open" tone="green" />}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Group>
  );
}
