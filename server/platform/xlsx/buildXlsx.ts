// Writes the subset of SpreadsheetML (ECMA-376) that exports need. General-purpose writers take
// several seconds for the 300,000 cells of a large payroll.
import escapeHtml from 'escape-html';
import { zipSync } from 'fflate';
import type { Workbook } from '../workbook';
import { renderStyles, SPREADSHEET_NAMESPACE } from './styles';
import { renderSharedStrings, renderWorksheet, type SharedStrings } from './worksheet';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const PACKAGE_SCHEMA = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_SCHEMA = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

interface Part {
  /** Relative to the `xl` directory. */
  path: string;
  type: 'worksheet' | 'styles' | 'sharedStrings';
  xml: string;
}

function renderRelationships(targets: { path: string; type: string }[]): string {
  const relationships = targets.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_SCHEMA}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_SCHEMA}/relationships">${relationships.join('')}</Relationships>`;
}

function renderContentTypes(parts: Part[]): string {
  const overrides = [{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_SCHEMA}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${overrides.join('')}
  </Types>`;
}

/** The worksheets must be the workbook's first relationships, in order. */
function renderWorkbook(sheets: Workbook['sheets']): string {
  const entries = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeHtml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_SCHEMA}">
    <bookViews><workbookView/></bookViews>
    <sheets>${entries.join('')}</sheets>
  </workbook>`;
}

export function buildXlsx({ sheets, currency }: Workbook): Uint8Array {
  const strings: SharedStrings = new Map();
  const worksheets = sheets.map((sheet, index): Part => ({
    path: `worksheets/sheet${index + 1}.xml`,
    type: 'worksheet',
    xml: renderWorksheet(sheet, strings),
  }));
  const parts: Part[] = [
    ...worksheets,
    { path: 'styles.xml', type: 'styles', xml: renderStyles(currency) },
    { path: 'sharedStrings.xml', type: 'sharedStrings', xml: renderSharedStrings(strings) },
  ];
  const files = [
    ['[Content_Types].xml', renderContentTypes(parts)],
    ['_rels/.rels', renderRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }])],
    ['xl/workbook.xml', renderWorkbook(sheets)],
    ['xl/_rels/workbook.xml.rels', renderRelationships(parts)],
    ...parts.map(({ path, xml }) => [`xl/${path}`, xml]),
  ];
  const entries = files.map(([path, xml]) => [path, Buffer.from(XML_DECLARATION + xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
