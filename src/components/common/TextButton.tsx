import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { SpringPressable } from '../animations/SpringPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  accessibleName?: string;
  trailingIcon?: IconName;
  color?: ColorRole;
  testID?: string;
}

export function TextButton({
  label,
  onPress,
  accessibleName = label,
  trailingIcon,
  color = 'primary',
  testID,
}: TextButtonProps): ReactNode {
  return (
    <SpringPressable
      onPress={() => onPress()}
      aria-label={accessibleName}
      testID={testID}
      style={styles.button}
    >
      <AppText variant="captionStrong" color={color} shrink>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="medium" color={color} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
});
