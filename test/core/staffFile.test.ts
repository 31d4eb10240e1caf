import { convertToE164 } from '@salver/core/rules/phone';
import { emailIn, itemsIn, parsePhone } from '@salver/core/rules/staffFile/cells';
import { parseLanguages } from '@salver/core/rules/staffFile/languages';
import { createMatcher } from '@salver/core/rules/staffFile/matching';
import { readSheet } from '@salver/core/rules/staffFile/readSheet';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const parseLines = (...lines) =>
  readSheet(
    lines.map((line) => line.split('|')),
    'IT',
  );
const listProblems = ({ problems }) => problems.map(({ row, key }) => `${row} ${key}`);

describe('headings', () => {
  test.each([
    ['Name|E-mail address|Mobile no.|Skills|Languages spoken', 'name email phone skills languages'],
    ['first_name|LastName|Home town|Employee ID', 'firstName lastName town payrollNumber'],
    [
      'COGNOME|NOME|Cell.|Mansione|Comune di residenza|Matricola',
      'lastName firstName phone skills town payrollNumber',
    ],
    ['Nominativo|Recapito telefonico|Professione|Cod. dip.', 'name phone skills payrollNumber'],
    ['Cognome e nome|Comune di nascita|Codice fiscale', 'name ignore ignore'],
    [
      'Nombre|Primer apellido|Segundo apellido|Tfno. móvil|Nº de empleado',
      'firstName lastName lastName phone payrollNumber',
    ],
    [
      'Apellidos, nombre|Correo electrónico|Población|Idioma 1|Idioma 2',
      'name email town languages languages',
    ],
    [
      'N°|Full name*|Emergency contact name|Emergency phone|Phone (mobile)',
      'ignore name ignore ignore phone',
    ],
  ])('"%s" maps to the expected fields', (header, fields) => {
    expect(
      parseLines(header, 'x')
        .columns.map(({ field }) => field)
        .join(' '),
    ).toBe(fields);
  });

  test('a title, blank rows and a repeated header are skipped without renumbering rows', () => {
    const sheet = parseLines(
      'Staff phones|',
      '|',
      'Name|Phone',
      'Ana Gil|3331234567',
      '|',
      'Name|Phone',
      'Bo Li|3471234567',
    );
    expect(sheet.people.map(({ row, name }) => `${row} ${name}`)).toEqual(['4 Ana Gil', '7 Bo Li']);
    expect(sheet.problems).toEqual([]);
  });

  test('columns without a header are inferred from their values', () => {
    const { people } = parseLines(
      '3331234567|Ana Gil|ana@example.com',
      '3471234567|Bo Li|bo@example.com',
    );
    expect(people[0]).toMatchObject({
      row: 1,
      name: 'Ana Gil',
      email: 'ana@example.com',
      phone: '+393331234567',
    });
  });

  test.each([
    ['Nominativo|Contatti||Lingue', '|Telefono|Email|'],
    ['Anagrafica|||Lingue', 'Nominativo|Telefono|Email|'],
  ])('the merged header "%s" over "%s" is read as one', (upper, lower) => {
    expect(parseLines(upper, lower, 'Ana Gil|3331234567|ana@example.com|inglese')).toMatchObject({
      people: [{ phone: '+393331234567', email: 'ana@example.com', languages: ['en'] }],
      problems: [],
    });
  });

  test('long numbers are phones under "Recapito", but not under "Partita IVA"', () => {
    const { columns } = parseLines('Nome|Partita IVA|Recapito', 'Ana Gil|01234567890|3331234567');
    expect(columns.map(({ field }) => field)).toEqual(['name', 'ignore', 'phone']);
  });

  test('a column for each language is read from its ticks and levels', () => {
    const { people } = parseLines('Nome|Inglese|Francese|Tedesco|Russo', 'Ana Gil|B2|no|sì|');
    expect(people[0].languages).toEqual(['en', 'de']);
  });

  test('a column for each skill is read from its ticks', () => {
    const cells = [
      ['Nome', 'Cameriere', 'Barman'],
      ['Ana Gil', 'no', 'X'],
    ];
    const { people } = readSheet(cells, 'IT', ['name', 'skills', 'skills']);
    expect(people[0].skills).toEqual(['Barman']);
  });

  test('a sheet without a name column reports no_name_column', () => {
    const sheet = parseLines('Phone|Skills', '3331234567|waiter');
    expect([sheet.people, listProblems(sheet)]).toEqual([[], ['1 no_name_column']]);
  });
});

