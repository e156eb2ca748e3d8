import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { compact, difference, intersection, zipObject } from 'lodash-es';
import { foldWords } from '../../src/domain/search/foldWords';
import { TableError, type TableLocation } from './TableError';

export interface CsvRow {
  location: TableLocation;
  /** Keyed by column name. */
  cells: Record<string, string>;
}

/** Returns the non-empty rows below the header, which must name exactly `columns`, in any order. */
export function parseCsv(fileName: string, bytes: Buffer, columns: string[]): CsvRow[] {
  if (!isUtf8(bytes)) {
    throw new TableError({ fileName }, 'the encoding is not UTF-8; save the file as "CSV UTF-8"');
  }
  const text = new TextDecoder().decode(bytes);
  const delimiter = getHeaderDelimiter(text, columns);
  const records = parseRecords(fileName, text, delimiter).map((values, index) => ({
    location: { fileName, rowNumber: index + 1 },
    values: values.map(normalizeCell),
  }));

  const header = records.find(({ values }) => isHeader(values, columns));
  if (!header) {
    throw new TableError(
      { fileName },
      `no header row; expected the columns ${columns.join(', ')} ` +
        'in UTF-8, separated by commas or semicolons, not tabs',
    );
  }
  const headerNames = header.values.map(normalizeColumnName);
  validateHeader(header.location, headerNames, columns);

  return records
    .slice(header.location.rowNumber)
    .filter(({ values }) => values.some(value => value !== ''))
    .map(({ location, values }) => {
      validateCellPositions(location, values, headerNames);
      return { location, cells: zipObject(headerNames, values) };
    });
}

/** Only the header shows the delimiter reliably: a comma in a data row may be a decimal comma. */
function getHeaderDelimiter(text: string, columns: string[]): string {
  const lines = text.split(/[\r\n]/).filter(line => line.includes(';'));
  return lines.some(line => isHeader(line.split(';'), columns)) ? ';' : ',';
}

function parseRecords(fileName: string, text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
    });
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = Number(error.records) + 1;
      throw new TableError({ fileName, rowNumber }, `invalid CSV: ${error.message}`);
    }
    throw error;
  }
}

function normalizeCell(value: string): string {
  return value.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Maps "CİTY_CODE" and "City Code" to "city_code". */
function normalizeColumnName(value: string): string {
  return foldWords(value).join('_');
}

/** Half of `columns` suffices, so that a header with a misspelt column is reported as such. */
function isHeader(values: string[], columns: string[]): boolean {
  return intersection(values.map(normalizeColumnName), columns).length >= columns.length / 2;
}

function validateHeader(location: TableLocation, headerNames: string[], columns: string[]): void {
  const names = compact(headerNames);
  const repeatedNames = names.filter((name, index) => names.indexOf(name) !== index);
  const reasons = [
    ...difference(columns, names).map(name => `missing column "${name}"`),
    ...difference(names, columns).map(name => `unknown column "${name}"`),
    ...repeatedNames.map(name => `duplicate column "${name}"`),
  ];
  if (reasons.length > 0) {
    throw new TableError(location, reasons.join('; '));
  }
}

function validateCellPositions(
  location: TableLocation,
  values: string[],
  headerNames: string[],
): void {
  if (values.length !== headerNames.length) {
    throw new TableError(
      location,
      `expected ${headerNames.length} cells as in the header, found ${values.length}; ` +
        'check for a missing delimiter or an unquoted one inside a value',
    );
  }
  const unnamedValue = values.find((value, index) => value !== '' && headerNames[index] === '');
  if (unnamedValue !== undefined) {
    throw new TableError(location, `"${unnamedValue}" is in a column that has no header`);
  }
}
