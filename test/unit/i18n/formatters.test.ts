import fc from 'fast-check';
import { METRICS } from '../../../src/domain/dataset/types';
import { parseScore } from '../../../src/domain/input/decimal';
import { calculateRoundedNets } from '../../../src/domain/scoring/nets';
import { FORMATTERS, type Formatters } from '../../../src/i18n/formatters';
import { createAnswerSheet } from '../../support/records';

type FormatCase = [english: string, turkish: string, format: (formatters: Formatters) => string];

const CASES: FormatCase[] = [
  ['9,309', '9.309', ({ formatInteger }) => formatInteger(9309)],
  ['211.00', '211,00', ({ formatDecimal }) => formatDecimal(211)],
  ['331.77', '331,77', ({ formatDecimal }) => formatDecimal(331.765)],
  ['−5.00', '−5,00', ({ formatDecimal }) => formatDecimal(-5)],
  ['412.5934', '412,5934', ({ formatExact }) => formatExact(412.5934)],
  ['429.50', '429,50', ({ formatMetric }) => formatMetric('baseScore', 429.497)],
  ['5.80%', '%5,80', ({ formatMetric }) => formatMetric('percentile', 5.8)],
  ['210', '210', ({ formatMetric }) => formatMetric('quota', 210)],
  ['+0.23', '+0,23', ({ formatChange }) => formatChange('baseScore', 0.23)],
  ['−30', '−30', ({ formatChange }) => formatChange('quota', -30)],
  ['0.00', '0,00', ({ formatChange }) => formatChange('percentile', 0)],
  ['0.01%', '%0,01', ({ formatRank }) => formatRank(0.01)],
  ['<0.01%', '<%0,01', ({ formatRank }) => formatRank(0)],
  ['>99%', '>%99', ({ formatRank }) => formatRank(100)],
  ['7.17–8.80%', '%7,17–8,80', ({ formatBand }) => formatBand({ best: 7.17, worst: 8.8 })],
  ['0.05%', '%0,05', ({ formatBand }) => formatBand({ best: 0.05, worst: 0.05 })],
  ['98.50% – >99%', '%98,50 – >%99', ({ formatBand }) => formatBand({ best: 98.5, worst: 100 })],
  [
    '362–443',
    '362–443',
    ({ formatRange }) => formatRange({ metric: 'baseScore', min: 362, max: 443 }),
  ],
  [
    '0.5–8%',
    '%0,5–8',
    ({ formatRange }) => formatRange({ metric: 'percentile', min: 0.5, max: 8 }),
  ],
  ['2.0%', '%2,0', ({ formatPercentage }) => formatPercentage(2)],
  ['15 Aug 2026', '15 Ağu 2026', ({ formatIsoDate }) => formatIsoDate('2026-08-15')],
  [
    '4 Feb 2027',
    '4 Şub 2027',
    ({ formatTimestamp }) => formatTimestamp(new Date(2027, 1, 4, 0, 30).toISOString()),
  ],
];

describe('formatters', () => {
  it.each(CASES)('give %s in English and %s in Turkish', (english, turkish, format) => {
    expect([format(FORMATTERS.en), format(FORMATTERS.tr)]).toEqual([english, turkish]);
  });

  it.each(METRICS)('give a dash for a missing %s', metric => {
    expect(FORMATTERS.tr.formatMetric(metric, null)).toBe('—');
    expect(FORMATTERS.en.formatChange(metric, null)).toBe('—');
  });

  it('give no minus sign to a net that rounds to zero', () => {
    const nets = calculateRoundedNets(createAnswerSheet('1/2 0/0 0/0 0/4 0/0 0/0', ['religion']));

    expect(FORMATTERS.en.formatDecimal(nets.religion)).toBe('0.00');
  });

  it.each(['tr', 'en'] as const)('write a score in %s that parses back unchanged', language => {
    fc.assert(
      fc.property(fc.integer({ min: 1_000_000, max: 5_000_000 }), tenThousandths => {
        const score = tenThousandths / 10_000;

        expect(parseScore(FORMATTERS[language].formatExact(score)).value).toBe(score);
      }),
    );
  });
});
