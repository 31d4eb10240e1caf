import type { ReviewFlag } from '@salver/core/rules/attendanceFlags';
import { sql } from 'kysely';
import { isPublishedShift } from '../../calendar/shiftSummaries';
import {
  createSheet,
  formatPosition,
  type ExportColumn,
  type ExportContext,
  type ExportSection,
} from './section';

/** Selects the subject's assignments in time order, with the columns of `SHIFT_COLUMNS`. */
const selectAssignments = ({ scope, subject }: ExportContext) =>
  scope.db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select(['events.name as eventName', 'venues.timeZone'])
    .where('assignments.memberId', '=', subject.id)
    .orderBy('assignments.startsAt');

const SHIFT_COLUMNS: ExportColumn<{ eventName: string; timeZone: string }>[] = [
  ['documents.event', 'text', (row) => row.eventName],
  ['personalData.columns.timeZone', 'text', (row) => row.timeZone],
];

const assignments: ExportSection = {
  tables: ['assignments'],
  async buildSheet(context) {
    const { t } = context;
    const rows = await selectAssignments(context)
      .innerJoin('jobTitles', 'jobTitles.id', 'shifts.jobTitleId')
      .selectAll('assignments')
      .select(['venues.name as venueName', 'jobTitles.name as jobTitle'])
      .execute();
    return createSheet(context, 'personalData.sheets.assignments', rows, [
      ...SHIFT_COLUMNS,
      ['personalData.columns.venue', 'text', (row) => row.venueName],
      ['documents.jobTitle', 'text', (row) => row.jobTitle],
      ['personalData.columns.from', 'dateTime', (row) => row.startsAt],
      ['personalData.columns.to', 'dateTime', (row) => row.endsAt],
      ['personalData.state', 'text', (row) => t(`personalData.assignmentStates.${row.state}`)],
      ['personalData.columns.score', 'number', (row) => row.score],
      ['personalData.columns.offeredAt', 'dateTime', (row) => row.offeredAt],
      ['personalData.columns.respondedAt', 'dateTime', (row) => row.respondedAt],
      ['personalData.columns.confirmedAt', 'dateTime', (row) => row.confirmedAt],
      ['personalData.columns.noShow', 'text', (row) => row.noShow],
      [
        'personalData.columns.reason',
        'text',
        (row) => row.cause && t(`personalData.releaseCauses.${row.cause}`),
      ],
      ['personalData.columns.withdrawalReason', 'text', (row) => row.withdrawalReason],
      ['personalData.columns.radiusOverride', 'text', (row) => row.radiusOverride],
    ]);
  },
};

const attendances: ExportSection = {
  tables: ['attendances'],
  async buildSheet(context) {
    const { t } = context;
    const rows = await selectAssignments(context)
      .innerJoin('attendances', 'attendances.assignmentId', 'assignments.id')
      .selectAll('attendances')
      .select('shifts.unpaidBreakMin as shiftBreakMin')
      .execute();
    const formatFlags = (flags: string[]): string =>
      flags.map((flag) => t(`personalData.flags.${flag as ReviewFlag}`)).join(', ');
    return createSheet(context, 'personalData.sheets.attendances', rows, [
      ...SHIFT_COLUMNS,
      ['documents.checkIn', 'dateTime', (row) => row.checkInAt],
      ['documents.checkOut', 'dateTime', (row) => row.checkOutAt],
      ['personalData.columns.breakMin', 'number', (row) => row.unpaidBreakMin ?? row.shiftBreakMin],
      ['personalData.state', 'text', (row) => t(`personalData.attendanceStatuses.${row.status}`)],
      ['personalData.columns.late', 'text', (row) => row.late],
      ['personalData.columns.offline', 'text', (row) => row.offlineRecorded],
      [
        'personalData.columns.inPosition',
        'text',
        (row) => formatPosition(row.checkInLat, row.checkInLng),
      ],
      [
        'personalData.columns.outPosition',
        'text',
        (row) => formatPosition(row.checkOutLat, row.checkOutLng),
      ],
      ['personalData.columns.flags', 'text', (row) => formatFlags(row.flags)],
      [
        'personalData.columns.claim',
        'text',
        (row) => row.claim && t(`personalData.claimStates.${row.claim}`),
      ],
      ['personalData.columns.correctedInAt', 'dateTime', (row) => row.correctedInAt],
      ['personalData.columns.correctedOutAt', 'dateTime', (row) => row.correctedOutAt],
      ['personalData.columns.reason', 'text', (row) => row.correctionReason],
      ['personalData.columns.query', 'text', (row) => row.queryText],
      ['personalData.columns.answer', 'text', (row) => row.queryAnswer],
      ['personalData.columns.approvedAt', 'dateTime', (row) => row.approvedAt],
    ]);
  },
};

