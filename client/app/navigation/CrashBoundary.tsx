import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useText } from '@/hooks/useText';

interface CrashBoundaryProps {
  /** Puts the notice under a header with a way back. */
  frame?(notice: ReactNode): ReactNode;
  children: ReactNode;
}

function CrashNotice({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useText();
  return (
    <EmptyState
      icon="alert-octagon"
      title={t('shell.crashTitle')}
      message={t('shell.crashMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  // In a browser the cause may be a script that failed to load, which only a reload asks for again.
  retry = (): void =>
    Platform.OS === 'web' ? window.location.reload() : this.setState({ crashed: false });

  render(): ReactNode {
    const { frame = (notice) => notice, children } = this.props;
    return this.state.crashed ? frame(<CrashNotice onRetry={this.retry} />) : children;
  }
}
