export interface GeneratedFile {
  /** Relative to the project root. */
  path: string;
  content: string | Uint8Array;
}
