import pg from 'pg';

export const sqlState = (error: unknown): string | undefined =>
  error instanceof pg.DatabaseError ? error.code : undefined;

/** Whether the error is the database refusing to break the named constraint. */
export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

export const isDeadlock = (error: unknown): boolean => sqlState(error)?.startsWith('40') ?? false;

/** Whether the database is down, restarting or out of connections. */
export function isOutage(error: unknown): boolean {
  const state = sqlState(error);
  if (state) return /^(08|53|57P)/.test(state);
  const { code = '', message = '' } = error as NodeJS.ErrnoException;
  return (
    /^(ECONN|EPIPE)/.test(code) ||
    /\.s\.PGSQL|Connection terminated|not queryable|timeout exceeded/.test(message)
  );
}