const punches: ExportSection = {
  tables: ['punches'],
  async buildSheet(context) {
    const { t } = context;
    const rows = await selectAssignments(context)
      .innerJoin('punches', 'punches.assignmentId', 'assignments.id')
      .innerJoin('members', 'members.id', 'punches.recordedBy')
      .selectAll('punches')
      .select('members.name as actorName')
      .orderBy('punches.at')
      .execute();
    return createSheet(context, 'personalData.sheets.punches', rows, [
      ...SHIFT_COLUMNS,
      [
        'documents.kind',
        'text',
        (row) => t(row.direction === 'in' ? 'documents.checkIn' : 'documents.checkOut'),
      ],
      ['personalData.columns.at', 'dateTime', (row) => row.at],
      ['personalData.columns.receivedAt', 'dateTime', (row) => row.receivedAt],
      ['personalData.columns.position', 'text', (row) => formatPosition(row.lat, row.lng)],
      ['personalData.columns.actor', 'text', (row) => row.actorName],
    ]);
  },
};

const pings: ExportSection = {
  tables: ['locationPings'],
  ownExportOnly: true,
  async buildSheet(context) {
    const rows = await selectAssignments(context)
      .innerJoin('attendances', 'attendances.assignmentId', 'assignments.id')
      .innerJoin('locationPings', 'locationPings.attendanceId', 'attendances.id')
      .selectAll('locationPings')
      .orderBy('locationPings.at')
      .execute();
    return createSheet(context, 'personalData.sheets.pings', rows, [
      ...SHIFT_COLUMNS,
      ['personalData.columns.at', 'dateTime', (row) => row.at],
      ['personalData.columns.position', 'text', (row) => formatPosition(row.lat, row.lng)],
      ['personalData.columns.accuracyM', 'number', (row) => row.accuracyM],
    ]);
  },
};

const events: ExportSection = {
  tables: ['events'],
  async buildSheet(context) {
    const { scope, subject } = context;
    const rows = await scope.db
      .selectFrom('events')
      .select(['name', 'createdAt'])
      .where('createdBy', '=', subject.id)
      .orderBy('createdAt')
      .execute();
    return createSheet(context, 'personalData.sheets.events', rows, [
      ['personalData.columns.createdAt', 'dateTime', (row) => row.createdAt],
      ['documents.event', 'text', (row) => row.name],
    ]);
  },
};

const plans: ExportSection = {
  tables: ['plans'],
  async buildSheet(context) {
    const { scope, subject } = context;
    const rows = await scope.db
      .selectFrom('shifts')
      .innerJoin('events', 'events.id', 'shifts.eventId')
      .innerJoin('venues', 'venues.id', 'events.venueId')
      .select(['events.name as eventName', 'venues.timeZone', 'startsAt', 'endsAt'])
      .where(isPublishedShift)
      .where(
        sql<boolean>`shifts.id in (
          select (entry ->> 'shiftId')::uuid from plans, jsonb_array_elements(entries) as entry
          where entry -> 'memberIds' ? ${subject.id})`,
      )
      .orderBy('startsAt')
      .execute();
    return createSheet(context, 'personalData.sheets.plans', rows, [
      ...SHIFT_COLUMNS,
      ['personalData.columns.from', 'dateTime', (row) => row.startsAt],
      ['personalData.columns.to', 'dateTime', (row) => row.endsAt],
    ]);
  },
};

export const WORK_SECTIONS = [assignments, attendances, punches, pings, plans, events];
