import type { Candidate } from '@salver/core/api/routes/offers';
import type { Obstacle } from '@salver/core/rules/eligibility';
import { useSpokenLanguages } from '@/components/people/useSpokenLanguages';
import { joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { WorkerBadge } from './WorkerSummary';

type ContactState = Pick<Candidate, 'hasEmail' | 'hasAccount'>;

interface CandidateFormat {
  /** "Milano · 2 km · 12 h that week" */
  formatDetail(candidate: Candidate): string;
  /** Includes the candidate's missing skills or travel limit where `obstacle` concerns them. */
  formatObstacle(candidate: Candidate, obstacle: Obstacle): string;
  getContactBadges(worker: ContactState): WorkerBadge[];
  getBadges(candidate: Candidate): WorkerBadge[];
}

export function useCandidateFormat(): CandidateFormat {
  const t = useText();
  const format = useFormat();
  const { namesOf } = useSpokenLanguages();

  function formatDetail({ homeArea, distanceM, weekHours }: Candidate): string {
    return joinParts(
      homeArea,
      distanceM !== null && format.distance(distanceM),
      t('shifts.weekHours', { hours: format.hours(weekHours) }),
    );
  }

  function formatObstacle(candidate: Candidate, obstacle: Obstacle): string {
    if (obstacle === 'missing_skills') {
      return t('shifts.lacks', { names: candidate.missingSkills.join(', ') });
    }
    if (obstacle === 'too_far') {
      return t('shifts.travelsUpTo', { distance: format.distance(candidate.maxTravelKm * 1000) });
    }
    return t(`shifts.obstacle.${obstacle}`);
  }

  function getContactBadges({ hasAccount, hasEmail }: ContactState): WorkerBadge[] {
    if (!hasAccount) return [{ label: t('shifts.notSignedIn'), tone: 'amber', icon: 'user-x' }];
    return hasEmail ? [] : [{ label: t('shifts.noEmail'), tone: 'neutral', icon: 'bell-off' }];
  }

  function getBadges(candidate: Candidate): WorkerBadge[] {
    const { obstacles, missingLanguages, otherOffer } = candidate;
    if (obstacles.length > 0) {
      return obstacles.map((obstacle) => ({
        label: formatObstacle(candidate, obstacle),
        tone: 'red',
      }));
    }
    const badges: WorkerBadge[] = [];
    if (missingLanguages.length > 0) {
      const label = t('shifts.lacks', { names: namesOf(missingLanguages) });
      badges.push({ label, tone: 'amber', icon: 'message-circle' });
    }
    if (otherOffer) badges.push({ label: t('shifts.obstacle.other_offer'), tone: 'violet' });
    return [...badges, ...getContactBadges(candidate)];
  }

  return { formatDetail, formatObstacle, getContactBadges, getBadges };
}
