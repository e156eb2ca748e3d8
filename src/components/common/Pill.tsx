import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  dotColor?: string;
}

/** A read-only label. For a pressable one, use Chip. */
export function Pill({ label, tone, icon, dotColor }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="small" color={foreground} />}
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <AppText variant="smallStrong" color={foreground} shrink>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
