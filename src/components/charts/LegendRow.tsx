import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Row } from '../layout/Flex';
import { LabeledFigure } from '../layout/LabeledFigure';
import type { ChartSeries } from './series';
import { SeriesMarker } from './SeriesMarker';

export function LegendRow({ series, value }: { series: ChartSeries; value: string }): ReactNode {
  return (
    <Row alignTop accessible>
      <SeriesMarker {...series.style} />
      <LabeledFigure figure={value}>
        <AppText variant="caption">{series.label}</AppText>
        {series.detail !== undefined && (
          <AppText variant="small" color="muted">
            {series.detail}
          </AppText>
        )}
      </LabeledFigure>
    </Row>
  );
}
