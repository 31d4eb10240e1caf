import type { ResponseOf } from '@salver/core/api/table';
import { useState, type ReactNode } from 'react';
import { Banner, MultiSelect, ReadView } from '@/components/ui';
import { useRead, type Read } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

interface CrewSelection {
  read: Read<ResponseOf<'GET /events/:eventId/paid-crew'>>;
  memberIds: string[];
  onChange(memberIds: string[]): void;
}

/** The selected members of an event's crew, initially all of them. */
export function useCrewSelection(eventId: string = ''): CrewSelection {
  const read = useRead(
    'GET /events/:eventId/paid-crew',
    { params: { eventId } },
    { skip: !eventId, keep: 'never' },
  );
  const [selection, setSelection] = useState<{ eventId: string; memberIds: string[] }>();
  const crewIds = read.data?.crew.map(({ id }) => id) ?? [];
  return {
    read,
    memberIds: selection?.eventId === eventId ? selection.memberIds : crewIds,
    onChange: (memberIds) => setSelection({ eventId, memberIds }),
  };
}

export function CrewField({ read, memberIds, onChange }: CrewSelection): ReactNode {
  const t = useText();
  return (
    <ReadView read={read}>
      {({ crew }) =>
        crew.length === 0 ? (
          <Banner tone="amber" message={t('payroll.adjustments.noCrew')} />
        ) : (
          <MultiSelect
            label={t('payroll.adjustments.people')}
            icon="users"
            options={crew.map(({ id, name }) => ({ value: id, label: name }))}
            value={memberIds}
            onChange={onChange}
          />
        )
      }
    </ReadView>
  );
}
