/** Pure operations on the result sets, which are kept in creation order. */
import { insertItem } from '../../utils/arrays';
import { RuleViolationError } from '../errors';
import {
  MAX_RESULT_SET_COUNT,
  type ResultSet,
  type ResultSetDeletion,
  type ResultSetDraft,
} from './types';

export function findActiveSet(sets: ResultSet[]): ResultSet | undefined {
  return sets.find(set => set.isActive);
}

/** A new mock result replaces the active set by default, unless that is an official result. */
export function shouldActivateByDefault(sets: ResultSet[]): boolean {
  return findActiveSet(sets)?.kind !== 'official';
}

export function activateSet(sets: ResultSet[], setId: string): ResultSet[] {
  return sets.some(set => set.id === setId)
    ? sets.map(set =>
        set.isActive === (set.id === setId) ? set : { ...set, isActive: !set.isActive },
      )
    : sets;
}

function insertSet(sets: ResultSet[], index: number, set: ResultSet): ResultSet[] {
  if (sets.length >= MAX_RESULT_SET_COUNT) {
    throw new RuleViolationError('resultSetLimit');
  }
  return insertItem(sets, index, { ...set, isActive: sets.length === 0 });
}

/** Replaces the set with `setId`, or appends a new set with that id. */
export function saveSet(
  sets: ResultSet[],
  setId: string,
  draft: ResultSetDraft,
  timestamp: string,
): ResultSet[] {
  const existingSet = sets.find(set => set.id === setId);
  const savedSet: ResultSet = {
    ...draft.content,
    id: setId,
    label: draft.label,
    createdAt: existingSet?.createdAt ?? timestamp,
    updatedAt: timestamp,
    isActive: existingSet?.isActive ?? false,
  };
  const savedSets = existingSet
    ? sets.map(set => (set === existingSet ? savedSet : set))
    : insertSet(sets, sets.length, savedSet);
  return draft.shouldActivate ? activateSet(savedSets, setId) : savedSets;
}

/** Deleting the active set activates the most recent remaining set. */
export function deleteSet(sets: ResultSet[], setId: string): ResultSet[] {
  const remainingSets = sets.filter(set => set.id !== setId);
  const activeSet = findActiveSet(remainingSets) ?? remainingSets[remainingSets.length - 1];
  return activeSet ? activateSet(remainingSets, activeSet.id) : remainingSets;
}

/** A restored set becomes active again, unless another set was activated since the deletion. */
export function restoreSet(sets: ResultSet[], deletion: ResultSetDeletion): ResultSet[] {
  const { resultSet, index, successorId } = deletion;
  if (sets.some(set => set.id === resultSet.id)) {
    return sets;
  }
  const restoredSets = insertSet(sets, index, resultSet);
  const shouldActivate = resultSet.isActive && findActiveSet(sets)?.id === successorId;
  return shouldActivate ? activateSet(restoredSets, resultSet.id) : restoredSets;
}

/** Returns the first unused label from `formatLabel`, counting on from the saved mock results. */
export function suggestLabel(sets: ResultSet[], formatLabel: (ordinal: number) => string): string {
  const usedLabels = new Set(sets.map(set => set.label));
  let ordinal = sets.filter(set => set.kind === 'answers').length + 1;
  while (usedLabels.has(formatLabel(ordinal))) {
    ordinal += 1;
  }
  return formatLabel(ordinal);
}
