import { useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

export function useComparedSchoolIds(): string[] {
  const { comparisonStore } = useServices();
  return useSyncExternalStore(comparisonStore.subscribe, comparisonStore.getSnapshot).schoolIds;
}
