import { getCurrentEntry, getNextDirection } from '@salver/core/rules/punchOptions';
import { useState, type ReactNode } from 'react';
import { CheckInView } from '@/components/attendance/CheckInView';
import { ClockHeader } from '@/components/attendance/ClockHeader';
import { OtherAgencyBanners } from '@/components/attendance/OtherAgencyBanners';
import { EmptyState, ReadView, Screen } from '@/components/ui';
import { useBookings } from '@/hooks/useBookings';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';

export default function CheckInScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const read = useBookings();
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string>();
  const roster = read.data ?? [];
  const selectedEntry = roster.find(
    (entry) => entry.assignmentId === selectedId && getNextDirection(entry, now),
  );
  const entry = selectedEntry ?? getCurrentEntry(roster, now);

  return (
    <Screen bare fill width="full" read={read}>
      <ReadView read={read}>
        {() => (
          <>
            <ClockHeader entry={entry} />
            <OtherAgencyBanners />
            {entry ? (
              <CheckInView entry={entry} roster={roster} onSelect={setSelectedId} />
            ) : (
              <EmptyState
                icon="clock"
                title={t('attendance.empty.title')}
                message={t('attendance.empty.message')}
                action={{ label: t('attendance.empty.action'), onPress: () => navigate('Offers') }}
              />
            )}
          </>
        )}
      </ReadView>
    </Screen>
  );
}
