import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Metric } from '../../domain/dataset/types';
import { joinDetails } from '../../i18n/descriptions';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { Column, Row } from '../layout/Flex';
import { ChartPlot, type AxisLabel } from './ChartPlot';
import { CHART_HEIGHT, createHorizontalScale, createVerticalScale } from './plotGeometry';
import type { ChartSeries } from './series';
import { LegendRow } from './LegendRow';

interface LineChartProps {
  title: string;
  metric: Metric;
  axisLabels: AxisLabel[];
  /** At least one value must not be null. */
  series: ChartSeries[];
  selectedIndex: number;
  /** Names the selected point above the legend. */
  selectionTitle: string;
  /** Controls beside `selectionTitle`. */
  selectionActions?: ReactNode;
  onSelectIndex(index: number): void;
}

/** A line chart with a legend that shows the values at the touched point. */
export function LineChart({
  title,
  metric,
  axisLabels,
  series,
  selectedIndex,
  selectionTitle,
  selectionActions,
  onSelectIndex,
}: LineChartProps): ReactNode {
  const { strings, formatMetric } = useTranslation();
  const [width, setWidth] = useState(0);
  const horizontalScale = createHorizontalScale(width, axisLabels.length);
  const knownValues = series.flatMap(({ values }) => values.filter(value => value !== null));

  function summarizeSeries({ label, detail, values }: ChartSeries): string {
    const points = values.map(
      (value, index) =>
        `${axisLabels[index]?.text}: ${value === null ? strings.common.unknown : formatMetric(metric, value)}`,
    );
    return `${joinDetails([label, detail])}. ${points.join('; ')}`;
  }

  function selectTouchedPoint(event: GestureResponderEvent): void {
    onSelectIndex(horizontalScale.getIndexAt(event.nativeEvent.locationX));
  }

  return (
    <Column>
      <View
        accessible
        role="img"
        aria-label={[title, ...series.map(summarizeSeries)].join('. ')}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedPoint}
        onResponderRelease={selectTouchedPoint}
        style={styles.plot}
      >
        {width > 0 && (
          <ChartPlot
            axisLabels={axisLabels}
            series={series}
            selectedIndex={selectedIndex}
            horizontalScale={horizontalScale}
            verticalScale={createVerticalScale(metric, knownValues)}
          />
        )}
      </View>
      <Row>
        <AppText variant="captionStrong" fill>
          {selectionTitle}
        </AppText>
        {selectionActions}
      </Row>
      {series.map(item => (
        <LegendRow
          key={item.style.marker}
          series={item}
          value={formatMetric(metric, item.values[selectedIndex] ?? null)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // With box-only, locationX is relative to this view rather than to an SVG child.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
