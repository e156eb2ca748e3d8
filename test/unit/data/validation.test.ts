import { rmSync } from 'node:fs';
import path from 'node:path';
import { Workspace } from './workspace';

let workspace: Workspace;
beforeEach(() => {
  workspace = new Workspace();
});
afterEach(() => workspace.removeFiles());

describe('schools.csv', () => {
  it.each([
    ['s030083,3,Bolvadin,Yeni Lise,other,local,,,,,,', 'row 2 has the same id "s030083"'],
    ['x 1,3,Merkez,Yeni Lise,other,local,,,,,,', 'id "x 1" must have only ASCII letters'],
    ['x1,35,Merkez,Yeni Lise,other,local,,,,,,', 'city_code "35" is not in cities.csv'],
    ['x1,3,MERKEZ,Yeni Lise,other,local,,,,,,', 'district "MERKEZ" is spelt "Merkez" in row 2'],
    ['x1,3,Merkez,,other,local,,,,,,', 'name "" must not be empty'],
    ['x1,3,Merkez,Yeni Lise,college,local,,,,,,', 'type "college" must be one of science,'],
    ['x1,3,Merkez,Yeni Lise,other,exam,,,,,,', 'admission "exam" must be one of central_exam,'],
    ['x1,3,Merkez,Yeni Lise,other,local,,ATP,,,,', 'track "ATP" must be one of technical,'],
    ['x1,3,Merkez,Yeni Lise,other,local,,,eng,,,', 'language "eng" must be an ISO 639-1 code'],
    ['x1,3,Merkez,Yeni Lise,other,local,,,,evet,,', 'prep_year "evet" must be one of yes, no'],
    ['x1,3,Merkez,Yeni Lise,other,local,,,,,none,', 'gender "none" must be one of mixed,'],
    ['x1,3,Merkez,Yeni Lise,other,local,,,,,,yes', 'boarding "yes" must be one of none,'],
  ])('refuses the row %s', (row, reason) => {
    workspace.appendRows('schools.csv', [row]);

    expect(() => workspace.buildDataset()).toThrow(`schools.csv, row 15: ${reason}`);
  });

  it('refuses two rows that differ only in id and boarding', () => {
    workspace.appendRows('schools.csv', [
      'x1,3,Merkez,Atatürk Anadolu Lisesi,anatolian,local,,,,,,girls',
    ]);

    expect(() => workspace.buildDataset()).toThrow(
      'schools.csv, row 15: row 2 has the same city_code "3", district "Merkez", name',
    );
  });
});

describe('year_stats.csv', () => {
  it.each([
    ['x1,2026,,,30,', 'school_id "x1" is not in schools.csv'],
    ['s060063,2024,,,30,', 'row 2 has the same school_id "s060063", year "2024"'],
    ['s060063,27,,,30,', 'year "27" must be between 2000 and 2099'],
    ['s060063,2027,500.01,,,', 'base_score "500.01" must be between 100 and 500'],
    ['s060063,2027,0,,,', 'base_score "0" must be between 100 and 500'],
    ['s060063,2027,#YOK,,,', 'base_score "#YOK" must be a number'],
    ['s060063,2027,,100.5,,', 'percentile "100.5" must be between 0 and 100'],
    ['s060063,2027,,,-30,', 'quota "-30" must be between 1 and 9999'],
    ['s060063,2027,,,30.5,', 'quota "30.5" must be an integer'],
    ['s060063,2027,,,30,86.776', 'preference_code "86.776" must have only digits'],
    ['s030083,2026,,,30,86776', 'row 4 has the same year "2026", preference_code "86776"'],
    ['s030083,2026,300,,,', 'base_score and percentile must be empty'],
    ['s340665,2025,,35,,', 'base_score and percentile must be empty'],
    ['s060063,2027,300,,,', 'year 2027 has a base_score but no rows in percentiles.csv'],
  ])('refuses the row %s', (row, reason) => {
    workspace.appendRows('year_stats.csv', [row]);

    expect(() => workspace.buildDataset()).toThrow(`year_stats.csv, row 33: ${reason}`);
  });

  it('requires at least one base score', () => {
    workspace.replaceText('year_stats.csv', /^s\d+,\d+,\d.*\n/gm, '');

    expect(() => workspace.buildDataset()).toThrow('year_stats.csv: no row has a base_score');
  });
});

describe('percentiles.csv', () => {
  it.each([
    ['2024,500,0.01', 'row 2 has the same year "2024", score "500"'],
    [
      '2024,460,1.2',
      'percentile 1.2 at score 460 must not be less than 1.32 at score 475 in row 3',
    ],
    ['2027,500,0.01', 'year 2027 needs at least two rows'],
  ])('refuses the row %s', (row, reason) => {
    workspace.appendRows('percentiles.csv', [row]);

    expect(() => workspace.buildDataset()).toThrow(`percentiles.csv, row 35: ${reason}`);
  });
});

describe('exams.csv', () => {
  it('refuses a duplicate year', () => {
    workspace.replaceText('exams.csv', '2025,', '2024,');

    expect(() => workspace.buildDataset()).toThrow('exams.csv, row 3: row 2 has the same year');
  });

  it('refuses a scale on which full marks do not give 500', () => {
    workspace.replaceText('exams.csv', '4.10700', '4.70100');

    expect(() => workspace.buildDataset()).toThrow(
      'exams.csv, row 2: the constant and coefficients give 511.84 for full marks',
    );
  });

  it('requires a scale for a year with a percentile table', () => {
    workspace.replaceText('exams.csv', /^202/gm, '201');

    expect(() => workspace.buildDataset()).toThrow('exams.csv: no year up to 2026 has both');
  });
});

describe('cities.csv', () => {
  it.each([
    ['6,Antalya', 'row 3 has the same code "6"'],
    ['7,Ankara', 'row 3 has the same name "Ankara"'],
  ])('refuses the row %s', (row, reason) => {
    workspace.appendRows('cities.csv', [row]);

    expect(() => workspace.buildDataset()).toThrow(`cities.csv, row 6: ${reason}`);
  });

  it('must exist', () => {
    rmSync(path.join(workspace.inputDirectory, 'cities.csv'));

    expect(() => workspace.buildDataset()).toThrow('cities.csv: file not found');
  });
});
