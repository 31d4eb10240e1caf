import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';

function cellsOf(children: ReactNode): ReactNode {
  return Children.map(children, (child) => {
    if (!isValidElement<{ children?: ReactNode }>(child)) return null;
    return child.type === Fragment ? (
      cellsOf(child.props.children)
    ) : (
      <View style={styles.cell}>{child}</View>
    );
  });
}

/** Buttons that share a row, and take a row each when their words are too long for that. */
export function ButtonBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{cellsOf(children)}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 120 },
});
