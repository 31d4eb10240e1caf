import { useState, type ReactNode } from 'react';
import { AttendanceSummary } from '@/components/attendance/AttendanceSummary';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { ReplaceSheet } from '@/components/shifts/ReplaceSheet';
import { RowSheet } from '@/components/timesheets/RowSheet';
import {
  Badge,
  Button,
  IconButton,
  joinParts,
  Menu,
  MenuRow,
  Row,
  Sheet,
  space,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { CallButton } from './CallButton';
import { CrewMemberActions } from './CrewMemberActions';
import { getPresence, PRESENCE_TONES, type LiveEntry } from './liveRoster';
import { useGetPosition } from './PositionsContext';
import { RadiusOverrideSheet } from './RadiusOverrideSheet';
import { usePositionText } from './usePositionText';

interface CrewMemberSheetProps {
  entry: LiveEntry;
  roster: readonly LiveEntry[];
  onShowOnMap(): void;
  onClose(): void;
}

export function CrewMemberSheet({
  entry,
  roster,
  onShowOnMap,
  onClose,
}: CrewMemberSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const { openDirect } = useOpenChat();
  const formatPosition = usePositionText();
  const position = useGetPosition()(entry);
  const presence = getPresence(entry, useNow());
  const [step, setStep] = useState<'details' | 'override' | 'replace' | 'claim'>('details');
  const { assignmentId, memberId, name, phone, attendance, shift, event } = entry;

  if (step === 'override') {
    return <RadiusOverrideSheet assignmentId={assignmentId} name={name} onClose={onClose} />;
  }
  if (step === 'replace') {
    return <ReplaceSheet assignmentId={assignmentId} shiftId={shift.id} onClose={onClose} />;
  }
  if (step === 'claim') return <RowSheet assignmentId={assignmentId} onClose={onClose} />;

  return (
    <Sheet
      title={name}
      subtitle={joinParts(shift.jobTitle, format.timeRange(shift, event.venue.timeZone))}
      onClose={onClose}
    >
      <Row>
        <Stack gap={space.xs} grow>
          <Badge label={t(`live.presence.${presence}`)} tone={PRESENCE_TONES[presence]} />
          {phone ? (
            <Text tone="soft" selectable tabular>
              {phone}
            </Text>
          ) : null}
        </Stack>
        <IconButton
          icon="message-circle"
          tone="blue"
          label={t('live.message', { name })}
          onPress={() => openDirect(memberId)}
        />
        <CallButton name={name} phone={phone} />
      </Row>
      <AttendanceSummary entry={entry} />
      {attendance?.claim === 'pending' && (
        <Button label={t('live.reviewClaim')} icon="flag" onPress={() => setStep('claim')} />
      )}
      <CrewMemberActions
        entry={entry}
        roster={roster}
        onOverride={() => setStep('override')}
        onReplace={() => setStep('replace')}
        onDone={onClose}
      />
      <Menu>
        {position && (
          <MenuRow
            title={t('live.showOnMap')}
            hint={formatPosition(position)}
            icon="map-pin"
            tone="violet"
            onPress={onShowOnMap}
          />
        )}
        <MenuRow
          title={t('live.openShift')}
          icon="calendar"
          tone="neutral"
          onPress={() => navigate('Shift', { shiftId: shift.id })}
        />
      </Menu>
    </Sheet>
  );
}
