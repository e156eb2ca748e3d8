import { createChoices, filterChoices, type ChoiceFilter } from '../../../src/domain/list/choices';
import {
  catalog,
  createEntries,
  createTestChoices,
  getSchool,
  SCHOOL_IDS,
} from '../../support/records';
import { createTags } from '../../support/tagRecords';

const { reach, target, safe } = SCHOOL_IDS;

describe('filterChoices', () => {
  const choices = createChoices(
    catalog,
    createEntries(
      [reach, target, safe],
      [{ familyOpinion: 'against' }, {}, { familyOpinion: 'against' }],
    ),
    createTags(['near']),
    [
      { entryId: target, tagId: 'near' },
      { entryId: safe, tagId: 'near' },
    ],
  );

  it.each<[ChoiceFilter, number[]]>([
    [{ tagId: null, familyOpinion: null }, [1, 2, 3]],
    [{ tagId: 'near', familyOpinion: null }, [2, 3]],
    [{ tagId: null, familyOpinion: 'against' }, [1, 3]],
    [{ tagId: null, familyOpinion: 'none' }, [2]],
    [{ tagId: 'near', familyOpinion: 'against' }, [3]],
  ])('with %j keeps the true positions %j', (filter, expectedPositions) => {
    expect(filterChoices(choices, filter).map(({ entry }) => entry.position)).toEqual(
      expectedPositions,
    );
  });
});

describe('createChoices', () => {
  it('identifies a delisted school by its stored name and location', () => {
    const [choice] = createTestChoices([target], [{ schoolId: 'delisted' }]);

    expect(choice).toMatchObject({
      school: undefined,
      identity: { name: 'Gazi Anadolu Lisesi', district: 'Küçükçekmece', cityName: 'İstanbul' },
    });
  });

  it('uses the current name of a renamed school', () => {
    const schoolSnapshot = { ...getSchool(target), name: 'Former name' };

    expect(createTestChoices([target], [{ schoolSnapshot }])[0].identity.name).toBe(
      'Gazi Anadolu Lisesi',
    );
  });
});
