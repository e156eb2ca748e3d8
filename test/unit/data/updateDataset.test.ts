import { spawnSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getDatasetFilePath, readDataset } from '../../../scripts/data/datasetFiles';
import { updateDataset } from '../../../scripts/data/updateDataset';
import { miniDataset } from '../../support/miniDataset';
import { hashOutputFiles } from './hashOutputFiles';
import { Workspace } from './workspace';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const LATER_DATE = '2099-01-01';

let workspace: Workspace;
beforeEach(() => {
  workspace = new Workspace();
});
afterEach(() => workspace.removeFiles());

function runUpdate(buildDate = LATER_DATE) {
  const { inputDirectory, outputDirectory } = workspace;
  return updateDataset({ inputDirectory, outputDirectory, buildDate });
}

describe('an update of existing output', () => {
  beforeEach(() => {
    runUpdate(miniDataset.meta.builtAt);
  });

  it('writes the same bytes on a later date when the tables are unchanged', () => {
    const previousHashes = hashOutputFiles(workspace.outputDirectory);

    runUpdate();

    expect(hashOutputFiles(workspace.outputDirectory)).toEqual(previousHashes);
  });

  it('sets builtAt when a value changed', () => {
    workspace.replaceText('exams.csv', 'yes', 'no');

    runUpdate();

    expect(readDataset(workspace.outputDirectory)?.meta.builtAt).toBe(LATER_DATE);
  });

  it('keeps the old output when a table is invalid', () => {
    workspace.appendRows('year_stats.csv', ['x1,2026,,,30,']);

    expect(() => runUpdate()).toThrow('year_stats.csv, row 33');
    expect(readDataset(workspace.outputDirectory)).toEqual(miniDataset);
  });

  it('replaces an output file that is not valid JSON', () => {
    writeFileSync(getDatasetFilePath(workspace.outputDirectory, 'schools'), '[{');

    runUpdate();

    expect(readDataset(workspace.outputDirectory)?.schools).toEqual(miniDataset.schools);
  });

  it('reports that nothing changed', () => {
    expect(runUpdate()).toContain('No changes.');
  });

  it('reports added, changed and removed rows per table', () => {
    workspace.appendRows('year_stats.csv', ['s340672,2027,,,180,', 's340673,2027,,,180,']);
    workspace.replaceText('year_stats.csv', '413.4038', '413.5');
    workspace.replaceText('year_stats.csv', /^s060063.*\n/gm, '');

    const reportLines = runUpdate();

    expect(reportLines).toContain('  year_stats.csv: 2 added, 1 changed, 3 removed');
    expect(reportLines).toContain('  schools.csv: 0 added, 0 changed, 0 removed');
  });

  it('reports the ids that disappeared', () => {
    workspace.replaceText('schools.csv', /^s600020.*\n/m, '');

    expect(runUpdate().slice(-2)).toEqual([
      expect.stringContaining('Ids that disappeared'),
      '  s600020 Atatürk Anadolu Lisesi, Merkez, Tokat',
    ]);
  });

  it('reports an id whose name or location changed', () => {
    workspace.replaceText('schools.csv', '60,Merkez,Atatürk', '60,Zile,Zile');

    expect(runUpdate()).toContain(
      '  s600020 Atatürk Anadolu Lisesi, Merkez, Tokat -> Zile Anadolu Lisesi, Zile, Tokat',
    );
  });
});

describe('the command', () => {
  function runCommand() {
    const options = ['--input', workspace.inputDirectory, '--output', workspace.outputDirectory];
    return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/data/main.ts', ...options], {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    });
  }

  it('prints the version and exits with 0 for valid tables', () => {
    expect(runCommand()).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(miniDataset.meta.version),
    });
  });

  it('prints file, row and cause and exits with 1 for an invalid table', () => {
    workspace.appendRows('cities.csv', ['7,']);

    expect(runCommand()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('cities.csv, row 6: name "" must not be empty'),
    });
  });
});

describe('the committed output', () => {
  it('equals what `npm run data` writes', () => {
    const { outputDirectory } = workspace;
    const inputDirectory = path.join(PROJECT_DIRECTORY, 'data');
    const committedDirectory = path.join(PROJECT_DIRECTORY, 'src/assets/data');
    cpSync(committedDirectory, outputDirectory, { recursive: true });

    updateDataset({ inputDirectory, outputDirectory, buildDate: LATER_DATE });

    expect(hashOutputFiles(committedDirectory)).toEqual(hashOutputFiles(outputDirectory));
  });
});
