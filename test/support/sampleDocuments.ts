import { TAG_COLORS } from '../../src/constants/colors';
import type { Language } from '../../src/i18n/formatters';
import { TRANSLATIONS } from '../../src/i18n/translations';
import { createAnswerSet, createEntries, SCHOOL_IDS } from './records';

const USER_TEXTS = {
  tr: {
    note: 'Tanıtım günü 14 Temmuz’da. Robotik kulübünü sor.',
    familyNote: 'Metroyla 20 dakika.',
    tagNames: ['eve yakın', 'hayalim', 'servis güzergâhı üstünde'],
  },
  en: {
    note: 'Open day on 14 July. Ask about the robotics club.',
    familyNote: '20 minutes by metro.',
    tagNames: ['near home', 'dream', 'on the school bus route'],
  },
};

/** The stored documents of a pupil who has used every feature. */
export function createSampleDocuments(language: Language) {
  const { suggestedLabel } = TRANSLATIONS[language].strings.resultSets;
  const { note, familyNote, tagNames } = USER_TEXTS[language];
  const { reach, safe, target, longestName, local, talent, girlsOnly } = SCHOOL_IDS;
  return {
    resultSets: [
      createAnswerSet(
        { label: suggestedLabel(1), isActive: false, createdAt: '2026-11-21T09:00:00.000Z' },
        '15/3 12/6 16/3 9/1 9/0 8/1',
      ),
      createAnswerSet(
        { label: suggestedLabel(2), isActive: false, createdAt: '2026-12-12T09:00:00.000Z' },
        '16/3 13/3 17/2 8/2 10/0 8/0',
      ),
      createAnswerSet({ label: suggestedLabel(3) }),
    ],
    listEntries: createEntries(
      [reach, safe, target, longestName, local, talent, girlsOnly],
      [
        { note, familyNote, familyOpinion: 'agree' },
        { familyOpinion: 'unsure' },
        {},
        { familyOpinion: 'against' },
        {},
        {},
        { schoolId: 'delisted' },
      ],
    ),
    tags: tagNames.map((name, index) => ({
      id: `tag-${index}`,
      name,
      color: Object.values(TAG_COLORS)[index],
    })),
    entryTags: [
      { entryId: reach, tagId: 'tag-1' },
      { entryId: safe, tagId: 'tag-0' },
      { entryId: target, tagId: 'tag-0' },
      { entryId: target, tagId: 'tag-2' },
    ],
  };
}
