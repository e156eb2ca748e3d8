const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev/', 'test/', 'scripts/'];

export interface BundleSummary {
  bytecodeBytes: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

function isDevelopmentModule(modulePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some(directory => modulePath.startsWith(directory));
}

/** Returns one error message for each violation of the release rules. */
export function findViolations({ bytecodeBytes, modulePaths }: BundleSummary): string[] {
  const violations = modulePaths
    .filter(isDevelopmentModule)
    .map(modulePath => `The bundle contains the development module ${modulePath}.`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`The bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return violations;
}
