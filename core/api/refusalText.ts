import type { Format } from '../format';
import type { Translate } from '../locales/catalogue';
import type { Facts, FieldProblems, ProblemKey, Refusal, RefusalKey } from './refusal';

interface Voice {
  t: Translate<`refusals.${RefusalKey}` | `problems.${ProblemKey}`>;
  format: Format;
}

function written(facts: Facts, format: Format): Facts {
  const zone = String(facts.timeZone ?? 'UTC');
  const write = (name: string, value: string | number): string | number => {
    if (name.endsWith('Date')) return format.date(String(value));
    if (name.endsWith('At')) return format.dateTime(value, zone);
    return name.endsWith('M') ? format.distance(Number(value)) : value;
  };
  return Object.fromEntries(
    Object.entries(facts).map(([name, value]) => [name, write(name, value)]),
  );
}

export const problemText = ({ key, facts = {} }: FieldProblems[string], voice: Voice): string =>
  voice.t(`problems.${key}`, written(facts, voice.format));

export const refusalText = ({ key, facts }: Pick<Refusal, 'key' | 'facts'>, voice: Voice): string =>
  voice.t(`refusals.${key}`, written(facts, voice.format));
