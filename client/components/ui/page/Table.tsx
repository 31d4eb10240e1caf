import { FlashList } from '@shopify/flash-list';
import { use, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useText } from '@/hooks/useText';
import { Checkbox } from '../inputs/Checkbox';
import { toggled } from '../inputs/Option';
import { Stack } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, size, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import type { ListProps } from './List';
import { PageContext } from './PageContext';

export interface Column<Item> {
  title: string;
  /** Text is set in the table's own style. */
  render(item: Item): ReactNode;
  /** A fixed width. Other columns share the rest by `flex`, which is 1 unless given. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
}

interface Selection<Item> {
  keys: readonly string[];
  onChange(keys: string[]): void;
  /** Names a row's checkbox. */
  labelOf(item: Item): string;
  canSelect?(item: Item): boolean;
}

interface TableProps<Item> extends Pick<
  ListProps<Item>,
  'items' | 'keyOf' | 'header' | 'footer' | 'empty' | 'onEndReached'
> {
  label: string;
  columns: readonly Column<Item>[];
  onRowPress?(item: Item): void;
  selection?: Selection<Item>;
}

const cellOf = ({ width, flex = 1, align }: Omit<Column<never>, 'render'>): ViewStyle => ({
  ...(width === undefined ? { flex } : { width }),
  alignItems: align === 'right' ? 'flex-end' : 'stretch',
  padding: space.sm,
});

/** A virtualised table for wide screens. It fills a `fill` screen, and its headings stay put. */
export function Table<Item>({
  label,
  items,
  keyOf,
  columns,
  onRowPress,
  selection,
  header,
  footer,
  empty,
  onEndReached,
}: TableProps<Item>): ReactNode {
  const styles = useStyles();
  const t = useText();
  const { topRoom, bottomRoom, refreshControl } = use(PageContext);
  const selected = new Set(selection?.keys);
  const canSelect = (item: Item): boolean => selection?.canSelect?.(item) ?? true;
  const selectable = selection ? items.filter(canSelect).map(keyOf) : [];

  const row = (item: Item): ReactNode => {
    const key = keyOf(item);
    const cells = (
      <>
        {selection && (
          <View role="cell" style={styles.check}>
            {canSelect(item) && (
              <Checkbox
                label={selection.labelOf(item)}
                hideLabel
                value={selected.has(key)}
                onChange={() => selection.onChange(toggled(selection.keys, key))}
              />
            )}
          </View>
        )}
        {columns.map((column) => {
          const content = column.render(item);
          return (
            <View key={column.title} role="cell" style={cellOf(column)}>
              {typeof content === 'object' ? (
                content
              ) : (
                <Text align={column.align} numberOfLines={2} tabular>
                  {content}
                </Text>
              )}
            </View>
          );
        })}
      </>
    );
    return onRowPress ? (
      <Tap role="row" accessible={false} onPress={() => onRowPress(item)} style={styles.row}>
        {cells}
      </Tap>
    ) : (
      <View role="row" style={styles.row}>
        {cells}
      </View>
    );
  };

  return (
    <Stack
      gap={space.lg}
      grow
      style={{ paddingTop: topRoom, paddingBottom: bottomRoom, paddingHorizontal: space.gutter }}
    >
      {header}
      {items.length === 0 && empty ? (
        empty
      ) : (
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, styles.headings]}>
            {selection && (
              <View role="columnheader" style={styles.check}>
                <Checkbox
                  label={t('common.selectAll')}
                  hideLabel
                  disabled={selectable.length === 0}
                  value={selectable.length > 0 && selectable.every((key) => selected.has(key))}
                  onChange={(all) => selection.onChange(all ? selectable : [])}
                />
              </View>
            )}
            {columns.map((column) => (
              <View key={column.title} role="columnheader" style={cellOf(column)}>
                <Text variant="caption" weight="600" tone="soft" align={column.align}>
                  {column.title}
                </Text>
              </View>
            ))}
          </View>
          <FlashList
            data={items}
            keyExtractor={keyOf}
            renderItem={({ item }) => <>{row(item)}</>}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
          />
        </View>
      )}
      {footer}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
  headings: { minHeight: size.touch, backgroundColor: colors.well },
  check: { width: size.touch },
}));
