import type { Candidate, CandidateReview } from '@salver/core/api/routes/offers';
import type { ReactNode } from 'react';
import { EmptyState, List, ReadView, SearchField, Sheet, space } from '@/components/ui';
import type { Read } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { CandidateCard } from './CandidateCard';
import type { CandidateSearch } from './useCandidateSearch';

interface CandidateSheetProps {
  title: string;
  subtitle?: string;
  emptyTitle?: string;
  read: Read<CandidateReview>;
  search: CandidateSearch;
  onSelect(person: Candidate): void;
  onClose(): void;
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A searchable, single-select list of the candidates for one shift, in rank order. */
export function CandidateSheet({
  read,
  search,
  onSelect,
  header,
  emptyTitle,
  children,
  ...sheet
}: CandidateSheetProps): ReactNode {
  const t = useText();
  return (
    <Sheet
      {...sheet}
      fill
      toolbar={
        <SearchField
          label={t('shifts.searchWorkers')}
          maxLength={100}
          value={search.text}
          onChange={search.setText}
        />
      }
    >
      <ReadView read={read}>
        {({ candidates, hasMore }) => (
          <List
            items={candidates}
            gap={space.sm}
            keyOf={(person) => person.id}
            renderItem={(person) => (
              <CandidateCard person={person} onPress={() => onSelect(person)} />
            )}
            header={header}
            empty={
              <EmptyState
                icon="users"
                title={search.text ? t('common.noMatches') : (emptyTitle ?? t('shifts.nobodyElse'))}
              />
            }
            onEndReached={hasMore && !read.fetching ? search.loadMore : undefined}
          />
        )}
      </ReadView>
      {children}
    </Sheet>
  );
}
