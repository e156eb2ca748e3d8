import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../store/ThemeContext';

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
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.line;
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: hasError ? colors.negative : validBorderColor,
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      autoComplete="off"
      // iOS number pads have no return key. With a returnKeyType, React Native adds a toolbar with one.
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
