import type { EditableShift } from '@salver/core/api/routes/events';
import type { Reach } from '@salver/core/api/routes/shiftPlans';
import type { ReactNode } from 'react';
import { ChoiceTiles } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

interface SeriesScopeTilesProps {
  shift: EditableShift;
  value: Reach;
  onChange(value: Reach): void;
}

/** Asks "this shift or all following". Renders nothing for a shift outside a series. */
export function SeriesScopeTiles({ shift, value, onChange }: SeriesScopeTilesProps): ReactNode {
  const t = useText();
  const format = useFormat();
  if (!shift.series) return null;
  return (
    <ChoiceTiles<Reach>
      label={t('events.scope.label')}
      options={[
        { value: 'this', label: t('events.scope.this'), hint: format.date(shift.date, 'long') },
        {
          value: 'following',
          label: t('events.scope.following'),
          hint: t('events.scope.followingHint', { date: format.date(shift.series.until) }),
        },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
