import type { Table } from '@salver/core/documents/table';
import type { OpenScope } from '../../../platform/scope';
import { createSheet, type ExportContext } from './section';

/** Builds the sheets for the subject's account, whose tables belong to no agency. */
export async function buildAccountSheets(
  context: ExportContext,
  shared: OpenScope['shared'],
): Promise<Table[]> {
  const { accountId } = context.subject;
  const methods = await shared
    .selectFrom('signInMethods')
    .innerJoin('accounts', 'accounts.id', 'signInMethods.accountId')
    .select(['accounts.name', 'provider', 'subject', 'email', 'signInMethods.createdAt'])
    .where('accountId', '=', accountId)
    .execute();
  const sessions = await shared
    .selectFrom('sessions')
    .select(['device', 'createdAt', 'refreshedAt'])
    .where('accountId', '=', accountId)
    .execute();
  return [
    createSheet(context, 'personalData.sheets.signInMethods', methods, [
      ['personalData.columns.provider', 'text', (row) => row.provider],
      ['personalData.name', 'text', (row) => row.name],
      ['personalData.email', 'text', (row) => row.email],
      ['personalData.columns.subject', 'text', (row) => row.subject],
      ['personalData.columns.createdAt', 'dateTime', (row) => row.createdAt],
    ]),
    createSheet(context, 'personalData.sheets.sessions', sessions, [
      ['personalData.columns.device', 'text', (row) => row.device],
      ['personalData.columns.createdAt', 'dateTime', (row) => row.createdAt],
      ['personalData.columns.lastUsedAt', 'dateTime', (row) => row.refreshedAt],
    ]),
  ];
}
