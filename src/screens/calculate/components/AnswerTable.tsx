import { createRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { Row } from '../../../components/layout/Flex';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout';
import { ANSWER_KINDS } from '../../../domain/input/answerForm';
import { isExempt } from '../../../domain/scoring/nets';
import { mapSubjects, SUBJECTS } from '../../../domain/scoring/subjects';
import { useTranslation } from '../../../store/TranslationContext';
import { useAnswerColumns } from '../hooks/useAnswerColumns';
import type { Calculator } from '../hooks/useCalculator';
import { AnswerRow, type AnswerInputRefs } from './AnswerRow';

export function AnswerTable({ calculator }: { calculator: Calculator }): ReactNode {
  const { strings } = useTranslation();
  const { isStacked, inputColumn, netColumn } = useAnswerColumns();
  const [inputRefs] = useState(() =>
    mapSubjects((): AnswerInputRefs => ({ correct: createRef(), wrong: createRef() })),
  );
  const { form, nets, errors, isBlank } = calculator;
  const clearButton = !isBlank && (
    <TextButton
      label={strings.common.clear}
      trailingIcon="backspace-outline"
      onPress={calculator.clearForm}
    />
  );

  return (
    <Card padding="xs" gap="xxs" style={styles.card}>
      <Row style={styles.header}>
        {!isStacked && <Row fill>{clearButton}</Row>}
        {ANSWER_KINDS.map(kind => (
          <AppText key={kind} variant="small" color="muted" align="center" style={inputColumn}>
            {strings.calculate.answerKinds[kind]}
          </AppText>
        ))}
        <AppText variant="small" color="muted" align="right" style={netColumn}>
          {strings.calculate.net}
        </AppText>
      </Row>
      {SUBJECTS.map((subject, index) => {
        const nextSubject = SUBJECTS.slice(index + 1).find(other => !isExempt(form, other));
        return (
          <AnswerRow
            key={subject}
            subject={subject}
            texts={form.texts[subject]}
            net={nets[subject]}
            error={errors[subject]}
            isExempt={isExempt(form, subject)}
            inputRefs={inputRefs[subject]}
            nextInputRefs={nextSubject && inputRefs[nextSubject]}
            onChangeText={calculator.setAnswerText}
          />
        );
      })}
      {isStacked && clearButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACING.sm },
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm, marginBottom: -SPACING.sm },
});
