import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, Stack } from '@/components/ui';

interface DetailColumnsProps {
  /** Renders `aside` beside `children` instead of below them. */
  twoColumns?: boolean;
  aside: ReactNode;
  children: ReactNode;
}

export function DetailColumns({ twoColumns, aside, children }: DetailColumnsProps): ReactNode {
  return (
    <Stack gap={space.section} style={twoColumns && styles.row}>
      <Stack gap={space.lg} style={twoColumns && styles.main}>
        {children}
      </Stack>
      <Stack gap={space.section} style={twoColumns && styles.aside}>
        {aside}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3 },
  aside: { flex: 2 },
});