describe('cells', () => {
  test.each([
    '333 123 4567',
    '333/1234567',
    '333.123.4567',
    '0039 333 1234567',
    '(+39) 333-1234567',
    '393331234567',
    "'+393331234567",
    '3331234567.0',
    '3,331,234,567',
    '3.331234567E+09',
    '333 1234567 / 02 12345678',
    'cell. 333 1234567',
    '3331234567 3471234567',
    '3331234567 e 3471234567',
    '333/1234567 - 347/1234567',
  ])('the phone "%s" is +393331234567 in Italy', (cell) => {
    expect(parsePhone(cell, 'IT')).toBe('+393331234567');
  });

  test('a numeric phone cell has its leading zero or plus restored', () => {
    expect(convertToE164('212345678', 'IT')).toBe('+390212345678');
    expect(convertToE164('7911123456', 'GB')).toBe('+447911123456');
    expect(convertToE164('34612345678', 'IT')).toBe('+34612345678');
  });

  test.each(['12345', '333 123', 'ask Marta', '333 123 4567 890', '3.33123E+09', '03/05/2027'])(
    '"%s" is rejected as a phone number',
    (cell) => {
      expect(parsePhone(cell, 'IT')).toBeUndefined();
    },
  );

  test.each([
    'Ana@Example.com',
    'mailto:ana@example.com',
    'Ana Gil <ana@example.com>',
    'ana@example.com; b@example.com',
  ])('the address in "%s" is found', (cell) => expect(emailIn(cell)).toBe('ana@example.com'));

  test.each([
    ['1001.0', '1001'],
    ['1.001000e+03', '1001'],
    ['1,001E+03', '1001'],
    ['00123', '00123'],
    ['12.345', '12.345'],
    ['1.23457E+12', '1.23457E+12'],
  ])('the payroll number "%s" is stored as "%s"', (cell, expected) => {
    expect(parseLines('Name|Payroll', `Ana Gil|${cell}`).people[0].payrollNumber).toBe(expected);
  });

  test('a list is split at any separator, but not inside a word or brackets', () => {
    expect(itemsIn('Camarero/a; barman / chef (meat, fish)\nFood & beverage')).toEqual([
      'Camarero/a',
      'barman',
      'chef (meat, fish)',
      'Food & beverage',
    ]);
  });

  test.each([
    ['Italiano (madrelingua), inglese B2', 'it en'],
    ['castellano e inglés de nivel alto', 'es en'],
    ['IT/ES/EN', 'it es en'],
    ['ita eng ted', 'it en de'],
    ['Deutsch and Français', 'de fr'],
    ['ENG fluent, Română: nativo, русский A2', 'en ro ru'],
  ])('the languages "%s" are %s', (cell, codes) => {
    expect(itemsIn(cell).flatMap(parseLanguages).join(' ')).toBe(codes);
  });

  test('a name is the same together, apart, or with the surname first', () => {
    const names = [
      parseLines('Name', ' Ana\u00a0 Gil\u200b'),
      parseLines('Surname|Name', 'Gil|Ana'),
      parseLines('Name', 'Gil, Ana'),
    ];
    expect(names.map(({ people }) => people[0].name)).toEqual(['Ana Gil', 'Ana Gil', 'Ana Gil']);
  });

  test('a level that is separated from its language is not a problem', () => {
    const sheet = parseLines('Name|Languages', 'Ana Gil|inglese, B2; Deutsch - base');
    expect(sheet).toMatchObject({ people: [{ languages: ['en', 'de'] }], problems: [] });
  });

  test.each([
    'CAMERIERI||',
    'Chiamare prima di confermare||',
    'Totale|2|',
    'Dipendenti attivi||2',
    'Ultimo aggiornamento||03/05/2027',
  ])('the row "%s" is not a person', (line) => {
    const sheet = parseLines('Cognome|Nome|Telefono', 'Gil|Ana|3331234567', line);
    expect(listProblems(sheet)).toEqual(['3 row_not_a_name']);
    expect(sheet.people).toHaveLength(1);
  });

  test.each([
    ['Ana Gil', 'Luca d’Amico'],
    ['ana gil', 'luca greco'],
    ['Ana', 'Luca'],
  ])('after "%s", the name "%s" needs no details', (firstName, secondName) => {
    const { people } = parseLines('Name|Phone', `${firstName}|3331234567`, `${secondName}|`);
    expect(people.map(({ name }) => name)).toEqual([firstName, secondName]);
  });

  test('each problem is reported with its row number', () => {
    const sheet = parseLines(
      'Name|Email|Phone|Languages',
      'Ana Gil|ana@|3.33123E+09|Klingon',
      '|bo@example.com||',
      'Cy Fox|n/a|12|-',
      'Di Ray|||it|en',
      'Total|3||',
      'Printed on 3 May|||',
    );
    expect(sheet.people.map(({ name }) => name)).toEqual(['Ana Gil', 'Cy Fox']);
    expect(listProblems(sheet)).toEqual([
      '2 row_bad_email',
      '2 row_rounded_phone',
      '2 row_unknown_language',
      '3 row_without_name',
      '4 row_bad_phone',
      '5 row_too_wide',
      '6 row_not_a_name',
      '7 row_not_a_name',
    ]);
  });

  test('every row is either parsed or reported as skipped, for arbitrary cells', () => {
    const cell = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    const rows = fc.array(fc.array(cell, { maxLength: 7 }), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(rows, (body) => {
        const header = ['Name', 'Email', 'Phone', 'Skills', 'Languages', 'Town', 'Payroll'];
        const { people, problems } = readSheet(
          [header, ...body.map((row) => ['Ana', ...row])],
          'IT',
        );
        expect(people.length + problems.filter(({ skipped }) => skipped).length).toBe(body.length);
        expect(JSON.stringify(people)).not.toContain('\\u0000');
      }),
    );
  });
});

