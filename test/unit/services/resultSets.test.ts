import { shouldActivateByDefault, suggestLabel } from '../../../src/domain/resultSets/resultSets';
import type { ResultSetDraft } from '../../../src/domain/resultSets/types';
import {
  createAnswerSet,
  createAnswerSets,
  createOfficialSet,
  TIMESTAMP,
} from '../../support/records';
import { createStorage, startServices } from '../../support/startServices';

const DRAFT: ResultSetDraft = {
  label: 'New',
  content: { kind: 'official', examYear: 2026, score: 425, percentile: null },
  shouldActivate: false,
};

/** The sets are "Mock 1" to "Mock `setCount`", and the last is active. */
async function startWithSets(setCount: number) {
  const { resultSetService, storage } = await startServices(
    createStorage({ resultSets: createAnswerSets(setCount) }),
  );
  const getSets = () => storage.readData('resultSets')!;
  const getActiveLabels = () =>
    getSets()
      .filter(set => set.isActive)
      .map(set => set.label);
  return { service: resultSetService, getSets, getActiveLabels };
}

describe('saving a set', () => {
  it.each([
    [0, false, 'New'],
    [1, false, 'Mock 1'],
    [1, true, 'New'],
  ])(
    'beside %i sets with shouldActivate=%s leaves %s active',
    async (setCount, shouldActivate, expectedLabel) => {
      const { service, getActiveLabels } = await startWithSets(setCount);

      await service.saveSet({ ...DRAFT, shouldActivate });

      expect(getActiveLabels()).toEqual([expectedLabel]);
    },
  );

  it('activates by default unless an official result is active', () => {
    expect(
      shouldActivateByDefault([createOfficialSet({ isActive: false }), createAnswerSet()]),
    ).toBe(true);
    expect(shouldActivateByDefault([createOfficialSet()])).toBe(false);
  });

  it('suggests an unused label', () => {
    const formatLabel = (ordinal: number) => `Mock ${ordinal}`;

    expect(suggestLabel([], formatLabel)).toBe('Mock 1');
    expect(suggestLabel([createAnswerSet({ label: 'Mock 2' })], formatLabel)).toBe('Mock 3');
  });

  it('refuses the 201st set', async () => {
    const { service } = await startWithSets(199);
    await service.saveSet(DRAFT);

    await expect(service.saveSet(DRAFT)).rejects.toMatchObject({ violation: 'resultSetLimit' });
  });

  it('updates a set in place, also at the limit', async () => {
    const { service, getSets } = await startWithSets(200);

    await service.saveSet(DRAFT, 'Mock 1');

    expect(getSets()).toHaveLength(200);
    expect(getSets()[0]).toMatchObject({ id: 'Mock 1', label: 'New', createdAt: TIMESTAMP });
  });
});

describe('editing a set', () => {
  it('changes the planning source of that set only', async () => {
    const { service, getSets } = await startWithSets(2);

    await service.setPlanningSource('Mock 1', 'examScale');

    expect(getSets()).toMatchObject([
      { planningSource: 'examScale' },
      { planningSource: 'estimate' },
    ]);
  });
});

describe('deleting a set', () => {
  it('activates the most recent remaining set in place of the active one', async () => {
    const { service, getActiveLabels } = await startWithSets(4);
    await service.activateSet('Mock 2');

    await service.deleteSet('Mock 2');

    expect(getActiveLabels()).toEqual(['Mock 4']);
  });

  it.each(['Mock 1', 'Mock 3'])('is fully undone for %s', async setId => {
    const { service, getSets } = await startWithSets(3);

    await service.restoreSet((await service.deleteSet(setId))!);

    expect(getSets()).toEqual(createAnswerSets(3));
  });

  it('is undone without deactivating a set that was starred meanwhile', async () => {
    const { service, getActiveLabels } = await startWithSets(3);
    const deletion = await service.deleteSet('Mock 3');
    await service.activateSet('Mock 1');

    await service.restoreSet(deletion!);

    expect(getActiveLabels()).toEqual(['Mock 1']);
  });

  it('cannot be undone past the limit', async () => {
    const { service } = await startWithSets(200);
    const deletion = await service.deleteSet('Mock 1');
    await service.saveSet(DRAFT);

    await expect(service.restoreSet(deletion!)).rejects.toMatchObject({
      violation: 'resultSetLimit',
    });
  });
});
