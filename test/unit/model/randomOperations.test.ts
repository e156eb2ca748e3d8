import fc from 'fast-check';
import { RuleViolationError } from '../../../src/domain/errors';
import { StorageWriteError } from '../../../src/services/storage/errors';
import { MemoryStorage } from '../../support/MemoryStorage';
import { getChoices, startServices, type TestServices } from '../../support/startServices';
import { Model } from './Model';
import {
  argumentsArbitrary,
  createOperations,
  type AppProcess,
  type Operation,
  type OperationArguments,
  type OperationName,
} from './operations';

/** Additions outweigh removals, so that the list reaches its limit. */
const OPERATION_WEIGHTS: Record<OperationName, number> = {
  addSchool: 12,
  addRemovedSchool: 2,
  annotateEntry: 3,
  moveEntry: 3,
  removeEntry: 3,
  restoreEntry: 3,
  createTag: 1,
  renameTag: 1,
  deleteTag: 2,
  toggleTag: 4,
  linkTag: 5,
  saveSet: 2,
  renameSet: 1,
  activateSet: 1,
  deleteSet: 2,
  restoreSet: 2,
};

/** `failure` rejects one write. `restart` loses that write and all later ones, then relaunches. */
interface Fault {
  kind: 'failure' | 'restart';
  writeIndex: number;
}

interface Step {
  name: OperationName;
  args: OperationArguments;
  fault: Fault | null;
}

const faultArbitrary = fc.record<Fault>({
  kind: fc.constantFrom('failure', 'failure', 'restart'),
  writeIndex: fc.nat(2),
});

const stepArbitrary = fc.record<Step>({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as OperationName),
    })),
  ),
  args: argumentsArbitrary,
  fault: fc.oneof({ weight: 2, arbitrary: fc.constant(null) }, faultArbitrary),
});

function getVisibleState(services: TestServices) {
  const { tags, resultSets } = services.getSnapshot();
  return {
    entries: getChoices(services).map(choice => {
      const { schoolId, position, note, familyOpinion } = choice.entry;
      return {
        schoolId,
        position,
        note,
        familyOpinion,
        tagNames: choice.tags.map(tag => tag.name),
      };
    }),
    tagNames: tags.map(tag => tag.name),
    sets: resultSets.map(({ label, isActive }) => ({ label, isActive })),
  };
}

/** Resolves to "saved", "firstWriteFailed", "secondWriteFailed" or the violated rule. */
async function runWithFault(operation: Operation, storage: MemoryStorage, fault: Fault | null) {
  let writeIndex = -1;
  storage.setFailurePredicate(() => {
    writeIndex += 1;
    return fault?.kind === 'restart'
      ? writeIndex >= fault.writeIndex
      : writeIndex === fault?.writeIndex;
  });
  try {
    await operation.runOnServices();
    return 'saved';
  } catch (error) {
    if (error instanceof RuleViolationError) {
      return error.violation;
    }
    if (error instanceof StorageWriteError && fault) {
      return fault.writeIndex === 0 ? 'firstWriteFailed' : 'secondWriteFailed';
    }
    throw error;
  } finally {
    storage.clearFailures();
  }
}

/** Compares the services with the model after each step. Resolves to the steps' outcomes. */
async function verifySteps(steps: Step[]) {
  const storage = new MemoryStorage();
  const model = new Model();
  const outcomes: string[] = [];
  let app: AppProcess = { services: await startServices(storage) };

  for (const { name, args, fault } of steps) {
    const operation: Operation = createOperations(app, model, args)[name];
    if (operation.isSkipped) {
      continue;
    }
    const outcome = await runWithFault(operation, storage, fault);
    if (outcome === 'secondWriteFailed') {
      operation.runFirstWriteOnModel?.();
    } else if (outcome !== 'firstWriteFailed') {
      expect(outcome).toBe(operation.runOnModel() ?? 'saved');
    }
    if (fault?.kind === 'restart') {
      app = { services: await startServices(storage) };
    }
    expect(getVisibleState(app.services)).toEqual(model.getVisibleState());
    outcomes.push(outcome);
  }

  expect(getVisibleState(await startServices(storage))).toEqual(model.getVisibleState());
  return outcomes;
}

it('agrees with the model over random operations, failed writes and restarts', async () => {
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 500, size: 'max' }));
  const outcomes: string[] = [];

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      outcomes.push(...(await verifySteps(steps)));
    }),
    { numRuns: 30, endOnFailure: true },
  );

  expect(outcomes.length).toBeGreaterThan(5000);
  expect(new Set(outcomes)).toEqual(
    new Set([
      'saved',
      'firstWriteFailed',
      'secondWriteFailed',
      'duplicateEntry',
      'entryLimit',
      'duplicateTagName',
    ]),
  );
});
