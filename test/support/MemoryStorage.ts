import type { DocumentKey, Documents } from '../../src/services/storage/documents';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

type StorageMethod = keyof KeyValueStorage;
type FailurePredicate = (method: StorageMethod, key: string) => boolean;

/** An in-memory KeyValueStorage whose calls can be made to fail. A failed call changes nothing. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Record<string, string>;
  private shouldFail: FailurePredicate = () => false;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = { ...initialValues };
  }

  async get(key: string) {
    this.throwIfFailing('get', key);
    return this.values[key] ?? null;
  }

  async set(key: string, value: string) {
    this.throwIfFailing('set', key);
    this.values[key] = value;
  }

  async remove(key: string) {
    this.throwIfFailing('remove', key);
    delete this.values[key];
  }

  /** Fails `failingMethod` for `failingKey`, or for every key if that is omitted. */
  failCalls(failingMethod: StorageMethod, failingKey?: string) {
    this.shouldFail = (method, key) =>
      method === failingMethod && (failingKey === undefined || key === failingKey);
  }

  setFailurePredicate(shouldFail: FailurePredicate) {
    this.shouldFail = shouldFail;
  }

  clearFailures() {
    this.shouldFail = () => false;
  }

  /** The content of the stored document, or undefined if `key` is absent. */
  readData<Key extends DocumentKey>(key: Key): Documents[Key] | undefined {
    return key in this.values ? JSON.parse(this.values[key]).data : undefined;
  }

  private throwIfFailing(method: StorageMethod, key: string) {
    if (this.shouldFail(method, key)) {
      throw new Error(`Injected storage failure: method=${method}, key=${key}`);
    }
  }
}