describe('identity matching', () => {
  const createIdentity = (name, overrides) => ({
    name,
    email: '',
    phone: '',
    payrollNumber: '',
    ...overrides,
  });
  function matchRows(members, rows) {
    const matcher = createMatcher();
    members.forEach(matcher.addMember);
    return rows.map((row, index) => matcher.matchRow({ ...row, row: index + 1 }));
  }
  const ana = createIdentity('Ana Gil', {
    id: 'ana',
    email: 'ana@example.com',
    phone: '+391',
    payrollNumber: '007',
  });

  test.each([
    ['her name alone, in another order and case', createIdentity('GIL ANA'), { memberId: 'ana' }],
    [
      'her address under a longer name',
      createIdentity('Ana María Gil', { email: ana.email }),
      { memberId: 'ana' },
    ],
    [
      'her payroll number without its zeros',
      createIdentity('Ana G.', { payrollNumber: '7', phone: '+392' }),
      { memberId: 'ana' },
    ],
    [
      'a namesake with another address',
      createIdentity('Ana Gil', { email: 'other@example.com' }),
      {},
    ],
    ['a sister with the same phone', createIdentity('Eva Gil', { phone: ana.phone }), {}],
    [
      'a stranger with her payroll number',
      createIdentity('Bo Li', { payrollNumber: '007' }),
      { kind: 'clash', name: 'Ana Gil' },
    ],
  ])('a row with %s gives the expected match', (_, row, expected) => {
    expect(matchRows([ana], [row])).toEqual([{ kind: 'person', ...expected }]);
  });

  const arbitraryRows = fc.array(
    fc.record({
      name: fc.constantFrom('Ana Gil', 'gil ana', 'Eva Gil', 'Bo Li'),
      email: fc.constantFrom('', 'a@example.com', 'b@example.com'),
      phone: fc.constantFrom('', '+391', '+392'),
      payrollNumber: fc.constantFrom('', '', '1', '2'),
    }),
  );
  function listNewMembers(members, rows) {
    const results = matchRows(members, rows);
    return rows
      .filter((_, index) => results[index].kind === 'person' && !results[index].memberId)
      .map((row, index) => ({ ...row, id: `member-${index}` }));
  }

  test('a second import of any file adds no member', () => {
    const property = fc.property(arbitraryRows, (rows) => {
      expect(listNewMembers(listNewMembers([], rows), rows)).toEqual([]);
    });
    fc.assert(property, { numRuns: 500 });
  });

  test('no file creates two members with one payroll number', () => {
    const property = fc.property(arbitraryRows, (rows) => {
      const numbers = listNewMembers([], rows)
        .map(({ payrollNumber }) => payrollNumber)
        .filter(Boolean);
      expect(new Set(numbers).size).toBe(numbers.length);
    });
    fc.assert(property, { numRuns: 500 });
  });
});
