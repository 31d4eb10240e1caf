import type { TeamMember } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '@/components/ui';
import { useText } from '@/hooks/useText';

const TONES = {
  active: 'green',
  notSignedIn: 'amber',
  inactive: 'neutral',
  leaving: 'red',
} satisfies Record<string, Tone>;

export function MemberBadge({ member }: { member: TeamMember }): ReactNode {
  const t = useText();
  const state = member.state === 'active' && !member.signedIn ? 'notSignedIn' : member.state;
  return <Badge label={t(`people.state.${state}`)} tone={TONES[state]} />;
}
