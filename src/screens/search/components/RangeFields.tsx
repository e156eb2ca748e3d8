import type { ReactNode } from 'react';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { TextField } from '../../../components/forms/TextField';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { RANGE_ENDS } from '../../../domain/input/rangeForm';
import { RANGE_BOUNDS, RANGE_METRICS } from '../../../domain/search/filters';
import { useTranslation } from '../../../store/TranslationContext';
import type { RangeForm } from '../hooks/useRangeForm';

export function RangeFields({ form }: { form: RangeForm }): ReactNode {
  const { search, errors } = useTranslation().strings;
  return (
    <>
      <SegmentedControl
        label={search.rangeTitle}
        values={RANGE_METRICS}
        valueLabels={search.rangeMetrics}
        selectedValue={form.metric}
        onSelect={form.setMetric}
      />
      <EqualColumns>
        {RANGE_ENDS.map(end => (
          <TextField
            key={end}
            label={search.rangeEnds[end]}
            placeholder={String(RANGE_BOUNDS[form.metric][end])}
            value={form.texts[end]}
            error={form.errors[end] && errors.decimal[form.errors[end]]}
            onChangeText={text => form.setText(end, text)}
            onBlur={form.commitRange}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </EqualColumns>
    </>
  );
}
