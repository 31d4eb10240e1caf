import { useMemo, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { dataChanged } from '@/store/revision';
import { useTheme } from '../theme/useTheme';
import type { Page } from './PageContext';

/** A phone's pull to refresh: every read on screen reloads, and the spinner waits for `reload`. */
export function usePullToRefresh(
  reload: (() => Promise<void>) | undefined,
): Page['refreshControl'] {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  return useMemo(() => {
    if (!reload || Platform.OS === 'web') return undefined;
    const refresh = (): void => {
      setRefreshing(true);
      dispatch(dataChanged());
      void reload().finally(() => setRefreshing(false));
    };
    return (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.muted}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    );
  }, [reload, refreshing, dispatch, colors]);
}
