import { useMemo, useState } from 'react';
import { filterChoices, type Choice, type ChoiceFilter } from '../../../domain/list/choices';
import type { FamilyOpinion, Tag } from '../../../domain/list/types';
import { useStoredValue } from '../../../store/useStoredValue';

export interface ChoiceFilterState extends ChoiceFilter {
  /** The tags that at least one entry has. */
  usedTags: Tag[];
  visibleChoices: Choice[];
  isFiltered: boolean;
  setTagId(tagId: string | null): void;
  setFamilyOpinion(opinion: FamilyOpinion | null): void;
  clearFilter(): void;
}

export function useChoiceFilter(choices: Choice[]): ChoiceFilterState {
  const [selectedTagId, setTagId] = useState<string | null>(null);
  const [familyOpinion, setFamilyOpinion] = useState<FamilyOpinion | null>(null);
  const usedTags = useStoredValue('tags').filter(tag =>
    choices.some(choice => choice.tags.includes(tag)),
  );
  // A tag that was deleted or is no longer used has no chip, so it must not filter.
  const tagId = usedTags.some(tag => tag.id === selectedTagId) ? selectedTagId : null;
  const visibleChoices = useMemo(
    () => filterChoices(choices, { tagId, familyOpinion }),
    [choices, tagId, familyOpinion],
  );

  return {
    tagId,
    familyOpinion,
    usedTags,
    visibleChoices,
    isFiltered: tagId !== null || familyOpinion !== null,
    setTagId,
    setFamilyOpinion,
    clearFilter() {
      setTagId(null);
      setFamilyOpinion(null);
    },
  };
}
