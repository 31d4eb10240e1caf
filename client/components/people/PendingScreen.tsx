import type { ReactNode } from 'react';
import { ReadView, Screen } from '@/components/ui';
import type { Read } from '@/hooks/useRead';

/** The loading, offline and error states of a form whose initial values come from `read`. */
export function PendingScreen({ read }: { read: Read<unknown> }): ReactNode {
  return (
    <Screen width="form">
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
}
