import type { Choice } from '../../../src/domain/list/choices';
import { replayList, type YearReplay } from '../../../src/domain/list/replay';
import { getOfficialRank } from '../../../src/domain/planning/rank';
import { catalog, createTestChoices, getExamSchoolIds, SCHOOL_IDS } from '../../support/records';

const { reach, target, safe, local, talent, nineYears, threeYears } = SCHOOL_IDS;

/** A 2027 result, so that every replayed year is judged by percentile. */
function replayAtPercentile(percentile: number, choices: Choice[], replayCatalog = catalog) {
  const rank = getOfficialRank(catalog, { examYear: 2027, score: 400, percentile });
  return replayList(replayCatalog, choices, rank);
}

function getPlacements(replays: YearReplay[]) {
  return replays.map(({ placement }) => placement?.entry.schoolId ?? null);
}

describe('replayList', () => {
  it('covers the last five years with scores, newest first', () => {
    const meta = { ...catalog.meta, years: [...catalog.meta.years, 2027] };

    const replays = replayAtPercentile(5, createTestChoices([safe]), { ...catalog, meta });

    expect(replays.map(({ year }) => year)).toEqual([2026, 2025, 2024, 2023, 2022]);
  });

  it('places the pupil in the first choice whose cut-off they clear', () => {
    // The cut-offs of `target` from 2026 back are 7.79, 8.63, 7.78, 7.67 and 7.79.
    const replays = replayAtPercentile(7.79, createTestChoices([reach, target, safe]));

    expect(getPlacements(replays)).toEqual([target, target, safe, safe, target]);
  });

  it('follows the list order rather than the base scores', () => {
    expect(getPlacements(replayAtPercentile(1, createTestChoices([safe, reach])))).toEqual(
      Array(5).fill(safe),
    );
  });

  it('never places the pupil in a local or talent school', () => {
    const replays = replayAtPercentile(5, createTestChoices([local, talent, nineYears]));

    expect(replays).toMatchObject(Array(5).fill({ placement: null, skippedChoices: [] }));
  });

  it('names a choice that is passed over for lack of figures', () => {
    const choices = createTestChoices([threeYears, safe]);

    const [, replay2025, replay2024] = replayAtPercentile(5, choices);

    expect(replay2025).toMatchObject({ placement: choices[0], skippedChoices: [] });
    expect(replay2024).toMatchObject({ placement: choices[1], skippedChoices: [choices[0]] });
  });

  it("judges the pupil's own exam year by score", () => {
    const rank = getOfficialRank(catalog, { examYear: 2026, score: 413, percentile: 7 });

    const replays = replayList(catalog, createTestChoices([target, safe]), rank);

    expect(getPlacements(replays)).toEqual([safe, target, target, target, target]);
  });

  it.each([
    [9, false],
    [10, true],
  ])('after %i missed choices sets exceedsChoiceLimit=%s', (missedCount, exceedsChoiceLimit) => {
    const [replay] = replayAtPercentile(
      9,
      createTestChoices([local, ...getExamSchoolIds(missedCount), safe]),
    );

    expect(replay).toMatchObject({ placement: { entry: { schoolId: safe } }, exceedsChoiceLimit });
  });
});
