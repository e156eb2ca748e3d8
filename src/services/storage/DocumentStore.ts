import noop from 'lodash-es/noop';
import omit from 'lodash-es/omit';
import { ObservableValue } from '../../utils/ObservableValue';
import {
  DOCUMENT_KEYS,
  EMPTY_DOCUMENTS,
  readDocument,
  writeDocument,
  type DocumentKey,
  type DocumentProblem,
  type Documents,
} from './documents';
import { StorageWriteError, UnreadableDocumentError } from './errors';
import type { KeyValueStorage } from './keyValueStorage';

export type DocumentProblems = Partial<Record<DocumentKey, DocumentProblem>>;

/** Mirrors the storage. A document with a problem appears empty. */
export interface StoreSnapshot extends Documents {
  problems: DocumentProblems;
  isLoaded: boolean;
}

/** Access to the documents while no other task runs. Each write is atomic; a sequence is not. */
export interface DocumentAccess {
  /** @throws UnreadableDocumentError */
  read<Key extends DocumentKey>(key: Key): Promise<Documents[Key]>;
  /** @throws UnreadableDocumentError, StorageWriteError */
  write<Key extends DocumentKey>(key: Key, data: Documents[Key]): Promise<void>;
}

/** Runs all storage operations in order, and publishes a change only after it is stored. */
export class DocumentStore extends ObservableValue<StoreSnapshot> {
  private readonly storage: KeyValueStorage;
  private queue: Promise<unknown>;

  /** Starts loading. Operations wait until the load has finished. */
  constructor(storage: KeyValueStorage) {
    super({ ...EMPTY_DOCUMENTS, problems: {}, isLoaded: false });
    this.storage = storage;
    this.queue = this.loadAllDocuments();
  }

  runExclusive<Result>(task: (access: DocumentAccess) => Promise<Result>): Promise<Result> {
    const result = this.queue.then(() =>
      task({ read: key => this.read(key), write: (key, data) => this.write(key, data) }),
    );
    // The caller receives the rejection through `result`; the queue only needs to continue.
    this.queue = result.catch(noop);
    return result;
  }

  updateDocument<Key extends DocumentKey>(
    key: Key,
    update: (data: Documents[Key]) => Documents[Key],
  ): Promise<void> {
    return this.runExclusive(async ({ read, write }) => write(key, update(await read(key))));
  }

  reloadDocuments(): Promise<void> {
    return this.runExclusive(() => this.loadAllDocuments());
  }

  /**
   * Attempts every key, including unreadable ones.
   * @throws StorageWriteError with the keys that remain
   */
  removeDocuments(keys: DocumentKey[]): Promise<void> {
    return this.runExclusive(async () => {
      const remainingKeys: DocumentKey[] = [];
      let lastError: unknown;
      for (const key of keys) {
        try {
          await this.storage.remove(key);
          this.publishDocument(key, EMPTY_DOCUMENTS[key]);
        } catch (error) {
          remainingKeys.push(key);
          lastError = error;
        }
      }
      if (remainingKeys.length > 0) {
        throw new StorageWriteError(remainingKeys, lastError);
      }
    });
  }

  private async loadAllDocuments(): Promise<void> {
    await Promise.all(DOCUMENT_KEYS.map(key => this.loadDocument(key)));
    this.publishChanges({ isLoaded: true });
  }

  private async loadDocument(key: DocumentKey): Promise<void> {
    const { value, error } = await readDocument(this.storage, key);
    if (error) {
      this.publishChanges({ problems: { ...this.getSnapshot().problems, [key]: error } });
    } else {
      this.publishDocument(key, value);
    }
  }

  /** Reads a document with a problem once more, because a read failure may be transient. */
  private async ensureReadable(key: DocumentKey): Promise<void> {
    if (this.getSnapshot().problems[key]) {
      await this.loadDocument(key);
    }
    const problem = this.getSnapshot().problems[key];
    if (problem) {
      throw new UnreadableDocumentError(key, problem);
    }
  }

  private async read<Key extends DocumentKey>(key: Key): Promise<Documents[Key]> {
    await this.ensureReadable(key);
    return this.getSnapshot()[key];
  }

  private async write<Key extends DocumentKey>(key: Key, data: Documents[Key]): Promise<void> {
    await this.ensureReadable(key);
    try {
      await writeDocument(this.storage, key, data);
    } catch (error) {
      throw new StorageWriteError([key], error);
    }
    this.publishDocument(key, data);
  }

  private publishDocument<Key extends DocumentKey>(key: Key, data: Documents[Key]): void {
    const { problems } = this.getSnapshot();
    this.publishChanges({ [key]: data, problems: problems[key] ? omit(problems, key) : problems });
  }
}
