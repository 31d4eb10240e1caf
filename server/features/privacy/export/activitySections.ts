import type { Facts } from '@salver/core/api/refusal';
import type { Notice } from '@salver/core/api/routes/notices';
import type { AuditAction } from '@salver/core/audit';
import { noticeText, type NoticeText } from '@salver/core/noticeText';
import { sql } from 'kysely';
import { noticesWithNames } from '../../notices/queries';
import { inSlices } from '../../staffImport/inSlices';
import { createSheet, humanizeKey, type ExportSection } from './section';
import { selectConversationTitle } from './sentMessages';

const formatFacts = (facts: Facts): string =>
  Object.entries(facts)
    .map(([key, value]) => `${humanizeKey(key)}: ${value}`)
    .join(', ');

const notices: ExportSection = {
  tables: ['notices'],
  ownExportOnly: true,
  async buildSheet(context) {
    const records = await noticesWithNames(context.scope)
      .where('memberId', '=', context.subject.id)
      .orderBy('position')
      .execute();
    // An organiser can have tens of thousands, so translation yields to other requests.
    const rows: (Notice & NoticeText)[] = [];
    await inSlices(records, (slice) => {
      rows.push(...slice.map((notice) => ({ ...notice, ...noticeText(notice, context) })));
    });
    return createSheet(context, 'personalData.sheets.notices', rows, [
      ['personalData.columns.at', 'dateTime', (row) => row.createdAt],
      ['personalData.columns.title', 'text', (row) => row.title],
      ['documents.detail', 'text', (row) => `${row.body} ${row.detail ?? ''}`.trim()],
      ['personalData.columns.read', 'text', (row) => row.read],
    ]);
  },
};

const auditLog: ExportSection = {
  tables: ['auditLog'],
  async buildSheet(context) {
    const { scope, subject, t } = context;
    const rows = await scope.db
      .selectFrom('auditLog')
      .leftJoin('members', 'members.id', 'auditLog.actorId')
      .select(['at', 'action', 'facts', 'reason', 'members.name as actorName'])
      .where('memberId', '=', subject.id)
      .orderBy('auditLog.id')
      .execute();
    return createSheet(context, 'personalData.sheets.auditLog', rows, [
      ['personalData.columns.at', 'dateTime', (row) => row.at],
      ['documents.kind', 'text', (row) => t(`personalData.actions.${row.action as AuditAction}`)],
      ['personalData.columns.actor', 'text', (row) => row.actorName],
      ['personalData.columns.reason', 'text', (row) => row.reason],
      ['documents.detail', 'text', (row) => formatFacts(row.facts as Facts)],
    ]);
  },
};

// An organiser's actions are counted by day, since their details are other members' data.
const auditActions: ExportSection = {
  tables: ['auditLog'],
  async buildSheet(context) {
    const { scope, subject, t } = context;
    const rows = await scope.db
      .selectFrom('auditLog')
      .select([
        sql<string>`(at at time zone ${scope.agency.timeZone})::date`.as('date'),
        'action',
        sql<number>`count(*)`.as('entryCount'),
      ])
      .where('actorId', '=', subject.id)
      .groupBy(['date', 'action'])
      .orderBy('date')
      .orderBy('action')
      .execute();
    return createSheet(context, 'personalData.sheets.auditActions', rows, [
      ['documents.date', 'date', (row) => row.date],
      ['documents.kind', 'text', (row) => t(`personalData.actions.${row.action as AuditAction}`)],
      ['documents.quantity', 'number', (row) => row.entryCount],
    ]);
  },
};

const conversations: ExportSection = {
  tables: ['conversations', 'conversationMembers', 'conversationKeys'],
  ownExportOnly: true,
  async buildSheet(context) {
    const memberId = context.subject.id;
    const rows = await context.scope.db
      .selectFrom('conversationMembers')
      .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
      .select([
        selectConversationTitle(memberId).as('title'),
        sql<number>`(select count(cipher_text) from conversation_keys
          where conversation_id = conversations.id and member_id = ${memberId})`.as('keyCount'),
      ])
      .where('memberId', '=', memberId)
      .orderBy('title')
      .execute();
    return createSheet(context, 'personalData.sheets.conversations', rows, [
      ['personalData.columns.conversation', 'text', (row) => row.title],
      ['personalData.columns.keyCount', 'number', (row) => row.keyCount],
    ]);
  },
};

const messages: ExportSection = {
  tables: ['messages'],
  ownExportOnly: true,
  async buildSheet(context) {
    const memberId = context.subject.id;
    const rows = await context.scope.db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .select(['sentAt', 'cipherText', selectConversationTitle(memberId).as('title')])
      .where('senderId', '=', memberId)
      .orderBy('sentAt')
      .execute();
    return createSheet(context, 'personalData.sheets.messages', rows, [
      ['personalData.columns.at', 'dateTime', (row) => row.sentAt],
      ['personalData.columns.conversation', 'text', (row) => row.title],
      ['personalData.columns.cipherText', 'text', (row) => row.cipherText],
    ]);
  },
};

const files: ExportSection = {
  tables: ['files'],
  ownExportOnly: true,
  async buildSheet(context) {
    const rows = await context.scope.db
      .selectFrom('files')
      .select(['createdAt', 'name'])
      .where('ownerId', '=', context.subject.id)
      .orderBy('createdAt')
      .execute();
    return createSheet(context, 'personalData.sheets.files', rows, [
      ['personalData.columns.createdAt', 'dateTime', (row) => row.createdAt],
      ['personalData.columns.title', 'text', (row) => row.name],
    ]);
  },
};

export const ACTIVITY_SECTIONS = [notices, auditLog, auditActions, conversations, messages, files];
