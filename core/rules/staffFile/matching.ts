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

interface Entry {
  identity: Identity;
  person: { member?: KnownMember; row?: number };
}

/** Bounds the comparisons between equal names. A person is still found by their other keys. */
const MAX_ENTRIES_PER_KEY = 100;

const normalizeIdentity = ({ name, email, phone, payrollNumber }: Identity): Identity => ({
  name: (fold(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).sort().join(' '),
  email,
  phone,
  // A spreadsheet may write 01234 as 1234, 1,234 or 1234.0.
  payrollNumber: payrollNumber.toLowerCase().replace(/^0+(?=\d)|[ .,](?=\d{3}\b)|[.,]00?$/g, ''),
});

/** In descending order of reliability. The phone key includes the name, as relatives share phones. */
const getIndexKeys = ({ name, email, phone, payrollNumber }: Identity): string[] =>
  [
    payrollNumber && `#${payrollNumber}`,
    email && `@${email}`,
    phone && phone + name,
    ` ${name}`,
  ].filter(Boolean);

const isEqual = (a: string, b: string): boolean => a !== '' && a === b;
const isDifferent = (a: string, b: string): boolean => a !== '' && b !== '' && a !== b;

/** `a` and `b` are normalized identities that share at least one index key. */
function isSamePerson(a: Identity, b: Identity): boolean {
  const sharesContact = isEqual(a.email, b.email) || isEqual(a.phone, b.phone);
  if (isDifferent(a.payrollNumber, b.payrollNumber))
    return sharesContact && isEqual(a.name, b.name);
  if (sharesContact || isEqual(a.payrollNumber, b.payrollNumber)) return true;
  return !isDifferent(a.email, b.email) && !isDifferent(a.phone, b.phone);
}

const sharesNameWord = (a: Identity, b: Identity): boolean =>
  a.name.split(' ').some((word) => b.name.split(' ').includes(word));

function fillEmptyFields(target: Identity, source: Identity): void {
  target.email ||= source.email;
  target.phone ||= source.phone;
  target.payrollNumber ||= source.payrollNumber;
}

/** Matches the rows of one file. Call `addMember` for every member before the first `matchRow`. */
export interface Matcher {
  addMember(member: KnownMember): void;
  matchRow(row: Identity & { row: number }): Match;
}

export function createMatcher(): Matcher {
  const entriesByKey = new Map<string, Entry[]>();

  function addEntry(entry: Entry): void {
    for (const key of getIndexKeys(entry.identity)) {
      const entries = entriesByKey.get(key) ?? [];
      if (entries.length < MAX_ENTRIES_PER_KEY && !entries.includes(entry)) entries.push(entry);
      entriesByKey.set(key, entries);
    }
  }

  function findPerson(identity: Identity): Entry['person'] | undefined {
    for (const key of getIndexKeys(identity)) {
      const match = entriesByKey.get(key)?.find((entry) => isSamePerson(entry.identity, identity));
      if (match) return match.person;
    }
    return undefined;
  }

  function addMember(member: KnownMember): void {
    const person = { member };
    addEntry({ identity: normalizeIdentity(member), person });
    if (member.importedAs) addEntry({ identity: normalizeIdentity(member.importedAs), person });
  }

  function matchRow(staffRow: Identity & { row: number }): Match {
    const identity = normalizeIdentity(staffRow);
    const person = findPerson(identity);
    if (person?.row !== undefined) return { kind: 'repeat', row: person.row };
    if (!person?.member) {
      addEntry({ identity, person: { row: staffRow.row } });
      return { kind: 'person' };
    }
    const memberEntries = getIndexKeys(identity).flatMap(
      (key) => entriesByKey.get(key)?.filter((entry) => entry.person === person) ?? [],
    );
    if (!memberEntries.some((entry) => sharesNameWord(entry.identity, identity))) {
      return { kind: 'clash', name: person.member.name };
    }
    person.row = staffRow.row;
    for (const entry of new Set(memberEntries)) {
      fillEmptyFields(entry.identity, identity);
      addEntry(entry);
    }
    return { kind: 'person', memberId: person.member.id };
  }

  return { addMember, matchRow };
}
