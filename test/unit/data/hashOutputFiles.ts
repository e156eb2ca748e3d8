import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DATASET_KEYS, getDatasetFilePath } from '../../../scripts/data/datasetFiles';

/** Hashes keep a failure's diff to the names of the files that differ. */
export function hashOutputFiles(outputDirectory: string): string[] {
  return DATASET_KEYS.map(key => {
    const bytes = readFileSync(getDatasetFilePath(outputDirectory, key));
    return `${key} ${createHash('sha256').update(bytes).digest('hex')}`;
  });
}
