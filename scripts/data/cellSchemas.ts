import * as v from 'valibot';

/** Parses the text of one cell. Each message continues the phrase `<column> "<value>" …`. */
export type CellSchema<Value> = v.GenericSchema<string, Value>;

/** A spreadsheet's number format may add a zero fraction: 90,00. */
const INTEGER = /^-?\d+([.,]0+)?$/;
const DECIMAL = /^-?\d+([.,]\d+)?$/;
const GROUPED_INTEGER = /^\d{1,3}[.,]\d{3}$/;
/** What a spreadsheet makes of 5.03 or 1.45: 05.03.2027, 2027-03-05, 5.Mar or Oca.45. */
const DATE = /^(\d+[./-]\d+[./-]\d{4}|\d{4}-\d+-\d+|\d+[ ./-]\p{L}{3}|\p{L}{3}[ ./-]\d+)$/u;
/** Matches what a wrong decoding leaves behind, such as "AladaÄŸ" or "Alada?" for "Aladağ". */
const NON_TURKISH_CHARACTER = /[^A-Za-zÇĞİÖŞÜÂÎÛçğıöşüâîû0-9 .,:;()'’"“”&+/–-]/u;

const requiredCell = v.pipe(v.string(), v.nonEmpty('must not be empty'));

export const textCell: CellSchema<string> = v.pipe(
  requiredCell,
  v.check(
    value => !NON_TURKISH_CHARACTER.test(value),
    ({ input }) =>
      `contains ${JSON.stringify(input.match(NON_TURKISH_CHARACTER)?.[0])}, which is not used in ` +
      'Turkish names; remove it, or check that the file was opened and saved as UTF-8',
  ),
);

export const booleanCell: CellSchema<boolean> = v.pipe(
  createEnumCell(['yes', 'no']),
  v.transform(value => value === 'yes'),
);

export function createPatternCell(pattern: RegExp, message: string): CellSchema<string> {
  return v.pipe(requiredCell, v.regex(pattern, message));
}

export function createEnumCell<Option extends string>(
  options: readonly Option[],
): CellSchema<Option> {
  return v.pipe(requiredCell, v.picklist(options, `must be one of ${options.join(', ')}`));
}

export function createIntegerCell(min: number, max: number): CellSchema<number> {
  return v.pipe(
    requiredCell,
    v.check(
      value => !GROUPED_INTEGER.test(value),
      'is ambiguous: its separator may mark thousands or decimals; write digits only',
    ),
    v.regex(INTEGER, 'must be an integer such as 120'),
    createNumberParser(min, max),
  );
}

/** Reads a point or a comma as the decimal separator, which is unambiguous while `max` < 1000. */
export function createDecimalCell(min: number, max: number): CellSchema<number> {
  return v.pipe(
    requiredCell,
    v.check(
      value => !DATE.test(value),
      'is a date; a spreadsheet may have converted the number, so import the column as text',
    ),
    v.regex(DECIMAL, 'must be a number such as 12.34 or 12,34'),
    createNumberParser(min, max),
  );
}

/** Reads an empty cell as `null`. */
export function allowEmpty<Value>(schema: CellSchema<Value>): CellSchema<Value | null> {
  return v.pipe(
    v.string(),
    v.transform(value => (value === '' ? null : value)),
    v.nullable(schema),
  );
}

function createNumberParser(min: number, max: number): CellSchema<number> {
  const message = `must be between ${min} and ${max}`;
  return v.pipe(
    v.string(),
    v.transform(value => Number(value.replace(',', '.'))),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
