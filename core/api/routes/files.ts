import { z } from 'zod';
import { MAX_UPLOAD_BYTES } from '../../rules/files';
import { done, download, id, requiredText, upload } from '../fields';
import type { RouteGroup } from '../route';

const fileInfo = z.object({
  id: id('file'),
  name: z.string(),
  status: z.enum(['pending', 'ready', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  createdAt: z.string(),
});
export type FileInfo = z.infer<typeof fileInfo>;

const fileParams = z.object({ fileId: id('file') });

export const fileRoutes = {
  'POST /files': {
    summary: 'Store a PDF as a new file that the caller owns',
    access: 'ownRecords',
    query: z.object({
      name: requiredText(200),
      /** The payslip that the file is a copy of. Only a manager may omit it. */
      payslipId: id('payslip').optional(),
    }),
    body: upload,
    response: z.object({ id: id('file') }),
    quiet: true,
    perMinute: 60,
    maxBytes: MAX_UPLOAD_BYTES,
  },
  'GET /files': {
    summary: "The caller's files, newest first",
    access: 'ownRecords',
    response: z.object({ files: z.array(fileInfo) }),
  },
  'GET /files/:fileId': {
    summary: 'Download a file that the caller owns',
    access: 'ownRecords',
    params: fileParams,
    response: download,
  },
  'GET /files/:fileId/status': {
    summary: 'The status and progress of a file that the caller owns',
    access: 'ownRecords',
    params: fileParams,
    response: fileInfo,
  },
  'DELETE /files/:fileId': {
    summary: 'Delete a file that the caller owns, cancelling its export if that is pending',
    access: 'ownRecords',
    params: fileParams,
    response: done,
    quiet: true,
  },
} satisfies RouteGroup;
