import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../store/ThemeContext';
import { createMarkerPath } from './paths';
import type { SeriesStyle } from './series';

/** The marker of a series, for legends and column headers. */
export function SeriesMarker({ color, marker }: SeriesStyle): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={18} height={18} viewBox="-7 -7 14 14">
        <Path d={createMarkerPath([{ x: 0, y: 0 }], marker)} fill={colors[color]} />
      </Svg>
    </View>
  );
}
