import type { CellKind } from '@salver/core/documents/table';
import { minorDigits } from '@salver/core/rules/money';

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

/** Lower ids are reserved for built-in number formats. */
const FIRST_CUSTOM_FORMAT_ID = 164;

/** In the order of `cellXfs`, whose first entry must be the default style. */
const STYLES = [
  'number',
  'text',
  'hours',
  'money',
  'percent',
  'date',
  'dateTime',
  'leftHeader',
  'rightHeader',
] as const;
export type CellStyle = (typeof STYLES)[number];

export const getStyleIndex = (style: CellStyle): number => STYLES.indexOf(style);

function getNumberFormats(currency: string): Record<CellKind, string> {
  const digits = minorDigits(currency);
  return {
    number: 'General',
    text: '@',
    hours: '0.00',
    // A rate may have decimals beyond the minor unit, which show only where they exist.
    money: digits > 0 ? `#,##0.${'0'.repeat(digits).padEnd(4, '#')}` : '#,##0',
    percent: '0.0%',
    date: 'yyyy-mm-dd',
    dateTime: 'yyyy-mm-dd hh:mm',
  };
}

function renderCellFormat(style: CellStyle): string {
  if (style === 'leftHeader' || style === 'rightHeader') {
    const alignment = `<alignment horizontal="${style === 'leftHeader' ? 'left' : 'right'}"/>`;
    return `<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1">${alignment}</xf>`;
  }
  const formatId = FIRST_CUSTOM_FORMAT_ID + getStyleIndex(style);
  return `<xf numFmtId="${formatId}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`;
}

export function renderStyles(currency: string): string {
  const numberFormats = Object.entries(getNumberFormats(currency)).map(([kind, code]) => {
    const formatId = FIRST_CUSTOM_FORMAT_ID + getStyleIndex(kind as CellKind);
    return `<numFmt numFmtId="${formatId}" formatCode="${code}"/>`;
  });
  const font = '<sz val="11"/><name val="Calibri"/>';
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <numFmts count="${numberFormats.length}">${numberFormats.join('')}</numFmts>
    <fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${STYLES.length}">${STYLES.map(renderCellFormat).join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}
