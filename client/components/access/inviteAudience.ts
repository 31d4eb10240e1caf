import type { Invite } from '@salver/core/api/routes/invites';
import type { IconName } from '@/components/ui';

export const INVITE_AUDIENCES = ['worker', 'team', 'coordinator'] as const;
export type InviteAudience = (typeof INVITE_AUDIENCES)[number];

export const AUDIENCE_ICONS: Record<InviteAudience, IconName> = {
  worker: 'user',
  team: 'users',
  coordinator: 'clipboard',
};

export function getAudience({ role, maxUses }: Invite): InviteAudience {
  if (role === 'coordinator') return 'coordinator';
  return maxUses > 1 ? 'team' : 'worker';
}
