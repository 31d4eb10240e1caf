import type { RowDetail } from '@salver/core/api/routes/timesheets';
import { distanceM } from '@salver/core/rules/geo';
import type { CorrectedTimes } from '@salver/core/rules/timesheets';
import type { ReactNode } from 'react';
import { VenueMap } from '@/components/map';
import { Banner, Button, ButtonBar, Stack, joinParts } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { RowActions } from './useRowActions';
import { useRowText } from './useRowText';

const INFORMATIONAL_ISSUES = ['auto_closed', 'clock_skew', 'no_location'] as const;

interface RowIssuesProps {
  row: RowDetail;
  actions: RowActions;
  /** Opens the correction sheet with these times filled in. */
  onCorrect(times: Partial<CorrectedTimes>): void;
}

/** Explains each issue of a row in review, with the actions that settle it. */
export function RowIssues(props: RowIssuesProps): ReactNode {
  const { row, actions } = props;
  const t = useText();
  const { formatTimes } = useRowText();
  const canManage = useCan('manage');
  if (row.state !== 'review') return null;
  const answerAction = {
    label: t('timesheets.query.answer'),
    onPress: () => actions.answerQuery.run(row),
    busy: actions.answerQuery.busy,
  };
  return (
    <Stack>
      {row.issues.includes('queried') && (
        <Banner
          tone="amber"
          icon="message-circle"
          title={t('timesheets.query.from', { name: row.memberName })}
          message={row.queryText ?? ''}
          action={canManage ? answerAction : undefined}
        />
      )}
      {row.claim === 'pending' && <ClaimIssue {...props} />}
      {row.issues.includes('conflict') && <ConflictIssue {...props} />}
      {row.overlappingRows.map((other) => (
        <Banner
          key={other.assignmentId}
          tone="amber"
          title={joinParts(other.eventName, formatTimes(other))}
          message={t('refusals.row_overlaps')}
        />
      ))}
      {INFORMATIONAL_ISSUES.filter((issue) => row.issues.includes(issue)).map((issue) => (
        <Banner key={issue} tone="amber" message={t(`timesheets.explanations.${issue}`)} />
      ))}
    </Stack>
  );
}

function ClaimIssue({ row, actions }: RowIssuesProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const position = row.claimCause === 'too_far' ? row.checkInPosition : null;
  return (
    <>
      <Banner
        tone="amber"
        title={t(`timesheets.claim.causes.${row.claimCause ?? 'absence'}`)}
        message={t('timesheets.claim.explanation')}
      />
      {position && (
        <>
          <VenueMap
            label={t('timesheets.claim.map')}
            height={200}
            venue={row.venue}
            fit="all"
            pins={[
              {
                ...position,
                id: row.assignmentId,
                label: row.memberName,
                detail: format.distance(distanceM(position, row.venue)),
                tone: 'amber',
              },
            ]}
          />
          <Button
            label={t('timesheets.claim.movePin')}
            icon="map-pin"
            variant="secondary"
            compact
            onPress={() => actions.moveVenuePin.run(row)}
            busy={actions.moveVenuePin.busy}
          />
        </>
      )}
    </>
  );
}

function ConflictIssue({ row, actions, onCorrect }: RowIssuesProps): ReactNode {
  const t = useText();
  const { formatTime } = useRowText();
  const canManage = useCan('manage');
  const usablePunches = row.locked || row.claim === 'pending' ? [] : row.extraPunches;
  return (
    <>
      <Banner tone="amber" message={t('timesheets.explanations.conflict')} />
      {canManage && (
        <ButtonBar>
          {usablePunches.map(({ kind, at }, index) => (
            <Button
              key={index}
              label={t(`timesheets.conflict.use.${kind}`, { time: formatTime(at, row) })}
              variant="secondary"
              compact
              onPress={() => onCorrect(kind === 'in' ? { inAt: at } : { outAt: at })}
            />
          ))}
          <Button
            label={t('timesheets.conflict.keep')}
            variant="secondary"
            compact
            onPress={() => actions.keepTimes.run(row)}
            busy={actions.keepTimes.busy}
          />
        </ButtonBar>
      )}
    </>
  );
}
