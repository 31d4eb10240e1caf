import { Refusal } from '../api/refusal';
import { unique } from '../collections';
import type { Booking } from './checkIn';
import {
  applyPunch,
  asScheduled,
  type AttendanceRecord,
  type Punch,
  type PunchOutcome,
  type Situation,
} from './punches';

/** One assignment and its attendance. A roster is a list of these. */
export interface RosterEntry {
  assignmentId: string;
  memberId: string;
  booking: Booking;
  attendance: AttendanceRecord | null;
}

/** A worker's own punch, which has one assignment, or a roll call. */
export interface RosterPunch extends Punch {
  assignmentIds: readonly string[];
  /** Use each shift's scheduled start or end if it is earlier than `at`. */
  scheduled?: boolean;
}

/** Applies one punch to several assignments. Throws a `Refusal` if the punch is not allowed. */
export function applyGroupPunch<Target extends Situation & { memberId: string }>(
  situations: readonly Target[],
  punch: Punch,
  scheduled: boolean,
): { situation: Target; outcome: PunchOutcome }[] {
  const isCheckIn = punch.direction === 'in';
  const memberCount = unique(situations.map(({ memberId }) => memberId)).length;
  if (isCheckIn && memberCount < situations.length) throw new Refusal('two_shifts_at_once');

  // In a group, one assignment that changed must not cause the refusal of all the others.
  const ofMany = situations.length > 1;
  return situations
    .filter(({ record }) => isCheckIn || record || !ofMany)
    .map((situation) => {
      const timedPunch = scheduled ? asScheduled(punch, situation) : punch;
      return { situation, outcome: applyPunch(situation, { ...timedPunch, ofMany }) };
    });
}

/** Returns `roster` with `punch` applied. Throws a `Refusal` if the punch is not allowed. */
export function applyRosterPunch<Entry extends RosterEntry>(
  roster: readonly Entry[],
  punch: RosterPunch,
): Entry[] {
  const assignmentIds = new Set(punch.assignmentIds);
  const openByMember = new Map(
    roster.flatMap(({ assignmentId, memberId, booking, attendance }) =>
      attendance?.status === 'open'
        ? [[memberId, { assignmentId, record: attendance, endsAt: booking.endsAt }]]
        : [],
    ),
  );
  const situations = roster
    .filter(({ assignmentId }) => assignmentIds.has(assignmentId))
    .map(({ assignmentId, memberId, booking, attendance }) => {
      const open = openByMember.get(memberId);
      const elsewhere = open?.assignmentId === assignmentId ? undefined : open;
      return { assignmentId, memberId, booking, record: attendance, elsewhere };
    });

  const records = new Map<string, AttendanceRecord>();
  const results = applyGroupPunch(situations, punch, punch.scheduled ?? false);
  for (const { situation, outcome } of results) {
    records.set(situation.assignmentId, outcome.record);
    if (situation.elsewhere && outcome.elsewhere) {
      records.set(situation.elsewhere.assignmentId, outcome.elsewhere);
    }
  }
  return roster.map((entry) => {
    const attendance = records.get(entry.assignmentId);
    return attendance ? { ...entry, attendance } : entry;
  });
}

/** Predicts the server's roster after `punches`. A punch that the rules refuse is skipped. */
export function applyPendingPunches<Entry extends RosterEntry>(
  roster: readonly Entry[],
  punches: readonly RosterPunch[],
): readonly Entry[] {
  let result = roster;
  for (const punch of punches) {
    try {
      result = applyRosterPunch(result, punch);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return result;
}
