import { useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../common/Hint';
import { Row } from '../layout/Flex';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { ErrorText } from './ErrorText';
import { FocusedFieldContext } from './FormScrollView';
import { LabeledGroup } from './LabeledGroup';

interface TextFieldProps extends Omit<AppTextInputProps, 'hasError' | 'onFocus' | 'style'> {
  hint?: string;
  error?: string | null;
  /** A control beside the input. */
  action?: ReactNode;
}

/** A text input with its visible label, and its error or hint. */
export function TextField({
  hint,
  error,
  action,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  return (
    <View ref={fieldRef} collapsable={false}>
      <LabeledGroup label={inputProps.label}>
        <Row>
          <AppTextInput
            {...inputProps}
            hasError={Boolean(error)}
            onFocus={() => setFocusedField(fieldRef.current)}
            onBlur={event => {
              setFocusedField(null);
              onBlur?.(event);
            }}
            style={styles.input}
          />
          {action}
        </Row>
        {error ? <ErrorText message={error} /> : <Hint>{hint}</Hint>}
      </LabeledGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
});
