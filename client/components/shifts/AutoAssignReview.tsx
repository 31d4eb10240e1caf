import type { CandidateReview, ShiftDetail } from '@salver/core/api/routes/offers';
import type { PersonRef } from '@salver/core/api/routes/shared';
import { sumOf } from '@salver/core/collections';
import type { Obstacle } from '@salver/core/rules/eligibility';
import { getStaffingBlocker } from '@salver/core/rules/offers';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Grid,
  List,
  Loading,
  Screen,
  SearchField,
  Segments,
  StatStrip,
  joinParts,
} from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { AssignWorkerSheet } from './AssignWorkerSheet';
import { CandidateCard, RankedCard } from './CandidateCard';
import { NoCandidates } from './NoCandidates';
import { SkippedSheet } from './SkippedSheet';
import { useCandidateSearch } from './useCandidateSearch';
import { useShiftFormat } from './useShiftFormat';
import { useCandidateSelection } from './useCandidateSelection';

interface AutoAssignReviewProps {
  shift: ShiftDetail['shift'];
  /** The first page of the unfiltered ranking. */
  ranking: CandidateReview;
}

/** The search field is hidden below this number of workers. */
const MIN_SEARCHABLE_COUNT = 8;

export function AutoAssignReview({ shift, ranking }: AutoAssignReviewProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { formatSchedule } = useShiftFormat();
  const blocker = getStaffingBlocker(shift, useNow());
  const selection = useCandidateSelection(shift.id, ranking);
  const search = useCandidateSearch();
  const [filter, setFilter] = useState<{ show: 'eligible' | 'others'; obstacle?: Obstacle }>({
    show: 'eligible',
  });
  const [selectedWorker, setSelectedWorker] = useState<PersonRef>();
  const read = useRead(
    'GET /shifts/:shiftId/candidates',
    { params: { shiftId: shift.id }, query: { ...search.query, ...filter } },
    { keep: 'never', holdPrevious: true },
  );

  const showsRanking = filter.show === 'eligible';
  const excludedCount = sumOf(ranking.excluded, ({ count }) => count);
  const selectedCount = selection.selectedIds.length;
  const candidates = (read.data?.candidates ?? []).filter(
    (person) => (person.rank !== null) === showsRanking,
  );

  function renderEmptyState(): ReactNode {
    if (showsRanking && ranking.eligibleCount === 0) {
      return (
        <NoCandidates
          excluded={ranking.excluded}
          onShow={(obstacle) => setFilter({ show: 'others', obstacle })}
        />
      );
    }
    if (!showsRanking && excludedCount === 0)
      return <EmptyState icon="check-circle" title={t('shifts.nobodyLeftOut')} />;
    return read.fetching ? <Loading /> : <EmptyState icon="search" title={t('common.noMatches')} />;
  }

  const header = (
    <>
      {blocker && <Banner tone="amber" message={t(`refusals.${blocker}`)} />}
      {!blocker && ranking.openSlots === 0 && <Banner message={t('shifts.nothingToOffer')} />}
      <StatStrip
        stats={[
          { label: t('shifts.openSlots'), value: ranking.openSlots, tone: 'blue' },
          {
            label: t('shifts.eligible'),
            value: ranking.eligibleCount,
            tone: ranking.eligibleCount < ranking.openSlots ? 'amber' : 'green',
          },
          { label: t('shifts.chosen'), value: selectedCount, tone: 'violet' },
        ]}
      />
      <Grid>
        <Segments
          label={t('shifts.autoAssign')}
          value={filter.show}
          onChange={(show) => setFilter({ show })}
          options={[
            { value: 'eligible', label: t('shifts.candidates'), count: ranking.eligibleCount },
            { value: 'others', label: t('shifts.whyNotOthers'), count: excludedCount },
          ]}
        />
        {ranking.eligibleCount + excludedCount >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            label={t('shifts.searchWorkers')}
            maxLength={100}
            value={search.text}
            onChange={search.setText}
          />
        )}
      </Grid>
      {!showsRanking && ranking.excluded.length > 1 && (
        <ChipRow scroll>
          {ranking.excluded.map(({ obstacle, count }) => (
            <Chip
              key={obstacle}
              label={t(`shifts.obstacle.${obstacle}`)}
              count={count}
              selected={filter.obstacle === obstacle}
              onPress={() =>
                setFilter({
                  show: 'others',
                  obstacle: filter.obstacle === obstacle ? undefined : obstacle,
                })
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <Screen
      fill
      read={read}
      subtitle={joinParts(shift.jobTitle, formatSchedule(shift))}
      footer={
        !blocker &&
        ranking.openSlots > 0 &&
        ranking.eligibleCount > 0 && (
          <Button
            label={t('shifts.sendOffers', { count: selectedCount })}
            icon="send"
            disabled={selectedCount === 0}
            onPress={selection.send.run}
            busy={selection.send.busy}
          />
        )
      }
    >
      <List
        items={candidates}
        keyOf={(person) => person.id}
        typeOf={() => filter.show}
        renderItem={(person) =>
          showsRanking ? (
            <RankedCard
              person={person}
              selected={selection.selectedIds.includes(person.id)}
              onPress={() => selection.toggleCandidate(person.id)}
            />
          ) : (
            <CandidateCard person={person} onPress={() => setSelectedWorker(person)} />
          )
        }
        header={header}
        empty={renderEmptyState()}
        onEndReached={read.data?.hasMore && !read.fetching ? search.loadMore : undefined}
      />
      {selectedWorker && (
        <AssignWorkerSheet
          shift={shift}
          person={selectedWorker}
          onClose={() => setSelectedWorker(undefined)}
          onDone={() => setSelectedWorker(undefined)}
        />
      )}
      {selection.skipReport && <SkippedSheet {...selection.skipReport} onClose={navigate.back} />}
    </Screen>
  );
}
