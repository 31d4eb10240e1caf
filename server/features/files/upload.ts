import { Refusal } from '@salver/core/api/refusal';
import { CONTENT_TYPES, sanitizeFileName } from '@salver/core/rules/files';
import { can } from '@salver/core/rules/permissions';
import type { MemberScope } from '../../platform/scope';
import { payslipStatement } from '../payroll/statements';
import { insertFile } from './storage';

const PDF_SIGNATURE = '%PDF-';

/** Stores `bytes` as a new file of the caller. No upload replaces a payslip or another file. */
export async function uploadFile(
  scope: MemberScope,
  { name, payslipId }: { name: string; payslipId?: string },
  bytes: Uint8Array,
): Promise<{ id: string }> {
  // `payslipStatement` throws `not_found` unless the caller may read the payslip.
  if (payslipId) await payslipStatement(scope, payslipId);
  else if (!can(scope.member, 'manage')) throw new Refusal('forbidden');

  const content = Buffer.from(bytes);
  if (content.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
    throw new Refusal('file_not_pdf');
  }
  const id = await insertFile(scope, {
    name: `${sanitizeFileName(name).replace(/\.pdf$/i, '')}.pdf`,
    contentType: CONTENT_TYPES.pdf,
    status: 'ready',
    content,
    payslipId,
  });
  return { id };
}
