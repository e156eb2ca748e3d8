import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const COMPILER_PATHS_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/**
 * The release flags of React Native's Gradle plugin, and of its react-native-xcode.sh with the
 * SOURCEMAP_FILE that ios/.xcode.env sets.
 */
const RELEASE_FLAGS = ['-emit-binary', '-O', '-output-source-map'];

/** `-w` disables warnings, which report each global that React Native defines at run time. */
const DIAGNOSTIC_FLAGS = ['-w', '-max-diagnostic-width=80'];

function getCompilerPath(): string {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATHS_BY_HOST[host];
  if (compilerPath === undefined) {
    const supportedHosts = Object.keys(COMPILER_PATHS_BY_HOST).join(', ');
    throw new Error(`React Native has no hermesc for ${host}. Supported hosts: ${supportedHosts}.`);
  }

  const requireFromReactNative = createRequire(require.resolve('react-native'));
  return join(dirname(requireFromReactNative.resolve('hermes-compiler')), 'hermesc', compilerPath);
}

export function compileBytecode(bundlePath: string, outputPath: string): void {
  execFileSync(
    getCompilerPath(),
    [...RELEASE_FLAGS, ...DIAGNOSTIC_FLAGS, '-out', outputPath, bundlePath],
    { stdio: 'inherit' },
  );
}
