import type { Membership } from '@salver/core/api/routes/me';
import { can, type Permission } from '@salver/core/rules/permissions';
import { requiredContext } from './requiredContext';

/** The signed-in member and their agency. */
export const [MembershipContext, useMembership] = requiredContext<Membership>('MembershipContext');

export const useCan = (permission: Permission): boolean => can(useMembership().member, permission);
