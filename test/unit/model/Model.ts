interface ModelTag {
  name: string;
}

interface ModelEntry {
  schoolId: string;
  note: string;
  familyOpinion: string;
  tags: Set<ModelTag>;
}

interface ModelSet {
  label: string;
}

function foldName(name: string) {
  return name.replace(/[ıİI]/g, 'i').toLowerCase();
}

/**
 * The user's records as plain mutable objects, without ids, positions or storage. It shares no
 * code with the app. A method that can be refused returns the violated rule, or null.
 */
export class Model {
  readonly entries: ModelEntry[] = [];
  readonly tags: ModelTag[] = [];
  readonly sets: ModelSet[] = [];
  private activeSet?: ModelSet;
  private entryRemoval?: { entry: ModelEntry; index: number };
  private setDeletion?: { set: ModelSet; index: number; wasActive: boolean; successor?: ModelSet };

  getVisibleState() {
    return {
      entries: this.entries.map(({ tags, ...fields }, index) => ({
        ...fields,
        position: index + 1,
        tagNames: this.tags.filter(tag => tags.has(tag)).map(tag => tag.name),
      })),
      tagNames: this.tags.map(tag => tag.name),
      sets: this.sets.map(set => ({ label: set.label, isActive: set === this.activeSet })),
    };
  }

  addSchool(schoolId: string) {
    if (this.findEntry(schoolId)) {
      return 'duplicateEntry';
    }
    return this.insertEntry(this.entries.length, {
      schoolId,
      note: '',
      familyOpinion: 'none',
      tags: new Set(),
    });
  }

  reorderEntry(fromIndex: number, toIndex: number) {
    this.entries.splice(toIndex, 0, ...this.entries.splice(fromIndex, 1));
  }

  removeEntryAt(index: number) {
    this.entryRemoval = { entry: this.entries.splice(index, 1)[0], index };
  }

  /** The first write of an Undo. It is visible only if the school was added again. */
  restoreRemovedTags() {
    const { entry } = this.entryRemoval!;
    entry.tags.forEach(tag => this.findEntry(entry.schoolId)?.tags.add(tag));
  }

  undoEntryRemoval() {
    const { entry, index } = this.entryRemoval!;
    const newerEntry = this.findEntry(entry.schoolId);
    if (!newerEntry) {
      return this.insertEntry(index, entry);
    }
    this.restoreRemovedTags();
    newerEntry.note ||= entry.note;
    if (newerEntry.familyOpinion === 'none') {
      newerEntry.familyOpinion = entry.familyOpinion;
    }
    this.reorderEntry(this.entries.indexOf(newerEntry), index);
    return null;
  }

  findTag(name: string) {
    return this.tags.find(tag => foldName(tag.name) === foldName(name));
  }

  createTag(name: string) {
    if (this.findTag(name)) {
      return 'duplicateTagName';
    }
    this.tags.push({ name });
    return null;
  }

  renameTag(index: number, name: string) {
    const namesake = this.findTag(name);
    if (namesake && namesake !== this.tags[index]) {
      return 'duplicateTagName';
    }
    this.tags[index].name = name;
    return null;
  }

  toggleTag(entryIndex: number, tagIndex: number) {
    const { tags } = this.entries[entryIndex];
    if (!tags.delete(this.tags[tagIndex])) {
      tags.add(this.tags[tagIndex]);
    }
  }

  linkTag(entryIndex: number, name: string) {
    this.createTag(name);
    this.entries[entryIndex].tags.add(this.findTag(name)!);
  }

  addSet(label: string, shouldActivate: boolean) {
    this.sets.push({ label });
    if (shouldActivate || !this.activeSet) {
      this.activeSet = this.sets.at(-1);
    }
  }

  activateSetAt(index: number) {
    this.activeSet = this.sets[index];
  }

  deleteSetAt(index: number) {
    const [set] = this.sets.splice(index, 1);
    const wasActive = set === this.activeSet;
    if (wasActive) {
      this.activeSet = this.sets.at(-1);
    }
    this.setDeletion = { set, index, wasActive, successor: this.activeSet };
  }

  undoSetDeletion() {
    const { set, index, wasActive, successor } = this.setDeletion!;
    this.sets.splice(index, 0, set);
    if (!this.activeSet || (wasActive && this.activeSet === successor)) {
      this.activeSet = set;
    }
  }

  private findEntry(schoolId: string) {
    return this.entries.find(entry => entry.schoolId === schoolId);
  }

  private insertEntry(index: number, entry: ModelEntry) {
    if (this.entries.length === 20) {
      return 'entryLimit';
    }
    this.entries.splice(index, 0, entry);
    return null;
  }
}
