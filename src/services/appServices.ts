import { createCatalog, type Catalog } from '../domain/dataset/catalog';
import type { Dataset } from '../domain/dataset/types';
import type { Settings } from '../domain/settings';
import { ComparisonStore } from './ComparisonStore';
import { createListService, type ListService } from './listService';
import { NoteDraftStore } from './NoteDraftStore';
import { createResultSetService, type ResultSetService } from './resultSetService';
import type { ShareText } from './share';
import { DocumentStore } from './storage/DocumentStore';
import type { KeyValueStorage } from './storage/keyValueStorage';
import { createTagService, type TagService } from './tagService';

/** What an entry point hands to the app. */
export interface AppDependencies {
  storage: KeyValueStorage;
  shareText: ShareText;
  dataset: Dataset;
}

export interface AppServices {
  catalog: Catalog;
  documentStore: DocumentStore;
  noteDraftStore: NoteDraftStore;
  comparisonStore: ComparisonStore;
  resultSetService: ResultSetService;
  listService: ListService;
  tagService: TagService;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  shareText: ShareText;
}

export function createAppServices({ storage, shareText, dataset }: AppDependencies): AppServices {
  const documentStore = new DocumentStore(storage);
  const listService = createListService(documentStore);
  return {
    catalog: createCatalog(dataset),
    documentStore,
    noteDraftStore: new NoteDraftStore(listService),
    comparisonStore: new ComparisonStore(),
    resultSetService: createResultSetService(documentStore),
    listService,
    tagService: createTagService(documentStore),
    updateSettings: changes =>
      documentStore.updateDocument('settings', settings => ({ ...settings, ...changes })),
    shareText,
  };
}
