import type { ReactNode } from 'react';
import { AutoAssignReview } from '@/components/shifts/AutoAssignReview';
import { FIRST_PAGE_QUERY } from '@/components/shifts/useCandidateSearch';
import { ReadView, Screen } from '@/components/ui';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';

export default function AutoAssignScreen(): ReactNode {
  const params = { shiftId: useParams('AutoAssign').shiftId };
  const detail = useRead('GET /shifts/:shiftId', { params });
  const ranking = useRead(
    'GET /shifts/:shiftId/candidates',
    { params, query: { ...FIRST_PAGE_QUERY, show: 'eligible' } },
    { keep: 'never' },
  );
  if (detail.data && ranking.data)
    return <AutoAssignReview shift={detail.data.shift} ranking={ranking.data} />;
  return (
    <Screen>
      <ReadView<unknown> read={ranking.data ? detail : ranking}>{() => null}</ReadView>
    </Screen>
  );
}
