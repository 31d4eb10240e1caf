import { z } from 'zod';
import { AUDIT_ACTIONS, AUDIT_CATEGORIES } from '../../audit';
import { date, id } from '../fields';
import type { RouteGroup } from '../route';

const entryNumber = z.coerce.number<number>().int().min(1);

const auditQuery = z.object({
  category: z.enum(AUDIT_CATEGORIES).optional(),
  /** Matches the member who acted, or whom the action concerns. */
  memberId: id('member').optional(),
  from: date.optional(),
  to: date.optional(),
  /** The `number` of a collapsed entry, to list the entries that it stands for. */
  batch: entryNumber.optional(),
  /** The `nextCursor` of the previous page. */
  cursor: entryNumber.optional(),
});
export type AuditQuery = z.infer<typeof auditQuery>;

const auditLogEntry = z.object({
  number: z.number(),
  at: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  /** Above 1 if this entry stands for all the entries of one bulk action. */
  batchSize: z.number(),
  /** Null if the server acted by itself. */
  actorName: z.string().nullable(),
  memberName: z.string().nullable(),
  shift: z.object({ eventName: z.string(), jobTitle: z.string(), date: z.string() }).nullable(),
  period: z.object({ from: z.string(), to: z.string() }).nullable(),
  venueName: z.string().nullable(),
  facts: z.record(z.string(), z.union([z.string(), z.number()])),
  reason: z.string(),
});
export type AuditLogEntry = z.infer<typeof auditLogEntry>;

export const auditRoutes = {
  'GET /audit-log': {
    summary: 'One page of the audit log, newest first, with each bulk action as one entry',
    access: 'manage',
    query: auditQuery,
    response: z.object({ entries: z.array(auditLogEntry), nextCursor: z.number().nullable() }),
  },
} satisfies RouteGroup;
