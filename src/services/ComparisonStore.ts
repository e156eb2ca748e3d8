import without from 'lodash-es/without';
import { addToComparison } from '../domain/comparison';
import { ObservableValue } from '../utils/ObservableValue';

/** The schools selected for comparison. Held in memory only. */
export class ComparisonStore extends ObservableValue<{ schoolIds: string[] }> {
  constructor() {
    super({ schoolIds: [] });
  }

  /** @throws RuleViolationError when the comparison is full */
  addSchool(schoolId: string): void {
    this.publishChanges({ schoolIds: addToComparison(this.getSnapshot().schoolIds, schoolId) });
  }

  removeSchool(schoolId: string): void {
    this.publishChanges({ schoolIds: without(this.getSnapshot().schoolIds, schoolId) });
  }

  clearSelection(): void {
    this.publishChanges({ schoolIds: [] });
  }
}
