import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, space } from '@/components/ui';

interface WideToolbarProps {
  searchField: ReactNode;
  /** The filter chips, to the left of the search field. */
  children: ReactNode;
}

export function WideToolbar({ searchField, children }: WideToolbarProps): ReactNode {
  return (
    <Row gap={space.lg}>
      <Stack grow>{children}</Stack>
      <Stack style={styles.search}>{searchField}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ search: { width: 280 } });
