import type { ShiftDetail } from '@salver/core/api/routes/offers';
import { getDisplayStatus } from '@salver/core/rules/calendar';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { STATUS_TONES } from '@/components/calendar/statusTones';
import { ShiftStatusBadge } from '@/components/calendar/ShiftStatusBadge';
import { ApproximateVenueBanner } from '@/components/events/ApproximateVenueBanner';
import { useNow } from '@/hooks/useNow';
import { BriefingCard } from './BriefingCard';
import { DetailColumns } from './DetailColumns';
import { CrewList } from './CrewList';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { ShiftMenu } from './ShiftMenu';
import { ShiftRequirements } from './ShiftRequirements';
import { StaffingPanel } from './StaffingPanel';
import { VenueCard } from './VenueCard';

export function OrganiserShift({
  shift,
  venue,
  briefing,
  crew,
  twoColumns,
}: ShiftDetail & { twoColumns?: boolean }): ReactNode {
  const now = useNow(MINUTE);
  const aside = (
    <>
      <ShiftMenu shift={shift} />
      {briefing && <BriefingCard briefing={briefing} />}
      <VenueCard venue={venue} />
    </>
  );
  return (
    <DetailColumns twoColumns={twoColumns} aside={aside}>
      <ShiftSummaryCard
        shift={shift}
        venueName={venue.name}
        hideTitle={twoColumns}
        tone={STATUS_TONES[getDisplayStatus(shift, now)]}
        badge={<ShiftStatusBadge shift={shift} />}
        lines={<ShiftRequirements shift={shift} />}
      />
      {venue.approximate && <ApproximateVenueBanner venueId={venue.id} />}
      <StaffingPanel shift={shift} crew={crew ?? []} />
      {!shift.draft && <CrewList shift={shift} crew={crew ?? []} />}
    </DetailColumns>
  );
}
