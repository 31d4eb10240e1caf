import { Refusal } from '@salver/core/api/refusal';
import { staffImportRoutes } from '@salver/core/api/routes/staffImport';
import { SECOND } from '@salver/core/rules/time';
import { handle, type Feature } from '../../platform/feature';
import { runTask } from '../../platform/workerThread';
import { applyImport } from './apply';
import { previewImport } from './plan';
import type { StaffFile, StaffUpload } from './readStaffFile';

/** Many times what the largest allowed file takes. */
const LONGEST_READ = 60 * SECOND;

function readOnThread(upload: StaffUpload): Promise<StaffFile> {
  const signal = AbortSignal.timeout(LONGEST_READ);
  return runTask<StaffUpload, StaffFile>('staffFile', upload, { signal }).catch(
    (error: unknown) => {
      throw signal.aborted ? new Refusal('unreadable_file') : error;
    },
  );
}

// Each handler leaves its first transaction, so that no connection is held while the file is read.
export const staffImport: Feature = {
  routes: handle(staffImportRoutes, {
    'POST /staff-import/preview':
      async ({ agency }, { query, body }) =>
      async ({ inAgency }) => {
        const file = await readOnThread({ ...query, bytes: body, country: agency.country });
        return inAgency(agency.id, (scope) => previewImport(scope, file));
      },
    'POST /staff-import':
      async ({ agency, member }, { query, body }) =>
      async ({ inAgency }) => {
        const file = await readOnThread({ ...query, bytes: body, country: agency.country });
        return inAgency(agency.id, (scope) =>
          applyImport(Object.assign(scope, { member }), file, query),
        );
      },
  }),
};
