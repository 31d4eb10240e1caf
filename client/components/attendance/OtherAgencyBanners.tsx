import { getNextDirection, isCheckedIn } from '@salver/core/rules/punchOptions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, joinParts, space } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { MembershipContext, useMembership } from '@/contexts/MembershipContext';
import { useBookings } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOpenInAgency } from '@/hooks/useOpenInAgency';
import { useText } from '@/hooks/useText';

/** A banner for each of the account's other agencies in which a shift is in progress. */
export function OtherAgencyBanners(): ReactNode {
  const currentAgencyId = useMembership().agency.id;
  const memberships = useAccount().me.data?.memberships ?? [];
  return memberships
    .filter(({ agency }) => agency.id !== currentAgencyId)
    .map((membership) => (
      <MembershipContext key={membership.agency.id} value={membership}>
        <CurrentShiftBanner />
      </MembershipContext>
    ));
}

function CurrentShiftBanner(): ReactNode {
  const t = useText();
  const format = useFormat();
  const openInAgency = useOpenInAgency();
  const { agency } = useMembership();
  const now = useNow();
  const shift = useBookings().data?.find(
    (entry) => isCheckedIn(entry, now) || getNextDirection(entry, now) === 'in',
  )?.shift;
  if (!shift) return null;
  return (
    <View style={styles.banner}>
      <Banner
        icon="repeat"
        title={t('attendance.otherAgency.title', { agency: agency.name })}
        message={joinParts(shift.jobTitle, format.timeRange(shift, shift.timeZone))}
        action={{
          label: t('attendance.otherAgency.action'),
          onPress: () => openInAgency(agency.id, 'CheckIn'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
