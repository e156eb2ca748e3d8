import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { useTranslation } from '../../store/TranslationContext';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppTextInput } from './AppTextInput';

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  testID?: string;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { strings } = useTranslation();
  return (
    <View style={styles.container}>
      <AppTextInput
        {...props}
        placeholder={isLargeText ? strings.common.tabs.search : props.label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        style={[
          styles.input,
          props.value !== '' && styles.clearableInput,
          { backgroundColor: colors.surface },
        ]}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" />
      </View>
      {props.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label={strings.common.clearText}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: MIN_TOUCH_SIZE },
  clearableInput: { paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
