import type { CrewMember, ShiftDetail } from '@salver/core/api/routes/offers';
import {
  getStaffingBlocker,
  isOnCrew,
  isInProgress,
  allowsBooking,
  unbookedSlots,
} from '@salver/core/rules/offers';
import { spanOf } from '@salver/core/rules/time';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { Menu, MenuRow, Section, ShareLink, Sheet, useAction, useConfirm } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { AssignWorkerSheet } from './AssignWorkerSheet';
import { CrewRow } from './CrewRow';
import { ReplaceSheet } from './ReplaceSheet';
import { useShiftFormat } from './useShiftFormat';

interface CrewMemberSheetProps {
  shift: ShiftDetail['shift'];
  person: CrewMember;
  onClose(): void;
}

/** The organiser's actions on one assignment. */
export function CrewMemberSheet({ shift, person, onClose }: CrewMemberSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const { openDirect } = useOpenChat();
  const now = useNow();
  const { formatTitle, formatSchedule } = useShiftFormat();
  const [nextSheet, setNextSheet] = useState<'add' | 'replace'>();
  const { assignmentId, memberId, name, phone } = person;
  const offered = person.state === 'offered';
  const booked = person.state === 'accepted';
  const removable = isOnCrew(person) && !person.checkedIn;
  const addable =
    !booked &&
    person.cause !== 'deactivated' &&
    unbookedSlots(shift) > 0 &&
    allowsBooking(getStaffingBlocker(shift, now));
  const kind = offered ? 'offer' : 'booking';

  const callWorker = useAction(() => openURL(`tel:${phone}`));
  const remove = useAction(async (following: boolean) => {
    const count = following ? person.followingCount + 1 : 1;
    const confirmed = await confirm({
      title: t(`shifts.remove.${kind}Question`, { name, count }),
      message: t('shifts.remove.message'),
      action: t(`shifts.remove.${kind}`),
      danger: true,
    });
    if (!confirmed) return;
    await send('POST /assignments/:assignmentId/remove', {
      params: { assignmentId },
      body: { following },
    });
    onClose();
  });

  if (nextSheet === 'replace')
    return <ReplaceSheet assignmentId={assignmentId} shiftId={shift.id} onClose={onClose} />;
  if (nextSheet === 'add') {
    return (
      <AssignWorkerSheet
        shift={shift}
        person={{ id: memberId, name }}
        hasOffer={offered}
        onClose={() => setNextSheet(undefined)}
        onDone={onClose}
      />
    );
  }
  return (
    <Sheet title={formatTitle(shift)} subtitle={formatSchedule(shift)} onClose={onClose}>
      <CrewRow shift={shift} person={person} now={now} />
      {offered && person.hasAccount && (
        <Section
          title={t('shifts.offerLink')}
          hint={t(person.hasEmail ? 'shifts.offerLinkHint' : 'shifts.offerLinkNoEmail')}
        >
          <ShareLink
            url={shift.url}
            message={t('shifts.shareMessage', {
              title: formatTitle(shift),
              schedule: formatSchedule(shift),
            })}
          />
        </Section>
      )}
      <Menu>
        {addable && (
          <MenuRow
            icon="user-check"
            tone="green"
            title={t(offered ? 'shifts.bookDirectly' : 'shifts.addAgain')}
            onPress={() => setNextSheet('add')}
          />
        )}
        {booked && removable && isInProgress(spanOf(shift), now) && (
          <MenuRow
            icon="repeat"
            tone="amber"
            title={t('shifts.replace')}
            hint={t('shifts.replaceRowHint')}
            onPress={() => setNextSheet('replace')}
          />
        )}
        {person.hasAccount && person.cause !== 'deactivated' && (
          <MenuRow
            icon="message-circle"
            tone="green"
            title={t('shifts.sendMessage')}
            onPress={() => openDirect(memberId)}
          />
        )}
        {phone ? (
          <MenuRow
            icon="phone"
            tone="blue"
            title={t('shifts.call')}
            hint={phone}
            onPress={callWorker.run}
          />
        ) : null}
        <MenuRow
          icon="user"
          tone="violet"
          title={t('shifts.viewProfile')}
          hint={person.hasAccount ? undefined : t('shifts.inviteFirst')}
          onPress={() => navigate('Person', { memberId })}
        />
        {removable && (
          <MenuRow
            icon="user-minus"
            danger
            title={t(`shifts.remove.${kind}`)}
            onPress={() => remove.run(false)}
          />
        )}
        {removable && person.followingCount > 0 && (
          <MenuRow
            icon="user-x"
            danger
            title={t('shifts.remove.following', { count: person.followingCount })}
            onPress={() => remove.run(true)}
          />
        )}
      </Menu>
    </Sheet>
  );
}
