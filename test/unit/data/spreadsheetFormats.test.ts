import { TABLE_FILE_NAMES } from '../../../scripts/data/readTables';
import { miniDataset } from '../../support/miniDataset';
import { Workspace } from './workspace';

type Transform = (text: string) => string;

let workspace: Workspace;
beforeEach(() => {
  workspace = new Workspace();
});
afterEach(() => workspace.removeFiles());

function convertToTurkishSeparators(text: string) {
  return text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2');
}

function reverseDataRows(text: string) {
  const [header, ...rows] = text.split('\n');
  return [header, ...rows.reverse()].join('\n');
}

describe('equivalent formats', () => {
  it.each<[string, Transform]>([
    ['semicolons', text => text.replaceAll(',', ';')],
    ['semicolons and decimal commas', convertToTurkishSeparators],
    ['quoted decimal commas', text => text.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
    ['every value quoted', text => convertToTurkishSeparators(text).replace(/[^;\n]+/g, '"$&"')],
    ['a BOM', text => `\ufeff${text}`],
    ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', text => text.replace('\n', '\r\n')],
    ['empty rows', text => text.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', text => `LGS verileri; 2026,,\n${text}`],
    ['upper-case headers', text => text.replace(/.+/, header => header.toUpperCase())],
    [
      'Turkish upper-case headers',
      text => text.replace(/.+/, header => header.toLocaleUpperCase('tr')),
    ],
    ['spaces around values', text => text.replaceAll(',', ' ,\u00a0')],
    ['an empty last column', text => text.replaceAll('\n', ',\n')],
    ['decomposed letters', text => text.normalize('NFD')],
    ['another row order', reverseDataRows],
    [
      'another column order',
      text => text.replace(/.+/g, row => row.split(',').reverse().join(',')),
    ],
    [
      'a BOM, a title row, Turkish separators and CRLF together',
      text =>
        `\ufeffLiseler, 2026;;\n;;\n${convertToTurkishSeparators(text)}`.replaceAll('\n', '\r\n'),
    ],
  ])('give the same dataset with %s', (_description, transform) => {
    for (const fileName of Object.values(TABLE_FILE_NAMES)) {
      workspace.transformTable(fileName, transform);
    }

    expect(workspace.buildDataset()).toEqual(miniDataset);
  });

  it('give the same dataset with a zero fraction on an integer', () => {
    workspace.replaceText('year_stats.csv', ',120,', ',"120,00",');

    expect(workspace.buildDataset()).toEqual(miniDataset);
  });
});

describe('other encodings', () => {
  it.each<[string, Buffer]>([
    ['Windows-1254', Buffer.from('code,name\n34,\xddstanbul\n', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffcode,name\n34,İstanbul\n', 'utf16le')],
  ])('refuses %s', (_encoding, bytes) => {
    workspace.transformTable('cities.csv', () => bytes);

    expect(() => workspace.buildDataset()).toThrow('cities.csv: the encoding is not UTF-8');
  });

  it.each(['Ä°stanbul', 'Ýstanbul', '?stanbul'])('refuses the wrongly decoded name %s', name => {
    workspace.replaceText('cities.csv', 'İstanbul', name);

    expect(() => workspace.buildDataset()).toThrow(/^cities.csv, row 4: name .* saved as UTF-8$/);
  });
});

describe('malformed tables', () => {
  it.each([
    ['', 'cities.csv: no header row'],
    ['code\tname\n6\tAnkara', 'separated by commas or semicolons'],
    ['code,name\n', 'cities.csv: no data rows'],
    ['code,isim\n6,Ankara', 'row 1: missing column "name"; unknown column "isim"'],
    ['code,name,NAME\n6,Ankara,Ankara', 'row 1: duplicate column "name"'],
    ['code,name\n6,Ankara,06', 'row 2: expected 2 cells as in the header, found 3'],
    ['code,name,\n6,Ankara,note', 'row 2: "note" is in a column that has no header'],
    ['code,name\n\n6,"Ankara\n60,Tokat', 'row 3: invalid CSV: Quote Not Closed'],
  ])('refuses %j', (text, message) => {
    workspace.transformTable('cities.csv', () => text);

    expect(() => workspace.buildDataset()).toThrow(message);
  });

  it('counts title rows and empty rows in the row number', () => {
    workspace.transformTable('cities.csv', () => 'İller\r\n\r\ncode,name\r\n\r\nsix,Ankara');

    expect(() => workspace.buildDataset()).toThrow('cities.csv, row 5: code "six"');
  });
});

describe('ambiguous values', () => {
  it.each(['1.234', '1,234', '1.000'])('refuses the quota %s', quota => {
    workspace.replaceText('year_stats.csv', ',24,', `,"${quota}",`);

    expect(() => workspace.buildDataset()).toThrow(`row 2: quota "${quota}" is ambiguous`);
  });

  it.each(['5.Mar', 'Şub.45', '05.03.2027', '2027-03-05'])('refuses the percentile %s', date => {
    workspace.replaceText('year_stats.csv', '63.67', date);

    expect(() => workspace.buildDataset()).toThrow(`row 2: percentile "${date}" is a date`);
  });
});
