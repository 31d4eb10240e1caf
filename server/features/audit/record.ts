import type { Facts } from '@salver/core/api/refusal';
import type { AuditAction } from '@salver/core/audit';
import { chunks } from '@salver/core/collections';
import { toIso } from '@salver/core/rules/time';
import { json, ROWS_PER_INSERT } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';

/** `facts` never hold a person's name or position. Anybody's own words go in `reason`. */
export interface AuditEntry {
  action: AuditAction;
  memberId?: string;
  subjectId?: string;
  facts?: Facts;
  reason?: string;
}

/** Appends to the audit log in this transaction, in the name of whoever is acting. */
export async function recordAudit(scope: AgencyScope, entries: AuditEntry[]): Promise<void> {
  const who = { at: toIso(scope.now), actorId: scope.member?.id };
  for (const batch of chunks(entries, ROWS_PER_INSERT)) {
    const rows = batch.map(({ facts = {}, ...entry }) => ({
      ...entry,
      ...who,
      facts: json(facts),
    }));
    await scope.db.insertInto('auditLog').values(rows).execute();
  }
}
