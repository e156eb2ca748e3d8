import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDataset } from '../../../scripts/data/buildDataset';
import { miniDataset, MINI_TABLES_DIRECTORY } from '../../support/miniDataset';

/** A temporary directory with an editable copy of the mini tables. */
export class Workspace {
  private readonly rootDirectory = mkdtempSync(path.join(tmpdir(), 'basamak-data-'));
  readonly inputDirectory = path.join(this.rootDirectory, 'input');
  readonly outputDirectory = path.join(this.rootDirectory, 'output');

  constructor() {
    cpSync(MINI_TABLES_DIRECTORY, this.inputDirectory, { recursive: true });
  }

  transformTable(fileName: string, transform: (text: string) => string | Buffer) {
    const filePath = path.join(this.inputDirectory, fileName);
    writeFileSync(filePath, transform(readFileSync(filePath, 'utf8')));
  }

  replaceText(fileName: string, pattern: string | RegExp, replacement: string) {
    this.transformTable(fileName, text => {
      const editedText = text.replace(pattern, replacement);
      if (editedText === text) {
        throw new Error(`${fileName} has no match for ${pattern}`);
      }
      return editedText;
    });
  }

  appendRows(fileName: string, rows: string[]) {
    this.transformTable(fileName, text => `${text}${rows.join('\n')}\n`);
  }

  buildDataset() {
    return buildDataset(this.inputDirectory, miniDataset.meta.builtAt);
  }

  removeFiles() {
    rmSync(this.rootDirectory, { recursive: true });
  }
}
