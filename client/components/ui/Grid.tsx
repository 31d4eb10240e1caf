import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme/tokens';
import { useLayout, type Layout } from './theme/useLayout';

/** A number of columns, or one for each width. A width left out takes the next narrower one's. */
export type Columns = number | Partial<Record<Layout, number>>;

export function useColumns(columns: Columns): number {
  const layout = useLayout();
  if (typeof columns === 'number') return columns;
  const { phone = 1, tablet = phone, wide = tablet } = columns;
  return { phone, tablet, wide }[layout];
}

interface GridProps {
  columns?: Columns;
  gap?: number;
  children: ReactNode;
}

export function Grid({ columns = { tablet: 2 }, gap = space.md, children }: GridProps): ReactNode {
  // Rounded down, or three thirds can overflow the row by a hair and wrap.
  const share = Math.floor(100_000 / useColumns(columns)) / 1000;
  return (
    <View style={[styles.grid, { rowGap: gap, marginHorizontal: -gap / 2 }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width: `${share}%`, paddingHorizontal: gap / 2 }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
