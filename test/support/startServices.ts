import { createChoices } from '../../src/domain/list/choices';
import { createAppServices } from '../../src/services/appServices';
import { MemoryStorage } from './MemoryStorage';
import { miniDataset } from './miniDataset';
import { serializeDocuments } from './records';

/** Creates the services as an app launch does, and waits until the documents are loaded. */
export async function startServices(storage = new MemoryStorage()) {
  const services = createAppServices({ storage, dataset: miniDataset, shareText: async () => {} });
  await services.documentStore.runExclusive(async () => {});
  return { ...services, storage, getSnapshot: services.documentStore.getSnapshot };
}

export type TestServices = Awaited<ReturnType<typeof startServices>>;

export function createStorage(documents: Parameters<typeof serializeDocuments>[0]) {
  return new MemoryStorage(serializeDocuments(documents));
}

/** The list as My List displays it. */
export function getChoices(services: TestServices) {
  const { listEntries, tags, entryTags } = services.getSnapshot();
  return createChoices(services.catalog, listEntries, tags, entryTags);
}
