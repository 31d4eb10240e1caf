import { describe, expect, test, vi } from 'vitest';
import { generateAgency } from '../../bench/generator/agency';
import { withProcessEnv } from '../../bench/support/processEnv';
import {
  interruptWrite,
  listStoredAssignmentIds,
  POLL_OPTIONS,
  prepareCheckIns,
  sendWithFault,
  SHIFT_START,
} from './support/checkInLoad';

const getAssignmentIds = (checkIns) => checkIns.map(({ assignmentId }) => assignmentId).sort();
const withEnvAtShiftStart = (callback) => withProcessEnv(callback, { now: SHIFT_START });

describe('a process killed during check-ins', () => {
  test('has stored every check-in that it acknowledged', () =>
    withEnvAtShiftStart(async (env) => {
      const checkIns = await prepareCheckIns(env, 120);

      const results = await sendWithFault(checkIns, env.server, () => env.server.stop('SIGKILL'));

      const acknowledged = results.filter(({ status }) => status === 200);
      expect(acknowledged.length).toBeGreaterThanOrEqual(10);
      expect(await listStoredAssignmentIds(env)).toEqual(
        expect.arrayContaining(getAssignmentIds(acknowledged)),
      );
    }));

  test('causes no duplicate when every check-in is resent to another process', () =>
    withEnvAtShiftStart(async (env) => {
      const otherServer = await env.addServer();
      const checkIns = await prepareCheckIns(env, 120);
      await sendWithFault(checkIns, env.server, () => env.server.stop('SIGKILL'));

      await Promise.all(checkIns.map(({ send }) => send(otherServer)));

      expect(await listStoredAssignmentIds(env, 'punches')).toEqual(getAssignmentIds(checkIns));
      expect(await listStoredAssignmentIds(env)).toEqual(getAssignmentIds(checkIns));
    }));
});

test('a payroll run that is killed midway is rolled back, and another process can repeat it', () =>
  withProcessEnv(async (env) => {
    const otherServer = await env.addServer();
    const { manager, months } = await generateAgency(env, { seed: 1, workers: 60, months: 1 });
    const period = await manager.call('POST /pay-periods', { body: months[0] });
    const generatePayslips = (user) =>
      user.call('POST /pay-periods/:periodId/payslips', { params: { periodId: period.id } });
    const readPayroll = async () => ({
      payslips: await env.db
        .selectFrom('payslips')
        .select(['memberId', 'total'])
        .orderBy('memberId')
        .execute(),
      lineCount: (await env.db.selectFrom('payLines').select('payslipId').execute()).length,
    });
    await generatePayslips(manager);
    const expected = await readPayroll();
    await env.db.deleteFrom('payslips').execute();

    const killedRun = await interruptWrite(
      env,
      'payLines',
      () => generatePayslips(manager).catch(() => 'failed'),
      () => env.server.stop('SIGKILL'),
    );

    expect(killedRun).toBe('failed');
    expect(await readPayroll()).toEqual({ payslips: [], lineCount: 0 });
    await generatePayslips(manager.withServer(otherServer));
    expect(await readPayroll()).toEqual(expected);
  }));

test('SIGTERM lets a request in progress finish before the process exits', () =>
  withEnvAtShiftStart(async (env) => {
    const [checkIn] = await prepareCheckIns(env, 1);
    const isReady = () =>
      fetch(`${env.url}/ready`).then(
        (response) => response.ok,
        () => false,
      );
    const onExit = vi.fn();

    const status = await interruptWrite(
      env,
      'attendances',
      () => checkIn.send(env.server),
      async () => {
        void env.server.stop('SIGTERM').then(onExit);
        await expect.poll(isReady, POLL_OPTIONS).toBe(false);
      },
    );

    expect(status).toBe(200);
    await vi.waitFor(() => expect(onExit).toHaveBeenCalledWith(0), POLL_OPTIONS);
  }));
