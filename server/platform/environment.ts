import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Settings that the server cannot start with. Each line names one and says what it needs. */
export class SettingsError extends Error {
  readonly problems: string[];

  constructor(problems: string[]) {
    super(['These settings need attention (see .env.example):', ...problems].join('\n  '));
    this.problems = problems;
  }
}

/** Reads environment variables, of which an empty one counts as unset. */
export function readEnvironment<Shape extends Record<string, z.ZodType>>(
  environment: Environment,
  shape: Shape,
): z.output<z.ZodObject<Shape>> {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  throw new SettingsError(
    [...names].map(
      (name) =>
        `${name} is ${name in given ? 'not valid' : 'missing'}: ${shape[name]?.description}`,
    ),
  );
}

/** Runs every reader, so that one start names all that is wrong. */
export function readAll<Values>(readers: { [Key in keyof Values]: () => Values[Key] }): Values {
  const values: Partial<Values> = {};
  const problems: string[] = [];
  for (const key of Object.keys(readers) as (keyof Values)[]) {
    try {
      values[key] = readers[key]();
    } catch (error) {
      if (!(error instanceof SettingsError)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new SettingsError(problems);
  return values as Values;
}
