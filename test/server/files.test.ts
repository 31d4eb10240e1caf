import {
  FILE_RETENTION_DAYS,
  MAX_FILES_PER_OWNER,
  MAX_UPLOAD_BYTES,
} from '@salver/core/rules/files';
import { DAY, toIso } from '@salver/core/rules/time';
import { MAX_PENDING_EXPORTS } from '@salver/server/features/documents/exportJob';
import { EXPORT_STALL_TIMEOUT } from '@salver/server/features/files/storage';
import { describe, expect, test } from 'vitest';
import { waitForExport } from '../../bench/support/downloadExport';
import { createIssuedPayslip } from '../support/documents';
import { MAY } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

// Every PDF export fails in this environment.
const env = await setUpTestEnv({ settings: { chromiumPath: '/usr/bin/false' }, quiet: true });

const PDF = Buffer.from('%PDF-1.7 original');

const uploadFile = (user, query, body = PDF) =>
  user.call('POST /files', { query: { name: 'Payslip.pdf', ...query }, body });
const requestFile = (user, fileId) => user.request('GET /files/:fileId', { params: { fileId } });
const listFileNames = async (user) => (await user.call('GET /files')).files.map(({ name }) => name);
const requestExport = (user, document, format = 'xlsx') =>
  user.request('POST /exports', { body: { document, format } });

function insertPendingFile(agency) {
  const now = toIso(env.clock.now());
  return agency.insert('files', {
    ownerId: agency.manager.id,
    name: 'Payslips.pdf',
    contentType: 'application/pdf',
    status: 'pending',
    createdAt: now,
    updatedAt: now,
  });
}

describe('ownership', () => {
  test('the owner downloads the uploaded bytes', async () => {
    const { worker, payslipId } = await createIssuedPayslip(env);
    const { id } = await uploadFile(worker, { payslipId });
    expect((await requestFile(worker, id)).body).toEqual({
      name: 'Payslip.pdf',
      contentType: 'application/pdf',
      bytes: PDF,
    });
  });

  test.each(['GET /files/:fileId', 'GET /files/:fileId/status', 'DELETE /files/:fileId'])(
    "%s answers 404 for a colleague's file",
    async (route) => {
      const { agency, worker, payslipId } = await createIssuedPayslip(env);
      const { id } = await uploadFile(worker, { payslipId });
      const colleague = await agency.createWorker();
      expect((await colleague.request(route, { params: { fileId: id } })).status).toBe(404);
    },
  );

  test("a worker's upload does not replace the manager's file of the same payslip", async () => {
    const { manager, worker, payslipId } = await createIssuedPayslip(env);
    const { id } = await uploadFile(manager, { payslipId });
    await uploadFile(worker, { payslipId }, Buffer.from('%PDF-1.7 altered'));
    expect((await requestFile(manager, id)).body.bytes).toEqual(PDF);
  });

  test("a manager is never served a worker's upload", async () => {
    const { manager, worker, payslipId } = await createIssuedPayslip(env);
    const { id } = await uploadFile(worker, { payslipId });
    expect((await requestFile(manager, id)).status).toBe(404);
  });

  test("a worker cannot upload a file for a colleague's payslip", async () => {
    const { agency, payslipId } = await createIssuedPayslip(env);
    await expect(uploadFile(await agency.createWorker(), { payslipId })).rejects.toMatchObject({
      key: 'not_found',
    });
  });

  test('a worker cannot upload a file without a payslip', async () => {
    const { worker } = await createIssuedPayslip(env);
    await expect(uploadFile(worker)).rejects.toMatchObject({ key: 'forbidden' });
  });

  test("a worker cannot export a colleague's payslip", async () => {
    const { agency, payslipId } = await createIssuedPayslip(env);
    const response = await requestExport(await agency.createWorker(), {
      kind: 'payslip',
      payslipId,
    });
    expect(response.status).toBe(404);
  });

  test.each(['payslips', 'receipts', 'payroll', 'report', 'clientStatement'])(
    'a coordinator cannot export %s',
    async (kind) => {
      const { agency, period } = await createIssuedPayslip(env);
      const client = await agency.createClient();
      const document = {
        kind,
        ...MAY,
        groupBy: 'worker',
        periodId: period.id,
        clientId: client.id,
      };
      expect((await requestExport(await agency.createCoordinator(), document)).status).toBe(403);
    },
  );

  test('a demoted manager loses access to their reports', async () => {
    const { manager } = await env.createAgency();
    const { id } = await uploadFile(manager);
    await env.db
      .updateTable('members')
      .set({ role: 'coordinator' })
      .where('id', '=', manager.id)
      .execute();
    expect((await requestFile(manager, id)).status).toBe(404);
  });
});

