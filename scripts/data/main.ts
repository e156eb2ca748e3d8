import { parseArgs } from 'node:util';
import { TableError } from './TableError';
import { updateDataset } from './updateDataset';

const { values: options } = parseArgs({
  options: {
    input: { type: 'string', default: 'data' },
    output: { type: 'string', default: 'src/assets/data' },
  },
});

try {
  const reportLines = updateDataset({
    inputDirectory: options.input,
    outputDirectory: options.output,
    buildDate: new Date().toISOString().slice(0, 'YYYY-MM-DD'.length),
  });
  console.log(reportLines.join('\n'));
} catch (error) {
  if (!(error instanceof TableError)) {
    throw error;
  }
  console.error(`Invalid table; ${options.output} is unchanged.\n${error.message}`);
  process.exitCode = 1;
}
