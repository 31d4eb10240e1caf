import { found, Refusal } from '@salver/core/api/refusal';
import { unique } from '@salver/core/collections';
import { can, type Permission } from '@salver/core/rules/permissions';
import { listMembersBySession } from './membership';
import type { Runtime } from './runtime';
import type { AgencyScope, Caller, MemberScope } from './scope';

/** For one route and agency. Further calls wait, and then run together. */
const MAX_CONCURRENT_TRANSACTIONS = 4;
const MAX_BATCH_SIZE = 50;

export interface MemberInput<Input> {
  member: Caller;
  input: Input;
}

/** Handles the calls of distinct members of one agency in a single transaction. */
export type BatchHandler<Input> = (
  scope: AgencyScope,
  calls: MemberInput<Input>[],
) => Promise<void>;

export interface BatchableHandler<Input> {
  (scope: MemberScope, input: Input): Promise<void>;
  handleBatch: BatchHandler<Input>;
}

/** Creates a route handler whose concurrent calls may share a transaction. It must be idempotent. */
export function createBatchableHandler<Input>(
  handleBatch: BatchHandler<Input>,
): BatchableHandler<Input> {
  const handleOne = (scope: MemberScope, input: Input): Promise<void> =>
    handleBatch(scope, [{ member: scope.member, input }]);
  return Object.assign(handleOne, { handleBatch });
}

interface Call {
  sessionId: string;
  input: unknown;
  /** Handles the call in a transaction of its own. */
  runAlone(): Promise<unknown>;
}

interface QueuedCall extends Call {
  resolve(result?: Promise<unknown>): void;
}

export type CallBatcher = (agencyId: string, call: Call) => Promise<unknown>;

/** If anything in a batch fails, it rolls back and each call runs alone, to get its own response. */
export function createCallBatcher(
  runtime: Runtime,
  permission: Permission,
  handleBatch: BatchHandler<unknown>,
): CallBatcher {
  const queuesByAgency = new Map<string, { calls: QueuedCall[]; transactionCount: number }>();

  async function runBatch(scope: AgencyScope, calls: Call[]): Promise<void> {
    const members = await listMembersBySession(
      scope.db,
      calls.map(({ sessionId }) => sessionId),
    );
    const inputs = calls.map(({ sessionId, input }) => ({
      member: found(members.get(sessionId)),
      input,
    }));
    const memberIds = unique(inputs.map(({ member }) => member.id));
    if (memberIds.length < calls.length) throw new Error('A batch has two calls from one member');
    if (!inputs.every(({ member }) => can(member, permission))) throw new Refusal('forbidden');
    scope.touch({ organisers: true, memberIds });
    await handleBatch(scope, inputs);
  }

  async function runCalls(agencyId: string, calls: QueuedCall[]): Promise<void> {
    const [firstCall] = calls;
    if (firstCall && calls.length === 1) {
      const result = firstCall.runAlone();
      firstCall.resolve(result);
      await Promise.allSettled([result]);
      return;
    }
    try {
      await runtime.openScope().inAgency(agencyId, (scope) => runBatch(scope, calls));
      for (const call of calls) call.resolve();
    } catch {
      for (const call of calls) call.resolve(call.runAlone());
    }
  }

  async function enqueueCall(agencyId: string, call: QueuedCall): Promise<void> {
    const queue = queuesByAgency.get(agencyId) ?? { calls: [], transactionCount: 0 };
    queuesByAgency.set(agencyId, queue);
    queue.calls.push(call);
    if (queue.transactionCount >= MAX_CONCURRENT_TRANSACTIONS) return;
    queue.transactionCount += 1;
    while (queue.calls.length > 0) await runCalls(agencyId, queue.calls.splice(0, MAX_BATCH_SIZE));
    queue.transactionCount -= 1;
    if (queue.transactionCount === 0) queuesByAgency.delete(agencyId);
  }

  return (agencyId, call) =>
    new Promise((resolve) => void enqueueCall(agencyId, { ...call, resolve }));
}
