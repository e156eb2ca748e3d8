import { RuleViolationError } from '../../../src/domain/errors';
import { ComparisonStore } from '../../../src/services/ComparisonStore';

let store: ComparisonStore;

beforeEach(() => {
  store = new ComparisonStore();
  ['a', 'b', 'c', 'd'].forEach(schoolId => store.addSchool(schoolId));
});

describe('a comparison of four schools', () => {
  it('refuses a fifth', () => {
    expect(() => store.addSchool('e')).toThrow(new RuleViolationError('comparisonLimit'));
  });

  it('ignores a school that it already has', () => {
    store.addSchool('b');

    expect(store.getSnapshot().schoolIds).toEqual(['a', 'b', 'c', 'd']);
  });

  it('accepts another school after a removal', () => {
    store.removeSchool('b');
    store.addSchool('e');

    expect(store.getSnapshot().schoolIds).toEqual(['a', 'c', 'd', 'e']);
  });
});
