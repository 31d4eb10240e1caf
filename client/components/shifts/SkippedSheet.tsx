import type { SkipCause } from '@salver/core/api/routes/offers';
import type { ReactNode } from 'react';
import { Banner, Button, KeyValue, Sheet } from '@/components/ui';
import { useText } from '@/hooks/useText';

export interface SkipReport {
  title: string;
  message: string;
  skipped: { label: string; hint?: string; cause: SkipCause }[];
}

/** Lists the items that a partially successful request skipped, with the cause of each. */
export function SkippedSheet({
  title,
  message,
  skipped,
  onClose,
}: SkipReport & { onClose(): void }): ReactNode {
  const t = useText();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Banner tone="amber" message={message} />
      {skipped.map(({ label, hint, cause }, index) => (
        <KeyValue key={index} label={label} hint={hint} value={t(`shifts.obstacle.${cause}`)} />
      ))}
    </Sheet>
  );
}
