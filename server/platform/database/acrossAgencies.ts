import { unique } from '@salver/core/collections';
import type { Database } from './connect';

/** Finds rows in any agency, and selects nothing of them but `agencyId`. */
export type AgencyQuery = (database: Database) => { execute(): Promise<{ agencyId: string }[]> };

export interface MemberRef {
  agencyId: string;
  memberId: string;
}

/** The only queries that span agencies. They return ids and nothing else. */
export interface AcrossAgencies {
  ofAccount(accountId: string): Promise<string[]>;
  ofInviteCode(code: string): Promise<string | undefined>;
  ofFeedToken(token: string): Promise<string | undefined>;
  listErasedMembers(): Promise<MemberRef[]>;
  withWorkDue(query: AgencyQuery): Promise<string[]>;
}

export function acrossAgencies(database: Database): AcrossAgencies {
  const ids = async (query: AgencyQuery): Promise<string[]> =>
    unique((await query(database).execute()).map((row) => row.agencyId));
  const first = async (query: AgencyQuery): Promise<string | undefined> => (await ids(query))[0];
  return {
    ofAccount: (accountId) =>
      ids((db) =>
        db
          .selectFrom('members')
          .select('agencyId')
          .where('accountId', '=', accountId)
          .orderBy('createdAt'),
      ),
    ofInviteCode: (code) =>
      first((db) => db.selectFrom('invites').select('agencyId').where('code', '=', code)),
    ofFeedToken: (token) =>
      first((db) => db.selectFrom('calendarFeeds').select('agencyId').where('token', '=', token)),
    listErasedMembers: () =>
      database
        .selectFrom('members')
        .select(['agencyId', 'id as memberId'])
        .where('erasedAt', 'is not', null)
        .execute(),
    withWorkDue: ids,
  };
}
