import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Pill } from '../../../components/common/Pill';
import { AppTextInput } from '../../../components/forms/AppTextInput';
import { ErrorText } from '../../../components/forms/ErrorText';
import { Column, Row } from '../../../components/layout/Flex';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/layout';
import { FONT_FAMILIES } from '../../../constants/typography';
import {
  ANSWER_KINDS,
  type AnswerError,
  type AnswerKind,
  type AnswerTexts,
} from '../../../domain/input/answerForm';
import { SUBJECT_RULES, type Subject } from '../../../domain/scoring/subjects';
import { useTheme } from '../../../store/ThemeContext';
import { useTranslation } from '../../../store/TranslationContext';
import { useAnswerColumns } from '../hooks/useAnswerColumns';

export type AnswerInputRefs = Record<AnswerKind, RefObject<TextInput | null>>;

interface AnswerRowProps {
  subject: Subject;
  texts: AnswerTexts;
  net: number | null;
  error: AnswerError | null;
  isExempt: boolean;
  inputRefs: AnswerInputRefs;
  /** Undefined for the last row with inputs. */
  nextInputRefs: AnswerInputRefs | undefined;
  onChangeText(subject: Subject, kind: AnswerKind, text: string): void;
}

export const AnswerRow = memo(function AnswerRow({
  subject,
  texts,
  net,
  error,
  isExempt,
  inputRefs,
  nextInputRefs,
  onChangeText,
}: AnswerRowProps): ReactNode {
  const { colors } = useTheme();
  const { strings, formatDecimal } = useTranslation();
  const { isStacked, inputColumn, netColumn } = useAnswerColumns();
  const { calculate } = strings;
  const { questionCount } = SUBJECT_RULES[subject];
  const validNetColor = net === null ? 'muted' : 'primary';

  function renderInput(kind: AnswerKind): ReactNode {
    const nextInputRef = kind === 'correct' ? inputRefs.wrong : nextInputRefs?.correct;
    return (
      <AppTextInput
        key={kind}
        ref={inputRefs[kind]}
        testID={`${subject}-${kind}`}
        label={`${calculate.subjects[subject]}, ${calculate.answerKinds[kind]}`}
        value={texts[kind]}
        onChangeText={text => onChangeText(subject, kind, text)}
        hasError={error !== null}
        placeholder="0"
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType={nextInputRef ? 'next' : 'done'}
        submitBehavior={nextInputRef ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextInputRef?.current?.focus()}
        style={[styles.input, texts[kind] !== '' && styles.filledInput, inputColumn]}
      />
    );
  }

  return (
    <Column gap="xs" style={[styles.row, error && { backgroundColor: colors.negativeTint }]}>
      <Row wrap={isStacked}>
        <Column gap="none" fill={!isStacked} style={isStacked && styles.fullWidth}>
          <AppText variant="bodyStrong">{calculate.subjects[subject]}</AppText>
          <AppText variant="small" color={error ? 'negative' : 'muted'}>
            {calculate.questionCount(questionCount)}
          </AppText>
        </Column>
        {isExempt ? (
          <Pill tone="primary" label={calculate.exempt} />
        ) : (
          ANSWER_KINDS.map(renderInput)
        )}
        <AppText
          testID={`${subject}-net`}
          variant="cardTitle"
          color={error ? 'negative' : validNetColor}
          align="right"
          tabular
          style={netColumn}
        >
          {formatDecimal(net)}
        </AppText>
      </Row>
      {error && <ErrorText message={calculate.answerErrors[error](questionCount)} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sm, borderRadius: RADII.control },
  fullWidth: { width: '100%' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  filledInput: { fontFamily: FONT_FAMILIES.bold },
});
