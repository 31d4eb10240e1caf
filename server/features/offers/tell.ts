import { groupBy } from '@salver/core/collections';
import type { NoticeKind } from '@salver/core/notices';
import type { AgencyScope } from '../../platform/scope';
import { notify, notifyThoseWho, type NewNotice } from '../notices/notify';

interface News {
  shift: { id: string; seriesId: string | null };
  memberId?: string;
}

/** One item for each person and series, about its first shift, with how many it stands for. */
function onePerSeries<Item extends News>(
  items: readonly Item[],
): (Pick<Item, 'memberId'> & Pick<NewNotice, 'shiftId' | 'facts'>)[] {
  const groups = groupBy(
    items,
    ({ shift, memberId }) => `${memberId} ${shift.seriesId ?? shift.id}`,
  );
  return [...groups.values()].map((group) => {
    const { shift, memberId } = group[0] as Item;
    return {
      memberId,
      shiftId: shift.id,
      ...(group.length > 1 && { facts: { count: group.length } }),
    };
  });
}

export const tellWorkers = (
  scope: AgencyScope,
  kind: NoticeKind,
  items: readonly Required<News>[],
): Promise<void> =>
  notify(
    scope,
    onePerSeries(items).map((notice) => ({ ...notice, kind })),
  );

/** An item's member is the one whom it is about. */
export const tellOrganisers = (
  scope: AgencyScope,
  kind: NoticeKind,
  items: readonly News[],
): Promise<void> =>
  notifyThoseWho(
    scope,
    'organise',
    onePerSeries(items).map(({ memberId, ...notice }) => ({
      ...notice,
      kind,
      aboutMemberId: memberId,
    })),
  );
