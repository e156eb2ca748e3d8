import fc from 'fast-check';
import { TAG_COLORS } from '../../../src/constants/colors';
import { FAMILY_OPINIONS, type EntryRemoval } from '../../../src/domain/list/types';
import type { ResultSetDeletion } from '../../../src/domain/resultSets/types';
import {
  createAnswerSet,
  createOfficialSet,
  getExamSchoolIds,
  getSchool,
} from '../../support/records';
import type { TestServices } from '../../support/startServices';
import { Model } from './Model';

/** What exists only while the app runs. A restart replaces it. */
export interface AppProcess {
  services: TestServices;
  entryRemoval?: EntryRemoval | null;
  setDeletion?: ResultSetDeletion | null;
}

export interface Operation {
  isSkipped?: boolean;
  runOnServices(): Promise<unknown>;
  /** Returns the violated rule if the operation must be refused. */
  runOnModel(): string | null | void;
  /** The visible effect when the first write is stored and the second fails. */
  runFirstWriteOnModel?(): void;
}

const SCHOOL_POOL = getExamSchoolIds(28);
const TAG_NAMES = ['yakın', 'YAKIN', 'Ski', 'SKI', 'göl', 'gol', 'İyi', 'iyi', 'dream', '⭐'];

export const argumentsArbitrary = fc.record({
  firstNumber: fc.nat(999),
  secondNumber: fc.nat(999),
  schoolId: fc.constantFrom(...SCHOOL_POOL),
  name: fc.constantFrom(...TAG_NAMES),
  note: fc.constantFrom('', 'Open day', 'İki\nsatır 🏫', '"quoted" \\'),
  familyOpinion: fc.constantFrom(...FAMILY_OPINIONS),
  shouldActivate: fc.boolean(),
});

export type OperationArguments =
  typeof argumentsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createListOperations(app: AppProcess, model: Model, args: OperationArguments) {
  const { listService, getSnapshot } = app.services;
  const { schoolId, note, familyOpinion } = args;
  const index = args.firstNumber % model.entries.length;
  const toIndex = args.secondNumber % model.entries.length;
  const entry = getSnapshot().listEntries[index];
  return {
    addSchool: {
      runOnServices: () => listService.addSchool(getSchool(schoolId)),
      runOnModel: () => model.addSchool(schoolId),
    },
    addRemovedSchool: {
      isSkipped: !app.entryRemoval,
      runOnServices: () => listService.addSchool(getSchool(app.entryRemoval!.entry.schoolId)),
      runOnModel: () => model.addSchool(app.entryRemoval!.entry.schoolId),
    },
    annotateEntry: {
      isSkipped: !entry,
      runOnServices: () => listService.annotateEntry(entry.id, { note, familyOpinion }),
      runOnModel() {
        Object.assign(model.entries[index], { note, familyOpinion });
      },
    },
    moveEntry: {
      isSkipped: !entry,
      runOnServices: () => listService.moveEntry(entry.id, toIndex - index),
      runOnModel: () => model.reorderEntry(index, toIndex),
    },
    removeEntry: {
      isSkipped: !entry,
      async runOnServices() {
        app.entryRemoval = await listService.removeEntry(entry.id);
      },
      runOnModel: () => model.removeEntryAt(index),
    },
    restoreEntry: {
      isSkipped: !app.entryRemoval,
      async runOnServices() {
        await listService.restoreEntry(app.entryRemoval!);
        app.entryRemoval = null;
      },
      runOnModel: () => model.undoEntryRemoval(),
      runFirstWriteOnModel: () => model.restoreRemovedTags(),
    },
  };
}

function createTagOperations(app: AppProcess, model: Model, args: OperationArguments) {
  const { tagService, getSnapshot } = app.services;
  const { name } = args;
  const fields = { name, color: TAG_COLORS.blue };
  const entryIndex = args.firstNumber % model.entries.length;
  const tagIndex = args.secondNumber % model.tags.length;
  const entry = getSnapshot().listEntries[entryIndex];
  const tag = getSnapshot().tags[tagIndex];
  return {
    createTag: {
      runOnServices: () => tagService.saveTag(fields),
      runOnModel: () => model.createTag(name),
    },
    renameTag: {
      isSkipped: !tag,
      runOnServices: () => tagService.saveTag(fields, tag.id),
      runOnModel: () => model.renameTag(tagIndex, name),
    },
    deleteTag: {
      isSkipped: !tag,
      runOnServices: () => tagService.deleteTag(tag.id),
      runOnModel() {
        model.tags.splice(tagIndex, 1);
      },
    },
    toggleTag: {
      isSkipped: !entry || !tag,
      runOnServices: () => tagService.toggleEntryTag(entry.id, tag.id),
      runOnModel: () => model.toggleTag(entryIndex, tagIndex),
    },
    linkTag: {
      isSkipped: !entry,
      runOnServices: () => tagService.linkTagByName(entry.id, name),
      runOnModel: () => model.linkTag(entryIndex, name),
      runFirstWriteOnModel: () => model.createTag(name),
    },
  };
}

function createSetOperations(app: AppProcess, model: Model, args: OperationArguments) {
  const { resultSetService, getSnapshot } = app.services;
  const { shouldActivate } = args;
  const index = args.firstNumber % model.sets.length;
  const set = getSnapshot().resultSets[index];
  const label = `Set ${args.secondNumber}`;
  const content = args.firstNumber % 2 === 0 ? createAnswerSet() : createOfficialSet();
  return {
    saveSet: {
      runOnServices: () => resultSetService.saveSet({ label, content, shouldActivate }),
      runOnModel: () => model.addSet(label, shouldActivate),
    },
    renameSet: {
      isSkipped: !set,
      runOnServices: () => resultSetService.renameSet(set.id, label),
      runOnModel() {
        model.sets[index].label = label;
      },
    },
    activateSet: {
      isSkipped: !set,
      runOnServices: () => resultSetService.activateSet(set.id),
      runOnModel: () => model.activateSetAt(index),
    },
    deleteSet: {
      isSkipped: !set,
      async runOnServices() {
        app.setDeletion = await resultSetService.deleteSet(set.id);
      },
      runOnModel: () => model.deleteSetAt(index),
    },
    restoreSet: {
      isSkipped: !app.setDeletion,
      async runOnServices() {
        await resultSetService.restoreSet(app.setDeletion!);
        app.setDeletion = null;
      },
      runOnModel: () => model.undoSetDeletion(),
    },
  };
}

export function createOperations(app: AppProcess, model: Model, args: OperationArguments) {
  return {
    ...createListOperations(app, model, args),
    ...createTagOperations(app, model, args),
    ...createSetOperations(app, model, args),
  };
}

export type OperationName = keyof ReturnType<typeof createOperations>;
