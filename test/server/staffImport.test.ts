import { MEGABYTE, STAFF_FILE_LIMITS } from '@salver/core/rules/staffFile/fields';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { readStaffFile } from '@salver/server/features/staffImport/readStaffFile';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const ROWS = [
  ['Name', 'Email', 'Phone', 'Skills', 'Languages', 'Town', 'Payroll number'],
  [
    'Niccolò D’Angelo',
    'niccolo@example.com',
    3331234567,
    'waiter, bartender',
    'Italian, English',
    'Milano',
    7,
  ],
  [
    'José Muñoz',
    'jose@example.com',
    '+34 612 345 678',
    'Waiter, till (€)',
    'Spanish',
    '20900 Monza MB',
    8,
  ],
  ['Sara Šimek', 'sara@example.com', '347 123 4567', 'chef', 'Czech, English', 'Atlantis', 9],
];
const buildCsv = (rows = ROWS, delimiter = ',') => Papa.unparse(rows, { delimiter });
const buildXlsx = (sheets) => writeExcelFile(sheets).toBuffer();
const parseFile = (bytes, options) =>
  readStaffFile({ bytes: Buffer.from(bytes), country: 'IT', ...options });
const parsePeople = async (...file) =>
  (await parseFile(...file)).people.map(({ row, ...person }) => person);
const importStaff = ({ manager }, file, query) =>
  manager.call('POST /staff-import', { body: Buffer.from(file), query });
const listWorkers = async ({ manager }) =>
  (await manager.call('GET /members', { query: { role: 'worker' } })).members;

async function buildPatchedXlsx(patchXml) {
  const parts = unzipSync(await buildXlsx(ROWS));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(patchXml(strFromU8(parts[path]))) }, { level: 1 });
}

