import omitBy from 'lodash-es/omitBy';
import type { NoteKind } from '../domain/list/types';
import { ObservableValue } from '../utils/ObservableValue';
import type { ListService } from './listService';

interface NoteDraftSnapshot {
  draftsByEntryId: Record<string, Partial<Record<NoteKind, string>>>;
  hasSaveFailed: boolean;
}

const EMPTY_SNAPSHOT: NoteDraftSnapshot = { draftsByEntryId: {}, hasSaveFailed: false };

/** Holds typed notes until they are stored, so that they outlive a failed write and a closed editor. */
export class NoteDraftStore extends ObservableValue<NoteDraftSnapshot> {
  private readonly listService: ListService;

  constructor(listService: ListService) {
    super(EMPTY_SNAPSHOT);
    this.listService = listService;
  }

  setDraft(entryId: string, kind: NoteKind, text: string): void {
    const { draftsByEntryId } = this.getSnapshot();
    const draft = { ...draftsByEntryId[entryId], [kind]: text };
    this.publishChanges({ draftsByEntryId: { ...draftsByEntryId, [entryId]: draft } });
  }

  async saveDrafts(): Promise<void> {
    const pendingDrafts = this.getSnapshot().draftsByEntryId;
    try {
      await Promise.all(
        Object.entries(pendingDrafts).map(([entryId, draft]) =>
          this.listService.annotateEntry(entryId, draft),
        ),
      );
    } catch (error) {
      this.publishChanges({ hasSaveFailed: true });
      throw error;
    }
    // A draft that changed during the write stays for the next call.
    const draftsByEntryId = omitBy(
      this.getSnapshot().draftsByEntryId,
      (draft, entryId) => draft === pendingDrafts[entryId],
    );
    this.publishChanges({ draftsByEntryId, hasSaveFailed: false });
  }

  discardDrafts(): void {
    this.publishChanges(EMPTY_SNAPSHOT);
  }
}
