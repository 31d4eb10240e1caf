import type { ResponseOf } from '@salver/core/api/table';
import type { ReactNode } from 'react';
import { StatStrip } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

export type ImportResult = ResponseOf<'POST /staff-import'>;

export function ImportCounts({ added, inTeam, skipped }: ImportResult): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <StatStrip
      stats={[
        { label: t('staffImport.review.added'), value: format.number(added), tone: 'green' },
        { label: t('staffImport.review.existing'), value: format.number(inTeam) },
        {
          label: t('staffImport.review.skipped'),
          value: format.number(skipped),
          tone: skipped > 0 ? 'red' : undefined,
        },
      ]}
    />
  );
}
