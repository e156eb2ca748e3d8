import { EMPTY_FILTERS } from '../../../src/domain/search/filters';
import { createTextIndex } from '../../../src/domain/search/textIndex';
import { matchTexts } from '../../../src/domain/search/textSearch';
import { runQuery } from './runQuery';

const TEXTS = [
  'İstanbul',
  'Isparta',
  'Kabataş Erkek Lisesi',
  'Ankara Fen Lisesi',
  'Prof. Dr. Sabahattin Zaim',
  'Kâğıthane',
  'Şanlıurfa',
  'Hacı Bektaş Veli',
  'Kur’an',
];
const index = createTextIndex(TEXTS);

function findTexts(query: string) {
  const matchFlags = matchTexts(index, query);
  return TEXTS.filter((_text, textNumber) => matchFlags[textNumber]);
}

describe('text search', () => {
  it.each([
    ['istanbul', 'İstanbul'],
    ['ISTANBUL', 'İstanbul'],
    ['i\u0307stanbul', 'İstanbul'],
    ['ISPARTA', 'Isparta'],
    ['ısparta', 'Isparta'],
    ['kabatas', 'Kabataş Erkek Lisesi'],
    ['  fen   ankara ', 'Ankara Fen Lisesi'],
    ['prof.dr zaim', 'Prof. Dr. Sabahattin Zaim'],
    ['kagithane', 'Kâğıthane'],
    ['urfa', 'Şanlıurfa'],
    ['hacibektas', 'Hacı Bektaş Veli'],
    ["kur'an", 'Kur’an'],
    ['(kuran', 'Kur’an'],
  ])('matches "%s" to %s', (query, expectedText) => {
    expect(findTexts(query)).toEqual([expectedText]);
  });

  it.each(['', '   ', '.*'])('matches everything for "%s", which has no words', query => {
    expect(findTexts(query)).toEqual(TEXTS);
  });

  it.each(['fen kabatas', 'istanbulisparta', '🏫'])('matches nothing for "%s"', query => {
    expect(findTexts(query)).toEqual([]);
  });
});

describe('name order', () => {
  it('follows the Turkish alphabet', () => {
    const expectedOrder = ['Ceyhan', 'Çankaya', 'Ilgaz', 'İzmir', 'Zile'];
    const { schools } = runQuery({
      filters: EMPTY_FILTERS,
      sort: { key: 'name', direction: 'ascending' },
      planningScore: null,
    });

    const firstWords = new Set(schools.map(school => school.name.split(' ')[0]));

    expect([...firstWords].filter(word => expectedOrder.includes(word))).toEqual(expectedOrder);
  });
});
