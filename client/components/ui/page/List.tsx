import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Divider } from '../Divider';
import { useColumns, type Columns } from '../Grid';
import { Stack } from '../Stack';
import { space } from '../theme/tokens';
import { PageContext } from './PageContext';

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Rows are recycled, so keep no state in them. */
  renderItem(item: Item, index: number): ReactNode;
  /** Tells unlike rows apart, such as headings and cards. */
  typeOf?(item: Item): string;
  columns?: Columns;
  gap?: number;
  /** Rows from edge to edge with lines between, in place of gutters and gaps. */
  divided?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onEndReached?(): void;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that fills a `fill` screen or sheet. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  typeOf,
  columns = 1,
  divided,
  gap = divided ? 0 : space.md,
  header,
  footer,
  empty,
  onEndReached,
  ref,
}: ListProps<Item>): ReactNode {
  const { topRoom, bottomRoom, refreshControl } = use(PageContext);
  const count = useColumns(columns);
  const inset = count > 1 ? gap / 2 : 0;
  const edge = { paddingHorizontal: divided ? space.gutter : inset };
  return (
    <FlashList
      key={count}
      ref={ref}
      data={items}
      numColumns={count}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => (
        <View style={{ flexGrow: 1, paddingHorizontal: inset, paddingBottom: gap }}>
          {divided && index > 0 && <Divider />}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Stack gap={space.lg} style={[edge, { paddingBottom: space.lg }]}>
            {header}
          </Stack>
        ) : null
      }
      ListFooterComponent={footer ? <Stack style={edge}>{footer}</Stack> : null}
      ListEmptyComponent={empty ? <View style={edge}>{empty}</View> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a row added at the top would be left above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingTop: topRoom,
        paddingBottom: bottomRoom,
        paddingHorizontal: divided ? 0 : space.gutter - inset,
      }}
    />
  );
}
