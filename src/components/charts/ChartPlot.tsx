import compact from 'lodash-es/compact';
import { Fragment, type ReactNode } from 'react';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { RADII } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../store/ThemeContext';
import { useTranslation } from '../../store/TranslationContext';
import { createLinePath, createMarkerPath } from './paths';
import { CHART_HEIGHT, PLOT_LEFT, type HorizontalScale, type VerticalScale } from './plotGeometry';
import type { ChartSeries } from './series';

const FULL_LABEL_WIDTH = 38;
const SHORT_LABEL_WIDTH = 22;
const MIN_MARKER_SPACING = 12;
const MAX_HIGHLIGHT_WIDTH = 44;

export interface AxisLabel {
  text: string;
  /** Replaces `text` where the points are too close for it. */
  shortText: string;
}

interface ChartPlotProps {
  axisLabels: AxisLabel[];
  series: ChartSeries[];
  selectedIndex: number;
  horizontalScale: HorizontalScale;
  verticalScale: VerticalScale;
}

export function ChartPlot({
  axisLabels,
  series,
  selectedIndex,
  horizontalScale,
  verticalScale,
}: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const { formatExact } = useTranslation();
  const { width, bandWidth, getX } = horizontalScale;
  const { ticks, getY } = verticalScale;
  const labelInterval =
    bandWidth >= SHORT_LABEL_WIDTH ? 1 : Math.ceil(FULL_LABEL_WIDTH / bandWidth);
  const hasLabel = (index: number): boolean =>
    index % labelInterval === 0 && getX(index) + SHORT_LABEL_WIDTH / 2 <= width;
  const highlightWidth = Math.min(bandWidth, MAX_HIGHLIGHT_WIDTH);

  function renderSeries({ values, style }: ChartSeries): ReactNode {
    const points = values.map((value, index) =>
      value === null ? null : { x: getX(index), y: getY(value) },
    );
    const isDashed = style.marker === 'dash';
    const isIsolated = (index: number): boolean => !points[index - 1] && !points[index + 1];
    const hasRoom = (index: number): boolean =>
      bandWidth >= MIN_MARKER_SPACING || index === selectedIndex;
    const markedPoints = points.filter(
      (_point, index) => isIsolated(index) || (!isDashed && hasRoom(index)),
    );
    return (
      <Fragment key={style.marker}>
        <Path
          d={createLinePath(points)}
          fill="none"
          stroke={colors[style.color]}
          strokeWidth={isDashed ? 1.5 : 2.5}
          strokeDasharray={isDashed ? '5 4' : undefined}
          strokeLinejoin="round"
        />
        <Path
          d={createMarkerPath(compact(markedPoints), style.marker)}
          fill={colors[style.color]}
        />
      </Fragment>
    );
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Rect
        x={getX(selectedIndex) - highlightWidth / 2}
        width={highlightWidth}
        height={CHART_HEIGHT}
        rx={RADII.small}
        fill={colors.neutralTint}
      />
      <G
        fontFamily={TEXT_VARIANTS.small.fontFamily}
        fontSize={TEXT_VARIANTS.small.fontSize}
        fill={colors.muted}
      >
        {ticks.map(tick => (
          <Fragment key={tick}>
            <Line x1={PLOT_LEFT} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.line} />
            <SvgText x={0} y={getY(tick) + 4}>
              {formatExact(tick)}
            </SvgText>
          </Fragment>
        ))}
        {axisLabels.map(
          ({ text, shortText }, index) =>
            hasLabel(index) && (
              <SvgText
                key={text}
                x={getX(index)}
                y={CHART_HEIGHT - 8}
                textAnchor="middle"
                fill={index === selectedIndex ? colors.text : colors.muted}
              >
                {bandWidth >= FULL_LABEL_WIDTH ? text : shortText}
              </SvgText>
            ),
        )}
      </G>
      {series.map(renderSeries)}
    </Svg>
  );
}
