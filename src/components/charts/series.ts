import type { ColorRole } from '../../constants/colors';

export type MarkerShape = 'circle' | 'square' | 'triangle' | 'diamond' | 'dash';

export interface SeriesStyle {
  color: ColorRole;
  /** `dash` draws a dashed reference line. */
  marker: MarkerShape;
}

export interface ChartSeries {
  label: string;
  detail?: string;
  /** One value per point on the x axis. Null leaves a gap. */
  values: (number | null)[];
  style: SeriesStyle;
}

export const REFERENCE_SERIES_STYLE: SeriesStyle = { color: 'muted', marker: 'dash' };

const SERIES_STYLES = [
  { color: 'series1', marker: 'circle' },
  { color: 'series2', marker: 'square' },
  { color: 'series3', marker: 'triangle' },
  { color: 'series4', marker: 'diamond' },
] as const;

export function getSeriesStyle(index: number): SeriesStyle {
  return SERIES_STYLES[index] ?? SERIES_STYLES[0];
}
