import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../store/ThemeContext';
import { useTranslation } from '../../store/TranslationContext';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  hasError,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { common } = useTranslation().strings;
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.line;
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: hasError ? colors.negative : validBorderColor,
  };
  // An iOS number pad has no return key, so React Native puts this label in a toolbar above it.
  const isNumberPad = inputProps.inputMode === 'numeric' || inputProps.inputMode === 'decimal';
  const returnKeyLabel = inputProps.returnKeyType === 'next' ? common.next : common.done;
  const toolbarLabel = isNumberPad ? returnKeyLabel : undefined;

  return (
    <TextInput
      // The toolbar is built once per native view.
      key={toolbarLabel}
      inputAccessoryViewButtonLabel={toolbarLabel}
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      autoComplete="off"
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      {...inputProps}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, inputProps.multiline && styles.multiline, inputColors, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 15,
  },
  multiline: {
    minHeight: 84,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
