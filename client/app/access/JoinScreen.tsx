import { readInviteCode, writeInviteCode } from '@salver/core/rules/invites';
import { screenUrl } from '@salver/core/screens';
import type { ReactNode } from 'react';
import { InvitePreviewCard } from '@/components/access/InvitePreviewCard';
import { SignInLayout } from '@/components/access/SignInLayout';
import { Banner, EmptyState, ReadView, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';

export default function JoinScreen(): ReactNode {
  const t = useText();
  const { accountId } = useAccount();
  const code = readInviteCode(useParams('Join').code);

  if (!code) return <UnusableInvite reason={t('problems.bad_invite_code')} />;
  if (accountId) return <InviteDetails code={code} />;
  return (
    <SignInLayout
      returnPath={screenUrl('Join', { code })}
      banner={
        <Banner
          icon="user-plus"
          title={t('access.join.invited')}
          message={t('access.join.signInFirst', { code: writeInviteCode(code) })}
        />
      }
    />
  );
}

function InviteDetails({ code }: { code: string }): ReactNode {
  const getRefusalText = useRefusalText();
  // No automatic reloads: each request for an unknown code counts against the rate limit.
  const read = useRead(
    'GET /join/:code',
    { params: { code } },
    { keep: 'never', throttleMs: Infinity },
  );
  if (read.refusal && !read.refusal.passing) {
    return <UnusableInvite reason={getRefusalText(read.refusal)} />;
  }
  return (
    <Screen width="narrow">
      <ReadView read={read}>
        {(preview) => <InvitePreviewCard code={code} preview={preview} />}
      </ReadView>
    </Screen>
  );
}

function UnusableInvite({ reason }: { reason: string }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const action = navigate.canOpen('Start')
    ? {
        label: t('access.join.otherCode'),
        onPress: () => navigate.backTo('Start', { mode: 'join' }),
      }
    : { label: t('access.signIn.title'), onPress: navigate.back };
  return (
    <Screen width="narrow">
      <EmptyState icon="slash" title={t('access.join.unusable')} message={reason} action={action} />
    </Screen>
  );
}
