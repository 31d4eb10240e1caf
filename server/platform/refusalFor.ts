import { Refusal, type RefusalBody } from '@salver/core/api/refusal';
import { problemText, refusalText } from '@salver/core/api/refusalText';
import { voiceFor } from '@salver/core/locales/voice';
import type { FastifyBaseLogger } from 'fastify';
import { isDeadlock, isOutage, sqlState, violates } from './database/errors';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** What a caller is told of any error. Whatever is the server's own fault is logged. */
export function refusalFor(err: unknown, log: FastifyBaseLogger): Refusal {
  if (err instanceof Refusal) return err;
  // Foreign keys include the agency, so another agency's id is one that does not exist.
  if (sqlState(err) === FOREIGN_KEY_VIOLATION) return new Refusal('not_found');
  if (sqlState(err) === UNIQUE_VIOLATION) return new Refusal('already_exists');
  if (violates(err, 'pay_is_locked')) return new Refusal('period_locked');
  log.error({ err }, 'Request failed');
  return new Refusal(isOutage(err) || isDeadlock(err) ? 'unavailable' : 'server_error');
}

export function refusalBody(refusal: Refusal): RefusalBody {
  const english = voiceFor('en');
  const { key, facts, fields } = refusal;
  const causes = Object.entries(fields).map(
    ([path, problem]) => `${path}: ${problemText(problem, english)}`,
  );
  return { key, facts, fields, message: [refusalText(refusal, english), ...causes].join(' ') };
}
