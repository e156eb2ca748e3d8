import { createCatalog } from '../../../src/domain/dataset/catalog';
import { loadBundledDataset } from '../../../src/services/bundledDataset';

const dataset = loadBundledDataset();

describe('the bundled dataset', () => {
  it('has the totals that docs/data.md states', () => {
    expect(dataset.meta).toMatchObject({
      latestYear: 2026,
      interpolatedYears: [2026],
      institutionCount: 8313,
      programmeCounts: { central_exam: 3154, local: 5653, talent_exam: 502 },
    });
  });

  it("orders year stats so that the catalog's binary search finds each one", () => {
    const catalog = createCatalog(dataset);

    const unreachableStats = dataset.yearStats.filter(
      stat => catalog.findYearStat(stat.schoolId, stat.year) !== stat,
    );

    expect(unreachableStats).toEqual([]);
  });
});
