/** What one feature tells the others, which react within the same transaction. */
export interface Announcements {
  /** Events were created or renamed, or their status changed. */
  eventsSaved: { eventIds: string[] };
  /** Shifts were created, by a person or by topping up a series. */
  shiftsAdded: { shiftIds: string[] };
  /** Shifts are about to get these times and headcounts. A reaction may refuse. */
  shiftsChanging: { shifts: { id: string; startsAt: string; endsAt: string; headcount: number }[] };
  /** Shifts were edited. `movedIds` are those whose time or venue is now another. */
  shiftsChanged: { shiftIds: string[]; movedIds: string[] };
  shiftsCancelled: { shiftIds: string[] };
  /** People were booked on these shifts, or are booked no longer. */
  crewChanged: { shiftIds: string[] };
  /** Members joined, or their role, account or active state changed. */
  membersChanged: { memberIds: string[] };
  /** Announced as well as `membersChanged`. */
  memberDeactivated: { memberId: string };
  /** The member's identity is about to be removed for good. */
  memberErasing: { memberId: string };
}
