/** Whose sockets something is for. `organisers` and `everyone` are those of the current agency. */
export interface Audience {
  everyone?: boolean;
  organisers?: boolean;
  memberIds?: readonly string[];
  sessionIds?: readonly string[];
}

export const roomsOf = (
  { everyone, organisers, memberIds = [], sessionIds = [] }: Audience,
  agencyId?: string,
): string[] => [
  ...(everyone ? [`agency:${agencyId}`] : []),
  ...(organisers ? [`organisers:${agencyId}`] : []),
  ...memberIds.map((id) => `member:${id}`),
  ...sessionIds.map((id) => `session:${id}`),
];
