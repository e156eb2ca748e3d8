import type { SchoolType } from '../../../src/domain/dataset/types';
import { checkList, type FindingKind } from '../../../src/domain/list/listCheck';
import type { ListEntry } from '../../../src/domain/list/types';
import { catalog, createTestChoices, getExamSchoolIds, SCHOOL_IDS } from '../../support/records';

const { reach, target, lowerTarget, safe, local, talent, girlsOnly, boysOnlyWithoutScore } =
  SCHOOL_IDS;
const PLANNING_SCORE = 412.59;

function getLocalSchoolIds(type: SchoolType, schoolCount: number) {
  return catalog.schools
    .filter(school => school.admission === 'local' && school.type === type)
    .slice(0, schoolCount)
    .map(school => school.id);
}

/** The school ids of each finding of `kind`. */
function getFindings(kind: FindingKind, schoolIds: string[], overrides: Partial<ListEntry>[] = []) {
  return checkList(createTestChoices(schoolIds, overrides), PLANNING_SCORE)
    .filter(finding => finding.kind === kind)
    .map(finding => finding.choices.map(choice => choice.entry.schoolId));
}

describe('checkList', () => {
  it('finds nothing in a well-ordered list', () => {
    expect(checkList(createTestChoices([reach, target, safe, local]), PLANNING_SCORE)).toEqual([]);
  });

  it('reports exam-based choices without a Safe one', () => {
    expect(getFindings('noSafeChoice', [reach, local, boysOnlyWithoutScore])).toEqual([
      [reach, boysOnlyWithoutScore],
    ]);
  });

  it('does not count a Safe choice past the tenth', () => {
    const reachIds = getExamSchoolIds(10);

    expect(getFindings('noSafeChoice', [...reachIds, safe])).toEqual([reachIds]);
  });

  it('skips the Safe checks without a planning score', () => {
    expect(checkList(createTestChoices([safe, reach, local]), null)).toEqual([]);
  });

  it('reports clearly higher base scores below a Safe choice', () => {
    expect(getFindings('higherBelowSafe', [safe, local, reach, target])).toEqual([
      [safe, reach, target],
    ]);
  });

  it('accepts a base score six points higher below a Safe choice', () => {
    expect(getFindings('higherBelowSafe', [safe, lowerTarget])).toEqual([]);
  });

  it('accepts a higher base score below a Target choice', () => {
    expect(getFindings('higherBelowSafe', [lowerTarget, reach, safe])).toEqual([]);
  });

  it('accepts ten exam-based choices beside other choices', () => {
    expect(getFindings('tooManyExamChoices', [local, talent, ...getExamSchoolIds(10)])).toEqual([]);
  });

  it('reports the eleventh exam-based choice', () => {
    expect(getFindings('tooManyExamChoices', [...getExamSchoolIds(10), safe])).toEqual([[safe]]);
  });

  it('reports a list without a local choice', () => {
    expect(getFindings('noLocalChoice', [safe, talent])).toHaveLength(1);
  });

  it('reports local choices from the sixth on', () => {
    const schoolIds = [...getLocalSchoolIds('anatolian', 3), ...getLocalSchoolIds('imam_hatip', 3)];

    expect(getFindings('tooManyLocalChoices', schoolIds.slice(0, 5))).toEqual([]);
    expect(getFindings('tooManyLocalChoices', schoolIds)).toEqual([[schoolIds[5]]]);
  });

  it('accepts three local choices of one type beside an exam-based one', () => {
    expect(getFindings('tooManyLocalOfType', [safe, ...getLocalSchoolIds('anatolian', 3)])).toEqual(
      [],
    );
  });

  it('reports four local choices of one type', () => {
    const schoolIds = getLocalSchoolIds('anatolian', 4);

    expect(getFindings('tooManyLocalOfType', schoolIds)).toEqual([schoolIds]);
  });

  it('reports girls-only and boys-only schools together', () => {
    expect(getFindings('girlsAndBoysOnly', [girlsOnly, safe, boysOnlyWithoutScore])).toEqual([
      [girlsOnly, boysOnlyWithoutScore],
    ]);
  });

  it('accepts a girls-only school beside mixed and unknown ones', () => {
    expect(getFindings('girlsAndBoysOnly', [girlsOnly, safe, local])).toEqual([]);
  });

  it('reports a talent school', () => {
    expect(getFindings('talentSchool', [local, talent])).toEqual([[talent]]);
  });

  it('reports a choice that the family is against', () => {
    expect(
      getFindings(
        'familyAgainst',
        [reach, safe],
        [{ familyOpinion: 'unsure' }, { familyOpinion: 'against' }],
      ),
    ).toEqual([[safe]]);
  });

  it('reports a school that is no longer listed', () => {
    expect(getFindings('noLongerListed', [reach, safe], [{ schoolId: 'delisted' }])).toEqual([
      ['delisted'],
    ]);
  });
});
