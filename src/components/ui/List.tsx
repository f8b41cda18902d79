import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { MARGIN } from '@/theme/shape';
import { GroupSlice } from './Card';
import { useClearance } from './clearance';
import { Section } from './Section';
import { Text } from './Text';

export interface ListGroup<Item> {
  title?: string;
  aside?: string;
  items: readonly Item[];
}

interface ListProps<Item> {
  groups: readonly ListGroup<Item>[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Names what is listed, such as a filter. When it changes, the list goes back to its top. */
  subject: string;
  header?: ReactElement;
  empty: ReactElement;
}

type Cell<Item> = { key: string } & (
  { group: ListGroup<Item> } | { item: Item; isFirst: boolean; isLast: boolean }
);

/** FlashList lays out every cell that it is given, so it gets more only as the owner nears them. */
const FIRST_CELLS = 100;

function cellsOf<Item>(
  groups: readonly ListGroup<Item>[],
  keyOf: (item: Item) => string,
  most: number,
): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const group of groups) {
    if (cells.length >= most) break;
    if (group.title && group.items.length > 0) cells.push({ key: `group ${group.title}`, group });
    group.items
      .slice(0, most)
      .forEach((item, at) =>
        cells.push({ key: keyOf(item), item, isFirst: at === 0, isLast: at === group.items.length - 1 }),
      );
  }
  return cells;
}

/** A browser reports a layout late, and FlashList throws if by then the cell has left the list. */
function CellFrame({ onLayout, index: _, ...frame }: ViewProps & { index?: number }): ReactNode {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  });
  return <View {...frame} onLayout={(event) => report.current?.(event)} />;
}

/** Virtualised rows, in groups that each read as one card. */
export function List<Item>({
  groups,
  keyOf,
  renderItem,
  subject,
  header,
  empty,
}: ListProps<Item>): ReactNode {
  const paddingBottom = useClearance();
  const list = useRef<FlashListRef<Cell<Item>>>(null);
  const [reach, setReach] = useState({ subject, cells: FIRST_CELLS });
  const most = reach.subject === subject ? reach.cells : FIRST_CELLS;
  const cells = cellsOf(groups, keyOf, most);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return (
    <FlashList
      ref={list}
      data={cells}
      keyExtractor={({ key }) => key}
      getItemType={(cell) => ('group' in cell ? 'group' : 'item')}
      renderItem={({ item: cell }) =>
        'group' in cell ? (
          <Section
            title={cell.group.title ?? ''}
            aside={
              <Text type="badge" tone="grey">
                {cell.group.aside}
              </Text>
            }
          />
        ) : (
          <GroupSlice isFirst={cell.isFirst} isLast={cell.isLast}>
            {renderItem(cell.item)}
          </GroupSlice>
        )
      }
      onEndReached={() => cells.length >= most && setReach({ subject, cells: most * 2 })}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={CellFrame}
      ListHeaderComponent={header}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: MARGIN, paddingBottom }}
    />
  );
}
