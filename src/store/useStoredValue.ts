import { useSyncExternalStore } from 'react';
import type { StoreSnapshot } from '../services/storage/DocumentStore';
import { useServices } from './ServicesContext';

/** Subscribes to one field of the document store's snapshot. */
export function useStoredValue<Key extends keyof StoreSnapshot>(key: Key): StoreSnapshot[Key] {
  const { documentStore } = useServices();
  return useSyncExternalStore(documentStore.subscribe, () => documentStore.getSnapshot()[key]);
}
