import { buildDataset } from './buildDataset';
import { readDataset, writeDataset } from './datasetFiles';
import { describeChanges } from './describeChanges';

export interface UpdateOptions {
  inputDirectory: string;
  outputDirectory: string;
  /** ISO date. Becomes `builtAt` only if the version differs from that in `outputDirectory`. */
  buildDate: string;
}

/** Rebuilds the output and returns the report's lines. Writes nothing if a table is invalid. */
export function updateDataset({
  inputDirectory,
  outputDirectory,
  buildDate,
}: UpdateOptions): string[] {
  const previous = readDataset(outputDirectory);
  const current = buildDataset(inputDirectory, buildDate);
  if (previous?.meta.version === current.meta.version) {
    current.meta.builtAt = previous.meta.builtAt;
  }
  writeDataset(outputDirectory, current);
  return describeChanges(previous, current);
}
