import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { compileBytecode } from './hermes';
import { createJavaScriptBundle } from './metro';
import { findViolations } from './releaseRules';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = join('build', 'bundle');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const { path: bundlePath, modulePaths } = createJavaScriptBundle(platform, OUTPUT_DIRECTORY);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  compileBytecode(bundlePath, bytecodePath);

  const bytecodeBytes = statSync(bytecodePath).size;
  const formattedSize = bytecodeBytes.toLocaleString('en-US');
  console.log(`${bytecodePath}: ${formattedSize} bytes, ${modulePaths.length} modules`);

  for (const violation of findViolations({ bytecodeBytes, modulePaths })) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
