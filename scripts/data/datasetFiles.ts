import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Dataset } from '../../src/domain/dataset/types';

/** Each property of the dataset is stored in a JSON file of the same name. */
export const DATASET_KEYS: (keyof Dataset)[] = [
  'meta',
  'cities',
  'fields',
  'languages',
  'schools',
  'searchIndex',
  'sortOrders',
  'yearStats',
  'percentiles',
  'examScales',
  'chanceRecords',
];

export function getDatasetFilePath(directory: string, key: keyof Dataset): string {
  return path.join(directory, `${key}.json`);
}

/** Returns `null` if a file is missing or is not valid JSON, as after a merge conflict. */
export function readDataset(directory: string): Dataset | null {
  if (!DATASET_KEYS.every(key => existsSync(getDatasetFilePath(directory, key)))) {
    return null;
  }
  try {
    const entries = DATASET_KEYS.map(key => [
      key,
      JSON.parse(readFileSync(getDatasetFilePath(directory, key), 'utf8')),
    ]);
    return Object.fromEntries(entries) as Dataset;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}

export function writeDataset(directory: string, dataset: Dataset): void {
  mkdirSync(directory, { recursive: true });
  for (const key of DATASET_KEYS) {
    writeFileSync(getDatasetFilePath(directory, key), formatJson(dataset[key]));
  }
}

/** Writes one array element or object property per line, so that diffs show whole records. */
function formatJson(value: object): string {
  if (Array.isArray(value)) {
    return `[\n${value.map(record => JSON.stringify(record)).join(',\n')}\n]\n`;
  }
  const lines = Object.entries(value).map(([key, entry]) => `"${key}":${JSON.stringify(entry)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}
