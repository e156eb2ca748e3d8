import union from 'lodash-es/union';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { LabeledGroup } from '../../../components/forms/LabeledGroup';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/layout/Flex';
import { showToast } from '../../../components/feedback/showToast';
import { SheetLayout } from '../../../components/modals/SheetLayout';
import { useSheetSubmit } from '../../../components/modals/useSheetSubmit';
import { ConversionNotice } from '../../../components/planning/ConversionNotice';
import type { DecimalError } from '../../../domain/input/decimal';
import {
  getDefaultExamYear,
  getSelectableExamYears,
  parseOfficialResultForm,
} from '../../../domain/input/officialResultForm';
import type { OfficialResultSet } from '../../../domain/resultSets/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

/** Creates an official result, or edits `editedSet`. */
export function OfficialResultForm({ editedSet }: { editedSet?: OfficialResultSet }): ReactNode {
  const { catalog, resultSetService } = useServices();
  const { strings, formatExact } = useTranslation();
  const { resultSets } = strings;
  const { latestYear } = catalog.meta;
  const submitSheet = useSheetSubmit();
  const percentileInputRef = useRef<TextInput>(null);

  const [examYear, setExamYear] = useState(
    () => editedSet?.examYear ?? getDefaultExamYear(latestYear, new Date()),
  );
  const [examYears] = useState(() =>
    union([examYear], getSelectableExamYears(latestYear, new Date())).sort(),
  );
  const [scoreText, setScoreText] = useState(editedSet ? formatExact(editedSet.score) : '');
  const [percentileText, setPercentileText] = useState(
    editedSet?.percentile ? formatExact(editedSet.percentile) : '',
  );
  const [touched, setTouched] = useState({ score: false, percentile: false });
  const { result, scoreError, percentileError, isPercentileRequired } = parseOfficialResultForm(
    { examYear, scoreText, percentileText },
    latestYear,
  );

  function getErrorMessage(error: DecimalError | null, isTouched: boolean): string | null {
    return error && isTouched ? strings.errors.decimal[error] : null;
  }

  function saveResult(): void {
    setTouched({ score: true, percentile: true });
    if (!result) {
      return;
    }
    const isRenamed = editedSet && editedSet.label !== resultSets.officialLabel(editedSet.examYear);
    const label = isRenamed ? editedSet.label : resultSets.officialLabel(examYear);
    submitSheet(async () => {
      await resultSetService.saveSet(
        { label, content: { kind: 'official', ...result }, shouldActivate: !editedSet },
        editedSet?.id,
      );
      showToast('success', resultSets.saved(label));
    });
  }

  return (
    <SheetLayout
      footer={<Button testID="official-save" label={strings.common.save} onPress={saveResult} />}
    >
      <LabeledGroup label={strings.calculate.yearTitle}>
        <Row wrap role="radiogroup" aria-label={strings.calculate.yearTitle}>
          {examYears.map(year => (
            <Chip
              key={year}
              testID={`official-year-${year}`}
              role="radio"
              label={String(year)}
              isSelected={year === examYear}
              onPress={() => setExamYear(year)}
            />
          ))}
        </Row>
      </LabeledGroup>
      <TextField
        testID="official-score"
        label={resultSets.officialScore}
        hint={resultSets.officialHint}
        error={getErrorMessage(scoreError, touched.score)}
        value={scoreText}
        onChangeText={setScoreText}
        onBlur={() => setTouched(current => ({ ...current, score: true }))}
        inputMode="decimal"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => percentileInputRef.current?.focus()}
      />
      <TextField
        ref={percentileInputRef}
        testID="official-percentile"
        label={resultSets.officialPercentile}
        hint={
          isPercentileRequired
            ? resultSets.requiredPercentileHint
            : resultSets.optionalPercentileHint
        }
        error={getErrorMessage(percentileError, touched.percentile)}
        value={percentileText}
        onChangeText={setPercentileText}
        onBlur={() => setTouched(current => ({ ...current, percentile: true }))}
        inputMode="decimal"
      />
      {result && <ConversionNotice result={result} />}
    </SheetLayout>
  );
}
