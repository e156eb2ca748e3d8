import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
}

export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <AppText variant="cardTitle" tabular>
            {value}
          </AppText>
          <AppText variant="small" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function HeroFigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const { colors } = useTheme();
  const hasDividers = !useIsLargeText();
  return (
    <View style={hasDividers ? styles.row : styles.column}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.heroFigure,
            hasDividers && index > 0 && styles.divider,
            { borderColor: colors.heroLine },
          ]}
        >
          <AppText variant="section" color="onHero" tabular>
            {value}
          </AppText>
          <AppText variant="small" color="onHero">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '27%' },
  heroFigure: { flexGrow: 1, flexShrink: 1 },
  divider: { borderLeftWidth: 1, paddingLeft: SPACING.md },
});
