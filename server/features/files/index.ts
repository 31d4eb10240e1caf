import { fileRoutes } from '@salver/core/api/routes/files';
import { FILE_RETENTION_DAYS } from '@salver/core/rules/files';
import { DAY, toIso, type Instant } from '@salver/core/rules/time';
import { handle, type Feature, type Sweep } from '../../platform/feature';
import { deleteFile, deleteMemberFiles, downloadFile, getFileInfo, listFiles } from './storage';
import { uploadFile } from './upload';

const getRetentionCutoff = (now: Instant): string => toIso(now - FILE_RETENTION_DAYS * DAY);

const fileRetention: Sweep = {
  name: 'file retention',
  due: (db, now) =>
    db
      .selectFrom('files')
      .select('agencyId')
      .distinct()
      .where('createdAt', '<=', getRetentionCutoff(now)),
  async run({ db, now }) {
    await db.deleteFrom('files').where('createdAt', '<=', getRetentionCutoff(now)).execute();
  },
};

export const files: Feature = {
  routes: handle(fileRoutes, {
    'POST /files': (scope, { query, body }) => uploadFile(scope, query, body),
    'GET /files': async (scope) => ({ files: await listFiles(scope) }),
    'GET /files/:fileId': (scope, { params }) => downloadFile(scope, params.fileId),
    'GET /files/:fileId/status': (scope, { params }) => getFileInfo(scope, params.fileId),
    'DELETE /files/:fileId': (scope, { params }) => deleteFile(scope, params.fileId),
  }),
  reactions: { memberErasing: (scope, { memberId }) => deleteMemberFiles(scope, memberId) },
  sweeps: [fileRetention],
};
