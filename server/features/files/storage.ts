import type { Download } from '@salver/core/api/fields';
import { found, Refusal } from '@salver/core/api/refusal';
import type { FileInfo } from '@salver/core/api/routes/files';
import { MAX_FILES_PER_OWNER } from '@salver/core/rules/files';
import { can } from '@salver/core/rules/permissions';
import { MINUTE, toIso } from '@salver/core/rules/time';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { DB, Files } from '../../platform/database/tables';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { holdPayroll } from '../payroll/lock';

/** A pending export with no progress for this long has failed: its process was killed. */
export const EXPORT_STALL_TIMEOUT = 5 * MINUTE;

type NewFile = Pick<Insertable<Files>, 'name' | 'contentType' | 'status' | 'content' | 'payslipId'>;

/** An owner who is not, or no longer, a manager can access only files of their own payslips. */
function selectOwnFiles({ db, member }: MemberScope): SelectQueryBuilder<DB, 'files', object> {
  const query = db.selectFrom('files').where('ownerId', '=', member.id);
  if (can(member, 'manage')) return query;
  const ownPayslipIds = db
    .selectFrom('payslips')
    .select('id')
    .where('memberId', '=', member.id)
    .where('issuedAt', 'is not', null);
  return query.where('payslipId', 'in', ownPayslipIds);
}

function selectFileInfo(scope: MemberScope): SelectQueryBuilder<DB, 'files', FileInfo> {
  const stalledBefore = toIso(scope.now - EXPORT_STALL_TIMEOUT);
  const status = sql<FileInfo['status']>`
    case when status = 'pending' and updated_at < ${stalledBefore} then 'failed' else status end`;
  return selectOwnFiles(scope).select(['id', 'name', 'progress', 'createdAt', status.as('status')]);
}

export const listFiles = (scope: MemberScope): Promise<FileInfo[]> =>
  selectFileInfo(scope).orderBy('sequenceNumber', 'desc').execute();

export const getFileInfo = async (scope: MemberScope, fileId: string): Promise<FileInfo> =>
  found(await selectFileInfo(scope).where('id', '=', fileId).executeTakeFirst());

export async function downloadFile(scope: MemberScope, fileId: string): Promise<Download> {
  const { name, contentType, content } = found(
    await selectOwnFiles(scope)
      .select(['name', 'contentType', 'content'])
      .where('id', '=', fileId)
      .where('status', '<>', 'failed')
      .executeTakeFirst(),
  );
  if (!content) throw new Refusal('file_not_ready');
  return { name, contentType, bytes: content };
}

/** Inserts a file for the caller, and deletes their oldest files beyond `MAX_FILES_PER_OWNER`. */
export async function insertFile({ db, member, now }: MemberScope, file: NewFile): Promise<string> {
  const { id } = await db
    .insertInto('files')
    .values({
      ...file,
      ownerId: member.id,
      progress: file.status === 'ready' ? 1 : 0,
      createdAt: toIso(now),
      updatedAt: toIso(now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const excessIds = db
    .selectFrom('files')
    .select('id')
    .where('ownerId', '=', member.id)
    .orderBy('sequenceNumber', 'desc')
    .offset(MAX_FILES_PER_OWNER);
  await db.deleteFrom('files').where('id', 'in', excessIds).execute();
  return id;
}

export async function deleteFile(scope: MemberScope, fileId: string): Promise<void> {
  await getFileInfo(scope, fileId);
  await scope.db.deleteFrom('files').where('id', '=', fileId).execute();
}

/** Deletes every file that `memberId` owns or may be named in: all but others' own payslips. */
export async function deleteMemberFiles(scope: AgencyScope, memberId: string): Promise<void> {
  // Waits for exports that have read the member's name to commit their file rows.
  await holdPayroll(scope);
  await scope.db
    .deleteFrom('files')
    .where((eb) =>
      eb.or([
        eb('ownerId', '=', memberId),
        eb('payslipId', 'is', null),
        eb(
          'payslipId',
          'in',
          eb.selectFrom('payslips').select('id').where('memberId', '=', memberId),
        ),
      ]),
    )
    .execute();
}
