import { convertToE164 } from '@salver/core/rules/phone';
import { emailIn, itemsIn, phoneIn } from '@salver/core/rules/staffFile/cells';
import { languagesIn } from '@salver/core/rules/staffFile/languages';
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
  ])('the phone "%s" is +393331234567 in Italy', (cell) => {
    expect(phoneIn(cell, 'IT')).toBe('+393331234567');
  });

  test('a numeric phone cell has its leading zero or plus restored', () => {
    expect(convertToE164('212345678', 'IT')).toBe('+390212345678');
    expect(convertToE164('7911123456', 'GB')).toBe('+447911123456');
    expect(convertToE164('34612345678', 'IT')).toBe('+34612345678');
  });

  test.each(['12345', '333 123', 'ask Marta', '333 123 4567 890', '3.33123E+09'])(
    '"%s" is rejected as a phone number',
    (cell) => {
      expect(phoneIn(cell, 'IT')).toBeUndefined();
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
  ])('the languages "%s" are %s', (cell, codes) => {
    expect(itemsIn(cell).flatMap(languagesIn).join(' ')).toBe(codes);
  });

  test('a name is the same together, apart, or with the surname first', () => {
    const names = [
      parseLines('Name', ' Ana\u00a0 Gil\u200b'),
      parseLines('Surname|Name', 'Gil|Ana'),
      parseLines('Name', 'Gil, Ana'),
    ];
    expect(names.map(({ people }) => people[0].name)).toEqual(['Ana Gil', 'Ana Gil', 'Ana Gil']);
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
    members.forEach(matcher.know);
    return rows.map((row, index) => matcher.match({ ...row, row: index + 1 }));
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