describe('reading a file', () => {
  test.each([
    ['UTF-8 with a byte-order mark', () => `\ufeff${buildCsv()}`],
    ['Windows-1252 with semicolons', () => iconv.encode(buildCsv(ROWS, ';'), 'windows-1252')],
    ['UTF-16 with tabs', () => iconv.encode(buildCsv(ROWS, '\t'), 'utf-16le', { addBOM: true })],
    [
      'a title with commas above semicolons',
      () => `Staff, May, 2027\n\n${buildCsv(ROWS, ';')}\n;;;\n`,
    ],
    ['a line that names the separator', () => `sep=|\r\n${buildCsv(ROWS, '|')}`],
    ['a workbook', () => buildXlsx(ROWS)],
    [
      'a workbook with a cover sheet',
      () =>
        buildXlsx([
          { sheet: 'Cover', data: [['Staff']] },
          { sheet: 'List', data: [[], ...ROWS] },
        ]),
    ],
    [
      'a workbook whose list follows an empty sheet, a template and clients',
      () =>
        buildXlsx([
          { sheet: 'Empty', data: [] },
          { sheet: 'Template', data: [ROWS[0]] },
          {
            sheet: 'Clients',
            data: [['Client', ...ROWS[0].slice(1), 'Emergency'], ['Hotel Roma']],
          },
          { sheet: 'List', data: ROWS },
        ]),
    ],
  ])('%s gives the same people as the clean file', async (_, buildFile) => {
    const people = await parsePeople(await buildFile());
    expect(people.map(({ name }) => name)).toEqual([
      'Niccolò D’Angelo',
      'José Muñoz',
      'Sara Šimek',
    ]);
    expect(people).toEqual(await parsePeople(buildCsv()));
  });

  test.each(['utf-8', 'windows-1252'])(
    'an accent after 100 kB of ASCII is decoded from %s',
    async (encoding) => {
      const text = `Name;Notes\n${`Ana Gil;${'available at weekends '.repeat(10)}\n`.repeat(500)}José Muñoz;`;
      const people = await parsePeople(iconv.encode(text, encoding));
      expect(people.at(-1).name).toBe('José Muñoz');
    },
  );

  describe.each(['windows-1252', 'utf-8', 'utf-16le'])('a file in %s', (encoding) => {
    test.each(['Nicolò Carrà', 'Luca Cantù', 'Ana Muñoz', 'João Silva'])(
      'keeps its only accented name, %s',
      async (name) => {
        const text = `Nome;Email\n${'Mario Bianchi;mario@example.com\n'.repeat(3)}${name};`;
        expect((await parsePeople(iconv.encode(text, encoding))).at(-1).name).toBe(name);
      },
    );
  });

  test("a file that is not Unicode is read in the code page of the agency's country", async () => {
    const bytes = iconv.encode('Name\nŁukasz Wałęsa', 'windows-1250');
    expect((await parsePeople(bytes, { country: 'PL' }))[0].name).toBe('Łukasz Wałęsa');
  });

  test.each(['macintosh', 'cp850'])('misdecoded accents from %s are reported', async (encoding) => {
    const { problems } = await parseFile(iconv.encode('Name\nNiccolò Rossi', encoding));
    expect(problems).toMatchObject([{ row: 2, key: 'row_misdecoded' }]);
  });

  test.each(['Cognome, nome;Telefono\nRossi, Mario;3331234567', 'Nominativo\nRossi, Mario'])(
    'the comma in %j is not the delimiter',
    async (text) => {
      expect(await parsePeople(text)).toMatchObject([{ name: 'Mario Rossi' }]);
    },
  );

  test('a manager can name the encoding of a file from an old Mac', async () => {
    const people = await parsePeople(iconv.encode('Name\rJosé Muñoz', 'macintosh'), {
      encoding: 'macintosh',
    });
    expect(people[0].name).toBe('José Muñoz');
  });

  test.each([
    ['empty_file', () => ''],
    ['empty_file', () => 'Name,Email\n,\n'],
    ['stray_quote', () => 'Name,Email\n"Ana,ana@example.com\nBo,bo@example.com'],
    ['old_or_locked_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['unreadable_file', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['unreadable_file', async () => (await buildXlsx(ROWS)).subarray(0, 900)],
    ['too_many_rows', () => `Name\n${'Ana Gil\n'.repeat(STAFF_FILE_LIMITS.rows + 1)}`],
    [
      'too_many_rows',
      () =>
        buildPatchedXlsx((xml) =>
          xml.replace('</sheetData>', '<row r="9000"><c r="XFD9000"><v>1</v></c></row>$&'),
        ),
    ],
    [
      'too_large_unpacked',
      () => buildPatchedXlsx((xml) => xml + ' '.repeat(STAFF_FILE_LIMITS.unpackedMb * MEGABYTE)),
    ],
  ])('a file that cannot be used is refused as %s', async (key, buildFile) => {
    await expect(parseFile(await buildFile())).rejects.toMatchObject({ key });
  });
});

describe('importing', () => {
  const previewStaff = ({ manager }, file) =>
    manager.call('POST /staff-import/preview', { body: Buffer.from(file) });

  test('the preview resolves towns, also beside a postcode and a province', async () => {
    const { people } = await previewStaff(await env.createAgency(), buildCsv());
    expect(people.map(({ homeArea }) => homeArea)).toEqual(['Milano', 'Monza', '']);
  });

  test('the preview resolves a town in any case, language or punctuation', async () => {
    const file = 'Name;Town\nAna Gil;MILANO\nBo Li;Milano.\nCy Fox;Milan\nDi Ray;milano (MI)';
    const { people } = await previewStaff(await env.createAgency(), file);
    expect(people.map(({ homeArea }) => homeArea)).toEqual(
      Array(4).fill(expect.stringMatching(/^Milano?$/)),
    );
  });

  test('the preview lists only the skills that the agency lacks', async () => {
    const agency = await env.createAgency();
    await agency.manager.call('POST /skills', { body: { name: 'Chef' } });
    expect((await previewStaff(agency, buildCsv())).newSkills).toEqual([
      'waiter',
      'bartender',
      'till (€)',
    ]);
  });

  test('the preview reports problems by row', async () => {
    const { problems } = await previewStaff(await env.createAgency(), buildCsv([...ROWS, ROWS[1]]));
    expect(problems).toEqual([
      { row: 4, key: 'row_unknown_town', facts: { value: 'Atlantis' }, skipped: false },
      { row: 5, key: 'row_repeated', facts: { row: 2 }, skipped: true },
    ]);
  });

  test('the preview creates no member', async () => {
    const agency = await env.createAgency();
    await previewStaff(agency, buildCsv());
    expect(await listWorkers(agency)).toEqual([]);
  });

  test('imported people are candidates for a shift immediately', async () => {
    const agency = await env.createAgency();
    await importStaff(agency, buildCsv(), {
      availability: 'evenings',
      maxTravelKm: 10,
      town: 'Milano',
    });
    const shift = await agency.createShift();
    const { candidates } = await agency.manager.call('GET /shifts/:shiftId/candidates', {
      params: { shiftId: shift.id },
    });
    expect(candidates.map(({ name }) => name).sort()).toEqual(['Niccolò D’Angelo', 'Sara Šimek']);
  });

  test('an imported e-mail address is unverified', async () => {
    const agency = await env.createAgency();
    await importStaff(agency, buildCsv());
    expect((await listWorkers(agency))[0]).toMatchObject({
      email: 'jose@example.com',
      emailVerified: false,
    });
  });

  test('two concurrent imports add each person once', async () => {
    const agency = await env.createAgency();
    const results = await Promise.all([
      importStaff(agency, buildCsv()),
      importStaff(agency, buildCsv()),
    ]);
    expect(results.map(({ added }) => added).sort()).toEqual([0, 3]);
  });

  test('a second import fills empty fields and keeps edited ones', async () => {
    const agency = await env.createAgency();
    await importStaff(agency, buildCsv(ROWS.map((row) => row.slice(0, 2))));
    const [jose] = await listWorkers(agency);
    const body = { name: 'Pepe M.', email: 'pepe@example.com' };
    await agency.manager.call('PATCH /members/:memberId', { params: { memberId: jose.id }, body });

    expect(await importStaff(agency, buildCsv())).toEqual({ added: 0, inTeam: 3, skipped: 0 });
    expect((await listWorkers(agency))[1]).toMatchObject({
      ...body,
      phone: '+34 612 34 56 78',
      homeArea: 'Monza',
    });
  });

  test('a file over the size limit is rejected with 413', async () => {
    const { manager } = await env.createAgency();
    const body = Buffer.alloc(STAFF_FILE_LIMITS.fileMb * MEGABYTE + 1, 'a');
    expect((await manager.request('POST /staff-import/preview', { body })).status).toBe(413);
  });

  test("the manager's choice of columns replaces the suggestion", async () => {
    const agency = await env.createAgency();
    await importStaff(agency, 'Nachname;Vorname;Handy\nGil;Ana;3331234567', {
      columns: 'lastName,firstName,phone',
    });
    expect(await listWorkers(agency)).toMatchObject([
      { name: 'Ana Gil', phone: '+39 333 123 4567' },
    ]);
  });

  test('the exported team imports into another agency as the same people', async () => {
    const [first, second] = [await env.createAgency(), await env.createAgency()];
    await importStaff(first, buildCsv([...ROWS, ['=1+1 Smith', 'smith@example.com']]));
    await first.manager.call('PUT /me/language', { body: { language: 'es' } });
    const { bytes } = await first.manager.call('GET /members/export', {
      query: { role: 'worker' },
    });
    await importStaff(second, bytes);
    const listWorkersWithoutIds = async (agency) =>
      (await listWorkers(agency)).map(({ id, ...worker }) => worker);
    expect(await listWorkersWithoutIds(second)).toHaveLength(4);
    expect(await listWorkersWithoutIds(second)).toEqual(await listWorkersWithoutIds(first));
  });
});
