import type { Role } from './permissions';
import { DAY, type Instant } from './time';

/** The number of days after which an unconfirmed deletion request is executed. */
export const DELETION_GRACE_DAYS = 30;

/** The number of days for which a backup, and so any erased data in it, is kept. */
export const BACKUP_RETENTION_DAYS = 30;

export const getErasureDeadline = (requestedAt: Instant): Instant =>
  requestedAt + DELETION_GRACE_DAYS * DAY;

/**
 * The effect of a deletion request.
 * - `member`: only the member is erased.
 * - `agency`: the agency is closed and all of its members are erased.
 * - `blocked`: the member is the last manager and must appoint another first.
 */
export const DELETION_EFFECTS = ['member', 'agency', 'blocked'] as const;
export type DeletionEffect = (typeof DELETION_EFFECTS)[number];

/** `signedInMembers` are the agency's active members that have an account. */
export function getDeletionEffect(
  memberId: string,
  signedInMembers: readonly { id: string; role: Role }[],
): DeletionEffect {
  const managers = signedInMembers.filter(({ role }) => role === 'manager');
  const isLastManager = managers.length === 1 && managers[0]?.id === memberId;
  if (!isLastManager) return 'member';
  return signedInMembers.length === 1 ? 'agency' : 'blocked';
}
