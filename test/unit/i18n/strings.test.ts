import { createPlan } from '../../../src/domain/planning/plan';
import {
  describeRank,
  describeSchool,
  getFullSchoolName,
  getSchoolFacts,
} from '../../../src/i18n/descriptions';
import { TRANSLATIONS } from '../../../src/i18n/translations';
import { catalog, createAnswerSet, getSchool, SCHOOL_IDS } from '../../support/records';

describe.each(['tr', 'en'] as const)('the %s string table', language => {
  const { strings } = TRANSLATIONS[language];

  it('names every language of the dataset', () => {
    expect(Object.keys(strings.schoolFacts.languages)).toEqual(
      expect.arrayContaining(catalog.languages),
    );
  });

  it('tells every two programmes with the same admission apart', () => {
    const names = catalog.schools
      .map(school => `${school.admission}: ${getFullSchoolName(school, strings)}`)
      .sort();

    expect(names.filter((name, index) => name === names[index - 1])).toEqual([]);
  });
});

describe('English descriptions', () => {
  const { strings } = TRANSLATIONS.en;

  it.each([
    ['s030083', 'Merkez, Afyonkarahisar'],
    ['s340270', 'Beşiktaş, İstanbul · German · Prep year'],
    ['s340703', 'Küçükçekmece, İstanbul · Fen ve Sosyal Bilimler Programı · English · Girls only'],
    ['s060422', 'Yenimahalle, Ankara · Yiyecek İçecek Hizmetleri · Vocational track · English'],
  ])('identify %s as %s', (schoolId, expectedText) => {
    expect(describeSchool(getSchool(schoolId), strings).replace(/\s/g, ' ')).toBe(expectedText);
  });

  it.each(['prepYear', 'gender', 'boarding'])('leave an unknown %s without a value', fact => {
    expect(getSchoolFacts(getSchool(SCHOOL_IDS.local), strings)).toContainEqual({
      fact,
      value: null,
    });
  });

  it('say where a rank came from', () => {
    const { rank } = createPlan(catalog, createAnswerSet());

    expect(describeRank(rank, TRANSLATIONS.en)).toMatch(/5\.18%.*2026 exam scale/);
  });

  it('state both limits in the five-choice banner', () => {
    expect(strings.list.originalLimitBanner).toBe(
      "You have more than five exam-based choices. Only five could be submitted under the original rule; the 2026 guide allows ten. Check this year's guide.",
    );
  });
});