describe('limits', () => {
  test('an upload at the size limit is accepted', async () => {
    const { manager } = await env.createAgency();
    const { id } = await uploadFile(manager, {}, Buffer.alloc(MAX_UPLOAD_BYTES, PDF));
    expect((await requestFile(manager, id)).body.bytes.length).toBe(MAX_UPLOAD_BYTES);
  });

  test('an upload over the size limit is refused', async () => {
    const { manager } = await env.createAgency();
    await expect(
      uploadFile(manager, {}, Buffer.alloc(MAX_UPLOAD_BYTES + 1, PDF)),
    ).rejects.toMatchObject({ key: 'too_large', facts: { limitMb: 5 } });
  });

  test('an upload that is not a PDF is refused', async () => {
    const { manager } = await env.createAgency();
    await expect(uploadFile(manager, {}, Buffer.from('<html>'))).rejects.toMatchObject({
      key: 'file_not_pdf',
    });
  });

  test('a file name loses path separators and line breaks, and ends in .pdf', async () => {
    const { manager } = await env.createAgency();
    await uploadFile(manager, { name: 'a/b\r\nc.html' });
    expect(await listFileNames(manager)).toEqual(['a-b-c.html.pdf']);
  });

  test("a new file evicts the owner's oldest beyond the limit", async () => {
    const { manager } = await env.createAgency();
    const names = Array.from({ length: MAX_FILES_PER_OWNER + 1 }, (_, index) => `${index}.pdf`);
    for (const name of names) await uploadFile(manager, { name });
    expect(await listFileNames(manager)).toEqual(names.slice(1).reverse());
  });

  test('an export is refused while too many are pending', async () => {
    const { agency, manager, payslipId } = await createIssuedPayslip(env);
    for (let index = 0; index < MAX_PENDING_EXPORTS; index++) await insertPendingFile(agency);
    expect((await requestExport(manager, { kind: 'payslip', payslipId })).body.key).toBe(
      'too_many_exports',
    );
  });
});

describe('failures', () => {
  test('an export is marked failed if Chromium does not start', async () => {
    const { worker, payslipId } = await createIssuedPayslip(env);
    const { body } = await requestExport(worker, { kind: 'payslip', payslipId }, 'pdf');
    expect((await waitForExport(worker, body.fileId)).status).toBe('failed');
  });

  test('an export whose process was killed is reported as failed after the timeout', async () => {
    const agency = await env.createAgency();
    const { id } = await insertPendingFile(agency);
    env.clock.advance(EXPORT_STALL_TIMEOUT + 1);
    expect((await waitForExport(agency.manager, id)).status).toBe('failed');
  });

  test('a pending file cannot be downloaded', async () => {
    const agency = await env.createAgency();
    const { id } = await insertPendingFile(agency);
    expect((await requestFile(agency.manager, id)).body.key).toBe('file_not_ready');
  });
});

describe('deletion', () => {
  test("the retention sweep deletes every agency's expired files, and no others", async () => {
    const managers = [(await env.createAgency()).manager, (await env.createAgency()).manager];
    const expiry = env.clock.now() + FILE_RETENTION_DAYS * DAY;
    for (const manager of managers) await uploadFile(manager, { name: 'old.pdf' });
    env.clock.advance(DAY);
    await uploadFile(managers[0], { name: 'new.pdf' });
    await env.advanceClockTo(expiry);
    expect(await Promise.all(managers.map(listFileNames))).toEqual([['new.pdf'], []]);
  });

  test('erasing a member deletes the files that may name them', async () => {
    const { manager, worker, period, payslipId } = await createIssuedPayslip(env);
    await period.markPaid();
    await uploadFile(manager, { payslipId });
    await uploadFile(manager, { name: 'Report.pdf' });
    const params = { memberId: worker.id };
    await manager.call('POST /members/:memberId/deletion-request', { params });
    await manager.call('POST /members/:memberId/deletion-request/confirm', { params });
    expect(await listFileNames(manager)).toEqual([]);
  });
});
