import type { Catalog } from '../dataset/catalog';
import type { Admission, School, SchoolIdentity } from '../dataset/types';
import { getLinkedTagIds } from './tags';
import type { FamilyOpinion, ListEntry, ListEntryTag, Tag } from './types';

/** A list entry joined with its school and its tags. */
export interface Choice {
  entry: ListEntry;
  /** Undefined when the dataset no longer lists the school. */
  school: School | undefined;
  identity: SchoolIdentity;
  tags: Tag[];
}

export interface ChoiceFilter {
  tagId: string | null;
  familyOpinion: FamilyOpinion | null;
}

/** A link whose entry or tag is missing is ignored. */
export function createChoices(
  catalog: Catalog,
  entries: ListEntry[],
  tags: Tag[],
  links: ListEntryTag[],
): Choice[] {
  return entries.map(entry => {
    const school = catalog.findSchool(entry.schoolId);
    const tagIds = getLinkedTagIds(links, entry.id);
    return {
      entry,
      school,
      identity: school ?? entry.schoolSnapshot,
      tags: tags.filter(tag => tagIds.includes(tag.id)),
    };
  });
}

export function filterByAdmission(choices: Choice[], admission: Admission): Choice[] {
  return choices.filter(choice => choice.identity.admission === admission);
}

export function filterChoices(choices: Choice[], { tagId, familyOpinion }: ChoiceFilter): Choice[] {
  return choices.filter(
    ({ entry, tags }) =>
      (tagId === null || tags.some(tag => tag.id === tagId)) &&
      (familyOpinion === null || entry.familyOpinion === familyOpinion),
  );
}

export function findChoiceBySchoolId(choices: Choice[], schoolId: string): Choice | undefined {
  return choices.find(choice => choice.entry.schoolId === schoolId);
}
