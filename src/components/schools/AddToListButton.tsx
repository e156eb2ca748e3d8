import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import type { School } from '../../domain/dataset/types';
import { getFullSchoolName } from '../../i18n/descriptions';
import { useTheme } from '../../store/ThemeContext';
import { useTranslation } from '../../store/TranslationContext';
import { Icon } from '../common/Icon';
import { RowPressable } from '../common/RowPressable';

interface AddToListButtonProps {
  school: School;
  isListed: boolean;
  onPress(school: School): void;
  testID?: string;
}

export function AddToListButton({
  school,
  isListed,
  onPress,
  testID,
}: AddToListButtonProps): ReactNode {
  const { colors } = useTheme();
  const { strings } = useTranslation();
  const action = isListed ? strings.school.onList : strings.school.addToList;
  return (
    <RowPressable
      aria-label={`${action}: ${getFullSchoolName(school, strings)}`}
      onPress={() => onPress(school)}
      testID={testID}
      style={[styles.button, { backgroundColor: isListed ? colors.primary : colors.primaryTint }]}
    >
      <Icon name={isListed ? 'check' : 'plus'} color={isListed ? 'onPrimary' : 'primary'} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
  },
});
