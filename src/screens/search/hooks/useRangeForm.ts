import isEqual from 'lodash-es/isEqual';
import { useState } from 'react';
import type { DecimalError } from '../../../domain/input/decimal';
import { parseRangeForm, type RangeEnd } from '../../../domain/input/rangeForm';
import type { FigureRange, RangeMetric } from '../../../domain/search/filters';
import { useTranslation } from '../../../store/TranslationContext';
import type { SchoolSearch } from './useSchoolSearch';

type RangeTexts = Record<RangeEnd, string>;
type RangeErrors = Record<RangeEnd, DecimalError | null>;

const BLANK_TEXTS: Record<RangeMetric, RangeTexts> = {
  baseScore: { min: '', max: '' },
  percentile: { min: '', max: '' },
};
const NO_ERRORS: RangeErrors = { min: null, max: null };

export interface RangeForm {
  metric: RangeMetric;
  texts: RangeTexts;
  errors: RangeErrors;
  /** The typed range is not in force yet. */
  isPending: boolean;
  setMetric(metric: RangeMetric): void;
  setText(end: RangeEnd, text: string): void;
  /** Applies the range, or shows its errors. Returns whether it is valid. */
  commitRange(): boolean;
  clearTexts(): void;
}

export function useRangeForm({ filters, updateFilters, countResults }: SchoolSearch): RangeForm {
  const { formatExact } = useTranslation();
  const formatEnds = ({ min, max }: FigureRange): RangeTexts => ({
    min: formatExact(min),
    max: formatExact(max),
  });
  const [metric, setMetric] = useState(filters.range?.metric ?? 'baseScore');
  const [textsByMetric, setTextsByMetric] = useState(() =>
    filters.range ? { ...BLANK_TEXTS, [metric]: formatEnds(filters.range) } : BLANK_TEXTS,
  );
  const [errors, setErrors] = useState(NO_ERRORS);
  const typedForm = parseRangeForm(metric, textsByMetric[metric]);

  function commitMetric(committedMetric: RangeMetric): boolean {
    const parsedForm = parseRangeForm(committedMetric, textsByMetric[committedMetric]);
    setMetric(committedMetric);
    setErrors(parsedForm.errors);
    if (parsedForm.isValid) {
      updateFilters({ range: parsedForm.range });
    }
    return parsedForm.isValid;
  }

  return {
    metric,
    texts: textsByMetric[metric],
    errors,
    isPending: !typedForm.isValid || !isEqual(typedForm.range, filters.range),
    setMetric: commitMetric,
    commitRange: () => commitMetric(metric),
    setText(end, text) {
      const texts = { ...textsByMetric[metric], [end]: text };
      setTextsByMetric({ ...textsByMetric, [metric]: texts });
      setErrors(NO_ERRORS);
      // The text may be incomplete, so a range without results waits for commitRange.
      const { range, isValid } = parseRangeForm(metric, texts);
      if (isValid && countResults({ range }) > 0) {
        updateFilters({ range });
      }
    },
    clearTexts() {
      setTextsByMetric(BLANK_TEXTS);
      setErrors(NO_ERRORS);
    },
  };
}
