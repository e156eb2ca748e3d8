import uuid from 'react-native-uuid';
import {
  activateSet,
  deleteSet,
  findActiveSet,
  restoreSet,
  saveSet,
} from '../domain/resultSets/resultSets';
import type {
  PlanningSource,
  ResultSet,
  ResultSetDeletion,
  ResultSetDraft,
} from '../domain/resultSets/types';
import type { DocumentStore } from './storage/DocumentStore';

export interface ResultSetService {
  /** Replaces the set with `setId`, or creates a set. Resolves to its id. */
  saveSet(draft: ResultSetDraft, setId?: string): Promise<string>;
  renameSet(setId: string, label: string): Promise<void>;
  activateSet(setId: string): Promise<void>;
  setPlanningSource(setId: string, planningSource: PlanningSource): Promise<void>;
  /** Resolves to null if no set has `setId`. */
  deleteSet(setId: string): Promise<ResultSetDeletion | null>;
  restoreSet(deletion: ResultSetDeletion): Promise<void>;
}

export function createResultSetService(store: DocumentStore): ResultSetService {
  function editSet(setId: string, edit: (set: ResultSet) => ResultSet): Promise<void> {
    const updatedAt = new Date().toISOString();
    return store.updateDocument('resultSets', sets =>
      sets.map(set => (set.id === setId ? { ...edit(set), updatedAt } : set)),
    );
  }

  return {
    async saveSet(draft, setId = uuid.v4()) {
      const timestamp = new Date().toISOString();
      await store.updateDocument('resultSets', sets => saveSet(sets, setId, draft, timestamp));
      return setId;
    },

    renameSet: (setId, label) => editSet(setId, set => ({ ...set, label })),

    activateSet: setId => store.updateDocument('resultSets', sets => activateSet(sets, setId)),

    setPlanningSource: (setId, planningSource) =>
      editSet(setId, set => (set.kind === 'answers' ? { ...set, planningSource } : set)),

    deleteSet: setId =>
      store.runExclusive(async ({ read, write }) => {
        const sets = await read('resultSets');
        const resultSet = sets.find(set => set.id === setId);
        if (!resultSet) {
          return null;
        }
        const remainingSets = deleteSet(sets, setId);
        await write('resultSets', remainingSets);
        const successorId = findActiveSet(remainingSets)?.id;
        return { resultSet, index: sets.indexOf(resultSet), successorId };
      }),

    restoreSet: deletion => store.updateDocument('resultSets', sets => restoreSet(sets, deletion)),
  };
}
