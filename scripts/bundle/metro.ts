import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import * as v from 'valibot';

export interface JavaScriptBundle {
  path: string;
  /** The bundled modules, relative to the project root and separated by forward slashes. */
  modulePaths: string[];
}

const sourceMapSchema = v.object({ sources: v.pipe(v.array(v.string()), v.nonEmpty()) });

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = v.parse(sourceMapSchema, JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map(source => relative(process.cwd(), source).replaceAll(sep, '/'));
}

/** Runs Metro with the options of a native release build, which leaves minification to Hermes. */
export function createJavaScriptBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): JavaScriptBundle {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--reset-cache',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${join(outputDirectory, `${platform}-assets`)}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return { path: bundlePath, modulePaths: readModulePaths(sourceMapPath) };
}
