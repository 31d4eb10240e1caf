/** The recipients of an event. `organisers` and `everyone` are limited to the current agency. */
export interface Audience {
  everyone?: boolean;
  organisers?: boolean;
  memberIds?: readonly string[];
  sessionIds?: readonly string[];
}

export const getMemberRoom = (memberId: string): string => `member:${memberId}`;

export const getRooms = (
  { everyone, organisers, memberIds = [], sessionIds = [] }: Audience,
  agencyId?: string,
): string[] => [
  ...(everyone ? [`agency:${agencyId}`] : []),
  ...(organisers ? [`organisers:${agencyId}`] : []),
  ...memberIds.map(getMemberRoom),
  ...sessionIds.map((id) => `session:${id}`),
];
