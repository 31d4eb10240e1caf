import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/components/ui';
import { PageContext } from '@/components/ui/page/PageContext';

/** Scrolls a grid within a `fill` screen, with pull to refresh and room for the floating button. */
export function GridScroller({ children }: { children: ReactNode }): ReactNode {
  const { topRoom, bottomRoom, refreshControl } = use(PageContext);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingTop: topRoom, paddingBottom: bottomRoom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.gutter },
});
