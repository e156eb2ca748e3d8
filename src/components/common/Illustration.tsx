import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Colors } from '../../constants/colors';
import { useTheme } from '../../store/ThemeContext';

export type IllustrationName = 'steps' | 'search' | 'list' | 'tag';

const DRAWINGS: Record<IllustrationName, (colors: Colors) => ReactNode> = {
  steps: colors => (
    <>
      <Path d="M28 88V72h22V57h22V42h22v46z" fill={colors.surface} />
      <Path d="M83 42V18" />
      <Path d="M83 18l16 6-16 7z" fill={colors.primary} />
    </>
  ),
  search: colors => (
    <>
      <Circle cx={55} cy={50} r={26} fill={colors.surface} />
      <Path d="M75 70l17 17" strokeWidth={7} />
      <Path d="M43 61V48l12-9 12 9v13zM55 61v-7" />
    </>
  ),
  list: colors => (
    <>
      <Rect x={32} y={20} width={56} height={72} rx={10} fill={colors.surface} />
      <Path d="M42 40l3 3 5-6M42 56l3 3 5-6M58 40h19M58 56h19M58 72h11" />
      <Circle cx={46} cy={72} r={2} />
    </>
  ),
  tag: colors => (
    <>
      <Path d="M33 29h27l31 31-27 27-31-31z" fill={colors.surface} />
      <Circle cx={47} cy={43} r={4} />
    </>
  ),
};

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={120} height={112} viewBox="0 0 120 112">
        <Circle cx={60} cy={56} r={54} fill={colors.primaryTint} />
        <Circle cx={12} cy={20} r={4} fill={colors.series3} />
        <Circle cx={112} cy={88} r={3} fill={colors.series2} />
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
