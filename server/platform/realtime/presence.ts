export interface OnlineMember {
  memberId: string;
  agencyId: string;
  isOrganiser: boolean;
}

export interface PresenceChange extends OnlineMember {
  isOnline: boolean;
}

/** Tracks the members connected to each server process. A member is online if any process has them. */
export interface PresenceRegistry {
  applyChange(processId: string, change: PresenceChange): void;
  replaceMembers(processId: string, members: OnlineMember[]): void;
  listByProcess(processId: string): OnlineMember[];
  listByAgency(agencyId: string): OnlineMember[];
  /** Returns the current state of each member who connected or disconnected since the last call. */
  drainChanges(): PresenceChange[];
}

export function createPresenceRegistry(): PresenceRegistry {
  const membersByProcess = new Map<string, Map<string, OnlineMember>>();
  const changedMembers = new Map<string, OnlineMember>();

  const isMemberOnline = (memberId: string): boolean =>
    [...membersByProcess.values()].some((members) => members.has(memberId));
  const listByProcess = (processId: string): OnlineMember[] => [
    ...(membersByProcess.get(processId)?.values() ?? []),
  ];

  function applyChange(processId: string, { isOnline, ...member }: PresenceChange): void {
    changedMembers.set(member.memberId, member);
    const members = membersByProcess.get(processId) ?? new Map<string, OnlineMember>();
    if (isOnline) members.set(member.memberId, member);
    else members.delete(member.memberId);
    if (members.size > 0) membersByProcess.set(processId, members);
    else membersByProcess.delete(processId);
  }

  return {
    applyChange,
    listByProcess,
    replaceMembers(processId, members) {
      for (const member of listByProcess(processId)) {
        applyChange(processId, { ...member, isOnline: false });
      }
      for (const member of members) applyChange(processId, { ...member, isOnline: true });
    },
    listByAgency: (agencyId) =>
      [...membersByProcess.keys()]
        .flatMap(listByProcess)
        .filter((member) => member.agencyId === agencyId),
    drainChanges() {
      const members = [...changedMembers.values()];
      changedMembers.clear();
      return members.map((member) => ({ ...member, isOnline: isMemberOnline(member.memberId) }));
    },
  };
}
