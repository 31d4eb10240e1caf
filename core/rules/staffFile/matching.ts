import { fold } from '../../search';

/** What tells people apart. Whatever is unknown is empty. */
export interface Identity {
  name: string;
  email: string;
  phone: string;
  payrollNumber: string;
}

export interface KnownMember extends Identity {
  id: string;
  /** Their row in an earlier import, which is still theirs after they change their details. */
  importedAs?: Identity | null;
}

export type Match =
  /** Somebody new, unless `memberId` is set. */
  | { kind: 'person'; memberId?: string }
  /** An earlier row of the same file is this person. */
  | { kind: 'repeat'; row: number }
  /** The e-mail address or payroll number is that of a member with quite another name. */
  | { kind: 'clash'; name: string };

interface Entry extends Identity {
  person: { member?: KnownMember; row?: number };
}

/** Keeps a file of thousands of namesakes quick. Any shared detail still finds a person. */
const MOST_COMPARED = 100;

const normalizeIdentity = ({ name, email, phone, payrollNumber }: Identity): Identity => ({
  name: (fold(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).sort().join(' '),
  email,
  phone,
  // A spreadsheet may write 01234 as 1234, 1,234 or 1234.0.
  payrollNumber: payrollNumber.toLowerCase().replace(/^0+(?=\d)|[ .,](?=\d{3}\b)|[.,]00?$/g, ''),
});

/** From the surest sign of a person to the weakest. A family may share a phone. */
const keysOf = ({ name, email, phone, payrollNumber }: Identity): string[] =>
  [
    payrollNumber && `#${payrollNumber}`,
    email && `@${email}`,
    phone && phone + name,
    ` ${name}`,
  ].filter(Boolean);

/** `a` and `b` are normalized identities that share at least one index key. */
function isSamePerson(a: Identity, b: Identity): boolean {
  const hasEqual = (key: keyof Identity): boolean => a[key] !== '' && a[key] === b[key];
  const hasDifferent = (key: keyof Identity): boolean =>
    a[key] !== '' && b[key] !== '' && a[key] !== b[key];
  if (hasDifferent('payrollNumber'))
    return hasEqual('name') && (hasEqual('email') || hasEqual('phone'));
  return (
    hasEqual('payrollNumber') ||
    hasEqual('email') ||
    hasEqual('phone') ||
    !(hasDifferent('email') || hasDifferent('phone'))
  );
}

const shareAName = (a: Identity, b: Identity): boolean =>
  a.name.split(' ').some((word) => b.name.split(' ').includes(word));

const filledIn = (known: Identity, more: Identity): Identity => ({
  name: known.name,
  email: known.email || more.email,
  phone: known.phone || more.phone,
  payrollNumber: known.payrollNumber || more.payrollNumber,
});

/** Is told of every member first, and then says for each row of one file whether its person is known. */
export interface Matcher {
  know(member: KnownMember): void;
  match(row: Identity & { row: number }): Match;
}

export function createMatcher(): Matcher {
  const index = new Map<string, Entry[]>();
  function remember(entry: Entry): void {
    for (const key of keysOf(entry)) {
      const entries = index.get(key) ?? [];
      if (entries.length < MOST_COMPARED && !entries.includes(entry)) entries.push(entry);
      index.set(key, entries);
    }
  }

  function know(member: KnownMember): void {
    const person = { member };
    remember({ ...normalizeIdentity(member), person });
    if (member.importedAs) remember({ ...normalizeIdentity(member.importedAs), person });
  }

  function match({ row, ...written }: Identity & { row: number }): Match {
    const identity = normalizeIdentity(written);
    const entries = keysOf(identity).flatMap((key) => index.get(key) ?? []);
    const { person } = entries.find((known) => isSamePerson(known, identity)) ?? {};
    if (person?.row !== undefined) return { kind: 'repeat', row: person.row };
    if (!person?.member) {
      remember({ ...identity, person: { row } });
      return { kind: 'person' };
    }
    const theirs = entries.filter((known) => known.person === person);
    if (!theirs.some((known) => shareAName(known, identity)))
      return { kind: 'clash', name: person.member.name };
    person.row = row;
    for (const known of theirs) remember(Object.assign(known, filledIn(known, identity)));
    return { kind: 'person', memberId: person.member.id };
  }

  return { know, match };
}
