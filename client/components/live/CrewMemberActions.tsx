import { isCheckInOpen } from '@salver/core/rules/checkIn';
import { DIRECTIONS } from '@salver/core/rules/punches';
import {
  canIncludeInRollCall,
  isAwaitingCheckIn,
  isUpcoming,
} from '@salver/core/rules/punchOptions';
import { toInstant, type Instant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Menu, MenuRow, useAction, useConfirm } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { getPresence, type LiveEntry } from './liveRoster';
import { useRollCall, type RollCallMode } from './useRollCall';

/** Lists the punches that an organiser can make for `entry`, with the time that each records. */
function listPunchOptions(entry: LiveEntry, now: Instant): { mode: RollCallMode; at: Instant }[] {
  const { shift, attendance } = entry;
  return DIRECTIONS.flatMap((direction) => {
    const scheduledAt = toInstant(direction === 'in' ? shift.startsAt : shift.endsAt);
    const options = [{ mode: { direction, scheduled: false }, at: now }];
    if (scheduledAt < now) options.push({ mode: { direction, scheduled: true }, at: scheduledAt });
    return options;
  }).filter(
    ({ mode }) => attendance?.claim !== 'pending' && canIncludeInRollCall(entry, mode, now),
  );
}

interface CrewMemberActionsProps {
  entry: LiveEntry;
  roster: readonly LiveEntry[];
  onOverride(): void;
  onReplace(): void;
  onDone(): void;
}

/** The actions that change a worker's attendance or booking. */
export function CrewMemberActions({
  entry,
  roster,
  onOverride,
  onReplace,
  onDone,
}: CrewMemberActionsProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const confirm = useConfirm();
  const now = useNow();
  const rollCall = useRollCall(roster, onDone);
  const { assignmentId, name, shift, radiusOverridden } = entry;
  const { timeZone } = entry.event.venue;
  const params = { assignmentId };
  const canOverride =
    isAwaitingCheckIn(entry) && (isUpcoming(entry, now) || isCheckInOpen(shift, now));

  const restoreRadius = useAction(() =>
    send('DELETE /assignments/:assignmentId/radius-override', { params }),
  );

  async function recordPunch(mode: RollCallMode, time: string): Promise<void> {
    const question = {
      title: t('live.confirmCheckOut', { name, time }),
      action: t('attendance.checkOut'),
    };
    if (mode.direction === 'in' || (await confirm(question))) await rollCall.run([entry], mode);
  }

  return (
    <Menu>
      {listPunchOptions(entry, now).map(({ mode, at }) => {
        const key = `live.punch.${mode.direction}.${mode.scheduled ? 'scheduled' : 'now'}` as const;
        const time = format.time(at, timeZone);
        return (
          <MenuRow
            key={key}
            title={t(key)}
            hint={t('live.punch.hint', { time })}
            icon={mode.scheduled ? 'clock' : `log-${mode.direction}`}
            tone={mode.direction === 'in' ? 'green' : 'red'}
            onPress={() => recordPunch(mode, time)}
          />
        );
      })}
      {canOverride && !radiusOverridden && (
        <MenuRow
          title={t('live.override.title')}
          hint={t('live.override.hint')}
          icon="unlock"
          tone="blue"
          onPress={onOverride}
        />
      )}
      {canOverride && radiusOverridden && (
        <MenuRow
          title={t('live.override.restore')}
          hint={t('live.override.on')}
          icon="lock"
          tone="blue"
          onPress={restoreRadius.run}
        />
      )}
      {isAwaitingCheckIn(entry) && getPresence(entry, now) === 'not_arrived' && (
        <MenuRow
          title={t('shifts.replace')}
          hint={t('live.replaceHint')}
          icon="repeat"
          tone="amber"
          onPress={onReplace}
        />
      )}
    </Menu>
  );
}
