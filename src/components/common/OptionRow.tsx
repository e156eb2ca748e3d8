import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../constants/layout';
import { joinDetails } from '../../i18n/descriptions';
import { LabeledFigure } from '../layout/LabeledFigure';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Icon, type IconProps } from './Icon';
import { RowPressable } from './RowPressable';

type OptionRole = 'radio' | 'checkbox' | 'switch';

const INDICATORS: Record<OptionRole, Record<'checked' | 'unchecked', IconProps>> = {
  radio: { checked: { name: 'radiobox-marked' }, unchecked: { name: 'radiobox-blank' } },
  checkbox: { checked: { name: 'checkbox-marked' }, unchecked: { name: 'checkbox-blank-outline' } },
  switch: {
    checked: { name: 'toggle-switch', size: 'extraLarge' },
    unchecked: { name: 'toggle-switch-off-outline', size: 'extraLarge' },
  },
};

interface OptionRowProps {
  role: OptionRole;
  label: string;
  hint?: string;
  figure?: string;
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({
  role,
  label,
  hint,
  figure,
  isChecked,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <RowPressable
      role={role}
      aria-label={joinDetails([label, figure, hint])}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        {...INDICATORS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'primary' : 'muted'}
      />
      <LabeledFigure figure={figure}>
        <AppText variant={isChecked ? 'bodyStrong' : 'body'}>{label}</AppText>
        <Hint>{hint}</Hint>
      </LabeledFigure>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.xs,
  },
});
