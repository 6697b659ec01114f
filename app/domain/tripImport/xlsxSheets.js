import Papa from 'papaparse';
import { filter as filterNodes, parse as parseXml } from 'txml/txml';

import { convertSerialDate, isSerialDateText } from './dateText';
import { assertSize } from './limits';
import { extractWorkbookParts } from './xlsxArchive';

// ECMA-376 part 1, 18.8.30: the built-in number formats that show a date.
const DATE_FORMAT_ID = /^(1[4-7]|22|2[7-9]|3[016]|5[0-8])$/;
const DAYS_FROM_1900_TO_1904 = 1462;
// A day count inherits the date format of the cells that it subtracts, and is far below this.
const MIN_SERIAL_DATE = 10_000;
const MAX_SERIAL_DATE = 2_958_465;
const MAX_ROW_NUMBER = 1_048_576;

/** Returns the { name, text } of each visible sheet. text is CSV with YYYY-MM-DD dates. */
export function readXlsxSheets(bytes) {
  const parts = extractWorkbookParts(bytes);
  const parsePart = (path) =>
    parseXml(parts.get(`xl/${path}`) ?? '', {
      decodeEntities: true,
      keepWhitespace: true,
      selfClosingTags: [],
    });

  const workbook = parsePart('workbook.xml');
  const relationships = findElements(parsePart('_rels/workbook.xml.rels'), 'Relationship');
  const date1904 = findElements(workbook, 'workbookPr')[0]?.attributes.date1904;
  const context = {
    sharedStrings: findElements(parsePart('sharedStrings.xml'), 'si').map((item) =>
      readText(item, 't'),
    ),
    isDateByStyle: listDateStyles(parsePart('styles.xml')),
    epochOffset: ['1', 'true'].includes(date1904) ? DAYS_FROM_1900_TO_1904 : 0,
  };

  const sheets = findElements(workbook, 'sheet').map((sheet) => sheet.attributes);
  if (sheets.length === 0) throw new Error('xl/workbook.xml is missing or lists no sheet');
  return sheets
    .filter(({ state = 'visible' }) => state === 'visible')
    .map((sheet) => {
      const { attributes } = relationships.find((item) => item.attributes.Id === sheet['r:id']);
      const worksheet = parsePart(attributes.Target.replace(/^\/xl\//, ''));
      return { name: sheet.name, text: convertToCsv(readRows(worksheet, context)) };
    });
}

/** Finds descendants by name, with or without a namespace prefix. */
function findElements(nodes, localName) {
  return filterNodes(nodes, (node) => node.tagName?.replace(/^\w+:/, '') === localName);
}

function readText(element, childName) {
  return findElements(element.children, childName)
    .flatMap((child) => child.children)
    .join('');
}

function listDateStyles(styles) {
  const customDateIds = findElements(styles, 'numFmt')
    .filter(({ attributes }) =>
      /[dy]/i.test(attributes.formatCode.replace(/"[^"]*"|\[[^[\]]*]|\\./g, '')),
    )
    .map(({ attributes }) => attributes.numFmtId);
  return findElements(findElements(styles, 'cellXfs'), 'xf').map(
    ({ attributes: { numFmtId } }) =>
      DATE_FORMAT_ID.test(numFmtId) || customDateIds.includes(numFmtId),
  );
}

/** Returns the rows that hold a value, each with a Map from column number to text. */
function readRows(worksheet, context) {
  return findElements(worksheet, 'row')
    .map((row, rowIndex) => {
      const cells = findElements(row.children, 'c').map((cell, cellIndex) => [
        cell.attributes.r ? parseColumnNumber(cell.attributes.r) : cellIndex + 1,
        readCell(cell, context),
      ]);
      const rowNumber = Number(row.attributes.r ?? rowIndex + 1);
      if (!(rowNumber <= MAX_ROW_NUMBER)) throw new Error(`rowNumber ${rowNumber} is out of range`);
      return { rowNumber, cells: new Map(cells.filter(([, text]) => text)) };
    })
    .filter(({ cells }) => cells.size > 0);
}

function parseColumnNumber(cellReference) {
  const letters = [...cellReference.replace(/\d/g, '')];
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function readCell(cell, { sharedStrings, isDateByStyle, epochOffset }) {
  const { t: type = 'n', s: styleIndex = 0 } = cell.attributes;
  const value = readText(cell, type === 'inlineStr' ? 't' : 'v');
  if (type === 's') return sharedStrings[value];
  const isDate =
    type === 'n' &&
    isDateByStyle[styleIndex] &&
    value >= MIN_SERIAL_DATE &&
    value <= MAX_SERIAL_DATE;
  if (isDate) return convertSerialDate(Number(value) + epochOffset);
  // parseTrips counts a day number without a date format from 1900.
  return isSerialDateText(value) ? String(Number(value) + epochOffset) : value;
}

/** Drops empty columns, and keeps empty rows so that row numbers match the sheet's. */
function convertToCsv(rows) {
  const columnNumbers = [...new Set(rows.flatMap(({ cells }) => [...cells.keys()]))];
  columnNumbers.sort((left, right) => left - right);
  assertSize(rows.length * columnNumbers.length);

  const lines = [];
  for (const { rowNumber, cells } of rows) {
    lines[rowNumber - 1] = Papa.unparse([columnNumbers.map((number) => cells.get(number))]);
  }
  return lines.join('\n');
}
