export const MAY = { from: '2027-05-01', to: '2027-05-31' };
export const JUNE_FIRST = '2027-06-01T08:00:00Z';

/** The attendance values of the default shift after auto-close. */
export const AUTO_CLOSED = {
  checkOutAt: '2027-05-07T23:00:00Z',
  outAutomatic: true,
  flags: ['auto_closed'],
};

/** Creates a pay period, and returns the manager's API calls for it. */
export async function createPayPeriod(manager, range = MAY) {
  const { id } = await manager.call('POST /pay-periods', { body: range });
  const params = { periodId: id };
  const post = (action, body) =>
    manager.call(`POST /pay-periods/:periodId/${action}`, { params, body });
  return {
    id,
    getPayroll: () => manager.call('GET /pay-periods/:periodId', { params }),
    getStatement: (worker) =>
      manager.call('GET /pay-periods/:periodId/members/:memberId', {
        params: { ...params, memberId: worker.id },
      }),
    addAdjustment: (worker, amount, body) =>
      post('adjustments', { memberIds: [worker.id], type: 'bonus', amount, ...body }),
    generatePayslips: () => post('payslips'),
    finalize: (body = {}) => post('finalize', body),
    reopen: () => post('reopen', { reason: 'Late correction' }),
    markPaid: (body = {}) => post('paid', body),
  };
}

/** Sets the clock to 1 June 2027, and creates an agency with one worker and a Waiter at 14.00. */
export async function createPayAgency(env, { agency: agencyValues, jobTitle: titleValues } = {}) {
  env.clock.set(JUNE_FIRST);
  const agency = await env.createAgency(agencyValues);
  const { manager } = agency;
  const defaultWorker = await agency.createWorker();
  const jobTitle = await agency.createJobTitle(titleValues);

  return {
    agency,
    manager,
    worker: defaultWorker,
    jobTitle,
    /** Inserts an attendance, by default approved, for 18:00 to 23:00 on 7 May. */
    async recordWork(options = {}) {
      const { worker = defaultWorker, status = 'approved', attendance, ...shiftValues } = options;
      const shift = options.shift ?? (await agency.createShift(shiftValues));
      const row = await agency.createAttendance(shift, worker, { status, ...attendance });
      return { ...row, shift };
    },
    createPeriod: (range) => createPayPeriod(manager, range),
    listRows: (query) => manager.call('GET /timesheets', { query: { ...MAY, ...query } }),
    getTotals: (query) => manager.call('GET /timesheets/totals', { query: { ...MAY, ...query } }),
    getRow: ({ assignmentId }) =>
      manager.call('GET /timesheets/:assignmentId', { params: { assignmentId } }),
    approveRows: (rows) =>
      manager.call('POST /timesheets/approve', {
        body: { assignmentIds: rows.map((row) => row.assignmentId) },
      }),
    undoApproval: ({ assignmentId }) =>
      manager.call('POST /timesheets/undo-approval', { body: { assignmentIds: [assignmentId] } }),
    correctRow: ({ assignmentId, inAt, outAt }, changes) =>
      manager.call('PUT /timesheets/:assignmentId', {
        params: { assignmentId },
        body: { inAt, outAt, breakMin: 0, reason: 'Confirmed by the venue', ...changes },
      }),
    addRow: (shift, worker, changes) =>
      manager.call('POST /timesheets', {
        body: {
          shiftId: shift.id,
          memberId: worker.id,
          inAt: shift.startsAt,
          outAt: shift.endsAt,
          breakMin: 0,
          reason: 'Forgot to check in',
          ...changes,
        },
      }),
  };
}
