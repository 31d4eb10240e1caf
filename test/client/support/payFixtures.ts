export const TIMESHEET_ROW = {
  assignmentId: 'assignment-1',
  shiftId: 'shift-1',
  memberId: 'member-2',
  memberName: 'Anna Bruni',
  eventName: 'Spring Gala',
  jobTitle: 'Waiter',
  date: '2027-05-01',
  timeZone: 'Europe/Rome',
  startsAt: '2027-05-01T16:00:00.000Z',
  endsAt: '2027-05-01T21:00:00.000Z',
  inAt: '2027-05-01T16:00:00.000Z',
  outAt: '2027-05-01T21:00:00.000Z',
  breakMin: 0,
  state: 'clean',
  issues: [],
  claim: null,
  approved: false,
  locked: false,
  late: false,
  corrected: false,
  outAutomatic: false,
  offlineRecorded: false,
};

export const buildRowDetail = (row) => ({
  checkInAt: row.inAt,
  checkOutAt: row.outAt,
  checkInPosition: null,
  venue: { id: 'venue-1', name: 'Palazzo Reale', lat: 45.46, lng: 9.19, radiusM: 200 },
  claimCause: null,
  extraPunches: [],
  overlappingRows: [],
  queryText: null,
  queryAnswer: null,
  changes: [],
  ...row,
});

export const PAY_PERIOD = {
  id: 'period-1',
  from: '2027-04-01',
  to: '2027-04-30',
  status: 'open',
  reopened: false,
  paidOn: null,
};

export const PAY_TOTALS = {
  hours: 4.25,
  overtimeHours: 0,
  gross: '51.43',
  bonuses: '0.00',
  vouchers: '0.00',
  total: '51.43',
};

export const PAY_STATEMENT = {
  ...PAY_TOTALS,
  member: { id: 'member-2', name: 'Anna Bruni', payrollNumber: '', active: true },
  period: PAY_PERIOD,
  payslipId: 'payslip-1',
  revision: 1,
  issuedAt: null,
  replaced: false,
  alreadyPaid: '0.00',
  payable: '51.43',
  paidOn: null,
  adjustments: [],
  revisions: [],
  shifts: [
    {
      ...TIMESHEET_ROW,
      ...PAY_TOTALS,
      hourlyRate: '12.10',
      rateSource: 'title',
      parts: [{ kind: 'base', hours: 4.25, rate: '12.1', amount: '51.43' }],
    },
  ],
};
