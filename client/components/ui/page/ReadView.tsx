import { use, useEffect, type ReactNode } from 'react';
import type { Read } from '@/hooks/useRead';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import { EmptyState, Loading } from '../EmptyState';
import { PageContext } from './PageContext';

interface ReadViewProps<Data> {
  read: Read<Data>;
  children(data: Data): ReactNode;
}

/** The data once there is some. Until then: loading, offline, or the refusal with Retry. */
export function ReadView<Data>({ read, children }: ReadViewProps<Data>): ReactNode {
  const t = useText();
  const refusalText = useRefusalText();
  const { data, readAt, refusal, fetching, reload } = read;
  const { reportRead } = use(PageContext);
  const stale = data !== undefined && refusal !== undefined;
  useEffect(() => {
    reportRead?.(readAt, stale);
    return () => reportRead?.(undefined, false);
  }, [reportRead, readAt, stale]);

  if (data !== undefined) return children(data);
  if (!refusal) return <Loading />;
  const retry = { label: t('common.retry'), onPress: reload, busy: fetching };
  if (refusal.key === 'offline') {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('shell.offlineTitle')}
        message={t('shell.offlineMessage')}
        action={retry}
      />
    );
  }
  if (refusal.key === 'not_found') {
    return (
      <EmptyState icon="search" title={t('shell.nothingHere')} message={refusalText(refusal)} />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      title={t('shell.couldNotLoad')}
      message={refusalText(refusal)}
      action={retry}
    />
  );
}
