import { omit } from 'lodash-es';
import { miniDataset } from '../../support/miniDataset';
import { Workspace } from './workspace';

let workspace: Workspace;
beforeEach(() => {
  workspace = new Workspace();
});
afterEach(() => workspace.removeFiles());

function findSchool(schoolId: string) {
  return miniDataset.schools.find(school => school.id === schoolId);
}

function getSchoolIds(indexes: number[]) {
  return indexes.map(index => miniDataset.schools[index]?.id);
}

describe('schools', () => {
  it('carry the figures of the latest year', () => {
    expect(findSchool('s340673')).toMatchObject({
      baseScore: 413.4038,
      percentile: 7.79,
      quota: 210,
    });
  });

  it('have no base score when only an earlier year has one', () => {
    expect(findSchool('s060063')).toMatchObject({ baseScore: null, percentile: null, quota: 24 });
  });

  it('keep an empty cell unknown rather than false', () => {
    expect(findSchool('s030083')).toMatchObject({
      hasPrepYear: null,
      gender: null,
      boarding: null,
    });
  });

  it('have their folded name, district, city and field in the search index', () => {
    expect(miniDataset.searchIndex.words).toEqual(
      expect.arrayContaining(['yavasca', 'kucukcekmece', 'istanbul', 'muzik']),
    );
  });
});

describe('name order', () => {
  const UNSORTED_NAMES = ['Zile', 'Çankaya', 'Ilgaz', 'İzmir', 'Ceyhan'];
  const SORTED_NAMES = ['Ceyhan', 'Çankaya', 'Ilgaz', 'İzmir', 'Zile'];

  function buildWithUnsortedNames() {
    workspace.appendRows(
      'cities.csv',
      UNSORTED_NAMES.map((name, index) => `${70 + index},${name}`),
    );
    workspace.appendRows(
      'schools.csv',
      UNSORTED_NAMES.map((name, index) => `x${index},70,${name},${name},other,local,${name},,,,,`),
    );
    const { schools, cities, fields } = workspace.buildDataset();
    return {
      schools: schools.map(school => school.name),
      cities: cities.map(city => city.name),
      districts: cities.find(city => city.code === 70)?.districts,
      fields,
    };
  }

  it.each(['schools', 'cities', 'districts', 'fields'] as const)('is Turkish for %s', key => {
    const names = buildWithUnsortedNames()[key];

    expect(names?.filter(name => UNSORTED_NAMES.includes(name))).toEqual(SORTED_NAMES);
  });

  it('sorts schools of the same name by city, then by district', () => {
    workspace.appendRows('schools.csv', [
      'x1,6,Sincan,Atatürk Anadolu Lisesi,anatolian,local,,,,,,',
      'x2,6,Çankaya,Atatürk Anadolu Lisesi,anatolian,local,,,,,,',
    ]);

    const namesakes = workspace
      .buildDataset()
      .schools.filter(({ name }) => name.startsWith('Atatürk'));

    expect(namesakes.map(school => school.id)).toEqual(['s030083', 'x2', 'x1', 's600020']);
  });
});

describe('sort orders', () => {
  it.each(['ascending', 'descending'] as const)('put missing figures last when %s', direction => {
    const schoolIds = getSchoolIds(miniDataset.sortOrders.baseScore[direction]);

    expect(schoolIds.slice(-4)).toEqual(['s340665', 's030083', 's600020', 's060063']);
  });

  it.each(['ascending', 'descending'] as const)('keep ties in name order when %s', direction => {
    const { sortOrders, schools } = miniDataset;

    const tiedIndexes = sortOrders.quota[direction].filter(index => schools[index]?.quota === 60);

    expect(getSchoolIds(tiedIndexes)).toEqual(['s060422', 's340270', 's340271', 's340703']);
  });

  it('distinguish scores that are equal at two decimals', () => {
    workspace.replaceText('year_stats.csv', '497.7581', '494.4244');

    const { descending } = workspace.buildDataset().sortOrders.baseScore;

    expect(getSchoolIds(descending).slice(0, 3)).toEqual(['s340270', 's340271', 's060076']);
  });
});

describe('summary fields', () => {
  it('count the programmes of one school as one institution', () => {
    expect(miniDataset.meta.institutionCount).toBe(miniDataset.schools.length - 1);
  });

  it('list the most frequent language first', () => {
    expect(miniDataset.languages).toEqual(['en', 'de']);
  });
});

describe('a new year with quotas and codes but no scores', () => {
  beforeEach(() => workspace.appendRows('year_stats.csv', ['s340673,2027,,,180,31001']));

  it('is added to the years and year stats', () => {
    const { meta, yearStats } = workspace.buildDataset();

    expect(meta.years).toEqual([2024, 2025, 2026, 2027]);
    expect(yearStats.filter(stat => stat.year === 2027)).toEqual([
      {
        schoolId: 's340673',
        year: 2027,
        baseScore: null,
        percentile: null,
        quota: 180,
        preferenceCode: '31001',
      },
    ]);
  });

  it('changes the version', () => {
    expect(workspace.buildDataset().meta.version).not.toBe(miniDataset.meta.version);
  });

  it('changes nothing else', () => {
    const changedPaths = ['meta.years', 'meta.version', 'yearStats'];

    expect(omit(workspace.buildDataset(), changedPaths)).toEqual(omit(miniDataset, changedPaths));
  });
});

describe('a new year with scores and a percentile table', () => {
  beforeEach(() => {
    workspace.appendRows('year_stats.csv', ['s340673,2027,420.5,7.5,180,31001']);
    workspace.appendRows('percentiles.csv', ['2027,500,0.01', '2027,150,99.5']);
  });

  it('becomes the latest year', () => {
    expect(workspace.buildDataset().meta).toMatchObject({
      latestYear: 2027,
      version: expect.stringMatching(/^2027\.[0-9a-f]{8}$/),
    });
  });

  it('replaces the base score of every school', () => {
    const scoredSchools = workspace
      .buildDataset()
      .schools.filter(school => school.baseScore !== null);

    expect(scoredSchools).toMatchObject([{ id: 's340673', baseScore: 420.5 }]);
  });
});
