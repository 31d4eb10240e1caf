import { Refusal } from '@salver/core/api/refusal';
import { staffImportRoutes } from '@salver/core/api/routes/staffImport';
import { SECOND } from '@salver/core/rules/time';
import pLimit from 'p-limit';
import { handle, type Feature } from '../../platform/feature';
import { runTask } from '../../platform/workerThread';
import { townsByCountry } from '../places/gazetteer';
import { applyImport } from './apply';
import { previewImport } from './plan';
import type { StaffFile, StaffUpload } from './readStaffFile';

/** Many times the parse time of the largest allowed file. */
const PARSE_TIMEOUT = 60 * SECOND;
/** The file is parsed again for each change to its column mapping, so the thread is reused. */
const PARSER_IDLE_TIMEOUT = 60 * SECOND;
const MAX_CONCURRENT_PARSES = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_PARSES);

/** Parses `upload` on a worker thread, while this thread loads the towns on their first use. */
async function parseUpload(upload: StaffUpload): Promise<StaffFile> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT);
  const options = { signal, idleTimeoutMs: PARSER_IDLE_TIMEOUT };
  try {
    const [file] = await Promise.all([
      limitConcurrency(() => runTask<StaffUpload, StaffFile>('staffFile', upload, options)),
      townsByCountry(),
    ]);
    return file;
  } catch (error) {
    throw signal.aborted ? new Refusal('unreadable_file') : error;
  }
}

// Each handler leaves its first transaction, so that no connection is held while the file is read.
export const staffImport: Feature = {
  routes: handle(staffImportRoutes, {
    'POST /staff-import/preview':
      async ({ agency }, { query, body }) =>
      async ({ inAgency }) => {
        const file = await parseUpload({ ...query, bytes: body, country: agency.country });
        return inAgency(agency.id, (scope) => previewImport(scope, file));
      },
    'POST /staff-import':
      async ({ agency, member }, { query, body }) =>
      async ({ inAgency }) => {
        const file = await parseUpload({ ...query, bytes: body, country: agency.country });
        return inAgency(agency.id, (scope) =>
          applyImport(Object.assign(scope, { member }), file, query),
        );
      },
  }),
};
