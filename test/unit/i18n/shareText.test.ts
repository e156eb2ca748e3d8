import { createPlan } from '../../../src/domain/planning/plan';
import type { ExemptibleSubject } from '../../../src/domain/scoring/subjects';
import {
  createShareText,
  SHARE_OPTIONS,
  type ShareOption,
  type ShareRequest,
} from '../../../src/i18n/shareText';
import { TRANSLATIONS } from '../../../src/i18n/translations';
import { catalog, createAnswerSet, createTestChoices, SCHOOL_IDS } from '../../support/records';
import { createTags } from '../../support/tagRecords';

const { reach, target, local, talent, nineYears, boysOnlyWithoutScore } = SCHOOL_IDS;

function createText(overrides: Partial<ShareRequest> = {}) {
  const [choice] = createTestChoices(
    [target],
    [{ note: 'Robotics club', familyOpinion: 'against', familyNote: 'Too far' }],
  );
  return createShareText({
    choices: [{ ...choice, tags: createTags(['near home']) }],
    plan: createPlan(catalog, createAnswerSet()),
    options: [],
    deviceYear: 2026,
    catalog,
    translation: TRANSLATIONS.en,
    ...overrides,
  });
}

describe('createShareText', () => {
  it('groups local, exam-based and talent choices, each numbered from 1 in list order', () => {
    const { heading, groups, footer } = TRANSLATIONS.en.strings.share;

    const text = createText({ choices: createTestChoices([talent, target, local, reach]) });

    expect(text.match(/^\S.*/gm)).toEqual([
      heading,
      groups.local,
      '1. Atatürk Anadolu Lisesi',
      groups.central_exam,
      '1. Gazi Anadolu Lisesi',
      '2. Fahreddin Kerim Gökay Anadolu Lisesi',
      groups.talent_exam,
      '1. Alaeddin Yavaşça Güzel Sanatlar Lisesi',
      footer,
    ]);
  });

  it('omits an empty group', () => {
    expect(createText()).not.toContain(TRANSLATIONS.en.strings.share.groups.local);
  });

  it('identifies the programme', () => {
    expect(createText({ choices: createTestChoices([nineYears]) })).toMatch(
      /Beşiktaş, İstanbul.*German.*Prep year/,
    );
  });

  it.each([
    ['en', /Base score 413\.40.*7\.79%.*Quota 210/],
    ['tr', /Taban puan 413,40.*%7,79.*Kontenjan 210/],
  ] as const)('gives the latest figures in %s', (language, expectedPattern) => {
    expect(createText({ translation: TRANSLATIONS[language] })).toMatch(expectedPattern);
  });

  it('never substitutes an older base score', () => {
    expect(createText({ choices: createTestChoices([boysOnlyWithoutScore]) })).not.toContain(
      '285.36',
    );
  });

  it.each<[ShareOption[], string[]]>([
    [[], []],
    [['notes'], ['Robotics club', 'near home']],
    [['opinions'], ['Against', 'Too far']],
    [['score'], ['412.59']],
  ])('with options %j includes only the private content %j', (options, expectedContent) => {
    const privateContent = ['Robotics club', 'near home', 'Against', 'Too far', '412.59', 'Target'];

    const text = createText({ options });

    expect(privateContent.filter(content => text.includes(content))).toEqual(expectedContent);
  });

  it('omits the score when no set is saved', () => {
    expect(createText({ options: ['score'], plan: null })).toBe(createText());
  });

  it.each(['tr', 'en'] as const)('is the same in %s with and without exemptions', language => {
    function shareFullMarks(exemptSubjects: ExemptibleSubject[]) {
      const set = createAnswerSet({ exemptSubjects }, '20/0 20/0 20/0 10/0 10/0 10/0');
      return createText({
        plan: createPlan(catalog, set),
        options: [...SHARE_OPTIONS],
        translation: TRANSLATIONS[language],
      });
    }

    expect(shareFullMarks(['english', 'religion'])).toBe(shareFullMarks([]));
  });

  it("includes the preference code in the code's year", () => {
    expect(createText({ deviceYear: 2026 })).toContain('2026 preference code: 24926');
  });

  it.each([2025, 2027])('omits the 2026 preference code in %i', deviceYear => {
    expect(createText({ deviceYear })).not.toMatch(/24926|preference code/);
  });

  it('names and marks a delisted school', () => {
    const text = createText({ choices: createTestChoices([target], [{ schoolId: 'delisted' }]) });

    expect(text).toMatch(
      /1\. Gazi Anadolu Lisesi.*Küçükçekmece, İstanbul.*School no longer listed/s,
    );
  });

  it('indents every line of a note, so that none reads as a choice', () => {
    const choices = createTestChoices([target], [{ note: 'Ask about\n2. language' }]);

    expect(createText({ choices, options: ['notes'] })).toMatch(/^ +2\. language$/m);
  });
});
