import type { DocumentKey, DocumentProblem } from './documents';

/** Writing or removing `keys` failed. Their stored documents are unchanged. */
export class StorageWriteError extends Error {
  readonly keys: DocumentKey[];
  readonly cause: unknown;

  constructor(keys: DocumentKey[], cause: unknown) {
    super(`Storage write failed: keys=${keys.join(',')}`);
    this.name = 'StorageWriteError';
    this.keys = keys;
    this.cause = cause;
  }
}

/** An operation needed a document that could not be read and therefore must not be overwritten. */
export class UnreadableDocumentError extends Error {
  readonly key: DocumentKey;

  constructor(key: DocumentKey, problem: DocumentProblem) {
    super(`Stored document is unreadable: key=${key}, problem=${problem}`);
    this.name = 'UnreadableDocumentError';
    this.key = key;
  }
}
